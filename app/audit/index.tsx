import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AuditsScreen } from '@/features/audits/AuditsScreen';

export default function AuditsRoute(): ReactNode {
  const { inventoryId = '' } = useLocalSearchParams<{ inventoryId?: string }>();
  return <AuditsScreen inventoryId={inventoryId} />;
}
