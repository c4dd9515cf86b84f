import type { Tone } from '@platemark/core/format/tone';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconComponent } from './Icon';
import { layoutStyles } from './layout';
import { Text } from './Text';
import { radii, spacing, TONE_COLORS, useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface InlineAlertProps {
  tone?: Tone;
  icon?: IconComponent;
  title?: string;
  /** Nothing is rendered without one, so an optional error can be passed directly. */
  message: string | undefined;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

export function InlineAlert({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  secondaryAction,
  style,
}: InlineAlertProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  const isUrgent = tone === 'danger' || tone === 'warning';
  useAnnouncement(isUrgent ? message : undefined);
  if (!message) return null;

  return (
    <View style={[styles.alert, { backgroundColor: colors[background] }, style]}>
      <Icon icon={icon} size={20} color={foreground} />
      <View style={styles.content}>
        <View accessible role={isUrgent ? 'alert' : 'status'}>
          {!!title && (
            <Text variant="label" weight={700} color={foreground}>
              {title}
            </Text>
          )}
          <Text variant="secondary" color={foreground}>
            {message}
          </Text>
        </View>
        {(action || secondaryAction) && (
          <View style={layoutStyles.wrappingRow}>
            {action && <Button variant="outlined" isCompact style={styles.button} {...action} />}
            {secondaryAction && (
              <Button variant="text" isCompact style={styles.button} {...secondaryAction} />
            )}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  alert: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radii.alert },
  button: { flexShrink: 1 },
  content: { flex: 1, gap: spacing.sm },
});
