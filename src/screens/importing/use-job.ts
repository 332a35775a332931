import { useEffect, useState } from 'react';
import type { ProgressListener } from '../../lib/progress';
import type { Unsubscribe } from '../../ports/device';
import { useKeepAwake } from '../common/use-keep-awake';

export interface JobState<Result> {
  /** The latest result. It stays while a newer run is in progress. */
  result: Result | undefined;
  /** The progress of the current run, or null if `result` is up to date. */
  fraction: number | null;
}

/**
 * Runs a long job, and again whenever `job` changes or `subscribe` reports a change. A failure goes to the error
 * boundary. `useBooksQuery` does not fit: a sheet is too large to serialize as a query key.
 */
export function useJob<Result>(
  job: (onProgress: ProgressListener) => Promise<Result>,
  subscribe?: (listener: () => void) => Unsubscribe,
): JobState<Result> {
  const [revision, setRevision] = useState(0);
  const [fraction, setFraction] = useState(0);
  const [outcome, setOutcome] = useState<{ job: unknown; revision: number; result?: Result; error?: unknown }>();

  useEffect(() => subscribe?.(() => setRevision((previous) => previous + 1)), [subscribe]);
  useEffect(() => {
    let isCurrent = true;
    function updateProgress(value: number): void {
      // Throwing stops a superseded run at its next progress report; its rejection is ignored below.
      if (!isCurrent) throw new Error('The job was superseded');
      setFraction(value);
    }
    job(updateProgress).then(
      (result) => isCurrent && setOutcome({ job, revision, result }),
      (error: unknown) => isCurrent && setOutcome({ job, revision, error }),
    );
    return () => {
      isCurrent = false;
      setFraction(0);
    };
  }, [job, revision]);

  const isRunning = outcome?.job !== job || outcome.revision !== revision;
  useKeepAwake(isRunning);

  if (outcome && 'error' in outcome) throw outcome.error;
  return { result: outcome?.result, fraction: isRunning ? fraction : null };
}
