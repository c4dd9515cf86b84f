import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LabelsScreen } from '@/features/labels/LabelsScreen';
import type { LabelScope } from '@/features/labels/useAssetLabels';

export default function LabelsRoute(): ReactNode {
  const { inventoryId, ...filters } = useLocalSearchParams<Partial<LabelScope>>();
  return <LabelsScreen scope={inventoryId ? { inventoryId, ...filters } : null} />;
}
