import type { Asset } from '../api/records';
import { normalizeText } from '../search/normalizeText';
import { FIELD_DELIMITER } from '../search/searchText';

const CODE_FIELDS = ['tag', 'barcode', 'serialNumber'] as const;

type CodedAsset = Pick<Asset, (typeof CODE_FIELDS)[number]> & { searchText: string };

/** Returns the normalised forms that `code` can stand for, the exact one first. */
export function listCodeVariants(code: string): string[] {
  const term = normalizeText(code);
  // Scanners disagree on whether a UPC-A code is an EAN-13 code with a leading zero.
  if (/^\d{12}$/.test(term)) return [term, `0${term}`];
  if (/^0\d{12}$/.test(term)) return [term, term.slice(1)];
  // A generated tag is Crockford base32, which reads O as 0, and I and L as 1.
  if (term.length === 8) return [...new Set([term, term.replace(/o/g, '0').replace(/[il]/g, '1')])];
  return term === '' ? [] : [term];
}

/** Returns the assets whose whole tag, barcode or serial number is `code`. */
export function findAssetsByCode<T extends CodedAsset>(assets: readonly T[], code: string): T[] {
  for (const term of listCodeVariants(code)) {
    const delimitedTerm = FIELD_DELIMITER + term + FIELD_DELIMITER;
    const matches = assets.filter(
      (asset) =>
        asset.searchText.includes(delimitedTerm) &&
        CODE_FIELDS.some((field) => normalizeText(asset[field] ?? '') === term),
    );
    if (matches.length > 0) return matches;
  }
  return [];
}
