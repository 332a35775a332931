import type { DateRange } from '../../domain/date';
import type { Money } from '../../domain/money';
import type { ReadContext } from '../context';
import { queryOneRow } from '../sql/query-rows';

export interface DaySummary {
  sales: Money;
  collections: Money;
  /** The change in the sum of all balances. An opening balance is older credit, so it does not count. */
  creditChange: Money;
}

const DAY_SUMMARY = `
  SELECT
    ifnull(sum(amount) FILTER (WHERE kind = 'sale'), 0) AS sales,
    ifnull(sum(-amount) FILTER (WHERE kind = 'payment'), 0) AS collections,
    ifnull(sum(amount) FILTER (WHERE kind <> 'opening'), 0) AS creditChange
  FROM entry WHERE date BETWEEN ? AND ? AND voidReason IS NULL`;

export function getDaySummary(context: ReadContext, { from, to }: DateRange): Promise<DaySummary> {
  return queryOneRow(context, DAY_SUMMARY, [from, to]);
}
