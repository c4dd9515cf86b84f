import { LABEL_HINT, type LabelContent } from '@platemark/core/labels/labelContent';
import { getLabelLayout, LABEL_LINE_HEIGHT } from '@platemark/core/labels/labelLayout';
import type { LabelPreset } from '@platemark/core/labels/presets';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QrCode } from '@/components/labels/QrCode';
import { useMeasuredSize } from '@/components/photos/useMeasuredSize';
import { labelStrings } from '@/i18n/labels';
import { Text, type TextProps } from '@/ui/Text';
import { createThemedStyles, radii } from '@/ui/theme';

/** One label as it prints, scaled to the available width. */
export function LabelPreview({
  content,
  preset,
}: {
  content: LabelContent;
  preset: LabelPreset;
}): ReactNode {
  const styles = useStyles();
  const [{ width }, onLayout] = useMeasuredSize();
  const scale = width / preset.labelWidth;
  const layout = getLabelLayout(preset, content.tag);

  const getTextProps = (fontSize: number): TextProps => ({
    allowFontScaling: false,
    style: { fontSize: fontSize * scale, lineHeight: fontSize * scale * LABEL_LINE_HEIGHT },
  });

  return (
    <View
      accessible
      role="img"
      aria-label={labelStrings.sheet.preview(content.tag)}
      onLayout={onLayout}
      style={[styles.label, { aspectRatio: preset.labelWidth / preset.labelHeight }]}
    >
      {scale > 0 && (
        <>
          <QrCode url={content.url} size={layout.qrSize * scale} />
          <View style={{ width: layout.textWidth * scale, gap: layout.gap * scale }}>
            <Text weight={700} {...getTextProps(layout.tagFontSize)}>
              {content.tag}
            </Text>
            {!!content.name && (
              <Text numberOfLines={layout.nameLineCount} {...getTextProps(layout.nameFontSize)}>
                {content.name}
              </Text>
            )}
            <Text {...getTextProps(layout.hintFontSize)}>{LABEL_HINT}</Text>
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
