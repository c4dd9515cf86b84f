import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { FormField, type FormFieldProps } from './FormField';
import { Input, type InputProps } from './Input';

const FOCUS_NEXT_PROPS: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

export type TextFieldProps = FormFieldProps & InputProps;

/** Return focuses the next field. A form's last field sets `returnKeyType="done"`. */
export function TextField({
  label,
  labelNote,
  hint,
  error,
  ...inputProps
}: TextFieldProps): ReactNode {
  const hasNextField = !inputProps.multiline && !inputProps.returnKeyType;
  return (
    <FormField label={label} labelNote={labelNote} hint={hint} error={error}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={!!error}
        {...(hasNextField && FOCUS_NEXT_PROPS)}
        {...inputProps}
      />
    </FormField>
  );
}
