import { zodResolver } from '@hookform/resolvers/zod';
import { getAssetFields, type AssetValues } from '@platemark/core/fields/assetFields';
import {
  applyFieldTexts,
  createFieldTextsSchema,
  getFieldTexts,
  getTrimmedText,
  type FieldFormContext,
  type FieldTexts,
} from '@platemark/core/fields/fieldTexts';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { useDependencies } from '@/hooks/useDependencies';
import { useRecord } from '@/hooks/useRecords';
import { assetFormStrings } from '@/i18n/assetForm';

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

export function useFieldFormContext<Values extends AssetValues>(
  asset: Values,
  typeId: string,
): FieldFormContext<Values> {
  const { decimalSeparator } = useDependencies().getLocale();
  return { asset, fields: getAssetFields(useRecord('assetTypes', typeId)), decimalSeparator };
}

export function useAssetForm<Values extends AssetValues>(
  context: FieldFormContext<Values> & { hasPhoto: boolean },
  initialTexts: FieldTexts = getFieldTexts(context.asset, context.decimalSeparator),
): AssetForm<Values> {
  const { control, formState, handleSubmit, setValue } = useForm<FieldTexts>({
    defaultValues: initialTexts,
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
      invalidLabels.length > 0 ? assetFormStrings.checkFields(invalidLabels) : undefined,
    setText: (fieldId, text) => setValue(fieldId, text, { shouldValidate: true }),
    submitValues: (save) =>
      handleSubmit((validTexts) => save(applyFieldTexts(validTexts, context)))(),
  };
}
