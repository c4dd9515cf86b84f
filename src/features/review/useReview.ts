import type { Analysis } from '@platemark/core/api/records';
import { useReviewForm, type ReviewForm } from '@platemark/core/review/useReviewForm';

import { useFieldFormContext } from '@/components/asset-form/useFieldFormContext';
import { useDependencies } from '@/hooks/useDependencies';
import type { InputsByForm } from '@/store/formDrafts';
import type { LocalAsset } from '@/store/localRecords';

export type Review = ReviewForm<LocalAsset>;

export function useReview(
  base: LocalAsset,
  typeId: string,
  analysis: Analysis,
  restoredInput: InputsByForm['review'] | undefined,
): Review {
  const { haptics } = useDependencies();
  const context = useFieldFormContext(base, typeId, restoredInput);
  const review = useReviewForm(
    { ...context, hasPhoto: base.photos.length > 0 },
    analysis,
    restoredInput,
  );

  return {
    ...review,
    confirmField(field) {
      haptics.playFeedback('selection');
      review.confirmField(field);
    },
    fillFromLine(field, line) {
      haptics.playFeedback('selection');
      review.fillFromLine(field, line);
    },
  };
}
