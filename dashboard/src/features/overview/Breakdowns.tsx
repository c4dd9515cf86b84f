import type { Condition } from '@platemark/core/api/records';
import { CONDITION_LABELS } from '@platemark/core/assets/conditions';
import type { Tone } from '@platemark/core/format/tone';
import { PRIORITIES, PRIORITY_LABELS, PRIORITY_TONES } from '@platemark/core/incidents/priorities';
import type { ReactNode } from 'react';

import { countOpenIncidents } from '../../data/statistics';
import { useWorkspace } from '../../data/workspace';
import { overviewStrings as strings } from '../../i18n/overview';
import { buildUrl } from '../../ui/useUrlParameters';
import { BarList } from './BarList';
import styles from './Overview.module.css';
import type { StatisticsProps } from './Totals';
import { WeeklyChart } from './WeeklyChart';

/** Unlike on badges, each condition has its own colour here. */
const CONDITION_BAR_TONES: Record<Condition, Tone> = {
  new: 'info',
  good: 'success',
  fair: 'warning',
  poor: 'danger',
  out_of_service: 'neutral',
};

export function Breakdowns({ statistics, inventoryId }: StatisticsProps): ReactNode {
  const { findAssetType, findInventory } = useWorkspace();
  return (
    <div className={styles.breakdowns}>
      <BarList
        title={strings.byType}
        bars={statistics.byType.map(({ id, count }) => ({
          label: findAssetType(id)?.name,
          count,
          url: buildUrl('/assets', { inventoryId, typeId: id }),
        }))}
      />
      <BarList
        title={strings.byCondition}
        bars={statistics.byCondition.map(({ condition, count }) => ({
          label: CONDITION_LABELS[condition],
          count,
          tone: CONDITION_BAR_TONES[condition],
          url: buildUrl('/assets', { inventoryId, condition }),
        }))}
      />
      <BarList
        title={strings.bySite}
        bars={statistics.byInventory.map(({ id, count }) => ({
          label: findInventory(id)?.name,
          count,
          url: buildUrl('/assets', { inventoryId: id }),
        }))}
      />
      <WeeklyChart statistics={statistics} inventoryId={inventoryId} />
      <BarList
        title={strings.incidentsByPriority}
        bars={PRIORITIES.toReversed().map((priority) => ({
          label: PRIORITY_LABELS[priority],
          count: countOpenIncidents(statistics, priority),
          tone: PRIORITY_TONES[priority],
          url: buildUrl('/incidents', { inventoryId, priority }),
        }))}
      />
    </div>
  );
}
