import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { commonStrings } from '@/i18n/common';

import { FormField, type FormFieldProps } from './FormField';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { useInputStyles } from './inputStyles';
import { layoutStyles } from './layout';
import { Text } from './Text';
import { radii } from './theme';

interface PickerFieldProps extends FormFieldProps {
  /** The current choice as text; empty shows `placeholder`. */
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconComponent;
  onPress(): void;
  /** Adds a clear button while there is a value. */
  onClear?(): void;
}

/** A field whose value is chosen in a sheet, a dialog or another screen. */
export function PickerField({
  value,
  placeholder = commonStrings.chooseOption,
  icon = ChevronRight,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const inputStyles = useInputStyles();
  const isClearable = !!value && !!onClear;
  return (
    <FormField {...fieldProps}>
      <View style={[inputStyles.box, !!fieldProps.error && inputStyles.invalid]}>
        <Pressable
          role="button"
          aria-label={fieldProps.label}
          aria-valuetext={value || placeholder}
          onPress={() => onPress()}
          style={({ pressed }) => [
            styles.button,
            inputStyles.padded,
            pressed && inputStyles.pressed,
          ]}
        >
          <Text
            color={value ? 'textPrimary' : 'textSecondary'}
            numberOfLines={3}
            style={layoutStyles.fill}
          >
            {value || placeholder}
          </Text>
          {!isClearable && <Icon icon={icon} size={20} />}
        </Pressable>
        {isClearable && (
          <IconButton
            icon={X}
            label={commonStrings.clearField(fieldProps.label)}
            color="textSecondary"
            onPress={onClear}
          />
        )}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
  },
});
