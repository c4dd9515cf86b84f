import type { ReactNode } from 'react';
import { View } from 'react-native';

import { commonStrings } from '@/i18n/common';

import { Text } from './Text';
import { createThemedStyles, radii, spacing } from './theme';

interface TagBadgeProps {
  tag: string;
  isLarge?: boolean;
  /** Inline text to draw instead of `tag`, such as the tag with highlighted matches. */
  children?: ReactNode;
}

export function TagBadge({ tag, isLarge = false, children = tag }: TagBadgeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isLarge && styles.large]}>
      <Text
        variant={isLarge ? 'heading' : 'caption'}
        weight={700}
        color="onAccent"
        numberOfLines={1}
        aria-label={commonStrings.spokenTag(tag)}
        style={styles.text}
      >
        {children}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.tag,
    backgroundColor: colors.accent,
  },
  large: { paddingHorizontal: spacing.md, paddingVertical: 6 },
  text: { letterSpacing: 0.6 },
}));
