import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ConflictScreen } from '@/features/sync/conflict/ConflictScreen';

export default function ConflictRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ConflictScreen key={id} recordId={id} />;
}
