import type { Label } from '@platemark/core/api/records';
import { deriveTag } from '@platemark/core/assets/qrToken';
import { findAssetsByCode, listCodeVariants } from '@platemark/core/labels/findByCode';
import { parseLabelUrl } from '@platemark/core/labels/labelUrl';
import { normalizeText } from '@platemark/core/search/normalizeText';

import type { LocalAsset } from '../localRecords';
import type { WorkspaceStore } from '../workspaceStore';
import { getRecord, listAllRecords, listRecords } from './records';

export type TokenTarget =
  /** The asset, or its inventory, may be deleted. */
  { kind: 'asset'; asset: LocalAsset } | { kind: 'blank'; label: Label } | { kind: 'unknown' };

export type CodeTarget =
  | TokenTarget
  | { kind: 'severalAssets'; assets: LocalAsset[] }
  /** A label of this server that the device does not hold. */
  | { kind: 'uncachedLabel'; token: string };

/** Searches the loaded labels. */
export function findLabel(store: WorkspaceStore, token: string): Label | undefined {
  return listAllRecords(store, 'labels').find((label) => label.token === token && !label.deletedAt);
}

/** Also finds an asset by the token that an unsent label binding has replaced. */
function findAssetIdByToken(store: WorkspaceStore, token: string): string | undefined {
  const unsentRecords = store.outbox.listOperations().map(({ record }) => record);
  return [...unsentRecords, ...store.cache.listRecords('assets')].find(
    (record) => 'qrToken' in record && record.qrToken === token,
  )?.id;
}

/** The labels and the assets must be loaded. */
export function findTokenTarget(store: WorkspaceStore, token: string): TokenTarget {
  const label = findLabel(store, token);
  if (label?.assetId === null) {
    return { kind: 'blank', label };
  }
  const assetId = label?.assetId ?? findAssetIdByToken(store, token);
  const asset = assetId && getRecord(store, 'assets', assetId);
  return asset ? { kind: 'asset', asset } : { kind: 'unknown' };
}

function findTagTarget(store: WorkspaceStore, code: string): CodeTarget {
  const assets = findAssetsByCode(listRecords(store, 'assets'), code);
  const [asset] = assets;
  if (asset) {
    return assets.length === 1 ? { kind: 'asset', asset } : { kind: 'severalAssets', assets };
  }
  // A blank or replaced label shows a tag that no asset has.
  const terms = listCodeVariants(code);
  const label = listRecords(store, 'labels').find(({ token }) =>
    terms.includes(normalizeText(deriveTag(token))),
  );
  return label ? findTokenTarget(store, label.token) : { kind: 'unknown' };
}

/** Finds what a scanned or typed label URL, tag, barcode or serial number refers to, offline. */
export async function resolveCode(store: WorkspaceStore, code: string): Promise<CodeTarget> {
  await store.cache.loadRecords('labels');
  await store.cache.loadRecords('assets');
  const url = parseLabelUrl(code);
  if (!url) {
    return findTagTarget(store, code);
  }
  const target = findTokenTarget(store, url.token);
  return target.kind === 'unknown' && url.baseUrl === store.getMetadata().publicBaseUrl
    ? { kind: 'uncachedLabel', token: url.token }
    : target;
}
