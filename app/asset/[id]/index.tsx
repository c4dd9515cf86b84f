import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AssetDetailScreen } from '@/features/asset-detail/AssetDetailScreen';

export default function AssetDetailRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AssetDetailScreen assetId={id} />;
}
