import type { Collection } from '../api/records';
import { listMergeFields, type MergeField } from './mergeFields';

export type Side = 'local' | 'server';

export interface RecordVersions<Item extends object> {
  /** The common ancestor, or null if both sides created the record. */
  base: Item | null;
  local: Item;
  server: Item;
}

export interface FieldDifference {
  /** See `MergeField.key`. */
  key: string;
  changedOn: Side | 'both';
}

/** The side to keep, by `FieldDifference.key`. */
export type FieldChoices = Partial<Record<string, Side>>;

function listDifferingFields<Item extends object>(
  collection: Collection,
  first: Item,
  second: Item,
): MergeField[] {
  return listMergeFields(collection, [first, second]).filter(
    (field) => !field.isEqual(first, second),
  );
}

function getChangedSide(
  field: MergeField,
  { base, local, server }: RecordVersions<object>,
): FieldDifference['changedOn'] {
  if (base && field.isEqual(base, local)) {
    return 'server';
  }
  return base && field.isEqual(base, server) ? 'local' : 'both';
}

/** Returns the keys of the fields whose values differ between `first` and `second`. */
export function listChangedKeys<Item extends object>(
  collection: Collection,
  first: Item,
  second: Item,
): string[] {
  return listDifferingFields(collection, first, second).map(({ key }) => key);
}

/** Returns the fields in which `local` and `server` differ, and which side changed each. */
export function compareVersions<Item extends object>(
  collection: Collection,
  versions: RecordVersions<Item>,
): FieldDifference[] {
  return listDifferingFields(collection, versions.local, versions.server).map((field) => ({
    key: field.key,
    changedOn: getChangedSide(field, versions),
  }));
}

/**
 * Returns `server` with the local changes applied. A field without an entry in `choices` keeps the
 * side that changed it, and the local value if both did.
 */
export function mergeVersions<Item extends object>(
  collection: Collection,
  versions: RecordVersions<Item>,
  choices: FieldChoices = {},
): Item {
  return listDifferingFields(collection, versions.local, versions.server)
    .filter((field) => (choices[field.key] ?? getChangedSide(field, versions)) !== 'server')
    .reduce(
      (merged, field) => ({ ...merged, ...field.getPatch(versions.local, merged) }),
      versions.server,
    );
}
