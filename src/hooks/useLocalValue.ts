import { useCallback } from 'react';

import { getLocalValue, setLocalValue } from '@/store/localValues';

import { useStoreQuery, useWorkspaceStore } from './useWorkspaceStore';

/** A JSON value that is stored per user and workspace, and not synced. Undefined removes it. */
export function useLocalValue<Value>(
  key: string,
): [value: Value | undefined, setValue: (value: Value | undefined) => Promise<void>] {
  const store = useWorkspaceStore();
  return [
    useStoreQuery(() => getLocalValue<Value>(store, key)),
    useCallback((value) => setLocalValue(store, key, value), [store, key]),
  ];
}
