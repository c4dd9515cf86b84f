import { type ApiClient, getWriteHeaders, type WriteOptions } from './client';
import type { Collection, RecordsByCollection, SyncedRecord } from './records';

type VersionedRecord = Pick<SyncedRecord, 'id' | 'version'>;

export interface DeleteOptions extends WriteOptions {
  /** For a folder: the assets to delete with it. Its other assets move to the inventory root. */
  deleteAssetIds?: readonly string[];
}

/** A collection's route is its name in kebab case: `assetTypes` is at `/asset-types`. */
function getRecordPath(collection: Collection, { id }: VersionedRecord): string {
  return `/${collection.replace(/[A-Z]/g, '-$&').toLowerCase()}/${id}`;
}

/** Creates `record` if its `version` is 0, and otherwise updates that version. */
export async function putRecord<C extends Collection, Input extends VersionedRecord>(
  client: ApiClient,
  collection: C,
  record: Input,
  options?: WriteOptions,
): Promise<RecordsByCollection[C]> {
  const headers = getWriteHeaders(options);
  return (await client.put(getRecordPath(collection, record), record, { headers })).data;
}

export async function deleteRecord<C extends Collection>(
  client: ApiClient,
  collection: C,
  record: VersionedRecord,
  { deleteAssetIds, ...options }: DeleteOptions = {},
): Promise<RecordsByCollection[C]> {
  const response = await client.delete(getRecordPath(collection, record), {
    params: { version: record.version },
    headers: getWriteHeaders(options),
    data: deleteAssetIds?.length ? { deleteAssetIds } : undefined,
  });
  return response.data;
}

export async function restoreRecord<C extends Collection>(
  client: ApiClient,
  collection: C,
  record: VersionedRecord,
  options?: WriteOptions,
): Promise<RecordsByCollection[C]> {
  const response = await client.post(`${getRecordPath(collection, record)}/restore`, undefined, {
    headers: getWriteHeaders(options),
  });
  return response.data;
}
