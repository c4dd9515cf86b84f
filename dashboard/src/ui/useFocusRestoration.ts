import { useState } from 'react';

/** Returns a function that focuses the element which had the focus when the component mounted. */
export function useFocusRestoration(): () => void {
  const [element] = useState(document.activeElement);
  return () => element instanceof HTMLElement && element.focus();
}
