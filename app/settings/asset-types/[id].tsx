import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AssetTypeScreen } from '@/features/asset-types/AssetTypeScreen';

export default function AssetTypeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AssetTypeScreen typeId={id} />;
}
