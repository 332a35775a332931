import { useCallback, useState } from 'react';
import { type Matching, matchStatement } from '../../importing/bank/match-statement';
import { readStatement, type Statement, swapSides } from '../../importing/bank/read-statement';
import type { Layout } from '../../importing/table/layout';
import type { ProgressListener } from '../../lib/progress';
import { useBooks } from '../common/services';
import { useJob } from '../importing/use-job';
import { type OptionsState, useReading } from '../importing/use-reading';

interface MatchingState extends OptionsState {
  /** The latest statement with its matches. It stays while a newer one is in progress. */
  result: (Matching & { statement: Statement }) | undefined;
  /** Null if `result` is up to date. */
  fraction: number | null;
  onSwapSides: () => void;
}

/** Reads a statement and matches it, again after each change to the books or to how it is read. */
export function useMatching(layout: Layout<'bank'>): MatchingState {
  const books = useBooks();
  const [isSwapped, setIsSwapped] = useState(false);
  const { result: suggestion, fraction: readFraction, ...optionsState } = useReading(readStatement, layout);
  const matchJob = useCallback(
    async (onProgress: ProgressListener) => {
      if (!suggestion) return undefined;
      const statement = isSwapped ? swapSides(suggestion) : suggestion;
      return { statement, ...(await books.read(matchStatement, statement.lines, onProgress)) };
    },
    [books, suggestion, isSwapped],
  );
  const { result, fraction: matchFraction } = useJob(matchJob, books.subscribe);
  const fraction = readFraction ?? matchFraction;
  return { ...optionsState, result, fraction, onSwapSides: () => setIsSwapped(!isSwapped) };
}
