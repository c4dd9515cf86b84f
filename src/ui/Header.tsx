import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStrings } from '@/i18n/common';

import type { IconComponent } from './Icon';
import { IconButton, type IconButtonProps } from './IconButton';
import { layoutStyles } from './layout';
import { goBack } from './navigation';
import { Text } from './Text';
import { sizes, spacing } from './theme';

/** A falsy entry is skipped, so that an action can depend on a permission. */
type HeaderActions = (IconButtonProps | false | null | undefined)[];

interface TitleProps {
  title: string;
  subtitle?: string;
}

interface NavigationHeaderProps {
  title?: string;
  actions?: HeaderActions;
  /** A badge, a counter or a text button at the trailing edge. */
  accessory?: ReactNode;
  /** Defaults to leaving the screen. */
  onClose?(): void;
}

export function TabHeader({
  title,
  subtitle,
  actions,
}: TitleProps & { actions?: HeaderActions }): ReactNode {
  return (
    <View style={styles.tabHeader}>
      <View style={styles.row}>
        <Text
          role="heading"
          variant="tabTitle"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={layoutStyles.fill}
        >
          {title}
        </Text>
        <ActionButtons actions={actions} />
      </View>
      <View style={styles.tabSubtitle}>
        <Subtitle text={subtitle} />
      </View>
    </View>
  );
}

/** The header of a pushed screen. Its large title is a ScreenTitle in the content. */
export function BackHeader(props: NavigationHeaderProps): ReactNode {
  return <NavigationHeader icon={ArrowLeft} label={commonStrings.back} {...props} />;
}

export function ModalHeader(props: NavigationHeaderProps): ReactNode {
  return <NavigationHeader icon={X} label={commonStrings.close} {...props} />;
}

export function ScreenTitle({ title, subtitle }: TitleProps): ReactNode {
  return (
    <View style={styles.screenTitle}>
      <Text role="heading" variant="screenTitle">
        {title}
      </Text>
      <Subtitle text={subtitle} />
    </View>
  );
}

function NavigationHeader({
  icon,
  label,
  title,
  actions,
  accessory,
  onClose = goBack,
}: NavigationHeaderProps & { icon: IconComponent; label: string }): ReactNode {
  return (
    <View style={[styles.row, styles.navigationHeader]}>
      <IconButton icon={icon} label={label} onPress={onClose} />
      <View style={styles.navigationTitle}>
        {!!title && (
          <Text role="heading" variant="rowTitle" weight={700} numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {!!accessory && <View style={styles.accessory}>{accessory}</View>}
      <ActionButtons actions={actions} />
    </View>
  );
}

function ActionButtons({ actions = [] }: { actions?: HeaderActions }): ReactNode {
  return actions.map((action) => action && <IconButton key={action.label} {...action} />);
}

function Subtitle({ text }: { text?: string }): ReactNode {
  if (!text) return null;
  return (
    <Text variant="secondary" color="textSecondary">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  tabHeader: {
    paddingLeft: sizes.gutter,
    paddingRight: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  tabSubtitle: { paddingRight: spacing.md },
  navigationHeader: { padding: spacing.xs },
  navigationTitle: { flex: 1, paddingHorizontal: spacing.sm },
  accessory: { paddingRight: spacing.md },
  screenTitle: { gap: 2 },
});
