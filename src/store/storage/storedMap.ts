import type { JsonStorage } from './jsonStorage';
import type { Transaction } from './transaction';

/** A map that is held in memory and stored with one key per entry. */
export interface StoredMap<Value> {
  entries: ReadonlyMap<string, Value>;
  /** An undefined `value` removes the entry. */
  setValue(transaction: Transaction, key: string, value: Value | undefined): void;
}

export async function loadStoredMap<Value>(
  storage: JsonStorage,
  name: string,
): Promise<StoredMap<Value>> {
  const prefix = `${name}/`;
  const storageKeys = storage.listKeys(prefix);
  const values = await storage.readValues<Value>(storageKeys);
  const entries = new Map<string, Value>();
  storageKeys.forEach((storageKey, index) => {
    const value = values[index];
    if (value !== undefined) {
      entries.set(storageKey.slice(prefix.length), value);
    }
  });

  return {
    entries,
    setValue(transaction, key, value) {
      if (value !== entries.get(key)) {
        transaction.setEntry(entries, key, value);
        transaction.persistValue(prefix + key, () => value);
      }
    },
  };
}
