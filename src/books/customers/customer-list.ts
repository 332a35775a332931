import { addDays } from '../../domain/date';
import type { ReadContext } from '../context';
import { queryJsonRows } from '../sql/query-rows';
import type { Customer } from '../tables';

const LIST_COLUMNS = ['id', 'name', 'area', 'phone', 'balance', 'oldestDueDate', 'archivedAt'] as const;

export type CustomerListItem = Pick<Customer, (typeof LIST_COLUMNS)[number]>;

/** A customer counts as a regular with a sale in this many past days. */
const REGULAR_WINDOW_DAYS = 14;

/** Returns every customer, archived ones included, in name order. */
export function listCustomers(context: ReadContext): Promise<CustomerListItem[]> {
  return queryJsonRows(context, LIST_COLUMNS, 'SELECT * FROM customer ORDER BY nameKey');
}

/** Returns the ids of regulars who have no sale today, most frequent buyer first. */
async function listUnbilledRegularIds({ driver, today }: ReadContext): Promise<number[]> {
  const rows = await driver.query<{ customerId: number }>(
    `SELECT customerId FROM entry INDEXED BY entry_date WHERE date >= ? AND kind = 'sale' AND voidReason IS NULL
     GROUP BY customerId HAVING max(date) < ? ORDER BY count(*) DESC, customerId`,
    [addDays(today, -REGULAR_WINDOW_DAYS), today],
  );
  return rows.map((row) => row.customerId);
}

export async function listPickerCustomers(
  context: ReadContext,
): Promise<{ customers: CustomerListItem[]; regularIds: number[] }> {
  return { customers: await listCustomers(context), regularIds: await listUnbilledRegularIds(context) };
}

/** Returns the areas in use, the most common first. */
export async function listAreas({ driver }: ReadContext): Promise<string[]> {
  const rows = await driver.query<{ area: string }>(
    'SELECT area FROM customer WHERE area IS NOT NULL GROUP BY area COLLATE NOCASE ORDER BY count(*) DESC LIMIT 12',
  );
  return rows.map((row) => row.area);
}

export async function isNameTaken({ driver }: ReadContext, nameKey: string, exceptId: number | null): Promise<boolean> {
  return (
    (await driver.query('SELECT 1 FROM customer WHERE nameKey = ? AND id IS NOT ?', [nameKey, exceptId])).length > 0
  );
}
