import type { Transaction } from '../books/context';
import { writeImport } from '../books/imports/write-import';
import { type ProgressListener, scaleProgress } from '../lib/progress';
import { type ImportPlan, planImport } from './plan/plan-import';
import type { Answers } from './plan/questions';
import type { Reading } from './records/read-records';
import { saveMapping } from './table/choose-layout';

export interface CommitRequest {
  fileName: string;
  reading: Reading;
  answers: Answers;
  onProgress?: ProgressListener;
}

/** Plans the import against the books as they are now, writes it, and returns what it did. */
export async function commitImport(tx: Transaction, request: CommitRequest): Promise<ImportPlan> {
  const { fileName, reading, answers, onProgress } = request;
  const { sheetType } = reading;
  const plan = await planImport(tx, reading, answers, scaleProgress(onProgress, 0, 0.15));
  if (plan.accepted.length === 0) return plan;

  const content = { ...plan, fileName, sheetType, amount: plan.amount - plan.advances };
  await writeImport(tx, content, scaleProgress(onProgress, 0.15, 1));
  // Read in another date order, the same file would look new the next time.
  const { dateOrders, decimalMarks } = reading.source.options;
  await saveMapping(tx, { ...reading.source, savedFormats: { dateOrders, decimalMarks } });
  return plan;
}
