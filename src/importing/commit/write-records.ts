import type { Transaction } from '../../books/books';
import type { ImportType } from '../../books/import-tables';
import { insertRows } from '../../books/sql/insert-rows';
import { processInBatches } from '../../lib/progress';
import type { CustomerRecord, ExpenseRecord, ImportRecord } from '../records/record';
import { writePayments } from './write-payments';
import type { WriteRequest } from './write-request';
import { writeSales } from './write-sales';

function writeOpeningBalances(
  tx: Transaction,
  { importId, records, onProgress }: WriteRequest<CustomerRecord>,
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

function writeExpenses(tx: Transaction, { importId, records, onProgress }: WriteRequest<ExpenseRecord>): Promise<void> {
  const expenses = records.map(({ id, record }) => ({ ...record.fields, id, importId, createdAt: tx.now }));
  return processInBatches(expenses, (batch) => insertRows(tx, 'expense', batch), onProgress);
}

const WRITERS = {
  customers: writeOpeningBalances,
  sales: writeSales,
  payments: writePayments,
  expenses: writeExpenses,
};

/** Every record in `request` must be of the kind that `sheetType` holds. The caller must then call `settleAccount`. */
export function writeRecords(
  tx: Transaction,
  sheetType: ImportType,
  request: WriteRequest<ImportRecord>,
): Promise<void> {
  return WRITERS[sheetType](tx, request as WriteRequest<never>);
}
