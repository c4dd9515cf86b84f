import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { HistoryScreen } from '@/features/asset-detail/history/HistoryScreen';

export default function HistoryRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HistoryScreen assetId={id} />;
}
