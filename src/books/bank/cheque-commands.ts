import type { AllocationPreference } from '../../domain/allocation';
import { type IsoDate, requireOnOrAfter } from '../../domain/date';
import type { Decisions } from '../../domain/decisions';
import { type ChequePayment, type Entry, isAdjustment } from '../../domain/entry';
import { type Money, requireNonNegativeAmount } from '../../domain/money';
import { getEarliestBankDate } from '../../domain/payment';
import type { PaymentOptions } from '../../domain/payment-plan';
import { parseNote, parseOptionalText, parseReason } from '../../domain/strings';
import { RuleError } from '../../domain/violation';
import { sumBy } from '../../lib/collections';
import type { ReadContext, Transaction } from '../context';
import { applyCorrection, voidWithChildren } from '../corrections/apply-correction';
import { closeDisputeAfterBounce } from '../disputes/dispute-commands';
import { endAllocations, insertAllocations, releaseAllocations } from '../entries/allocations';
import { getActivePayment, listChildEntries, listTiedAdjustments } from '../entries/entry-queries';
import { insertEntry, updateEntry } from '../entries/entry-writes';
import { requireNotPresentedAgain, requireTodayOrOpenDay } from '../entries/guards';
import { hasDeclinedRecovery } from '../entries/recoveries';
import { type RecordedPayment, recordPayment } from '../payments/payment-commands';
import { listOpenDebits, listPaidParts } from '../payments/payment-queries';

interface ChequeEvent {
  paymentId: number;
  date: IsoDate;
}

async function getActiveCheque(context: ReadContext, paymentId: number): Promise<ChequePayment> {
  const payment = await getActivePayment(context, paymentId);
  if (payment.method !== 'cheque') {
    throw new Error(`Payment ${paymentId} has method "${payment.method}", expected "cheque"`);
  }
  return payment;
}

async function getPendingCheque(context: ReadContext, paymentId: number): Promise<ChequePayment> {
  const cheque = await getActiveCheque(context, paymentId);
  if (cheque.chequeStatus !== 'pending') throw new RuleError({ code: 'chequeNotPending' });
  return cheque;
}

export async function clearCheque(tx: Transaction, request: ChequeEvent & { bankReference?: string }): Promise<void> {
  const cheque = await getPendingCheque(tx, request.paymentId);
  requireOnOrAfter(request.date, getEarliestBankDate(cheque));
  await requireTodayOrOpenDay(tx, request.date);
  const bankReference = parseOptionalText(request.bankReference, 'bankReference');
  await updateEntry(tx, {
    action: 'clear',
    before: cheque,
    changes: { chequeStatus: 'cleared', confirmedOn: request.date, bankReference },
  });
}

/** Adds the opposite of `entry`, and from that date on allocates the two to each other only. */
async function reverseEntry(tx: Transaction, entry: Entry, date: IsoDate, note: string | null): Promise<void> {
  requireOnOrAfter(date, entry.date);
  const { id, customerId, amount } = entry;
  const kind = entry.kind === 'payment' ? 'bounce' : 'reversal';
  const reversalId = await insertEntry(tx, { kind, customerId, date, amount: -amount, parentId: id, note });
  const sides = amount < 0 ? { creditId: id, debitId: reversalId } : { creditId: reversalId, debitId: id };
  await endAllocations(tx, id, date);
  await insertAllocations(tx, [{ ...sides, amount: Math.abs(amount), startDate: date }]);
}

export interface BounceRequest extends ChequeEvent {
  /** A fee to the customer. It is not tied to the cheque. */
  charge?: Money;
  note?: string | null;
  decisions?: Decisions;
}

export async function bounceCheque(tx: Transaction, request: BounceRequest): Promise<void> {
  const { paymentId, date, decisions } = request;
  const cheque = await getPendingCheque(tx, paymentId);
  const charge = requireNonNegativeAmount(request.charge ?? 0, 'charge');
  const note = parseNote(request.note);
  await requireTodayOrOpenDay(tx, requireOnOrAfter(date, getEarliestBankDate(cheque)));

  for (const entry of [cheque, ...(await listChildEntries(tx, paymentId))]) await reverseEntry(tx, entry, date, note);
  await updateEntry(tx, { action: 'bounce', before: cheque, changes: { chequeStatus: 'bounced' }, reason: note });
  await closeDisputeAfterBounce(tx, paymentId);
  const { customerId, chequeNumber } = cheque;
  if (charge > 0) await insertEntry(tx, { kind: 'charge', customerId, date, amount: charge, chequeNumber });
  await applyCorrection(tx, { targets: [cheque], decisions, reason: note, reasonField: 'note' });
}

interface RevertRequest {
  paymentId: number;
  reason: string;
  decisions?: Decisions;
}

/** Voids the bounce and its reversals, and returns the allocations that the bounce had ended. */
async function voidBounce(tx: Transaction, cheque: ChequePayment, reason: string): Promise<AllocationPreference[]> {
  await requireNotPresentedAgain(tx, cheque.id);
  const preferences = [];
  for (const entry of [cheque, ...(await listTiedAdjustments(tx, cheque.id))]) {
    for (const child of await listChildEntries(tx, entry.id)) {
      if (!isAdjustment(child)) await voidWithChildren(tx, child, reason);
    }
    preferences.push(...(await releaseAllocations(tx, entry.id)));
  }
  return preferences;
}

/** Puts a cheque that was wrongly marked cleared or bounced back to pending. */
export async function revertCheque(tx: Transaction, request: RevertRequest): Promise<void> {
  const reason = parseReason(request.reason);
  const cheque = await getActiveCheque(tx, request.paymentId);
  if (cheque.chequeStatus === 'pending') throw new RuleError({ code: 'chequeAlreadyPending' });
  if (cheque.chequeStatus === 'bounced') {
    await applyCorrection(tx, {
      targets: [cheque],
      decisions: request.decisions,
      reason,
      applyChange: () => voidBounce(tx, cheque, reason),
    });
  }
  await updateEntry(tx, {
    action: 'revert',
    before: cheque,
    changes: { chequeStatus: 'pending', confirmedOn: null, bankReference: null },
    reason,
  });
}

/** Returns the bills, waiver and recovery of a bounced cheque, as far as they still apply. */
async function getRepeatedOptions(context: ReadContext, cheque: ChequePayment): Promise<PaymentOptions> {
  const debits = await listOpenDebits(context, cheque.customerId);
  const openAmounts = new Map(debits.map(({ id, openAmount }) => [id, openAmount]));
  const waiver = (await listChildEntries(context, cheque.id)).find(({ kind }) => kind === 'waiver');
  const paidParts = await listPaidParts(context, cheque.id, true);
  const waivedParts = waiver ? await listPaidParts(context, waiver.id, true) : [];
  const settledIds = new Set([...paidParts, ...waivedParts].map(({ debitId }) => debitId));
  const shortfall = sumBy([...settledIds], (debitId) => openAmounts.get(debitId) ?? 0) + cheque.amount;
  return {
    choices: paidParts
      .map(({ debitId, amount }) => ({ debitId, amount: Math.min(amount, openAmounts.get(debitId) ?? 0) }))
      .filter(({ amount }) => amount > 0),
    waivedAmount: waiver ? Math.max(Math.min(-waiver.amount, shortfall), 0) : 0,
    recoversWriteOff: !(await hasDeclinedRecovery(context, cheque)),
  };
}

/** Records a bounced cheque as a new pending payment. */
export async function presentChequeAgain(tx: Transaction, { paymentId, date }: ChequeEvent): Promise<RecordedPayment> {
  const cheque = await getActiveCheque(tx, paymentId);
  const bounce = (await listChildEntries(tx, paymentId)).find((child) => child.kind === 'bounce');
  if (!bounce) throw new RuleError({ code: 'chequeNotBounced' });
  await requireNotPresentedAgain(tx, paymentId);
  requireOnOrAfter(date, bounce.date);

  const { customerId, method, place, chequeNumber, bank, chequeDate } = cheque;
  return recordPayment(tx, {
    customerId,
    method,
    place,
    chequeNumber,
    bank,
    chequeDate,
    ...(await getRepeatedOptions(tx, cheque)),
    date,
    amount: -cheque.amount,
    presentedFromId: paymentId,
  });
}
