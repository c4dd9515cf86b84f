import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { use, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import DropDownPicker, { type RenderListItemPropsInterface } from 'react-native-dropdown-picker';

import { commonStrings } from '@/i18n/common';

import { FormField, type FormFieldProps } from './FormField';
import { Icon } from './Icon';
import { useInputStyles } from './inputStyles';
import { ListItem } from './ListItem';
import type { SingleChoiceProps } from './option';
import { ScrollIntoViewContext } from './scrollIntoView';
import { createThemedStyles, radii, sizes, spacing } from './theme';
import { getTextStyle } from './typography';

/** The half row shows that the list scrolls. */
const MAX_LIST_HEIGHT = 5.5 * sizes.optionRow;

interface SelectFieldProps<Value extends string> extends FormFieldProps, SingleChoiceProps<Value> {
  placeholder?: string;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder = commonStrings.chooseOption,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  const containerRef = useRef<View>(null);
  const scrollIntoView = use(ScrollIntoViewContext);
  const items = useMemo(
    () => options.map((option) => ({ label: option.label, value: option.value })),
    [options],
  );
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function revealOpenList(): void {
    if (isOpen && containerRef.current) scrollIntoView?.(containerRef.current);
  }

  function renderOption(item: RenderListItemPropsInterface<Value>): React.JSX.Element {
    const option = options.find((candidate) => candidate.value === item.value);
    return (
      <ListItem
        role="radio"
        aria-checked={item.isSelected}
        title={item.label}
        subtitle={option?.description}
        icon={option?.icon}
        isSelected={item.isSelected}
        trailing={item.isSelected && <Icon icon={Check} size={20} />}
        onPress={() => {
          setIsOpen(false);
          onChange(item.value);
        }}
      />
    );
  }

  return (
    <FormField {...fieldProps}>
      <View ref={containerRef} onLayout={revealOpenList}>
        <DropDownPicker
          items={items}
          value={value}
          setValue={(getNextValue) => onChange(getNextValue(value))}
          open={isOpen}
          setOpen={setIsOpen}
          onOpen={Keyboard.dismiss}
          closeOnBackPressed={Platform.OS === 'android'}
          placeholder={placeholder}
          translation={{ NOTHING_TO_SHOW: commonStrings.noOptions }}
          listMode="SCROLLVIEW"
          dropDownDirection="BOTTOM"
          maxHeight={MAX_LIST_HEIGHT}
          disableBorderRadius={false}
          props={{
            // The library's TouchableOpacity does not forward `role`.
            accessibilityRole: 'combobox',
            'aria-label': fieldProps.label,
            'aria-valuetext': selectedLabel ?? placeholder,
            'aria-expanded': isOpen,
            activeOpacity: 0.7,
          }}
          renderListItem={renderOption}
          ArrowDownIconComponent={() => <Icon icon={ChevronDown} size={20} />}
          ArrowUpIconComponent={() => <Icon icon={ChevronUp} size={20} />}
          style={[
            inputStyles.box,
            inputStyles.padded,
            isOpen && inputStyles.focused,
            !!fieldProps.error && inputStyles.invalid,
          ]}
          textStyle={styles.text}
          placeholderStyle={styles.placeholder}
          dropDownContainerStyle={styles.list}
        />
      </View>
    </FormField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  text: { ...getTextStyle('body'), color: colors.textPrimary },
  placeholder: { color: colors.textSecondary },
  // In the layout flow: on Android, a list that overflows its parent does not scroll.
  list: {
    position: 'relative',
    top: 0,
    marginTop: spacing.xs,
    borderRadius: radii.control,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
}));
