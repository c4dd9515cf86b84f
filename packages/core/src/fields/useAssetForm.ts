import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { sharedAssetFormStrings } from '../i18n/assetForm';
import type { AssetValues } from './assetFields';
import {
  applyFieldTexts,
  createFieldTextsSchema,
  getFieldTexts,
  getTrimmedText,
  type FieldFormContext,
  type FieldTexts,
} from './fieldTexts';

export interface AssetForm<Values extends AssetValues = AssetValues> {
  context: FieldFormContext<Values>;
  control: Control<FieldTexts>;
  texts: FieldTexts;
  isDirty: boolean;
  /** Names the invalid fields, which may be scrolled out of view. */
  errorSummary: string | undefined;
  setText(fieldId: string, text: string): void;
  /** Calls `save` with the edited asset, unless a field is invalid. */
  submitValues(save: (values: Values) => Promise<void>): Promise<void>;
}

interface InitialTexts {
  /** What the form shows without an edit. By default, the asset's values. */
  initialTexts?: FieldTexts;
  /** The texts of a draft, which count as edits where they differ. */
  restoredTexts?: FieldTexts;
}

export function useAssetForm<Values extends AssetValues>(
  context: FieldFormContext<Values> & { hasPhoto: boolean },
  {
    initialTexts = getFieldTexts(context.asset, context.decimalSeparator),
    restoredTexts,
  }: InitialTexts = {},
): AssetForm<Values> {
  const { control, formState, handleSubmit, setValue } = useForm<FieldTexts>({
    defaultValues: restoredTexts ?? initialTexts,
    resolver: zodResolver(createFieldTextsSchema(context)),
  });
  const texts = useWatch({ control });
  const invalidLabels = context.fields
    .filter(({ id }) => formState.errors[id])
    .map(({ label }) => label);

  return {
    context,
    control,
    texts,
    isDirty: context.fields.some(
      (field) => getTrimmedText(texts, field) !== getTrimmedText(initialTexts, field),
    ),
    errorSummary:
      invalidLabels.length > 0 ? sharedAssetFormStrings.checkFields(invalidLabels) : undefined,
    setText: (fieldId, text) => setValue(fieldId, text, { shouldValidate: true }),
    submitValues: (save) =>
      handleSubmit((validTexts) => save(applyFieldTexts(validTexts, context)))(),
  };
}
