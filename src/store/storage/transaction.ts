import type { JsonStorage } from './jsonStorage';

/** Changes to memory and storage that take effect together or not at all. */
export interface Transaction {
  /** Sets an entry of an in-memory map, or deletes it if `value` is undefined. */
  setEntry<Key, Value>(map: Map<Key, Value>, key: Key, value: Value | undefined): void;
  /** Stores the result of `getValue`, which is called once, after the last change. */
  persistValue(storageKey: string, getValue: () => unknown): void;
}

export type RunTransaction = <Result>(
  body: (transaction: Transaction) => Result,
) => Promise<Result>;

interface MapChange {
  map: Map<unknown, unknown>;
  key: unknown;
  oldValue: unknown;
  newValue: unknown;
}

function assignEntry(map: Map<unknown, unknown>, key: unknown, value: unknown): void {
  if (value === undefined) {
    map.delete(key);
  } else {
    map.set(key, value);
  }
}

/**
 * Runs `body`, which reads its own changes, and then rolls them back, so that no other code sees a
 * change before it is stored.
 */
function recordChanges<Result>(body: (transaction: Transaction) => Result): {
  result: Result;
  mapChanges: MapChange[];
  storedValues: Map<string, unknown>;
} {
  const mapChanges: MapChange[] = [];
  const valueGetters = new Map<string, () => unknown>();
  try {
    const result = body({
      setEntry(map, key, value) {
        mapChanges.push({ map, key, oldValue: map.get(key), newValue: value });
        assignEntry(map, key, value);
      },
      persistValue: (storageKey, getValue) => valueGetters.set(storageKey, getValue),
    });
    const storedValues = new Map([...valueGetters].map(([key, getValue]) => [key, getValue()]));
    return { result, mapChanges, storedValues };
  } finally {
    [...mapChanges].reverse().forEach(({ map, key, oldValue }) => assignEntry(map, key, oldValue));
  }
}

/** Returns a function that runs transactions one at a time. A transaction's body is synchronous. */
export function createTransactionRunner(
  storage: JsonStorage,
  onCommit: () => void,
): RunTransaction {
  let lastTransaction: Promise<unknown> = Promise.resolve();

  return (body) => {
    const transaction = lastTransaction.then(async () => {
      const { result, mapChanges, storedValues } = recordChanges(body);
      if (storedValues.size > 0) {
        await storage.writeValues(storedValues);
      }
      if (mapChanges.length > 0) {
        mapChanges.forEach(({ map, key, newValue }) => assignEntry(map, key, newValue));
        onCommit();
      }
      return result;
    });
    lastTransaction = transaction.catch(() => {});
    return transaction;
  };
}
