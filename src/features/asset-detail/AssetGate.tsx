import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactNode } from 'react';

import { LoadBoundary } from '@/components/LoadBoundary';
import { useAsset } from '@/hooks/useAssets';
import { useRecord } from '@/hooks/useRecords';
import { useIsFirstPullComplete } from '@/hooks/useSyncStatus';
import { assetFormStrings } from '@/i18n/assetForm';
import type { LocalAsset } from '@/store/localRecords';
import { EmptyView } from '@/ui/EmptyView';
import { BackHeader } from '@/ui/Header';
import { LoadingPlaceholder } from '@/ui/LoadingPlaceholder';
import { ScrollScreen } from '@/ui/ScrollScreen';

interface AssetGateProps {
  assetId: string;
  children(asset: LocalAsset): ReactNode;
}

/** Renders `children` with the asset, which may be deleted, unless its inventory is deleted. */
export function AssetGate({ assetId, children }: AssetGateProps): ReactNode {
  const { asset, ...loadState } = useAsset(assetId);
  const inventory = useRecord('inventories', asset?.inventoryId);
  const isFirstPullComplete = useIsFirstPullComplete();
  if (asset && !inventory?.deletedAt) {
    return children(asset);
  }
  return (
    <ScrollScreen header={<BackHeader />}>
      <LoadBoundary loadState={loadState}>
        {isFirstPullComplete ? (
          <EmptyView icon={PackageX} {...assetFormStrings.missingAsset} />
        ) : (
          <LoadingPlaceholder />
        )}
      </LoadBoundary>
    </ScrollScreen>
  );
}
