import type { Asset } from '@platemark/core/api/records';
import { findPhoto } from '@platemark/core/assets/photos';
import { getTrimmedText } from '@platemark/core/fields/fieldTexts';
import { joinDetails } from '@platemark/core/format/details';
import { layOutLineCrop } from '@platemark/core/review/geometry';
import type { ReviewField } from '@platemark/core/review/reviewFields';
import { splitByConfidence } from '@platemark/core/review/textSegments';
import type { ReviewForm } from '@platemark/core/review/useReviewForm';
import { Check, CircleCheck, TriangleAlert } from 'lucide-react';
import { useState, type KeyboardEvent, type ReactNode } from 'react';

import { AssetFieldInput } from '../../components/asset-form/AssetFieldInput';
import { reviewStrings as strings } from '../../i18n/review';
import { Button } from '../../ui/Button';
import { OptionGroup } from '../../ui/Choices';
import { PhotoCanvas } from './PhotoCanvas';
import styles from './ProposalCard.module.css';

interface ProposalCardProps {
  review: ReviewForm<Asset>;
  reviewField: ReviewField;
  lineButton: ReactNode;
  onConfirm(): void;
}

/** A proposal that needs a decision, because it is doubtful or differs from the stored value. */
export function ProposalCard(props: ProposalCardProps): ReactNode {
  const { review, reviewField, onConfirm } = props;
  const { field, proposal, storedText, proposedText, isReplacement } = reviewField;
  const isUnconfirmed = review.unconfirmedFields.includes(reviewField);
  const source = proposal?.source;
  const photo = source && findPhoto(review.form.context.asset.photos, source.slot);

  return (
    <div className={isUnconfirmed ? styles.unconfirmedCard : styles.card}>
      <CardTitle reviewField={reviewField} isUnconfirmed={isUnconfirmed} />
      {photo && (
        <div role="img" aria-label={strings.crop(field.label)} className={styles.crop}>
          <PhotoCanvas
            photo={photo}
            layOutPhoto={(viewport) => layOutLineCrop(source.boundingPolygon, photo, viewport)}
          />
        </div>
      )}
      {isReplacement && (
        <OptionGroup
          label={strings.changes.choice(field.label)}
          isLabelHidden
          options={[
            { value: storedText, label: storedText, description: strings.changes.current },
            { value: proposedText, label: proposedText, description: strings.changes.proposed },
          ]}
          value={getTrimmedText(review.form.texts, field)}
          onChange={(text) => review.form.setText(field.id, text)}
        />
      )}
      <div className={styles.inputRow}>
        <MarkedInput {...props} isUnconfirmed={isUnconfirmed} />
        {isUnconfirmed && (
          <Button icon={Check} aria-label={strings.confirmField(field.label)} onClick={onConfirm}>
            {strings.confirm}
          </Button>
        )}
      </div>
    </div>
  );
}

function CardTitle({
  reviewField: { field, isFlagged },
  isUnconfirmed,
}: {
  reviewField: ReviewField;
  isUnconfirmed: boolean;
}): ReactNode {
  if (!isFlagged) return <p className={styles.title}>{field.label}</p>;
  return (
    <p role="status" className={isUnconfirmed ? styles.warningTitle : styles.checkedTitle}>
      {isUnconfirmed ? <TriangleAlert size={18} /> : <CircleCheck size={18} />}
      {isUnconfirmed ? strings.check(field.label) : strings.checked(field.label)}
    </p>
  );
}

/** An input cannot style single characters, so a copy of its text lies over it with the marks. */
function MarkedInput({
  review: { form },
  reviewField: { field, proposal },
  lineButton,
  isUnconfirmed,
  onConfirm,
}: ProposalCardProps & { isUnconfirmed: boolean }): ReactNode {
  const [scrollLeft, setScrollLeft] = useState(0);
  const isAsRead = isUnconfirmed && proposal && form.texts[field.id] === proposal.value;
  const segments = isAsRead ? splitByConfidence(proposal.value, proposal.lowConfidenceIndexes) : [];
  const uncertainTexts = segments.filter(({ isUncertain }) => isUncertain).map(({ text }) => text);
  const hint = joinDetails(
    uncertainTexts.length > 0 && strings.uncertainCharacters(uncertainTexts),
    strings.enterHint,
  );

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    onConfirm();
  }

  return (
    <div className={field.isIdentifier ? styles.identifierInput : styles.input}>
      <AssetFieldInput
        form={form}
        field={field}
        isLabelHidden
        hint={isUnconfirmed ? hint : undefined}
        data-unconfirmed={isUnconfirmed}
        onKeyDown={handleKeyDown}
        onScroll={(event) => setScrollLeft(event.currentTarget.scrollLeft)}
        trailing={
          <>
            <span aria-hidden className={styles.marks} style={{ textIndent: -scrollLeft }}>
              {segments.map(({ text, isUncertain }, index) =>
                isUncertain ? <mark key={index}>{text}</mark> : text,
              )}
            </span>
            {lineButton}
          </>
        }
      />
    </div>
  );
}
