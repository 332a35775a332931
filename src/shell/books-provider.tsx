import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import type { Books } from '../books/books';
import { addClockCheck } from '../books/clock-check';
import { BooksContext } from '../screens/common/services';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The data is local: it needs no network, and only a commit makes it stale.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0, throwOnError: true },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function refreshQueries(queryClient: QueryClient): void {
  // A hidden screen's query is not restarted. Left to finish, it would mark pages read before the commit as fresh.
  void queryClient.cancelQueries({ type: 'inactive' });
  void queryClient.invalidateQueries();
}

export function BooksProvider({ books, children }: { books: Books; children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const checkedBooks = useMemo(() => addClockCheck(books), [books]);
  useEffect(() => books.subscribe(() => refreshQueries(queryClient)), [books, queryClient]);
  return (
    <BooksContext value={checkedBooks}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </BooksContext>
  );
}
