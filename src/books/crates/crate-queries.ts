import type { CrateCounts } from '../../domain/crates';
import type { IsoDate } from '../../domain/date';
import type { ReadContext } from '../context';
import { type Account, getAccount } from '../customers/account';
import { CRATE_SOURCES } from '../entries/crate-counts';
import type { CrateMove } from '../market-tables';
import { buildPage, type Page, PAGE_SIZE } from '../page';
import { queryJsonRows } from '../sql/query-rows';
import type { Customer } from '../tables';

const HOLDER_COLUMNS = ['id', 'customerNumber', 'name', 'area', 'crateCount'] as const;

export type CrateHolder = Pick<Customer, (typeof HOLDER_COLUMNS)[number]>;

/** Those who hold the most come first. */
export function listCrateHolders(context: ReadContext): Promise<CrateHolder[]> {
  return queryJsonRows(
    context,
    HOLDER_COLUMNS,
    'SELECT * FROM customer WHERE crateCount <> 0 ORDER BY crateCount DESC, nameKey',
  );
}

/** A bill, payment or move that has crates. `id` is that of its own table. */
export interface CrateRecord extends CrateCounts {
  kind: 'sale' | 'payment' | 'waitingBill' | CrateMove['kind'];
  id: number;
  number: string | null;
  date: IsoDate;
}

const RECORD_COLUMNS = 'id, date, cratesOut, cratesBack, createdAt';

const CRATE_RECORDS = `
  SELECT kind, number, ${RECORD_COLUMNS} FROM ${CRATE_SOURCES.entry} AND customerId = ?
  UNION ALL SELECT 'waitingBill', NULL, ${RECORD_COLUMNS} FROM ${CRATE_SOURCES.waitingBill} AND customerId = ?
  UNION ALL SELECT kind, NULL, ${RECORD_COLUMNS} FROM ${CRATE_SOURCES.crateMove} AND customerId = ?
  ORDER BY date DESC, createdAt DESC, id DESC LIMIT ${PAGE_SIZE} OFFSET ?`;

/** Returns one page of a customer's crate records, newest first. The cursor is a row offset. */
export async function getCratePage(
  context: ReadContext,
  customerId: number,
  cursor: number | null = null,
): Promise<Page<CrateRecord, number> & { summary: Account }> {
  const offset = cursor ?? 0;
  const rows = await context.driver.query<CrateRecord>(CRATE_RECORDS, [customerId, customerId, customerId, offset]);
  return { ...buildPage(rows, () => offset + rows.length), summary: await getAccount(context, customerId) };
}
