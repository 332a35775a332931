import { useRef, useState } from 'react';
import { type BackupFailure, classifyError } from '../../backup/backup-error';

export interface BackupTask {
  /** Ignored while a previous call is in progress. */
  run: (work: () => Promise<unknown>) => void;
  isRunning: boolean;
  failure: BackupFailure | null;
}

/** The counterpart of `useCommand` for work that fails with a `BackupError`. */
export function useBackupTask(): BackupTask {
  const isRunningRef = useRef(false);
  const [state, setState] = useState<Omit<BackupTask, 'run'>>({ isRunning: false, failure: null });

  async function runWork(work: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, failure: null });
    const failure = await work().then(() => null, classifyError);
    isRunningRef.current = false;
    setState({ isRunning: false, failure });
  }

  return { ...state, run: (work) => void runWork(work) };
}
