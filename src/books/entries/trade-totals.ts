import type { DateRange } from '../../domain/date';
import type { Money } from '../../domain/money';
import type { ReadContext } from '../context';
import { queryOneRow } from '../sql/query-rows';

export interface TradeTotals {
  sales: Money;
  billCount: number;
  /** Gross: a cheque that bounces later still counts on the day that it was received. */
  collections: Money;
  paymentCount: number;
}

const TRADE_TOTALS = `
  SELECT
    ifnull(sum(amount) FILTER (WHERE kind = 'sale'), 0) AS sales,
    count(*) FILTER (WHERE kind = 'sale') AS billCount,
    ifnull(sum(-amount) FILTER (WHERE kind = 'payment'), 0) AS collections,
    count(*) FILTER (WHERE kind = 'payment') AS paymentCount
  FROM entry WHERE date BETWEEN ? AND ? AND voidReason IS NULL`;

export function getTradeTotals(context: ReadContext, { from, to }: DateRange): Promise<TradeTotals> {
  return queryOneRow(context, TRADE_TOTALS, [from, to]);
}
