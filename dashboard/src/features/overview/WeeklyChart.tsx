import { formatCalendarDate, parseCalendarDate } from '@platemark/core/fields/calendarDate';
import { formatNumber } from '@platemark/core/format/counts';
import { getISOWeek } from 'date-fns/getISOWeek';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { overviewStrings as strings } from '../../i18n/overview';
import { Card } from '../../ui/Card';
import { buildUrl } from '../../ui/useUrlParameters';
import styles from './Overview.module.css';
import type { StatisticsProps } from './Totals';

const MAX_BAR_HEIGHT = 136;

export function WeeklyChart({ statistics, inventoryId }: StatisticsProps): ReactNode {
  const maxCount = Math.max(1, ...statistics.addedPerWeek.map(({ count }) => count));
  return (
    <Card title={strings.addedPerWeek} className={styles.weeklyCard}>
      <div className={styles.weeks}>
        {statistics.addedPerWeek.map(({ startDate, createdFrom, createdBefore, count }) => {
          const weekLabel = strings.week(getISOWeek(parseCalendarDate(startDate)));
          const description = strings.weekTotal(weekLabel, formatCalendarDate(startDate), count);
          return (
            <Link
              key={startDate}
              to={buildUrl('/assets', { inventoryId, createdFrom, createdBefore })}
              aria-label={description}
              title={description}
              className={styles.week}
            >
              {formatNumber(count)}
              <span
                className={count > 0 ? styles.weekBar : styles.emptyWeekBar}
                style={{ height: (count / maxCount) * MAX_BAR_HEIGHT }}
              />
              <span>{weekLabel}</span>
            </Link>
          );
        })}
      </div>
    </Card>
  );
}
