import type { IsoDate } from '../../domain/date';
import type { Thousandths, Unit } from '../../domain/quantity';
import type { RateHistory } from '../../domain/rates';
import type { ReadContext } from '../context';
import { DISTINCT_NAME } from '../customers/customer-names';
import { IS_ACTIVE_SALE, IS_WAITING } from '../sql/conditions';
import { buildJsonBoolean, queryJsonList } from '../sql/query-rows';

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
  const daySales = `FROM entry INDEXED BY entry_date WHERE ${hasSaleDate} AND ${IS_ACTIVE_SALE}`;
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

/** Returns SQL for a table of the rates among `buildDayLinesSql`. */
function buildDayRatesSql(itemId: string, bill: string): string {
  return `(
    SELECT rate, count(DISTINCT customerId) AS buyerCount, max(customerId <> ${bill}.customerId) AS hasOtherBuyer
    ${buildDayLinesSql(itemId, bill)} GROUP BY rate)`;
}

/** The SQL aggregate for `DayRates` as JSON, over `buildDayRatesSql`. */
const DAY_RATES = `json_group_array(json_object('rate', rate, 'buyerCount', buyerCount))`;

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
    SELECT ${LINE_COLUMNS} FROM (
      SELECT id, date, takenOn, createdAt, customerId FROM entry
      WHERE ${condition} AND ${IS_ACTIVE_SALE} ORDER BY date DESC, id DESC LIMIT ${billCount})
    CROSS JOIN saleLine ON saleId = id`;
}

/** Returns the SQL expression for `RateComparison` as JSON, for the item and buyer of `purchase` up to its date. */
function buildComparisonSql(purchase: string): string {
  // The inner LIMIT stops SQLite from copying the expression into the outer WHERE. Bills are read until one matches.
  return `json((SELECT comparison FROM (
    SELECT (SELECT json_object('rate', line.rate, 'dayRates', ${DAY_RATES})
      FROM ${buildDayRatesSql('line.itemId', 'bill')} HAVING max(hasOtherBuyer)) AS comparison
    FROM entry bill INDEXED BY entry_customer CROSS JOIN saleLine line ON line.saleId = bill.id
    WHERE bill.customerId = ${purchase}.customerId AND bill.voidReason IS NULL
      AND bill.date BETWEEN date(${purchase}.date, '-${COMPARISON_DAY_COUNT} days') AND ${purchase}.date
      AND line.itemId = ${purchase}.itemId AND line.rate IS NOT NULL
    ORDER BY bill.date DESC, bill.id DESC LIMIT -1) WHERE comparison IS NOT NULL))`;
}

// `?1` is the customer id, and `?2` is the date.
// The lines last written can miss the latest day of a back-dated form or after an import, and the last bills by date
// can miss a rare fish, so `newest` reads both.
const ITEMS = `
  WITH
    recent AS MATERIALIZED (
      SELECT ${LINE_COLUMNS} FROM item CROSS JOIN saleLine ON itemId = item.id CROSS JOIN entry ON entry.id = saleId
      WHERE saleId >= (SELECT min(saleId) FROM (SELECT saleId ${buildRecentLinesSql('item.id')})) AND voidReason IS NULL),
    usage AS (
      SELECT itemId, max(saleId) AS lastSaleId,
        json_group_array(rate) FILTER (WHERE rate IS NOT NULL) AS rates,
        json_group_array(quantityThousandths) FILTER (WHERE rate IS NOT NULL) AS quantities
      FROM recent GROUP BY itemId),
    own AS (${buildNewestLinesSql(buildLastBillsSql('customerId = ?1 AND date <= ?2', CUSTOMER_BILL_COUNT))}),
    newest AS (${buildNewestLinesSql(`
      SELECT * FROM recent WHERE date <= ?2 UNION ALL ${buildLastBillsSql('date <= ?2', RECENT_BILL_COUNT)}`)}),
    latest AS MATERIALIZED (
      SELECT *, (SELECT ${DAY_RATES} FROM ${buildDayRatesSql('newest.itemId', 'newest')}) AS dayRates
      FROM newest WHERE rate IS NOT NULL),
    waiting AS (
      SELECT DISTINCT itemId FROM waitingBill CROSS JOIN waitingLine ON waitingBillId = id WHERE ${IS_WAITING})
  SELECT json_object(
      'name', name, 'unit', unit, 'isHidden', ${buildJsonBoolean('hiddenAt IS NOT NULL')},
      'recentRates', json(ifnull(rates, '[]')), 'recentQuantities', json(ifnull(quantities, '[]')),
      'own', iif(own.rate IS NULL, NULL, json_object(
        'rate', own.rate, 'date', ${buildRateDateSql('own')}, 'createdAt', own.createdAt)),
      'latest', iif(latest.rate IS NULL, NULL, json_object(
        'rate', latest.rate, 'date', ${buildRateDateSql('latest')}, 'createdAt', latest.createdAt,
        'customerId', latest.customerId,
        'customerName', (SELECT ${DISTINCT_NAME} FROM customer WHERE id = latest.customerId),
        'dayRates', json(dayRates))),
      'ownComparison', iif(own.rate IS NULL, NULL, ${buildComparisonSql('own')}),
      'soleBuyerComparison', iif(json_array_length(dayRates) = 1 AND dayRates ->> '$[0].buyerCount' = 1,
        ${buildComparisonSql('latest')}, NULL)) AS json
  FROM item LEFT JOIN usage ON usage.itemId = item.id LEFT JOIN waiting ON waiting.itemId = item.id
    LEFT JOIN own ON own.itemId = item.id LEFT JOIN latest ON latest.itemId = item.id
  WHERE ifnull(usage.itemId, waiting.itemId) IS NOT NULL
  ORDER BY own.lineCount DESC, unit IS NULL, waiting.itemId IS NULL, lastSaleId DESC, item.id`;

/**
 * Returns this customer's usual items first, then the others by recency, with their rates up to `date`. Items that are
 * only on void or dropped bills are omitted.
 */
export function listItemSuggestions(
  context: ReadContext,
  customerId: number,
  date: IsoDate,
): Promise<ItemSuggestion[]> {
  return queryJsonList(context, ITEMS, [customerId, date]);
}
