import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';

import { LoadBoundary } from '@/components/LoadBoundary';
import { useDependencies } from '@/hooks/useDependencies';
import { type LoadState, useLoadState } from '@/hooks/useLoadState';
import { useMemoizedQuery } from '@/hooks/useWorkspaceStore';
import { syncStrings } from '@/i18n/sync';
import { getInventoryId } from '@/store/localRecords';
import { type Conflict, getConflict, listAssetConflictOperations } from '@/store/queries/conflicts';
import { EmptyView } from '@/ui/EmptyView';
import { ModalHeader } from '@/ui/Header';
import { goBack } from '@/ui/navigation';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { StatusBadge } from '@/ui/StatusBadge';
import { useSnackbar } from '@/ui/useSnackbar';

import { ConflictForm } from './ConflictForm';

const strings = syncStrings.conflict;

/** Returns the conflict as it first loaded, so that a pull cannot change a value under a choice. */
function useConflictSnapshot(recordId: string): LoadState & { conflict?: Conflict } {
  const operation = useMemoizedQuery(({ outbox }) => outbox.listRecordOperations(recordId)[0]);
  const inventoryId = operation && getInventoryId(operation.collection, operation.record);
  const loadState = useLoadState(operation?.collection ?? 'inventories', inventoryId ?? undefined);
  const currentConflict = useMemoizedQuery((store) => getConflict(store, recordId));
  const [conflict, setConflict] = useState(currentConflict);
  if (currentConflict && !conflict) {
    setConflict(currentConflict);
  }
  return { ...loadState, conflict };
}

export function ConflictScreen({ recordId }: { recordId: string }): ReactNode {
  const { haptics } = useDependencies();
  const showSnackbar = useSnackbar();
  const { conflict, ...loadState } = useConflictSnapshot(recordId);
  const otherAssetIds = useMemoizedQuery(listAssetConflictOperations)
    .map(({ record }) => record.id)
    .filter((id) => id !== recordId);

  function openNextConflict(): void {
    haptics.playFeedback('save');
    showSnackbar({ message: strings.saved });
    if (otherAssetIds.length > 0) {
      router.setParams({ id: otherAssetIds[0] });
    } else {
      goBack();
    }
  }

  const header = (
    <ModalHeader
      title={strings.title}
      accessory={
        otherAssetIds.length > 0 && <StatusBadge label={strings.remaining(otherAssetIds.length)} />
      }
    />
  );
  if (conflict) {
    return <ConflictForm conflict={conflict} header={header} onResolved={openNextConflict} />;
  }
  return (
    <ScrollScreen header={header}>
      <LoadBoundary loadState={loadState}>
        <EmptyView icon={Check} {...strings.none} />
      </LoadBoundary>
    </ScrollScreen>
  );
}
