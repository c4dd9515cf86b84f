import type { Import } from '@platemark/core/api/imports';
import { formatNumber } from '@platemark/core/format/counts';
import type { ReactNode } from 'react';

import { importStrings } from '../../i18n/import';
import { Card } from '../../ui/Card';
import text from '../../ui/text.module.css';
import styles from './ImportCounts.module.css';

const strings = importStrings.result.counts;

export const COUNT_KEYS = [
  'createdCount',
  'updatedCount',
  'skippedCount',
  'rejectedCount',
] as const;

export function ImportCounts({ job }: { job: Import }): ReactNode {
  return (
    <div className={styles.counts}>
      {COUNT_KEYS.map((key) => (
        <Card key={key} title={strings[key].label} className={styles.count}>
          <strong>{formatNumber(job[key])}</strong>
          <span className={text.caption}>{strings[key].note}</span>
        </Card>
      ))}
    </div>
  );
}
