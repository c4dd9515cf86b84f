import { useMemo, useSyncExternalStore, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  Text,
  TextInput,
  type TextInputProps,
  type TextProps,
  type TextStyle,
} from 'react-native';

import { FontScalingContext, useFontScale } from '@/ui/fontScaling';

const DEFAULT_ROOT_FONT_SIZE = 16;

function getRootFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

/** React Native for Web ignores `allowFontScaling` and `maxFontSizeMultiplier`. */
function useScaledStyle({
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier,
}: TextProps | TextInputProps): TextStyle | undefined {
  const multiplier = Math.min(useFontScale(), maxFontSizeMultiplier || Infinity);
  if (!allowFontScaling || multiplier === 1) return undefined;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
}

function ScaledText(props: TextProps): ReactNode {
  return <Text {...props} style={[props.style, useScaledStyle(props)]} />;
}

export function ScaledTextInput(props: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  return <TextInput {...props} style={[props.style, useScaledStyle(props)]} />;
}

/** Treats the browser's font size as a phone's: a root font size of 32 px is font scale 2. */
export function BrowserFontScaling({ children }: { children: ReactNode }): ReactNode {
  const fontScale = useSyncExternalStore(subscribeToResize, getRootFontScale);
  const fontScaling = useMemo(
    () => ({ Text: ScaledText, TextInput: ScaledTextInput, fontScale }),
    [fontScale],
  );
  return <FontScalingContext value={fontScaling}>{children}</FontScalingContext>;
}
