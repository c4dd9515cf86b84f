import type { Audit } from '@platemark/core/api/records';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import type { ReactNode } from 'react';

import { LoadBoundary } from '@/components/LoadBoundary';
import { useRecords } from '@/hooks/useRecords';
import { useIsFirstPullComplete } from '@/hooks/useSyncStatus';
import { auditStrings } from '@/i18n/audits';
import { EmptyView } from '@/ui/EmptyView';
import { LoadingPlaceholder } from '@/ui/LoadingPlaceholder';
import { ScrollScreen } from '@/ui/ScrollScreen';

import { useAuditLoadState } from './useAuditData';

interface AuditGateProps {
  auditId: string;
  /** The header of the screen that shows while the audit is loading, deleted or unknown. */
  header: ReactNode;
  children(audit: Audit): ReactNode;
}

/** Renders `children` once the audit's expected list, observations and assets are loaded. */
export function AuditGate(props: AuditGateProps): ReactNode {
  const audit = useRecords('audits').find(({ id }) => id === props.auditId);
  const isFirstPullComplete = useIsFirstPullComplete();
  if (audit) return <AuditLoader {...props} audit={audit} />;
  return (
    <ScrollScreen header={props.header}>
      {isFirstPullComplete ? (
        <EmptyView icon={ClipboardX} {...auditStrings.missingAudit} />
      ) : (
        <LoadingPlaceholder />
      )}
    </ScrollScreen>
  );
}

function AuditLoader({ audit, header, children }: AuditGateProps & { audit: Audit }): ReactNode {
  const loadState = useAuditLoadState(audit.inventoryId);
  if (!loadState.isLoading && !loadState.error) return children(audit);
  return (
    <ScrollScreen header={header}>
      <LoadBoundary loadState={loadState}>{null}</LoadBoundary>
    </ScrollScreen>
  );
}
