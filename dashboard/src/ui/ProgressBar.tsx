import { Progress } from 'radix-ui';
import type { ReactNode } from 'react';

import styles from './ProgressBar.module.css';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const percentage = Math.round(fraction * 100);
  return (
    <Progress.Root aria-label={label} value={percentage} className={styles.track}>
      <Progress.Indicator className={styles.indicator} style={{ width: `${percentage}%` }} />
    </Progress.Root>
  );
}
