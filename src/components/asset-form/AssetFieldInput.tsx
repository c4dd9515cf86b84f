import type { AssetField } from '@platemark/core/fields/assetFields';
import { PURCHASE_COST_KEY } from '@platemark/core/fields/formattedValues';
import { joinDetails } from '@platemark/core/format/details';
import type { AssetForm } from '@platemark/core/fields/useAssetForm';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Platform } from 'react-native';

import { useWorkspace } from '@/hooks/useWorkspace';
import { assetFormStrings } from '@/i18n/assetForm';
import { DateField } from '@/ui/DateField';
import type { InputProps } from '@/ui/Input';
import type { Option } from '@/ui/option';
import { SelectField } from '@/ui/SelectField';
import { TextField } from '@/ui/TextField';

import { isScannableField, ScanFieldButton } from './ScanFieldButton';

// The decimal pad of iOS has no minus sign.
const NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function getKeyboardProps(field: AssetField): InputProps {
  return {
    isIdentifier: field.isIdentifier,
    multiline: field.id === 'description',
    keyboardType: field.kind === 'number' ? NUMBER_KEYBOARD : 'default',
    autoCorrect: field.id === 'name' || field.id === 'description',
  };
}

/** Includes the current value, which may be an option that the type no longer lists. */
function listOptions(field: AssetField, currentValue: string): Option<string>[] {
  const values = [...new Set([...(field.options ?? []), currentValue])].filter(Boolean);
  const options = values.map((value) => ({ value, label: value }));
  const isClearable = currentValue !== '' && !field.required;
  return isClearable ? [...options, { value: '', label: assetFormStrings.noOption }] : options;
}

interface AssetFieldInputProps {
  form: Pick<AssetForm, 'control' | 'texts'>;
  field: AssetField;
  labelNote?: string;
  /** An IconButton inside a text or number input. */
  trailing?: ReactNode;
}

/** The labelled control that suits the field's kind. */
export function AssetFieldInput({
  form,
  field,
  labelNote,
  trailing,
}: AssetFieldInputProps): ReactNode {
  const currency = useWorkspace()?.currency;
  const {
    field: { ref, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: field.id });
  const props = {
    label: field.label,
    labelNote: joinDetails(
      labelNote,
      field.key === PURCHASE_COST_KEY && currency,
      field.required && assetFormStrings.required,
    ),
    hint: field.id === 'tag' ? assetFormStrings.tagHint : undefined,
    error: fieldState.error?.message,
    value: form.texts[field.id] ?? '',
  };

  if (field.kind === 'date') return <DateField {...props} onChange={onChange} />;
  if (field.kind === 'select') {
    return <SelectField {...props} options={listOptions(field, props.value)} onChange={onChange} />;
  }
  const buttons = isScannableField(field) ? (
    <>
      <ScanFieldButton field={field} onScan={onChange} />
      {trailing}
    </>
  ) : (
    trailing
  );
  return (
    <TextField
      {...props}
      {...getKeyboardProps(field)}
      ref={ref}
      trailing={buttons}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
