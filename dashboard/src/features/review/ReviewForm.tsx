import type { Analysis, Asset, TextLine } from '@platemark/core/api/records';
import type { AssetField } from '@platemark/core/fields/assetFields';
import { useReviewForm } from '@platemark/core/review/useReviewForm';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { useNavigate } from 'react-router';

import { DuplicateWarning } from '../../components/asset-form/DuplicateWarning';
import { TypeAndConditionFields } from '../../components/asset-form/TypeAndConditionFields';
import { useAssetSave } from '../../components/asset-form/useAssetSave';
import { useFieldFormContext } from '../../components/asset-form/useFieldFormContext';
import { useWorkspace } from '../../data/workspace';
import { commonStrings } from '../../i18n/common';
import { reviewStrings as strings } from '../../i18n/review';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { ErrorAlert } from '../../ui/InlineAlert';
import layout from '../../ui/layout.module.css';
import { useSnackbar } from '../../ui/Snackbar';
import { SubmitButton } from '../../ui/SubmitButton';
import { PhotoStage } from './PhotoStage';
import { ReviewFields } from './ReviewFields';
import { ReviewFrame } from './ReviewFrame';

interface ReviewFormProps {
  asset: Asset;
  /** A failed one has no proposals, and the form then serves for manual entry. */
  analysis: Analysis;
  nextAssetId: string | undefined;
}

/** Focuses the first field that needs confirming, or Save when none is left. */
function focusNextStep(form: HTMLFormElement | null): void {
  const target =
    form?.querySelector<HTMLElement>('[data-unconfirmed="true"]') ??
    form?.querySelector<HTMLElement>('[type="submit"]');
  target?.focus();
}

export function ReviewForm({ asset, analysis, nextAssetId }: ReviewFormProps): ReactNode {
  const navigate = useNavigate();
  const showSnackbar = useSnackbar();
  const { getAssetName } = useWorkspace();
  const formRef = useRef<HTMLFormElement>(null);
  const [base] = useState(asset);
  const [draft, setDraft] = useState(base);
  const [pickerField, setPickerField] = useState<AssetField>();
  const review = useReviewForm(useFieldFormContext(draft), analysis);
  const { form, unconfirmedFields } = review;
  const save = useAssetSave((savedAsset) => {
    showSnackbar({ message: strings.saved(getAssetName(savedAsset)) });
    void navigate(`/review/${nextAssetId ?? ''}`, { replace: true });
  }, analysis.id);

  useEffect(() => focusNextStep(formRef.current), []);

  function confirmField(field: AssetField): void {
    flushSync(() => review.confirmField(field));
    focusNextStep(formRef.current);
  }

  function closeLinePicker(field: AssetField, line?: TextLine): void {
    flushSync(() => {
      if (line) review.fillFromLine(field, line);
      setPickerField(undefined);
    });
    formRef.current?.querySelector<HTMLElement>(`[name="${field.id}"]`)?.focus();
  }

  const boxes = review.reviewFields.flatMap((reviewField) => {
    const source = reviewField.proposal?.source;
    return source ? { ...source, isDoubtful: unconfirmedFields.includes(reviewField) } : [];
  });

  return (
    <ReviewFrame
      formRef={formRef}
      nextAssetId={nextAssetId}
      photo={
        <PhotoStage
          photos={base.photos}
          textLines={analysis.textLines}
          boxes={boxes}
          linePicker={
            pickerField && {
              fieldLabel: pickerField.label,
              onClose: (line) => closeLinePicker(pickerField, line),
            }
          }
        />
      }
      alert={
        <>
          <DuplicateWarning asset={base} texts={form.texts} />
          <ErrorAlert error={save.error} />
        </>
      }
      submitButton={
        <SubmitButton
          label={commonStrings.save}
          isLoading={save.isPending}
          disabledReason={
            unconfirmedFields.length > 0
              ? strings.confirmToSave(unconfirmedFields.length)
              : undefined
          }
        />
      }
      onSubmit={() => form.submitValues(async (local) => save.saveEdit({ base, local }))}
    >
      <ReviewFields
        review={review}
        onConfirm={confirmField}
        onPickLine={analysis.textLines.length > 0 ? setPickerField : undefined}
      />
      <div className={layout.equalColumns}>
        <TypeAndConditionFields
          values={draft}
          onChange={(changes) => setDraft({ ...draft, ...changes })}
        />
      </div>
      {(form.isDirty || draft !== base) && <DiscardGuard />}
      {save.conflictDialog}
    </ReviewFrame>
  );
}
