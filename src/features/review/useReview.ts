import type { Analysis, Proposal, TextLine } from '@platemark/core/api/records';
import type { AssetField } from '@platemark/core/fields/assetFields';
import { getTrimmedText } from '@platemark/core/fields/fieldTexts';
import { createLineProposal } from '@platemark/core/review/lineProposal';
import {
  createReviewFields,
  getInitialReviewTexts,
  getProposedText,
  groupReviewFields,
  needsConfirmation,
  type Confirmations,
  type ReviewField,
  type ReviewSections,
} from '@platemark/core/review/reviewFields';
import { useState } from 'react';

import {
  useAssetForm,
  useFieldFormContext,
  type AssetForm,
} from '@/components/asset-form/useAssetForm';
import { useDependencies } from '@/hooks/useDependencies';
import type { LocalAsset } from '@/store/localRecords';

export interface Review {
  form: AssetForm<LocalAsset>;
  /** With the lines that the user chose in place of the analysis's proposals. */
  reviewFields: ReviewField[];
  /** By the analysis alone, so that a field does not move while the user works on it. */
  sections: ReviewSections;
  /** The flagged fields that keep Save disabled. */
  unconfirmedFields: ReviewField[];
  confirmField(field: AssetField): void;
  fillFromLine(field: AssetField, line: TextLine): void;
}

export function useReview(base: LocalAsset, typeId: string, analysis: Analysis): Review {
  const { haptics } = useDependencies();
  const [lineProposals, setLineProposals] = useState<Proposal[]>([]);
  const [confirmations, setConfirmations] = useState<Confirmations>({});
  const context = useFieldFormContext(base, typeId);
  const analysedFields = createReviewFields(analysis.proposals, context);
  const reviewFields = createReviewFields([...analysis.proposals, ...lineProposals], context);
  const form = useAssetForm(
    { ...context, hasPhoto: base.photos.length > 0 },
    getInitialReviewTexts(analysedFields, context),
  );

  function confirmField(field: AssetField): void {
    haptics.playFeedback('selection');
    setConfirmations({ ...confirmations, [field.id]: getTrimmedText(form.texts, field) });
  }

  function fillFromLine(field: AssetField, line: TextLine): void {
    const proposal = createLineProposal(line, field);
    haptics.playFeedback('selection');
    setLineProposals([...lineProposals, proposal]);
    form.setText(field.id, getProposedText(proposal, field, context.decimalSeparator));
  }

  return {
    form,
    reviewFields,
    sections: groupReviewFields(analysedFields),
    unconfirmedFields: reviewFields.filter((reviewField) =>
      needsConfirmation(reviewField, form.texts, confirmations),
    ),
    confirmField,
    fillFromLine,
  };
}
