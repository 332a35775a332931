import type { ReturnRequest } from '../../../src/books/adjustments/record-return';
import type { EditOptions } from '../../../src/books/corrections/edit-entry';
import type { SaleRequest } from '../../../src/books/sales/sale-commands';
import { applySpareCredit, getBalance } from './account';
import { editEntry, finishChange } from './corrections';
import { checkEventDate, checkNotVoid, checkPositive, checkTiedCredits, checkTradeDate, sumTiedCredits } from './rules';
import { addEntry, addViolationIf, getRow, listChildren, type Model, type ModelEntry, shiftDate } from './state';

function priceQuantity(thousandths: number, rate: number): number {
  return Number((BigInt(thousandths) * BigInt(rate) + 500n) / 1000n);
}

function buildSaleFields(
  model: Model,
  { customerId, date, lines, discount = 0 }: SaleRequest,
  roundingStep: number,
  creditDays: number,
): Pick<ModelEntry, 'customerId' | 'date' | 'amount'> & Partial<ModelEntry> {
  let subtotal = 0;
  for (const line of lines) {
    const lineAmount = line.unit === null ? line.amount : priceQuantity(line.quantityThousandths, line.rate);
    checkPositive(model, lineAmount);
    subtotal += lineAmount;
  }
  addViolationIf(model, discount >= subtotal, 'discountTooLarge');
  const net = subtotal - discount;
  const rounded = roundingStep === 0 ? net : Math.round(net / roundingStep) * roundingStep;
  const amount = rounded === 0 ? net : rounded;
  const terms = { roundingStep, creditDays, dueDate: shiftDate(date, creditDays) };
  const firstLine = lines.find((line) => line.unit !== null);
  return { customerId, date, amount, subtotal, discount, roundOff: amount - net, firstLine, ...terms };
}

export function recordSale(model: Model, request: SaleRequest): void {
  const { creditDays } = getRow(model.customers, request.customerId);
  const fields = buildSaleFields(model, request, model.rounding * 10 ** model.currencyDecimals, creditDays);
  checkTradeDate(model, request.date);
  addEntry(model, { ...fields, kind: 'sale', number: String(model.nextNumbers.bill++) });
  applySpareCredit(model, request.customerId);
}

export function editSale(model: Model, saleId: number, request: SaleRequest & EditOptions): void {
  const sale = getRow(model.entries, saleId);
  editEntry(model, sale, buildSaleFields(model, request, sale.roundingStep ?? 0, sale.creditDays ?? 0), request);
}

function priceReturnedWeight(model: Model, sale: ModelEntry, thousandths: number): number {
  const { quantityThousandths = 0, rate = 0 } = sale.firstLine ?? {};
  const returned = listChildren(model, sale).reduce((total, child) => total + (child.returnedThousandths ?? 0), 0);
  addViolationIf(model, returned + thousandths > quantityThousandths, 'exceedsSoldQuantity');
  const creditable = sale.amount - sumTiedCredits(model, sale);
  addViolationIf(model, creditable === 0, 'exceedsSaleTotal');
  return Math.min(priceQuantity(thousandths, rate), creditable);
}

export function recordReturn(model: Model, request: ReturnRequest): void {
  const { date, decisions } = request;
  const sale = getRow(model.entries, request.saleId);
  const { customerId } = sale;
  const previousBalance = getBalance(model, customerId);
  const returnedThousandths = 'amount' in request ? null : request.quantityThousandths;
  const amount = 'amount' in request ? request.amount : priceReturnedWeight(model, sale, request.quantityThousandths);
  checkNotVoid(model, sale);
  checkPositive(model, amount);
  checkEventDate(model, date);
  addViolationIf(model, date < sale.date, 'dateTooEarly');

  addEntry(model, { kind: 'return', customerId, parentId: sale.id, date, amount: -amount, returnedThousandths });
  checkTiedCredits(model, sale);
  finishChange(model, { entry: sale, previousBalance, decisions, reason: request.note ?? '' });
}
