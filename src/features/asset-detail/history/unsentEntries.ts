import type { HistoryEntry } from '@platemark/core/api/history';
import { diffAssets } from '@platemark/core/history/diffAssets';

import { isOperationOn, type Operation } from '@/store/outbox/operation';

type UnsentEntry = Pick<HistoryEntry, 'id' | 'action' | 'diff' | 'at'>;

const POSITION_KEYS = ['folderId', 'locationId'];

function getAction(
  { action, base }: Operation,
  diff: HistoryEntry['diff'],
): HistoryEntry['action'] {
  if (action !== 'save') {
    return action === 'delete' ? 'deleted' : 'restored';
  }
  if (base === null) {
    return 'created';
  }
  const keys = Object.keys(diff);
  return keys.length > 0 && keys.every((key) => POSITION_KEYS.includes(key)) ? 'moved' : 'updated';
}

/** Returns the entries that one asset's `operations` will create on the server, newest first. */
export function listUnsentEntries(operations: readonly Operation[]): UnsentEntry[] {
  return operations
    .filter((operation) => isOperationOn(operation, 'assets'))
    .map((operation) => {
      const diff = diffAssets(operation.base, operation.record);
      return {
        id: operation.id,
        action: getAction(operation, diff),
        diff,
        at: operation.createdAt,
      };
    })
    .reverse();
}
