import { isCashAccount } from '../../domain/cash-sale';
import { type CrateCounts, type CrateField, parseCrateCounts } from '../../domain/crates';
import type { IsoDate } from '../../domain/date';
import { type Decisions, type EntryQuestion, findAnswer } from '../../domain/decisions';
import type { Payment, Sale } from '../../domain/entry';
import { type Money, requireNonNegativeAmount } from '../../domain/money';
import { encodePreset } from '../../domain/presets';
import type { PaidNow } from '../../domain/sale-terms';
import type { SaleLineInput } from '../../domain/sale-total';
import { parseReason } from '../../domain/strings';
import { RuleError } from '../../domain/violation';
import {
  applyRates,
  type BillLine,
  getPricedDates,
  isPriced,
  type LineRate,
  parseBillLine,
  type UnpricedLine,
} from '../../domain/waiting-bill';
import { groupBy } from '../../lib/collections';
import type { ReadContext, Transaction } from '../context';
import type { EditOptions } from '../corrections/edit-entry';
import { voidEntry } from '../corrections/void-entry';
import { getCustomer } from '../customers/customer-store';
import { addToCrateCount, subtractFromCrateCount } from '../entries/crate-counts';
import { requireAnswers, requireOpenDay } from '../entries/guards';
import { editPayment } from '../payments/payment-commands';
import { recordAudit } from '../record-audit';
import { insertRows } from '../sql/insert-rows';
import type { WaitingBillRow } from '../tables';
import { recordPaidNow } from './counter-sale';
import { type RecordedSale, recordSale } from './sale-commands';
import { buildLineRows } from './sale-lines';
import { findWaitingPayment, getWaitingBill, type WaitingBill } from './waiting-bills';

export interface WaitingBillRequest {
  customerId: number;
  date: IsoDate;
  lines: (SaleLineInput | UnpricedLine)[];
  discount?: Money;
  /** An edit without it keeps the crates as they are. */
  crates?: CrateCounts;
  decisions?: Decisions;
}

type BillContent = Pick<WaitingBill, 'customerId' | 'date' | 'lines' | 'discount' | CrateField>;

function parseContent(request: WaitingBillRequest, editedBill?: WaitingBill): BillContent {
  const { customerId, date, lines, discount = 0 } = request;
  if (isCashAccount(customerId)) throw new RuleError({ code: 'cashSaleOnly' });
  return {
    customerId,
    date,
    lines: lines.map(parseBillLine),
    discount: requireNonNegativeAmount(discount, 'discount'),
    ...parseCrateCounts(request.crates ?? editedBill),
  };
}

async function insertLines(tx: Transaction, waitingBillId: number, lines: readonly BillLine[]): Promise<void> {
  const rows = (await buildLineRows(tx, lines)).map((row) => ({ waitingBillId, ...row }));
  await insertRows(tx, 'waitingLine', rows);
}

async function getOpenBill(context: ReadContext, billId: number): Promise<WaitingBill> {
  const bill = await getWaitingBill(context, billId);
  if (bill.saleId !== null || bill.dropReason !== null) throw new RuleError({ code: 'notWaiting' });
  return bill;
}

export interface RecordedWaitingBill {
  bill: WaitingBill;
  payment: Payment | null;
  balance: Money;
}

/** Saves a bill that has a line without a rate. `paidNow` is an ordinary payment at once. */
export async function recordWaitingBill(
  tx: Transaction,
  request: WaitingBillRequest,
  paidNow: PaidNow | null,
): Promise<RecordedWaitingBill> {
  const { lines, ...columns } = parseContent(request);
  if (lines.every(isPriced)) throw new Error('Every one of lines has an amount: use recordSale');
  await requireOpenDay(tx, columns.date);
  const paid = paidNow && (await recordPaidNow(tx, request, paidNow));

  const { id } = await tx.db
    .insertInto('waitingBill')
    .values({ ...columns, paymentId: paid?.payment.id, createdAt: tx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await insertLines(tx, id, lines);
  await addToCrateCount(tx, 'waitingBill', { ...columns, id });
  const after = { ...columns, lines, discount: columns.discount === 0 ? null : columns.discount };
  await recordAudit(tx, { entity: 'waitingBill', entityId: id, action: 'create', after });
  const { balance } = paid ?? (await getCustomer(tx, columns.customerId));
  return { bill: await getWaitingBill(tx, id), payment: paid?.payment ?? null, balance };
}

async function updateBill(tx: Transaction, bill: WaitingBill, changes: Partial<WaitingBillRow>): Promise<void> {
  await subtractFromCrateCount(tx, 'waitingBill', bill);
  await tx.db.updateTable('waitingBill').set(changes).where('id', '=', bill.id).execute();
  await addToCrateCount(tx, 'waitingBill', { ...bill, ...changes });
}

async function replaceContent(tx: Transaction, bill: WaitingBill, after: BillContent, reason?: string): Promise<void> {
  const { lines, ...columns } = after;
  await updateBill(tx, bill, columns);
  await tx.db.deleteFrom('waitingLine').where('waitingBillId', '=', bill.id).execute();
  await insertLines(tx, bill.id, lines);
  const before = parseContent(bill, bill);
  await recordAudit(tx, { entity: 'waitingBill', entityId: bill.id, action: 'edit', before, after, reason });
}

/** Returns the payment taken with `bill`, unless there is none or the owner has answered that it stays as it is. */
async function findFollowingPayment(
  context: ReadContext,
  bill: WaitingBill,
  topic: EntryQuestion['topic'],
  decisions: Decisions | undefined,
): Promise<Payment | null> {
  const entry = await findWaitingPayment(context, bill);
  if (!entry) return null;
  requireAnswers([{ topic, entry }], decisions);
  return findAnswer({ topic, entry }, decisions) === 'keep' ? null : entry;
}

/** Changes a waiting bill. If every line then has a rate, the bill becomes a sale, which is returned. */
export async function editWaitingBill(
  tx: Transaction,
  billId: number,
  request: WaitingBillRequest,
): Promise<RecordedSale | null> {
  const { customerId, date, decisions } = request;
  const bill = await getOpenBill(tx, billId);
  const content = parseContent(request, bill);
  if (date !== bill.date) await requireOpenDay(tx, date);

  const isMoved = customerId !== bill.customerId || date !== bill.date;
  const payment = isMoved ? await findFollowingPayment(tx, bill, 'paymentOfMovedSale', decisions) : null;
  if (payment) {
    const reason = encodePreset(customerId === bill.customerId ? 'wrongDate' : 'wrongCustomer');
    await editPayment(tx, payment.id, { ...payment, amount: -payment.amount, customerId, date, reason, decisions });
  }
  await replaceContent(tx, bill, content);

  const { lines } = content;
  if (!lines.every(isPriced)) return null;
  const recorded = await recordSale(tx, {
    ...content,
    lines,
    crates: content,
    decisions,
    ...getPricedDates(bill, date, tx.today),
  });
  await updateBill(tx, { ...bill, ...content }, { saleId: recorded.sale.id });
  return recorded;
}

/** Gives rates to the unpriced lines of any number of bills, and returns the sales that result. */
export async function setWaitingRates(
  tx: Transaction,
  rates: readonly LineRate[],
  decisions?: Decisions,
): Promise<Sale[]> {
  const sales: Sale[] = [];
  for (const [billId, billRates] of groupBy(rates, (rate) => rate.billId)) {
    const bill = await getOpenBill(tx, billId);
    const recorded = await editWaitingBill(tx, billId, {
      ...bill,
      lines: applyRates(bill.lines, billRates),
      decisions,
    });
    if (recorded) sales.push(recorded.sale);
  }
  return sales;
}

export type RestoredBill = { id: number } & Pick<WaitingBillRequest, 'lines' | 'discount'> & CrateCounts;

/** Undoes the pricing or editing of bills: it voids the sales that they became, and puts back `previousBills`. */
export async function restoreWaitingBills(
  tx: Transaction,
  previousBills: readonly RestoredBill[],
  options: EditOptions,
): Promise<void> {
  for (const previous of previousBills) {
    const bill = await getWaitingBill(tx, previous.id);
    if (bill.saleId !== null) {
      await updateBill(tx, bill, { saleId: null });
      await voidEntry(tx, { entryId: bill.saleId, ...options });
    }
    const { lines, discount } = previous;
    await replaceContent(tx, bill, parseContent({ ...bill, lines, discount, crates: previous }), options.reason);
  }
}

export async function dropWaitingBill(tx: Transaction, billId: number, options: EditOptions): Promise<void> {
  const reason = parseReason(options.reason);
  const bill = await getOpenBill(tx, billId);
  const payment = await findFollowingPayment(tx, bill, 'paymentOfVoidSale', options.decisions);
  await updateBill(tx, bill, { dropReason: reason });
  await recordAudit(tx, {
    entity: 'waitingBill',
    entityId: billId,
    action: 'drop',
    before: { lines: bill.lines, ...parseCrateCounts(bill) },
    reason,
  });
  if (payment) await voidEntry(tx, { entryId: payment.id, ...options });
}
