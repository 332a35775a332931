import { notifyManager, type Query, type QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import { useRequiredContext } from '../../ui/use-required-context';

export interface PrefetchedResult {
  queryFunction: unknown;
  args: unknown[];
  result: unknown;
}

/** Decides when the screens' queries run. A commit makes all of them stale, and only the enabled ones run again. */
export interface QueryCoordinator {
  /** `routeKey` is undefined for a query outside the navigator. */
  isQueryEnabled(routeKey: string | undefined, isFocused: boolean): boolean;
  handleCommit(): void;
  /** Call it once a navigation has been rendered. */
  handleNavigation(): void;
  /**
   * Runs `work` with only the queries of `routeKey` enabled, and resolves once they have refreshed. Their results are
   * rendered in the next task, or by `releaseResults`.
   */
  runForRoute<Result>(routeKey: string, work: () => Promise<Result>): Promise<Result>;
  releaseResults(): void;
  /** Calls `read`, unless the last call had the same `key` and there has been no commit or navigation since. */
  shareRead(key: string, read: () => Promise<PrefetchedResult>): Promise<PrefetchedResult>;
  /** Keeps `prefetched` for the screen that opens next, until it has rendered or a commit happens. */
  setPrefetched(prefetched: PrefetchedResult): void;
  findPrefetchedResult(queryFunction: unknown, args: unknown[]): unknown;
}

// The default scheduler is a timer, which delays the render of each result by up to a frame.
notifyManager.setScheduler(queueMicrotask);

export function createQueryCoordinator(queryClient: QueryClient): QueryCoordinator {
  // Invalidating a query would update its observer on each commit, even on a hidden screen.
  const staleQueries = new WeakSet<Query>();
  const heldNotifications: (() => void)[] = [];
  let commitRefresh: Promise<unknown> | undefined;
  let exclusiveRouteKey: string | null = null;
  let prefetched: PrefetchedResult | null = null;
  let sharedRead: { key: string; promise: Promise<PrefetchedResult> } | null = null;

  function needsRefresh(query: Query): boolean {
    return (staleQueries.has(query) || query.state.data === undefined) && query.isActive();
  }

  function refreshStaleQueries(): Promise<void> {
    const queries = queryClient.getQueryCache().getAll().filter(needsRefresh);
    for (const query of queries) staleQueries.delete(query);
    return queryClient.refetchQueries({ predicate: (query) => queries.includes(query) });
  }

  function releaseResults(): void {
    notifyManager.setScheduler(queueMicrotask);
    for (const notifyObservers of heldNotifications.splice(0)) notifyObservers();
  }

  return {
    isQueryEnabled: (routeKey, isFocused) => (exclusiveRouteKey === null ? isFocused : routeKey === exclusiveRouteKey),
    handleCommit() {
      prefetched = null;
      sharedRead = null;
      for (const query of queryClient.getQueryCache().getAll()) staleQueries.add(query);
      commitRefresh = refreshStaleQueries();
    },
    handleNavigation() {
      prefetched = null;
      sharedRead = null;
      void refreshStaleQueries();
    },
    async runForRoute(routeKey, work) {
      exclusiveRouteKey = routeKey;
      notifyManager.setScheduler((notifyObservers) => heldNotifications.push(notifyObservers));
      try {
        const result = await work();
        await commitRefresh;
        return result;
      } finally {
        exclusiveRouteKey = null;
        // By the next task the caller has left its screen, whose queries then do not run.
        setTimeout(() => {
          releaseResults();
          void refreshStaleQueries();
        });
      }
    },
    releaseResults,
    shareRead(key, read) {
      if (sharedRead?.key !== key) sharedRead = { key, promise: read() };
      return sharedRead.promise;
    },

    setPrefetched(newPrefetched) {
      prefetched = newPrefetched;
    },
    findPrefetchedResult(queryFunction, args) {
      if (!prefetched || prefetched.queryFunction !== queryFunction) return undefined;
      return JSON.stringify(prefetched.args) === JSON.stringify(args) ? prefetched.result : undefined;
    },
  };
}

export const QueryCoordinatorContext = createContext<QueryCoordinator | null>(null);

export function useQueryCoordinator(): QueryCoordinator {
  return useRequiredContext(QueryCoordinatorContext, 'QueryCoordinatorContext');
}
