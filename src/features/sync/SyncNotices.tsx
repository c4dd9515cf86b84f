import { router, usePathname } from 'expo-router';
import { use, useEffect, useRef } from 'react';

import { useMemoizedQuery, useStoreQuery } from '@/hooks/useWorkspaceStore';
import { syncStrings } from '@/i18n/sync';
import type { Operation } from '@/store/outbox/operation';
import { listAssetConflictOperations } from '@/store/queries/conflicts';
import type { DiscardReason } from '@/store/workspaceStore';
import { HasOpenSheetContext } from '@/ui/sheetContexts';
import { useSnackbar } from '@/ui/useSnackbar';

/** The screens that hold no form and no camera. */
const INTERRUPTIBLE_PATH = /^\/(|to-review|incidents|sync|asset\/[^/]+|inventory\/(?!new$)[^/]+)$/;
const PICKER_PATH = /\/conflict(\/|$)/;

const DISCARD_NOTICES: Partial<Record<DiscardReason, string>> = {
  no_permission: syncStrings.discarded.noPermissionNotice,
  label_taken: syncStrings.discarded.labelTakenNotice,
};

/** Opens the field picker once for new asset conflicts, as soon as that interrupts no input. */
function useConflictPicker(): void {
  const operations = useMemoizedQuery(listAssetConflictOperations);
  const pathname = usePathname();
  const hasOpenSheet = use(HasOpenSheetContext);
  const presentedOperations = useRef<readonly Operation[]>([]);

  useEffect(() => {
    const presentedIds = new Set(presentedOperations.current.map(({ id }) => id));
    const newOperation = operations.find(({ id }) => !presentedIds.has(id));
    if (PICKER_PATH.test(pathname)) {
      presentedOperations.current = operations;
    } else if (newOperation && !hasOpenSheet && INTERRUPTIBLE_PATH.test(pathname)) {
      presentedOperations.current = operations;
      router.push(`/asset/${newOperation.record.id}/conflict`);
    }
  }, [hasOpenSheet, operations, pathname]);
}

function useDiscardNotice(): void {
  const showSnackbar = useSnackbar();
  const changes = useStoreQuery(({ discardedChanges }) => [...discardedChanges.entries.values()]);
  const announcedChanges = useRef(changes);

  useEffect(() => {
    const announced = new Set(announcedChanges.current);
    announcedChanges.current = changes;
    const [message] = changes
      .filter((change) => !announced.has(change))
      .flatMap(({ reason }) => DISCARD_NOTICES[reason] ?? []);
    if (message) {
      const action = { label: syncStrings.discarded.view, onPress: () => router.navigate('/sync') };
      showSnackbar({ message, action });
    }
  }, [changes, showSnackbar]);
}

/** Tells the user of the sync results that must not go unnoticed, on whichever screen is open. */
export function SyncNotices(): null {
  useConflictPicker();
  useDiscardNotice();
  return null;
}
