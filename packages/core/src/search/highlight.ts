import { normalizeText } from './normalizeText';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const COMBINING_MARK = /\p{M}/u;

/** Returns one flag per element of `characters`: whether it lies inside a match of a term. */
function flagMatches(characters: readonly string[], terms: readonly string[]): boolean[] {
  const normalizedCharacters = characters.map(normalizeText);
  const normalizedText = normalizedCharacters.join('');
  const sourceIndexes = normalizedCharacters.flatMap((normalized, index) =>
    Array<number>(normalized.length).fill(index),
  );
  const flags = characters.map(() => false);
  for (const term of terms) {
    let start = normalizedText.indexOf(term);
    while (start !== -1) {
      const lastIndex = sourceIndexes[start + term.length - 1] ?? 0;
      flags.fill(true, sourceIndexes[start], lastIndex + 1);
      start = normalizedText.indexOf(term, start + term.length);
    }
  }
  return flags;
}

/** Splits `text` into the runs that match one of `terms` (see `parseSearchTerms`) and the rest. */
export function splitByMatches(text: string, terms: readonly string[]): TextSegment[] {
  const normalizedText = terms.length === 0 ? '' : normalizeText(text);
  const matchingTerms = terms.filter((term) => term !== '' && normalizedText.includes(term));
  if (matchingTerms.length === 0) {
    return [{ text, isMatch: false }];
  }

  const characters = Array.from(text);
  const flags = flagMatches(characters, matchingTerms);
  const segments: TextSegment[] = [];
  characters.forEach((character, index) => {
    const isMatch = flags[index] === true;
    const segment = segments.at(-1);
    // A combining mark stays with its letter, or it would be drawn on its own.
    if (segment && (segment.isMatch === isMatch || COMBINING_MARK.test(character))) {
      segment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
  });
  return segments;
}
