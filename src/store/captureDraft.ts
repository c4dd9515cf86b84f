import type { Asset } from '@platemark/core/api/records';
import type { FieldTexts } from '@platemark/core/fields/fieldTexts';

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

/** The capture in progress. Without content, it only remembers the settings of the last one. */
export interface CaptureDraft {
  settings: CaptureSettings;
  photos: LocalPhoto[];
  /** What the user has typed, which may not be valid yet. */
  texts: FieldTexts;
  /** The one that `texts` were typed with. Version 0.1.0 stored none. */
  decimalSeparator?: string;
  /** When the first photo or text was added. */
  capturedAt: string | null;
}

export function getCaptureDraft(store: WorkspaceStore): CaptureDraft | undefined {
  return getLocalValue<CaptureDraft>(store, CAPTURE_DRAFT_KEY);
}

export function hasDraftContent({ photos, texts }: CaptureDraft): boolean {
  return photos.length > 0 || Object.keys(texts).length > 0;
}

/** Stores `settings` and `changes`. The rest of the draft stays. */
export function updateCaptureDraft(
  store: WorkspaceStore,
  settings: CaptureSettings,
  changes: Partial<Pick<CaptureDraft, 'photos' | 'texts' | 'decimalSeparator'>> = {},
): Promise<void> {
  return store.runTransaction((transaction) => {
    const previousDraft = getCaptureDraft(store);
    const draft: CaptureDraft = {
      photos: [],
      texts: {},
      ...previousDraft,
      ...changes,
      settings,
      capturedAt: null,
    };
    if (hasDraftContent(draft)) {
      draft.capturedAt = previousDraft?.capturedAt ?? store.getTimestamp();
    }
    store.localValues.setValue(transaction, CAPTURE_DRAFT_KEY, draft);
  });
}
