import { FIELD_DELIMITER, parseSearchTerms } from './searchText';

export interface Searchable {
  searchText: string;
}

/** Orders `matches`: a field equal to `phrase`, then a field containing it, then the rest. */
function rankMatches<Item extends Searchable>(matches: readonly Item[], phrase: string): Item[] {
  const delimitedPhrase = FIELD_DELIMITER + phrase + FIELD_DELIMITER;
  const exactMatches: Item[] = [];
  const phraseMatches: Item[] = [];
  const otherMatches: Item[] = [];
  for (const match of matches) {
    if (!match.searchText.includes(phrase)) {
      otherMatches.push(match);
    } else if (match.searchText.includes(delimitedPhrase)) {
      exactMatches.push(match);
    } else {
      phraseMatches.push(match);
    }
  }
  return exactMatches.concat(phraseMatches, otherMatches);
}

/**
 * Returns the items that match every word of `query`, closest matches first and otherwise in the
 * order of `items`. A blank `query` returns `items`.
 */
export function searchItems<Item extends Searchable>(
  items: readonly Item[],
  query: string,
): readonly Item[] {
  if (query.trim() === '') {
    return items;
  }
  const terms = parseSearchTerms(query);
  if (terms.length === 0) {
    return [];
  }
  let matches = items;
  for (const term of terms) {
    matches = matches.filter((item) => item.searchText.includes(term));
  }
  return rankMatches(matches, terms.join(''));
}
