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
  aliases: CustomerAlias[];
  /** The type of the import that created the customer, if one did. */
  createdBy: ImportType | null;
  /** A merged account can have several opening balances. These describe the latest. */
  openingDate: IsoDate | null;
  openingAmount: Money | null;
  firstEntryDate: IsoDate | null;
}

/** A sale, payment or expense that a row of a sheet could duplicate. */
export interface ExistingRecord {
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
}

const KNOWN_CUSTOMERS = `
  SELECT customer.id, name, phone, area, address, taxNumber, creditDays, creditLimit, notes, sheetType AS createdBy,
    ${ALIASES_JSON} AS aliases, opening.date AS openingDate, opening.amount AS openingAmount,
    (SELECT date FROM entry INDEXED BY entry_customer
     WHERE customerId = customer.id AND voidReason IS NULL ORDER BY date LIMIT 1) AS firstEntryDate
  FROM customer
  LEFT JOIN importBatch ON importBatch.id = customer.importId
  LEFT JOIN entry opening ON opening.id = (
    SELECT id FROM entry INDEXED BY entry_opening
    WHERE customerId = customer.id AND kind = 'opening' AND voidReason IS NULL ORDER BY date DESC LIMIT 1)
  WHERE customer.id <> ${CASH_ACCOUNT_ID}`;

const EXISTING_ENTRIES = `
  SELECT id, date, abs(amount) AS amount, importId, customerId, roundingStep, method,
    iif(kind = 'sale', number, ifnull(chequeNumber, transferReference)) AS number
  FROM entry WHERE date BETWEEN ? AND ? AND voidReason IS NULL`;

const EXISTING_RECORDS = {
  sales: `${EXISTING_ENTRIES} AND kind = 'sale'`,
  payments: `${EXISTING_ENTRIES} AND kind = 'payment'`,
  expenses:
    'SELECT id, date, amount, importId, category FROM expense WHERE date BETWEEN ? AND ? AND voidReason IS NULL',
};

export async function listKnownCustomers({ driver }: ReadContext): Promise<KnownCustomer[]> {
  const rows = await driver.query<Omit<KnownCustomer, 'aliases'> & { aliases: string }>(KNOWN_CUSTOMERS);
  return rows.map((row) => ({ ...row, aliases: JSON.parse(row.aliases) as CustomerAlias[] }));
}

export async function listExistingRecords(
  { driver }: ReadContext,
  sheetType: ImportType,
  range: DateRange,
): Promise<ExistingRecord[]> {
  return sheetType === 'customers' ? [] : driver.query(EXISTING_RECORDS[sheetType], [range.from, range.to]);
}
