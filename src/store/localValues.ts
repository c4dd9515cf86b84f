import type { Transaction } from './storage/transaction';
import type { WorkspaceStore } from './workspaceStore';

/** Returns a draft or preference of this user in this workspace. The caller names its type. */
export function getLocalValue<Value>(store: WorkspaceStore, key: string): Value | undefined {
  return store.localValues.entries.get(key) as Value | undefined;
}

/** An undefined value removes its key. */
export function setLocalValues(
  store: WorkspaceStore,
  transaction: Transaction,
  values: Record<string, unknown>,
): void {
  for (const [key, value] of Object.entries(values)) {
    store.localValues.setValue(transaction, key, value);
  }
}

/** Stores a JSON `value`, or removes `key` if it is undefined. `key` must not contain `#`. */
export function setLocalValue(store: WorkspaceStore, key: string, value: unknown): Promise<void> {
  return store.runTransaction((transaction) => store.localValues.setValue(transaction, key, value));
}
