import type { Proposal } from '../api/records';
import type { AssetField } from '../fields/assetFields';
import {
  type FieldFormContext,
  type FieldTexts,
  getFieldTexts,
  getStoredText,
  getTrimmedText,
} from '../fields/fieldTexts';
import { formatNumberText } from '../fields/numberText';

/** A proposal below this confidence must be confirmed or edited before the asset is saved. */
const CONFIDENCE_THRESHOLD = 0.6;

export interface ReviewField {
  field: AssetField;
  proposal: Proposal | undefined;
  storedText: string;
  /** Empty without a proposal. */
  proposedText: string;
  isFlagged: boolean;
  /** The proposal differs from a value that the asset already has. */
  isReplacement: boolean;
}

/** The text that the user confirmed, by field id. It counts only while the input still holds it. */
export type Confirmations = FieldTexts;

/** What the user has done in Review, apart from typing. */
export interface ReviewProgress {
  /** From the lines that the user chose on the photo. */
  lineProposals: Proposal[];
  confirmations: Confirmations;
}

export function hasLowConfidence({ confidence }: Pick<Proposal, 'confidence'>): boolean {
  return confidence < CONFIDENCE_THRESHOLD;
}

export function getProposedText(
  proposal: Proposal,
  field: AssetField,
  decimalSeparator: string,
): string {
  const text = proposal.value.trim();
  const isPlainNumber = field.kind === 'number' && /^-?\d+\.\d+$/.test(text);
  return isPlainNumber ? formatNumberText(Number(text), decimalSeparator) : text;
}

/** Pairs each field with its proposal. Of several proposals for one key, the last one counts. */
export function createReviewFields(
  proposals: readonly Proposal[],
  context: FieldFormContext,
): ReviewField[] {
  const proposalsByKey = new Map(proposals.map((proposal) => [proposal.key, proposal]));
  return context.fields.map((field) => {
    const proposal = proposalsByKey.get(field.key);
    const storedText = getStoredText(field, context);
    const proposedText = proposal ? getProposedText(proposal, field, context.decimalSeparator) : '';
    return {
      field,
      proposal,
      storedText,
      proposedText,
      isFlagged: proposal !== undefined && hasLowConfidence(proposal),
      isReplacement: proposal !== undefined && storedText !== '' && storedText !== proposedText,
    };
  });
}

/** Returns the texts that Review opens with: a proposal fills only an empty field. */
export function getInitialReviewTexts(
  reviewFields: readonly ReviewField[],
  { asset, decimalSeparator }: FieldFormContext,
): FieldTexts {
  const texts = getFieldTexts(asset, decimalSeparator);
  for (const { field, storedText, proposedText } of reviewFields) {
    texts[field.id] = storedText || proposedText;
  }
  return texts;
}

/** Whether a flagged field is neither confirmed nor edited. Choosing old or new is not an edit. */
export function needsConfirmation(
  { field, isFlagged, isReplacement, storedText, proposedText }: ReviewField,
  texts: FieldTexts,
  confirmations: Confirmations,
): boolean {
  const text = getTrimmedText(texts, field);
  const isUnedited = text === proposedText || (isReplacement && text === storedText);
  return isFlagged && isUnedited && confirmations[field.id] !== text;
}

export interface ReviewSections {
  flagged: ReviewField[];
  replacements: ReviewField[];
  others: ReviewField[];
}

/** Splits the fields into the sections of Review, most urgent first. */
export function groupReviewFields(reviewFields: readonly ReviewField[]): ReviewSections {
  const flagged = reviewFields.filter(({ isFlagged }) => isFlagged);
  const unflagged = reviewFields.filter(({ isFlagged }) => !isFlagged);
  return {
    flagged: [
      ...flagged.filter(({ field }) => field.id === 'serialNumber'),
      ...flagged.filter(({ field }) => field.id !== 'serialNumber'),
    ],
    replacements: unflagged.filter(({ isReplacement }) => isReplacement),
    others: unflagged.filter(({ isReplacement }) => !isReplacement),
  };
}
