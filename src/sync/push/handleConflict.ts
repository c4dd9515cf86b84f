import type { Label } from '@platemark/core/api/records';
import { getConflictOutcome } from '@platemark/core/conflicts/outcome';

import { discardOperations } from '@/store/commands/discard';
import { rebaseChanges } from '@/store/commands/rebase';
import { getCommonAncestor, type Operation } from '@/store/outbox/operation';

import { cacheRecords, prepareRecord } from '../cacheRecords';
import { acknowledgeOperation, advanceVersion } from './acknowledgeOperation';
import type { PushContext } from './pushContext';
import type { ServerRecord } from './sendOperation';
import { updateOperation } from './updateOperation';

/** The first binding of a label wins. `serverLabel` is null if the user may not see its asset. */
export async function handleLabelConflict(
  context: PushContext,
  operation: Operation & Operation<'labels'>,
  serverLabel: Label | null,
): Promise<void> {
  const { store } = context;
  const { assetId, inventoryId } = operation.record;
  if (serverLabel && (assetId === null || assetId === serverLabel.assetId)) {
    await acknowledgeOperation(context, operation, serverLabel);
  } else if (serverLabel?.assetId === null) {
    const record = { ...serverLabel, assetId, inventoryId };
    await updateOperation(store, operation.id, () => ({ base: serverLabel, record }));
  } else {
    await cacheRecords(store, 'labels', serverLabel ? [serverLabel] : []);
    await discardOperations(store, [operation], 'label_taken');
  }
}

export async function handleVersionConflict(
  { store }: PushContext,
  { id: operationId, collection }: Operation,
  serverRecord: ServerRecord,
): Promise<void> {
  const { outbox } = store;
  const server = await prepareRecord(store, collection, serverRecord);

  await store.runTransaction((transaction) => {
    store.cache.putRecord(transaction, collection, server);
    const operation = outbox.getOperation(operationId);
    if (!operation) {
      return;
    }
    const base = getCommonAncestor(operation);
    const local = operation.record;
    switch (getConflictOutcome(collection, { base, local, server })) {
      case 'unchanged':
        return advanceVersion(store, transaction, local.version, server);
      case 'applied':
        return outbox.removeOperation(transaction, operationId);
      case 'mergeable':
        // Later operations keep their own base, so each is checked against the server's changes.
        return rebaseChanges(store, transaction, [{ operation }], {
          oldVersion: local.version,
          newBase: server,
        });
      case 'needsChoice':
        return outbox.putOperation(transaction, { ...operation, status: 'conflict' });
    }
  });
}
