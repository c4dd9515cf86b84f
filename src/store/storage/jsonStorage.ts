import { StorageError } from '@platemark/core/errors/storageError';

import type { KeyValueStorage } from '@/services/dependencies';

/** A UTF-16 code unit takes at most 3 bytes, which keeps each stored value under 1 MB. */
const MAX_CHUNK_LENGTH = 300_000;
/** The storage is SQLite, which on older Android versions allows 999 parameters in a statement. */
const MAX_KEYS_PER_STATEMENT = 500;
const CHUNK_SEPARATOR = '#';
/** `setMany` is the only atomic call, so a removal is first written as this value. */
const TOMBSTONE = '';

/** JSON values of any size, with atomic writes that include removals. */
export interface JsonStorage {
  listKeys(prefix: string): string[];
  /** Returns the values in the order of `keys`; undefined for an absent key. */
  readValues<Value>(keys: string[]): Promise<(Value | undefined)[]>;
  /** Stores all values or none. An undefined value removes its key. Calls must not overlap. */
  writeValues(values: ReadonlyMap<string, unknown>): Promise<void>;
}

function getChunkKey(key: string, index: number): string {
  return index === 0 ? key : `${key}${CHUNK_SEPARATOR}${index}`;
}

function splitIntoChunks(text: string): string[] {
  if (text.length <= MAX_CHUNK_LENGTH) {
    return [text];
  }
  // Half of a surrogate pair would not survive the storage's UTF-8 encoding.
  const splitsSurrogatePair = (text.codePointAt(MAX_CHUNK_LENGTH - 1) ?? 0) > 0xffff;
  const chunkLength = splitsSurrogatePair ? MAX_CHUNK_LENGTH - 1 : MAX_CHUNK_LENGTH;
  return [text.slice(0, chunkLength), ...splitIntoChunks(text.slice(chunkLength))];
}

function splitIntoBatches(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_KEYS_PER_STATEMENT) }, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_STATEMENT, (index + 1) * MAX_KEYS_PER_STATEMENT),
  );
}

async function runAccess<Result>(
  access: StorageError['access'],
  action: () => Promise<Result>,
): Promise<Result> {
  try {
    return await action();
  } catch (error) {
    throw new StorageError(access, error);
  }
}

export async function openJsonStorage(storage: KeyValueStorage): Promise<JsonStorage> {
  const storedKeys = new Set(await runAccess('read', () => storage.getAllKeys()));

  function listChunkKeys(key: string): string[] {
    const chunkKeys: string[] = [];
    while (storedKeys.has(getChunkKey(key, chunkKeys.length))) {
      chunkKeys.push(getChunkKey(key, chunkKeys.length));
    }
    return chunkKeys;
  }

  async function readValues<Value>(keys: string[]): Promise<(Value | undefined)[]> {
    const chunkKeyLists = keys.map(listChunkKeys);
    const chunks: Record<string, string | null> = {};
    for (const batch of splitIntoBatches(chunkKeyLists.flat())) {
      Object.assign(chunks, await storage.getMany(batch));
    }
    return chunkKeyLists.map((chunkKeys) => {
      const text = chunkKeys.map((chunkKey) => chunks[chunkKey]).join('');
      return text === TOMBSTONE ? undefined : JSON.parse(text);
    });
  }

  async function removeTombstones(keys: string[]): Promise<void> {
    try {
      for (const batch of splitIntoBatches(keys)) {
        await storage.removeMany(batch);
      }
      keys.forEach((key) => storedKeys.delete(key));
    } catch {
      // The write has succeeded, and a remaining tombstone reads as an absent key.
    }
  }

  async function writeValues(values: ReadonlyMap<string, unknown>): Promise<void> {
    const entries: Record<string, string> = {};
    for (const [key, value] of values) {
      const chunks = value === undefined ? [] : splitIntoChunks(JSON.stringify(value));
      listChunkKeys(key).forEach((chunkKey) => (entries[chunkKey] = TOMBSTONE));
      chunks.forEach((chunk, index) => (entries[getChunkKey(key, index)] = chunk));
    }
    await storage.setMany(entries);

    const writtenKeys = Object.keys(entries);
    writtenKeys.forEach((key) => storedKeys.add(key));
    const tombstoneKeys = writtenKeys.filter((key) => entries[key] === TOMBSTONE);
    if (tombstoneKeys.length > 0) {
      await removeTombstones(tombstoneKeys);
    }
  }

  return {
    listKeys: (prefix) =>
      [...storedKeys].filter((key) => key.startsWith(prefix) && !key.includes(CHUNK_SEPARATOR)),
    readValues: (keys) => runAccess('read', () => readValues(keys)),
    writeValues: (values) => runAccess('write', () => writeValues(values)),
  };
}
