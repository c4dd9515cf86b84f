import type { Operation } from '@/store/outbox/operation';
import type { WorkspaceStore } from '@/store/workspaceStore';

/** Does nothing if the operation has left the outbox, as it may during a request. */
export function updateOperation(
  store: WorkspaceStore,
  operationId: string,
  getChanges: (operation: Operation) => Partial<Operation>,
): Promise<void> {
  return store.runTransaction((transaction) => {
    const operation = store.outbox.getOperation(operationId);
    if (operation) {
      store.outbox.putOperation(transaction, { ...operation, ...getChanges(operation) });
    }
  });
}
