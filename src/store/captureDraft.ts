import type { Asset } from '@platemark/core/api/records';

import type { LocalPhoto } from './localRecords';
import { getLocalValue } from './localValues';
import type { WorkspaceStore } from './workspaceStore';

export const CAPTURE_DRAFT_KEY = 'captureDraft';

/** What one capture passes on to the next. `inventoryId` is empty until one is chosen. */
export type CaptureSettings = Pick<
  Asset,
  'inventoryId' | 'folderId' | 'locationId' | 'typeId' | 'condition'
> & {
  /** A blank label to bind to the asset. It alone is not passed on. */
  labelToken?: string;
};

/** The capture in progress. Without photos, it only remembers the settings of the last one. */
export interface CaptureDraft {
  settings: CaptureSettings;
  photos: LocalPhoto[];
  /** When the first of `photos` was added. */
  capturedAt: string | null;
}

export function getCaptureDraft(store: WorkspaceStore): CaptureDraft | undefined {
  return getLocalValue<CaptureDraft>(store, CAPTURE_DRAFT_KEY);
}

/** Stores `settings`, and `photos` unless they are omitted. */
export function updateCaptureDraft(
  store: WorkspaceStore,
  settings: CaptureSettings,
  photos?: LocalPhoto[],
): Promise<void> {
  return store.runTransaction((transaction) => {
    const previousDraft = getCaptureDraft(store);
    const draft: CaptureDraft = {
      settings,
      photos: photos ?? previousDraft?.photos ?? [],
      capturedAt: null,
    };
    if (draft.photos.length > 0) {
      draft.capturedAt = previousDraft?.capturedAt ?? store.getTimestamp();
    }
    store.localValues.setValue(transaction, CAPTURE_DRAFT_KEY, draft);
  });
}
