import type { LabelContent } from '@platemark/core/labels/labelContent';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { labelStrings } from '@/i18n/labels';
import { Card } from '@/ui/Card';
import { TagBadge } from '@/ui/TagBadge';
import { FontScaleLimit, Text } from '@/ui/Text';
import { spacing, ThemeNameContext } from '@/ui/theme';

import { QrCode } from './QrCode';

/** A label that is large enough to scan from the screen. It is white in both themes. */
export function LabelCard({
  content,
  qrSize,
}: {
  content: LabelContent;
  qrSize: number;
}): ReactNode {
  const { name, tag, url } = content;
  return (
    <ThemeNameContext value="light">
      <Card style={styles.card}>
        <View accessible role="img" aria-label={labelStrings.describeCode(name || tag)}>
          <QrCode url={url} size={qrSize} />
        </View>
        <FontScaleLimit>
          {!!name && (
            <Text variant="rowTitle" numberOfLines={3} style={[styles.name, { width: qrSize }]}>
              {name}
            </Text>
          )}
          <View style={styles.tag}>
            <TagBadge tag={tag} isLarge />
          </View>
        </FontScaleLimit>
      </Card>
    </ThemeNameContext>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: '100%',
    alignSelf: 'center',
    alignItems: 'center',
    gap: 0,
    padding: spacing.sm,
    paddingBottom: spacing.xl,
  },
  name: { marginBottom: spacing.sm, textAlign: 'center' },
  tag: { maxWidth: '100%' },
});
