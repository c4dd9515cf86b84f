import { type FieldChoices, mergeVersions } from '@platemark/core/conflicts/merge';

import { type Conflict, getConflict } from '../queries/conflicts';
import type { WorkspaceStore } from '../workspaceStore';
import { discardOperations } from './discard';
import { replaceOperations } from './replaceOperations';

function replaceConflict(
  store: WorkspaceStore,
  { collection, server }: Conflict,
  choices: FieldChoices,
  deletedAt: string | null,
): Promise<void> {
  return store.runTransaction((transaction) => {
    const current = getConflict(store, server.id);
    if (current) {
      // The base is the version that the user saw, so a later one causes another conflict.
      const record = { ...mergeVersions(collection, { ...current, server }, choices), deletedAt };
      replaceOperations(store, transaction, current.operation, { base: server, record });
    }
  });
}

/** Keeps the record with the chosen values, restoring it if either side deleted it. */
export function keepMergedRecord(
  store: WorkspaceStore,
  conflict: Conflict,
  choices: FieldChoices,
): Promise<void> {
  return replaceConflict(store, conflict, choices, null);
}

/** Resolves a conflict between an edit and a deletion in favour of the deletion. */
export function acceptDeletion(store: WorkspaceStore, conflict: Conflict): Promise<void> {
  return conflict.server.deletedAt
    ? discardOperations(store, [conflict.operation], 'deleted')
    : replaceConflict(store, conflict, {}, store.getTimestamp());
}
