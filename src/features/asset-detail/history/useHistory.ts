import {
  describeAuthor,
  describeEntry,
  type EntryDescription,
} from '@platemark/core/history/describeEntry';

import { useHistoryContext } from '@/hooks/useHistoryContext';
import { useStoreQuery, useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import type { LocalAsset } from '@/store/localRecords';

import { listUnsentEntries } from './unsentEntries';
import { useServerHistory, type ServerHistory } from './useServerHistory';

export interface HistoryItem extends EntryDescription {
  id: string;
  author: string;
  at: string;
  isUnsent: boolean;
}

export interface History extends Omit<ServerHistory, 'entries'> {
  /** This device's unsent changes and then the server's entries, newest first. */
  items: HistoryItem[];
}

export function useHistory(asset: LocalAsset): History {
  const store = useWorkspaceStore();
  const { entries, ...loadStatus } = useServerHistory(asset);
  const operations = useStoreQuery(({ outbox }) => outbox.listRecordOperations(asset.id));
  const context = useHistoryContext(asset);

  const unsentAuthor = { userId: store.userId, userEmail: null };
  const items = [
    ...listUnsentEntries(operations).map((entry) => ({
      ...entry,
      ...unsentAuthor,
      isUnsent: true,
    })),
    ...entries.map((entry) => ({ ...entry, isUnsent: false })),
  ].map((entry) => ({
    ...entry,
    ...describeEntry(entry, context),
    author: describeAuthor(entry, store.userId),
  }));
  return { ...loadStatus, items };
}
