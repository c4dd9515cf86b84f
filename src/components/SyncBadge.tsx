import Check from 'lucide-react-native/icons/check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import GitCompare from 'lucide-react-native/icons/git-compare';
import type { ReactNode } from 'react';

import { useSyncState } from '@/hooks/useSyncStatus';
import { syncStrings } from '@/i18n/sync';
import type { SyncState, SyncSummary } from '@/store/queries/syncState';
import { StatusBadge, type StatusBadgeProps } from '@/ui/StatusBadge';

const strings = syncStrings.badge;

const APPEARANCES: Record<SyncState, Pick<StatusBadgeProps, 'icon' | 'tone'>> = {
  synced: { icon: Check, tone: 'success' },
  local: { icon: CloudUpload, tone: 'info' },
  uploading: { icon: CloudUpload, tone: 'info' },
  conflict: { icon: GitCompare, tone: 'warning' },
  failed: { icon: CloudAlert, tone: 'danger' },
};

interface SyncBadgeProps {
  syncState: SyncState;
  label?: string;
}

export function SyncBadge({ syncState, label = strings[syncState] }: SyncBadgeProps): ReactNode {
  return <StatusBadge label={label} {...APPEARANCES[syncState]} />;
}

/** Renders nothing for a synced record. */
export function RecordSyncBadge({ recordId }: { recordId: string }): ReactNode {
  const syncState = useSyncState(recordId);
  return syncState !== 'synced' && <SyncBadge syncState={syncState} />;
}

function getSummaryLabel({ conflictCount, failedCount, pendingCount }: SyncSummary): string {
  if (conflictCount > 0) {
    return strings.conflictCount(conflictCount);
  }
  if (failedCount > 0) {
    return strings.failedCount(failedCount);
  }
  return pendingCount > 0 ? strings.pendingCount(pendingCount) : strings.synced;
}

/** Shows the most urgent count of an inventory. */
export function SyncSummaryBadge({ summary }: { summary: SyncSummary }): ReactNode {
  return <SyncBadge syncState={summary.syncState} label={getSummaryLabel(summary)} />;
}
