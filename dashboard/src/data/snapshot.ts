import type { Collection, SyncedRecord } from '@platemark/core/api/records';
import { getSyncPage, type SyncPage } from '@platemark/core/api/sync';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from './apiClient';
import { LIVE_QUERY_KEY } from './queryClient';

/** Notices a revocation or a lost connection, neither of which sends a change notice. */
const REFETCH_INTERVAL_MS = 30_000;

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

async function pullSnapshot(collections: Collection[], previous?: SyncPage): Promise<SyncPage> {
  const since = previous?.nextCursor ?? null;
  const page = await getSyncPage(apiClient, { since, collections: collections.join() });
  if (previous && getCursorScope(previous) !== getCursorScope(page)) {
    return pullSnapshot(collections);
  }
  const snapshot = previous ? mergePage(previous, page, collections) : page;
  return page.hasMore ? pullSnapshot(collections, snapshot) : snapshot;
}

/** Holds every record of `collections`, deleted ones included. A refetch pulls only the changes. */
export function useSnapshot<Data>(
  collections: Collection[],
  select: (snapshot: SyncPage) => Data,
): UseQueryResult<Data> {
  return useQuery({
    queryKey: [LIVE_QUERY_KEY, 'snapshot', collections],
    queryFn: ({ client, queryKey }) => pullSnapshot(collections, client.getQueryData(queryKey)),
    refetchInterval: REFETCH_INTERVAL_MS,
    select,
  });
}
