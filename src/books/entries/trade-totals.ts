import type { DateRange } from '../../domain/date';
import type { Money } from '../../domain/money';
import type { ReadContext } from '../context';
import { buildJsonObject, queryJson } from '../sql/query-rows';

/** Opening balances record debt that already existed, and count in none of these. */
export interface TradeTotals {
  entryCount: number;
  sales: Money;
  billCount: number;
  /** Gross: a cheque that bounces later still counts on the day that it was received. */
  collections: Money;
  paymentCount: number;
  bounced: Money;
  /** The change in the sum of all balances, advances included. */
  balanceChange: Money;
}

const TOTALS = buildJsonObject({
  entryCount: 'count(*)',
  sales: `ifnull(sum(amount) FILTER (WHERE kind = 'sale'), 0)`,
  billCount: `count(*) FILTER (WHERE kind = 'sale')`,
  collections: `ifnull(sum(-amount) FILTER (WHERE kind = 'payment'), 0)`,
  paymentCount: `count(*) FILTER (WHERE kind = 'payment')`,
  bounced: `ifnull(sum(amount) FILTER (WHERE kind = 'bounce'), 0)`,
  balanceChange: 'ifnull(sum(amount), 0)',
} satisfies Record<keyof TradeTotals, string>);

const TRADE_TOTALS = `
  SELECT ${TOTALS} FROM entry INDEXED BY entry_date
  WHERE date BETWEEN ? AND ? AND kind <> 'opening' AND voidReason IS NULL`;

export function getTradeTotals(context: ReadContext, { from, to }: DateRange): Promise<TradeTotals> {
  return queryJson(context, TRADE_TOTALS, [from, to]);
}
