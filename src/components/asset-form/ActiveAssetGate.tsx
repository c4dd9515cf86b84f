import { describeError } from '@platemark/core/errors/describeError';
import PackageX from 'lucide-react-native/icons/package-x';
import { useState, type ReactNode } from 'react';

import { useAsset } from '@/hooks/useAssets';
import type { LoadState } from '@/hooks/useLoadState';
import { useIsFirstPullComplete } from '@/hooks/useSyncStatus';
import { assetFormStrings } from '@/i18n/assetForm';
import type { LocalAsset } from '@/store/localRecords';
import { EmptyView } from '@/ui/EmptyView';
import { ErrorView } from '@/ui/ErrorView';
import { LoadingPlaceholder } from '@/ui/LoadingPlaceholder';
import { ScrollScreen } from '@/ui/ScrollScreen';

interface LoadingScreenProps {
  header: ReactNode;
  loadState?: LoadState;
}

/** The screen of a load that is running, or that failed. */
export function LoadingScreen({ header, loadState }: LoadingScreenProps): ReactNode {
  return (
    <ScrollScreen header={header}>
      {loadState?.error ? (
        <ErrorView {...describeError(loadState.error)} onRetry={loadState.retry} />
      ) : (
        <LoadingPlaceholder />
      )}
    </ScrollScreen>
  );
}

interface ActiveAssetGateProps {
  assetId: string;
  /** The header of the screen that shows instead of `children`. */
  header: ReactNode;
  children(asset: LocalAsset): ReactNode;
}

/** Renders `children` with an asset that is loaded and not deleted. */
export function ActiveAssetGate({ assetId, header, children }: ActiveAssetGateProps): ReactNode {
  const { asset, ...loadState } = useAsset(assetId);
  const isFirstPullComplete = useIsFirstPullComplete();
  // A deletion elsewhere does not close an open form: saving it offers to restore the asset.
  const [wasActive, setWasActive] = useState(false);
  if (asset?.deletedAt === null && !wasActive) setWasActive(true);

  if (asset && wasActive) return children(asset);
  if (loadState.isLoading || loadState.error || !isFirstPullComplete) {
    return <LoadingScreen header={header} loadState={loadState} />;
  }
  return (
    <ScrollScreen header={header}>
      <EmptyView icon={PackageX} {...assetFormStrings.missingAsset} />
    </ScrollScreen>
  );
}
