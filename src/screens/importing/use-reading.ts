import { useCallback, useState } from 'react';
import { type ReadOptions, suggestOptions } from '../../importing/records/options';
import type { ReadSettings } from '../../importing/records/source';
import type { Layout } from '../../importing/table/layout';
import type { ProgressListener } from '../../lib/progress';
import { useBusiness, useToday } from '../common/services';
import { type JobState, useJob } from './use-job';

export interface OptionsState {
  onOptionsChange: (changes: Partial<ReadOptions>) => void;
}

/** Holds what the owner has changed of the suggested options. */
export function useOptionChanges(): OptionsState & { changes: Partial<ReadOptions> } {
  const [changes, setChanges] = useState<Partial<ReadOptions>>({});
  const onOptionsChange = useCallback(
    (added: Partial<ReadOptions>) => setChanges((previous) => ({ ...previous, ...added })),
    [],
  );
  return { changes, onOptionsChange };
}

/** Reads a sheet with the suggested options, and again when the owner changes one. */
export function useReading<SheetLayout extends Layout, Result>(
  readSheet: (layout: SheetLayout, settings: ReadSettings, onProgress: ProgressListener) => Promise<Result>,
  layout: SheetLayout,
): JobState<Result> & OptionsState {
  const business = useBusiness();
  const today = useToday();
  const { changes, onOptionsChange } = useOptionChanges();
  const job = useCallback(
    (onProgress: ProgressListener) =>
      readSheet(
        layout,
        { business, today, options: { ...suggestOptions(layout, business, today), ...changes } },
        onProgress,
      ),
    [readSheet, layout, business, today, changes],
  );
  return { ...useJob(job), onOptionsChange };
}
