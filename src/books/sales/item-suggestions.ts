import type { IsoDate } from '../../domain/date';
import type { Thousandths, Unit } from '../../domain/quantity';
import { hasSoleBuyer, type RateComparison, type RateHistory } from '../../domain/rates';
import type { ReadContext } from '../context';
import { DISTINCT_NAME } from '../customers/customer-names';
import { IS_ACTIVE_SALE, IS_WAITING } from '../sql/conditions';
import { queryJson } from '../sql/query-rows';

// Each lookup reads a fixed number of bills or days, so its cost does not grow with the books.
const RECENT_LINE_COUNT = 12;
const RECENT_BILL_COUNT = 150;
const CUSTOMER_BILL_COUNT = 100;
const COMPARISON_DAY_COUNT = 30;

export interface ItemSuggestion extends RateHistory {
  name: string;
  unit: Unit | null;
  /** A hidden item is not offered, but keeps its rates for a bill that has it. */
  isHidden: boolean;
  /** From the latest lines on any customer's bills. */
  recentQuantities: Thousandths[];
}

/** A rate belongs to the day on which the fish left, even if it was priced after that day's close. */
function buildRateDateSql(bill: string): string {
  return `ifnull(${bill}.takenOn, ${bill}.date)`;
}

/**
 * Returns SQL from FROM onwards for the lines of one item that left on the same day as `bill`, and were priced on that
 * day or together with `bill`. The id range only speeds it up.
 */
function buildDayLinesSql(itemId: string, bill: string): string {
  const rateDate = buildRateDateSql(bill);
  const hasSaleDate = `date IN (${rateDate}, ${bill}.date)`;
  const daySales = `FROM entry INDEXED BY entry_date WHERE ${hasSaleDate} AND kind = 'sale'`;
  return `
    FROM saleLine INDEXED BY saleLine_item CROSS JOIN entry ON entry.id = saleId
    WHERE itemId = ${itemId} AND saleId BETWEEN (SELECT min(id) ${daySales}) AND (SELECT max(id) ${daySales})
      AND ${hasSaleDate} AND ${buildRateDateSql('entry')} = ${rateDate} AND voidReason IS NULL AND rate IS NOT NULL`;
}

/** Returns SQL from FROM onwards for the lines of one item that were written last. */
export function buildRecentLinesSql(itemId: string): string {
  return `
    FROM saleLine CROSS JOIN entry ON entry.id = saleLine.saleId
    WHERE itemId = ${itemId} AND voidReason IS NULL ORDER BY saleLine.saleId DESC LIMIT ${RECENT_LINE_COUNT}`;
}

/** Returns the SQL expression for `DayRates` as JSON. */
function buildDayRatesSql(itemId: string, bill: string): string {
  return `json((SELECT json_group_array(json_object('rate', rate, 'buyerCount', buyerCount)) FROM (
    SELECT rate, count(DISTINCT customerId) AS buyerCount ${buildDayLinesSql(itemId, bill)} GROUP BY rate)))`;
}

/** Returns SQL for the newest line of each item in `lines`, preferring lines with a rate. */
function buildNewestLinesSql(lines: string): string {
  // Beside max(), SQLite takes the bare columns from the row that has the maximum.
  return `
    SELECT itemId, rate, date, takenOn, createdAt, customerId, count(*) AS lineCount,
      max(format('%d %s %12d %4d', rate IS NOT NULL, ${buildRateDateSql('line')}, saleId, lineIndex))
    FROM (${lines}) line GROUP BY itemId`;
}

const LINE_COLUMNS = 'saleId, lineIndex, itemId, quantityThousandths, rate, date, takenOn, createdAt, customerId';

/** Returns SQL for the lines of the last `billCount` bills that satisfy `condition`. */
function buildLastBillsSql(condition: string, billCount: number): string {
  return `
    SELECT ${LINE_COLUMNS} FROM entry CROSS JOIN saleLine ON saleId = entry.id WHERE entry.id IN (
      SELECT id FROM entry WHERE ${condition} AND ${IS_ACTIVE_SALE} ORDER BY date DESC, id DESC LIMIT ${billCount})`;
}

// The lines last written can miss the latest day of a back-dated form or after an import, and the last bills by date
// can miss a rare fish, so `latest` reads both.
const ITEMS = `
  WITH
    recent AS MATERIALIZED (
      SELECT ${LINE_COLUMNS} FROM item CROSS JOIN saleLine ON itemId = item.id CROSS JOIN entry ON entry.id = saleId
      WHERE saleId IN (SELECT saleId ${buildRecentLinesSql('item.id')})),
    usage AS (
      SELECT itemId, max(saleId) AS lastSaleId,
        json_group_array(rate) FILTER (WHERE rate IS NOT NULL) AS rates,
        json_group_array(quantityThousandths) FILTER (WHERE rate IS NOT NULL) AS quantities
      FROM recent GROUP BY itemId),
    own AS (${buildNewestLinesSql(buildLastBillsSql('customerId = ? AND date <= ?', CUSTOMER_BILL_COUNT))}),
    latest AS (${buildNewestLinesSql(`
      SELECT * FROM recent WHERE date <= ? UNION ALL ${buildLastBillsSql('date <= ?', RECENT_BILL_COUNT)}`)}),
    waiting AS (
      SELECT DISTINCT itemId FROM waitingBill CROSS JOIN waitingLine ON waitingBillId = id WHERE ${IS_WAITING})
  SELECT json_group_array(json_object(
      'id', item.id, 'name', name, 'unit', unit, 'isHidden', json(iif(hiddenAt IS NULL, 'false', 'true')),
      'recentRates', json(ifnull(rates, '[]')), 'recentQuantities', json(ifnull(quantities, '[]')),
      'ownSaleDate', own.date, 'latestSaleDate', latest.date,
      'own', iif(own.rate IS NULL, NULL, json_object(
        'rate', own.rate, 'date', ${buildRateDateSql('own')}, 'createdAt', own.createdAt)),
      'latest', iif(latest.rate IS NULL, NULL, json_object(
        'rate', latest.rate, 'date', ${buildRateDateSql('latest')}, 'createdAt', latest.createdAt,
        'customerId', latest.customerId,
        'customerName', (SELECT ${DISTINCT_NAME} FROM customer WHERE id = latest.customerId),
        'dayRates', ${buildDayRatesSql('item.id', 'latest')})))
    ORDER BY own.lineCount DESC, unit IS NULL, waiting.itemId IS NULL, lastSaleId DESC) AS json
  FROM item LEFT JOIN usage ON usage.itemId = item.id LEFT JOIN waiting ON waiting.itemId = item.id
    LEFT JOIN own ON own.itemId = item.id LEFT JOIN latest ON latest.itemId = item.id
  WHERE ifnull(usage.itemId, waiting.itemId) IS NOT NULL`;

const COMPARISONS = `
  WITH purchase AS (SELECT value ->> 0 AS itemId, value ->> 1 AS customerId, value ->> 2 AS date FROM json_each(?))
  SELECT json_group_object(format('%d %d', itemId, customerId), json((
    SELECT json_object('rate', line.rate, 'dayRates', ${buildDayRatesSql('line.itemId', 'bill')})
    FROM entry bill INDEXED BY entry_customer CROSS JOIN saleLine line ON line.saleId = bill.id
    WHERE bill.customerId = purchase.customerId AND bill.voidReason IS NULL
      AND bill.date BETWEEN date(purchase.date, '-${COMPARISON_DAY_COUNT} days') AND purchase.date
      AND line.itemId = purchase.itemId AND line.rate IS NOT NULL
      AND EXISTS (SELECT 1 ${buildDayLinesSql('line.itemId', 'bill')} AND customerId <> bill.customerId)
    ORDER BY bill.date DESC, bill.id DESC LIMIT 1))) AS json
  FROM purchase`;

type ItemRow = Omit<ItemSuggestion, 'ownComparison' | 'soleBuyerComparison'> & {
  id: number;
  ownSaleDate: IsoDate | null;
  latestSaleDate: IsoDate | null;
};

/**
 * Returns this customer's usual items first, then the others by recency, with their rates up to `date`. Items that are
 * only on void or dropped bills are omitted.
 */
export async function listItemSuggestions(
  context: ReadContext,
  customerId: number,
  date: IsoDate,
): Promise<ItemSuggestion[]> {
  const items = await queryJson<ItemRow[]>(context, ITEMS, [customerId, date, date, date]);
  const purchases = items.flatMap(({ id, own, latest, ownSaleDate, latestSaleDate }) => [
    ...(own ? [[id, customerId, ownSaleDate]] : []),
    ...(latest && hasSoleBuyer(latest.dayRates) ? [[id, latest.customerId, latestSaleDate]] : []),
  ]);
  const comparisons = await queryJson<Record<string, RateComparison | null>>(context, COMPARISONS, [
    JSON.stringify(purchases),
  ]);
  return items.map(({ id, ownSaleDate, latestSaleDate, ...item }) => {
    const soleBuyerId = item.latest && hasSoleBuyer(item.latest.dayRates) ? item.latest.customerId : null;
    return {
      ...item,
      ownComparison: comparisons[`${id} ${customerId}`] ?? null,
      soleBuyerComparison: comparisons[`${id} ${soleBuyerId}`] ?? null,
    };
  });
}
