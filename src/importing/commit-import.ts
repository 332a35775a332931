import type { Transaction } from '../books/context';
import { IMPORT_TYPES } from '../books/import-tables';
import { writeImport, type WriteOptions } from '../books/imports/write-import';
import { scaleProgress } from '../lib/progress';
import { saveMapping } from './columns/saved-mappings';
import { hasChanges, type ImportPlan, planImport, type PlanRequest } from './plan/plan-import';
import type { ImportReference } from './table/tags';

export interface CommittedPlan extends ImportPlan {
  /** Null if there was nothing to import. */
  reference: ImportReference | null;
}

/** Plans the import against the books as they are now, writes it, and returns what it did. */
export async function commitImport(tx: Transaction, request: PlanRequest & WriteOptions): Promise<CommittedPlan> {
  const { fileName, readings, decisions, onProgress } = request;
  const plan = await planImport(tx, { ...request, onProgress: scaleProgress(onProgress, 0, 0.15) });
  const sheetType = IMPORT_TYPES.find((type) => readings.some((reading) => reading.sheetType === type));
  if (sheetType === undefined || !hasChanges(plan)) return { ...plan, reference: null };

  const id = await writeImport(
    tx,
    { ...plan, fileName, sheetType },
    { decisions, onProgress: scaleProgress(onProgress, 0.15, 1) },
  );
  for (const { layout, source } of readings) {
    // Read in another date order, the same file would look new the next time.
    const { dateOrders, decimalMarks } = source.options;
    const hasFormats = Object.keys({ ...dateOrders, ...decimalMarks }).length > 0;
    await saveMapping(tx, {
      ...layout,
      choices: { ...layout.choices, ...(hasFormats && { formats: { dateOrders, decimalMarks } }) },
    });
  }
  return { ...plan, reference: { id, importedAt: tx.now } };
}
