import type { Collection, SyncedRecord } from '@platemark/core/api/records';
import { getSyncPage, type SyncPage } from '@platemark/core/api/sync';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from './apiClient';
import { LIVE_QUERY_KEY } from './queryClient';

/** Notices a revocation or a lost connection, neither of which sends a change notice. */
const REFETCH_INTERVAL_MS = 30_000;

interface SnapshotFilter {
  collections: Collection[];
  /** Omits the records of other inventories. */
  inventoryId?: string;
}

/** A cursor is valid only while this stays the same. Another tab can switch the workspace. */
function getCursorScope({ workspace, syncEpoch, accessibleInventoryIds }: SyncPage): string {
  return [workspace.id, syncEpoch, ...accessibleInventoryIds.toSorted()].join();
}

function mergePage(snapshot: SyncPage, page: SyncPage, collections: Collection[]): SyncPage {
  const entries = collections.map((collection) => {
    const records: SyncedRecord[] = [...snapshot[collection], ...page[collection]];
    return [collection, [...new Map(records.map((record) => [record.id, record])).values()]];
  });
  return { ...page, ...Object.fromEntries(entries) };
}

async function pullSnapshot(filter: SnapshotFilter, previous?: SyncPage): Promise<SyncPage> {
  const { collections, inventoryId } = filter;
  const since = previous?.nextCursor ?? null;
  const page = await getSyncPage(apiClient, {
    since,
    inventoryId,
    collections: collections.join(),
  });
  if (previous && getCursorScope(previous) !== getCursorScope(page)) {
    return pullSnapshot(filter);
  }
  const snapshot = previous ? mergePage(previous, page, collections) : page;
  return page.hasMore ? pullSnapshot(filter, snapshot) : snapshot;
}

/** Holds every record that `filter` selects, deleted ones included. A refetch pulls only the changes. */
export function useSnapshot<Data>(
  filter: SnapshotFilter,
  select: (snapshot: SyncPage) => Data,
): UseQueryResult<Data> {
  return useQuery({
    queryKey: [LIVE_QUERY_KEY, 'snapshot', filter],
    queryFn: ({ client, queryKey }) => pullSnapshot(filter, client.getQueryData(queryKey)),
    refetchInterval: REFETCH_INTERVAL_MS,
    select,
  });
}
