import { createContext, use, type ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';

import { FontScalingContext } from './fontScaling';
import { useColors, type ColorName } from './theme';
import { getTextStyle, type FontWeight, type TextVariant } from './typography';

/** Titles start large, so at full scale a single word would not fit a narrow phone. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  tabTitle: 1.15,
  screenTitle: 1.4,
  heading: 1.7,
  tabLabel: 1.15,
};

const FIXED_AREA_MAX_FONT_SCALE = 1.4;

const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Limits the font scale in an area that cannot scroll or grow, such as a header or the camera. */
export function FontScaleLimit({ children }: { children: ReactNode }): ReactNode {
  return <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

function getMaxFontScale(variant: TextVariant, areaLimit: number | undefined): number | undefined {
  const variantLimit = MAX_FONT_SCALES[variant];
  return variantLimit && areaLimit
    ? Math.min(variantLimit, areaLimit)
    : (variantLimit ?? areaLimit);
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  style,
  ...textProps
}: TextProps): ReactNode {
  const colors = useColors();
  const NativeText = use(FontScalingContext).Text;
  const areaMaxFontScale = use(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant, areaMaxFontScale)}
      style={[getTextStyle(variant, weight), { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
