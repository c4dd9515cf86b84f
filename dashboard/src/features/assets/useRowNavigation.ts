import type { KeyboardEvent, RefObject } from 'react';

import { useShortcut } from '../../ui/useShortcut';
import { useUrlParameters } from '../../ui/useUrlParameters';

/**
 * Moves the focus between the rows' links with the arrow keys. Returns the table's key-up handler,
 * with which an open panel follows once the key is released.
 */
export function useRowNavigation(
  frameRef: RefObject<HTMLElement | null>,
): (event: KeyboardEvent) => void {
  const [{ assetId }] = useUrlParameters();

  function moveFocus(step: 1 | -1): void {
    const links = [...(frameRef.current?.querySelectorAll<HTMLElement>('tbody a') ?? [])];
    const currentLink =
      links.find((link) => link.closest('tr')?.contains(document.activeElement)) ??
      links.find((link) => link.ariaCurrent === 'true');
    links[currentLink ? links.indexOf(currentLink) + step : 0]?.focus();
  }
  useShortcut('ArrowDown', () => moveFocus(1));
  useShortcut('ArrowUp', () => moveFocus(-1));

  return ({ key, target }) => {
    const isArrowKey = key === 'ArrowDown' || key === 'ArrowUp';
    if (assetId && isArrowKey && target instanceof HTMLAnchorElement) target.click();
  };
}
