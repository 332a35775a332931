import { useCallback, useState } from 'react';
import { type ReadOptions, suggestOptions } from '../../importing/records/options';
import type { ReadSettings } from '../../importing/records/source';
import type { Layout } from '../../importing/table/layout';
import type { ProgressListener } from '../../lib/progress';
import { useBusiness, useToday } from '../common/services';
import { type JobState, useJob } from './use-job';

export interface OptionsState {
  options: ReadOptions;
  onOptionsChange: (options: ReadOptions) => void;
}

/** Reads a sheet with the suggested options, and again when the owner changes one. */
export function useReading<SheetLayout extends Layout, Result>(
  readSheet: (layout: SheetLayout, settings: ReadSettings, onProgress: ProgressListener) => Promise<Result>,
  layout: SheetLayout,
): JobState<Result> & OptionsState {
  const business = useBusiness();
  const today = useToday();
  const [options, onOptionsChange] = useState(() => suggestOptions(layout, business, today));
  const job = useCallback(
    (onProgress: ProgressListener) => readSheet(layout, { business, today, options }, onProgress),
    [readSheet, layout, business, today, options],
  );
  return { ...useJob(job), options, onOptionsChange };
}
