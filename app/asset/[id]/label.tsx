import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AssetLabelScreen } from '@/features/asset-detail/label/AssetLabelScreen';

export default function AssetLabelRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AssetLabelScreen assetId={id} />;
}
