// Queries about one fish across many bills.

import { CASH_ACCOUNT_ID } from '../../domain/cash-sale';
import type { IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import { getLabelKey } from '../../domain/presets';
import type { Thousandths } from '../../domain/quantity';
import type { LineItem } from '../../domain/sale-total';
import type { ReadContext } from '../context';
import { isDayClosed } from '../entries/guards';
import { IS_WAITING } from '../sql/conditions';
import { queryJson, queryJsonRows } from '../sql/query-rows';
import { buildRecentLinesSql } from './item-suggestions';
import { listWaitingBills, type WaitingBill } from './waiting-bills';

export interface LotTotal {
  quantityThousandths: Thousandths;
  /** Each cash sale counts as one buyer. */
  buyerCount: number;
}

export interface Lot extends LotTotal, Pick<LineItem, 'unit'> {
  nameKey: string;
}

const LOTS = `
  SELECT nameKey, unit, sum(quantityThousandths) AS quantityThousandths,
    count(DISTINCT iif(customerId = ${CASH_ACCOUNT_ID}, -saleId, customerId)) AS buyerCount
  FROM (
    SELECT itemId, quantityThousandths, customerId, saleId
    FROM entry INDEXED BY entry_date CROSS JOIN saleLine ON saleId = entry.id
    WHERE date = ? AND kind = 'sale' AND takenOn IS NULL AND voidReason IS NULL AND rate IS NOT NULL
    UNION ALL
    SELECT itemId, quantityThousandths, customerId, saleId
    FROM waitingBill INDEXED BY waitingBill_open CROSS JOIN waitingLine ON waitingBillId = id
    WHERE ${IS_WAITING} AND date = ? AND quantityThousandths IS NOT NULL)
  CROSS JOIN item ON item.id = itemId GROUP BY itemId`;

/** Returns how much of each fish has left on `date`, whether or not it has a rate yet. */
export function listLots(context: ReadContext, date: IsoDate): Promise<Lot[]> {
  return queryJsonRows(context, ['nameKey', 'unit', 'quantityThousandths', 'buyerCount'], LOTS, [date, date]);
}

export function selectLotTotal(lots: readonly Lot[], { item, unit }: LineItem): LotTotal {
  const lot = lots.find((candidate) => candidate.nameKey === getLabelKey(item) && candidate.unit === unit);
  return { quantityThousandths: lot?.quantityThousandths ?? 0, buyerCount: lot?.buyerCount ?? 0 };
}

interface LineHistory {
  /** The last rate of this fish to this customer. */
  lastRate: Money | null;
  recentRates: Money[];
}

/** By `${billId} ${lineIndex}` of each unpriced line. */
export type WaitingRates = Record<string, LineHistory>;

const LAST_RATE_DAY_COUNT = 90;

const WAITING_RATES = `
  SELECT json_group_object(format('%d %d', bill.id, lineIndex), json_object(
    'lastRate', (
      SELECT rate FROM entry INDEXED BY entry_customer CROSS JOIN saleLine ON saleLine.saleId = entry.id
      WHERE customerId = bill.customerId AND date >= date(bill.date, '-${LAST_RATE_DAY_COUNT} days')
        AND voidReason IS NULL AND itemId = line.itemId AND rate IS NOT NULL
      ORDER BY date DESC, id DESC LIMIT 1),
    'recentRates', json((
      SELECT json_group_array(rate) FILTER (WHERE rate IS NOT NULL)
      FROM (SELECT rate ${buildRecentLinesSql('line.itemId')}))))) AS json
  FROM waitingBill bill INDEXED BY waitingBill_open CROSS JOIN waitingLine line ON waitingBillId = bill.id
  WHERE ${IS_WAITING} AND amount IS NULL`;

export interface PricingData {
  bills: WaitingBill[];
  history: WaitingRates;
  isTodayClosed: boolean;
}

/** All that "Set rates" shows. */
export async function getPricingData(context: ReadContext): Promise<PricingData> {
  return {
    bills: await listWaitingBills(context),
    history: await queryJson(context, WAITING_RATES),
    isTodayClosed: await isDayClosed(context, context.today),
  };
}
