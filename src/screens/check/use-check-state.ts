import { useEffect, useState } from 'react';
import { CHECK_NAMES, type CheckFailure, countViolations } from '../../books/check/check-books';
import { useBooks } from '../common/services';

type CheckState =
  { status: 'running'; fraction: number } | { status: 'finished'; failures: CheckFailure[] } | { status: 'aborted' };

/**
 * Runs each check once, as a read of its own, so that leaving the screen frees the database after the current one.
 * `useBooksQuery` would repeat the checks on every commit, and would crash on a damaged file.
 */
export function useCheckState(): CheckState {
  const books = useBooks();
  const [results, setResults] = useState<CheckFailure[]>([]);
  const [isAborted, setIsAborted] = useState(false);

  useEffect(() => {
    const check = CHECK_NAMES[results.length];
    if (check === undefined) return;
    books.read(countViolations, check).then(
      (rowCount) => setResults([...results, { check, rowCount }]),
      (error: unknown) => {
        console.error(error);
        setIsAborted(true);
      },
    );
  }, [books, results]);

  if (isAborted) return { status: 'aborted' };
  if (results.length < CHECK_NAMES.length) return { status: 'running', fraction: results.length / CHECK_NAMES.length };
  return { status: 'finished', failures: results.filter(({ rowCount }) => rowCount > 0) };
}
