import type { Label } from '@platemark/core/api/records';

import type { LocalAsset } from '../localRecords';
import type { WorkspaceStore } from '../workspaceStore';
import { listAllRecords, loadRecord } from './records';

export type TokenTarget =
  /** The asset, or its inventory, may be deleted. */
  { kind: 'asset'; asset: LocalAsset } | { kind: 'blank'; label: Label } | { kind: 'unknown' };

/** Searches the loaded labels. */
export function findLabel(store: WorkspaceStore, token: string): Label | undefined {
  return listAllRecords(store, 'labels').find((label) => label.token === token);
}

/** Also finds an asset by the token that an unsent label binding has replaced. */
async function findAssetIdByToken(
  store: WorkspaceStore,
  token: string,
): Promise<string | undefined> {
  await store.cache.loadRecords('assets');
  const unsentRecords = store.outbox.listOperations().map(({ record }) => record);
  return [...unsentRecords, ...store.cache.listRecords('assets')].find(
    (record) => 'qrToken' in record && record.qrToken === token,
  )?.id;
}

/** Finds what a QR token refers to, without the network. */
export async function resolveToken(store: WorkspaceStore, token: string): Promise<TokenTarget> {
  await store.cache.loadRecords('labels');
  const label = findLabel(store, token);
  if (label?.assetId === null) {
    return { kind: 'blank', label };
  }
  const assetId = label?.assetId ?? (await findAssetIdByToken(store, token));
  const asset = assetId && (await loadRecord(store, 'assets', assetId));
  return asset ? { kind: 'asset', asset } : { kind: 'unknown' };
}
