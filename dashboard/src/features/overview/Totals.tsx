import type { Condition } from '@platemark/core/api/records';
import type { Statistics } from '@platemark/core/api/statistics';
import { formatNumber } from '@platemark/core/format/counts';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { countOpenIncidents, sumCounts } from '../../data/statistics';
import { overviewStrings as strings } from '../../i18n/overview';
import text from '../../ui/text.module.css';
import { buildUrl } from '../../ui/useUrlParameters';
import styles from './Overview.module.css';

const POOR_CONDITIONS: Condition[] = ['poor', 'out_of_service'];

export interface StatisticsProps {
  statistics: Statistics;
  /** The inventory that `statistics` covers, or undefined for all. */
  inventoryId: string | undefined;
}

export function Totals({ statistics, inventoryId }: StatisticsProps): ReactNode {
  const { assetCount, addedPerWeek, byCondition, withoutSerialNumberCount } = statistics;
  const poorCount = sumCounts(
    byCondition.filter(({ condition }) => POOR_CONDITIONS.includes(condition)),
  );
  const totals = [
    {
      label: strings.assets,
      count: assetCount,
      note: strings.addedThisWeek(addedPerWeek.at(-1)?.count ?? 0),
      url: buildUrl('/assets', { inventoryId }),
    },
    {
      label: strings.poorCondition,
      count: poorCount,
      note: strings.shareOfAssets(poorCount, assetCount),
      url: buildUrl('/assets', { inventoryId, condition: POOR_CONDITIONS.join() }),
    },
    {
      label: strings.openIncidents,
      count: countOpenIncidents(statistics),
      note: strings.criticalCount(countOpenIncidents(statistics, 'critical')),
      url: buildUrl('/incidents', { inventoryId }),
    },
    {
      label: strings.noSerialNumber,
      count: withoutSerialNumberCount,
      note: strings.shareOfAssets(withoutSerialNumberCount, assetCount),
      url: buildUrl('/assets', { inventoryId, hasSerialNumber: 'false' }),
    },
  ];

  return (
    <div className={styles.totals}>
      {totals.map(({ label, count, note, url }) => (
        <Link key={label} to={url} className={styles.total}>
          <span className={text.secondary}>{label}</span>
          <strong>{formatNumber(count)}</strong>
          <span className={text.caption}>{note}</span>
        </Link>
      ))}
    </div>
  );
}
