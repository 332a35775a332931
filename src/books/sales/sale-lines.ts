import { getLabelKey } from '../../domain/presets';
import type { Unit } from '../../domain/quantity';
import type { LineItem, SaleLine } from '../../domain/sale-total';
import type { ReadContext, Transaction } from '../context';
import { insertRows } from '../sql/insert-rows';

/** Returns the id of the item with this name and unit, creating it on first use. The first spelling is kept. */
export async function resolveItemId(tx: Transaction, name: string, unit: Unit | null): Promise<number> {
  const nameKey = getLabelKey(name);
  const [existing] = await tx.driver.query<{ id: number }>('SELECT id FROM item WHERE nameKey = ? AND unit IS ?', [
    nameKey,
    unit,
  ]);
  if (existing) return existing.id;
  const insert = tx.db.insertInto('item').values({ name, nameKey, unit }).returning('id');
  return (await insert.executeTakeFirstOrThrow()).id;
}

/** Returns the columns that `saleLine` and `waitingLine` share. */
export async function buildLineRows<Line extends LineItem>(
  tx: Transaction,
  lines: readonly Line[],
): Promise<(Omit<Line, keyof LineItem> & { lineIndex: number; itemId: number })[]> {
  const rows = [];
  for (const [lineIndex, { item, unit, ...columns }] of lines.entries()) {
    rows.push({ lineIndex, itemId: await resolveItemId(tx, item, unit), ...columns });
  }
  return rows;
}

export async function insertSaleLines(tx: Transaction, saleId: number, lines: readonly SaleLine[]): Promise<void> {
  const rows = (await buildLineRows(tx, lines)).map((row) => ({ saleId, ...row }));
  await insertRows(tx, 'saleLine', rows);
}

export function listSaleLines({ driver }: ReadContext, saleId: number): Promise<SaleLine[]> {
  return driver.query<SaleLine>(
    `SELECT item.name AS item, unit, quantityThousandths, rate, weighings, amount
     FROM saleLine JOIN item ON item.id = itemId WHERE saleId = ? ORDER BY lineIndex`,
    [saleId],
  );
}
