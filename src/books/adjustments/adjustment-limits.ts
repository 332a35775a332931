import { sumBy } from '../../domain/collections';
import type { Sale } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { RuleError } from '../../domain/violation';
import type { ReadContext } from '../books';
import { listChildEntries } from '../entries/entry-store';
import { queryOneRow } from '../query-one-row';

/** A waiver or write-off is at most what is owed. */
export function requireWithinBalance(amount: Money, balance: Money, field: string): void {
  const maxAmount = Math.max(balance, 0);
  if (amount > maxAmount) throw new RuleError({ code: 'exceedsBalance', maxAmount }, field);
}

/** Returns how much more credit can be tied to `sale`: its total, less the credits already tied to it. */
export async function getCreditableAmount(context: ReadContext, sale: Sale): Promise<Money> {
  return sale.amount - sumBy(await listChildEntries(context, sale.id), (child) => Math.max(-child.amount, 0));
}

export async function requireWithinSaleTotal(context: ReadContext, sale: Sale, creditAmount: Money): Promise<void> {
  const maxAmount = await getCreditableAmount(context, sale);
  if (creditAmount > maxAmount) throw new RuleError({ code: 'exceedsSaleTotal', maxAmount }, 'amount');
}

/** Returns the customer's write-offs, less the recoveries that no bounce has reversed. */
export async function getWrittenOffAmount(context: ReadContext, customerId: number): Promise<Money> {
  const row = await queryOneRow<{ amount: Money }>(
    context,
    `SELECT max(-ifnull(sum(amount), 0), 0) AS amount FROM entry INDEXED BY entry_write_off
     WHERE customerId = ? AND kind IN ('writeOff', 'recovery') AND voidReason IS NULL
       AND NOT EXISTS (SELECT 1 FROM entry reversal WHERE reversal.parentId = entry.id AND reversal.voidReason IS NULL)`,
    [customerId],
  );
  return row.amount;
}
