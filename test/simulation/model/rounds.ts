import type { NewRoundRequest, RoundResult } from '../../../src/books/collect/round-commands';
import type { EditOptions } from '../../../src/books/corrections/edit-entry';
import type { MessageSubject } from '../../../src/domain/messages';
import { getBalance, listOpenEntries } from './account';
import { voidEntry } from './corrections';
import { recordCrateMove, voidCrateMove } from './crates';
import { recordExpense, voidExpense } from './office';
import { recordPayment } from './payments';
import { checkNotClosed, checkReason, checkTradeDate } from './rules';
import { addViolationIf, getRow, listEntries, type Model, type ModelRound } from './state';

function checkRoundOpen(model: Model, { handedCash, dropReason }: ModelRound): void {
  addViolationIf(model, handedCash !== null || dropReason !== null, 'roundNotOpen');
}

/** The model's customers have no area, and their numbers are in id order. */
export function createRound(model: Model, { date, scope }: NewRoundRequest): void {
  const isDue = (customerId: number): boolean =>
    listOpenEntries(model, customerId).some(({ dueDate }) => dueDate !== null && dueDate <= date);
  const customerIds = model.customers
    .map(({ id }) => id)
    .filter((id) => (scope === 'due' ? isDue(id) : getBalance(model, id) > 0));
  addViolationIf(model, customerIds.length === 0, 'roundEmpty');
  model.rounds.push({
    id: model.rounds.length + 1,
    date,
    customerIds,
    expenseIds: [],
    handedCash: null,
    dropReason: null,
  });
}

export function addRoundStop(model: Model, roundId: number, customerId: number): void {
  const round = getRow(model.rounds, roundId);
  checkRoundOpen(model, round);
  round.customerIds = [...round.customerIds, customerId];
}

export function saveRound(
  model: Model,
  roundId: number,
  { date, stops, expenses, handedCash, decisions }: RoundResult,
): void {
  const round = getRow(model.rounds, roundId);
  checkRoundOpen(model, round);
  checkTradeDate(model, date);
  for (const { stopNumber, payment, crates } of stops) {
    const common = { customerId: Number(round.customerIds[stopNumber - 1]), date, roundId, decisions };
    if (payment) recordPayment(model, { ...payment, ...common, crates, place: 'field' });
    else if (crates && (crates.cratesOut ?? crates.cratesBack) !== null)
      recordCrateMove(model, { ...crates, ...common, kind: 'exchange' });
  }
  for (const expense of expenses) {
    recordExpense(model, { ...expense, date, paidBy: 'cash' });
    round.expenseIds = [...round.expenseIds, model.expenses.length];
  }
  Object.assign(round, { date, handedCash });
}

export function undoRound(model: Model, roundId: number, options: EditOptions): void {
  const round = getRow(model.rounds, roundId);
  checkReason(model, options.reason);
  addViolationIf(model, round.handedCash === null, 'roundNotSaved');
  checkNotClosed(model, round.date);
  round.handedCash = null;
  for (const { id } of listEntries(model, (entry) => entry.roundId === roundId).reverse())
    voidEntry(model, { entryId: id, ...options });
  for (const { id, voidReason } of model.expenses) {
    if (voidReason === null && round.expenseIds.includes(id)) voidExpense(model, { expenseId: id, ...options });
  }
  for (const move of model.crateMoves) {
    if (move.voidReason === null && move.roundId === roundId) voidCrateMove(model, move.id, options);
  }
}

export function dropRound(model: Model, roundId: number, reason: string): void {
  const round = getRow(model.rounds, roundId);
  checkReason(model, reason);
  checkRoundOpen(model, round);
  round.dropReason = reason;
}

export function recordOpenedMessage(model: Model, customerId: number, subject: MessageSubject): void {
  model.openedMessages.push({ customerId, date: subject.kind === 'statement' ? subject.range.to : model.today });
}
