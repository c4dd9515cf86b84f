import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { getCaptureDraft } from '@/store/captureDraft';

/**
 * Returns a number that increases when a second Capture screen changed the draft's content while
 * this one was covered. Discarding stale photos would delete the files of a saved asset.
 */
export function useDraftRevision(): number {
  const store = useWorkspaceStore();
  const [revision, setRevision] = useState(0);
  const contentAtBlurRef = useRef<string>(null);

  useFocusEffect(
    useCallback(() => {
      const serializeContent = (): string => {
        const { photos = [], texts = {} } = getCaptureDraft(store) ?? {};
        return JSON.stringify({ photos, texts });
      };
      if (contentAtBlurRef.current !== null && contentAtBlurRef.current !== serializeContent()) {
        setRevision((current) => current + 1);
      }
      return () => {
        contentAtBlurRef.current = serializeContent();
      };
    }, [store]),
  );
  return revision;
}
