import type { Audit, AuditObservation } from '@platemark/core/api/records';
import { type AuditSubject, getSubjectKey } from '@platemark/core/audits/evaluateAudit';
import { buildChunks } from '@platemark/core/audits/expectedList';
import { getNodePath, type NodePath } from '@platemark/core/audits/nodePaths';
import { getNodeId } from '@platemark/core/tree/paths';
import { getSubtreeAssets } from '@platemark/core/tree/subtree';
import type { TreePosition } from '@platemark/core/tree/types';

import { listSubjectObservations } from '../queries/audits';
import { listRecords } from '../queries/records';
import { getInventoryTree } from '../queries/tree';
import type { Transaction } from '../storage/transaction';
import type { WorkspaceStore } from '../workspaceStore';
import { enqueueSave, saveRecord } from './saveRecords';

interface NewAudit {
  inventoryId: string;
  name: string;
  scope: TreePosition;
}

export interface NewObservation extends AuditSubject {
  kind: 'scan' | 'manual';
  nodePath: NodePath;
}

/** Stores the audit together with the list of the assets that are in `scope` now. */
export async function startAudit(
  store: WorkspaceStore,
  { inventoryId, name, scope }: NewAudit,
): Promise<Audit> {
  await store.cache.loadRecords('assets', inventoryId);
  return store.runTransaction((transaction) => {
    const tree = getInventoryTree(store, inventoryId);
    const inventoryAssets = listRecords(store, 'assets', inventoryId);
    const assets = getSubtreeAssets(tree, inventoryAssets, getNodeId(tree, scope));
    const audit = enqueueSave(store, transaction, 'audits', {
      values: {
        id: store.generateUuid(),
        inventoryId,
        name,
        nodePath: getNodePath(tree, scope),
        expectedCount: assets.length,
        startedAt: store.getTimestamp(),
        finishedAt: null,
      },
      base: null,
    });
    for (const chunk of buildChunks(tree, assets)) {
      const values = { ...chunk, id: store.generateUuid(), inventoryId, auditId: audit.id };
      enqueueSave(store, transaction, 'auditChunks', { values, base: null });
    }
    return audit;
  });
}

export function finishAudit(store: WorkspaceStore, audit: Audit): Promise<Audit> {
  return saveRecord(store, 'audits', { ...audit, finishedAt: store.getTimestamp() }, audit);
}

function enqueueObservation(
  store: WorkspaceStore,
  transaction: Transaction,
  audit: Audit,
  content: AuditSubject & Pick<AuditObservation, 'kind' | 'nodePath' | 'undoneObservationId'>,
): AuditObservation {
  const values = {
    ...content,
    id: store.generateUuid(),
    inventoryId: audit.inventoryId,
    auditId: audit.id,
    observedAt: store.getTimestamp(),
    observedBy: store.userId,
    observerEmail: store.getMetadata().currentMember?.email ?? null,
    isLate: false,
  };
  return enqueueSave(store, transaction, 'auditObservations', { values, base: null });
}

/** Resolves to null, and appends nothing, if this user has already observed the subject there. */
export async function appendObservation(
  store: WorkspaceStore,
  audit: Audit,
  observation: NewObservation,
): Promise<AuditObservation | null> {
  await store.cache.loadRecords('auditObservations', audit.inventoryId);
  return store.runTransaction((transaction) => {
    const isRepeat = listSubjectObservations(store, audit, getSubjectKey(observation)).some(
      ({ observedBy, nodePath }) =>
        observedBy === store.userId && nodePath.at(-1) === observation.nodePath.at(-1),
    );
    const content = { ...observation, undoneObservationId: null };
    return isRepeat ? null : enqueueObservation(store, transaction, audit, content);
  });
}

/** Appends an undo for each of `observations`, which stay in the log. */
export function undoObservations(
  store: WorkspaceStore,
  audit: Audit,
  observations: readonly AuditObservation[],
): Promise<void> {
  return store.runTransaction((transaction) => {
    for (const { id, assetId, code } of observations) {
      const undo = { assetId, code, nodePath: [], undoneObservationId: id };
      enqueueObservation(store, transaction, audit, { ...undo, kind: 'undo' });
    }
  });
}
