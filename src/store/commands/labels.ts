import type { Label } from '@platemark/core/api/records';
import { deriveTag } from '@platemark/core/assets/qrToken';

import type { LocalAsset, RecordValues } from '../localRecords';
import { findLabel } from '../queries/labels';
import type { Transaction } from '../storage/transaction';
import type { WorkspaceStore } from '../workspaceStore';
import { enqueueSave, saveRecords } from './saveRecords';

function createBlankValues(store: WorkspaceStore, token: string): RecordValues<'labels'> {
  return { id: store.generateUuid(), token, assetId: null, inventoryId: null };
}

export function createBlankLabels(
  store: WorkspaceStore,
  tokens: readonly string[],
): Promise<Label[]> {
  const edits = tokens.map((token) => ({ values: createBlankValues(store, token), base: null }));
  return saveRecords(store, 'labels', edits);
}

/** The labels must be loaded. */
export function enqueueBinding(
  store: WorkspaceStore,
  transaction: Transaction,
  token: string,
  asset: LocalAsset,
): void {
  if (token === asset.qrToken) {
    return;
  }
  const base = findLabel(store, token) ?? null;
  const values = {
    ...(base ?? createBlankValues(store, token)),
    assetId: asset.id,
    inventoryId: asset.inventoryId,
  };
  const tag = asset.tag === deriveTag(asset.qrToken) ? deriveTag(token) : asset.tag;
  enqueueSave(store, transaction, 'labels', { values, base }, [
    { collection: 'assets', recordIds: [asset.id], patch: { qrToken: token, tag } },
  ]);
}

/** Makes the blank label `token` the QR code of `asset`. */
export async function bindLabel(
  store: WorkspaceStore,
  token: string,
  asset: LocalAsset,
): Promise<void> {
  await store.cache.loadRecords('labels');
  await store.runTransaction((transaction) => enqueueBinding(store, transaction, token, asset));
}
