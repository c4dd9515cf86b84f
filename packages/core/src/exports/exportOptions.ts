import type { ExportFormat } from '../api/exports';
import { formatNumber } from '../format/counts';

const MAX_ASSET_COUNT_WITH_PHOTOS = 10_000;
const ASSETS_PER_VOLUME = 1_000;

export interface ExportOptions {
  format: ExportFormat;
  /** Null for the whole inventory. */
  folderId: string | null;
  includePhotos: boolean;
}

export const EXPORT_FORMAT_TEXTS: Record<ExportFormat, { label: string; description: string }> = {
  pdf: { label: 'PDF', description: 'A report with totals, ready to hand over' },
  xlsx: { label: 'Excel', description: 'One row per asset, with every field' },
};

/** Says what including photos does to a report of `assetCount` assets. */
export function describePhotoOption(format: ExportFormat, assetCount: number): string {
  if (format === 'xlsx') return 'One small photo in each row';
  const volumeCount = Math.ceil(assetCount / ASSETS_PER_VOLUME);
  return volumeCount > 1
    ? `A card for each asset, in a ZIP file of ${volumeCount} PDFs`
    : 'A card for each asset, with its nameplate and every field';
}

/** Returns why the server would refuse `options`, or undefined if it would not. */
export function describeExceededLimit(
  options: ExportOptions,
  assetCount: number,
): string | undefined {
  return options.includePhotos && assetCount > MAX_ASSET_COUNT_WITH_PHOTOS
    ? `The limit with photos is ${formatNumber(MAX_ASSET_COUNT_WITH_PHOTOS)} assets. Choose a folder or turn photos off.`
    : undefined;
}
