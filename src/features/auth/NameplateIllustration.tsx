import tokens from '@platemark/core/tokens.json';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { authStrings } from '@/i18n/auth';
import { radii } from '@/ui/theme';
import { getFontFamily } from '@/ui/typography';

/** A viewfinder is dark in both themes. */
const colors = tokens.colors.dark;
const strings = authStrings.samplePlate;

/** The height of the rest of the screen. The picture takes what remains, within its limits. */
const FORM_HEIGHT = 530;
const MIN_HEIGHT = 110;
const MAX_HEIGHT = 300;

const VIEWFINDER_CORNERS =
  'M16 44V24a8 8 0 0 1 8-8h20M276 16h20a8 8 0 0 1 8 8v20M304 156v20a8 8 0 0 1-8 8h-20M44 184H24a8 8 0 0 1-8-8v-20';

/** A nameplate in a viewfinder, with boxes around the values that were read. */
export function NameplateIllustration(): ReactNode {
  const height = Math.min(
    Math.max(useWindowDimensions().height - FORM_HEIGHT, MIN_HEIGHT),
    MAX_HEIGHT,
  );
  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      <Svg width="100%" height="100%" viewBox="0 0 320 200">
        <Path
          d={VIEWFINDER_CORNERS}
          fill="none"
          stroke={colors.textPrimary}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Rect
          x={34}
          y={34}
          width={252}
          height={132}
          rx={10}
          fill={colors.surfaceSelected}
          stroke={colors.controlBorder}
        />
        <Circle cx={48} cy={100} r={4.5} fill={colors.controlBorder} />
        <Circle cx={272} cy={100} r={4.5} fill={colors.controlBorder} />
        <Path d="M64 76h192" stroke={colors.controlBorder} />
        <Text x={64} y={65} fontFamily={getFontFamily(800)} fontSize={18} fill={colors.textPrimary}>
          {strings.heading}
        </Text>
        <G fontFamily={getFontFamily(600)} fontSize={12} fill={colors.textSecondary}>
          <Text x={256} y={64} textAnchor="end">
            {strings.rating}
          </Text>
          <Text x={64} y={105}>
            {strings.modelCaption}
          </Text>
          <Text x={64} y={141}>
            {strings.serialCaption}
          </Text>
        </G>
        <Rect x={124} y={87} width={110} height={28} rx={5} fill={colors.accent} />
        <Rect x={124} y={123} width={124} height={28} rx={5} fill={colors.accent} />
        <G fontFamily={getFontFamily(700)} fontSize={18} fill={colors.onAccent} textAnchor="middle">
          <Text x={179} y={107}>
            {strings.model}
          </Text>
          <Text x={186} y={143}>
            {strings.serialNumber}
          </Text>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: '4%', borderRadius: radii.card, backgroundColor: colors.surface },
});
