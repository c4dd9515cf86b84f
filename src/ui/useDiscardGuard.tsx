import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useCallback, useRef, useState, type ReactNode } from 'react';

import { commonStrings } from '@/i18n/common';

import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  discardSheet: ReactNode;
  /** Lets the next navigation leave without asking. Call it after a successful save. */
  allowExit(): void;
}

interface DiscardOptions {
  title?: string;
  message?: string;
  /** Runs before the screen closes, for example to delete a stored draft. */
  onDiscard?(): unknown;
}

/** Asks before an edited form is closed by its button, a back swipe or Android's back button. */
export function useDiscardGuard(isDirty: boolean, options: DiscardOptions = {}): DiscardGuard {
  const navigation = useNavigation();
  const isExitAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // The navigator does not block an action a second time when it is dispatched again.
  usePreventRemove(isDirty, ({ data }) => {
    if (isExitAllowedRef.current) {
      isExitAllowedRef.current = false;
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  const allowExit = useCallback(() => {
    isExitAllowedRef.current = true;
  }, []);

  async function discardChanges(): Promise<void> {
    await options.onDiscard?.();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  const discardSheet = (
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      isDanger
      title={options.title ?? commonStrings.discard.title}
      message={options.message ?? commonStrings.discard.message}
      confirmLabel={commonStrings.discard.confirm}
      cancelLabel={commonStrings.discard.cancel}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );

  return { discardSheet, allowExit };
}
