import { getNodePath } from '@platemark/core/audits/nodePaths';

import {
  appendObservation,
  finishAudit,
  startAudit,
  undoObservations,
} from '@/store/commands/audits';
import { listSubjectObservations } from '@/store/queries/audits';
import { listRecords } from '@/store/queries/records';
import { getInventoryTree } from '@/store/queries/tree';

import { type Action, type ActionContext, pickPosition } from './actionContext';

function pickOpenAudit({ store, random }: ActionContext) {
  return random.pickItem(listRecords(store, 'audits').filter(({ finishedAt }) => !finishedAt));
}

/** Starts an audit first if the device knows no open one. */
export const countAsset: Action = async (context) => {
  const { store, random, inventoryId } = context;
  const asset = random.pickItem(listRecords(store, 'assets'));
  if (!asset) return;
  const audit =
    pickOpenAudit(context) ??
    (await startAudit(store, { inventoryId, name: 'Audit', scope: pickPosition(context) }));
  const nodePath = getNodePath(getInventoryTree(store, inventoryId), pickPosition(context));
  const scan = { kind: 'scan', assetId: asset.id, code: null, nodePath } as const;
  const observation = await appendObservation(store, audit, scan);
  // The property name tells the observation from an undo that refers to it.
  return observation ? `"id":"${observation.id}"` : undefined;
};

export const undoCount: Action = async (context) => {
  const { store, random } = context;
  const audit = pickOpenAudit(context);
  const assetId = random.pickItem(listRecords(store, 'auditObservations'))?.assetId;
  if (audit && assetId) {
    await undoObservations(store, audit, listSubjectObservations(store, audit, assetId));
  }
};

export const finishOpenAudit: Action = async (context) => {
  const audit = pickOpenAudit(context);
  if (audit) await finishAudit(context.store, audit);
};
