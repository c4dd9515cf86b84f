import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewAuditScreen } from '@/features/audits/NewAuditScreen';

export default function NewAuditRoute(): ReactNode {
  const {
    inventoryId = '',
    folderId,
    locationId,
  } = useLocalSearchParams<{ inventoryId?: string; folderId?: string; locationId?: string }>();
  const initialScope = { folderId: folderId || null, locationId: locationId || null };
  return <NewAuditScreen inventoryId={inventoryId} initialScope={initialScope} />;
}
