import type { AssetField } from '@platemark/core/fields/assetFields';
import { PURCHASE_COST_KEY } from '@platemark/core/fields/formattedValues';
import type { AssetForm } from '@platemark/core/fields/useAssetForm';
import type { HTMLAttributes, ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useWorkspace } from '../../data/workspace';
import { assetFormStrings as strings } from '../../i18n/assets';
import {
  SelectField,
  TextArea,
  TextField,
  type FieldProps,
  type Option,
} from '../../ui/FormFields';

interface AssetFieldInputProps extends Partial<FieldProps>, HTMLAttributes<HTMLElement> {
  form: Pick<AssetForm, 'control' | 'texts'>;
  field: AssetField;
}

/** A stored or proposed value is listed even if the type no longer offers it. */
function listOptions({ options }: AssetField, currentText: string): Option[] {
  const values = new Set(['', ...(options ?? []), currentText]);
  return [...values].map((value) => ({ value, label: value || strings.noOption }));
}

export function AssetFieldInput({ form, field, ...overrides }: AssetFieldInputProps): ReactNode {
  const { currency } = useWorkspace().workspace;
  const controller = useController({ control: form.control, name: field.id });
  const unit = field.key === PURCHASE_COST_KEY ? currency : undefined;
  const props = {
    ...controller.field,
    value: form.texts[field.id] ?? '',
    label: field.label,
    error: controller.fieldState.error?.message,
    required: field.required,
    ...overrides,
    labelNote: overrides.labelNote ?? (field.required ? strings.required : unit),
  };

  if (field.id === 'description') return <TextArea {...props} />;
  switch (field.kind) {
    case 'select':
      return <SelectField {...props} options={listOptions(field, props.value)} />;
    case 'date':
      return <TextField {...props} type="date" max="9999-12-31" />;
    case 'number':
      return <TextField {...props} inputMode="decimal" />;
    case 'text':
      return <TextField {...props} spellCheck={!field.isIdentifier} />;
  }
}
