import type { TextLine } from '@platemark/core/api/records';
import { findPhoto, PHOTO_SLOT_LABELS } from '@platemark/core/assets/photos';
import type { AssetField } from '@platemark/core/fields/assetFields';
import { layOutTextRegion } from '@platemark/core/review/geometry';
import { getReviewPhoto, listPhotosWithText } from '@platemark/core/review/reviewPhoto';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FullScreenModal } from '@/components/FullScreenModal';
import { ZoomableView } from '@/components/photos/ZoomableView';
import { reviewStrings } from '@/i18n/review';
import type { LocalPhoto } from '@/store/localRecords';
import { ModalHeader } from '@/ui/Header';
import { useInputStyles } from '@/ui/inputStyles';
import { layoutStyles } from '@/ui/layout';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { SectionHeading } from '@/ui/SectionHeading';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { sizes, spacing } from '@/ui/theme';

import { MarkedText } from './MarkedText';
import { PhotoCanvas } from './PhotoCanvas';

const strings = reviewStrings.linePicker;
const WINDOW_HEIGHT_FRACTION = 0.42;

interface LinePickerProps {
  field: AssetField;
  photos: readonly LocalPhoto[];
  textLines: readonly TextLine[];
  onSelect(line: TextLine): void;
  onClose(): void;
}

/** Offers each recognised line twice: as a box on the photo, and as a button that suits a glove. */
export function LinePicker({
  field,
  photos,
  textLines,
  onSelect,
  onClose,
}: LinePickerProps): ReactNode {
  const inputStyles = useInputStyles();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const [slot, setSlot] = useState(getReviewPhoto(photos, textLines)?.slot ?? 'nameplate');
  const slotOptions = listPhotosWithText(photos, textLines).map((each) => ({
    value: each.slot,
    label: PHOTO_SLOT_LABELS[each.slot],
  }));
  const photo = findPhoto(photos, slot);
  const lines = textLines.filter((line) => line.slot === slot);
  const polygons = lines.map((line) => line.boundingPolygon);
  const title = strings.title(field.label);

  function selectLine(line: TextLine): void {
    onClose();
    onSelect(line);
  }

  const photoView = photo && (
    <View style={[styles.photo, { height }]}>
      <ZoomableView key={slot}>
        <PhotoCanvas
          photo={photo}
          boxes={lines.map((line) => ({
            polygon: line.boundingPolygon,
            onPress: () => selectLine(line),
          }))}
          layOutPhoto={(viewport) => layOutTextRegion(polygons, photo, viewport)}
        />
      </ZoomableView>
    </View>
  );

  return (
    <FullScreenModal label={title} onClose={onClose}>
      <ScrollScreen
        header={
          <>
            <ModalHeader title={title} onClose={onClose} />
            {photoView}
          </>
        }
      >
        {slotOptions.length > 1 && (
          <SegmentedControl
            label={strings.photoChoice}
            options={slotOptions}
            value={slot}
            onChange={(selectedSlot) => setSlot(selectedSlot)}
          />
        )}
        <SectionHeading title={strings.lines} count={lines.length} />
        <View style={layoutStyles.wrappingRow}>
          {lines.map((line, index) => (
            <Pressable
              key={index}
              role="button"
              aria-label={line.text}
              onPress={() => selectLine(line)}
              style={({ pressed }) => [
                inputStyles.box,
                inputStyles.padded,
                styles.line,
                pressed && inputStyles.pressed,
              ]}
            >
              <Text variant="label" style={styles.lineText}>
                <MarkedText text={line.text} lowConfidenceIndexes={line.lowConfidenceIndexes} />
              </Text>
            </Pressable>
          ))}
        </View>
      </ScrollScreen>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  photo: { marginBottom: spacing.sm },
  line: {
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  lineText: { flexShrink: 1 },
});
