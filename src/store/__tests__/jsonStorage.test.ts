import { createMemoryStorage } from '@/testing/createFakeDependencies';

import { openJsonStorage } from '../storage/jsonStorage';

async function writeValue(storage, value) {
  await (await openJsonStorage(storage)).writeValues(new Map([['key', value]]));
}

async function readValue(storage) {
  const [value] = await (await openJsonStorage(storage)).readValues(['key']);
  return value;
}

async function listStoredTexts(storage) {
  return Object.values(await storage.getMany(await storage.getAllKeys()));
}

it('stores a large value in parts under 1 MB', async () => {
  const storage = createMemoryStorage();
  const value = '配'.repeat(1_000_000);

  await writeValue(storage, value);

  const byteCounts = (await listStoredTexts(storage)).map((text) => Buffer.byteLength(text));
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  expect(await readValue(storage)).toBe(value);
});

it('does not split a surrogate pair between parts', async () => {
  const storage = createMemoryStorage();

  await writeValue(storage, '𠮷'.repeat(400_000));

  expect((await listStoredTexts(storage)).filter((text) => !text.isWellFormed())).toHaveLength(0);
});

it('removes the surplus parts of a value that shrinks', async () => {
  const storage = createMemoryStorage();
  await writeValue(storage, 'a'.repeat(1_000_000));

  await writeValue(storage, 'short');

  expect(await storage.getAllKeys()).toEqual(['key']);
});

it('reads a shrunken value correctly if the app stopped before its parts were removed', async () => {
  const storage = createMemoryStorage();
  await writeValue(storage, 'a'.repeat(1_000_000));
  jest.spyOn(storage, 'removeMany').mockRejectedValue(new Error('app stopped'));

  await writeValue(storage, 'short');

  expect(await readValue(storage)).toBe('short');
});

it('reads a long list of keys in batches that SQLite accepts', async () => {
  const storage = createMemoryStorage();
  const jsonStorage = await openJsonStorage(storage);
  const values = new Map(Array.from({ length: 2_500 }, (_, index) => [`key/${index}`, index]));
  await jsonStorage.writeValues(values);
  const getMany = jest.spyOn(storage, 'getMany');

  expect(await jsonStorage.readValues([...values.keys()])).toEqual([...values.values()]);
  expect(Math.max(...getMany.mock.calls.map(([keys]) => keys.length))).toBeLessThan(999);
});
