import type { LocalRecord } from '../localRecords';
import type { JsonStorage } from '../storage/jsonStorage';
import type { Transaction } from '../storage/transaction';

const RECORDS_PER_SHARD = 100;
/** Parsing in batches lets the UI respond while a large inventory loads. */
const SHARDS_PER_READ = 25;

/**
 * The loaded records of one collection in one inventory or workspace. A record keeps its index, so
 * writing it rewrites one shard.
 */
export interface Segment {
  name: string;
  recordsByIndex: Map<number, LocalRecord>;
  indexesById: Map<string, number>;
}

function getShardKey(segmentName: string, shardIndex: number): string {
  return `shards/${segmentName}/${shardIndex}`;
}

export function listShardKeys(segmentName: string, recordCount: number): string[] {
  return Array.from({ length: Math.ceil(recordCount / RECORDS_PER_SHARD) }, (_, shardIndex) =>
    getShardKey(segmentName, shardIndex),
  );
}

export function createSegment(name: string): Segment {
  return { name, recordsByIndex: new Map(), indexesById: new Map() };
}

export async function readSegment(
  storage: JsonStorage,
  name: string,
  recordCount: number,
): Promise<Segment> {
  const segment = createSegment(name);
  const { recordsByIndex, indexesById } = segment;
  const shardKeys = listShardKeys(name, recordCount);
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
  return Array.from({ length: RECORDS_PER_SHARD }, (_, offset) =>
    segment.recordsByIndex.get(shardIndex * RECORDS_PER_SHARD + offset),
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

  const shardIndex = Math.floor(index / RECORDS_PER_SHARD);
  transaction.persistValue(getShardKey(segment.name, shardIndex), () =>
    listShardRecords(segment, shardIndex),
  );
}
