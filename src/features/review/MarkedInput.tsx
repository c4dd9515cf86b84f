import type { ReviewField } from '@platemark/core/review/reviewFields';
import type { AssetForm } from '@platemark/core/fields/useAssetForm';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getKeyboardProps } from '@/components/asset-form/AssetFieldInput';
import { reviewStrings } from '@/i18n/review';
import { InlineAlert } from '@/ui/InlineAlert';
import { Input } from '@/ui/Input';
import { useInputStyles } from '@/ui/inputStyles';
import { layoutStyles } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { getFontFamily } from '@/ui/typography';

import { MarkedText } from './MarkedText';

interface MarkedInputProps {
  form: Pick<AssetForm, 'control' | 'texts'>;
  reviewField: ReviewField;
  isMarked: boolean;
}

/**
 * An input whose proposal shows whole and with its uncertain characters marked. A single-line input
 * cannot wrap, so a copy that ignores touches covers it until it has focus.
 */
export function MarkedInput({ form, reviewField, isMarked }: MarkedInputProps): ReactNode {
  const inputStyles = useInputStyles();
  const { field, proposal } = reviewField;
  const {
    field: { ref, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: field.id });
  const [isFocused, setIsFocused] = useState(false);
  const text = form.texts[field.id] ?? '';
  const lowConfidenceIndexes =
    isMarked && text === proposal?.value ? proposal.lowConfidenceIndexes : [];
  const uncertainCharacters = [...text].filter((_, index) => lowConfidenceIndexes.includes(index));
  const isCovered = isMarked && !isFocused && field.id !== 'description';
  const textStyle = field.isIdentifier && styles.identifier;

  return (
    <>
      <View>
        <View style={isCovered && styles.coveredInput}>
          <Input
            {...getKeyboardProps(field)}
            ref={ref}
            aria-label={field.label}
            accessibilityHint={
              uncertainCharacters.length > 0
                ? reviewStrings.uncertainCharacters(uncertainCharacters)
                : undefined
            }
            value={text}
            isInvalid={!!error}
            onChangeText={onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={textStyle}
          />
        </View>
        {isCovered && (
          <View aria-hidden style={[inputStyles.box, inputStyles.padded, styles.cover]}>
            <Text style={[layoutStyles.fill, textStyle]}>
              <MarkedText text={text} lowConfidenceIndexes={lowConfidenceIndexes} />
            </Text>
          </View>
        )}
      </View>
      <InlineAlert tone="danger" message={error?.message} style={styles.error} />
    </>
  );
}

const styles = StyleSheet.create({
  identifier: { fontFamily: getFontFamily(700), letterSpacing: 1 },
  coveredInput: { position: 'absolute', inset: 0, justifyContent: 'center' },
  cover: { pointerEvents: 'none' },
  error: { marginTop: spacing.sm },
});
