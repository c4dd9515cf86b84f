import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InviteMemberScreen } from '@/features/members/InviteMemberScreen';

export default function InviteMemberRoute(): ReactNode {
  const { inventoryId } = useLocalSearchParams<{ inventoryId?: string }>();
  return <InviteMemberScreen inventoryId={inventoryId} />;
}
