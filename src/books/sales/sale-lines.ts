import { getLabelKey } from '../../domain/presets';
import type { Unit } from '../../domain/quantity';
import type { LineItem, SaleLine } from '../../domain/sale-total';
import type { ReadContext, Transaction } from '../context';
import { insertRows } from '../sql/insert-rows';
import { queryJson, queryOneRow } from '../sql/query-rows';

/** The SQL aggregate for a bill's lines as JSON, over `saleLine` or `waitingLine` joined with `item`. */
export const LINES_JSON = `json_group_array(
  json_object('item', name, 'unit', unit, 'quantityThousandths', quantityThousandths, 'rate', rate,
    'weighings', weighings, 'amount', amount) ORDER BY lineIndex)`;

/** The id of each line's item, or null where it does not exist yet. */
type ItemIds = readonly (number | null)[];

const ITEM_IDS = `
  SELECT json_group_array((SELECT id FROM item WHERE nameKey = value ->> 0 AND unit IS value ->> 1)) FROM json_each(?)`;

export function findItemIds(context: ReadContext, lines: readonly LineItem[]): Promise<ItemIds> {
  return queryJson(context, ITEM_IDS, [JSON.stringify(lines.map(({ item, unit }) => [getLabelKey(item), unit]))]);
}

/** Returns the id of the item with this name and unit, creating it on first use. The first spelling is kept. */
export async function resolveItemId(tx: Transaction, name: string, unit: Unit | null): Promise<number> {
  const [existingId = null] = await findItemIds(tx, [{ item: name, unit }]);
  if (existingId !== null) return existingId;
  const insert = 'INSERT INTO item (name, nameKey, unit) VALUES (?, ?, ?) RETURNING id';
  return (await queryOneRow<{ id: number }>(tx, insert, [name, getLabelKey(name), unit])).id;
}

/** Returns the columns that `saleLine` and `waitingLine` share. `foundIds` is `findItemIds` of `lines`, if already read. */
export async function buildLineRows<Line extends LineItem>(
  tx: Transaction,
  lines: readonly Line[],
  foundIds?: ItemIds,
): Promise<(Omit<Line, keyof LineItem> & { lineIndex: number; itemId: number })[]> {
  const itemIds = foundIds ?? (await findItemIds(tx, lines));
  const rows = [];
  for (const [lineIndex, { item, unit, ...columns }] of lines.entries()) {
    rows.push({ lineIndex, itemId: itemIds[lineIndex] ?? (await resolveItemId(tx, item, unit)), ...columns });
  }
  return rows;
}

export async function insertSaleLines(
  tx: Transaction,
  saleId: number,
  lines: readonly SaleLine[],
  foundIds?: ItemIds,
): Promise<void> {
  const rows = (await buildLineRows(tx, lines, foundIds)).map((row) => ({ saleId, ...row }));
  await insertRows(tx, 'saleLine', rows);
}

/** Returns the SQL expression for the lines of a sale as JSON. */
export function buildSaleLinesSql(saleId: string): string {
  return `(SELECT ${LINES_JSON} FROM saleLine JOIN item ON item.id = itemId WHERE saleId = ${saleId})`;
}

export function listSaleLines(context: ReadContext, saleId: number): Promise<SaleLine[]> {
  return queryJson(context, `SELECT ${buildSaleLinesSql('?')} AS json`, [saleId]);
}
