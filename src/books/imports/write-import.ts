import { groupBy } from '../../lib/collections';
import { processInBatches, type ProgressListener, scaleProgress } from '../../lib/progress';
import type { Transaction } from '../context';
import { settleChangedAccounts } from '../entries/settle-account';
import { insertRows } from '../sql/insert-rows';
import {
  type ExpenseValues,
  getFingerprintDate,
  type ImportContent,
  type OpeningBalanceValues,
  type StoredRecord,
  type WriteRequest,
} from './import-content';
import { insertCustomers, insertPartyLinks } from './import-customers';
import { getNextId } from './import-entries';
import { insertImportBatch, insertImportedRecords } from './import-history';
import { writePayments } from './write-payments';
import { writeSales } from './write-sales';

function writeOpeningBalances(
  tx: Transaction,
  { importId, records, onProgress }: WriteRequest<OpeningBalanceValues>,
): Promise<void> {
  const entries = records
    .filter(({ record }) => record.amount !== 0)
    .map(({ id, customerId, record: { date, amount, owingSince } }) => {
      const columns = {
        kind: 'opening',
        date,
        amount,
        openAmount: amount,
        dueDate: amount > 0 ? owingSince : null,
      } as const;
      return { ...columns, id, customerId, importId, createdAt: tx.now };
    });
  return processInBatches(entries, (batch) => insertRows(tx, 'entry', batch), onProgress);
}

function writeExpenses(tx: Transaction, { importId, records, onProgress }: WriteRequest<ExpenseValues>): Promise<void> {
  const expenses = records.map(({ id, record }) => ({ ...record.fields, id, importId, createdAt: tx.now }));
  return processInBatches(expenses, (batch) => insertRows(tx, 'expense', batch), onProgress);
}

const WRITERS = {
  customers: writeOpeningBalances,
  sales: writeSales,
  payments: writePayments,
  expenses: writeExpenses,
};

/** Returns a function from a planned customer's id, which may be provisional, to the stored one. */
async function writeCustomers(
  tx: Transaction,
  importId: number,
  content: ImportContent,
): Promise<(id: number) => number> {
  const ids = await insertCustomers(tx, importId, content.newCustomers);
  const storedIds = new Map(content.newCustomers.map((customer, index) => [customer.id, ids[index]]));
  const getCustomerId = (id: number): number => storedIds.get(id) ?? id;
  await insertPartyLinks(
    tx,
    importId,
    content.links.map((link) => ({ ...link, customerId: getCustomerId(link.customerId) })),
  );
  return getCustomerId;
}

/** Ids follow date order, and row order within a date, as if the records had been typed in day by day. */
function assignIds(
  { accepted }: ImportContent,
  firstId: number,
  getCustomerId: (id: number) => number,
): StoredRecord[] {
  const recordsByDate = groupBy(accepted, ({ record }) => record.date);
  return [...recordsByDate.keys()]
    .sort()
    .flatMap((date) => recordsByDate.get(date) ?? [])
    .map(({ record, customer }, index) => ({
      id: firstId + index,
      record,
      customerId: getCustomerId(customer?.id ?? 0),
      creditDays: customer?.creditDays ?? 0,
    }));
}

/** Writes an import in bulk, with one audit entry for all of its records. */
export async function writeImport(
  tx: Transaction,
  content: ImportContent,
  onProgress?: ProgressListener,
): Promise<void> {
  const { fileName, sheetType, amount, accepted } = content;
  const importId = await insertImportBatch(tx, { fileName, sheetType, recordCount: accepted.length, amount });
  const getCustomerId = await writeCustomers(tx, importId, content);
  const records = assignIds(
    content,
    await getNextId(tx, sheetType === 'expenses' ? 'expense' : 'entry'),
    getCustomerId,
  );
  const request = { importId, records, onProgress: scaleProgress(onProgress, 0, 0.9) };
  await WRITERS[sheetType](tx, request as WriteRequest<never>);
  await settleChangedAccounts(tx, scaleProgress(onProgress, 0.9, 1));
  const fingerprints = records.map(({ id, record }) => ({
    id,
    date: getFingerprintDate(record),
    fingerprint: record.fingerprint,
  }));
  await insertImportedRecords(tx, importId, fingerprints);
}
