import { isCashAccount } from '../../domain/cash-sale';
import { getLaterDate } from '../../domain/date';
import type { Decisions } from '../../domain/decisions';
import { isBouncedCheque } from '../../domain/entry';
import { type Money, requirePositiveAmount } from '../../domain/money';
import { parseNote, parseReason } from '../../domain/strings';
import { RuleError } from '../../domain/violation';
import type { Transaction } from '../context';
import { applyCorrection } from '../corrections/apply-correction';
import { requireWithinPayment, requireWithinSaleTotal } from '../entries/adjustment-limits';
import { getActiveEntry, getActiveSaleOrPayment } from '../entries/entry-queries';
import { insertEntry } from '../entries/entry-writes';
import { findOpenDispute, requireNoOpenDispute, requireTodayOrOpenDay } from '../entries/guards';
import { recordAudit, updateRow } from '../record-audit';
import type { Dispute } from '../tables';

interface Decision {
  disputeId: number;
  resolution?: string | null;
}

/** Opens a dispute on a sale or payment, and returns its id. The balance does not change. */
export async function raiseDispute(tx: Transaction, request: { entryId: number; reason: string }): Promise<number> {
  const reason = parseReason(request.reason);
  const entry = await getActiveSaleOrPayment(tx, request.entryId);
  if (isBouncedCheque(entry)) throw new RuleError({ code: 'chequeBounced' });
  if (isCashAccount(entry.customerId)) throw new RuleError({ code: 'cashSaleOnly' });
  await requireNoOpenDispute(tx, entry);

  const { id } = await tx.db
    .insertInto('dispute')
    .values({ entryId: entry.id, reason, status: 'open', openedOn: getLaterDate(tx.today, entry.date) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await recordAudit(tx, { entity: 'dispute', entityId: id, action: 'create', after: { status: 'open' }, reason });
  return id;
}

async function getOpenDispute({ db }: Transaction, disputeId: number): Promise<Dispute> {
  const dispute = await db.selectFrom('dispute').selectAll().where('id', '=', disputeId).executeTakeFirstOrThrow();
  if (dispute.status !== 'open') throw new RuleError({ code: 'disputeClosed' });
  return dispute;
}

async function closeDispute(tx: Transaction, before: Dispute, outcome: Partial<Dispute>): Promise<void> {
  const resolution = parseNote(outcome.resolution, 'resolution');
  const changes = { ...outcome, resolution, closedOn: getLaterDate(tx.today, before.openedOn) };
  await updateRow(tx, 'dispute', { action: 'resolve', before, changes, reason: resolution });
}

interface Acceptance extends Decision {
  /** The signed change to the balance: negative when the customer owes less. */
  amount: Money;
  /** `resolution` is the reason for any adjustment that this voids. */
  decisions?: Decisions;
}

export async function acceptDispute(tx: Transaction, request: Acceptance): Promise<void> {
  const { amount, resolution, decisions } = request;
  requirePositiveAmount(Math.abs(amount), 'amount');
  const dispute = await getOpenDispute(tx, request.disputeId);
  const parent = await getActiveEntry(tx, dispute.entryId);
  if (parent.kind === 'sale' && amount < 0) await requireWithinSaleTotal(tx, parent, -amount);
  if (parent.kind === 'payment' && amount > 0) await requireWithinPayment(tx, parent, amount);
  if (tx.today < parent.date) throw new RuleError({ code: 'clockBehind', minDate: parent.date });
  await requireTodayOrOpenDay(tx, tx.today);

  const adjustmentId = await insertEntry(tx, {
    kind: 'dispute',
    customerId: parent.customerId,
    parentId: parent.id,
    date: tx.today,
    dueDate: parent.dueDate,
    amount,
  });
  await closeDispute(tx, dispute, { status: 'accepted', adjustmentId, resolution });
  await applyCorrection(tx, { targets: [parent], decisions, reason: resolution, reasonField: 'resolution' });
}

export async function rejectDispute(tx: Transaction, { disputeId, resolution }: Decision): Promise<void> {
  await closeDispute(tx, await getOpenDispute(tx, disputeId), { status: 'rejected', resolution });
}

export async function closeDisputeAfterBounce(tx: Transaction, paymentId: number): Promise<void> {
  const dispute = await findOpenDispute(tx, paymentId);
  if (dispute) await closeDispute(tx, dispute, { status: 'bounced' });
}
