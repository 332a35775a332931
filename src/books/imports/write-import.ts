import { addDays } from '../../domain/date';
import { groupBy } from '../../lib/collections';
import { processInBatches, type ProgressListener, scaleProgress } from '../../lib/progress';
import type { Transaction } from '../context';
import type { EditOptions } from '../corrections/edit-entry';
import { settleChangedAccounts } from '../entries/settle-account';
import { RECORD_KINDS } from '../import-tables';
import { insertRows } from '../sql/insert-rows';
import {
  type ExpenseValues,
  getFingerprintDate,
  type ImportContent,
  type OpeningBalanceValues,
  type RecordValues,
  type SaleValues,
  type StoredRecord,
  type WriteRequest,
} from './import-content';
import { applyCorrections } from './import-corrections';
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
    .map(({ id, customerId, creditDays, record: { date, amount, owingSince } }) => {
      const columns = {
        kind: 'opening',
        date,
        amount,
        openAmount: amount,
        dueDate: amount > 0 ? (owingSince ?? addDays(date, creditDays)) : null,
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
  customer: writeOpeningBalances,
  opening: writeOpeningBalances,
  sale: writeSales,
  payment: writePayments,
  expense: writeExpenses,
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
  accepted: ImportContent['accepted'],
  firstId: number,
  getCustomerId: (id: number) => number,
): StoredRecord[] {
  const recordsByDate = groupBy(accepted, ({ record }) => record.date);
  const records: StoredRecord[] = [];
  for (const date of [...recordsByDate.keys()].sort()) {
    for (const { record, customer } of recordsByDate.get(date) ?? []) {
      const id = firstId + records.length;
      records.push({ id, record, customerId: getCustomerId(customer?.id ?? 0), creditDays: customer?.creditDays ?? 0 });
    }
  }
  return records;
}

export interface WriteOptions extends Pick<EditOptions, 'decisions'> {
  onProgress?: ProgressListener;
}

/** Writes an import in bulk, with one audit entry for all of its new records, and returns its id. */
export async function writeImport(tx: Transaction, content: ImportContent, options: WriteOptions): Promise<number> {
  const importId = await insertImportBatch(tx, content);
  const getCustomerId = await writeCustomers(tx, importId, content);
  await applyCorrections(tx, content.corrections, { importId, getCustomerId, decisions: options.decisions });

  const acceptedByKind = groupBy(content.accepted, ({ record }) => record.kind);
  const saleIds = new Map<RecordValues, number>();
  let writtenCount = 0;
  for (const kind of RECORD_KINDS.filter((name) => acceptedByKind.has(name))) {
    const firstId = await getNextId(tx, kind === 'expense' ? 'expense' : 'entry');
    const records = assignIds(acceptedByKind.get(kind) ?? [], firstId, getCustomerId);
    if (kind === 'sale' && acceptedByKind.has('payment')) for (const { id, record } of records) saleIds.set(record, id);

    const totalCount = content.accepted.length;
    const onProgress = scaleProgress(
      options.onProgress,
      writtenCount / totalCount,
      (writtenCount + records.length) / totalCount,
    );
    const request = {
      importId,
      records,
      findSaleId: (sale: SaleValues) => saleIds.get(sale),
      onProgress: scaleProgress(onProgress, 0, 0.9),
    };
    await WRITERS[kind](tx, request as WriteRequest<never>);
    await settleChangedAccounts(tx, scaleProgress(onProgress, 0.9, 1));

    await insertImportedRecords(
      tx,
      { importId, kind },
      groupBy(records, ({ record }) => getFingerprintDate(record)),
    );
    writtenCount += records.length;
  }
  return importId;
}
