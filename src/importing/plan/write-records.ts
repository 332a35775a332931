import type { Insertable } from 'kysely';
import type { Transaction } from '../../books/books';
import { reserveNumbers } from '../../books/business/sequences';
import { getNextId, reserveBillNumbers } from '../../books/imports/import-entries';
import type { ImportedRecord } from '../../books/imports/import-history';
import { insertRows } from '../../books/insert-rows';
import { resolveItemId } from '../../books/sales/sale-lines';
import type { Tables } from '../../books/tables';
import { groupBy } from '../../domain/collections';
import { addDays, type IsoDate } from '../../domain/date';
import { memoize } from '../memoize';
import { processInBatches, type ProgressListener } from '../progress';
import type { CustomerRecord, PaymentRecord, SaleRecord } from '../records/record';
import { getFingerprintDate } from './duplicates';
import type { ImportPlan } from './plan-import';
import type { PlannedRecord } from './plan-record';

type EntryRow = Insertable<Tables['entry']>;
type EntryKeys = Pick<EntryRow, 'id' | 'customerId' | 'importId' | 'createdAt'>;

function buildOpeningRow(keys: EntryKeys, { date, amount, owingSince }: CustomerRecord): EntryRow {
  return { kind: 'opening', date, amount, openAmount: amount, dueDate: amount > 0 ? owingSince : null, ...keys };
}

function buildSaleRow(keys: EntryKeys, record: SaleRecord, number: string, dueDate: IsoDate): EntryRow {
  const { date, amount, note } = record;
  const { subtotal, discount, roundOff } = record.bill;
  // With a rounding step of 0, a later edit does not round the sheet's total either.
  return {
    kind: 'sale',
    date,
    amount,
    openAmount: amount,
    dueDate,
    number,
    note,
    subtotal,
    discount,
    roundOff,
    roundingStep: 0,
    ...keys,
  };
}

function buildPaymentRow(keys: EntryKeys, { fields, confirmedOn }: PaymentRecord, number: string): EntryRow {
  const status = confirmedOn === null ? 'pending' : 'cleared';
  const chequeStatus = fields.method === 'cheque' ? status : null;
  return { kind: 'payment', openAmount: fields.amount, number, chequeStatus, confirmedOn, ...fields, ...keys };
}

/** Returns the first of the bill or receipt numbers that the app has to issue. */
async function reserveEntryNumbers(tx: Transaction, { reading, accepted }: ImportPlan): Promise<number> {
  if (reading.sheetType === 'payments') return reserveNumbers(tx, 'receipt', accepted.length);
  return reserveBillNumbers(
    tx,
    accepted.flatMap(({ record }) => (record.kind === 'sale' ? [record.billNumber] : [])),
  );
}

/** Inserts the accepted records in date order, unallocated. `getCustomerId` resolves provisional ids. */
export async function writeRecords(
  tx: Transaction,
  plan: ImportPlan,
  {
    importId,
    getCustomerId,
    onProgress,
  }: { importId: number; getCustomerId: (id: number) => number; onProgress?: ProgressListener },
): Promise<ImportedRecord[]> {
  const firstId = await getNextId(tx, plan.reading.sheetType === 'expenses' ? 'expense' : 'entry');
  let nextNumber = await reserveEntryNumbers(tx, plan);
  const getDueDate = memoize((creditDays: number) => memoize((date: IsoDate) => addDays(date, creditDays)));
  const itemIds = new Map<string, number>();
  const written: ImportedRecord[] = [];

  async function writeBatch(batch: PlannedRecord[]): Promise<void> {
    const entries: EntryRow[] = [];
    const saleLines: Insertable<Tables['saleLine']>[] = [];
    const expenses: Insertable<Tables['expense']>[] = [];

    for (const { record, customer } of batch) {
      const id = firstId + written.length;
      written.push({ id, date: getFingerprintDate(record), fingerprint: record.fingerprint });
      if (customer === null) {
        expenses.push({ ...record.fields, id, importId, createdAt: tx.now });
        continue;
      }
      const keys = { id, customerId: getCustomerId(customer.id), importId, createdAt: tx.now };
      if (record.kind === 'customer' && record.amount !== 0) entries.push(buildOpeningRow(keys, record));
      if (record.kind === 'payment') entries.push(buildPaymentRow(keys, record, String(nextNumber++)));
      if (record.kind !== 'sale') continue;

      const dueDate = record.dueDate ?? getDueDate(customer.creditDays)(record.date);
      entries.push(buildSaleRow(keys, record, record.billNumber ?? String(nextNumber++), dueDate));
      for (const [lineIndex, { item, unit, quantityThousandths, rate, amount }] of record.bill.lines.entries()) {
        const itemKey = `${unit} ${item}`;
        const itemId = itemIds.get(itemKey) ?? (await resolveItemId(tx, item, unit));
        itemIds.set(itemKey, itemId);
        saleLines.push({ saleId: id, lineIndex, itemId, quantityThousandths, rate, amount });
      }
    }
    await insertRows(tx, 'entry', entries);
    await insertRows(tx, 'saleLine', saleLines);
    await insertRows(tx, 'expense', expenses);
  }

  const days = [...groupBy(plan.accepted, ({ record }) => record.date)].sort(([first], [second]) =>
    first < second ? -1 : 1,
  );
  await processInBatches(
    days.flatMap(([, records]) => records),
    writeBatch,
    onProgress,
  );
  return written;
}
