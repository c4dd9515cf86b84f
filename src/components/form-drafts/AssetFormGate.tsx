import PackageX from 'lucide-react-native/icons/package-x';
import { Fragment, useCallback, useState, type ReactNode } from 'react';

import { useAsset } from '@/hooks/useAssets';
import { useDraftRevision } from '@/hooks/useDraftRevision';
import { useIsFirstPullComplete } from '@/hooks/useSyncStatus';
import { useStoreQuery } from '@/hooks/useWorkspaceStore';
import { assetFormStrings } from '@/i18n/assetForm';
import { getFormDraft, type FormName } from '@/store/formDrafts';
import type { LocalAsset } from '@/store/localRecords';
import type { WorkspaceStore } from '@/store/workspaceStore';
import { EmptyView } from '@/ui/EmptyView';
import { ScrollScreen } from '@/ui/ScrollScreen';

import { LoadBoundary } from '../LoadBoundary';

export interface AssetFormProps {
  asset: LocalAsset;
  /** Opens the form again, from what the store holds now. */
  onReset(): void;
}

interface AssetFormGateProps {
  assetId: string;
  /** The forms that `children` can show. It must be a constant. */
  forms: readonly FormName[];
  /** The header of the screen that shows instead of `children`. */
  header: ReactNode;
  children(props: AssetFormProps): ReactNode;
}

/** Renders `children` with an asset that is loaded and not deleted, or that has a draft. */
export function AssetFormGate({ assetId, forms, header, children }: AssetFormGateProps): ReactNode {
  const { asset: storedAsset, ...loadState } = useAsset(assetId);
  const draftBase = useStoreQuery(
    (store) => forms.flatMap((form) => getFormDraft(store, form, assetId)?.base ?? [])[0],
  );
  // A draft outlives its asset's removal from this device, and the server decides on its save.
  const asset = storedAsset ?? (loadState.isLoading || loadState.error ? undefined : draftBase);
  const isFirstPullComplete = useIsFirstPullComplete();
  const listInputs = useCallback(
    (store: WorkspaceStore) =>
      forms.flatMap((form) => getFormDraft(store, form, assetId)?.input ?? []),
    [assetId, forms],
  );
  const draftRevision = useDraftRevision(listInputs);
  const [resetCount, setResetCount] = useState(0);
  // A deletion elsewhere does not close an open form: saving it offers to restore the asset.
  const [wasActive, setWasActive] = useState(draftBase !== undefined);
  if (storedAsset?.deletedAt === null && !wasActive) setWasActive(true);

  function resetForm(): void {
    setWasActive(false);
    setResetCount(resetCount + 1);
  }

  if (asset && wasActive) {
    return (
      <Fragment key={draftRevision + resetCount}>
        {children({ asset, onReset: resetForm })}
      </Fragment>
    );
  }
  return (
    <ScrollScreen header={header}>
      <LoadBoundary
        loadState={{ ...loadState, isLoading: loadState.isLoading || !isFirstPullComplete }}
      >
        <EmptyView icon={PackageX} {...assetFormStrings.missingAsset} />
      </LoadBoundary>
    </ScrollScreen>
  );
}
