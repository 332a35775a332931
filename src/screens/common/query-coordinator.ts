import type { QueryClient } from '@tanstack/react-query';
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
  /** Runs `work` with only the queries of `routeKey` enabled, and resolves once they have refreshed. */
  runForRoute<Result>(routeKey: string, work: () => Promise<Result>): Promise<Result>;
  /** Keeps `prefetched` for the screen that opens next, until it has rendered or a commit happens. */
  setPrefetched(prefetched: PrefetchedResult): void;
  findPrefetchedResult(queryFunction: unknown, args: unknown[]): unknown;
}

export function createQueryCoordinator(queryClient: QueryClient): QueryCoordinator {
  let exclusiveRouteKey: string | null = null;
  let prefetched: PrefetchedResult | null = null;

  function refreshStaleQueries(): Promise<void> {
    return queryClient.refetchQueries(
      { type: 'active', predicate: (query) => query.isStaleByTime(Infinity) },
      { cancelRefetch: false },
    );
  }

  return {
    isQueryEnabled: (routeKey, isFocused) => (exclusiveRouteKey === null ? isFocused : routeKey === exclusiveRouteKey),
    handleCommit() {
      prefetched = null;
      // A disabled query is not restarted. Left to finish, it would mark pages read before the commit as fresh.
      void queryClient.cancelQueries({ type: 'inactive', fetchStatus: 'fetching' });
      void queryClient.invalidateQueries();
    },
    handleNavigation() {
      prefetched = null;
      void refreshStaleQueries();
    },
    async runForRoute(routeKey, work) {
      exclusiveRouteKey = routeKey;
      try {
        const result = await work();
        await refreshStaleQueries();
        return result;
      } finally {
        exclusiveRouteKey = null;
        // By the next task the caller has left its screen, whose queries then do not run.
        setTimeout(refreshStaleQueries);
      }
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
