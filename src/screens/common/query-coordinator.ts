import { notifyManager, type Query, type QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import { createEmitter, type Emitter } from '../../lib/emitter';
import { useRequiredContext } from '../../ui/use-required-context';
import { createPrefetchCache, type PrefetchCache } from './prefetch-cache';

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
  /** A commit empties it. */
  prefetchCache: PrefetchCache;
  /** Reports that a finger has landed on a control that opens a daily screen. */
  prefetchStarts: Emitter;
}

// The default scheduler is a timer, which delays the render of each result by up to a frame.
notifyManager.setScheduler(queueMicrotask);

export function createQueryCoordinator(queryClient: QueryClient): QueryCoordinator {
  // Invalidating a query would update its observer on each commit, even on a hidden screen.
  const staleQueries = new WeakSet<Query>();
  const heldNotifications: (() => void)[] = [];
  let commitRefresh: Promise<unknown> | undefined;
  let exclusiveRouteKey: string | null = null;
  let isRefreshScheduled = false;
  const prefetchCache = createPrefetchCache();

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
      prefetchCache.clearResults();
      for (const query of queryClient.getQueryCache().getAll()) staleQueries.add(query);
      commitRefresh = refreshStaleQueries();
    },
    handleNavigation() {
      if (!isRefreshScheduled) void refreshStaleQueries();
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
        isRefreshScheduled = true;
        // By the next task the caller has left its screen, whose queries then do not run.
        setTimeout(() => {
          isRefreshScheduled = false;
          releaseResults();
          void refreshStaleQueries();
        });
      }
    },
    releaseResults,
    prefetchCache,
    prefetchStarts: createEmitter(),
  };
}

export const QueryCoordinatorContext = createContext<QueryCoordinator | null>(null);

export function useQueryCoordinator(): QueryCoordinator {
  return useRequiredContext(QueryCoordinatorContext, 'QueryCoordinatorContext');
}
