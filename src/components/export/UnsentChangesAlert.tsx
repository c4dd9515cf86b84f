import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSyncSummary } from '@/hooks/useSyncStatus';
import { exportStrings } from '@/i18n/export';
import { InlineAlert } from '@/ui/InlineAlert';

export function UnsentChangesAlert({ inventoryId }: { inventoryId: string }): ReactNode {
  const { unsentCount } = useSyncSummary(inventoryId);
  const { unsent } = exportStrings;
  return (
    unsentCount > 0 && (
      <InlineAlert
        tone="warning"
        title={unsent.title(unsentCount)}
        message={unsent.message}
        action={{ label: unsent.action, onPress: () => router.push('/sync') }}
      />
    )
  );
}
