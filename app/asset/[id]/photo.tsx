import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PhotoViewerScreen } from '@/features/photo-viewer/PhotoViewerScreen';

export default function PhotoViewerRoute(): ReactNode {
  const { id, slot } = useLocalSearchParams<{ id: string; slot?: string }>();
  return <PhotoViewerScreen assetId={id} initialSlot={slot} />;
}
