import { useIsFocused } from 'expo-router';
import { use, useId, useLayoutEffect, type ReactNode } from 'react';

import { SheetRegistryContext, type SheetContent } from './sheetContexts';

export interface BottomSheetProps extends SheetContent {
  isOpen: boolean;
}

/** The props that the specialised sheets pass through. */
export type SheetProps = Pick<BottomSheetProps, 'isOpen' | 'title' | 'subtitle' | 'onClose'>;

/**
 * `children` mount on each opening, inside SheetHost. They see the app's providers but not the
 * screen's, and the state of a text input must live in a component among them.
 */
export function BottomSheet({ isOpen, ...content }: BottomSheetProps): ReactNode {
  const isScreenFocused = useIsFocused();
  return isOpen && isScreenFocused && <SheetRegistration {...content} />;
}

function SheetRegistration(content: SheetContent): ReactNode {
  const id = useId();
  const registry = use(SheetRegistryContext);
  if (!registry) {
    throw new Error('BottomSheet requires an ancestor SheetHost');
  }

  useLayoutEffect(() => registry.showSheet(id, content), [registry, id, content]);
  useLayoutEffect(() => () => registry.hideSheet(id), [registry, id]);
  return null;
}
