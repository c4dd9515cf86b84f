import type { TextLine } from '@platemark/core/api/records';
import { PHOTO_SLOT_LABELS } from '@platemark/core/assets/photos';
import { layOutTextRegion } from '@platemark/core/review/geometry';
import { getReviewPhoto } from '@platemark/core/review/reviewPhoto';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ZoomableView } from '@/components/photos/ZoomableView';
import { reviewStrings } from '@/i18n/review';
import { radii, sizes, spacing, useIsLargeText } from '@/ui/theme';

import { PhotoCanvas } from './PhotoCanvas';
import type { Review } from './useReview';

const WINDOW_HEIGHT_FRACTION = 0.25;
const LARGE_TEXT_WINDOW_HEIGHT_FRACTION = 0.18;
/** What the header, one flagged field and the action bar need above the keyboard. */
const MIN_FORM_HEIGHT = 400;
const MIN_PHOTO_HEIGHT = 80;

interface ReviewPhotoProps {
  review: Review;
  textLines: readonly TextLine[];
}

/** The plate, with a box around each value that was read. It yields its space to the keyboard. */
export function ReviewPhoto({ review, textLines }: ReviewPhotoProps): ReactNode {
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const fraction = useIsLargeText() ? LARGE_TEXT_WINDOW_HEIGHT_FRACTION : WINDOW_HEIGHT_FRACTION;
  const height = Math.min(windowHeight * fraction, windowHeight - keyboardHeight - MIN_FORM_HEIGHT);
  const photo = getReviewPhoto(review.form.context.asset.photos, textLines);
  if (!photo || height < MIN_PHOTO_HEIGHT) return null;

  const boxes = review.reviewFields.flatMap((reviewField) => {
    const source = reviewField.proposal?.source;
    const isDoubtful = review.unconfirmedFields.includes(reviewField);
    return source?.slot === photo.slot ? { polygon: source.boundingPolygon, isDoubtful } : [];
  });
  const lines = textLines
    .filter(({ slot }) => slot === photo.slot)
    .map((line) => line.boundingPolygon);
  const boxedLines = boxes.map(({ polygon }) => polygon);

  return (
    <View
      accessible
      role="img"
      aria-label={reviewStrings.photo(PHOTO_SLOT_LABELS[photo.slot])}
      style={[styles.photo, { height }]}
    >
      <ZoomableView>
        <PhotoCanvas
          photo={photo}
          boxes={boxes}
          layOutPhoto={(viewport) => layOutTextRegion(lines, photo, viewport, boxedLines)}
        />
      </ZoomableView>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: {
    overflow: 'hidden',
    marginHorizontal: sizes.gutter,
    marginBottom: spacing.sm,
    borderRadius: radii.card,
  },
});
