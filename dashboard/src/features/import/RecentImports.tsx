import type { Import } from '@platemark/core/api/imports';
import { formatNumber } from '@platemark/core/format/counts';
import { formatDateTime } from '@platemark/core/format/dates';
import { joinDetails } from '@platemark/core/format/details';
import type { Tone } from '@platemark/core/format/tone';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { importStrings } from '../../i18n/import';
import { StatusBadge } from '../../ui/Badges';
import { QueryBoundary } from '../../ui/StateViews';
import { COUNT_KEYS } from './ImportCounts';
import { useRecentImports } from './queries';
import { StaticTable } from './StaticTable';
import styles from './Upload.module.css';
import { buildImportUrl } from './urls';

const { upload: strings, result: resultStrings } = importStrings;

const STATUS_TONES: Record<Import['status'], Tone> = {
  preview: 'neutral',
  queued: 'neutral',
  running: 'info',
  done: 'success',
  failed: 'danger',
};

/** `120 created · 2 rejected` */
function formatCounts(job: Import): string {
  const parts = COUNT_KEYS.filter((key) => job[key] > 0).map(
    (key) => `${formatNumber(job[key])} ${resultStrings.counts[key].label.toLowerCase()}`,
  );
  return joinDetails(...parts);
}

function renderImports(jobs: Import[]): ReactNode {
  if (jobs.length === 0) return null;
  return (
    <>
      <h2>{strings.recent}</h2>
      <StaticTable
        className={styles.recentImports}
        label={strings.recent}
        headers={[strings.file, strings.uploaded, strings.status, strings.outcome]}
      >
        {jobs.map((job) => (
          <tr key={job.id}>
            <td>
              <Link to={buildImportUrl(job)} className={styles.fileLink}>
                {job.fileName || strings.file}
              </Link>
            </td>
            <td>{formatDateTime(job.createdAt)}</td>
            <td>
              <StatusBadge
                label={resultStrings.statuses[job.status]}
                tone={STATUS_TONES[job.status]}
              />
            </td>
            <td>{formatCounts(job)}</td>
          </tr>
        ))}
      </StaticTable>
    </>
  );
}

export function RecentImports({ inventoryId }: { inventoryId: string }): ReactNode {
  return (
    <QueryBoundary query={useRecentImports(inventoryId)} placeholderHeights={[96]}>
      {renderImports}
    </QueryBoundary>
  );
}
