import type { Proposal, TextLine } from '../api/records';
import type { AssetField } from '../fields/assetFields';
import { hasLowConfidence } from './reviewFields';

/** A caption in any language that ends in the line's only colon. */
const COLON_CAPTION_PATTERN = /^[^:\d][^:]*:\s*(?=[^:]+$)/;
/** A common caption that is set off from its value without a colon. */
const WORD_CAPTION_PATTERN =
  /^(?:(?:seria[l1]|ser|mode[l1]|mod|type?|fabr|[smp]\/n|sn)(?:[\s.-]*(?:number|no|nr))?|no|nr)[\s.#]+(?=\w)/i;
const NUMBER_PATTERN = /-?\d+(?:[.,]\d+)*/;

function extractValue(text: string, field: AssetField): { value: string; offset: number } {
  if (field.id === 'name' || field.id === 'description') return { value: text, offset: 0 };
  const [caption = ''] = COLON_CAPTION_PATTERN.exec(text) ?? WORD_CAPTION_PATTERN.exec(text) ?? [];
  const value = text.slice(caption.length);
  const numberMatch = field.kind === 'number' ? NUMBER_PATTERN.exec(value) : null;
  return numberMatch
    ? { value: numberMatch[0], offset: caption.length + numberMatch.index }
    : { value, offset: caption.length };
}

/**
 * Returns the proposal for filling `field` from a line that the user chose, without its caption.
 * The choice settles which line is meant, not how it reads: uncertain characters still flag it.
 */
export function createLineProposal(line: TextLine, field: AssetField): Proposal {
  const { value, offset } = extractValue(line.text, field);
  const startIndex = [...line.text.slice(0, offset)].length;
  const lowConfidenceIndexes = line.lowConfidenceIndexes
    .map((index) => index - startIndex)
    .filter((index) => index >= 0 && index < [...value].length);
  const isUncertain =
    line.lowConfidenceIndexes.length > 0 ? lowConfidenceIndexes.length > 0 : hasLowConfidence(line);
  // A line is a single reading, without the analyzer's checks for confusable glyphs such as O and 0.
  const isUnverifiedIdentifier = field.id === 'serialNumber' || field.id === 'barcode';
  return {
    key: field.key,
    value,
    confidence: isUncertain || isUnverifiedIdentifier ? 0 : 1,
    source: { slot: line.slot, boundingPolygon: line.boundingPolygon },
    lowConfidenceIndexes,
  };
}
