import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { useAnnouncement } from './useAnnouncement';

const DURATION_MS = 5_000;
const DURATION_WITH_ACTION_MS = 9_000;

export interface SnackbarContent {
  message: string;
  /** Adds an Undo button. */
  onUndo?(): void | Promise<unknown>;
  /** Adds a button other than Undo. */
  action?: { label: string; onPress(): void | Promise<unknown> };
}

/** Replaces the current snackbar; null dismisses it. */
type ShowSnackbar = (content: SnackbarContent | null) => void;

export const SnackbarContentContext = createContext<SnackbarContent | null>(null);
const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);

/** Holds the snackbar above the navigator, so that it outlives the screen that showed it. */
export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [content, setContent] = useState<SnackbarContent | null>(null);
  useAnnouncement(content?.message);

  useEffect(() => {
    if (!content) return;
    const durationMs = content.onUndo || content.action ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timer = setTimeout(() => setContent(null), durationMs);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <ShowSnackbarContext value={setContent}>
      <SnackbarContentContext value={content}>{children}</SnackbarContentContext>
    </ShowSnackbarContext>
  );
}

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(ShowSnackbarContext);
  if (!showSnackbar) {
    throw new Error('useSnackbar requires an ancestor SnackbarProvider');
  }
  return showSnackbar;
}
