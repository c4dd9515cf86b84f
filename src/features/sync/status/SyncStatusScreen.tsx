import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useMemoizedQuery, useOpenWorkspace } from '@/hooks/useWorkspaceStore';
import { commonStrings } from '@/i18n/common';
import { syncStrings } from '@/i18n/sync';
import { dismissDiscardedChanges } from '@/store/commands/discard';
import { Button } from '@/ui/Button';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';
import { BackHeader } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

import { DiscardedSheet } from './DiscardedSheet';
import { ProblemSheet } from './ProblemSheet';
import { SyncItemList } from './SyncItemList';
import { getSyncSections, type SyncItem } from './syncItems';

function SyncNowButton(): ReactNode {
  const { engine } = useOpenWorkspace();
  const { run, isPending } = useAsyncAction(() => engine.syncNow());
  return (
    <Button
      variant="text"
      isCompact
      icon={RefreshCw}
      label={syncStrings.status.syncNow}
      isLoading={isPending}
      onPress={run}
      style={styles.syncButton}
    />
  );
}

export function SyncStatusScreen(): ReactNode {
  const { store } = useOpenWorkspace();
  const sections = useMemoizedQuery(getSyncSections);
  const [openItemKey, setOpenItemKey] = useState<string | null>(null);
  const [itemsToDismiss, setItemsToDismiss] = useState<SyncItem[]>([]);
  const problemItem = sections.attention.find(({ key }) => key === openItemKey);
  const discardedItem = sections.discarded.find(({ key }) => key === openItemKey);
  const closeDetails = (): void => setOpenItemKey(null);

  return (
    <Screen header={<BackHeader accessory={<SyncNowButton />} />}>
      <SyncItemList
        sections={sections}
        onOpenDetails={({ key }) => setOpenItemKey(key)}
        onDismissAll={() => setItemsToDismiss(sections.discarded)}
      />
      {problemItem && <ProblemSheet item={problemItem} onClose={closeDetails} />}
      {discardedItem && (
        <DiscardedSheet
          item={discardedItem}
          onDismiss={() => setItemsToDismiss([discardedItem])}
          onClose={closeDetails}
        />
      )}
      <ConfirmationSheet
        isOpen={itemsToDismiss.length > 0}
        isDanger
        title={syncStrings.discarded.dismissTitle(itemsToDismiss.length)}
        message={syncStrings.discarded.dismissMessage}
        confirmLabel={commonStrings.dismiss}
        onConfirm={() =>
          dismissDiscardedChanges(
            store,
            itemsToDismiss.flatMap(({ operations }) => operations),
          )
        }
        onClose={() => setItemsToDismiss([])}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Aligns the label with the screen's gutter.
  syncButton: { marginRight: -14 },
});
