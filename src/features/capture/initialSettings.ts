import type { AssetType, Inventory } from '@platemark/core/api/records';
import { DEFAULT_CONDITION } from '@platemark/core/assets/conditions';
import { findDefaultAssetType } from '@platemark/core/assets/newAsset';

import { hasDraftContent, type CaptureDraft, type CaptureSettings } from '@/store/captureDraft';

/** Where the user asked to add an asset. It is empty when Capture opens from the tab bar. */
export type CaptureTarget = Partial<
  Pick<CaptureSettings, 'inventoryId' | 'folderId' | 'locationId' | 'labelToken'>
>;

interface SettingsSources {
  target: CaptureTarget;
  draft: CaptureDraft | undefined;
  /** The draft's first photo is still to come, from a picker that a restart interrupted. */
  isAwaitingPhoto: boolean;
  inventories: readonly Inventory[];
  assetTypes: readonly AssetType[];
}

function resolveTarget({ target, draft, inventories }: SettingsSources): CaptureTarget {
  const availableTarget = [target, draft?.settings].find((candidate) =>
    inventories.some(({ id }) => id === candidate?.inventoryId),
  );
  return availableTarget ?? { inventoryId: inventories.length === 1 ? inventories[0]?.id : '' };
}

/** An unfinished capture keeps its own settings, wherever Capture was opened from. */
export function getInitialSettings(sources: SettingsSources): CaptureSettings {
  const { draft, isAwaitingPhoto, assetTypes } = sources;
  if (draft && (hasDraftContent(draft) || isAwaitingPhoto)) return draft.settings;

  const { inventoryId = '', folderId = null, locationId = null } = resolveTarget(sources);
  const assetType =
    assetTypes.find(({ id }) => id === draft?.settings.typeId) ?? findDefaultAssetType(assetTypes);
  return {
    inventoryId,
    folderId,
    locationId,
    typeId: assetType?.id ?? '',
    condition: DEFAULT_CONDITION,
    labelToken: sources.target.labelToken,
  };
}
