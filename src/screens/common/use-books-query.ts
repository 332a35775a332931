import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useId, useMemo } from 'react';
import type { Preview } from '../../books/books';
import type { Command, Query } from '../../books/context';
import type { EditOptions } from '../../books/corrections/edit-entry';
import type { Page } from '../../books/page';
import { ignoreViolation, RuleError } from '../../domain/violation';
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
export function usePagedQuery<Filter, Row, Cursor>(
  query: Query<[Filter, Cursor | null], Page<Row, Cursor>>,
  filter: Filter,
): PagedRows<Row> {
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
    loadNextPage() {
      // A fetched page marks the whole query as fresh, so a hidden list would miss its refresh.
      if (isVisible && hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** Stands for the reason of a previewed correction, which the owner may not have typed yet. */
const PREVIEW_REASON = 'Preview';

/**
 * Returns the balances that `editCommand` would leave, by running it and rolling it back. An adjustment that it would
 * ask about counts as kept. Returns null while `request` is null or would be rejected.
 */
export function useEditPreview<Request>(
  editCommand: Command<[entryId: number, request: Request & EditOptions], void>,
  entryId: number,
  request: Request | null,
): Preview<void>['balances'] | null {
  const books = useBooks();

  function previewEdit(edit: Request & EditOptions): Promise<Preview<void> | null> {
    return books.preview(editCommand, entryId, edit).catch((error: unknown) => {
      if (!(error instanceof RuleError) || error.violation.code !== 'adjustmentDecisionRequired')
        return ignoreViolation(error);
      const decisions = Object.fromEntries(error.violation.adjustments.map(({ id }) => [id, 'keep' as const]));
      return previewEdit({ ...edit, decisions });
    });
  }

  const { data } = useQuery({
    queryKey: [useId(), entryId, request],
    queryFn: () => (request === null ? null : previewEdit({ ...request, reason: PREVIEW_REASON })),
    placeholderData: keepPreviousData,
  });
  return data?.balances ?? null;
}
