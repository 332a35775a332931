import type { Transaction } from '../../books/books';
import { settleAccount } from '../../books/entries/settle-account';
import { insertCustomers, insertPartyLinks } from '../../books/imports/import-customers';
import { recoverWriteOffs } from '../../books/imports/import-entries';
import { insertImportBatch, insertImportedRecords } from '../../books/imports/import-history';
import { type ProgressListener, reportProgress, scaleProgress } from '../progress';
import type { Reading } from '../records/read-records';
import { saveMapping } from '../table/choose-layout';
import { type ImportPlan, planImport } from './plan-import';
import type { Answers } from './questions';
import { writeRecords } from './write-records';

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

/** Plans the import against the books as they are now, writes it, and returns what it did. */
export async function commitImport(tx: Transaction, request: CommitRequest): Promise<ImportPlan> {
  const { fileName, reading, answers, onProgress } = request;
  const { sheetType } = reading;
  const plan = await planImport(tx, reading, answers, scaleProgress(onProgress, 0, 0.15));
  if (plan.accepted.length === 0) return plan;

  const amount = plan.amount - plan.advances;
  const importId = await insertImportBatch(tx, { fileName, sheetType, recordCount: plan.accepted.length, amount });
  const getCustomerId = await writeCustomers(tx, importId, plan);
  const written = await writeRecords(tx, plan, {
    importId,
    getCustomerId,
    onProgress: scaleProgress(onProgress, 0.15, 0.7),
  });
  await insertImportedRecords(tx, importId, written);
  if (sheetType === 'payments') await recoverWriteOffs(tx, importId);
  // Read in another date order, the same file would look new the next time.
  const { dateOrders, decimalMarks } = reading.source.options;
  await saveMapping(tx, { ...reading.source, savedFormats: { dateOrders, decimalMarks } });

  const customers = [...new Set(plan.accepted.map(({ customer }) => customer))];
  for (const [index, customer] of customers.entries()) {
    if (customer) await settleAccount(tx, getCustomerId(customer.id));
    if (index % ACCOUNTS_PER_PROGRESS_STEP === 0)
      await reportProgress(scaleProgress(onProgress, 0.7, 1), index / customers.length);
  }
  return plan;
}
