import type { IsoDate } from '../../domain/date';
import type { Adjustment, Entry, Payment, Sale } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { RuleError } from '../../domain/violation';
import { sumBy } from '../../lib/collections';
import type { ReadContext } from '../context';
import { queryOneRow } from '../sql/query-rows';
import { listChildEntries } from './entry-queries';

interface LimitedAdjustment {
  customerId: number;
  date: IsoDate;
  amount: Money;
  /** The customer's balance without this adjustment. */
  balance: Money;
}

async function sumLaterEntries(context: ReadContext, customerId: number, date: IsoDate): Promise<Money> {
  const { total } = await queryOneRow<{ total: Money }>(
    context,
    `SELECT ifnull(sum(amount), 0) AS total FROM entry INDEXED BY entry_customer
     WHERE customerId = ? AND date > ? AND voidReason IS NULL`,
    [customerId, date],
  );
  return total;
}

/** A waiver or write-off is at most what is owed, both now and at the end of its own date. */
export async function requireWithinBalance(
  context: ReadContext,
  adjustment: LimitedAdjustment,
  field: string,
): Promise<void> {
  const { customerId, date, amount, balance } = adjustment;
  if (amount > balance) throw new RuleError({ code: 'exceedsBalance', maxAmount: Math.max(balance, 0) }, field);

  const maxAmount = Math.max(balance - (await sumLaterEntries(context, customerId, date)), 0);
  if (amount > maxAmount) throw new RuleError({ code: 'exceedsPastBalance', maxAmount, date }, field);
}

/** A refund is at most the advance, both now and at the end of its own date. */
export async function requireWithinAdvance(context: ReadContext, refund: LimitedAdjustment): Promise<void> {
  const { customerId, date, amount, balance } = refund;
  if (amount > -balance) throw new RuleError({ code: 'exceedsAdvance', maxAmount: Math.max(-balance, 0) }, 'amount');

  const maxAmount = Math.max((await sumLaterEntries(context, customerId, date)) - balance, 0);
  if (amount > maxAmount) throw new RuleError({ code: 'exceedsPastAdvance', maxAmount, date }, 'date');
}

/** Returns how much more credit can be tied to `sale`: its total, less the credits already tied to it. */
export async function getCreditableAmount(context: ReadContext, sale: Sale): Promise<Money> {
  return sale.amount - sumBy(await listChildEntries(context, sale.id), (child) => Math.max(-child.amount, 0));
}

export async function requireWithinSaleTotal(context: ReadContext, sale: Sale, creditAmount: Money): Promise<void> {
  const maxAmount = await getCreditableAmount(context, sale);
  if (creditAmount > maxAmount) throw new RuleError({ code: 'exceedsSaleTotal', maxAmount }, 'amount');
}

/** Returns how much of a payment its accepted disputes have taken back. */
export function sumDisputedAmount(children: readonly Entry[]): Money {
  return sumBy(children, ({ kind, amount }) => (kind === 'dispute' ? amount : 0));
}

export async function requireWithinPayment(context: ReadContext, payment: Payment, debitAmount: Money): Promise<void> {
  const maxAmount = Math.max(-payment.amount - sumDisputedAmount(await listChildEntries(context, payment.id)), 0);
  if (debitAmount > maxAmount) throw new RuleError({ code: 'exceedsPayment', maxAmount }, 'amount');
}

const WRITE_OFFS_AND_RECOVERIES = `
  FROM entry INDEXED BY entry_write_off
  WHERE customerId = ?1 AND kind IN ('writeOff', 'recovery') AND voidReason IS NULL
    AND NOT EXISTS (SELECT 1 FROM entry reversal WHERE reversal.parentId = entry.id AND reversal.voidReason IS NULL)`;

/** The SQL expression for `getWrittenOffAmount`. `?1` is the customer id. */
export const WRITTEN_OFF_AMOUNT = `(SELECT ifnull(sum(-amount), 0) ${WRITE_OFFS_AND_RECOVERIES})`;

/** Returns the customer's write-offs, and the recoveries that no bounce has reversed, in order of entry. */
export function listWriteOffsAndRecoveries({ driver }: ReadContext, customerId: number): Promise<Adjustment[]> {
  return driver.query<Adjustment>(`SELECT * ${WRITE_OFFS_AND_RECOVERIES} ORDER BY id`, [customerId]);
}

/** Returns the amount written off and not yet recovered. */
export async function getWrittenOffAmount(context: ReadContext, customerId: number): Promise<Money> {
  return (await queryOneRow<{ amount: Money }>(context, `SELECT ${WRITTEN_OFF_AMOUNT} AS amount`, [customerId])).amount;
}
