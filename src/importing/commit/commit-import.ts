import type { Transaction } from '../../books/books';
import { settleAccount } from '../../books/entries/settle-account';
import { insertCustomers, insertPartyLinks } from '../../books/imports/import-customers';
import { getNextId } from '../../books/imports/import-entries';
import { insertImportBatch, insertImportedRecords } from '../../books/imports/import-history';
import { groupBy } from '../../lib/collections';
import { type ProgressListener, reportProgress, scaleProgress } from '../../lib/progress';
import { getFingerprintDate } from '../plan/duplicates';
import { type ImportPlan, planImport } from '../plan/plan-import';
import type { Answers } from '../plan/questions';
import type { Reading } from '../records/read-records';
import { saveMapping } from '../table/choose-layout';
import { writeRecords } from './write-records';
import type { StoredRecord } from './write-request';

export interface CommitRequest {
  fileName: string;
  reading: Reading;
  answers: Answers;
  onProgress?: ProgressListener;
}

const ACCOUNTS_PER_PROGRESS_STEP = 20;

/** Returns a function from a planned customer's id, which may be provisional, to the stored one. */
async function writeCustomers(tx: Transaction, importId: number, plan: ImportPlan): Promise<(id: number) => number> {
  const ids = await insertCustomers(tx, importId, plan.newCustomers);
  const storedIds = new Map(plan.newCustomers.map((customer, index) => [customer.id, ids[index]]));
  const getCustomerId = (id: number): number => storedIds.get(id) ?? id;
  await insertPartyLinks(
    tx,
    importId,
    plan.links.map((link) => ({ ...link, customerId: getCustomerId(link.customerId) })),
  );
  return getCustomerId;
}

/** Ids follow date order, and row order within a date, as if the records had been typed in day by day. */
function assignIds({ accepted }: ImportPlan, firstId: number, getCustomerId: (id: number) => number): StoredRecord[] {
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

async function settleAccounts(tx: Transaction, customerIds: number[], onProgress?: ProgressListener): Promise<void> {
  for (const [index, customerId] of customerIds.entries()) {
    if (index % ACCOUNTS_PER_PROGRESS_STEP === 0) await reportProgress(onProgress, index / customerIds.length);
    await settleAccount(tx, customerId);
  }
}

/** Plans the import against the books as they are now, writes it, and returns what it did. */
export async function commitImport(tx: Transaction, request: CommitRequest): Promise<ImportPlan> {
  const { fileName, reading, answers, onProgress } = request;
  const { sheetType } = reading;
  const plan = await planImport(tx, reading, answers, scaleProgress(onProgress, 0, 0.15));
  if (plan.accepted.length === 0) return plan;

  const amount = plan.amount - plan.advances;
  const importId = await insertImportBatch(tx, { fileName, sheetType, recordCount: plan.accepted.length, amount });
  const getCustomerId = await writeCustomers(tx, importId, plan);
  const records = assignIds(plan, await getNextId(tx, sheetType === 'expenses' ? 'expense' : 'entry'), getCustomerId);
  await writeRecords(tx, sheetType, { importId, records, onProgress: scaleProgress(onProgress, 0.15, 0.9) });
  if (sheetType !== 'expenses') {
    await settleAccounts(
      tx,
      [...new Set(records.map(({ customerId }) => customerId))],
      scaleProgress(onProgress, 0.9, 1),
    );
  }

  const fingerprints = records.map(({ id, record }) => ({
    id,
    date: getFingerprintDate(record),
    fingerprint: record.fingerprint,
  }));
  await insertImportedRecords(tx, importId, fingerprints);
  // Read in another date order, the same file would look new the next time.
  const { dateOrders, decimalMarks } = reading.source.options;
  await saveMapping(tx, { ...reading.source, savedFormats: { dateOrders, decimalMarks } });
  return plan;
}
