import type { ParsedCustomer } from '../../books/customers/customer-store';
import type {
  ExpenseValues,
  OpeningBalanceValues,
  PaymentValues,
  SaleValues,
} from '../../books/imports/import-content';
import type { Money } from '../../domain/money';
import type { SheetRow } from '../sheet';
import type { Party } from './party';

export type RowGroup = [SheetRow, ...SheetRow[]];

interface RecordBase {
  rows: RowGroup;
}

/** A row of a customer list. */
export interface CustomerRecord extends RecordBase, OpeningBalanceValues {
  kind: 'customer';
  party: Party;
  fields: ParsedCustomer;
  customerNumber: number | null;
}

/** The balance with which a sheet of entries starts a customer. */
export interface OpeningRecord extends RecordBase, OpeningBalanceValues {
  kind: 'opening';
  party: Party;
}

export interface SaleRecord extends RecordBase, SaleValues {
  party: Party;
}

export interface PaymentRecord extends RecordBase, PaymentValues {
  party: Party;
  isMethodStated: boolean;
}

export type ExpenseRecord = RecordBase & ExpenseValues;

export type PartyRecord = CustomerRecord | OpeningRecord | SaleRecord | PaymentRecord;

/** One customer, bill, payment or expense as the sheet states it, before it is compared with the books. */
export type ImportRecord = PartyRecord | ExpenseRecord;

/** Returns by how much a record raises its customer's balance. */
export function getBalanceEffect({ kind, amount }: Pick<ImportRecord, 'kind' | 'amount'>): Money {
  if (kind === 'expense') return 0;
  return kind === 'payment' ? -amount : amount;
}
