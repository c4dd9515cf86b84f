import type { AuditOutcome, AuditResult } from '@platemark/core/api/audits';
import type { Audit } from '@platemark/core/api/records';
import { getSubjectKey } from '@platemark/core/audits/evaluateAudit';
import { getOutcomeBadge } from '@platemark/core/audits/outcomes';
import { formatDateTime } from '@platemark/core/format/dates';
import { joinDetails } from '@platemark/core/format/details';
import { formatPath } from '@platemark/core/tree/paths';
import { CheckCheck, ClipboardList } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { auditStrings as strings } from '../../i18n/audits';
import { StatusBadge, TagBadge } from '../../ui/Badges';
import { EmptyView } from '../../ui/StateViews';
import text from '../../ui/text.module.css';
import { buildUrl } from '../../ui/useUrlParameters';
import styles from './Audits.module.css';
import { PagedTable } from './PagedTable';
import { useAuditResults } from './queries';

const CELL_RENDERERS = {
  tag: ({ tag }) => tag && <TagBadge tag={tag} />,
  serialNumber: ({ serialNumber }) => serialNumber,
  expectedIn: ({ expectedPathNames }) => formatPath(expectedPathNames),
  seenIn: ({ observedPathNames }) => formatPath(observedPathNames),
  seenBy: (result) => <Observer result={result} />,
} satisfies Record<string, (result: AuditResult) => ReactNode>;

/** The columns that follow the asset's name. */
const COLUMNS: Record<AuditOutcome, (keyof typeof CELL_RENDERERS)[]> = {
  missing: ['tag', 'serialNumber', 'expectedIn'],
  found: ['tag', 'expectedIn', 'seenBy'],
  misplaced: ['tag', 'expectedIn', 'seenIn', 'seenBy'],
  unexpected: ['tag', 'seenIn', 'seenBy'],
};

export function ResultTable({
  audit,
  outcome,
}: {
  audit: Audit;
  outcome: AuditOutcome;
}): ReactNode {
  const query = useAuditResults(audit.id, outcome);
  const columns = COLUMNS[outcome];
  return (
    <PagedTable
      label={getOutcomeBadge(outcome, audit).label}
      headers={[strings.columns.asset, ...columns.map((column) => strings.columns[column])]}
      query={query}
      emptyView={
        <EmptyView
          icon={outcome === 'missing' ? CheckCheck : ClipboardList}
          {...strings.noResults[outcome]}
        />
      }
      renderRow={(result) => (
        <tr key={getSubjectKey(result)}>
          <th scope="row">
            <SubjectName result={result} />
          </th>
          {columns.map((column) => (
            <td key={column} data-label={column === 'tag' ? undefined : strings.columns[column]}>
              {CELL_RENDERERS[column](result)}
            </td>
          ))}
        </tr>
      )}
    />
  );
}

function SubjectName({ result }: { result: AuditResult }): ReactNode {
  const { assetId, assetName, code, isAssetDeleted, outcome } = result;
  if (assetName === null) {
    return (
      <>
        <p className={styles.code}>{code}</p>
        <p className={text.caption}>{code ? strings.unknownCode : strings.assetNotUploaded}</p>
      </>
    );
  }
  return (
    <>
      <Link to={buildUrl('', { outcome, assetId })} className={styles.link}>
        {assetName}
      </Link>{' '}
      {isAssetDeleted && <StatusBadge label={strings.deletedAsset} />}
    </>
  );
}

function Observer({ result }: { result: AuditResult }): ReactNode {
  const { observerEmail, observationKind, observedAt, isLate } = result;
  return (
    <>
      {observerEmail ?? strings.deletedAccount}
      <p className={text.caption}>
        {joinDetails(
          observationKind && strings.methods[observationKind],
          observedAt && formatDateTime(observedAt),
          isLate && strings.receivedLate,
        )}
      </p>
    </>
  );
}
