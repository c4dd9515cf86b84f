import type { Schemas } from '../api/records';

export interface PhotoBudget {
  maxLongSide: number;
  maxByteCount: number;
}

// On Android the request timeout covers a whole upload, so each file must stay small.
const NAMEPLATE_BUDGET: PhotoBudget = { maxLongSide: 2048, maxByteCount: 600_000 };
const DEFAULT_BUDGET: PhotoBudget = { maxLongSide: 1600, maxByteCount: 300_000 };

/** Tried in order at each size. Below the last one, fewer pixels read better than more artefacts. */
export const JPEG_QUALITIES = [0.8, 0.65, 0.5];
export const DOWNSCALE_FACTOR = 0.8;

export function getPhotoBudget(slot: Schemas['UploadSlot']): PhotoBudget {
  return slot === 'nameplate' ? NAMEPLATE_BUDGET : DEFAULT_BUDGET;
}
