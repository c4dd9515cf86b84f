import type { Inventory } from '@platemark/core/api/records';
import Boxes from 'lucide-react-native/icons/boxes';
import type { ReactNode } from 'react';

import { useRecord } from '@/hooks/useRecords';
import { useIsFirstPullComplete } from '@/hooks/useSyncStatus';
import { inventoriesStrings } from '@/i18n/inventories';
import { EmptyView } from '@/ui/EmptyView';
import { LoadingPlaceholder } from '@/ui/LoadingPlaceholder';
import { ScrollScreen } from '@/ui/ScrollScreen';

interface InventoryGateProps {
  inventoryId: string;
  /** The header of the screen that shows while the inventory is loading, deleted or unknown. */
  header: ReactNode;
  children(inventory: Inventory): ReactNode;
}

export function InventoryGate({ inventoryId, header, children }: InventoryGateProps): ReactNode {
  const inventory = useRecord('inventories', inventoryId);
  const isFirstPullComplete = useIsFirstPullComplete();
  if (inventory?.deletedAt === null) return children(inventory);
  return (
    <ScrollScreen header={header}>
      {isFirstPullComplete ? (
        <EmptyView icon={Boxes} {...inventoriesStrings.missing} />
      ) : (
        <LoadingPlaceholder />
      )}
    </ScrollScreen>
  );
}
