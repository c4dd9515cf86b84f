import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditInventoryScreen } from '@/features/inventories/EditInventoryScreen';

export default function EditInventoryRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditInventoryScreen inventoryId={id} />;
}
