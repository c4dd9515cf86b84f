import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ExportScreen } from '@/features/export/ExportScreen';

export default function ExportRoute(): ReactNode {
  const { id, folderId } = useLocalSearchParams<{ id: string; folderId?: string }>();
  return <ExportScreen inventoryId={id} initialFolderId={folderId || null} />;
}
