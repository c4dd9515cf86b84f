import type { Audit } from '@platemark/core/api/records';
import { countSeenAssets } from '@platemark/core/audits/evaluateAudit';
import { getAuditStatusBadge, listCountBadges } from '@platemark/core/audits/outcomes';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';

import { RecordSyncBadge } from '@/components/SyncBadge';
import { auditStrings as strings } from '@/i18n/audits';
import { IconTile } from '@/ui/IconTile';
import { ListItem } from '@/ui/ListItem';
import { StatusBadge, type StatusBadgeProps } from '@/ui/StatusBadge';

import { useAuditEvaluation } from './useAuditData';

/** An audit in progress shows how far it is, and a finished one its results. */
function useBadges(audit: Audit): StatusBadgeProps[] {
  const { counts } = useAuditEvaluation(audit);
  if (audit.finishedAt === null) {
    const progress = strings.progress(countSeenAssets(counts), audit.expectedCount);
    return [getAuditStatusBadge(audit), { label: progress }];
  }
  return listCountBadges(counts, audit);
}

export function AuditRow({ audit }: { audit: Audit }): ReactNode {
  const badges = useBadges(audit);
  return (
    <ListItem
      leading={<IconTile icon={audit.finishedAt ? ClipboardCheck : ClipboardList} />}
      title={audit.name}
      subtitle={strings.lastEvent(audit)}
      badges={
        <>
          {badges.map((badge) => (
            <StatusBadge key={badge.label} {...badge} />
          ))}
          <RecordSyncBadge recordId={audit.id} />
        </>
      }
      onPress={() => router.navigate(`/audit/${audit.id}`)}
    />
  );
}
