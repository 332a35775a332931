import type { ReturnRequest } from '../../../src/books/adjustments/record-return';
import type { VoidRequest } from '../../../src/books/corrections/void-entry';
import type { SaleEdit, SaleRequest } from '../../../src/books/sales/sale-commands';
import type { CounterMethod } from '../../../src/domain/sale-terms';
import { applySpareCredit, removeAllocations } from './account';
import { voidTree } from './corrections';
import { checkTradeDate } from './rules';
import { editSale, payAtCounter, recordReturn, recordSale } from './sales';
import { addEntry, addViolationIf, getRow, listChildren, listEntries, type Model, type ModelEntry } from './state';

export const CASH_CUSTOMER_ID = 0;

export function recordCashSale(model: Model, request: Omit<SaleRequest, 'customerId'>, method: CounterMethod): void {
  const sale = recordSale(model, { ...request, customerId: CASH_CUSTOMER_ID });
  payAtCounter(model, sale, { method, amount: sale.amount }, sale);
}

function listMoney(model: Model, sale: ModelEntry): ModelEntry[] {
  return listEntries(model, ({ paidWithSaleId }) => paidWithSaleId === sale.id);
}

/** A return's refund is the entry after it. */
function voidWithMoney(model: Model, entry: ModelEntry, reason: string): void {
  for (const child of listChildren(model, entry)) voidWithMoney(model, child, reason);
  const money = entry.kind === 'sale' ? listMoney(model, entry) : [getRow(model.entries, entry.id + 1)];
  for (const voided of [entry, ...money]) voidTree(model, voided, reason);
}

export function voidCashEntry(model: Model, { entryId, reason }: VoidRequest): void {
  const entry = getRow(model.entries, entryId);
  if (entry.kind === 'sale' || entry.kind === 'return') return voidWithMoney(model, entry, reason);
  voidTree(model, entry, reason);
  addViolationIf(model, true, 'cashSaleOnly');
}

export function editCashSale(model: Model, saleId: number, request: SaleEdit): void {
  const sale = getRow(model.entries, saleId);
  const returns = listChildren(model, sale);
  editSale(model, saleId, request);
  for (const { id, voidReason } of returns) {
    if (voidReason !== null) voidTree(model, getRow(model.entries, id + 1), voidReason);
  }
  for (const payment of listMoney(model, sale)) {
    const method = request.cashMethod ?? payment.method;
    const isSameMoney = method === payment.method && sale.amount === -payment.amount;
    if (!isSameMoney || (payment.confirmedOn ?? '') < sale.date) payment.confirmedOn = null;
    Object.assign(payment, { method, date: sale.date, amount: -sale.amount });
    removeAllocations(model, payment);
  }
  applySpareCredit(model, CASH_CUSTOMER_ID);
}

export function returnCashSale(model: Model, request: ReturnRequest): void {
  recordReturn(model, request);
  const { date, amount } = getRow(model.entries, model.entries.length);
  const method = request.refundMethod ?? listMoney(model, getRow(model.entries, request.saleId))[0]?.method;
  checkTradeDate(model, date);
  addEntry(model, { kind: 'refund', customerId: CASH_CUSTOMER_ID, date, amount: -amount, method });
  applySpareCredit(model, CASH_CUSTOMER_ID);
}
