import type { Inventory } from '@platemark/core/api/records';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { IncrementalList } from '@/components/IncrementalList';
import { InventoryGate } from '@/components/InventoryGate';
import { LoadBoundary } from '@/components/LoadBoundary';
import { SyncRefreshControl } from '@/components/SyncRefreshControl';
import { usePermissions } from '@/hooks/useWorkspace';
import { useStoreQuery } from '@/hooks/useWorkspaceStore';
import { auditStrings as strings } from '@/i18n/audits';
import { listAudits } from '@/store/queries/audits';
import { ActionBar } from '@/ui/ActionBar';
import { EmptyView } from '@/ui/EmptyView';
import { BackHeader, ScreenTitle } from '@/ui/Header';
import { GroupedRow } from '@/ui/RowGroup';
import { Screen } from '@/ui/Screen';
import { spacing } from '@/ui/theme';

import { AuditRow } from './AuditRow';
import { useAuditLoadState } from './useAuditData';

export function AuditsScreen({ inventoryId }: { inventoryId: string }): ReactNode {
  return (
    <InventoryGate inventoryId={inventoryId} header={<BackHeader />}>
      {(inventory) => <InventoryAudits inventory={inventory} />}
    </InventoryGate>
  );
}

function InventoryAudits({ inventory }: { inventory: Inventory }): ReactNode {
  const { canEdit } = usePermissions();
  const loadState = useAuditLoadState(inventory.id);
  const audits = useStoreQuery((store) => listAudits(store, inventory.id));
  const startAction = {
    label: strings.start.title,
    icon: Plus,
    onPress: () => router.navigate(`/audit/new?inventoryId=${inventory.id}`),
  };

  return (
    <Screen header={<BackHeader />} footer={canEdit && <ActionBar primary={startAction} />}>
      <ConnectionBanner />
      <IncrementalList
        data={loadState.isLoading || loadState.error ? [] : audits}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === audits.length - 1}>
            <AuditRow audit={item} />
          </GroupedRow>
        )}
        refreshControl={<SyncRefreshControl />}
        ListHeaderComponent={<ScreenTitle title={strings.title} subtitle={inventory.name} />}
        ListHeaderComponentStyle={styles.heading}
        ListEmptyComponent={
          <LoadBoundary loadState={loadState}>
            <EmptyView
              icon={ClipboardCheck}
              {...(canEdit ? strings.empty : strings.emptyForViewer)}
            />
          </LoadBoundary>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.md },
});
