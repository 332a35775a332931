import type { IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import type { parsePayment } from '../../domain/payment';
import type { CounterMethod } from '../../domain/sale-terms';
import type { SaleLine, SaleTotals } from '../../domain/sale-total';
import type { ProgressListener } from '../../lib/progress';
import type { ExpenseInput } from '../expenses/expense-commands';
import type { ImportBatch } from '../import-tables';
import type { PartyLink } from './import-customers';
import type { ImportedRecord, RecordTotals } from './import-history';
import type { KnownCustomer } from './import-queries';

interface CommonValues {
  date: IsoDate;
  /** Positive, except for a customer's opening balance, which is negative for an advance and 0 if there is none. */
  amount: Money;
  /** With `date`, identifies the record across imports. It holds only what the sheet says, never a chosen default. */
  fingerprint: string;
}

export interface OpeningBalanceValues extends CommonValues {
  kind: 'customer' | 'opening';
  /** Without it, the balance is due after the customer's credit days. */
  owingSince: IsoDate | null;
}

export interface Bill extends SaleTotals {
  lines: SaleLine[];
}

export interface SaleValues extends CommonValues {
  kind: 'sale';
  billNumber: string | null;
  bill: Bill;
  dueDate: IsoDate | null;
  note: string | null;
  /** Set for a cash sale, which has no customer. Its payment is no record of its own. */
  cashMethod?: CounterMethod;
}

/** Cheques and transfers older than this are imported as cleared and reconciled, unless the sheet gives a status. */
export const CONFIRMED_AFTER_DAYS = 30;

export interface PaymentValues extends CommonValues {
  kind: 'payment';
  fields: ReturnType<typeof parsePayment>;
  /** Set for a cheque or transfer that counts as cleared or reconciled. */
  confirmedOn: IsoDate | null;
  /** The bill of the same import that it pays before the oldest. */
  preferredSale: SaleValues | null;
}

export interface ExpenseValues extends CommonValues {
  kind: 'expense';
  fields: Required<ExpenseInput>;
}

/** The parsed values of one record of a sheet. */
export type RecordValues = OpeningBalanceValues | SaleValues | PaymentValues | ExpenseValues;

export type DatedValues = Exclude<RecordValues, OpeningBalanceValues>;

type PlannedCustomer = Pick<KnownCustomer, 'id' | 'creditDays'>;

/** A change that a later version of a file makes to what is in the books. */
export type Correction =
  | { action: 'replace'; earlier: ImportedRecord; record: DatedValues; customer: PlannedCustomer | null }
  | { action: 'void' | 'keep'; earlier: ImportedRecord }
  | { action: 'setOpening'; customerId: number; entryId: number; amount: Money }
  | { action: 'rename'; customerId: number; name: string };

/** What an import does to the books. A new customer has a provisional, negative id. */
export interface ImportContent extends Pick<ImportBatch, 'fileName' | 'sheetType'> {
  accepted: { record: RecordValues; customer: PlannedCustomer | null }[];
  totals: RecordTotals;
  corrections: Correction[];
  newCustomers: KnownCustomer[];
  links: PartyLink[];
}

export function isCashSale(record: RecordValues): boolean {
  return record.kind === 'sale' && record.cashMethod !== undefined;
}

/** An opening balance's date is often a default, so it is no part of its identity. */
export function getFingerprintDate(record: RecordValues): IsoDate {
  return record.kind === 'customer' || record.kind === 'opening' ? '' : record.date;
}

/** An accepted record with the ids under which it is stored. */
export interface StoredRecord<Value = RecordValues> {
  id: number;
  record: Value;
  /** Both are 0 for an expense. */
  customerId: number;
  creditDays: number;
}

export interface WriteRequest<Value> {
  importId: number;
  /** Returns the id of a bill that a payment prefers, unless the bill is left out. */
  findSaleId: (sale: SaleValues) => number | undefined;
  /** In date order. */
  records: StoredRecord<Value>[];
  onProgress: ProgressListener | undefined;
}
