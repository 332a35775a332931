import { CASH_ACCOUNT_ID } from '../../domain/cash-sale';
import type { CustomerAlias } from '../../domain/customer-search';
import { addDays, type IsoDate, type Timestamp } from '../../domain/date';
import type { Money } from '../../domain/money';
import type { SqlValue } from '../../ports/sql';
import type { ReadContext } from '../context';
import { IS_ACTIVE_SALE, IS_WAITING } from '../sql/conditions';
import { queryJson } from '../sql/query-rows';
import type { Customer } from '../tables';
import { ALIASES_JSON } from './customer-names';

const LIST_COLUMNS = [
  'id',
  'customerNumber',
  'name',
  'area',
  'phone',
  'balance',
  'oldestDueDate',
  'archivedAt',
] as const;

export interface CustomerListItem extends Pick<Customer, (typeof LIST_COLUMNS)[number]> {
  aliases: CustomerAlias[];
  /** Set only in the order `stoppedBuying`. */
  lastSaleDate?: IsoDate | null;
}

export interface PickerCustomer extends CustomerListItem {
  /** Has a sale in the past `REGULAR_WINDOW_DAYS`. Today does not count, so the picker's rows stay in place all day. */
  isRegular: 0 | 1;
  isBilledToday: 0 | 1;
}

export interface CustomerWithOpeningAmount extends CustomerListItem {
  openingAmount: Money;
}

export const CUSTOMER_ORDERS = ['name', 'owesMost', 'longestOverdue', 'stoppedBuying'] as const;
export type CustomerOrder = (typeof CUSTOMER_ORDERS)[number];

const REGULAR_WINDOW_DAYS = 14;

interface ListQuery {
  orderBy: string;
  /** The SQL expression for each further column. */
  columns?: Record<string, string>;
  parameters?: SqlValue[];
}

const LAST_SALE_DATE = `(
  SELECT date FROM entry INDEXED BY entry_customer
  WHERE customerId = customer.id AND ${IS_ACTIVE_SALE} ORDER BY date DESC LIMIT 1)`;

const QUERIES_BY_ORDER: Record<CustomerOrder, ListQuery> = {
  name: { orderBy: 'nameKey' },
  owesMost: { orderBy: 'balance DESC, nameKey' },
  longestOverdue: { orderBy: 'oldestDueDate NULLS LAST, balance DESC, nameKey' },
  stoppedBuying: { orderBy: 'lastSaleDate NULLS LAST, nameKey', columns: { lastSaleDate: LAST_SALE_DATE } },
};

/** The values of `LIST_COLUMNS` and of `ALIASES_JSON`, and then those of the further columns. */
type CustomerValues = [
  number,
  number | null,
  string,
  string | null,
  string | null,
  Money,
  IsoDate | null,
  Timestamp | null,
  CustomerAlias[] | null,
  ...SqlValue[],
];

function createListItem(values: CustomerValues): CustomerListItem & Record<string, unknown> {
  return {
    id: values[0],
    customerNumber: values[1],
    name: values[2],
    area: values[3],
    phone: values[4],
    balance: values[5],
    oldestDueDate: values[6],
    archivedAt: values[7],
    aliases: values[8] ?? [],
  };
}

/** Returns every customer, archived ones included. They cross from SQLite as JSON arrays, a third the size of objects. */
async function queryCustomers<Row extends CustomerListItem>(context: ReadContext, query: ListQuery): Promise<Row[]> {
  const { orderBy, columns = {}, parameters } = query;
  const furtherNames = Object.keys(columns);
  const selection = [...LIST_COLUMNS, ...Object.entries(columns).map(([name, sql]) => `${sql} AS ${name}`)];
  const statement = `
    SELECT json_group_array(json_array(${[...LIST_COLUMNS, `json(${ALIASES_JSON})`, ...furtherNames].join(', ')})) AS json
    FROM (SELECT ${selection.join(', ')} FROM customer WHERE id <> ${CASH_ACCOUNT_ID} ORDER BY ${orderBy}) AS customer`;
  return (await queryJson<CustomerValues[]>(context, statement, parameters)).map((values) => {
    const customer = createListItem(values);
    let index = values.length - furtherNames.length;
    for (const name of furtherNames) customer[name] = values[index++];
    return customer as Row;
  });
}

export function listCustomers(context: ReadContext, order: CustomerOrder = 'name'): Promise<CustomerListItem[]> {
  return queryCustomers(context, QUERIES_BY_ORDER[order]);
}

/** In number order. */
export function listPickerCustomers(context: ReadContext): Promise<PickerCustomer[]> {
  const { today } = context;
  const buyers = `SELECT customerId FROM entry INDEXED BY entry_date WHERE ${IS_ACTIVE_SALE}`;
  return queryCustomers(context, {
    orderBy: 'customerNumber',
    columns: {
      isRegular: `id IN (${buyers} AND date >= ? AND date < ?)`,
      isBilledToday: `id IN (${buyers} AND date = ? UNION ALL
        SELECT customerId FROM waitingBill INDEXED BY waitingBill_open
        WHERE ${IS_WAITING} AND date = ?)`,
    },
    parameters: [addDays(today, -REGULAR_WINDOW_DAYS), today, today, today],
  });
}

/** Newest first. */
export function listCustomersWithOpeningAmounts(context: ReadContext): Promise<CustomerWithOpeningAmount[]> {
  const openingAmount = `(
    SELECT ifnull(sum(amount), 0) FROM entry INDEXED BY entry_opening
    WHERE customerId = customer.id AND kind = 'opening' AND voidReason IS NULL)`;
  return queryCustomers(context, { orderBy: 'id DESC', columns: { openingAmount } });
}

/** Returns the areas in use, the most common first. */
export async function listAreas({ driver }: ReadContext): Promise<string[]> {
  const rows = await driver.query<{ area: string }>(
    'SELECT area FROM customer WHERE area IS NOT NULL GROUP BY area COLLATE NOCASE ORDER BY count(*) DESC LIMIT 12',
  );
  return rows.map((row) => row.area);
}
