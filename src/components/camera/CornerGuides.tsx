import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, useColors, type ColorName } from '@/ui/theme';

/** Clockwise from the top left, so that each corner is the previous one turned by 90 degrees. */
const CORNER_POSITIONS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

interface CornerGuidesProps {
  color?: ColorName;
  /** Sets the size of the framed area. */
  style: StyleProp<ViewStyle>;
}

export function CornerGuides({ color = 'onOverlay', style }: CornerGuidesProps): ReactNode {
  const borderColor = useColors()[color];
  return (
    <View aria-hidden style={style}>
      {CORNER_POSITIONS.map((position, index) => (
        <View
          key={index}
          style={[
            styles.corner,
            position,
            { borderColor, transform: [{ rotate: `${index * 90}deg` }] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    width: 36,
    height: 36,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: radii.card,
  },
});
