import type { Adjustment, Entry, Payment } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { calculateRecovery } from '../../domain/payment';
import { sumBy } from '../../lib/collections';
import type { ReadContext, Transaction } from '../context';
import { queryOneRow } from '../sql/query-rows';
import { getWrittenOffAmount, listWriteOffsAndRecoveries } from './adjustment-limits';
import { listChildEntries } from './entry-queries';
import { insertEntry, updateEntry } from './entry-writes';
import { requireMutableEntry, requireTodayOrOpenDay } from './guards';

type PaymentFigures = Pick<Payment, 'id' | 'customerId' | 'date' | 'amount'>;

/** Returns the customer's write-offs, or none if recoveries have taken all of them back. */
export async function listUnrecoveredWriteOffs(context: ReadContext, customerId: number): Promise<Adjustment[]> {
  const adjustments = await listWriteOffsAndRecoveries(context, customerId);
  return sumBy(adjustments, ({ amount }) => amount) < 0 ? adjustments.filter(({ kind }) => kind === 'writeOff') : [];
}

/**
 * Ties a recovery to `payment`. If the payment is back-dated to before a write-off, the recovery is dated today:
 * on the payment's date it would raise past balances by money that had not been written off yet.
 */
export async function insertRecovery(
  tx: Transaction,
  payment: Pick<Payment, 'id' | 'customerId' | 'date'>,
  amount: Money,
): Promise<void> {
  const { id: parentId, customerId } = payment;
  const writeOffs = await listUnrecoveredWriteOffs(tx, customerId);
  const date = writeOffs.some((writeOff) => writeOff.date > payment.date) ? tx.today : payment.date;
  await requireTodayOrOpenDay(tx, date);
  await insertEntry(tx, { kind: 'recovery', customerId, parentId, date, amount });
}

/** Returns what `payment` recovers of `writtenOff`, given the entries that were made or dated before it. */
async function calculateRecoveryAsEntered(
  context: ReadContext,
  payment: PaymentFigures,
  writtenOff: Money,
): Promise<Money> {
  if (writtenOff <= 0) return 0;
  const { balance } = await queryOneRow<{ balance: Money }>(
    context,
    `SELECT ifnull(sum(amount), 0) AS balance FROM entry INDEXED BY entry_customer
     WHERE customerId = ? AND (id < ? OR date < ?) AND id <> ? AND parentId IS NOT ? AND voidReason IS NULL`,
    [payment.customerId, payment.id, payment.date, payment.id, payment.id],
  );
  return calculateRecovery(-payment.amount, balance, writtenOff);
}

async function findRecovery(context: ReadContext, paymentId: number): Promise<Entry | undefined> {
  return (await listChildEntries(context, paymentId)).find(({ kind }) => kind === 'recovery');
}

/** Whether `payment` could have recovered a write-off, and the owner kept it as an advance instead. */
export async function hasDeclinedRecovery(context: ReadContext, payment: Payment): Promise<boolean> {
  if (await findRecovery(context, payment.id)) return false;
  const writtenOff = await getWrittenOffAmount(context, payment.customerId);
  return (await calculateRecoveryAsEntered(context, payment, writtenOff)) > 0;
}

/** Gives an edited payment the recovery that it would have had if it had been entered that way. */
export async function updateRecovery(
  tx: Transaction,
  before: Payment,
  after: PaymentFigures,
  reason: string,
): Promise<void> {
  const isMoved = after.customerId !== before.customerId;
  if (!isMoved && (after.amount === before.amount || (await hasDeclinedRecovery(tx, before)))) return;

  const recovery = await findRecovery(tx, after.id);
  const writtenOff = (await getWrittenOffAmount(tx, after.customerId)) + (recovery?.amount ?? 0);
  const amount = await calculateRecoveryAsEntered(tx, after, writtenOff);
  if (recovery) await setRecoveryAmount(tx, recovery, amount, reason);
  else if (amount > 0) await insertRecovery(tx, after, amount);
}

/** An `amount` of 0 voids the recovery. */
async function setRecoveryAmount(tx: Transaction, before: Entry, amount: Money, reason: string): Promise<void> {
  if (amount === before.amount) return;
  await requireMutableEntry(tx, before);
  if (amount > 0) await updateEntry(tx, { action: 'edit', before, changes: { amount }, reason });
  else await updateEntry(tx, { action: 'void', before, changes: { voidReason: reason }, reason });
}

/**
 * Lowers or voids recoveries, newest first, until they no longer exceed the write-offs. Otherwise the customer
 * would be charged for a write-off that does not exist.
 */
export async function trimRecoveries(tx: Transaction, customerId: number, getReason: () => string): Promise<void> {
  const adjustments = await listWriteOffsAndRecoveries(tx, customerId);
  let excess = sumBy(adjustments, ({ amount }) => amount);
  for (const before of adjustments.filter(({ kind }) => kind === 'recovery').reverse()) {
    if (excess <= 0) return;
    await setRecoveryAmount(tx, before, Math.max(before.amount - excess, 0), getReason());
    excess -= before.amount;
  }
}
