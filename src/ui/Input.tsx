import { use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';

import { useDependencies } from '@/hooks/useDependencies';

import { FontScalingContext } from './fontScaling';
import { Icon, type IconComponent } from './Icon';
import { useInputStyles } from './inputStyles';
import { IsInSheetContext } from './sheetContexts';
import { spacing, useColors } from './theme';
import { getTextStyle } from './typography';

const IDENTIFIER_PROPS: TextInputProps = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
};

/** A single-line input cannot wrap, so a longer placeholder would be clipped at font scale 2. */
const SHORT_PLACEHOLDER_LENGTH = 14;
const LONG_PLACEHOLDER_MAX_FONT_SCALE = 1.2;

function hasLongPlaceholder({ multiline, placeholder = '', value }: TextInputProps): boolean {
  return !value && !multiline && placeholder.length > SHORT_PLACEHOLDER_LENGTH;
}

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconComponent;
  /** An IconButton inside the box. */
  trailing?: ReactNode;
  /** Turns off autocorrection, for a serial number, model or tag. */
  isIdentifier?: boolean;
  isInvalid?: boolean;
}

/** A text box without a label. Forms use TextField. */
export function Input({
  icon,
  trailing,
  isIdentifier = false,
  isInvalid = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputProps): ReactNode {
  const inputStyles = useInputStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const { SheetTextInput } = useDependencies().components;
  const ScreenTextInput = use(FontScalingContext).TextInput;
  const PlatformInput = use(IsInSheetContext) ? SheetTextInput : ScreenTextInput;

  return (
    <View
      style={[inputStyles.box, isFocused && inputStyles.focused, isInvalid && inputStyles.invalid]}
    >
      {icon && (
        <View style={inputStyles.leadingIcon}>
          <Icon icon={icon} size={20} color="textSecondary" />
        </View>
      )}
      <PlatformInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={
          hasLongPlaceholder(inputProps) ? LONG_PLACEHOLDER_MAX_FONT_SCALE : undefined
        }
        {...(isIdentifier && IDENTIFIER_PROPS)}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputStyles.padded,
          styles.input,
          !!trailing && styles.beforeTrailing,
          inputProps.multiline && styles.multiline,
          { color: colors.textPrimary },
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

// A line height would misalign the text of a single-line input on iOS.
const { fontFamily, fontSize } = getTextStyle('body');

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch', fontFamily, fontSize },
  beforeTrailing: { paddingRight: 0 },
  multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
