import PackageX from 'lucide-react-native/icons/package-x';
import { useState, type ReactNode } from 'react';

import { useAsset } from '@/hooks/useAssets';
import { useIsFirstPullComplete } from '@/hooks/useSyncStatus';
import { assetFormStrings } from '@/i18n/assetForm';
import type { LocalAsset } from '@/store/localRecords';
import { EmptyView } from '@/ui/EmptyView';
import { ScrollScreen } from '@/ui/ScrollScreen';

import { LoadBoundary } from '../LoadBoundary';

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
