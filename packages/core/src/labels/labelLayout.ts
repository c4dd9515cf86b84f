import type { LabelPreset } from './presets';

export const LABEL_LINE_HEIGHT = 1.2;

const MAX_QR_WIDTH_FRACTION = 0.47;
const PADDING = 6;
const GAP = 2;
const HINT_FONT_SIZE = 6.5;
const MIN_NAME_FONT_SIZE = 9;
const NAME_LINE_WIDTH_IN_EM = 14;
const MAX_NAME_LINE_COUNT = 3;
/** Gives nearly all generated tags the same font size. */
const DEFAULT_TAG_WIDTH_IN_EM = 7.75;
const MIN_SINGLE_LINE_TAG_FONT_SIZE = 8;
const FONT_SIZE_STEP = 0.25;
const WIDE_CHARACTER = /[MWmw@%\u0080-\u{10ffff}]/u;

/** The inside of one label, in points. The text is to the right of the code. */
export interface LabelLayout {
  /** Includes the quiet zone. */
  qrSize: number;
  textWidth: number;
  gap: number;
  tagFontSize: number;
  nameFontSize: number;
  nameLineCount: number;
  hintFontSize: number;
}

/** An upper bound in em. Text cannot be measured before the print engine has it. */
function estimateTextWidth(text: string): number {
  return [...text].reduce((sum, character) => sum + (WIDE_CHARACTER.test(character) ? 1 : 0.75), 0);
}

function estimateLineCount(widthInEm: number, fontSize: number, lineWidth: number): number {
  const lineWidthInEm = lineWidth / fontSize;
  // A wrapped line can leave almost one character unused.
  return widthInEm <= lineWidthInEm ? 1 : Math.ceil(widthInEm / (lineWidthInEm - 1));
}

/** A long tag shrinks and wraps, and is never cut. The name gets the lines that remain. */
export function getLabelLayout({ labelWidth, labelHeight }: LabelPreset, tag: string): LabelLayout {
  const qrSize = Math.min(labelHeight, labelWidth * MAX_QR_WIDTH_FRACTION);
  const textWidth = labelWidth - qrSize - PADDING;
  const nameFontSize = Math.max(MIN_NAME_FONT_SIZE, Math.round(textWidth / NAME_LINE_WIDTH_IN_EM));
  const nameLineHeight = nameFontSize * LABEL_LINE_HEIGHT;
  const textHeight = labelHeight - 2 * (PADDING + GAP) - HINT_FONT_SIZE * LABEL_LINE_HEIGHT;

  const tagWidthInEm = estimateTextWidth(tag);
  const getTagHeight = (fontSize: number): number =>
    estimateLineCount(tagWidthInEm, fontSize, textWidth) * fontSize * LABEL_LINE_HEIGHT;
  const singleLineFontSize = Math.floor(
    textWidth / Math.max(tagWidthInEm, DEFAULT_TAG_WIDTH_IN_EM),
  );
  let tagFontSize = Math.max(singleLineFontSize, MIN_SINGLE_LINE_TAG_FONT_SIZE);
  while (getTagHeight(tagFontSize) > textHeight - nameLineHeight) {
    tagFontSize -= FONT_SIZE_STEP;
  }

  const freeLineCount = Math.floor((textHeight - getTagHeight(tagFontSize)) / nameLineHeight);
  return {
    qrSize,
    textWidth,
    gap: GAP,
    tagFontSize,
    nameFontSize,
    nameLineCount: Math.min(freeLineCount, MAX_NAME_LINE_COUNT),
    hintFontSize: HINT_FONT_SIZE,
  };
}
