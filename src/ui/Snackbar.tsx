import { formatError } from '@platemark/core/errors/describeError';
import X from 'lucide-react-native/icons/x';
import { use, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { commonStrings } from '@/i18n/common';

import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, radii, sizes, spacing, useThemeName } from './theme';
import { SnackbarContentContext, useSnackbar } from './useSnackbar';

/** Rendered by the focused Screen. To show one, call `useSnackbar`. */
export function Snackbar(): ReactNode {
  const styles = useStyles();
  const content = use(SnackbarContentContext);
  const showSnackbar = useSnackbar();
  // The snackbar inverts the theme, and the accent is legible only on a dark surface.
  const actionColor = useThemeName() === 'light' ? 'accent' : 'onPrimary';
  if (!content) return null;

  const action = content.onUndo
    ? { label: commonStrings.undo, onPress: content.onUndo }
    : content.action;

  async function runAction(): Promise<void> {
    showSnackbar(null);
    try {
      await action?.onPress();
    } catch (error) {
      showSnackbar({ message: formatError(error) });
    }
  }

  return (
    <View style={styles.snackbar}>
      <Text
        role="status"
        variant="label"
        color="onPrimary"
        numberOfLines={4}
        style={styles.message}
      >
        {content.message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={runAction}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          <Text variant="button" weight={700} color={actionColor}>
            {action.label}
          </Text>
        </Pressable>
      )}
      <Pressable
        role="button"
        aria-label={commonStrings.dismiss}
        onPress={() => showSnackbar(null)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Icon icon={X} size={20} color="onPrimary" />
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.xs,
    borderRadius: radii.alert,
    backgroundColor: colors.primary,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  pressed: { opacity: 0.6 },
}));
