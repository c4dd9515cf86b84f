import { getCurrentRecord } from '@platemark/core/api/apiError';
import type { Collection, RecordsByCollection } from '@platemark/core/api/records';
import { putRecord } from '@platemark/core/api/recordWrites';
import { mergeVersions } from '@platemark/core/conflicts/merge';
import { getConflictOutcome } from '@platemark/core/conflicts/outcome';

import { apiClient } from './apiClient';

export interface RecordEdit<Item> {
  /** The record that the form opened with. */
  base: Item;
  local: Item;
}

/**
 * Stores an edit. A stale one is merged into the server's version, and rejects with the 409 only if
 * the user has to choose. `inputFields` are sent with the record without being part of it.
 */
export async function saveRecord<C extends Collection>(
  collection: C,
  { base, local }: RecordEdit<RecordsByCollection[C]>,
  inputFields: object = {},
): Promise<RecordsByCollection[C]> {
  try {
    return await putRecord(apiClient, collection, { ...local, ...inputFields });
  } catch (error) {
    const server = getCurrentRecord<RecordsByCollection[C]>(error);
    if (!server) throw error;
    const versions = { base, local, server };
    if (getConflictOutcome(collection, versions) === 'needsChoice') throw error;
    const mergedEdit = { base: server, local: mergeVersions(collection, versions) };
    return saveRecord(collection, mergedEdit, inputFields);
  }
}

/** A form keeps one `id`, so that a retry after a lost response creates no second record. */
export function createRecord<C extends Collection>(
  collection: C,
  id: string,
  fields: object,
): Promise<RecordsByCollection[C]> {
  return putRecord(apiClient, collection, { ...fields, id, version: 0 }, { idempotencyKey: id });
}
