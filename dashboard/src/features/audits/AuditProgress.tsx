import type { AuditSummary } from '@platemark/core/api/audits';
import { countSeenAssets } from '@platemark/core/audits/evaluateAudit';
import type { ReactNode } from 'react';

import { auditStrings as strings } from '../../i18n/audits';
import { ProgressBar } from '../../ui/ProgressBar';
import text from '../../ui/text.module.css';
import styles from './Audits.module.css';

export function AuditProgress({ summary }: { summary: AuditSummary }): ReactNode {
  const { expectedCount } = summary.audit;
  const seenCount = countSeenAssets(summary.counts);
  return (
    <div className={styles.progress}>
      <span className={text.label}>{strings.progress(seenCount, expectedCount)}</span>
      <ProgressBar
        label={strings.progressLabel}
        fraction={seenCount / Math.max(expectedCount, 1)}
      />
    </div>
  );
}
