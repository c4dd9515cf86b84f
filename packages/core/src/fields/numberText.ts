/** A double holds every decimal of this many significant digits exactly. */
const MAX_DIGIT_COUNT = 15;

const UNGROUPED_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERNS = {
  ',': /^-?[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d+)?$/,
  '.': /^-?[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/,
};

/** `decimalSeparator` decides only where both readings are valid, as in `1,500`. */
function removeGroupSeparators(text: string, decimalSeparator: string): string {
  if (UNGROUPED_PATTERN.test(text) && text.includes(decimalSeparator)) return text;
  const [groupSeparator] =
    Object.entries(GROUPED_PATTERNS).find(([, pattern]) => pattern.test(text)) ?? [];
  return groupSeparator ? text.replaceAll(groupSeparator, '') : text;
}

/**
 * Returns the number that `text` spells, or NaN. Both decimal separators are accepted, because a
 * phone's keypad may offer only the one that its region does not use.
 */
export function parseNumberText(text: string, decimalSeparator: string): number {
  const compactText = text
    .trim()
    .replace(/[\s'’](?=\d{3}(\D|$))/g, '')
    .replace('−', '-');
  const decimalText = removeGroupSeparators(compactText, decimalSeparator);
  const digitCount = decimalText.replace(/\D/g, '').replace(/^0+/, '').length;
  return UNGROUPED_PATTERN.test(decimalText) && digitCount <= MAX_DIGIT_COUNT
    ? Number(decimalText.replace(',', '.'))
    : NaN;
}

/** Returns `value` as editable text, without grouping. */
export function formatNumberText(value: number, decimalSeparator: string): string {
  return String(value).replace('.', decimalSeparator === ',' ? ',' : '.');
}
