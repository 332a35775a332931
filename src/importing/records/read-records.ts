import type { ImportType } from '../../books/import-tables';
import { type ProgressListener, scaleProgress } from '../../lib/progress';
import type { Layout } from '../table/layout';
import { createCustomerParser } from './customers';
import { createExpenseParser } from './expenses';
import { createPaymentParser } from './payments';
import type { ImportRecord } from './record';
import { parseSales } from './sales';
import { createSource, type ParseResult, parseRows, type ReadSettings, type Source } from './source';
import { checkTotal, findUnlabelledTotalRow, type TotalCheck } from './total-check';

/** Everything that a sheet says. It does not depend on the entries in the books. */
export interface Reading extends ParseResult<ImportRecord> {
  sheetType: ImportType;
  source: Source;
  totalCheck: TotalCheck | null;
}

const ROW_PARSER_FACTORIES = {
  customers: createCustomerParser,
  payments: createPaymentParser,
  expenses: createExpenseParser,
};

export async function readRecords(
  layout: Layout<ImportType>,
  settings: ReadSettings,
  onProgress?: ProgressListener,
): Promise<Reading> {
  const { sheetType } = layout;
  const source = await createSource(layout, settings, scaleProgress(onProgress, 0, 0.2));
  const totalRow = findUnlabelledTotalRow(source);
  if (totalRow) {
    source.dataRows.pop();
    source.totalRows.push(totalRow);
  }

  const onParseProgress = scaleProgress(onProgress, 0.2, 1);
  const result =
    sheetType === 'sales'
      ? await parseSales(source, onParseProgress)
      : await parseRows<ImportRecord>(source, ROW_PARSER_FACTORIES[sheetType](source), onParseProgress);
  return { ...result, sheetType, source, totalCheck: checkTotal(source, result) };
}
