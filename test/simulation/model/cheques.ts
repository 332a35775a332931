import type { BounceRequest } from '../../../src/books/bank/cheque-commands';
import type { EditOptions } from '../../../src/books/corrections/edit-entry';
import { getBalance, getRemaining, listAllocations, removeAllocations } from './account';
import { finishChange, hasDeclinedRecovery, voidTree } from './corrections';
import { closeDispute } from './disputes';
import { recordPayment } from './payments';
import { checkEventDate, checkNotPresentedAgain, checkNotVoid, checkReason } from './rules';
import { addEntry, addViolationIf, getRow, listChildren, type Model, type ModelEntry, sumAmounts } from './state';

type ChequeEvent = Pick<BounceRequest, 'paymentId' | 'date'>;

function getCheque(model: Model, paymentId: number): ModelEntry {
  const cheque = getRow(model.entries, paymentId);
  checkNotVoid(model, cheque);
  return cheque;
}

function isReversal({ kind }: ModelEntry): boolean {
  return kind === 'bounce' || kind === 'reversal';
}

export function clearCheque(model: Model, { paymentId, date }: ChequeEvent): void {
  const cheque = getCheque(model, paymentId);
  addViolationIf(model, cheque.chequeStatus !== 'pending', 'chequeNotPending');
  addViolationIf(model, date < cheque.date || date < (cheque.chequeDate ?? ''), 'dateTooEarly');
  checkEventDate(model, date);
  cheque.chequeStatus = 'cleared';
  cheque.confirmedOn = date;
}

function addReversal(model: Model, entry: ModelEntry, date: string): void {
  addViolationIf(model, date < entry.date, 'dateTooEarly');
  const kind = entry.kind === 'payment' ? 'bounce' : 'reversal';
  const reversal = addEntry(model, {
    kind,
    customerId: entry.customerId,
    parentId: entry.id,
    date,
    amount: -entry.amount,
  });
  const [credit, debit] = entry.amount < 0 ? [entry, reversal] : [reversal, entry];
  for (const allocation of listAllocations(model, entry)) allocation.isEnded = true;
  model.allocations.push({ creditId: credit.id, debitId: debit.id, amount: debit.amount });
}

export function bounceCheque(model: Model, { paymentId, date, charge = 0, note, decisions }: BounceRequest): void {
  const cheque = getCheque(model, paymentId);
  const { customerId } = cheque;
  const previousBalance = getBalance(model, customerId);
  addViolationIf(model, cheque.chequeStatus !== 'pending', 'chequeNotPending');
  addViolationIf(model, date < (cheque.chequeDate ?? ''), 'dateTooEarly');
  checkEventDate(model, date);

  for (const entry of [cheque, ...listChildren(model, cheque)]) addReversal(model, entry, date);
  cheque.chequeStatus = 'bounced';
  const dispute = model.disputes.find(({ entryId, status }) => entryId === paymentId && status === 'open');
  if (dispute) closeDispute(model, dispute.id, 'bounced');
  if (charge > 0) addEntry(model, { kind: 'charge', customerId, date, amount: charge });
  finishChange(model, { entry: cheque, previousBalance, decisions, reason: note ?? '' });
}

export function revertCheque(model: Model, request: { paymentId: number } & EditOptions): void {
  const cheque = getCheque(model, request.paymentId);
  checkReason(model, request.reason);
  addViolationIf(model, cheque.chequeStatus === 'pending', 'chequeAlreadyPending');

  if (cheque.chequeStatus === 'bounced') {
    checkNotPresentedAgain(model, cheque);
    const previousBalance = getBalance(model, cheque.customerId);
    const reversed = [cheque, ...listChildren(model, cheque).filter((child) => !isReversal(child))];
    const reversals = reversed.flatMap((entry) => listChildren(model, entry).filter(isReversal));
    for (const reversal of reversals) voidTree(model, reversal, request.reason);
    const preferred = reversed.flatMap((entry) => removeAllocations(model, entry));
    finishChange(model, { ...request, entry: cheque, previousBalance, preferred });
  }
  cheque.chequeStatus = 'pending';
  cheque.confirmedOn = null;
}

export function presentChequeAgain(model: Model, { paymentId, date }: ChequeEvent): void {
  const cheque = getCheque(model, paymentId);
  const bounce = listChildren(model, cheque).find(isReversal);
  addViolationIf(model, cheque.chequeStatus !== 'bounced', 'chequeNotBounced');
  addViolationIf(model, date < (bounce?.date ?? ''), 'dateTooEarly');
  checkNotPresentedAgain(model, cheque);

  const waivers = listChildren(model, cheque).filter(({ kind }) => kind === 'waiver');
  const endedAllocations = model.allocations.filter(
    ({ creditId, isEnded }) => isEnded && [cheque, ...waivers].some(({ id }) => id === creditId),
  );
  const reopened = [...new Set(endedAllocations.map(({ debitId }) => debitId))].map((debitId) => ({
    debitId,
    amount: getRemaining(model, getRow(model.entries, debitId)),
  }));
  const choices = reopened.map(({ debitId, amount }) => {
    const paid = endedAllocations.filter((ended) => ended.creditId === paymentId && ended.debitId === debitId);
    return { debitId, amount: Math.min(amount, sumAmounts(paid)) };
  });

  const { customerId, amount, chequeDate } = cheque;
  recordPayment(model, {
    customerId,
    date,
    amount: -amount,
    method: 'cheque',
    place: cheque.place ?? 'office',
    choices: choices.filter((choice) => choice.amount > 0),
    waivedAmount: Math.max(Math.min(-sumAmounts(waivers), sumAmounts(reopened) + amount), 0),
    recoversWriteOff: !hasDeclinedRecovery(model, cheque),
    chequeDate,
    presentedFromId: paymentId,
  });
}
