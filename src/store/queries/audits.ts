import type { Audit, AuditObservation } from '@platemark/core/api/records';
import {
  type AuditEvaluation,
  evaluateAudit,
  indexLastObservations,
  listActiveObservations,
} from '@platemark/core/audits/evaluateAudit';
import { indexExpectedPaths } from '@platemark/core/audits/expectedList';
import { arePathsNested, type NodePath } from '@platemark/core/audits/nodePaths';

import type { WorkspaceStore } from '../workspaceStore';
import { getRecord, listAllRecords, listRecords } from './records';
import { listInventoryOperations } from './syncState';

// Chunks and observations load on demand, and these queries see only the loaded ones.

/** Returns the audits of an inventory, newest first. */
export function listAudits(store: WorkspaceStore, inventoryId: string): Audit[] {
  return [...listRecords(store, 'audits', inventoryId)].sort(
    (first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt),
  );
}

/** Returns the audits in progress that cover all or a part of `scopePath`, newest first. */
export function listOpenAudits(
  store: WorkspaceStore,
  inventoryId: string,
  scopePath: NodePath,
): Audit[] {
  return listAudits(store, inventoryId).filter(
    ({ finishedAt, nodePath }) => finishedAt === null && arePathsNested(nodePath, scopePath),
  );
}

/** Whether the server has the audit with its expected list and this device's observations. */
export function isAuditUploaded(store: WorkspaceStore, audit: Audit): boolean {
  return !listInventoryOperations(store, audit.inventoryId).some(
    ({ record }) => ('auditId' in record ? record.auditId : record.id) === audit.id,
  );
}

function getExpectedPaths(store: WorkspaceStore, audit: Audit): Map<string, NodePath> {
  return store.revisions.memoize(`expectedPaths/${audit.id}`, ['auditChunks'], () => {
    const chunks = listAllRecords(store, 'auditChunks', audit.inventoryId);
    return indexExpectedPaths(chunks.filter(({ auditId }) => auditId === audit.id));
  });
}

function listObservations(store: WorkspaceStore, audit: Audit): readonly AuditObservation[] {
  return store.revisions.memoize(`observations/${audit.id}`, ['auditObservations'], () =>
    listAllRecords(store, 'auditObservations', audit.inventoryId).filter(
      ({ auditId }) => auditId === audit.id,
    ),
  );
}

/** The cache appends its records and the outbox follows them, so a scan changes only the list's end. */
export function getAuditEvaluation(store: WorkspaceStore, audit: Audit): AuditEvaluation {
  return store.revisions.memoize<AuditEvaluation>(
    `auditEvaluation/${audit.id}`,
    ['auditChunks', 'auditObservations'],
    (previous) =>
      evaluateAudit(getExpectedPaths(store, audit), listObservations(store, audit), previous),
  );
}

/** Returns the observations of one asset or code that nobody has undone. */
export function listSubjectObservations(
  store: WorkspaceStore,
  audit: Audit,
  subjectKey: string,
): readonly AuditObservation[] {
  const { observationsBySubject } = getAuditEvaluation(store, audit);
  return listActiveObservations(observationsBySubject.get(subjectKey) ?? []);
}

/** Returns each asset's latest observation in any audit of the inventory, by asset id. */
export function getLastObservations(
  store: WorkspaceStore,
  inventoryId: string,
): ReadonlyMap<string, AuditObservation> {
  return store.revisions.memoize(
    `lastObservations/${inventoryId}`,
    ['inventories', 'audits', 'auditObservations'],
    () => {
      const audits = listRecords(store, 'audits', inventoryId);
      const observations = audits.flatMap((audit) => listObservations(store, audit));
      return indexLastObservations(listActiveObservations(observations));
    },
  );
}

/** Returns the present names of the path's folders and location, deleted ones included. */
export function getNodePathNames(store: WorkspaceStore, nodePath: NodePath): string[] {
  return nodePath.flatMap(
    (id) => (getRecord(store, 'folders', id) ?? getRecord(store, 'locations', id))?.name ?? [],
  );
}
