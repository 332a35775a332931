import { NavigationContext } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useContext, useId, useMemo, useSyncExternalStore } from 'react';
import type { Query } from '../../books/context';
import type { Page } from '../../books/page';
import { useBooks, useToday } from './services';

/** Like React Navigation's `useIsFocused`, but true outside a navigator instead of throwing. */
function useIsVisible(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removers = [navigation?.addListener('focus', onChange), navigation?.addListener('blur', onChange)];
      return () => removers.forEach((removeListener) => removeListener?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/**
 * Runs `query`, and again on each commit or new day; a hidden screen catches up when it regains focus. Returns undefined
 * until the first result, and throws a failure to the screen's error boundary. `args` must be JSON values.
 * Results are not shared between components, so a form never initializes from another screen's stale data.
 */
export function useBooksQuery<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  const books = useBooks();
  return useQuery({
    queryKey: [useId(), useToday(), ...args],
    queryFn: () => books.read(query, ...args),
    enabled: useIsVisible(),
    placeholderData: keepPreviousData,
  }).data;
}

export interface PagedRows<Row> {
  rows: Row[] | undefined;
  loadNextPage: () => void;
}

/** `useBooksQuery` for a paginated query. A refresh reloads every loaded page, so the list keeps its position. */
export function usePagedQuery<Filter, Row, Cursor>(
  query: Query<[Filter, Cursor | null], Page<Row, Cursor>>,
  filter: Filter,
): PagedRows<Row> {
  const books = useBooks();
  const isVisible = useIsVisible();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [useId(), useToday(), filter],
    queryFn: ({ pageParam }) => books.read(query, filter, pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isVisible,
    placeholderData: keepPreviousData,
  });
  return {
    rows: useMemo(() => data?.pages.flatMap((page) => page.rows), [data]),
    loadNextPage() {
      // A fetched page marks the whole query as fresh, so a hidden list would miss its refresh.
      if (isVisible && hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
