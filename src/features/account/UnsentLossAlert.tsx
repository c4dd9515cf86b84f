import type { ReactNode } from 'react';

import { useSyncSummary } from '@/hooks/useSyncStatus';
import { accountStrings } from '@/i18n/account';
import { InlineAlert } from '@/ui/InlineAlert';

/** Renders nothing when everything is uploaded. */
export function UnsentLossAlert(): ReactNode {
  const { unsentCount } = useSyncSummary();
  if (unsentCount === 0) return null;
  return <InlineAlert tone="warning" message={accountStrings.unsentLoss(unsentCount)} />;
}
