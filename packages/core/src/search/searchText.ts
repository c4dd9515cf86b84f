import { normalizeText } from './normalizeText';

const SEARCH_FIELDS = ['name', 'brand', 'model', 'serialNumber', 'tag', 'barcode'] as const;

export type SearchField = (typeof SEARCH_FIELDS)[number];

export type SearchFieldValues = Record<SearchField, string | null>;

/** No term contains this character, so a match never spans two fields. */
export const FIELD_DELIMITER = ' ';

/** Builds the text that queries are matched against: each normalised field between delimiters. */
export function buildSearchText(asset: SearchFieldValues): string {
  const normalizedValues = SEARCH_FIELDS.map((field) => normalizeText(asset[field] ?? ''));
  return ['', ...normalizedValues, ''].join(FIELD_DELIMITER);
}

/** Splits `query` into normalised words. A word of separators alone yields no term. */
export function parseSearchTerms(query: string): string[] {
  return query
    .split(/\s+/)
    .map(normalizeText)
    .filter((term) => term !== '');
}

/** An empty `terms` matches nothing, because it comes from a query such as `%`. */
export function matchesAllTerms(searchText: string, terms: readonly string[]): boolean {
  return terms.length > 0 && terms.every((term) => searchText.includes(term));
}
