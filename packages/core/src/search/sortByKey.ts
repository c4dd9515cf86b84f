import { normalizeText } from './normalizeText';

export type SortDirection = 'ascending' | 'descending';

const DIGIT_SEQUENCE = /\d+/g;
const PADDED_DIGIT_COUNT = 10;

function padDigits(digits: string): string {
  return digits.padStart(PADDED_DIGIT_COUNT, '0');
}

/** Builds a key that ignores case and accents and sorts `Pump 2` before `Pump 10`. */
export function buildNaturalSortKey(text: string): string {
  return normalizeText(text.replace(DIGIT_SEQUENCE, padDigits));
}

/**
 * Returns a stably sorted copy of `items`. Each key is computed once and compared by code unit,
 * because a collator call per comparison takes seconds for 50,000 items on Hermes.
 */
export function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  direction: SortDirection = 'ascending',
): Item[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((left, right) => {
      if (left.key < right.key) {
        return -sign;
      }
      return left.key === right.key ? 0 : sign;
    })
    .map((entry) => entry.item);
}

export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return sortByKey(items, ({ name }) => buildNaturalSortKey(name));
}
