import {
  type Adjustment,
  type Entry,
  getTakenDate,
  isAdjustment,
  isVoid,
  type Payment,
  type Sale,
} from '../../domain/entry';
import { RuleError } from '../../domain/violation';
import type { ReadContext } from '../context';
import { queryOneRow } from '../sql/query-rows';

export function getEntry(context: ReadContext, entryId: number): Promise<Entry> {
  return queryOneRow(context, 'SELECT * FROM entry WHERE id = ?', [entryId]);
}

/** Like `getEntry`, but rejects a void entry. */
export async function getActiveEntry(context: ReadContext, entryId: number): Promise<Entry> {
  const entry = await getEntry(context, entryId);
  if (isVoid(entry)) throw new RuleError({ code: 'alreadyVoid' });
  return entry;
}

export async function getActiveSale(context: ReadContext, saleId: number): Promise<Sale> {
  const entry = await getActiveEntry(context, saleId);
  if (entry.kind !== 'sale') throw new Error(`Entry ${saleId} has kind "${entry.kind}", expected "sale"`);
  return entry;
}

export async function getActivePayment(context: ReadContext, paymentId: number): Promise<Payment> {
  const entry = await getActiveEntry(context, paymentId);
  if (entry.kind !== 'payment') throw new Error(`Entry ${paymentId} has kind "${entry.kind}", expected "payment"`);
  return entry;
}

export async function getActiveSaleOrPayment(context: ReadContext, entryId: number): Promise<Sale | Payment> {
  const entry = await getActiveEntry(context, entryId);
  if (entry.kind !== 'sale' && entry.kind !== 'payment') {
    throw new Error(`Entry ${entryId} has kind "${entry.kind}", expected "sale" or "payment"`);
  }
  return entry;
}

/** Returns the non-void entries tied to `parentId`, oldest first. */
export function listChildEntries({ driver }: ReadContext, parentId: number): Promise<Entry[]> {
  return driver.query<Entry>('SELECT * FROM entry WHERE parentId = ? AND voidReason IS NULL ORDER BY id', [parentId]);
}

export async function listTiedAdjustments(context: ReadContext, parentId: number): Promise<Adjustment[]> {
  return (await listChildEntries(context, parentId)).filter(isAdjustment);
}

/** Returns the payment that was saved with `entry` as "Paid now", while the two have the same customer and date. */
export async function findPaidNowPayment({ driver }: ReadContext, entry: Entry): Promise<Payment | null> {
  if (entry.kind !== 'sale') return null;
  const [payment] = await driver.query<Payment>(
    `SELECT * FROM entry WHERE (paidWithSaleId = ? OR id = (SELECT paymentId FROM waitingBill WHERE saleId = ?))
       AND customerId = ? AND date = ? AND voidReason IS NULL`,
    [entry.id, entry.id, entry.customerId, getTakenDate(entry)],
  );
  return payment ?? null;
}
