import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InventoryDetailScreen } from '@/features/inventory-detail/InventoryDetailScreen';

export default function InventoryDetailRoute(): ReactNode {
  const { id, folderId, locationId } = useLocalSearchParams<{
    id: string;
    folderId?: string;
    locationId?: string;
  }>();
  const position = { folderId: folderId || null, locationId: locationId || null };
  return <InventoryDetailScreen inventoryId={id} position={position} />;
}
