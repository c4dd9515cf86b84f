const NON_ASCII = /[\u0080-\uffff]/;
const NON_ALPHANUMERIC_ASCII = /[^a-z0-9]+/g;
const NON_ASCII_CHARACTER = /[\u0080-\u{10ffff}]/gu;
const ASCII_SEPARATOR = /[^a-z0-9\u0080-\uffff]+/g;
const LETTER_OR_NUMBER = /[\p{L}\p{N}]/u;

/** Letters that Unicode does not decompose, and what a keyboard without them types. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

function normalizeCharacter(character: string): string {
  return LETTER_REPLACEMENTS[character] ?? (LETTER_OR_NUMBER.test(character) ? character : '');
}

/** Reduces `text` to lower-case letters and numbers, without accents or separators. */
export function normalizeText(text: string): string {
  // On Hermes, `normalize` is a call into the platform, which ASCII text does not need.
  if (!NON_ASCII.test(text)) {
    return text.toLowerCase().replace(NON_ALPHANUMERIC_ASCII, '');
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ASCII_SEPARATOR, '')
    .replace(NON_ASCII_CHARACTER, normalizeCharacter);
}
