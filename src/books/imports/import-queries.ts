import { CASH_ACCOUNT_ID } from '../../domain/cash-sale';
import type { CustomerAlias } from '../../domain/customer-search';
import type { DateRange, IsoDate } from '../../domain/date';
import type { PaymentMethod } from '../../domain/entry';
import type { Money } from '../../domain/money';
import type { ReadContext } from '../context';
import { ALIASES_JSON } from '../customers/customer-names';
import type { ParsedCustomer } from '../customers/customer-store';
import type { ImportType } from '../import-tables';

export interface KnownCustomer extends ParsedCustomer {
  id: number;
  /** Of a new customer, the one that the sheet gives. */
  customerNumber: number | null;
  balance: Money;
  /** What has been written off and not recovered. */
  writtenOffAmount: Money;
  aliases: CustomerAlias[];
  /** The type of the import that created the customer, if one did. */
  createdBy: ImportType | null;
  /** A merged account can have several opening balances. These are the latest's id and date, and their total. */
  openingId: number | null;
  openingDate: IsoDate | null;
  openingAmount: Money | null;
  firstEntryDate: IsoDate | null;
}

/** A sale, payment or expense that a row of a sheet could duplicate. */
export interface ExistingRecord {
  kind: 'sale' | 'payment' | 'expense';
  id: number;
  date: IsoDate;
  /** Positive. */
  amount: Money;
  importId: number | null;
  customerId?: number;
  /** The bill number, cheque number or transfer reference. */
  number?: string | null;
  roundingStep?: Money | null;
  method?: PaymentMethod | null;
  category?: string;
  hasTiedEntries?: 0 | 1;
}

const KNOWN_CUSTOMERS = `
  SELECT customer.id, name, phone, area, address, taxNumber, creditDays, creditLimit, notes, sheetType AS createdBy,
    customerNumber, balance, ${ALIASES_JSON} AS aliases,
    opening.id AS openingId, opening.date AS openingDate,
    (SELECT sum(amount) FROM entry INDEXED BY entry_opening
     WHERE customerId = customer.id AND kind = 'opening' AND voidReason IS NULL) AS openingAmount,
    (SELECT -ifnull(sum(amount), 0) FROM entry INDEXED BY entry_write_off
     WHERE customerId = customer.id AND kind IN ('writeOff', 'recovery') AND voidReason IS NULL) AS writtenOffAmount,
    (SELECT date FROM entry INDEXED BY entry_customer
     WHERE customerId = customer.id AND voidReason IS NULL ORDER BY date LIMIT 1) AS firstEntryDate
  FROM customer
  LEFT JOIN importBatch ON importBatch.id = customer.importId
  LEFT JOIN entry opening ON opening.id = (
    SELECT id FROM entry INDEXED BY entry_opening
    WHERE customerId = customer.id AND kind = 'opening' AND voidReason IS NULL ORDER BY date DESC LIMIT 1)
  WHERE customer.id <> ${CASH_ACCOUNT_ID}`;

const SELECT_ENTRIES = `
  SELECT kind, id, date, abs(amount) AS amount, importId, customerId, roundingStep, method,
    iif(kind = 'sale', number, ifnull(chequeNumber, transferReference)) AS number,
    EXISTS (SELECT 1 FROM entry child WHERE child.parentId = entry.id AND child.voidReason IS NULL) AS hasTiedEntries
  FROM entry WHERE voidReason IS NULL`;

const SELECT_RECORDS = {
  sale: `${SELECT_ENTRIES} AND kind = 'sale'`,
  payment: `${SELECT_ENTRIES} AND kind = 'payment'`,
  expense: `SELECT 'expense' AS kind, id, date, amount, importId, category FROM expense WHERE voidReason IS NULL`,
};

export async function listKnownCustomers({ driver }: ReadContext): Promise<KnownCustomer[]> {
  const rows = await driver.query<Omit<KnownCustomer, 'aliases'> & { aliases: string | null }>(KNOWN_CUSTOMERS);
  return rows.map((row) => ({ ...row, aliases: JSON.parse(row.aliases ?? '[]') as CustomerAlias[] }));
}

export function listExistingRecords(
  { driver }: ReadContext,
  kind: ExistingRecord['kind'],
  { from, to }: DateRange,
  excludedIds: number[],
): Promise<ExistingRecord[]> {
  const condition = 'date BETWEEN ? AND ? AND id NOT IN (SELECT value FROM json_each(?))';
  return driver.query(`${SELECT_RECORDS[kind]} AND ${condition}`, [from, to, JSON.stringify(excludedIds)]);
}

/** Leaves out those that are void. */
export function listRecordsById(
  { driver }: ReadContext,
  kind: ExistingRecord['kind'],
  ids: number[],
): Promise<ExistingRecord[]> {
  return driver.query(`${SELECT_RECORDS[kind]} AND id IN (SELECT value FROM json_each(?))`, [JSON.stringify(ids)]);
}
