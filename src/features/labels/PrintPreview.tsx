import { joinDetails } from '@platemark/core/format/details';
import type { LabelContent } from '@platemark/core/labels/labelContent';
import { countLabelsPerPage } from '@platemark/core/labels/presets';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { labelStrings } from '@/i18n/labels';
import { Card } from '@/ui/Card';
import { FontScaleLimit, Text } from '@/ui/Text';
import { spacing, ThemeNameContext } from '@/ui/theme';

import { LabelPreview } from './LabelPreview';
import { SheetPreview } from './SheetPreview';
import type { PrintSettings } from './usePrintSettings';

const strings = labelStrings.sheet;

interface PrintPreviewProps {
  subject: string;
  labels: readonly LabelContent[];
  pageCount: number;
  settings: PrintSettings;
}

/** The first label and the first sheet. Paper is white in both themes. */
export function PrintPreview({
  subject,
  labels,
  pageCount,
  settings,
}: PrintPreviewProps): ReactNode {
  const [firstLabel] = labels;
  const isSheet = countLabelsPerPage(settings.preset) > 1;
  return (
    <Card style={styles.card}>
      {isSheet && (
        <ThemeNameContext value="light">
          <SheetPreview labelCount={labels.length} settings={settings} />
        </ThemeNameContext>
      )}
      <View style={styles.summary}>
        <FontScaleLimit>
          <View accessible>
            <Text variant="heading">{strings.labelCount(labels.length)}</Text>
            <Text variant="secondary" color="textSecondary" numberOfLines={3}>
              {joinDetails(isSheet && strings.sheetCount(pageCount), subject)}
            </Text>
          </View>
          {firstLabel && (
            <ThemeNameContext value="light">
              <LabelPreview content={firstLabel} preset={settings.preset} />
            </ThemeNameContext>
          )}
          {isSheet && (
            <Text variant="caption" color="textSecondary">
              {strings.startHint}
            </Text>
          )}
        </FontScaleLimit>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  summary: { flex: 1.2, gap: spacing.sm },
});
