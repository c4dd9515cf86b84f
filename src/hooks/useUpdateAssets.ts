import { saveRecords } from '@/store/commands/saveRecords';
import type { LocalAsset } from '@/store/localRecords';
import { useSnackbar } from '@/ui/useSnackbar';

import { useDependencies } from './useDependencies';
import { useWorkspaceStore } from './useWorkspaceStore';

type AssetChanges = Partial<Pick<LocalAsset, 'folderId' | 'locationId' | 'condition' | 'isPublic'>>;

type UpdateAssets = (
  assets: readonly LocalAsset[],
  changes: AssetChanges,
  message: string,
) => Promise<void>;

function getReplacedValues(asset: LocalAsset, changes: AssetChanges): AssetChanges {
  return Object.fromEntries(Object.entries(asset).filter(([name]) => name in changes));
}

/** Returns a function that applies `changes` to all `assets` and shows `message` with Undo. */
export function useUpdateAssets(): UpdateAssets {
  const store = useWorkspaceStore();
  const { haptics } = useDependencies();
  const showSnackbar = useSnackbar();

  function saveChanges(
    assets: readonly LocalAsset[],
    getChanges: (index: number) => AssetChanges | undefined,
  ): Promise<LocalAsset[]> {
    const edits = assets.map((base, index) => ({
      values: { ...base, ...getChanges(index) },
      base,
    }));
    return saveRecords(store, 'assets', edits);
  }

  return async function updateAssets(assets, changes, message) {
    const replacedValues = assets.map((asset) => getReplacedValues(asset, changes));
    const savedAssets = await saveChanges(assets, () => changes);
    haptics.playFeedback('save');
    showSnackbar({
      message,
      onUndo: () => saveChanges(savedAssets, (index) => replacedValues[index]),
    });
  };
}
