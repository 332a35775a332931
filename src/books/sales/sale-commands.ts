import { getCurrency } from '../../domain/currency';
import { addDays, countDaysBetween, type IsoDate, requireValidDate } from '../../domain/date';
import type { Sale } from '../../domain/entry';
import { convertToMinorUnits, type Money } from '../../domain/money';
import { calculateSaleTotals, parseSaleLine, recalculateSaleTotals, type SaleLineInput } from '../../domain/sale-total';
import { parseNote } from '../../domain/strings';
import { getBusiness } from '../business/business';
import { reserveNumbers } from '../business/sequences';
import type { Transaction } from '../context';
import { editEntry, type EditOptions } from '../corrections/edit-entry';
import { getCustomer } from '../customers/customer-store';
import { getActiveSale } from '../entries/entry-queries';
import { insertEntry } from '../entries/entry-writes';
import { requireOpenDay } from '../entries/guards';
import { settleAccount } from '../entries/settle-account';
import { insertSaleLines, listSaleLines } from './sale-lines';

export interface SaleRequest {
  customerId: number;
  date: IsoDate;
  lines: SaleLineInput[];
  discount?: Money;
  note?: string | null;
}

export interface RecordedSale {
  sale: Sale;
  /** The customer's balance after the sale. */
  balance: Money;
}

export async function recordSale(tx: Transaction, request: SaleRequest): Promise<RecordedSale> {
  const { customerId, date } = request;
  const business = await getBusiness(tx);
  const roundingStep = convertToMinorUnits(business.rounding, getCurrency(business.currencyCode));
  const lines = request.lines.map(parseSaleLine);
  const { total, ...totals } = calculateSaleTotals(lines, request.discount ?? 0, roundingStep);
  const note = parseNote(request.note);
  await requireOpenDay(tx, date);
  const { creditDays } = await getCustomer(tx, customerId);

  const saleId = await insertEntry(tx, {
    kind: 'sale',
    customerId,
    date,
    dueDate: addDays(date, creditDays),
    number: String(await reserveNumbers(tx, 'bill')),
    amount: total,
    ...totals,
    roundingStep,
    note,
  });
  await insertSaleLines(tx, saleId, lines);
  const balance = await settleAccount(tx, customerId);
  return { sale: await getActiveSale(tx, saleId), balance };
}

/** The sale keeps its number, its rounding step and its credit days, even when it moves to another customer. */
export async function editSale(tx: Transaction, saleId: number, request: SaleRequest & EditOptions): Promise<void> {
  const { customerId, reason, decisions } = request;
  const before = await getActiveSale(tx, saleId);
  const lines = request.lines.map(parseSaleLine);
  const { total, ...totals } = recalculateSaleTotals(before, lines, request.discount ?? 0);
  const date = requireValidDate(request.date, 'date');
  const dueDate = addDays(date, countDaysBetween(before.date, before.dueDate));

  await editEntry(tx, {
    before,
    changes: { customerId, date, dueDate, amount: total, ...totals, note: parseNote(request.note) },
    related: { before: { lines: await listSaleLines(tx, saleId) }, after: { lines } },
    reason,
    decisions,
  });
  await tx.db.deleteFrom('saleLine').where('saleId', '=', saleId).execute();
  await insertSaleLines(tx, saleId, lines);
}
