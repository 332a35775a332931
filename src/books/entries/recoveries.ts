import type { Adjustment, Payment } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { sumBy } from '../../lib/collections';
import type { ReadContext, Transaction } from '../context';
import { listWriteOffsAndRecoveries } from './adjustment-limits';
import { insertEntry, updateEntry } from './entry-writes';
import { requireMutableEntry, requireTodayOrOpenDay } from './guards';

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

/**
 * Lowers or voids recoveries, newest first, until they no longer exceed the write-offs. Otherwise the customer
 * would be charged for a write-off that does not exist.
 */
export async function trimRecoveries(tx: Transaction, customerId: number, getReason: () => string): Promise<void> {
  const adjustments = await listWriteOffsAndRecoveries(tx, customerId);
  let excess = sumBy(adjustments, ({ amount }) => amount);
  for (const before of adjustments.filter(({ kind }) => kind === 'recovery').reverse()) {
    if (excess <= 0) return;
    await requireMutableEntry(tx, before);
    const reason = getReason();
    if (before.amount > excess) {
      await updateEntry(tx, { action: 'edit', before, changes: { amount: before.amount - excess }, reason });
    } else {
      await updateEntry(tx, { action: 'void', before, changes: { voidReason: reason }, reason });
    }
    excess -= before.amount;
  }
}
