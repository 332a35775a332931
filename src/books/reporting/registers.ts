import type { DateRange, IsoDate } from '../../domain/date';
import type { EntryColumns } from '../../domain/entry';
import type { Money } from '../../domain/money';
import type { ReadContext } from '../context';
import { DISTINCT_NAME } from '../customers/customer-names';
import { type EntrySummary, listEntrySummaries } from '../entries/entry-summary';
import { queryOneRow } from '../sql/query-rows';
import type { Collection } from './collection-totals';
import type { NamedCustomer } from './customer-names';

/** Registers include void bills and receipts, which keep their numbers, so that the numbering shows no gap. */
export interface RegisterEntry extends NamedCustomer {
  id: number;
  date: IsoDate;
  number: string;
  voidReason: string | null;
}

export interface RegisterBill extends RegisterEntry, Record<'subtotal' | 'discount' | 'roundOff' | 'amount', Money> {
  dueDate: IsoDate;
}

/** A bounce has the receipt number, cheque number and bank of its cheque. */
export type RegisterReceipt = RegisterEntry &
  Collection &
  Pick<EntryColumns, 'chequeNumber' | 'bank' | 'transferReference'>;

const BILLS = `
  SELECT entry.id, date, number, customerId, ${DISTINCT_NAME} AS customerName, voidReason,
    dueDate, subtotal, discount, roundOff, amount
  FROM entry CROSS JOIN customer ON customer.id = customerId
  WHERE date BETWEEN ? AND ? AND kind = 'sale' ORDER BY date, entry.id`;

const RECEIPTS = `
  SELECT entry.id, entry.customerId, entry.date, entry.kind, entry.voidReason, entry.place, -entry.amount AS amount,
    ${DISTINCT_NAME} AS customerName,
    payment.number, payment.method, payment.chequeNumber, payment.bank, payment.transferReference
  FROM entry CROSS JOIN entry payment ON payment.id = ifnull(entry.parentId, entry.id)
  CROSS JOIN customer ON customer.id = entry.customerId
  WHERE entry.date BETWEEN ? AND ?
    AND (entry.kind = 'payment' OR (entry.kind = 'bounce' AND entry.voidReason IS NULL))
  ORDER BY entry.date, entry.id`;

const RECORD_COUNT = `
  SELECT (SELECT count(*) FROM entry WHERE date BETWEEN ? AND ?)
    + (SELECT count(*) FROM expense WHERE date BETWEEN ? AND ?) AS recordCount`;

export function listRegisterBills({ driver }: ReadContext, { from, to }: DateRange): Promise<RegisterBill[]> {
  return driver.query(BILLS, [from, to]);
}

export function listRegisterReceipts({ driver }: ReadContext, { from, to }: DateRange): Promise<RegisterReceipt[]> {
  return driver.query(RECEIPTS, [from, to]);
}

/** Returns the adjustments and reversals that are not void. */
export function listRegisterAdjustments(context: ReadContext, { from, to }: DateRange): Promise<EntrySummary[]> {
  return listEntrySummaries(
    context,
    `WHERE entry.date BETWEEN ? AND ? AND entry.kind NOT IN ('sale', 'payment', 'bounce') AND entry.voidReason IS NULL
     ORDER BY entry.date, entry.id`,
    [from, to],
  );
}

/** Counts the entries and expenses of the range. */
export async function countRecords(context: ReadContext, { from, to }: DateRange): Promise<number> {
  return (await queryOneRow<{ recordCount: number }>(context, RECORD_COUNT, [from, to, from, to])).recordCount;
}
