import type { AuditOutcome } from '@platemark/core/api/audits';
import type { Audit } from '@platemark/core/api/records';
import { countSeenAssets } from '@platemark/core/audits/evaluateAudit';
import { AUDIT_OUTCOMES, getOutcomeBadge } from '@platemark/core/audits/outcomes';
import { formatNumber } from '@platemark/core/format/counts';
import type { Tone } from '@platemark/core/format/tone';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { auditStrings as strings } from '@/i18n/audits';
import { Card } from '@/ui/Card';
import { layoutStyles } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  TONE_COLORS,
  useIsLargeText,
  useIsNarrow,
} from '@/ui/theme';

import { useAuditEvaluation } from '../useAuditData';

interface ProgressCardProps {
  audit: Audit;
  selectedOutcome: AuditOutcome;
  onSelect(outcome: AuditOutcome): void;
}

/** The progress, and one count for each outcome, which selects the list below. */
export function ProgressCard({ audit, selectedOutcome, onSelect }: ProgressCardProps): ReactNode {
  const styles = useStyles();
  const { counts } = useAuditEvaluation(audit);
  const seenCount = countSeenAssets(counts);
  return (
    <Card style={styles.card}>
      <View style={[layoutStyles.wrappingRow, styles.progress]}>
        <Text variant="section">{strings.progress(seenCount, audit.expectedCount)}</Text>
        <View style={styles.bar}>
          <ProgressBar label={strings.progressLabel} fraction={seenCount / audit.expectedCount} />
        </View>
      </View>
      <View role="radiogroup" aria-label={strings.results} style={styles.tiles}>
        {AUDIT_OUTCOMES.map((outcome) => (
          <OutcomeTile
            key={outcome}
            {...getOutcomeBadge(outcome, audit)}
            count={counts[outcome]}
            isSelected={outcome === selectedOutcome}
            onPress={() => onSelect(outcome)}
          />
        ))}
      </View>
    </Card>
  );
}

interface OutcomeTileProps {
  label: string;
  tone: Tone;
  count: number;
  isSelected: boolean;
  onPress(): void;
}

function OutcomeTile({ label, tone, count, isSelected, onPress }: OutcomeTileProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const countColor = tone === 'neutral' ? 'textPrimary' : TONE_COLORS[tone].foreground;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={strings.outcomeCount(count, label)}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        isNarrow && styles.halfWidthTile,
        isNarrow && isLargeText && styles.fullWidthTile,
        pressed && styles.pressed,
        isSelected && styles.selected,
      ]}
    >
      <Text variant="heading" color={count === 0 ? 'textSecondary' : countColor}>
        {formatNumber(count)}
      </Text>
      <Text variant="caption" weight={600} color={isSelected ? 'textPrimary' : 'textSecondary'}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm, padding: 6 },
  progress: {
    columnGap: spacing.md,
    paddingHorizontal: 10,
    paddingTop: spacing.sm,
    paddingBottom: 2,
  },
  bar: { flexGrow: 1, flexBasis: 96 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    width: '25%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  halfWidthTile: {
    width: '50%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: 9,
  },
  fullWidthTile: { width: '100%' },
  pressed: { backgroundColor: colors.surfaceMuted },
  selected: { borderColor: colors.controlBorder, backgroundColor: colors.surfaceSelected },
}));
