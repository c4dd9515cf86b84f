import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CaptureScreen } from '@/features/capture/CaptureScreen';

export default function CaptureRoute(): ReactNode {
  const target = useLocalSearchParams<{
    inventoryId?: string;
    folderId?: string;
    locationId?: string;
    labelToken?: string;
  }>();
  return <CaptureScreen target={target} />;
}
