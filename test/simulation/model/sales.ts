import type { ReturnRequest } from '../../../src/books/adjustments/record-return';
import type { SaleEdit, SaleRequest } from '../../../src/books/sales/sale-commands';
import type { PaidNow } from '../../../src/domain/sale-terms';
import { applySpareCredit, getBalance, getRemaining } from './account';
import { editEntry, finishChange, moveOpeningBefore } from './corrections';
import { recordPayment } from './payments';
import { checkEventDate, checkNotVoid, checkPositive, checkTiedCredits, checkTradeDate, sumTiedCredits } from './rules';
import { addEntry, addViolationIf, getRow, listChildren, type Model, type ModelEntry, shiftDate } from './state';

function priceQuantity(thousandths: number, rate: number): number {
  return Number((BigInt(thousandths) * BigInt(rate) + 500n) / 1000n);
}

function buildSaleFields(
  model: Model,
  { customerId, date, lines, discount = 0, crates }: SaleRequest,
  roundingStep: number,
  creditDays: number,
): Pick<ModelEntry, 'customerId' | 'date' | 'amount'> & Partial<ModelEntry> {
  let subtotal = 0;
  for (const line of lines) {
    const lineAmount = typeof line.rate !== 'number' ? line.amount : priceQuantity(line.quantityThousandths, line.rate);
    checkPositive(model, lineAmount);
    subtotal += lineAmount;
  }
  addViolationIf(model, discount >= subtotal, 'discountTooLarge');
  const net = subtotal - discount;
  const rounded = roundingStep === 0 ? net : Math.round(net / roundingStep) * roundingStep;
  const amount = rounded === 0 ? net : rounded;
  const terms = { roundingStep, creditDays, dueDate: shiftDate(date, creditDays) };
  const firstLine = lines.find((line) => 'quantityThousandths' in line);
  return { customerId, date, amount, subtotal, discount, roundOff: amount - net, firstLine, ...terms, ...crates };
}

function getCreditDays(model: Model, customerId: number): number {
  return model.customers.find(({ id }) => id === customerId)?.creditDays ?? 0;
}

export function recordSale(model: Model, request: SaleRequest): ModelEntry {
  const { customerId, takenOn = null } = request;
  const roundingStep = model.rounding * 10 ** model.currencyDecimals;
  const fields = buildSaleFields(model, request, roundingStep, getCreditDays(model, customerId));
  checkTradeDate(model, request.date);
  moveOpeningBefore(model, { customerId, date: request.date }, request.decisions);
  const sale = addEntry(model, { ...fields, kind: 'sale', number: String(model.nextNumbers.bill++), takenOn });
  applySpareCredit(model, customerId);
  return sale;
}

export function payAtCounter(
  model: Model,
  { customerId, date, decisions }: Pick<SaleRequest, 'customerId' | 'date' | 'decisions'>,
  { method, amount, isForThisBill }: PaidNow,
  sale?: ModelEntry,
): void {
  const chosenAmount = sale && isForThisBill ? Math.min(getRemaining(model, sale), amount) : 0;
  const choices = sale && chosenAmount > 0 ? [{ debitId: sale.id, amount: chosenAmount }] : [];
  recordPayment(model, {
    customerId,
    date,
    amount,
    method,
    place: 'office',
    choices,
    paidWithSaleId: sale?.id,
    decisions,
  });
}

export function recordCounterSale(model: Model, request: SaleRequest, paidNow: PaidNow | null): void {
  const sale = recordSale(model, request);
  if (paidNow) payAtCounter(model, request, paidNow, sale);
}

export function editSale(model: Model, saleId: number, request: SaleEdit): void {
  const sale = getRow(model.entries, saleId);
  const creditDays =
    request.customerId === sale.customerId ? sale.creditDays : getCreditDays(model, request.customerId);
  const takenOn = sale.takenOn !== null && sale.takenOn >= request.date ? null : sale.takenOn;
  editEntry(
    model,
    sale,
    { ...buildSaleFields(model, request, sale.roundingStep ?? 0, creditDays ?? 0), takenOn },
    request,
  );
}

function priceReturnedWeight(model: Model, sale: ModelEntry, thousandths: number): number {
  const { quantityThousandths = 0, rate = 0 } = sale.firstLine ?? {};
  const returned = listChildren(model, sale).reduce((total, child) => total + (child.returnedThousandths ?? 0), 0);
  addViolationIf(model, returned + thousandths > quantityThousandths, 'exceedsSoldQuantity');
  const creditable = sale.amount - sumTiedCredits(model, sale);
  addViolationIf(model, creditable === 0, 'exceedsSaleTotal');
  const subtotal = BigInt(sale.subtotal ?? 1);
  const [earlierShare = 0, share = 0] = [returned, returned + thousandths].map((quantity) =>
    Number(((BigInt(priceQuantity(quantity, rate)) * BigInt(sale.amount) * 10n) / subtotal + 5n) / 10n),
  );
  const isWholeBill = priceQuantity(returned + thousandths, rate) === sale.subtotal;
  return isWholeBill ? creditable : Math.min(share - earlierShare, creditable);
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
