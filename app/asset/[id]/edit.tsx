import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditAssetScreen } from '@/features/asset-form/EditAssetScreen';

export default function EditAssetRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditAssetScreen assetId={id} />;
}
