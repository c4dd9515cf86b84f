import type { Asset } from '@platemark/core/api/records';
import { createAsset } from '@platemark/core/assets/newAsset';
import { hasAnalyzablePhoto } from '@platemark/core/assets/photos';
import { useRef, useState } from 'react';

import { usePhotoEditor, type PhotoEditor } from '@/components/photos/usePhotoEditor';
import { useDependencies } from '@/hooks/useDependencies';
import { useRecords } from '@/hooks/useRecords';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { generateAssetIdentity } from '@/store/assetIdentity';
import {
  CAPTURE_DRAFT_KEY,
  getCaptureDraft,
  updateCaptureDraft,
  type CaptureDraft,
  type CaptureSettings,
} from '@/store/captureDraft';
import { saveAsset } from '@/store/commands/saveAsset';
import type { LocalAsset } from '@/store/localRecords';
import { getPickerRequest } from '@/store/pickerRequest';

import { getInitialSettings, type CaptureTarget } from './initialSettings';

interface SaveOptions {
  shouldAnalyze: boolean;
}

type TypedInput = Pick<CaptureDraft, 'texts' | 'decimalSeparator'>;

export interface CaptureDraftEditor {
  settings: CaptureSettings;
  photoEditor: PhotoEditor;
  /** The asset that saving would create, without its photos and typed values. */
  asset: Asset;
  /** False until one is chosen, and after the chosen one is deleted. */
  hasInventory: boolean;
  canChooseInventory: boolean;
  /** The capture was unfinished when the app closed. */
  isRestored: boolean;
  savedCount: number;
  updateSettings(changes: Partial<CaptureSettings>): void;
  /** Returns undefined if nothing is typed. */
  getTypedInput(): TypedInput | undefined;
  storeTypedInput(input: TypedInput): void;
  /** Deletes the photos and texts, and returns to the position that Capture was opened for. */
  discardDraft(): Promise<void>;
  /** Saves `values` with the photos, and empties the stored draft in the same transaction. */
  saveDraft(values: Asset, options: SaveOptions): Promise<LocalAsset>;
  /** Follows `saveDraft`, and keeps the settings. */
  startNextDraft(): Promise<void>;
}

/** Holds the capture in progress, and stores it after every change. */
export function useCaptureDraft(target: CaptureTarget): CaptureDraftEditor {
  const store = useWorkspaceStore();
  const { haptics, random } = useDependencies();
  const inventories = useRecords('inventories');
  const assetTypes = useRecords('assetTypes');
  const readSettings = (): CaptureSettings =>
    getInitialSettings({
      target,
      draft: getCaptureDraft(store),
      isAwaitingPhoto: getPickerRequest(store) !== undefined,
      inventories,
      assetTypes,
    });

  const [draftPhotos] = useState(() => getCaptureDraft(store)?.photos ?? []);
  const [isRestored, setIsRestored] = useState(() => !!getCaptureDraft(store)?.capturedAt);
  const [identity, setIdentity] = useState(() => generateAssetIdentity(store, random));
  const [savedCount, setSavedCount] = useState(0);
  const [settings, setSettings] = useState(readSettings);
  const { labelToken, ...assetSettings } = settings;
  // A shot is stored in the background, by which time the settings may have changed.
  const settingsRef = useRef(settings);
  const photoEditor = usePhotoEditor({
    draftPhotos,
    onChange: (photos) => updateCaptureDraft(store, settingsRef.current, { photos }),
    onPickerOpen: () => updateSettings({}),
  });

  function updateSettings(changes: Partial<CaptureSettings>): void {
    settingsRef.current = { ...settingsRef.current, ...changes };
    setSettings(settingsRef.current);
    // The next shot or save stores the settings again, and reports a failure.
    updateCaptureDraft(store, settingsRef.current).catch(() => {});
  }

  function getTypedInput(): TypedInput | undefined {
    const draft = getCaptureDraft(store);
    return draft && Object.keys(draft.texts).length > 0 ? draft : undefined;
  }

  function storeTypedInput(input: TypedInput): void {
    // The form still holds `input` after a failure, and saving it reports one.
    updateCaptureDraft(store, settingsRef.current, input).catch(() => {});
  }

  async function discardDraft(): Promise<void> {
    storeTypedInput({ texts: {} });
    await photoEditor.clearPhotos();
    setIdentity(generateAssetIdentity(store, random));
    setIsRestored(false);
    updateSettings(readSettings());
  }

  async function saveDraft(values: Asset, { shouldAnalyze }: SaveOptions): Promise<LocalAsset> {
    const nextDraft: CaptureDraft = {
      settings: assetSettings,
      photos: [],
      texts: {},
      capturedAt: null,
    };
    const asset = await photoEditor.commitPhotos((photos) => {
      const capturedAt = getCaptureDraft(store)?.capturedAt ?? store.getTimestamp();
      return saveAsset(store, { ...values, photos, capturedAt }, null, {
        requestAnalysis: shouldAnalyze && hasAnalyzablePhoto(photos),
        labelToken,
        localValues: { [CAPTURE_DRAFT_KEY]: nextDraft },
      });
    });
    haptics.playFeedback('save');
    return asset;
  }

  async function startNextDraft(): Promise<void> {
    await photoEditor.clearPhotos();
    updateSettings({ labelToken: undefined });
    setIdentity(generateAssetIdentity(store, random));
    setIsRestored(false);
    setSavedCount((count) => count + 1);
  }

  const hasInventory = inventories.some(({ id }) => id === settings.inventoryId);
  return {
    settings,
    photoEditor,
    asset: createAsset(identity, assetSettings),
    hasInventory,
    canChooseInventory:
      !hasInventory || (inventories.length > 1 && (isRestored || !target.inventoryId)),
    isRestored,
    savedCount,
    updateSettings,
    getTypedInput,
    storeTypedInput,
    discardDraft,
    saveDraft,
    startNextDraft,
  };
}
