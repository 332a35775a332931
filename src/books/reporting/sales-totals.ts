import type { DateRange, IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import type { Thousandths } from '../../domain/quantity';
import type { LineItem } from '../../domain/sale-total';
import type { ReadContext } from '../context';
import { DISTINCT_NAME } from '../customers/customer-names';
import { IS_ACTIVE_SALE } from '../sql/conditions';
import { queryOneRow } from '../sql/query-rows';
import type { NamedCustomer } from './customer-names';

export interface SalesTotal {
  billCount: number;
  amount: Money;
}

interface DaySales extends SalesTotal {
  date: IsoDate;
  discount: Money;
}

type CustomerSales = SalesTotal & NamedCustomer;

export interface LineTotals extends Pick<LineItem, 'unit'> {
  /** Null if no line has a quantity. */
  quantityThousandths: Thousandths | null;
  amount: Money;
  /** The part of `amount` from lines with a quantity. */
  measuredAmount: Money;
}

type ItemSales = LineTotals & LineItem & { itemId: number };

type BuyerSales = LineTotals & NamedCustomer;

const IS_SALE_IN_RANGE = `date BETWEEN ? AND ? AND ${IS_ACTIVE_SALE}`;

const SALES_BY_DAY = `
  SELECT date, count(*) AS billCount, sum(discount) AS discount, sum(amount) AS amount
  FROM entry WHERE ${IS_SALE_IN_RANGE} GROUP BY date ORDER BY date`;

const SALES_BY_CUSTOMER = `
  SELECT customerId, ${DISTINCT_NAME} AS customerName, billCount, amount
  FROM (SELECT customerId, count(*) AS billCount, sum(amount) AS amount
        FROM entry INDEXED BY entry_date WHERE ${IS_SALE_IN_RANGE} GROUP BY customerId)
  JOIN customer ON customer.id = customerId ORDER BY amount DESC, nameKey`;

const LINE_TOTALS = `sum(quantityThousandths) AS quantityThousandths, sum(saleLine.amount) AS amount,
  sum(iif(rate IS NULL, 0, saleLine.amount)) AS measuredAmount`;

// CROSS JOIN fixes the join order, so that only the lines of the range are read.
const SALES_BY_ITEM = `
  SELECT itemId, name AS item, unit, quantityThousandths, amount, measuredAmount
  FROM (SELECT itemId, ${LINE_TOTALS}
        FROM entry CROSS JOIN saleLine ON saleId = entry.id WHERE ${IS_SALE_IN_RANGE} GROUP BY itemId)
  JOIN item ON item.id = itemId ORDER BY unit IS NULL, amount DESC, nameKey`;

const ITEM_SALES_BY_BUYER = `
  SELECT customerId, ${DISTINCT_NAME} AS customerName, item.unit, quantityThousandths, amount, measuredAmount
  FROM (SELECT customerId, itemId, ${LINE_TOTALS}
        FROM entry INDEXED BY entry_date CROSS JOIN saleLine ON saleId = entry.id
        WHERE ${IS_SALE_IN_RANGE} AND itemId = ? GROUP BY customerId)
  JOIN customer ON customer.id = customerId JOIN item ON item.id = itemId ORDER BY amount DESC, customer.nameKey`;

const SALES_BREAKDOWN = `
  SELECT ifnull(sum(discount), 0) AS discount, ifnull(sum(roundOff), 0) AS roundOff, ifnull(sum(amount), 0) AS amount
  FROM entry WHERE ${IS_SALE_IN_RANGE}`;

export function listSalesByDay({ driver }: ReadContext, { from, to }: DateRange): Promise<DaySales[]> {
  return driver.query(SALES_BY_DAY, [from, to]);
}

/** Largest amount first. */
export function listSalesByCustomer({ driver }: ReadContext, { from, to }: DateRange): Promise<CustomerSales[]> {
  return driver.query(SALES_BY_CUSTOMER, [from, to]);
}

/** Amounts are before discount and round-off. Amount-only items come last. */
export function listSalesByItem({ driver }: ReadContext, { from, to }: DateRange): Promise<ItemSales[]> {
  return driver.query(SALES_BY_ITEM, [from, to]);
}

/** Largest amount first. The rows add up to the item's row in `listSalesByItem`. */
export function listItemSalesByBuyer(
  { driver }: ReadContext,
  itemId: number,
  { from, to }: DateRange,
): Promise<BuyerSales[]> {
  return driver.query(ITEM_SALES_BY_BUYER, [from, to, itemId]);
}

export function getSalesBreakdown(
  context: ReadContext,
  { from, to }: DateRange,
): Promise<Record<'discount' | 'roundOff' | 'amount', Money>> {
  return queryOneRow(context, SALES_BREAKDOWN, [from, to]);
}
