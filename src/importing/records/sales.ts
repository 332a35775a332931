import { type IsoDate, requireOnOrAfter } from '../../domain/date';
import { normalizeName } from '../../domain/names';
import { parseNote } from '../../domain/strings';
import { processInBatches, type ProgressListener, scaleProgress } from '../../lib/progress';
import { createDateReader, createTextReader } from '../table/columns';
import { convertToRowError } from '../table/row-error';
import { getHeader } from '../table/table';
import { calculateBill } from './calculate-bill';
import { type BillRows, groupBillRows } from './group-bills';
import { getCompactLabelKey } from './party';
import type { SaleRecord } from './record';
import { createSaleRowParser, type SaleRow } from './sale-rows';
import type { ParseResult, Source } from './source';

export async function parseSales(source: Source, onProgress?: ProgressListener): Promise<ParseResult<SaleRecord>> {
  const parseSaleRow = createSaleRowParser(source);
  const readDueDate = createDateReader(source, 'dueDate');
  const readNote = createTextReader(source, 'note');
  const hasBillTotalHeader = /bill|invoice|grand/i.test(getHeader(source, 'total'));
  const { records, errors }: ParseResult<SaleRecord> = { records: [], errors: [] };

  function appendBill({ rows, billNumber, date, party, error: headingError }: BillRows): void {
    if (headingError) errors.push({ ...headingError, rows });
    if (headingError || date === null || !party) return;

    let currentRow = rows[0];
    try {
      const saleRows: SaleRow[] = [];
      let dueDate: IsoDate | null = null;
      let note: string | null = null;
      for (currentRow of rows) {
        saleRows.push(parseSaleRow(currentRow));
        dueDate ??= readDueDate(currentRow);
        note ??= parseNote(readNote(currentRow));
        if (dueDate !== null) requireOnOrAfter(dueDate, date, 'dueDate');
      }
      currentRow = rows[0];
      const { bill, ambiguity } = calculateBill(saleRows, source.currency, hasBillTotalHeader);
      const amount = bill.total;
      const identity = billNumber === null ? getCompactLabelKey(bill.lines[0]?.item ?? '') : normalizeName(billNumber);
      const fingerprint = `${party.key}|${amount}|${identity}`;
      records.push({
        kind: 'sale',
        rows,
        date,
        amount,
        fingerprint,
        party,
        billNumber,
        bill,
        ambiguity,
        dueDate,
        note,
      });
    } catch (error) {
      errors.push(convertToRowError(error, currentRow, rows));
    }
  }

  const bills = await groupBillRows(source, scaleProgress(onProgress, 0, 0.4));
  await processInBatches(bills, (batch) => batch.forEach(appendBill), scaleProgress(onProgress, 0.4, 1));
  return { records, errors };
}
