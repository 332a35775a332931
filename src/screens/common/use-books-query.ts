import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useId, useMemo } from 'react';
import type { Query } from '../../books/context';
import type { Page } from '../../books/page';
import { useIsVisible } from '../../ui/use-is-visible';
import { useTranslator } from '../../ui/use-translator';
import { useBooks, useToday } from './services';

/**
 * Runs `query`, and again on each commit or new day; a hidden screen catches up when it regains focus. Returns undefined
 * until the first result, and throws a failure to the screen's error boundary. `args` must be JSON values or the
 * owner's translator.
 * Results are not shared between components, so a form never initializes from another screen's stale data.
 */
export function useBooksQuery<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  const books = useBooks();
  return useQuery({
    queryKey: [useId(), useToday(), useTranslator().language, ...args],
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
export function usePagedQuery<Filter, Row, Cursor, Summary = never>(
  query: Query<[Filter, Cursor | null], Page<Row, Cursor> & { summary?: Summary }>,
  filter: Filter,
): PagedRows<Row> & { summary: Summary | undefined } {
  const books = useBooks();
  const isVisible = useIsVisible();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [useId(), useToday(), useTranslator().language, filter],
    queryFn: ({ pageParam }) => books.read(query, filter, pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isVisible,
    placeholderData: keepPreviousData,
  });
  return {
    rows: useMemo(() => data?.pages.flatMap((page) => page.rows), [data]),
    summary: data?.pages[0]?.summary,
    loadNextPage() {
      // A fetched page marks the whole query as fresh, so a hidden list would miss its refresh.
      if (isVisible && hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
