import type { Incident, IncidentStatus } from '@platemark/core/api/records';
import { formatNumber } from '@platemark/core/format/counts';
import { PRIORITIES, PRIORITY_LABELS } from '@platemark/core/incidents/priorities';
import { INCIDENT_STATUS_LABELS, INCIDENT_STATUSES } from '@platemark/core/incidents/statuses';
import { CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';

import { AssetPanel } from '../../components/asset-panel/AssetPanel';
import { InventoryFilter } from '../../components/InventoryFilter';
import { useIncidents } from '../../data/incidents';
import { sumCounts, useStatistics } from '../../data/statistics';
import { useWorkspace } from '../../data/workspace';
import { incidentStrings as strings } from '../../i18n/incidents';
import { navigationStrings } from '../../i18n/navigation';
import { SegmentedControl } from '../../ui/Choices';
import { FilterMenu } from '../../ui/FilterMenu';
import layout from '../../ui/layout.module.css';
import { Page } from '../../ui/Page';
import { EmptyView, QueryBoundary } from '../../ui/StateViews';
import { useUrlParameters } from '../../ui/useUrlParameters';
import { IncidentList } from './IncidentList';

const PRIORITY_OPTIONS = PRIORITIES.toReversed().map((value) => ({
  value,
  label: PRIORITY_LABELS[value],
}));

export function IncidentsPage(): ReactNode {
  const { findInventory } = useWorkspace();
  const [{ assetId, ...parameters }, updateParameters] = useUrlParameters();
  const inventoryId = findInventory(parameters.inventoryId)?.id;
  const status = INCIDENT_STATUSES.find((each) => each === parameters.status) ?? 'open';
  const priorities: readonly string[] = parameters.priority?.split(',') ?? PRIORITIES;
  const incidentsQuery = useIncidents();
  // The server counts, because only it knows which incidents belong to a deleted asset.
  const groups = useStatistics(inventoryId).data?.incidents.filter(({ priority }) =>
    priorities.includes(priority),
  );

  function countIncidents(countedStatus: IncidentStatus): number {
    return sumCounts(groups?.filter((group) => group.status === countedStatus) ?? []);
  }

  function isListed(incident: Incident): boolean {
    const isInScope = inventoryId
      ? incident.inventoryId === inventoryId
      : findInventory(incident.inventoryId) !== undefined;
    return isInScope && incident.status === status && priorities.includes(incident.priority);
  }

  return (
    <Page
      title={navigationStrings.incidents}
      subtitle={groups && strings.summary(countIncidents('open'), countIncidents('in_progress'))}
      panel={assetId && <AssetPanel key={assetId} assetId={assetId} />}
    >
      <div className={layout.row}>
        <SegmentedControl
          label={strings.status}
          options={INCIDENT_STATUSES.map((value) => ({
            value,
            label: INCIDENT_STATUS_LABELS[value],
            description: groups && formatNumber(countIncidents(value)),
          }))}
          value={status}
          onChange={(value) => updateParameters({ status: value })}
        />
        <span className={layout.fill} />
        <FilterMenu label={strings.priority} parameterName="priority" options={PRIORITY_OPTIONS} />
        <InventoryFilter />
      </div>
      {groups && countIncidents(status) === 0 ? (
        <EmptyView
          icon={CircleCheck}
          title={strings.empty[status].title}
          message={
            inventoryId || parameters.priority
              ? strings.filteredMessage
              : strings.empty[status].message
          }
        />
      ) : (
        <QueryBoundary query={incidentsQuery} placeholderHeights={[200, 200]}>
          {(incidents) => <IncidentList key={status} incidents={incidents.filter(isListed)} />}
        </QueryBoundary>
      )}
    </Page>
  );
}
