import type { CustomerInput } from '../../books/customers/customer-store';
import type { ExpenseInput } from '../../books/expenses/expense-commands';
import type { IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import type { parsePayment } from '../../domain/payment';
import type { SaleLine, SaleTotals } from '../../domain/sale-total';
import type { SheetRow } from '../file/sheet';
import type { Party } from './party';

export type RowGroup = [SheetRow, ...SheetRow[]];

interface RecordBase {
  rows: RowGroup;
  date: IsoDate;
  /** Positive, except for a customer's opening balance, which is negative for an advance and 0 if there is none. */
  amount: Money;
  /** With `date`, identifies the record across imports. It holds only what the sheet says, never a chosen default. */
  fingerprint: string;
}

export interface CustomerRecord extends RecordBase {
  kind: 'customer';
  party: Party;
  fields: Required<CustomerInput>;
  owingSince: IsoDate;
}

export interface Bill extends SaleTotals {
  lines: SaleLine[];
}

/** Figures that can be read in two ways, between which the owner chooses. */
export interface BillAmbiguity {
  code: 'amountMismatch' | 'repeatedAmount' | 'repeatedDiscount';
  alternative: Bill;
}

export interface SaleRecord extends RecordBase {
  kind: 'sale';
  party: Party;
  billNumber: string | null;
  bill: Bill;
  ambiguity: BillAmbiguity | null;
  dueDate: IsoDate | null;
  note: string | null;
}

export interface PaymentRecord extends RecordBase {
  kind: 'payment';
  party: Party;
  fields: ReturnType<typeof parsePayment>;
  isMethodStated: boolean;
  /** Set for a cheque or transfer that is old enough to count as cleared or reconciled. */
  confirmedOn: IsoDate | null;
}

export interface ExpenseRecord extends RecordBase {
  kind: 'expense';
  fields: Required<ExpenseInput>;
}

/** One customer, bill, payment or expense as the sheet states it, before it is compared with the books. */
export type ImportRecord = CustomerRecord | SaleRecord | PaymentRecord | ExpenseRecord;
