import { findPhoto } from '@platemark/core/assets/photos';
import { getTrimmedText } from '@platemark/core/fields/fieldTexts';
import type { ReviewField } from '@platemark/core/review/reviewFields';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AssetFieldInput } from '@/components/asset-form/AssetFieldInput';
import { isScannableField, ScanFieldButton } from '@/components/asset-form/ScanFieldButton';
import { reviewStrings } from '@/i18n/review';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFontScale } from '@/ui/fontScaling';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { createThemedStyles, sizes, spacing, useIsLargeText } from '@/ui/theme';

import { MarkedInput } from './MarkedInput';
import { SourceCrop } from './SourceCrop';
import type { Review } from './useReview';
import { ValueChoice } from './ValueChoice';

/** Confirm moves below the input when the value, at this width per character, would not fit. */
const CHARACTER_WIDTH = 12;
const INPUT_PADDING_WIDTH = 30;

interface ProposalCardProps {
  review: Review;
  reviewField: ReviewField;
  lineButton: ReactNode;
}

/** A proposal that needs a decision: it is doubtful, or differs from the stored value, or both. */
export function ProposalCard({ review, reviewField, lineButton }: ProposalCardProps): ReactNode {
  const styles = useStyles();
  const fontScale = useFontScale();
  const { form } = review;
  const { field, proposal, proposedText, isReplacement } = reviewField;
  const isUnconfirmed = review.unconfirmedFields.includes(reviewField);
  const isTyped = field.kind === 'text' || field.kind === 'number';
  const source = proposal?.source;
  const photo = source && findPhoto(form.context.asset.photos, source.slot);
  const inputWidth = proposedText.length * CHARACTER_WIDTH * fontScale + INPUT_PADDING_WIDTH;
  const setText = (text: string): void => form.setText(field.id, text);

  return (
    <Card style={[styles.card, isUnconfirmed && styles.unconfirmed]}>
      <View style={styles.titleRow}>
        <CardTitle reviewField={reviewField} isUnconfirmed={isUnconfirmed} />
        <View style={styles.titleButtons}>
          {isScannableField(field) && <ScanFieldButton field={field} onScan={setText} />}
          {isTyped && lineButton}
        </View>
      </View>
      {photo && (
        <SourceCrop
          photo={photo}
          polygon={source.boundingPolygon}
          label={reviewStrings.crop(field.label)}
        />
      )}
      {isReplacement && (
        <ValueChoice
          reviewField={reviewField}
          text={getTrimmedText(form.texts, field)}
          onChange={setText}
        />
      )}
      <View style={styles.inputRow}>
        <View style={[styles.input, { flexBasis: isTyped ? inputWidth : '100%' }]}>
          {isTyped ? (
            <MarkedInput form={form} reviewField={reviewField} isMarked={isUnconfirmed} />
          ) : (
            <AssetFieldInput form={form} field={field} />
          )}
        </View>
        {isUnconfirmed && (
          <Button
            label={reviewStrings.confirm}
            aria-label={reviewStrings.confirmField(field.label)}
            icon={Check}
            variant="outlined"
            onPress={() => review.confirmField(field)}
            style={styles.confirmButton}
          />
        )}
      </View>
    </Card>
  );
}

interface CardTitleProps {
  reviewField: ReviewField;
  isUnconfirmed: boolean;
}

function CardTitle({
  reviewField: { field, isFlagged },
  isUnconfirmed,
}: CardTitleProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  if (isUnconfirmed) {
    return (
      <>
        {!isLargeText && <Icon icon={TriangleAlert} size={18} color="warning" />}
        <Text role="alert" variant="label" color="warning" style={styles.title}>
          {reviewStrings.shortCheck(field.label)}
        </Text>
      </>
    );
  }
  return (
    <>
      {isFlagged && <Icon icon={CircleCheck} size={18} color="success" />}
      <Text variant="label" color={isFlagged ? 'success' : 'textPrimary'} style={styles.title}>
        {isFlagged ? reviewStrings.checked(field.label) : field.label}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm, padding: spacing.md },
  unconfirmed: { borderColor: colors.warningBorder, backgroundColor: colors.warningBackground },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  titleButtons: { flexDirection: 'row', marginVertical: -10, marginRight: -10 },
  inputRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
  input: { flexGrow: 100, flexShrink: 1 },
  confirmButton: { flexGrow: 1, minHeight: sizes.field },
}));
