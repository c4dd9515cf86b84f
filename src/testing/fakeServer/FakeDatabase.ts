import type { Collection, Member, ProblemCode, Workspace } from '@platemark/core/api/records';

import { COLLECTIONS } from '@/store/collections';
import { getInventoryId, type LocalRecord } from '@/store/localRecords';

import { TIMESTAMP } from '../builders';

export const PUBLIC_BASE_URL = 'https://platemark.example.test';

export type RecordLists = { [C in Collection]?: LocalRecord<C>[] };

/** Thrown by a request handler to answer with problem JSON. */
export class ProblemResponse extends Error {
  constructor(
    readonly status: number,
    readonly code: ProblemCode,
    readonly properties: object = {},
  ) {
    super(`${status} ${code}`);
  }
}

interface Row {
  collection: Collection;
  record: LocalRecord;
  changeNumber: number;
}

/** One workspace's records, as the fake server stores them. */
export class FakeDatabase {
  pageSize = 1000;
  syncEpoch = 'epoch-1';
  /** The keys of the uploaded photos. */
  readonly storageKeys = new Set<string>();
  readonly changeListeners = new Set<() => void>();
  private rows = new Map<string, Row>();
  private lastChangeNumber = 0;
  private lastChangeTime = Date.parse(TIMESTAMP);

  constructor(
    public workspace: Workspace,
    public currentMember: Member,
    records: RecordLists,
  ) {
    for (const collection of COLLECTIONS) {
      records[collection]?.forEach((record) => this.setRecord(collection, record));
    }
  }

  getRecord<C extends Collection>(collection: C, id: string) {
    const row = this.rows.get(id);
    return row?.collection === collection ? (row.record as LocalRecord<C>) : undefined;
  }

  listRecords<C extends Collection>(collection: C) {
    return [...this.rows.values()]
      .filter((row) => row.collection === collection)
      .map(({ record }) => record as LocalRecord<C>);
  }

  /** Stores `record` as it is, and notifies the live connections. */
  setRecord<C extends Collection>(collection: C, record: LocalRecord<C>) {
    this.lastChangeNumber += 1;
    this.rows.set(record.id, { collection, record, changeNumber: this.lastChangeNumber });
    if ('photos' in record) {
      record.photos.forEach(({ storageKey }) => this.storageKeys.add(storageKey!));
    }
    this.changeListeners.forEach((listener) => listener());
    return record;
  }

  /** Changes a record and increases its version, as a colleague's edit does. */
  updateRecord<C extends Collection>(collection: C, id: string, changes: Partial<LocalRecord<C>>) {
    const record = this.getRecord(collection, id)!;
    const stamps = { version: record.version + 1, updatedAt: this.allocateTimestamp() };
    return this.setRecord(collection, { ...record, ...changes, ...stamps });
  }

  /** Each result is later than the last one, and than the builders' timestamp. */
  allocateTimestamp() {
    this.lastChangeTime = Math.max(Date.now(), this.lastChangeTime + 1);
    return new Date(this.lastChangeTime).toISOString();
  }

  isAccessible(inventoryId: string | null) {
    return inventoryId === null || (this.currentMember.inventoryIds?.includes(inventoryId) ?? true);
  }

  /** Returns a function that restores the present records under a new `syncEpoch`. */
  createBackup() {
    const rows = new Map(this.rows);
    const storageKeys = [...this.storageKeys];
    return () => {
      this.rows = rows;
      this.storageKeys.clear();
      storageKeys.forEach((storageKey) => this.storageKeys.add(storageKey));
      this.syncEpoch = `${this.syncEpoch}-restored`;
    };
  }

  getSyncPage(query: { since?: string | null; inventoryId?: string }) {
    const changedRows = [...this.rows.values()]
      .filter(({ changeNumber }) => changeNumber > Number(query.since ?? 0))
      .filter(({ collection, record }) => {
        const inventoryId = getInventoryId(collection, record);
        const isRequested = !query.inventoryId || inventoryId === query.inventoryId;
        return isRequested && this.isAccessible(inventoryId);
      })
      .sort((first, second) => first.changeNumber - second.changeNumber);
    const rows = changedRows.slice(0, this.pageSize);
    const hasMore = rows.length < changedRows.length;
    const recordLists = COLLECTIONS.map((collection) => [
      collection,
      rows.filter((row) => row.collection === collection).map(({ record }) => record),
    ]);

    return {
      ...Object.fromEntries(recordLists),
      workspace: this.workspace,
      currentMember: this.currentMember,
      accessibleInventoryIds: this.listRecords('inventories')
        .map(({ id }) => id)
        .filter((id) => this.isAccessible(id)),
      publicBaseUrl: PUBLIC_BASE_URL,
      syncEpoch: this.syncEpoch,
      nextCursor: String(hasMore ? rows.at(-1)!.changeNumber : this.lastChangeNumber),
      hasMore,
      totalChangeCount: hasMore && !query.since ? changedRows.length : null,
    };
  }
}
