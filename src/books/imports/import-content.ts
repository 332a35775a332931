import type { IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import type { parsePayment } from '../../domain/payment';
import type { SaleLine, SaleTotals } from '../../domain/sale-total';
import type { ProgressListener } from '../../lib/progress';
import type { ExpenseInput } from '../expenses/expense-commands';
import type { ImportBatch } from '../import-tables';
import type { PartyLink } from './import-customers';
import type { KnownCustomer } from './import-queries';

interface CommonValues {
  date: IsoDate;
  /** Positive, except for a customer's opening balance, which is negative for an advance and 0 if there is none. */
  amount: Money;
  /** With `date`, identifies the record across imports. It holds only what the sheet says, never a chosen default. */
  fingerprint: string;
}

export interface OpeningBalanceValues extends CommonValues {
  kind: 'customer';
  owingSince: IsoDate;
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
}

export interface PaymentValues extends CommonValues {
  kind: 'payment';
  fields: ReturnType<typeof parsePayment>;
  /** Set for a cheque or transfer that is old enough to count as cleared or reconciled. */
  confirmedOn: IsoDate | null;
}

export interface ExpenseValues extends CommonValues {
  kind: 'expense';
  fields: Required<ExpenseInput>;
}

/** The parsed values of one record of a sheet. */
export type RecordValues = OpeningBalanceValues | SaleValues | PaymentValues | ExpenseValues;

/** What an import adds to the books. A new customer has a provisional, negative id. */
export interface ImportContent extends Pick<ImportBatch, 'fileName' | 'sheetType' | 'amount'> {
  /** Every record is of the kind that `sheetType` holds. */
  accepted: { record: RecordValues; customer: Pick<KnownCustomer, 'id' | 'creditDays'> | null }[];
  newCustomers: KnownCustomer[];
  links: PartyLink[];
}

/** An opening balance's date is often a default, so it is no part of a customer's identity. */
export function getFingerprintDate(record: RecordValues): IsoDate {
  return record.kind === 'customer' ? '' : record.date;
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
  /** In date order. */
  records: StoredRecord<Value>[];
  onProgress: ProgressListener | undefined;
}
