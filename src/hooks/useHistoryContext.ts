import type { HistoryContext } from '@platemark/core/history/describeChanges';

import { getRecord } from '@/store/queries/records';

import { useFormatOptions } from './useFormatOptions';
import { useRecord } from './useRecords';
import { useWorkspaceStore } from './useWorkspaceStore';

/** Returns what is needed to put a change into words. Only an asset has a `typeId`. */
export function useHistoryContext({ typeId }: { id: string; typeId?: string }): HistoryContext {
  const store = useWorkspaceStore();
  return {
    ...useFormatOptions(),
    assetType: useRecord('assetTypes', typeId),
    getRecordName: (id) =>
      (
        getRecord(store, 'locations', id) ??
        getRecord(store, 'folders', id) ??
        getRecord(store, 'assetTypes', id)
      )?.name,
  };
}
