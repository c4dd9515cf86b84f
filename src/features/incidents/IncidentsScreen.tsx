import type { IncidentStatus } from '@platemark/core/api/records';
import { sortIncidents } from '@platemark/core/incidents/sortIncidents';
import { INCIDENT_STATUS_LABELS, INCIDENT_STATUSES } from '@platemark/core/incidents/statuses';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { IncrementalList } from '@/components/IncrementalList';
import { SyncRefreshControl } from '@/components/SyncRefreshControl';
import { useIncidents } from '@/hooks/useIncidents';
import { useIsFirstPullComplete } from '@/hooks/useSyncStatus';
import { incidentStrings as strings } from '@/i18n/incidents';
import type { LocalIncident } from '@/store/localRecords';
import { EmptyView } from '@/ui/EmptyView';
import { TabHeader } from '@/ui/Header';
import { LoadingPlaceholder } from '@/ui/LoadingPlaceholder';
import { Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { spacing } from '@/ui/theme';

import { IncidentCard } from './IncidentCard';
import { useStatusActions } from './useStatusActions';

const STATUS_OPTIONS = INCIDENT_STATUSES.map((value) => ({
  value,
  label: INCIDENT_STATUS_LABELS[value],
}));

const EMPTY_ICONS = { open: ShieldCheck, in_progress: Wrench, resolved: CircleCheck };

function filterByStatus(
  incidents: readonly LocalIncident[],
  status: IncidentStatus,
): LocalIncident[] {
  return incidents.filter((incident) => incident.status === status);
}

export function IncidentsScreen(): ReactNode {
  const { incidents } = useIncidents();
  const isFirstPullComplete = useIsFirstPullComplete();
  const { listActions, statusSheet } = useStatusActions();
  const [status, setStatus] = useState<IncidentStatus>('open');
  const visibleIncidents = useMemo(
    () => sortIncidents(filterByStatus(incidents, status)),
    [incidents, status],
  );
  const summary = strings.summary(
    filterByStatus(incidents, 'open').length,
    filterByStatus(incidents, 'in_progress').length,
  );

  return (
    <Screen
      header={
        <TabHeader title={strings.title} subtitle={isFirstPullComplete ? summary : undefined} />
      }
    >
      <ConnectionBanner />
      <IncrementalList
        data={visibleIncidents}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <IncidentCard incident={item} actions={listActions(item)} />}
        refreshControl={<SyncRefreshControl />}
        ListHeaderComponent={
          <View style={styles.statusControl}>
            <SegmentedControl<IncidentStatus>
              label={strings.status}
              options={STATUS_OPTIONS}
              value={status}
              onChange={setStatus}
            />
          </View>
        }
        ListEmptyComponent={
          isFirstPullComplete ? (
            <EmptyView icon={EMPTY_ICONS[status]} {...strings.empty[status]} />
          ) : (
            <LoadingPlaceholder />
          )
        }
      />
      {statusSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusControl: { paddingBottom: spacing.md },
});
