import type {
  Asset,
  Collection,
  Incident,
  Photo,
  RecordsByCollection,
} from '@platemark/core/api/records';
import { buildSearchText } from '@platemark/core/search/searchText';

/** Has a `localPath`, a `storageKey` or both. */
export interface LocalPhoto extends Omit<Photo, 'storageKey'> {
  /** Relative to the document directory. */
  localPath?: string;
  storageKey?: string;
}

export type PhotoReference = Pick<LocalPhoto, 'localPath' | 'storageKey'>;

export interface LocalAsset extends Omit<Asset, 'photos'> {
  photos: LocalPhoto[];
  /** Stored, because normalising every asset for each search would be too slow. */
  searchText: string;
}

export interface LocalIncident extends Incident {
  /** The photo of a report that the server has not stored yet. */
  photoLocalPath?: string;
}

interface LocalRecordsByCollection extends Omit<RecordsByCollection, 'assets' | 'incidents'> {
  assets: LocalAsset;
  incidents: LocalIncident;
}

/** A synced record as the device holds it. */
export type LocalRecord<C extends Collection = Collection> = LocalRecordsByCollection[C];

/** A record without the properties that the store or the server assigns. */
export type RecordValues<C extends Collection> = { id: string } & Omit<
  LocalRecord<C>,
  'version' | 'createdAt' | 'updatedAt' | 'deletedAt' | 'workspaceId' | 'createdBy' | 'searchText'
>;

/** Computes the properties of `record` that exist only on the device. */
export function toLocalRecord<C extends Collection>(
  collection: C,
  record: RecordsByCollection[C] | LocalRecord<C>,
): LocalRecord<C> {
  const localRecord =
    collection === 'assets' ? { ...record, searchText: buildSearchText(record as Asset) } : record;
  return localRecord as LocalRecord<C>;
}

/** Returns the inventory that `record` belongs to or is, or null for a workspace-wide record. */
export function getInventoryId(collection: Collection, record: LocalRecord): string | null {
  if (collection === 'inventories') {
    return record.id;
  }
  return 'inventoryId' in record ? record.inventoryId : null;
}
