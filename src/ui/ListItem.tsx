import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import {
  createThemedStyles,
  DISABLED_OPACITY,
  sizes,
  spacing,
  useIsLargeText,
  useIsNarrow,
} from './theme';

interface ListItemContentProps {
  /** A string, or inline text such as highlighted matches. */
  title: ReactNode;
  subtitle?: ReactNode;
  /** A caption above the title. */
  overline?: string;
  icon?: IconComponent;
  /** A thumbnail or IconTile. */
  leading?: ReactNode;
  /** A badge at the end of the title line, or under the text on a narrow screen. */
  titleAccessory?: ReactNode;
  /** Badges under the text. */
  badges?: ReactNode;
  /** A count or current setting at the trailing edge. */
  value?: string;
  /** An indicator at the trailing edge. A button belongs in `action` or `iconAction`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDanger?: boolean;
  /** Applies to title and subtitle; 0 removes the limit. */
  maxLineCount?: number;
}

export interface ListItemProps
  extends
    ListItemContentProps,
    Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'> {
  onPress?(): void;
  onLongPress?(): void;
  /** A Button beside the row, or below it without room. A screen reader focuses it separately. */
  action?: ReactNode;
  /** IconButtons, which always stay beside the row. */
  iconAction?: ReactNode;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** The row's depth in a tree. */
  indentLevel?: number;
}

export function ListItem(props: ListItemProps): ReactNode {
  const { onPress, onLongPress, action, iconAction } = props;
  const { leading, isSelected, isDisabled, indentLevel } = props;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const isStacked = !!action && (isLargeText || (isNarrow && !!leading));
  const rowStyle = [
    styles.row,
    !!leading && styles.thumbnailRow,
    !!indentLevel && { paddingLeft: spacing.lg * (indentLevel + 1) },
    !isStacked && styles.fill,
    !!iconAction && styles.beforeIconAction,
    isDisabled && styles.disabled,
  ];

  return (
    <View style={[!isStacked && styles.container, isSelected && styles.highlighted]}>
      {isSelected && <View style={styles.selectionIndicator} />}
      {onPress ? (
        <Pressable
          role={props.role ?? 'button'}
          aria-label={props['aria-label']}
          aria-checked={props['aria-checked']}
          aria-expanded={props['aria-expanded']}
          disabled={isDisabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={({ pressed }) => [rowStyle, pressed && styles.highlighted]}
        >
          <ListItemContent {...props} />
        </Pressable>
      ) : (
        <View accessible aria-label={props['aria-label']} style={rowStyle}>
          <ListItemContent {...props} />
        </View>
      )}
      {!!action && <View style={isStacked ? styles.stackedAction : styles.action}>{action}</View>}
      {!!iconAction && <View style={styles.action}>{iconAction}</View>}
    </View>
  );
}

function ListItemContent({
  title,
  subtitle,
  overline,
  icon,
  leading,
  titleAccessory,
  badges,
  value,
  trailing,
  hasChevron,
  isDanger,
  maxLineCount = 2,
}: ListItemContentProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const isNarrow = useIsNarrow();
  const wrappedAccessory = isNarrow && titleAccessory;
  const color = isDanger ? 'danger' : 'textPrimary';
  const numberOfLines = isStacked ? 0 : maxLineCount;
  const valueText = !!value && (
    <Text variant="secondary" color="textSecondary" style={!isStacked && styles.value}>
      {value}
    </Text>
  );

  return (
    <>
      {leading}
      {icon && <Icon icon={icon} color={color} />}
      <View style={styles.text}>
        {!!overline && (
          <Text variant="caption" color="textSecondary">
            {overline}
          </Text>
        )}
        <View style={styles.titleLine}>
          <Text variant="rowTitle" color={color} numberOfLines={numberOfLines} style={styles.title}>
            {title}
          </Text>
          {!isNarrow && titleAccessory}
        </View>
        {!!subtitle && (
          <Text variant="secondary" color="textSecondary" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        )}
        {isStacked && valueText}
        {!!(wrappedAccessory || badges) && (
          <View style={styles.badges}>
            {wrappedAccessory}
            {badges}
          </View>
        )}
      </View>
      {!isStacked && valueText}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={20} color="textSecondary" />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexDirection: 'row' },
  fill: { flex: 1 },
  row: {
    minHeight: sizes.optionRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  thumbnailRow: { minHeight: sizes.row, paddingHorizontal: spacing.md },
  beforeIconAction: { paddingRight: 0 },
  highlighted: { backgroundColor: colors.surfaceSelected },
  disabled: { opacity: DISABLED_OPACITY },
  selectionIndicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 3,
    backgroundColor: colors.primary,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1, minWidth: 0 },
  value: { maxWidth: '45%', textAlign: 'right' },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.xs,
  },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  stackedAction: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
