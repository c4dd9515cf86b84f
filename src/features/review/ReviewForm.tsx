import type { Analysis } from '@platemark/core/api/records';
import { getAssetDisplayName } from '@platemark/core/assets/displayName';
import type { AssetField } from '@platemark/core/fields/assetFields';
import { useState, type ReactNode } from 'react';

import { DuplicateWarning } from '@/components/asset-form/DuplicateWarning';
import {
  TypeAndConditionFields,
  type TypeAndCondition,
} from '@/components/asset-form/TypeAndConditionFields';
import type { AssetFormProps } from '@/components/form-drafts/AssetFormGate';
import { useFormDraft, useOpenedForm } from '@/components/form-drafts/useFormDraft';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDependencies } from '@/hooks/useDependencies';
import { useRecord } from '@/hooks/useRecords';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { commonStrings } from '@/i18n/common';
import { reviewStrings } from '@/i18n/review';
import { saveAsset } from '@/store/commands/saveAsset';
import type { LocalAsset } from '@/store/localRecords';
import { ActionBar } from '@/ui/ActionBar';
import { ModalHeader } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Text } from '@/ui/Text';
import { useSnackbar } from '@/ui/useSnackbar';

import { LinePicker } from './LinePicker';
import { ReviewFields } from './ReviewFields';
import { ReviewPhoto } from './ReviewPhoto';
import { useReview } from './useReview';
import { useReviewSteps } from './useReviewSteps';

interface ReviewFormProps extends AssetFormProps {
  /** After a failure it has no proposals, and the form serves for manual entry. */
  analysis: Analysis;
  savedCount: number | undefined;
}

export function ReviewForm({ analysis, savedCount, ...props }: ReviewFormProps): ReactNode {
  const store = useWorkspaceStore();
  const { haptics } = useDependencies();
  const showSnackbar = useSnackbar();
  const openedForm = useOpenedForm('review', props);
  const { base } = openedForm;
  const restoredInput = openedForm.restoredDraft?.input;
  const [{ typeId, condition }, setTypeAndCondition] = useState<TypeAndCondition>(
    restoredInput ?? base,
  );
  const [pickerField, setPickerField] = useState<AssetField | null>(null);
  const assetType = useRecord('assetTypes', typeId);
  const review = useReview(base, typeId, analysis, restoredInput);
  const { form, unconfirmedFields } = review;
  const steps = useReviewSteps(base.id, savedCount);
  const { draftAlert, discardSheet, commitDraft, allowExit } = useFormDraft(openedForm, {
    input: {
      ...review.progress,
      analysis,
      typeId,
      condition,
      texts: form.texts,
      decimalSeparator: form.context.decimalSeparator,
    },
    isDirty: form.isDirty || typeId !== base.typeId || condition !== base.condition,
  });

  async function saveReview(values: LocalAsset): Promise<void> {
    await commitDraft((localValues) =>
      saveAsset(store, { ...values, typeId, condition }, base, {
        reviewedAnalysisId: analysis.id,
        localValues,
      }),
    );
    haptics.playFeedback('save');
    if (steps.hasNextAsset) {
      showSnackbar({ message: reviewStrings.saved(getAssetDisplayName(values, assetType)) });
    }
    allowExit();
    steps.continueAfterSave();
  }
  const save = useAsyncAction(() => form.submitValues(saveReview));

  const position = steps.positionText && (
    <Text variant="secondary" color="textSecondary">
      {steps.positionText}
    </Text>
  );

  return (
    <ScrollScreen
      header={
        <>
          <ModalHeader title={reviewStrings.title} accessory={position} />
          <ReviewPhoto review={review} textLines={analysis.textLines} />
        </>
      }
      footer={
        <ActionBar
          primary={{ label: commonStrings.save, isLoading: save.isPending, onPress: save.run }}
          secondary={{ label: reviewStrings.later, onPress: steps.skipAsset }}
          disabledReason={
            unconfirmedFields.length > 0
              ? reviewStrings.confirmToSave(unconfirmedFields.length)
              : undefined
          }
        >
          <DuplicateWarning assetId={base.id} texts={form.texts} />
          <InlineAlert tone="danger" message={save.errorMessage ?? form.errorSummary} />
        </ActionBar>
      }
    >
      {draftAlert}
      <ReviewFields
        review={review}
        onPickLine={analysis.textLines.length > 0 ? setPickerField : undefined}
      />
      <TypeAndConditionFields value={{ typeId, condition }} onChange={setTypeAndCondition} />
      {pickerField && (
        <LinePicker
          field={pickerField}
          photos={base.photos}
          textLines={analysis.textLines}
          onSelect={(line) => review.fillFromLine(pickerField, line)}
          onClose={() => setPickerField(null)}
        />
      )}
      {discardSheet}
    </ScrollScreen>
  );
}
