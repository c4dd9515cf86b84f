import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStrings } from '@/i18n/common';
import { Icon, type IconComponent } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { FontScaleLimit, Text } from '@/ui/Text';
import { createThemedStyles, radii, sizes, spacing } from '@/ui/theme';
import type { TextVariant } from '@/ui/typography';

export interface MediaFrameProps {
  title: string;
  /** Fills the whole frame, behind the controls. */
  background?: ReactNode;
  /** An overlay IconButton at the top right. */
  action?: ReactNode;
  /** Omitted on a tab, which has nothing to close. */
  onClose?(): void;
  /** Fills the space below the top bar, and keeps clear of the home indicator by itself. */
  children: ReactNode;
}

/** The black full-screen frame of the camera, the scanner and the photo viewer. */
export function MediaFrame({
  title,
  background,
  action,
  onClose,
  children,
}: MediaFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.frame}>
      <StatusBar style="light" />
      <View style={StyleSheet.absoluteFill}>{background}</View>
      <View style={[styles.topBar, { marginTop: insets.top }]}>
        <View style={styles.corner}>
          {onClose && (
            <IconButton icon={X} label={commonStrings.close} variant="overlay" onPress={onClose} />
          )}
        </View>
        <View accessible role="heading" style={styles.title}>
          <OverlayPill label={title} variant="label" />
        </View>
        <View style={styles.corner}>{action}</View>
      </View>
      <FontScaleLimit>{children}</FontScaleLimit>
    </View>
  );
}

interface OverlayPillProps {
  label: string;
  icon?: IconComponent;
  variant?: Extract<TextVariant, 'caption' | 'label'>;
}

/** White text that stays legible on any photo. */
export function OverlayPill({ label, icon, variant = 'caption' }: OverlayPillProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.pill, variant === 'label' && styles.largePill]}>
      {icon && <Icon icon={icon} size={14} color="onOverlay" />}
      <Text
        variant={variant}
        weight={600}
        color="onOverlay"
        maxFontSizeMultiplier={variant === 'label' ? 1.4 : 1.1}
        style={styles.pillLabel}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.mediaBackground },
  topBar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  corner: { width: sizes.touchTarget, minHeight: sizes.touchTarget },
  title: { flex: 1, alignItems: 'center' },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.sheet,
    backgroundColor: colors.overlay,
  },
  largePill: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  pillLabel: { flexShrink: 1, textAlign: 'center' },
}));
