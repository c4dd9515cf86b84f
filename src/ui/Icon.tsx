import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { sizes, useColors, type ColorName } from './theme';

/** The default export of a `lucide-react-native/icons/<name>` module. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = sizes.icon,
  color = 'textPrimary',
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={size < 20 ? 2 : sizes.iconStroke} />
    </View>
  );
}
