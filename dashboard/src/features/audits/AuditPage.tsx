import { hasProblemCode } from '@platemark/core/api/apiError';
import type { AuditSummary } from '@platemark/core/api/audits';
import { countSeenAssets } from '@platemark/core/audits/evaluateAudit';
import { AUDIT_OUTCOMES, getOutcomeBadge } from '@platemark/core/audits/outcomes';
import { formatNumber } from '@platemark/core/format/counts';
import { joinDetails } from '@platemark/core/format/details';
import { ClipboardX, FileDown } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useParams } from 'react-router';

import { AssetPanel } from '../../components/asset-panel/AssetPanel';
import { auditStrings as strings } from '../../i18n/audits';
import { Button, ButtonLink } from '../../ui/Button';
import { StatusBadge } from '../../ui/Badges';
import { Card } from '../../ui/Card';
import { InlineAlert } from '../../ui/InlineAlert';
import { Page } from '../../ui/Page';
import { EmptyView, QueryBoundary } from '../../ui/StateViews';
import { useUrlParameters } from '../../ui/useUrlParameters';
import { AuditProgress } from './AuditProgress';
import { AuditReportDialog } from './AuditReportDialog';
import styles from './Audits.module.css';
import { useAuditSummary } from './queries';
import { ResultTable } from './ResultTable';
import { useScopePath } from './useScopePath';

export function AuditPage(): ReactNode {
  const { auditId = '' } = useParams();
  const query = useAuditSummary(auditId);
  const isUnavailable =
    hasProblemCode(query.error, 'not_found') || hasProblemCode(query.error, 'inventory_deleted');
  if (query.data && !isUnavailable) return <LoadedAuditPage summary={query.data} />;
  return (
    <Page title={strings.audit}>
      {isUnavailable ? (
        <EmptyView icon={ClipboardX} {...strings.missingAudit}>
          <ButtonLink to="/audits">{strings.showAll}</ButtonLink>
        </EmptyView>
      ) : (
        <QueryBoundary query={query} placeholderHeights={[68, 94, 240]}>
          {() => null}
        </QueryBoundary>
      )}
    </Page>
  );
}

function LoadedAuditPage({ summary }: { summary: AuditSummary }): ReactNode {
  const { audit, counts, lateObservationCount } = summary;
  const scopePath = useScopePath(summary);
  const [{ assetId, ...parameters }, updateParameters] = useUrlParameters();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const selectedOutcome = AUDIT_OUTCOMES.find((each) => each === parameters.outcome) ?? 'missing';
  const isListComplete = countSeenAssets(counts) + counts.missing === audit.expectedCount;

  return (
    <Page
      title={audit.name}
      subtitle={joinDetails(scopePath, strings.lastEvent(audit))}
      panel={assetId && <AssetPanel key={assetId} assetId={assetId} />}
      actions={
        <Button variant="filled" icon={FileDown} onClick={() => setIsReportOpen(true)}>
          {strings.report.title}
        </Button>
      }
    >
      {!isListComplete && <InlineAlert tone="warning" {...strings.incompleteList} />}
      {lateObservationCount > 0 && <InlineAlert message={strings.late(lateObservationCount)} />}
      <Card>
        <AuditProgress summary={summary} />
      </Card>
      <div role="group" aria-label={strings.results} className={styles.outcomes}>
        {AUDIT_OUTCOMES.map((outcome) => (
          <button
            key={outcome}
            type="button"
            aria-pressed={outcome === selectedOutcome}
            className={styles.outcome}
            onClick={() => updateParameters({ outcome })}
          >
            <StatusBadge {...getOutcomeBadge(outcome, audit)} />
            <strong>{formatNumber(counts[outcome])}</strong>
          </button>
        ))}
      </div>
      <ResultTable audit={audit} outcome={selectedOutcome} />
      {isReportOpen && <AuditReportDialog audit={audit} onClose={() => setIsReportOpen(false)} />}
    </Page>
  );
}
