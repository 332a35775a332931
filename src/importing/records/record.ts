import type { ParsedCustomer } from '../../books/customers/customer-store';
import type {
  Bill,
  ExpenseValues,
  OpeningBalanceValues,
  PaymentValues,
  SaleValues,
} from '../../books/imports/import-content';
import type { SheetRow } from '../sheet';
import type { Party } from './party';

export type RowGroup = [SheetRow, ...SheetRow[]];

interface RecordBase {
  rows: RowGroup;
}

export interface CustomerRecord extends RecordBase, OpeningBalanceValues {
  party: Party;
  fields: ParsedCustomer;
}

/** Figures that can be read in two ways, between which the owner chooses. */
export interface BillAmbiguity {
  code: 'amountMismatch' | 'repeatedAmount' | 'repeatedDiscount';
  alternative: Bill;
}

export interface SaleRecord extends RecordBase, SaleValues {
  party: Party;
  ambiguity: BillAmbiguity | null;
}

export interface PaymentRecord extends RecordBase, PaymentValues {
  party: Party;
  isMethodStated: boolean;
}

export type ExpenseRecord = RecordBase & ExpenseValues;

/** One customer, bill, payment or expense as the sheet states it, before it is compared with the books. */
export type ImportRecord = CustomerRecord | SaleRecord | PaymentRecord | ExpenseRecord;
