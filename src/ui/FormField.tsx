import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { layoutStyles } from './layout';
import { Text } from './Text';
import { spacing } from './theme';
import { useAnnouncement } from './useAnnouncement';

export interface FormFieldProps {
  label: string;
  /** A short note at the end of the label line, such as "Optional". */
  labelNote?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** The label, hint and error around a control. The control sets its own accessible name. */
export function FormField({
  label,
  labelNote,
  hint,
  error,
  children,
}: FormFieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {!!labelNote && (
          <Text variant="caption" color="textSecondary">
            {labelNote}
          </Text>
        )}
      </View>
      {children}
      {!!error && (
        <View style={styles.error}>
          <Icon icon={CircleAlert} size={18} color="danger" />
          <Text
            role="alert"
            variant="caption"
            weight={600}
            color="danger"
            style={layoutStyles.fill}
          >
            {error}
          </Text>
        </View>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
  error: { flexDirection: 'row', gap: 6 },
});
