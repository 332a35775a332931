import type { AdjustmentRequest } from '../../../src/books/adjustments/adjustment-commands';
import type { OpeningBalanceRequest } from '../../../src/books/adjustments/opening-balance';
import { applySpareCredit, getBalance } from './account';
import { editEntry, moveOpeningBefore, voidEntry } from './corrections';
import { checkEventDate, checkPositive, checkTradeDate } from './rules';
import { addEntry, addViolationIf, getRow, listEntries, type Model, type ModelEntry, shiftDate } from './state';

export function checkForgivable(model: Model, { customerId, date, amount }: Omit<AdjustmentRequest, 'kind'>): void {
  addViolationIf(model, amount > getBalance(model, customerId), 'exceedsBalance');
  addViolationIf(model, amount > getBalance(model, customerId, date), 'exceedsPastBalance');
}

export function recordAdjustment(model: Model, request: AdjustmentRequest): void {
  const { kind, customerId, date, amount } = request;
  const isForgiveness = kind === 'waiver' || kind === 'writeOff';
  checkPositive(model, amount);
  checkEventDate(model, date);
  if (isForgiveness) checkForgivable(model, request);
  if (kind === 'refund') {
    checkTradeDate(model, date);
    addViolationIf(model, amount > -getBalance(model, customerId), 'exceedsAdvance');
    addViolationIf(model, amount > -getBalance(model, customerId, date), 'exceedsPastAdvance');
  }
  moveOpeningBefore(model, { customerId, date }, request.decisions);
  const method = kind === 'refund' ? (request.method ?? 'cash') : null;
  addEntry(model, { kind, customerId, date, amount: isForgiveness ? -amount : amount, method });
  applySpareCredit(model, customerId);
}

function getOpeningCreditDays(model: Model, customerId: number, opening: ModelEntry | undefined): number {
  if (!opening?.dueDate || opening.dueDate <= opening.date) return getRow(model.customers, customerId).creditDays;
  return (Date.parse(opening.dueDate) - Date.parse(opening.date)) / 86_400_000;
}

export function setOpeningBalance(model: Model, request: OpeningBalanceRequest): void {
  const { customerId, date, amount, owingSince = date, reason = '', decisions } = request;
  const opening = listEntries(model, (entry) => entry.customerId === customerId && entry.kind === 'opening')
    .sort((first, second) => first.date.localeCompare(second.date))
    .at(-1);
  const previousDate = opening?.date ?? '';
  const dueDate = amount > 0 ? (owingSince ?? shiftDate(date, getOpeningCreditDays(model, customerId, opening))) : null;
  addViolationIf(model, amount > 0 && owingSince !== null && owingSince > date, 'dateTooLate');

  if (amount === 0) {
    if (opening) voidEntry(model, { entryId: opening.id, reason, decisions });
  } else if (!opening) {
    checkEventDate(model, date);
    addEntry(model, { kind: 'opening', customerId, date, amount, dueDate });
    applySpareCredit(model, customerId);
  } else if (opening.amount !== amount || opening.date !== date || opening.dueDate !== dueDate) {
    editEntry(model, opening, { customerId, date, amount, dueDate }, { reason, decisions });
  }
  if (amount === 0 || date <= previousDate) return;
  const others = listEntries(model, (entry) => entry.customerId === customerId && entry.kind !== 'opening');
  const [first] = others.sort((left, right) => Date.parse(left.date) - Date.parse(right.date));
  if (first) moveOpeningBefore(model, first, decisions);
}
