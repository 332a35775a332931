import type { IsoDate, Timestamp } from '../../domain/date';
import type { Money } from '../../domain/money';
import type { Thousandths, Unit } from '../../domain/quantity';
import type { ReadContext } from '../context';

const RECENT_LINE_COUNT = 12;
const RECENT_CUSTOMER_ENTRY_COUNT = 60;

/** Quantity and rate are null on amount-only lines. */
export interface RecentLine {
  quantityThousandths: Thousandths | null;
  rate: Money | null;
  date: IsoDate;
  createdAt: Timestamp;
}

export interface ItemSuggestion {
  name: string;
  unit: Unit | null;
  /** The item's latest lines on any customer's bills, newest first. Never empty. */
  recentLines: RecentLine[];
}

const ITEM_SUGGESTIONS = `
  WITH purchase AS (
    SELECT itemId, count(*) AS lineCount FROM saleLine WHERE saleId IN (
      SELECT id FROM entry WHERE customerId = ? AND voidReason IS NULL
      ORDER BY date DESC, id DESC LIMIT ${RECENT_CUSTOMER_ENTRY_COUNT})
    GROUP BY itemId)
  SELECT name, unit, (
    SELECT json_group_array(
      json_object('quantityThousandths', quantityThousandths, 'rate', rate, 'date', date, 'createdAt', createdAt)
      ORDER BY date DESC, saleId DESC)
    FROM (
      SELECT saleId, quantityThousandths, rate, date, createdAt FROM saleLine CROSS JOIN entry ON entry.id = saleId
      WHERE itemId = item.id AND voidReason IS NULL ORDER BY saleId DESC LIMIT ${RECENT_LINE_COUNT})) AS recentLines
  FROM item LEFT JOIN purchase ON purchase.itemId = item.id
  ORDER BY lineCount IS NULL, unit IS NULL, lineCount DESC, (SELECT max(saleId) FROM saleLine WHERE itemId = item.id) DESC`;

/** Returns this customer's usual items first, then the others by recency. Items only on void bills are omitted. */
export async function listItemSuggestions({ driver }: ReadContext, customerId: number): Promise<ItemSuggestion[]> {
  type Row = Omit<ItemSuggestion, 'recentLines'> & { recentLines: string };
  const rows = await driver.query<Row>(ITEM_SUGGESTIONS, [customerId]);
  return rows
    .map((row) => ({ ...row, recentLines: JSON.parse(row.recentLines) as RecentLine[] }))
    .filter((item) => item.recentLines.length > 0);
}
