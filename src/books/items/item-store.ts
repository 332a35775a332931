import type { IsoDate } from '../../domain/date';
import { getLabelKey } from '../../domain/presets';
import { parseRequiredText } from '../../domain/strings';
import type { ReadContext, Transaction } from '../context';
import { recordAudit } from '../record-audit';
import { queryOneRow } from '../sql/query-rows';
import { mergeRows } from '../sql/references';
import type { Item } from '../tables';

export interface ListedItem extends Item {
  /** The date of the newest bill that has the item and is not void. */
  lastSaleDate: IsoDate | null;
}

const ITEMS = `
  SELECT *, (
    SELECT date FROM saleLine CROSS JOIN entry ON entry.id = saleId
    WHERE itemId = item.id AND voidReason IS NULL ORDER BY saleId DESC LIMIT 1) AS lastSaleDate
  FROM item ORDER BY nameKey, unit`;

/** Returns every fish and charge, hidden ones included. */
export function listItems({ driver }: ReadContext): Promise<ListedItem[]> {
  return driver.query(ITEMS);
}

export function listHiddenItems({ driver }: ReadContext): Promise<Item[]> {
  return driver.query('SELECT * FROM item WHERE hiddenAt IS NOT NULL');
}

function getItem(context: ReadContext, itemId: number): Promise<Item> {
  return queryOneRow(context, 'SELECT * FROM item WHERE id = ?', [itemId]);
}

/** Renames an item on every bill. If another item of its unit has that name, it is merged into that one. */
export async function renameItem(tx: Transaction, itemId: number, newName: string): Promise<void> {
  const name = parseRequiredText(newName, 'name');
  const nameKey = getLabelKey(name);
  const item = await getItem(tx, itemId);
  if (name === item.name) return;

  const [kept] = await tx.driver.query<Item>('SELECT * FROM item WHERE nameKey = ? AND unit IS ? AND id <> ?', [
    nameKey,
    item.unit,
    itemId,
  ]);
  if (kept) {
    await mergeRows(tx, 'item', { mergedId: itemId, keptId: kept.id });
    if (item.hiddenAt === null) await setItemHidden(tx, kept.id, false);
  } else {
    await tx.db.updateTable('item').set({ name, nameKey }).where('id', '=', itemId).execute();
  }
  await recordAudit(tx, {
    entity: 'item',
    entityId: kept?.id ?? itemId,
    action: kept ? 'merge' : 'edit',
    before: { item: item.name },
    after: { item: kept?.name ?? name },
  });
}

export async function setItemHidden(tx: Transaction, itemId: number, isHidden: boolean): Promise<void> {
  const { name, hiddenAt } = await getItem(tx, itemId);
  if (isHidden === (hiddenAt !== null)) return;
  await tx.db
    .updateTable('item')
    .set({ hiddenAt: isHidden ? tx.now : null })
    .where('id', '=', itemId)
    .execute();
  await recordAudit(tx, {
    entity: 'item',
    entityId: itemId,
    action: isHidden ? 'hide' : 'unhide',
    after: { item: name },
  });
}
