import type { IsoDate } from '../../domain/date';

interface QueryCall {
  queryFunction: unknown;
  args: unknown[];
  today: IsoDate;
}

interface CacheEntry {
  key: string;
  /** Never rejects. After a failure `result` stays undefined, so the screen runs the query itself and reports it. */
  completion: Promise<void>;
  result?: unknown;
}

/** Holds the latest result of each query that a daily screen opens with. */
export interface PrefetchCache {
  /** Calls `read`, unless the same call is cached or running. */
  prefetchResult(call: QueryCall, read: () => Promise<unknown>): Promise<void>;
  /** Caches a screen's own read for its next opening, if that query has ever been prefetched. */
  recordRead(call: QueryCall, read: Promise<unknown>): void;
  findResult(call: QueryCall): unknown;
  clearResults(): void;
}

function getKey({ args, today }: QueryCall): string {
  return JSON.stringify([args, today]);
}

function createEntry(call: QueryCall, read: Promise<unknown>): CacheEntry {
  const entry: CacheEntry = {
    key: getKey(call),
    completion: read.then((result) => void (entry.result = result)).catch(() => {}),
  };
  return entry;
}

export function createPrefetchCache(): PrefetchCache {
  const prefetchedQueries = new Set<unknown>();
  const entriesByQuery = new Map<unknown, CacheEntry>();

  function findEntry(call: QueryCall): CacheEntry | undefined {
    const entry = entriesByQuery.get(call.queryFunction);
    return entry && entry.key === getKey(call) ? entry : undefined;
  }

  return {
    prefetchResult(call, read) {
      const entry = findEntry(call) ?? createEntry(call, read());
      prefetchedQueries.add(call.queryFunction);
      entriesByQuery.set(call.queryFunction, entry);
      return entry.completion;
    },
    recordRead(call, read) {
      if (prefetchedQueries.has(call.queryFunction)) entriesByQuery.set(call.queryFunction, createEntry(call, read));
    },
    findResult: (call) => findEntry(call)?.result,
    clearResults: () => entriesByQuery.clear(),
  };
}
