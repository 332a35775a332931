import type { DateRange } from '../../domain/date';
import type { Money } from '../../domain/money';
import type { ReadContext } from '../context';
import { getTradeTotals } from '../entries/trade-totals';

export interface DaySummary {
  sales: Money;
  collections: Money;
  /** The change in the sum of all balances. An opening balance is older credit, so it does not count. */
  creditChange: Money;
}

export async function getDaySummary(context: ReadContext, range: DateRange): Promise<DaySummary> {
  const { sales, collections, balanceChange } = await getTradeTotals(context, range);
  return { sales, collections, creditChange: balanceChange };
}
