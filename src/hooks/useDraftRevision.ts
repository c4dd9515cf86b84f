import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import type { WorkspaceStore } from '@/store/workspaceStore';

import { useWorkspaceStore } from './useWorkspaceStore';

/**
 * Returns a number that increases when a second screen changed the draft while this one was
 * covered, so that the form can reopen from the store. `getContent` must be a stable function.
 */
export function useDraftRevision(getContent: (store: WorkspaceStore) => unknown): number {
  const store = useWorkspaceStore();
  const [revision, setRevision] = useState(0);
  const contentAtBlurRef = useRef<string>(null);

  useFocusEffect(
    useCallback(() => {
      const serializeContent = (): string => JSON.stringify(getContent(store));
      if (contentAtBlurRef.current !== null && contentAtBlurRef.current !== serializeContent()) {
        setRevision((current) => current + 1);
      }
      return () => {
        contentAtBlurRef.current = serializeContent();
      };
    }, [getContent, store]),
  );
  return revision;
}
