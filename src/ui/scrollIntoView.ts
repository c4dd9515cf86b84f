import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the enclosing ScrollScreen until the bottom edge of `view` is visible. */
export const ScrollIntoViewContext = createContext<((view: View) => void) | null>(null);
