import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import type { Books } from '../books/books';
import { addClockCheck } from '../books/clock-check';
import { createQueryCoordinator, QueryCoordinatorContext } from '../screens/common/query-coordinator';
import { BooksContext } from '../screens/common/services';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The data is local: it needs no network, and only a commit makes it stale.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0, throwOnError: true },
    },
  });
}

export function BooksProvider({ books, children }: { books: Books; children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [coordinator] = useState(() => createQueryCoordinator(queryClient));
  const checkedBooks = useMemo(() => addClockCheck(books), [books]);
  useEffect(() => books.subscribe(coordinator.handleCommit), [books, coordinator]);
  return (
    <BooksContext value={checkedBooks}>
      <QueryCoordinatorContext value={coordinator}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </QueryCoordinatorContext>
    </BooksContext>
  );
}
