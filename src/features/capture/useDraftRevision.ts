import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { getCaptureDraft } from '@/store/captureDraft';

/**
 * Returns a number that increases when a second Capture screen changed the draft's photos while
 * this one was covered. Discarding stale photos would delete the files of a saved asset.
 */
export function useDraftRevision(): number {
  const store = useWorkspaceStore();
  const [revision, setRevision] = useState(0);
  const photosAtBlurRef = useRef<string>(null);

  useFocusEffect(
    useCallback(() => {
      const serializePhotos = (): string => JSON.stringify(getCaptureDraft(store)?.photos ?? []);
      if (photosAtBlurRef.current !== null && photosAtBlurRef.current !== serializePhotos()) {
        setRevision((current) => current + 1);
      }
      return () => {
        photosAtBlurRef.current = serializePhotos();
      };
    }, [store]),
  );
  return revision;
}
