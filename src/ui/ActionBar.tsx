import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from './Button';
import { IconButton, type IconButtonProps } from './IconButton';
import { layoutStyles } from './layout';
import { FontScaleLimit, Text } from './Text';
import { createThemedStyles, sizes, spacing, useIsLargeText, useIsNarrow } from './theme';

interface ActionBarProps {
  /** Filled and wider than `secondary`, unless it sets another `variant`. */
  primary: ButtonProps;
  secondary?: ButtonProps;
  iconAction?: IconButtonProps;
  /** Disables the primary action and says why. */
  disabledReason?: string;
  /** Shown above the buttons, such as the alert of a failed save. */
  children?: ReactNode;
}

/** The `footer` of a screen. */
export function ActionBar({
  primary,
  secondary,
  iconAction,
  disabledReason,
  children,
}: ActionBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isNarrowPair = useIsNarrow() && secondary !== undefined;
  const isEqualPair = primary.variant !== undefined;

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={[layoutStyles.column, styles.content]}>
        <FontScaleLimit>
          {children}
          {!!disabledReason && (
            <Text
              variant="caption"
              weight={600}
              color="warning"
              aria-live="polite"
              style={styles.reason}
            >
              {disabledReason}
            </Text>
          )}
        </FontScaleLimit>
        <View
          style={[
            styles.row,
            isNarrowPair && styles.narrowRow,
            isLargeText && !iconAction && styles.wrappingRow,
          ]}
        >
          {iconAction && <IconButton variant="outlined" {...iconAction} />}
          {secondary && (
            <Button
              variant="outlined"
              style={[styles.button, isEqualPair && styles.equalButton]}
              {...secondary}
              icon={isNarrowPair ? undefined : secondary.icon}
            />
          )}
          <Button
            style={[styles.button, isEqualPair ? styles.equalButton : styles.wideButton]}
            {...primary}
            icon={isNarrowPair ? undefined : primary.icon}
            isDisabled={primary.isDisabled || !!disabledReason}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  content: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingVertical: spacing.md },
  reason: { marginTop: -spacing.xs, textAlign: 'center' },
  row: { flexDirection: 'row', gap: spacing.md },
  narrowRow: { gap: spacing.sm },
  // Buttons that do not fit side by side stack, with the primary action on top.
  wrappingRow: { flexWrap: 'wrap-reverse' },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  equalButton: { minWidth: '45%' },
  wideButton: { flexGrow: 1.4, minWidth: '50%' },
}));
