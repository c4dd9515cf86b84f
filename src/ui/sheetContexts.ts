import { createContext, type ReactNode } from 'react';

export interface SheetContent {
  title: string;
  subtitle?: string;
  /** Called by the close button, the backdrop, a downward swipe and Android's back button. */
  onClose(): void;
  /** Fills the screen and leaves scrolling and gutters to `children`, such as a FlashList. */
  isFullHeight?: boolean;
  children: ReactNode;
}

export interface SheetRegistry {
  showSheet(id: string, content: SheetContent): void;
  hideSheet(id: string): void;
}

export const SheetRegistryContext = createContext<SheetRegistry | null>(null);

export const IsInSheetContext = createContext(false);

export const HasOpenSheetContext = createContext(false);
