import { useState } from 'react';

import type { Analysis, TextLine } from '../api/records';
import type { AssetField, AssetValues } from '../fields/assetFields';
import { getTrimmedText, type FieldFormContext, type FieldTexts } from '../fields/fieldTexts';
import { useAssetForm, type AssetForm } from '../fields/useAssetForm';
import { createLineProposal } from './lineProposal';
import {
  createReviewFields,
  getInitialReviewTexts,
  getProposedText,
  groupReviewFields,
  needsConfirmation,
  type ReviewField,
  type ReviewProgress,
  type ReviewSections,
} from './reviewFields';

export interface ReviewForm<Values extends AssetValues> {
  form: AssetForm<Values>;
  /** With the lines that the user chose in place of the analysis's proposals. */
  reviewFields: ReviewField[];
  /** By the analysis alone, so that a field does not move while the user works on it. */
  sections: ReviewSections;
  /** The flagged fields that keep Save disabled. */
  unconfirmedFields: ReviewField[];
  progress: ReviewProgress;
  confirmField(field: AssetField): void;
  fillFromLine(field: AssetField, line: TextLine): void;
}

export function useReviewForm<Values extends AssetValues>(
  context: FieldFormContext<Values> & { hasPhoto: boolean },
  analysis: Analysis,
  restoredInput?: ReviewProgress & { texts: FieldTexts },
): ReviewForm<Values> {
  const [lineProposals, setLineProposals] = useState(restoredInput?.lineProposals ?? []);
  const [confirmations, setConfirmations] = useState(restoredInput?.confirmations ?? {});
  const analyzedFields = createReviewFields(analysis.proposals, context);
  const reviewFields = createReviewFields([...analysis.proposals, ...lineProposals], context);
  const form = useAssetForm(context, {
    initialTexts: getInitialReviewTexts(analyzedFields, context),
    restoredTexts: restoredInput?.texts,
  });

  function confirmField(field: AssetField): void {
    setConfirmations({ ...confirmations, [field.id]: getTrimmedText(form.texts, field) });
  }

  function fillFromLine(field: AssetField, line: TextLine): void {
    const proposal = createLineProposal(line, field);
    setLineProposals([...lineProposals, proposal]);
    form.setText(field.id, getProposedText(proposal, field, context.decimalSeparator));
  }

  return {
    form,
    reviewFields,
    sections: groupReviewFields(analyzedFields),
    unconfirmedFields: reviewFields.filter((reviewField) =>
      needsConfirmation(reviewField, form.texts, confirmations),
    ),
    progress: { lineProposals, confirmations },
    confirmField,
    fillFromLine,
  };
}
