import { ROOT_POSITION, type TreePosition } from '@platemark/core/tree/types';
import { router } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';
import FolderX from 'lucide-react-native/icons/folder-x';
import type { ReactNode } from 'react';

import { getPositionHref } from '@/components/tree/nodeRoutes';
import { useInventoryTree } from '@/hooks/useInventoryTree';
import { useRecord } from '@/hooks/useRecords';
import { useIsFirstPullComplete } from '@/hooks/useSyncStatus';
import { inventoriesStrings } from '@/i18n/inventories';
import { inventoryDetailStrings as strings } from '@/i18n/inventoryDetail';
import { EmptyView } from '@/ui/EmptyView';
import { BackHeader } from '@/ui/Header';
import { LoadingPlaceholder } from '@/ui/LoadingPlaceholder';
import { ScrollScreen } from '@/ui/ScrollScreen';

import { findScope } from './scope';
import { ScopeScreen } from './ScopeScreen';

interface InventoryDetailScreenProps {
  inventoryId: string;
  position: TreePosition;
}

export function InventoryDetailScreen({
  inventoryId,
  position,
}: InventoryDetailScreenProps): ReactNode {
  const inventory = useRecord('inventories', inventoryId);
  const tree = useInventoryTree(inventoryId);
  const isFirstPullComplete = useIsFirstPullComplete();
  const hasInventory = inventory?.deletedAt === null;

  const scope = hasInventory && findScope(inventory, tree, position);
  if (scope) {
    return <ScopeScreen key={scope.node?.id ?? inventoryId} scope={scope} />;
  }

  const missingView = hasInventory ? (
    <EmptyView
      icon={FolderX}
      title={strings.missingNode.title}
      message={strings.missingNode.message}
      action={{
        label: strings.missingNode.action,
        onPress: () => router.replace(getPositionHref(inventoryId, ROOT_POSITION)),
      }}
    />
  ) : (
    <EmptyView icon={Boxes} {...inventoriesStrings.missing} />
  );
  return (
    <ScrollScreen header={<BackHeader />}>
      {isFirstPullComplete ? missingView : <LoadingPlaceholder />}
    </ScrollScreen>
  );
}
