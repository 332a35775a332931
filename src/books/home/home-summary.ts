import { type AgingTotals, calculateAging } from '../../domain/aging';
import type { DateRange, IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import { findDateToClose } from '../closing/unclosed-days';
import type { ReadContext } from '../context';
import { defineDeviceSetting } from '../device-settings';
import { isDayClosed } from '../entries/guards';
import { queryOneRow } from '../sql/query-rows';

export interface TradeTotals {
  sales: Money;
  billCount: number;
  /** Gross: a cheque that bounces later still counts on the day that it was received. */
  collections: Money;
  paymentCount: number;
}

interface Receivables {
  outstanding: Money;
  advances: Money;
  overdueCustomerCount: number;
}

export interface HomeSummary extends TradeTotals, Receivables {
  aging: AgingTotals;
  isTodayClosed: boolean;
  dateToClose: IsoDate | null;
  areTotalsHidden: boolean;
}

export const TOTALS_HIDDEN = defineDeviceSetting('homeTotalsHidden', false);

const TRADE_TOTALS = `
  SELECT
    ifnull(sum(amount) FILTER (WHERE kind = 'sale'), 0) AS sales,
    count(*) FILTER (WHERE kind = 'sale') AS billCount,
    ifnull(sum(-amount) FILTER (WHERE kind = 'payment'), 0) AS collections,
    count(*) FILTER (WHERE kind = 'payment') AS paymentCount
  FROM entry WHERE date BETWEEN ? AND ? AND voidReason IS NULL`;

const RECEIVABLES = `
  SELECT ifnull(sum(max(balance, 0)), 0) AS outstanding, ifnull(sum(max(-balance, 0)), 0) AS advances,
    count(*) FILTER (WHERE oldestDueDate < ?) AS overdueCustomerCount
  FROM customer`;

const OPEN_AMOUNTS_BY_DUE_DATE = `
  SELECT dueDate, sum(openAmount) AS openAmount FROM entry INDEXED BY entry_open
  WHERE openAmount <> 0 AND dueDate IS NOT NULL GROUP BY dueDate`;

export function getTradeTotals(context: ReadContext, { from, to }: DateRange): Promise<TradeTotals> {
  return queryOneRow(context, TRADE_TOTALS, [from, to]);
}

export async function getHomeSummary(context: ReadContext): Promise<HomeSummary> {
  const { driver, today } = context;
  const debits = await driver.query<{ dueDate: IsoDate; openAmount: Money }>(OPEN_AMOUNTS_BY_DUE_DATE);
  return {
    ...(await getTradeTotals(context, { from: today, to: today })),
    ...(await queryOneRow<Receivables>(context, RECEIVABLES, [today])),
    aging: calculateAging(debits, today),
    isTodayClosed: await isDayClosed(context, today),
    dateToClose: await findDateToClose(context),
    areTotalsHidden: await TOTALS_HIDDEN.getValue(context),
  };
}
