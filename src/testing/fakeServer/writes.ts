import { isUnfinishedAnalysis } from '@platemark/core/api/analyses';
import type { Collection, Label } from '@platemark/core/api/records';
import { deriveTag } from '@platemark/core/assets/qrToken';
import { buildTree } from '@platemark/core/tree/buildTree';
import {
  getFolderDeleteChanges,
  getFolderRestoreChanges,
  getLocationDeleteChanges,
} from '@platemark/core/tree/deletion';
import { validateFolderMove } from '@platemark/core/tree/move';
import type { TreeRecords } from '@platemark/core/tree/types';

import { getInventoryId, type LocalRecord } from '@/store/localRecords';
import { getPhotoFieldName, listRecordPhotos } from '@/store/recordPhotos';

import { buildAnalysis, buildMember } from '../builders';
import { type FakeDatabase, ProblemResponse } from './FakeDatabase';

function checkWriteAccess(database: FakeDatabase, collection: Collection, record?: LocalRecord) {
  if (database.currentMember.role === 'viewer') throw new ProblemResponse(403, 'forbidden');
  const inventoryId = record ? getInventoryId(collection, record) : null;
  if (!record || !database.isAccessible(inventoryId)) throw new ProblemResponse(404, 'not_found');
  if (!inventoryId || collection === 'inventories') return;
  const inventory = database.getRecord('inventories', inventoryId);
  if (!inventory) throw new ProblemResponse(404, 'not_found');
  if (inventory.deletedAt) throw new ProblemResponse(422, 'inventory_deleted');
}

function checkVersion(currentRecord: LocalRecord | undefined, version: number) {
  if (!currentRecord && version > 0) throw new ProblemResponse(404, 'not_found');
  if (currentRecord && (currentRecord.version !== version || currentRecord.deletedAt)) {
    throw new ProblemResponse(409, 'version_conflict', { currentRecord });
  }
}

function validateRecord(database: FakeDatabase, collection: Collection, record: LocalRecord) {
  const activeCount = database.listRecords('inventories').filter((each) => !each.deletedAt).length;
  const isNewInventory = collection === 'inventories' && record.version === 0;
  if (isNewInventory && activeCount >= database.workspace.inventoryLimit) {
    throw new ProblemResponse(402, 'limit_reached');
  }
  if ('parentId' in record) {
    const tree = buildTree(database.listRecords('folders'), []);
    const code = validateFolderMove(tree, record.id, record.parentId);
    if (code) throw new ProblemResponse(422, code, { field: 'parentId' });
  }
  for (const { slot, storageKey } of listRecordPhotos(record)) {
    if (!database.storageKeys.has(storageKey!)) {
      throw new ProblemResponse(422, 'photo_expired', { field: getPhotoFieldName(slot) });
    }
  }
}

function bindLabel(database: FakeDatabase, { assetId, token }: Label) {
  const asset = assetId && database.getRecord('assets', assetId);
  if (!asset) return null;
  const tag = asset.tag === deriveTag(asset.qrToken) ? deriveTag(token) : asset.tag;
  return database.updateRecord('assets', asset.id, { qrToken: token, tag });
}

export function putRecord(
  database: FakeDatabase,
  collection: Collection,
  { reviewedAnalysisId, ...values }: LocalRecord & { reviewedAnalysisId?: string },
) {
  const currentRecord = database.getRecord(collection, values.id);
  checkWriteAccess(database, collection, values);
  checkVersion(currentRecord, values.version);
  validateRecord(database, collection, values);

  const record = database.setRecord(collection, {
    ...(collection === 'members' && buildMember({ userId: null, status: 'invited' })),
    ...values,
    ...(currentRecord && 'qrToken' in currentRecord && { qrToken: currentRecord.qrToken }),
    version: values.version + 1,
    updatedAt: database.allocateTimestamp(),
  });
  if (reviewedAnalysisId && database.getRecord('analyses', reviewedAnalysisId)) {
    database.updateRecord('analyses', reviewedAnalysisId, { reviewedAt: record.updatedAt });
  }
  return 'token' in record ? { ...record, asset: bindLabel(database, record) } : record;
}

function listTreeRecords(database: FakeDatabase) {
  return {
    folders: database.listRecords('folders'),
    locations: database.listRecords('locations'),
    assets: database.listRecords('assets'),
  };
}

function applyTreeChanges(database: FakeDatabase, changes: TreeRecords) {
  for (const collection of ['folders', 'locations', 'assets'] as const) {
    changes[collection].forEach((record) => database.updateRecord(collection, record.id, record));
  }
}

export function deleteRecord(
  database: FakeDatabase,
  collection: Collection,
  { id, version, deleteAssetIds = [] }: { id: string; version: number; deleteAssetIds?: string[] },
) {
  const currentRecord = database.getRecord(collection, id);
  checkWriteAccess(database, collection, currentRecord);
  checkVersion(currentRecord, version);

  const deletedAt = new Date().toISOString();
  const records = listTreeRecords(database);
  if (collection === 'folders') {
    const deletion = { folderId: id, deleteAssetIds, deletedAt };
    applyTreeChanges(database, getFolderDeleteChanges(records, deletion));
  } else if (collection === 'locations') {
    applyTreeChanges(database, getLocationDeleteChanges(records, { locationId: id, deletedAt }));
  } else {
    database.updateRecord(collection, id, { deletedAt });
  }
  return database.getRecord(collection, id);
}

export function restoreRecord(database: FakeDatabase, collection: Collection, id: string) {
  checkWriteAccess(database, collection, database.getRecord(collection, id));
  if (collection === 'folders') {
    applyTreeChanges(database, getFolderRestoreChanges(listTreeRecords(database), id));
  } else {
    database.updateRecord(collection, id, { deletedAt: null });
  }
  return database.getRecord(collection, id);
}

/** The analysis stays queued until a test updates it. */
export function createAnalysis(database: FakeDatabase, assetId: string, id: string) {
  const asset = database.getRecord('assets', assetId)!;
  checkWriteAccess(database, 'assets', asset);
  if (asset.deletedAt) throw new ProblemResponse(422, 'record_deleted');

  const unfinishedAnalyses = database.listRecords('analyses').filter(isUnfinishedAnalysis);
  const unfinishedAnalysis = unfinishedAnalyses.find((each) => each.assetId === assetId);
  if (unfinishedAnalysis) return unfinishedAnalysis;
  if (database.workspace.credits <= unfinishedAnalyses.length) {
    throw new ProblemResponse(402, 'no_credit');
  }
  const { inventoryId } = asset;
  const createdAt = new Date().toISOString();
  const analysis = buildAnalysis({ id, assetId, inventoryId, createdAt, status: 'queued' });
  return database.setRecord('analyses', { ...analysis, creditsUsed: 0 });
}
