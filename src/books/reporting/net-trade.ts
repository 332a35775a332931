import type { DateRange, IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import type { ReadContext } from '../context';
import { getTradeTotals, type TradeTotals } from '../entries/trade-totals';
import { IS_ACTIVE_SALE } from '../sql/conditions';

export interface NetTrade extends Pick<TradeTotals, 'entryCount' | 'sales' | 'balanceChange'> {
  /** Net of bounced cheques. */
  collections: Money;
}

const FIRST_SALE = `
  SELECT date FROM entry INDEXED BY entry_date WHERE ${IS_ACTIVE_SALE} ORDER BY date LIMIT 1`;

export async function getNetTrade(context: ReadContext, range: DateRange): Promise<NetTrade> {
  const { entryCount, sales, collections, bounced, balanceChange } = await getTradeTotals(context, range);
  return { entryCount, sales, collections: collections - bounced, balanceChange };
}

export async function findFirstSaleDate({ driver }: ReadContext): Promise<IsoDate | null> {
  const [sale] = await driver.query<{ date: IsoDate }>(FIRST_SALE);
  return sale?.date ?? null;
}
