import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconComponent } from './Icon';
import { layoutStyles } from './layout';
import { Text } from './Text';
import { createThemedStyles, radii, spacing } from './theme';

export interface EmptyViewProps {
  icon: IconComponent;
  title: string;
  message: string;
  action?: ButtonProps | false;
  secondaryAction?: ButtonProps | false;
  isError?: boolean;
}

/** Adds no gutters: it belongs in a ScrollScreen or in a list's `ListEmptyComponent`. */
export function EmptyView({
  icon,
  title,
  message,
  action,
  secondaryAction,
  isError = false,
}: EmptyViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, isError && styles.errorCircle]}>
        <Icon icon={icon} color={isError ? 'danger' : 'textPrimary'} />
      </View>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text role={isError ? 'alert' : undefined} color="textSecondary">
        {message}
      </Text>
      {(action || secondaryAction) && (
        <View style={[layoutStyles.wrappingRow, styles.actions]}>
          {action && <Button style={styles.button} {...action} />}
          {secondaryAction && (
            <Button variant="outlined" style={styles.button} {...secondaryAction} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.sm, paddingVertical: spacing.xl },
  iconCircle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  errorCircle: { borderWidth: 0, backgroundColor: colors.dangerBackground },
  button: { flexShrink: 1 },
  actions: { marginTop: spacing.md },
}));
