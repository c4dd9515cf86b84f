import { COLLECTION_CONFIGS } from '../collections';
import type { LocalRecord } from '../localRecords';
import type { JsonStorage } from '../storage/jsonStorage';
import type { Transaction } from '../storage/transaction';
import type { Manifest } from './manifest';

const DEFAULT_RECORDS_PER_SHARD = 100;
/** Parsing in batches lets the UI respond while a large inventory loads. */
const SHARDS_PER_READ = 25;

/**
 * The loaded records of one collection in one inventory or workspace. A record keeps its index, so
 * writing it rewrites one shard.
 */
export interface Segment {
  name: string;
  recordsPerShard: number;
  recordsByIndex: Map<number, LocalRecord>;
  indexesById: Map<string, number>;
}

function getShardKey(segmentName: string, shardIndex: number): string {
  return `shards/${segmentName}/${shardIndex}`;
}

function getRecordsPerShard({ collection }: Manifest): number {
  return COLLECTION_CONFIGS[collection].recordsPerShard ?? DEFAULT_RECORDS_PER_SHARD;
}

export function listShardKeys(manifest: Manifest): string[] {
  const shardCount = Math.ceil(manifest.recordCount / getRecordsPerShard(manifest));
  return Array.from({ length: shardCount }, (_, shardIndex) =>
    getShardKey(manifest.name, shardIndex),
  );
}

export function createSegment(manifest: Manifest): Segment {
  return {
    name: manifest.name,
    recordsPerShard: getRecordsPerShard(manifest),
    recordsByIndex: new Map(),
    indexesById: new Map(),
  };
}

export async function readSegment(storage: JsonStorage, manifest: Manifest): Promise<Segment> {
  const segment = createSegment(manifest);
  const { recordsByIndex, indexesById } = segment;
  const shardKeys = listShardKeys(manifest);
  let index = 0;
  while (shardKeys.length > 0) {
    const shards = await storage.readValues<LocalRecord[]>(shardKeys.splice(0, SHARDS_PER_READ));
    for (const shard of shards) {
      for (const record of shard ?? []) {
        recordsByIndex.set(index, record);
        indexesById.set(record.id, index);
        index += 1;
      }
    }
  }
  return segment;
}

export function getSegmentRecord(segment: Segment, id: string): LocalRecord | undefined {
  const index = segment.indexesById.get(id);
  return index === undefined ? undefined : segment.recordsByIndex.get(index);
}

function listShardRecords(segment: Segment, shardIndex: number): LocalRecord[] {
  return Array.from({ length: segment.recordsPerShard }, (_, offset) =>
    segment.recordsByIndex.get(shardIndex * segment.recordsPerShard + offset),
  ).filter((record) => record !== undefined);
}

export function setSegmentRecord(
  transaction: Transaction,
  segment: Segment,
  record: LocalRecord,
): void {
  const index = segment.indexesById.get(record.id) ?? segment.indexesById.size;
  transaction.setEntry(segment.indexesById, record.id, index);
  transaction.setEntry(segment.recordsByIndex, index, record);

  const shardIndex = Math.floor(index / segment.recordsPerShard);
  transaction.persistValue(getShardKey(segment.name, shardIndex), () =>
    listShardRecords(segment, shardIndex),
  );
}
