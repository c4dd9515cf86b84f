import type { AssetField } from '@platemark/core/fields/assetFields';
import type { ReviewField } from '@platemark/core/review/reviewFields';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';

import { AssetFieldInput } from '@/components/asset-form/AssetFieldInput';
import { FieldGrid, MAX_HALF_WIDTH_LENGTH } from '@/components/asset-form/FieldGrid';
import { reviewStrings } from '@/i18n/review';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { SectionHeading } from '@/ui/SectionHeading';

import { ProposalCard } from './ProposalCard';
import type { Review } from './useReview';

interface ReviewFieldsProps {
  review: Review;
  /** Undefined when no line was recognised. */
  onPickLine: ((field: AssetField) => void) | undefined;
}

/** Flagged fields first, then those that differ from the stored value, then the rest. */
export function ReviewFields({ review, onPickLine }: ReviewFieldsProps): ReactNode {
  const { form, sections } = review;
  const reviewFieldsById = new Map(
    review.reviewFields.map((reviewField) => [reviewField.field.id, reviewField]),
  );

  function needsCard(field: AssetField): boolean {
    const reviewField = reviewFieldsById.get(field.id);
    return !!reviewField && (reviewField.isFlagged || reviewField.isReplacement);
  }

  function needsFullWidth(field: AssetField): boolean {
    const { storedText, proposedText = '' } = reviewFieldsById.get(field.id) ?? {};
    return needsCard(field) || (storedText || proposedText).length > MAX_HALF_WIDTH_LENGTH;
  }

  function renderField(field: AssetField): ReactNode {
    const reviewField = reviewFieldsById.get(field.id);
    const source = reviewField?.proposal?.source;
    const lineButton = onPickLine && field.id !== 'description' && (
      <IconButton
        icon={ScanText}
        label={reviewStrings.linePicker.open(field.label)}
        onPress={() => onPickLine(field)}
      />
    );
    if (reviewField && needsCard(field)) {
      return <ProposalCard review={review} reviewField={reviewField} lineButton={lineButton} />;
    }
    const isAsRead = !field.isCustom && form.texts[field.id] === reviewField?.proposedText;
    const labelNote = source && isAsRead ? reviewStrings.source(source.slot) : undefined;
    return (
      <AssetFieldInput form={form} field={field} labelNote={labelNote} trailing={lineButton} />
    );
  }

  function renderSection(section: ReviewField[]): ReactNode {
    return (
      <FieldGrid
        fields={section.map(({ field }) => field)}
        renderField={renderField}
        needsFullWidth={needsFullWidth}
      />
    );
  }

  function acceptReplacements(): void {
    sections.replacements.forEach(({ field }) =>
      form.setText(field.id, reviewFieldsById.get(field.id)?.proposedText ?? ''),
    );
  }

  return (
    <>
      {renderSection(sections.flagged)}
      {sections.replacements.length > 0 && (
        <>
          <SectionHeading
            title={reviewStrings.changes.heading}
            count={sections.replacements.length}
            action={
              sections.replacements.length > 1 && (
                <Button
                  label={reviewStrings.changes.useAll}
                  variant="text"
                  isCompact
                  onPress={acceptReplacements}
                />
              )
            }
          />
          {renderSection(sections.replacements)}
          <SectionHeading title={reviewStrings.changes.otherHeading} />
        </>
      )}
      {renderSection(sections.others)}
    </>
  );
}
