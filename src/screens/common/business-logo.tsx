import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { findLogo } from '../../books/business/logo';
import { LogoMark } from '../../ui/avatar';
import { useBooksQuery } from './use-books-query';

function StoredLogo(): ReactNode {
  return <LogoMark logo={useBooksQuery(findLogo) ?? null} />;
}

/** An unreadable logo must not take down the header that holds it. */
export function BusinessLogo(): ReactNode {
  return (
    <ErrorBoundary fallback={<LogoMark logo={null} />}>
      <StoredLogo />
    </ErrorBoundary>
  );
}
