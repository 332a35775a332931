import type { EditOptions } from '../../../src/books/corrections/edit-entry';
import type { PaymentRequest } from '../../../src/books/payments/payment-commands';
import type { SaleRequest } from '../../../src/books/sales/sale-commands';
import type { RestoredBill, WaitingBillRequest } from '../../../src/books/sales/waiting-commands';
import type { Decisions } from '../../../src/domain/decisions';
import type { PaidNow } from '../../../src/domain/sale-terms';
import type { LineRate, UnpricedLine } from '../../../src/domain/waiting-bill';
import { voidEntry } from './corrections';
import { editPayment } from './payments';
import { checkPositive, checkReason, checkTradeDate, listClosedDates } from './rules';
import { payAtCounter, recordSale } from './sales';
import { addViolationIf, getRow, listEntries, type Model, type ModelEntry, type ModelWaitingBill } from './state';

export function isWaiting({ saleId, dropReason }: ModelWaitingBill): boolean {
  return saleId === null && dropReason === null;
}

export function recordWaitingBill(model: Model, request: WaitingBillRequest, paidNow: PaidNow | null): void {
  const { customerId, date, lines, discount = 0 } = request;
  const paymentId = paidNow && model.entries.length + 1;
  checkTradeDate(model, date);
  if (paidNow) payAtCounter(model, request, paidNow);
  const id = model.waitingBills.length + 1;
  const crates = request.crates ?? { cratesOut: null, cratesBack: null };
  model.waitingBills.push({
    id,
    customerId,
    date,
    lines,
    discount,
    ...crates,
    paymentId,
    saleId: null,
    dropReason: null,
  });
}

/** Returns the bill's payment if `decisions` has `answer` for it. Any other answer but "keep" is no answer. */
function findDecidedPayment(
  model: Model,
  bill: ModelWaitingBill,
  answer: string,
  decisions: Decisions = {},
): ModelEntry | null {
  const [payment] = listEntries(model, ({ id, customerId }) => id === bill.paymentId && customerId === bill.customerId);
  if (!payment || payment.chequeStatus === 'bounced' || decisions[payment.id] === 'keep') return null;
  addViolationIf(model, decisions[payment.id] !== answer, 'decisionRequired');
  return payment;
}

export function editWaitingBill(
  model: Model,
  billId: number,
  request: WaitingBillRequest & { decisions?: Decisions },
): void {
  const { customerId, date, lines, discount = 0, decisions } = request;
  const bill = getRow(model.waitingBills, billId);
  addViolationIf(model, !isWaiting(bill), 'notWaiting');
  if (date !== bill.date) checkTradeDate(model, date);
  const isMoved = customerId !== bill.customerId || date !== bill.date;
  const payment = isMoved ? findDecidedPayment(model, bill, 'move', decisions) : null;
  if (payment) {
    const reason = customerId === bill.customerId ? 'preset:wrongDate' : 'preset:wrongCustomer';
    const moved = { ...(payment as PaymentRequest), amount: -payment.amount, chequeNumber: '004417', customerId, date };
    editPayment(model, payment.id, { ...moved, reason, decisions });
  }
  Object.assign(bill, { customerId, date, discount }, request.crates);
  if (JSON.stringify(lines) !== JSON.stringify(bill.lines)) bill.lines = lines;

  if (lines.some((line) => 'amount' in line && line.amount === null)) return;
  const dates = listClosedDates(model).includes(date) && date < model.today ? { date: model.today, takenOn: date } : {};
  bill.saleId = recordSale(model, {
    ...(request as SaleRequest),
    ...dates,
    crates: { cratesOut: bill.cratesOut, cratesBack: bill.cratesBack },
  }).id;
}

export function setWaitingRates(model: Model, rates: readonly LineRate[], decisions?: Decisions): void {
  for (const { rate } of rates) checkPositive(model, rate);
  for (const billId of new Set(rates.map((rate) => rate.billId))) {
    const bill = getRow(model.waitingBills, billId);
    const lines = bill.lines.map((line, index) => {
      const rate = rates.find((given) => given.billId === billId && given.lineIndex === index)?.rate;
      const { item, unit, quantityThousandths } = line as UnpricedLine;
      return rate === undefined ? line : { item, unit, quantityThousandths, rate };
    });
    editWaitingBill(model, billId, { ...bill, lines, decisions });
  }
}

export function restoreWaitingBills(model: Model, previousBills: readonly RestoredBill[], options: EditOptions): void {
  for (const { id, lines, discount = 0, cratesOut, cratesBack } of previousBills) {
    const bill = getRow(model.waitingBills, id);
    const entryId = bill.saleId;
    Object.assign(bill, { lines, discount, cratesOut, cratesBack, saleId: null });
    if (entryId !== null) voidEntry(model, { entryId, ...options });
  }
}

export function dropWaitingBill(model: Model, billId: number, options: EditOptions): void {
  const bill = getRow(model.waitingBills, billId);
  checkReason(model, options.reason);
  addViolationIf(model, !isWaiting(bill), 'notWaiting');
  const payment = findDecidedPayment(model, bill, 'void', options.decisions);
  bill.dropReason = options.reason;
  if (payment) voidEntry(model, { entryId: payment.id, ...options });
}
