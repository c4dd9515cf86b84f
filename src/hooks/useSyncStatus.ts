import { useStore } from 'zustand';

import {
  getSyncState,
  getSyncSummary,
  type SyncState,
  type SyncSummary,
} from '@/store/queries/syncState';
import type { SyncStatus } from '@/sync/syncContext';

import { useOpenWorkspace, useStoreQuery } from './useWorkspaceStore';

export function useSyncStatus(): SyncStatus {
  return useStore(useOpenWorkspace().status);
}

export function useIsOnline(): boolean {
  return useStore(useOpenWorkspace().status, ({ isOnline }) => isOnline);
}

export function useSyncState(recordId: string): SyncState {
  return useStoreQuery((store) => getSyncState(store, recordId));
}

/** Counts the unsent work of one inventory, or without `inventoryId` of the workspace. */
export function useSyncSummary(inventoryId?: string): SyncSummary {
  return useStoreQuery((store) => getSyncSummary(store, inventoryId));
}

/** Until it is true, an empty list does not mean that the workspace is empty. */
export function useIsFirstPullComplete(): boolean {
  return useStoreQuery((store) => store.getMetadata().lastPulledAt !== null);
}
