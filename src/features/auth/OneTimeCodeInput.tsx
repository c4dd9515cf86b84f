import { parseSignInCode, SIGN_IN_CODE_LENGTH } from '@platemark/core/auth/signInSchemas';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { authStrings } from '@/i18n/auth';
import { useInputStyles } from '@/ui/inputStyles';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

interface OneTimeCodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** One invisible input lies over the digit boxes, so that paste and autofill fill all of them. */
export function OneTimeCodeInput({ code, isInvalid, onChange }: OneTimeCodeInputProps): ReactNode {
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const cursorIndex = Math.min(code.length, SIGN_IN_CODE_LENGTH - 1);

  function changeText(text: string): void {
    // What is typed or pasted after a rejected code starts a new one.
    const isRestarting = isInvalid && text.startsWith(code);
    onChange(parseSignInCode(isRestarting ? text.slice(code.length) : text));
  }

  return (
    <View>
      <View aria-hidden style={styles.digits}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              inputStyles.box,
              styles.digit,
              isFocused && index === cursorIndex && inputStyles.focused,
              isInvalid && inputStyles.invalid,
            ]}
          >
            <Text variant="screenTitle">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={authStrings.code.label}
        value={code}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { flexDirection: 'row', gap: spacing.sm },
  digit: { flex: 1, height: 60, justifyContent: 'center' },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
