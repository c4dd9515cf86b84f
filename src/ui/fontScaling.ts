import { createContext, use, type ComponentType, type Ref } from 'react';
import {
  Text,
  TextInput,
  useWindowDimensions,
  type TextInputProps,
  type TextProps,
} from 'react-native';

/** The parts of the platform that follow the system's font size. */
export interface FontScaling {
  Text: ComponentType<TextProps>;
  TextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  /** Defaults to the window's. */
  fontScale?: number;
}

export const FontScalingContext = createContext<FontScaling>({ Text, TextInput });

export function useFontScale(): number {
  const windowFontScale = useWindowDimensions().fontScale;
  return use(FontScalingContext).fontScale ?? windowFontScale;
}
