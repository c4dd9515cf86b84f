import { formatNumber } from '@platemark/core/format/counts';
import type { Tone } from '@platemark/core/format/tone';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';

import { commonStrings } from '../../i18n/common';
import { overviewStrings } from '../../i18n/overview';
import { Card } from '../../ui/Card';
import text from '../../ui/text.module.css';
import styles from './BarList.module.css';

const COLLAPSED_BAR_COUNT = 5;

interface Bar {
  label: string | undefined;
  count: number;
  tone?: Tone;
  /** The list of what the bar counts. */
  url: string;
}

export function BarList({ title, bars }: { title: string; bars: Bar[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const maxCount = Math.max(1, ...bars.map(({ count }) => count));
  const visibleBars = isExpanded ? bars : bars.slice(0, COLLAPSED_BAR_COUNT);

  return (
    <Card title={title} className={styles.card}>
      {bars.length > COLLAPSED_BAR_COUNT && (
        <button type="button" className={styles.toggle} onClick={() => setIsExpanded(!isExpanded)}>
          {isExpanded ? commonStrings.showFewer : commonStrings.showAll(bars.length)}
        </button>
      )}
      {bars.length === 0 && <p className={text.secondary}>{overviewStrings.noAssets}</p>}
      <ul>
        {visibleBars.map(({ label, count, tone, url }) => (
          <li key={url}>
            <Link to={url} title={label} className={styles.row}>
              <span className={text.truncated}>{label}</span>
              <span
                data-tone={tone}
                className={styles.bar}
                style={{ width: count && `max(3px, ${(count / maxCount) * 100}%)` }}
              />
              <strong>{formatNumber(count)}</strong>
            </Link>
          </li>
        ))}
      </ul>
    </Card>
  );
}
