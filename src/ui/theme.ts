import tokens from '@platemark/core/tokens.json';
import type { Tone } from '@platemark/core/format/tone';
import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useFontScale } from './fontScaling';

export const { spacing, radii, sizes, durationsMs } = tokens;

export type ThemeName = keyof typeof tokens.colors;
export type Colors = typeof tokens.colors.light;
export type ColorName = keyof Colors;

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceSelected' },
  info: { foreground: 'info', background: 'infoBackground' },
  success: { foreground: 'success', background: 'successBackground' },
  warning: { foreground: 'warning', background: 'warningBackground' },
  danger: { foreground: 'danger', background: 'dangerBackground' },
};

export const DISABLED_OPACITY = 0.45;

const LARGE_TEXT_FONT_SCALE = 1.35;
const NARROW_WIDTH = 360;

/** Provided by UiProvider, so that the app has one subscription to the system's appearance. */
export const ThemeNameContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return use(ThemeNameContext);
}

export function useColors(): Colors {
  return tokens.colors[useThemeName()];
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByTheme = {
    light: StyleSheet.create(buildStyles(tokens.colors.light)),
    dark: StyleSheet.create(buildStyles(tokens.colors.dark)),
  };
  return function useStyles() {
    return stylesByTheme[useThemeName()];
  };
}

/** True when the system font is so large that side-by-side content must stack. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_FONT_SCALE;
}

/** True when the screen, relative to the font size, has no room for an accessory beside text. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useFontScale() < NARROW_WIDTH;
}
