import { type AgingTotals, calculateAging } from '../../domain/aging';
import type { IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import { findDateToClose } from '../closing/unclosed-days';
import type { ReadContext } from '../context';
import { defineDeviceSetting } from '../device-settings';
import { isDayClosed } from '../entries/guards';
import { getTradeTotals, type TradeTotals } from '../entries/trade-totals';
import { readAll } from '../read-all';
import { queryJsonRows, queryOneRow } from '../sql/query-rows';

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

const RECEIVABLES = `
  SELECT ifnull(sum(max(balance, 0)), 0) AS outstanding, ifnull(sum(max(-balance, 0)), 0) AS advances,
    count(*) FILTER (WHERE oldestDueDate < ?) AS overdueCustomerCount
  FROM customer`;

const OPEN_AMOUNTS_BY_DUE_DATE = `
  SELECT dueDate, sum(openAmount) AS openAmount FROM entry INDEXED BY entry_open
  WHERE openAmount <> 0 AND dueDate IS NOT NULL GROUP BY dueDate`;

export async function getHomeSummary(context: ReadContext): Promise<HomeSummary> {
  const { today } = context;
  const [debits, tradeTotals, receivables, isTodayClosed, dateToClose, areTotalsHidden] = await readAll([
    queryJsonRows<{ dueDate: IsoDate; openAmount: Money }>(
      context,
      ['dueDate', 'openAmount'],
      OPEN_AMOUNTS_BY_DUE_DATE,
    ),
    getTradeTotals(context, { from: today, to: today }),
    queryOneRow<Receivables>(context, RECEIVABLES, [today]),
    isDayClosed(context, today),
    findDateToClose(context),
    TOTALS_HIDDEN.getValue(context),
  ]);
  return {
    ...tradeTotals,
    ...receivables,
    aging: calculateAging(debits, today),
    isTodayClosed,
    dateToClose,
    areTotalsHidden,
  };
}
