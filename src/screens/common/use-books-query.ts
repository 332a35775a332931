import { NavigationContext } from '@react-navigation/native';
import { type QueryKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useContext, useId, useMemo } from 'react';
import type { Query } from '../../books/context';
import type { Page } from '../../books/page';
import { useRouteKey } from '../../ui/use-route-state';
import { useTranslator } from '../../ui/use-translator';
import { useQueryCoordinator } from './query-coordinator';
import { useBooks, useToday } from './services';

interface QueryOptions {
  queryKey: QueryKey;
  /** A function, so that losing or gaining focus renders nothing. */
  enabled: () => boolean;
  placeholderData: <Data>(previousData: Data | undefined, previousQuery?: { queryKey: QueryKey }) => Data | undefined;
}

function useQueryOptions(args: unknown[]): QueryOptions {
  const coordinator = useQueryCoordinator();
  const navigation = useContext(NavigationContext);
  const routeKey = useRouteKey();
  return {
    queryKey: [routeKey, useId(), useToday(), useTranslator().language, ...args],
    enabled: () => coordinator.isQueryEnabled(routeKey, navigation?.isFocused() ?? true),
    // A reused screen must never show the result of its previous route, which can be another customer's.
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[0] === routeKey ? previousData : undefined,
  };
}

function useQueryResult<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  args: Args,
  structuralSharing: boolean,
): Result | undefined {
  const books = useBooks();
  const { prefetchCache } = useQueryCoordinator();
  const call = { queryFunction: query, args, today: useToday() };
  return useQuery({
    ...useQueryOptions(args),
    structuralSharing,
    queryFn() {
      const read = books.read(query, ...args);
      prefetchCache.recordRead(call, read);
      return read;
    },
    initialData: () => prefetchCache.findResult(call) as Result,
  }).data;
}

/**
 * Runs `query`, and again on each commit or new day; a hidden screen catches up when it regains focus. Returns undefined
 * until the first result, unless `useOpenScreen` has read it, and throws a failure to the screen's error boundary.
 * `args` must be JSON values or the owner's translator.
 * Results are not shared between components, so a form never initializes from another screen's stale data.
 */
export function useBooksQuery<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  return useQueryResult(query, args, true);
}

/** `useBooksQuery` for the rows of a long `List`. It compares no row with its last value, as the list does for the mounted ones. */
export function useListQuery<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  return useQueryResult(query, args, false);
}

export interface PagedRows<Row> {
  rows: Row[] | undefined;
  loadNextPage: () => void;
}

/** `useBooksQuery` for a paginated query. A refresh reloads every loaded page, so the list keeps its position. */
export function usePagedQuery<Filter, Row, Cursor, Summary = never>(
  query: Query<[Filter, Cursor | null], Page<Row, Cursor> & { summary?: Summary }>,
  filter: Filter,
): PagedRows<Row> & { summary: Summary | undefined } {
  const books = useBooks();
  const { prefetchCache } = useQueryCoordinator();
  const today = useToday();
  const options = useQueryOptions([filter]);
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => books.read(query, filter, pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.nextCursor,
    initialData() {
      const page = prefetchCache.findResult({ queryFunction: query, args: [filter, null], today }) as
        Awaited<ReturnType<typeof query>> | undefined;
      return page && { pages: [page], pageParams: [null] };
    },
  });
  return {
    rows: useMemo(() => data?.pages.flatMap((page) => page.rows), [data]),
    summary: data?.pages[0]?.summary,
    loadNextPage() {
      // `fetchNextPage` ignores `enabled`, and a hidden screen must not read.
      if (options.enabled() && hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
