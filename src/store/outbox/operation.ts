import type { Collection, Problem } from '@platemark/core/api/records';

import type { LocalRecord } from '../localRecords';

/** A change that the server makes to other records while it applies an operation. */
export interface SideEffect {
  collection: Collection;
  recordIds: string[];
  patch: Record<string, string | null>;
}

export type OperationStatus =
  | 'pending'
  /** Every retry was used. */
  | 'failed'
  /** The server refused it for a reason that the user has to address. */
  | 'rejected'
  /** The server has another version, and the user has to choose. */
  | 'conflict'
  /** It uploads a record or an edit that a restored database lacks, if the user agrees. */
  | 'offered';

/** One write to the server. Saving an analysis requests it; saving a label creates or binds it. */
export interface Operation<C extends Collection = Collection> {
  /** Sent as the `Idempotency-Key`. */
  id: string;
  sequence: number;
  createdAt: string;
  action: 'save' | 'delete' | 'restore';
  collection: C;
  /** The record before the change, or null for a new one. */
  base: LocalRecord<C> | null;
  /** The record after the change. It keeps the version of `base`. */
  record: LocalRecord<C>;
  sideEffects: SideEffect[];
  status: OperationStatus;
  /**
   * After a database restore, `record` does not descend from `base`. Its version is then 0, so the
   * server answers 409.
   */
  isDiverged?: boolean;
  /** Why the status is `rejected`. */
  problem?: Pick<Problem, 'status'> & Partial<Pick<Problem, 'code' | 'field'>>;
}

export type NewOperation = Pick<Operation, 'action' | 'collection' | 'base' | 'record'> &
  Partial<Pick<Operation, 'sideEffects' | 'status' | 'isDiverged' | 'sequence' | 'createdAt'>>;

const REFERENCE_PROPERTIES = new Set([
  'inventoryId',
  'parentId',
  'folderId',
  'locationId',
  'typeId',
  'assetId',
  'auditId',
  'undoneObservationId',
]);

export function isOperationOn<C extends Collection>(
  operation: Operation,
  collection: C,
): operation is Operation & Operation<C> {
  return operation.collection === collection;
}

/** Returns the ids of the records that `operation` changes. */
export function listChangedIds({ record, sideEffects }: Operation): string[] {
  return [record.id].concat(...sideEffects.map(({ recordIds }) => recordIds));
}

/** Returns the ids of the records that must exist on the server before `operation` is sent. */
export function listReferencedIds({ record }: Operation): string[] {
  return Object.entries(record)
    .filter(([name, value]) => REFERENCE_PROPERTIES.has(name) && value !== null)
    .map(([, id]) => id);
}

/**
 * Returns the id of the record that the user acted on: for an analysis or a binding its asset, and
 * for a chunk its audit.
 */
export function getSubjectId(operation: Operation): string {
  if (isOperationOn(operation, 'analyses') || isOperationOn(operation, 'labels')) {
    return operation.record.assetId ?? operation.record.id;
  }
  return isOperationOn(operation, 'auditChunks') ? operation.record.auditId : operation.record.id;
}

/** Returns what a conflict compares both sides with. With null, every difference needs a choice. */
export function getCommonAncestor({ base, isDiverged }: Operation): LocalRecord | null {
  return isDiverged ? null : base;
}

export function getReviewedAnalysisId({ sideEffects }: Operation): string | undefined {
  return sideEffects.find(({ collection }) => collection === 'analyses')?.recordIds[0];
}

export function resetOperationStatus(operation: Operation): Operation {
  return { ...operation, status: 'pending', problem: undefined };
}
