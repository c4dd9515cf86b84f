import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MembersScreen } from '@/features/members/MembersScreen';

export default function MembersRoute(): ReactNode {
  const { inventoryId } = useLocalSearchParams<{ inventoryId?: string }>();
  return <MembersScreen inventoryId={inventoryId} />;
}
