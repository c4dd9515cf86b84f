import { ROOT_POSITION } from '@platemark/core/tree/types';
import { router, type Href } from 'expo-router';

import { getPositionHref } from '@/components/tree/nodeRoutes';
import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction';
import { useInventoryUsage } from '@/hooks/useInventoryUsage';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { trashStrings as strings } from '@/i18n/trash';
import { restoreFolder, restoreRecords } from '@/store/commands/deleteRecords';
import { useSnackbar } from '@/ui/useSnackbar';

import type { TrashItem } from './trashItems';

function getHref({ collection, record }: TrashItem): Href {
  switch (collection) {
    case 'assets':
      return `/asset/${record.id}`;
    case 'audits':
      return `/audit/${record.id}`;
    case 'inventories':
      return getPositionHref(record.id, ROOT_POSITION);
    case 'folders':
      return getPositionHref(record.inventoryId, { folderId: record.id, locationId: null });
    case 'locations':
      return getPositionHref(record.inventoryId, { folderId: null, locationId: record.id });
  }
}

/** Calls `onLimitReached` instead of restoring an inventory that the plan has no room for. */
export function useRestore(
  onLimitReached: () => void,
): AsyncAction<[item: TrashItem, name: string]> {
  const store = useWorkspaceStore();
  const showSnackbar = useSnackbar();
  const { isAtLimit } = useInventoryUsage();

  return useAsyncAction(async (item: TrashItem, name: string) => {
    if (item.collection === 'inventories' && isAtLimit) {
      onLimitReached();
      return;
    }
    await (item.collection === 'folders'
      ? restoreFolder(store, item.record)
      : restoreRecords(store, item.collection, [item.record]));
    showSnackbar({
      message: strings.restored(name),
      action: { label: strings.open, onPress: () => router.push(getHref(item)) },
    });
  });
}
