import { formatError } from '@platemark/core/errors/describeError';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { commonStrings } from '../i18n/common';
import styles from './Snackbar.module.css';

const DURATION_MS = 5_000;
const DURATION_WITH_UNDO_MS = 9_000;

interface SnackbarContent {
  message: string;
  onUndo?(): Promise<unknown>;
}

type ShowSnackbar = (content: SnackbarContent) => void;

const SnackbarContext = createContext<ShowSnackbar | undefined>(undefined);

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(SnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar requires a SnackbarProvider ancestor');
  return showSnackbar;
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [content, setContent] = useState<SnackbarContent>();

  useEffect(() => {
    const durationMs = content?.onUndo ? DURATION_WITH_UNDO_MS : DURATION_MS;
    const timer = setTimeout(() => setContent(undefined), durationMs);
    return () => clearTimeout(timer);
  }, [content]);

  function undoChange(): void {
    setContent(undefined);
    content?.onUndo?.().catch((error: unknown) => setContent({ message: formatError(error) }));
  }

  return (
    <SnackbarContext value={setContent}>
      {children}
      <div role="status" aria-live="polite">
        {content && (
          <div className={styles.snackbar}>
            {content.message}
            {content.onUndo && (
              <button type="button" onClick={undoChange}>
                {commonStrings.undo}
              </button>
            )}
          </div>
        )}
      </div>
    </SnackbarContext>
  );
}
