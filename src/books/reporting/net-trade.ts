import type { DateRange, IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import type { ReadContext } from '../context';
import { IS_ACTIVE_SALE } from '../sql/conditions';
import { queryOneRow } from '../sql/query-rows';

export interface NetTrade {
  entryCount: number;
  sales: Money;
  /** Net of bounced cheques. */
  collections: Money;
  /** The change in the sum of all balances, advances included. */
  balanceChange: Money;
}

const NET_TRADE = `
  SELECT count(*) AS entryCount,
    ifnull(sum(amount) FILTER (WHERE kind = 'sale'), 0) AS sales,
    ifnull(sum(-amount) FILTER (WHERE kind = 'payment' OR kind = 'bounce'), 0) AS collections,
    ifnull(sum(amount), 0) AS balanceChange
  FROM entry INDEXED BY entry_date WHERE date BETWEEN ? AND ? AND kind <> 'opening' AND voidReason IS NULL`;

const FIRST_SALE = `
  SELECT date FROM entry INDEXED BY entry_date WHERE ${IS_ACTIVE_SALE} ORDER BY date LIMIT 1`;

/** Excludes opening balances, which record debt that already existed. */
export function getNetTrade(context: ReadContext, { from, to }: DateRange): Promise<NetTrade> {
  return queryOneRow(context, NET_TRADE, [from, to]);
}

export async function findFirstSaleDate({ driver }: ReadContext): Promise<IsoDate | null> {
  const [sale] = await driver.query<{ date: IsoDate }>(FIRST_SALE);
  return sale?.date ?? null;
}
