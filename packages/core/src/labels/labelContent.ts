import type { Asset, AssetType } from '../api/records';
import { deriveTag } from '../assets/qrToken';
import { buildLabelUrl } from './labelUrl';

export const LABEL_HINT = 'Scan to report a problem';

export interface LabelContent {
  /** The text of the QR code. */
  url: string;
  tag: string;
  /** Empty on a blank label. */
  name: string;
}

/** A nameless asset shows the name of its type. */
export function getAssetLabelContent(
  publicBaseUrl: string,
  asset: Pick<Asset, 'name' | 'qrToken' | 'tag'>,
  assetType: Pick<AssetType, 'name'> | undefined,
): LabelContent {
  const name = asset.name.trim() || (assetType?.name ?? '');
  return { url: buildLabelUrl(publicBaseUrl, asset.qrToken), tag: asset.tag, name };
}

export function getBlankLabelContent(publicBaseUrl: string, token: string): LabelContent {
  return { url: buildLabelUrl(publicBaseUrl, token), tag: deriveTag(token), name: '' };
}
