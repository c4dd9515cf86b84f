import type { Collection } from '@platemark/core/api/records';

import type { LocalRecord } from '../localRecords';
import type { Revisions } from '../revisions';
import type { JsonStorage } from '../storage/jsonStorage';
import type { StoredMap } from '../storage/storedMap';
import type { Transaction } from '../storage/transaction';
import { createManifest, type Manifest, updateManifest } from './manifest';
import {
  createSegment,
  getSegmentRecord,
  listShardKeys,
  readSegment,
  type Segment,
  setSegmentRecord,
} from './segment';

/**
 * The records as the server last sent them, tombstones included. Reads see only loaded segments.
 * Without an `inventoryId`, a method covers the whole collection.
 */
export class Cache {
  private readonly segments = new Map<string, Segment>();
  private readonly pendingLoads = new Map<Manifest, Promise<void>>();

  constructor(
    private readonly storage: JsonStorage,
    private readonly manifests: StoredMap<Manifest>,
    private readonly revisions: Revisions,
    private readonly onLoad: () => void,
  ) {}

  listManifests(collection: Collection, inventoryId?: string): Manifest[] {
    const manifests = this.revisions.memoize(
      `manifests/${collection}`,
      [`cached/${collection}`],
      () => [...this.manifests.entries.values()].filter((each) => each.collection === collection),
    );
    return inventoryId
      ? manifests.filter((each) => each.inventoryId === inventoryId || each.inventoryId === null)
      : manifests;
  }

  isLoaded(collection: Collection, inventoryId?: string): boolean {
    return this.listManifests(collection, inventoryId).every(({ name }) => this.segments.has(name));
  }

  async loadRecords(collection: Collection, inventoryId?: string): Promise<void> {
    for (const manifest of this.listManifests(collection, inventoryId)) {
      if (!this.segments.has(manifest.name) && !this.pendingLoads.has(manifest)) {
        this.pendingLoads.set(manifest, this.loadSegment(manifest));
      }
      await this.pendingLoads.get(manifest);
    }
  }

  getRecord<C extends Collection>(collection: C, id: string): LocalRecord<C> | undefined {
    for (const { name } of this.listManifests(collection)) {
      const segment = this.segments.get(name);
      const record = segment && getSegmentRecord(segment, id);
      if (record) {
        return record as LocalRecord<C>;
      }
    }
    return undefined;
  }

  listRecords<C extends Collection>(
    collection: C,
    inventoryId?: string,
  ): readonly LocalRecord<C>[] {
    const source = `cached/${collection}` as const;
    return this.revisions.memoize(`${source}/${inventoryId}`, [source], () => {
      const recordLists = this.listManifests(collection, inventoryId).map(({ name }) =>
        Array.from(this.segments.get(name)?.recordsByIndex.values() ?? []),
      );
      return ([] as LocalRecord[]).concat(...recordLists) as LocalRecord<C>[];
    });
  }

  /** Stores `record` unless a higher version is cached. Its segment must be loaded. */
  putRecord(transaction: Transaction, collection: Collection, record: LocalRecord): void {
    const emptyManifest = createManifest(collection, record);
    const { name } = emptyManifest;
    const manifest = this.manifests.entries.get(name) ?? emptyManifest;
    if (manifest === emptyManifest) {
      transaction.setEntry(this.segments, name, createSegment(manifest));
    }
    const segment = this.getLoadedSegment(name);
    const oldRecord = getSegmentRecord(segment, record.id);
    if (oldRecord && oldRecord.version >= record.version) {
      return;
    }
    setSegmentRecord(transaction, segment, record);
    this.manifests.setValue(transaction, name, updateManifest(manifest, oldRecord, record));
    this.markChanged(collection, transaction);
  }

  /** Rewrites a loaded collection, whatever the versions. `mapRecord` returns null to remove. */
  rewriteRecords(
    transaction: Transaction,
    collection: Collection,
    mapRecord: (record: LocalRecord) => LocalRecord | null,
  ): void {
    for (const manifest of this.listManifests(collection)) {
      const oldRecords = [...this.getLoadedSegment(manifest.name).recordsByIndex.values()];
      const newRecords = oldRecords.map(mapRecord);
      if (newRecords.some((record, index) => record !== oldRecords[index])) {
        this.removeSegment(transaction, manifest);
        newRecords.forEach((record) => record && this.putRecord(transaction, collection, record));
      }
    }
  }

  removeSegment(transaction: Transaction, manifest: Manifest): void {
    const { name, collection } = manifest;
    for (const shardKey of listShardKeys(manifest)) {
      transaction.persistValue(shardKey, () => undefined);
    }
    this.manifests.setValue(transaction, name, undefined);
    transaction.setEntry(this.segments, name, undefined);
    this.markChanged(collection, transaction);
  }

  private markChanged(collection: Collection, transaction?: Transaction): void {
    this.revisions.markChanged(`cached/${collection}`, transaction);
    this.revisions.markChanged(collection, transaction);
  }

  private getLoadedSegment(name: string): Segment {
    const segment = this.segments.get(name);
    if (!segment) {
      throw new Error(`Segment ${name} must be loaded before it is written`);
    }
    return segment;
  }

  private async loadSegment(manifest: Manifest): Promise<void> {
    try {
      const segment = await readSegment(this.storage, manifest);
      // A different manifest means that the segment was removed during the read.
      if (this.manifests.entries.get(manifest.name) === manifest) {
        this.segments.set(manifest.name, segment);
        this.markChanged(manifest.collection);
        this.onLoad();
      }
    } finally {
      this.pendingLoads.delete(manifest);
    }
  }
}
