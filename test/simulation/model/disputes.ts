import type { Decisions } from '../../../src/domain/decisions';
import { getBalance } from './account';
import { finishChange } from './corrections';
import {
  checkDisputedAmount,
  checkEventDate,
  checkNotDisputed,
  checkNotVoid,
  checkPositive,
  checkReason,
  checkTiedCredits,
} from './rules';
import { addEntry, addViolationIf, getRow, type Model } from './state';

export function raiseDispute(model: Model, { entryId, reason }: { entryId: number; reason: string }): void {
  const entry = getRow(model.entries, entryId);
  checkReason(model, reason);
  checkNotVoid(model, entry);
  checkNotDisputed(model, entry);
  addViolationIf(model, entry.chequeStatus === 'bounced', 'chequeBounced');
  const openedOn = entry.date > model.today ? entry.date : model.today;
  model.disputes.push({ id: model.disputes.length + 1, entryId, status: 'open', openedOn, closedOn: null });
}

export function closeDispute(model: Model, disputeId: number, status: 'accepted' | 'rejected' | 'bounced'): void {
  const dispute = getRow(model.disputes, disputeId);
  addViolationIf(model, dispute.status !== 'open', 'disputeClosed');
  dispute.status = status;
  dispute.closedOn = dispute.openedOn > model.today ? dispute.openedOn : model.today;
}

export function rejectDispute(model: Model, { disputeId }: { disputeId: number }): void {
  closeDispute(model, disputeId, 'rejected');
}

export function acceptDispute(
  model: Model,
  request: { disputeId: number; amount: number; resolution?: string | null; decisions?: Decisions },
): void {
  const { disputeId, amount, decisions } = request;
  const entry = getRow(model.entries, getRow(model.disputes, disputeId).entryId);
  const { customerId, dueDate } = entry;
  const previousBalance = getBalance(model, customerId);
  checkPositive(model, Math.abs(amount));
  checkEventDate(model, model.today);
  addViolationIf(model, model.today < entry.date, 'clockBehind');

  closeDispute(model, disputeId, 'accepted');
  addEntry(model, { kind: 'dispute', customerId, parentId: entry.id, date: model.today, dueDate, amount });
  checkTiedCredits(model, entry);
  if (amount > 0) checkDisputedAmount(model, entry);
  finishChange(model, { entry, previousBalance, decisions, reason: request.resolution ?? '' });
}
