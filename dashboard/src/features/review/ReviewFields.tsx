import type { Asset } from '@platemark/core/api/records';
import type { AssetField } from '@platemark/core/fields/assetFields';
import type { ReviewField } from '@platemark/core/review/reviewFields';
import type { ReviewForm } from '@platemark/core/review/useReviewForm';
import { ScanText } from 'lucide-react';
import type { ReactNode } from 'react';

import { AssetFieldInput } from '../../components/asset-form/AssetFieldInput';
import { reviewStrings as strings } from '../../i18n/review';
import { Button, IconButton } from '../../ui/Button';
import layout from '../../ui/layout.module.css';
import { ProposalCard } from './ProposalCard';
import styles from './Review.module.css';

interface ReviewFieldsProps {
  review: ReviewForm<Asset>;
  onConfirm(field: AssetField): void;
  /** Undefined when no line was recognised. */
  onPickLine: ((field: AssetField) => void) | undefined;
}

/** Flagged fields come first, then those that differ from the stored value, then the rest. */
export function ReviewFields(props: ReviewFieldsProps): ReactNode {
  const { form, sections, reviewFields } = props.review;
  const listCurrentFields = (section: ReviewField[]): ReviewField[] =>
    section.flatMap(({ field }) => reviewFields.find((each) => each.field.id === field.id) ?? []);
  const replacements = listCurrentFields(sections.replacements);
  const renderField = (reviewField: ReviewField): ReactNode => (
    <FieldCell key={reviewField.field.id} {...props} reviewField={reviewField} />
  );

  return (
    <>
      {listCurrentFields(sections.flagged).map(renderField)}
      {replacements.length > 0 && (
        <>
          <div className={layout.spreadRow}>
            <h2 className={styles.sectionTitle}>{strings.changes.heading}</h2>
            <Button
              onClick={() =>
                replacements.forEach(({ field, proposedText }) =>
                  form.setText(field.id, proposedText),
                )
              }
            >
              {strings.changes.useAll}
            </Button>
          </div>
          {replacements.map(renderField)}
          <h2 className={styles.sectionTitle}>{strings.changes.otherHeading}</h2>
        </>
      )}
      <div className={layout.fieldGrid}>{listCurrentFields(sections.others).map(renderField)}</div>
    </>
  );
}

function FieldCell({
  review,
  reviewField,
  onConfirm,
  onPickLine,
}: ReviewFieldsProps & { reviewField: ReviewField }): ReactNode {
  const { field, proposal, proposedText, isFlagged, isReplacement } = reviewField;
  const isSingleLine =
    (field.kind === 'text' || field.kind === 'number') && field.id !== 'description';
  const lineButton = onPickLine && isSingleLine && (
    <IconButton
      icon={ScanText}
      label={strings.linePicker.open(field.label)}
      onClick={() => onPickLine(field)}
    />
  );

  if (isFlagged || isReplacement) {
    return (
      <ProposalCard
        review={review}
        reviewField={reviewField}
        lineButton={lineButton}
        onConfirm={() => onConfirm(field)}
      />
    );
  }
  const isAsRead = !field.isCustom && review.form.texts[field.id] === proposedText;
  return (
    <div className={field.isCustom ? undefined : layout.fullWidth}>
      <AssetFieldInput
        form={review.form}
        field={field}
        labelNote={isAsRead && proposal?.source ? strings.source(proposal.source.slot) : undefined}
        trailing={lineButton}
      />
    </div>
  );
}
