import type { Collection } from '@platemark/core/api/records';

import type { Transaction } from './storage/transaction';

/** What a query can depend on: a collection with or without the outbox laid over it, or the outbox. */
export type Source = Collection | `cached/${Collection}` | 'outbox';

/** Tracks which sources have changed, so that a query is recomputed only when needed. */
export interface Revisions {
  /** Without a `transaction`, the change is one that is already stored. */
  markChanged(source: Source, transaction?: Transaction): void;
  /** Returns the previous result for `key` unless one of `sources` has changed since. */
  memoize<Result>(
    key: string,
    sources: Source[],
    computeResult: (previousResult?: Result) => Result,
  ): Result;
}

export function createRevisions(): Revisions {
  const writeRevisions = new Map<Source, number>();
  const loadRevisions = new Map<Source, number>();
  const results = new Map<string, { signature: string; result: unknown }>();
  let lastRevision = 0;

  return {
    markChanged(source, transaction) {
      lastRevision += 1;
      if (transaction) {
        transaction.setEntry(writeRevisions, source, lastRevision);
      } else {
        loadRevisions.set(source, lastRevision);
      }
    },

    memoize<Result>(
      key: string,
      sources: Source[],
      computeResult: (previousResult?: Result) => Result,
    ): Result {
      const signature = sources
        .map((source) => `${writeRevisions.get(source)}.${loadRevisions.get(source)}`)
        .join();
      const previous = results.get(key);
      if (previous?.signature === signature) {
        return previous.result as Result;
      }
      const result = computeResult(previous?.result as Result | undefined);
      results.set(key, { signature, result });
      return result;
    },
  };
}
