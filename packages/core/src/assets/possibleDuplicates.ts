import type { Asset } from '../api/records';
import { normalizeText } from '../search/normalizeText';

export type DuplicateCandidate = Pick<Asset, 'id' | 'brand' | 'serialNumber' | 'tag'>;

export interface PossibleDuplicate<Match> {
  asset: Match;
  matchingKey: 'serialNumber' | 'tag';
}

/** What people enter when a plate has no number, normalised. */
const PLACEHOLDER_PATTERN =
  /^(0*|x+|na|nd|sn|ka|nil|none|null|tbc|tbd|unknown|unreadable|illegible|missing|notavailable|notapplicable|noserial|unbekannt)$/;

/** Returns `identifier` normalised, or an empty string when it identifies nothing. */
export function normalizeIdentifier(identifier: string | null): string {
  const normalizedIdentifier = normalizeText(identifier ?? '');
  return PLACEHOLDER_PATTERN.test(normalizedIdentifier) ? '' : normalizedIdentifier;
}

/** A missing brand may be any brand, and `Siemens` may be `Siemens AG`. */
function areBrandsCompatible(first: string, second: string): boolean {
  return first.startsWith(second) || second.startsWith(first);
}

/** Returns the other assets that have the tag of `candidate`, or its serial number and brand. */
export function findPossibleDuplicates<Match extends DuplicateCandidate>(
  candidate: DuplicateCandidate,
  assets: readonly Match[],
): PossibleDuplicate<Match>[] {
  const serialNumber = normalizeIdentifier(candidate.serialNumber);
  const brand = normalizeIdentifier(candidate.brand);
  const tag = normalizeIdentifier(candidate.tag);

  return assets.flatMap((asset): PossibleDuplicate<Match>[] => {
    if (asset.id === candidate.id) return [];
    const hasSameSerialNumber =
      serialNumber !== '' &&
      normalizeIdentifier(asset.serialNumber) === serialNumber &&
      areBrandsCompatible(normalizeIdentifier(asset.brand), brand);
    if (hasSameSerialNumber) return [{ asset, matchingKey: 'serialNumber' }];
    const hasSameTag = tag !== '' && normalizeIdentifier(asset.tag) === tag;
    return hasSameTag ? [{ asset, matchingKey: 'tag' }] : [];
  });
}
