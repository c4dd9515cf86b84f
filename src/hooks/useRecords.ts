import type { Collection } from '@platemark/core/api/records';

import type { LocalRecord } from '@/store/localRecords';
import { getRecord, listDeletedRecords, listRecords } from '@/store/queries/records';

import { useMemoizedQuery } from './useWorkspaceStore';

// Assets, analyses and labels load on demand: pair these hooks with `useLoadState` for them.

/** Returns the records that are not deleted, in no particular order. */
export function useRecords<C extends Collection>(
  collection: C,
  inventoryId?: string,
): readonly LocalRecord<C>[] {
  return useMemoizedQuery((store) => listRecords(store, collection, inventoryId));
}

export function useDeletedRecords<C extends Collection>(
  collection: C,
  inventoryId?: string,
): readonly LocalRecord<C>[] {
  return useMemoizedQuery((store) => listDeletedRecords(store, collection, inventoryId));
}

/** The record may be deleted. */
export function useRecord<C extends Collection>(
  collection: C,
  id: string | null | undefined,
): LocalRecord<C> | undefined {
  return useMemoizedQuery((store) => (id ? getRecord(store, collection, id) : undefined));
}
