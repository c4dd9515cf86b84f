import type { Workspace } from '@platemark/core/api/records';
import { PLAN_LABELS } from '@platemark/core/billing/plans';
import { formatNumber } from '@platemark/core/format/counts';
import { formatDate } from '@platemark/core/format/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useInventoryUsage } from '@/hooks/useInventoryUsage';
import { planStrings as strings } from '@/i18n/plan';
import { InlineAlert } from '@/ui/InlineAlert';
import { layoutStyles } from '@/ui/layout';
import { ListItem } from '@/ui/ListItem';
import { ProgressBar } from '@/ui/ProgressBar';
import { RowGroup } from '@/ui/RowGroup';
import { StatusBadge } from '@/ui/StatusBadge';
import { Text } from '@/ui/Text';
import { createThemedStyles, radii, spacing } from '@/ui/theme';

export function PlanSummary({ workspace }: { workspace: Workspace }): ReactNode {
  const styles = useStyles();
  const { activeCount, limit, isAtLimit } = useInventoryUsage();
  const { plan, planExpiresAt, credits } = workspace;
  const expiryDate = planExpiresAt === null ? null : formatDate(planExpiresAt);

  return (
    <>
      {expiryDate !== null && plan === 'free' && (
        <InlineAlert
          tone="warning"
          title={strings.ended.title(expiryDate)}
          message={strings.ended.message}
        />
      )}
      <RowGroup>
        <View style={styles.plan}>
          <View style={[layoutStyles.wrappingRow, styles.line]}>
            <Text role="heading" variant="heading">
              {strings.planName(PLAN_LABELS[plan])}
            </Text>
            {expiryDate !== null && plan !== 'free' && (
              <View style={styles.expiry}>
                <StatusBadge tone="success" label={strings.activeUntil(expiryDate)} />
              </View>
            )}
          </View>
          <View style={[layoutStyles.wrappingRow, styles.line]}>
            <Text variant="label">{strings.inventories}</Text>
            <Text variant="secondary" color={isAtLimit ? 'warning' : 'textSecondary'}>
              {strings.usage(activeCount, limit)}
            </Text>
          </View>
          <ProgressBar label={strings.inventories} fraction={activeCount / limit} />
        </View>
        <ListItem
          title={strings.credits}
          subtitle={strings.creditRule}
          maxLineCount={0}
          aria-label={`${strings.creditCount(credits)}. ${strings.creditRule}`}
          trailing={
            <View style={styles.balance}>
              <Text variant="screenTitle" weight={800} color="onAccent">
                {formatNumber(credits)}
              </Text>
            </View>
          }
        />
      </RowGroup>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plan: { gap: spacing.sm, padding: spacing.lg },
  line: { justifyContent: 'space-between' },
  expiry: { maxWidth: '100%' },
  balance: {
    minWidth: 64,
    alignItems: 'center',
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.accent,
  },
}));
