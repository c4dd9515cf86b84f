import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditMemberScreen } from '@/features/members/EditMemberScreen';

export default function EditMemberRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditMemberScreen memberId={id} />;
}
