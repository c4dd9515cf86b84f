import { PHOTO_SLOTS, setPhoto } from '@platemark/core/assets/photos';
import { encodeQrToken } from '@platemark/core/assets/qrToken';
import { compareVersions } from '@platemark/core/conflicts/merge';
import { validateFolderMove } from '@platemark/core/tree/move';
import { getSubtreeAssets } from '@platemark/core/tree/subtree';

import { deleteFolder, deleteRecords, restoreRecords } from '@/store/commands/deleteRecords';
import { reportIncident } from '@/store/commands/incidents';
import { bindLabel, createBlankLabels } from '@/store/commands/labels';
import { acceptDeletion, keepMergedRecord } from '@/store/commands/resolveConflict';
import { saveAsset } from '@/store/commands/saveAsset';
import { saveRecord } from '@/store/commands/saveRecords';
import { getConflict } from '@/store/queries/conflicts';
import { listDeletedRecords, listRecords } from '@/store/queries/records';
import { getInventoryTree } from '@/store/queries/tree';
import {
  buildAsset,
  buildFieldDefinition,
  buildFolder,
  buildLocalPhoto,
  buildLocation,
} from '@/testing/builders';

import { type Action, type ActionContext, pickPosition } from './actionContext';
import { countAsset, finishOpenAudit, undoCount } from './auditActions';

async function takePhoto({ device, random }: ActionContext) {
  const photo = buildLocalPhoto({ slot: random.pickItem(PHOTO_SLOTS) });
  await device.dependencies.files.importFile('file:///cache/camera.jpg', photo.localPath);
  return photo;
}

const captureAsset: Action = async (context) => {
  const { store, random, inventoryId, typeId } = context;
  const marker = random.generateMarker();
  const photos = random.generateBoolean() ? [await takePhoto(context)] : [];
  const values = { inventoryId, typeId, photos, serialNumber: marker, ...pickPosition(context) };
  const requestAnalysis = photos[0]?.slot === 'nameplate';
  await saveAsset(store, buildAsset(values), null, { requestAnalysis });
  return marker;
};

const openAssetForm: Action = async ({ device, store, random }) => {
  device.formBase = random.pickItem(listRecords(store, 'assets'));
};

/** Adds a custom value, which a lost update would remove, and changes a contested field. */
const editAsset: Action = async (context) => {
  const { device, store, random } = context;
  const base = device.formBase ?? random.pickItem(listRecords(store, 'assets'));
  if (!base) return;
  device.formBase = undefined;
  const marker = random.generateMarker();
  const changes = random.pickItem([
    { name: random.generateMarker() },
    { photos: setPhoto(base.photos, await takePhoto(context)) },
    pickPosition(context),
  ]);
  const customFields = { ...base.customFields, [marker]: 1 };
  await saveAsset(store, { ...base, ...changes, customFields }, base);
  return marker;
};

const deleteAsset: Action = async ({ store, random }) => {
  const asset = random.pickItem(listRecords(store, 'assets'));
  await deleteRecords(store, 'assets', asset ? [asset] : []);
};

const restoreAsset: Action = async ({ store, random }) => {
  const asset = random.pickItem(listDeletedRecords(store, 'assets'));
  await restoreRecords(store, 'assets', asset ? [asset] : []);
};

const addNode: Action = async (context) => {
  const { store, random, inventoryId } = context;
  const name = random.generateMarker();
  const { folderId } = pickPosition(context);
  await (random.generateBoolean(0.7)
    ? saveRecord(store, 'folders', buildFolder({ inventoryId, name }), null)
    : saveRecord(store, 'locations', buildLocation({ inventoryId, name, folderId }), null));
  return name;
};

const moveFolder: Action = async ({ store, random, inventoryId }) => {
  const folders = listRecords(store, 'folders');
  const [folder, parent] = [random.pickItem(folders), random.pickItem(folders)];
  if (folder && !validateFolderMove(getInventoryTree(store, inventoryId), folder.id, parent.id)) {
    await saveRecord(store, 'folders', { ...folder, parentId: parent.id }, folder);
  }
};

const removeFolder: Action = async ({ store, random, inventoryId }) => {
  const folder = random.pickItem(listRecords(store, 'folders'));
  if (!folder) return;
  const tree = getInventoryTree(store, inventoryId);
  const assets = getSubtreeAssets(tree, listRecords(store, 'assets'), folder.id);
  await deleteFolder(store, folder, random.generateBoolean() ? assets.map(({ id }) => id) : []);
};

const addTypeField: Action = async ({ store, random, typeId }) => {
  const assetType = listRecords(store, 'assetTypes').find(({ id }) => id === typeId);
  const key = random.generateMarker();
  const fieldDefs = [...assetType.fieldDefs, buildFieldDefinition({ key, label: key })];
  await saveRecord(store, 'assetTypes', { ...assetType, fieldDefs }, assetType);
  return key;
};

const addIncident: Action = async (context) => {
  const { store, random } = context;
  const asset = random.pickItem(listRecords(store, 'assets'));
  if (!asset) return;
  const description = random.generateMarker();
  const photoLocalPath = (await takePhoto(context)).localPath;
  await reportIncident(store, asset, { priority: 'low', description, photoLocalPath });
  return description;
};

const printLabel: Action = async ({ store, random }) => {
  const token = encodeQrToken(random.generateBytes(16));
  await createBlankLabels(store, [token]);
  // The property name tells the label from the asset whose `qrToken` it becomes.
  return `"token":"${token}"`;
};

const scanBlankLabel: Action = async ({ store, random }) => {
  const label = listRecords(store, 'labels').find(({ assetId }) => assetId === null);
  const asset = random.pickItem(listRecords(store, 'assets'));
  if (label && asset) await bindLabel(store, label.token, asset);
};

export const resolveConflicts: Action = async ({ store, random }) => {
  for (const { record } of store.outbox.listOperations()) {
    const conflict = getConflict(store, record.id);
    if (!conflict) continue;
    const choices = compareVersions(conflict.collection, conflict)
      .filter(({ changedOn }) => changedOn === 'both')
      .map(({ key }) => [key, random.pickItem(['local', 'server'])]);
    const hasDeletion = conflict.local.deletedAt || conflict.server.deletedAt;
    await (hasDeletion && random.generateBoolean()
      ? acceptDeletion(store, conflict)
      : keepMergedRecord(store, conflict, Object.fromEntries(choices)));
  }
};

const goOffline: Action = async ({ device }) => device.dependencies.device.setIsOnline(false);

const waitForSync: Action = async ({ device }) => {
  device.dependencies.device.setIsOnline(true);
  await device.workspace.engine.syncNow();
};

const WEIGHTED_ACTIONS: [weight: number, action: Action][] = [
  [3, captureAsset],
  [2, openAssetForm],
  [8, editAsset],
  [1, deleteAsset],
  [1, restoreAsset],
  [2, addNode],
  [2, moveFolder],
  [1, removeFolder],
  [1, addTypeField],
  [1, addIncident],
  [1, printLabel],
  [2, scanBlankLabel],
  [4, countAsset],
  [1, undoCount],
  [1, finishOpenAudit],
  [2, resolveConflicts],
  [3, goOffline],
  [8, waitForSync],
];

export const ACTIONS = WEIGHTED_ACTIONS.flatMap(([weight, action]) =>
  Array<Action>(weight).fill(action),
);
