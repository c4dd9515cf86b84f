import type { ReactNode } from 'react';

import { useSyncSummary } from '@/hooks/useSyncStatus';
import { useStoreQuery } from '@/hooks/useWorkspaceStore';
import { accountStrings } from '@/i18n/account';
import { countDrafts } from '@/store/formDrafts';
import { InlineAlert } from '@/ui/InlineAlert';

/** Renders nothing when everything is saved and uploaded. */
export function UnsentLossAlert(): ReactNode {
  const { unsentCount } = useSyncSummary();
  const draftCount = useStoreQuery(countDrafts);
  return (
    <>
      {unsentCount > 0 && (
        <InlineAlert tone="warning" message={accountStrings.unsentLoss(unsentCount)} />
      )}
      {draftCount > 0 && (
        <InlineAlert tone="warning" message={accountStrings.draftLoss(draftCount)} />
      )}
    </>
  );
}
