import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useColors, type ColorName } from '@/ui/theme';

const CORNER_SIZE = 40;
const CORNER_PATH = 'M3 37V15A12 12 0 0 1 15 3H37';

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
  const colors = useColors();
  return (
    <View aria-hidden style={style}>
      {CORNER_POSITIONS.map((position, index) => (
        <Svg key={index} width={CORNER_SIZE} height={CORNER_SIZE} style={[styles.corner, position]}>
          <G
            fill="none"
            strokeLinecap="round"
            transform={`rotate(${index * 90} ${CORNER_SIZE / 2} ${CORNER_SIZE / 2})`}
          >
            {/* The outline keeps the guide visible on a white label or a bright plate. */}
            <Path d={CORNER_PATH} stroke={colors.overlay} strokeWidth={5} />
            <Path d={CORNER_PATH} stroke={colors[color]} strokeWidth={3} />
          </G>
        </Svg>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute' },
});
