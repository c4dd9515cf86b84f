import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from './Button';
import { IconButton, type IconButtonProps } from './IconButton';
import { layoutStyles } from './layout';
import { Text } from './Text';
import { createThemedStyles, sizes, spacing, useIsLargeText } from './theme';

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
  const isStacked = useIsLargeText() && secondary !== undefined;
  const primaryStyle = primary.variant ? styles.button : [styles.button, styles.wideButton];

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={[layoutStyles.column, styles.content]}>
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
        <View style={isStacked ? styles.stack : styles.row}>
          {iconAction && <IconButton variant="outlined" {...iconAction} />}
          {secondary && (
            <Button variant="outlined" style={!isStacked && styles.button} {...secondary} />
          )}
          <Button
            style={!isStacked && primaryStyle}
            {...primary}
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
  stack: { flexDirection: 'column-reverse', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
  wideButton: { flex: 1.4 },
}));
