import { useEffect, useEffectEvent } from 'react';

const OVERLAY_SELECTOR = '[role="dialog"], [role="alertdialog"], [role="menu"]';
const TEXT_CONTROL_SELECTOR = 'input:not([type="checkbox"]), textarea, select';

/** Calls `handler` for `key`, unless a dialog or menu is open or the user is typing. */
export function useShortcut(key: string, handler: () => void): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const isTyping = event.target instanceof Element && event.target.matches(TEXT_CONTROL_SELECTOR);
    const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
    if (event.key !== key || event.defaultPrevented || isTyping || hasModifier) return;
    if (document.querySelector(OVERLAY_SELECTOR)) return;
    event.preventDefault();
    handler();
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
