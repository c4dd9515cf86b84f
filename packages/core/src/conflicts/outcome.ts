import type { Collection, SyncedRecord } from '../api/records';
import { compareVersions, listChangedKeys, type RecordVersions } from './merge';

export type ConflictOutcome =
  /** Only the version number has changed on the server. */
  | 'unchanged'
  /** The server has already deleted or restored the record, as the local change does. */
  | 'applied'
  /** The local change can be applied to the server's version without asking. */
  | 'mergeable'
  | 'needsChoice';

type Deletable = Pick<SyncedRecord, 'deletedAt'>;

function isDeleted(record: Deletable | null): boolean {
  return Boolean(record?.deletedAt);
}

/**
 * Decides what follows a 409. For an asset that someone else has edited, the user is asked unless
 * both versions are equal. For other records, only when both sides changed the same field.
 */
export function getConflictOutcome(
  collection: Collection,
  versions: RecordVersions<Deletable>,
): ConflictOutcome {
  const { base, local, server } = versions;
  if (isDeleted(server) !== isDeleted(base)) {
    return isDeleted(server) === isDeleted(local) ? 'applied' : 'needsChoice';
  }
  if (isDeleted(server) && isDeleted(local)) {
    return 'needsChoice';
  }
  if (base && listChangedKeys(collection, base, server).length === 0) {
    return 'unchanged';
  }
  const needsChoice = compareVersions(collection, versions).some(
    ({ changedOn }) => collection === 'assets' || changedOn === 'both',
  );
  return needsChoice ? 'needsChoice' : 'mergeable';
}
