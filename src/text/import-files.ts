import type { ImportType } from '../books/imports/tables';
import type { Field, SheetType } from '../importing/table/headers';

/** Words that an import writes into the books or into a file. */
export const IMPORT_FILE_TEXT = {
  defaultItem: 'Fish',
  otherChargesItem: 'Other charges',
  reasonHeader: 'Why it was skipped',
  skippedRowsName: 'Skipped rows',
  getTemplateName: (sheetType: ImportType): string => `${SHEET_TYPE_LABELS[sheetType]} template`,
};

export const SHEET_TYPE_LABELS: Record<SheetType, string> = {
  customers: 'Customers',
  sales: 'Sales',
  payments: 'Payments',
  expenses: 'Expenses',
  bank: 'Bank statement',
};

const FIELD_LABELS: Record<Field, string> = {
  customer: 'Customer',
  phone: 'Phone',
  area: 'Area',
  creditDays: 'Credit days',
  creditLimit: 'Credit limit',
  balance: 'Opening balance',
  credit: 'Deposit',
  debit: 'Withdrawal',
  side: 'Dr / Cr',
  date: 'Date',
  dueDate: 'Due date',
  note: 'Note',
  billNumber: 'Bill number',
  item: 'Item',
  quantity: 'Quantity',
  unit: 'Unit',
  rate: 'Rate',
  amount: 'Amount',
  discount: 'Discount',
  roundOff: 'Round off',
  total: 'Bill total',
  voucherType: 'Voucher type',
  method: 'Method',
  place: 'Field / office',
  chequeNumber: 'Cheque number',
  bank: 'Bank',
  chequeDate: 'Cheque date',
  reference: 'Reference',
  category: 'Category',
};

const FIELD_LABEL_OVERRIDES: Partial<Record<SheetType, Partial<Record<Field, string>>>> = {
  customers: { customer: 'Name', credit: 'Advance', date: 'Balance date', dueDate: 'Owing since' },
  expenses: { method: 'Cash / bank' },
  bank: { note: 'Narration' },
};

export function getFieldLabel(sheetType: SheetType, field: Field): string {
  return FIELD_LABEL_OVERRIDES[sheetType]?.[field] ?? FIELD_LABELS[field];
}

/** Returns a column's header, or "Column AB" if it has none. */
export function getColumnName(headers: readonly string[], columnIndex: number): string {
  const header = headers[columnIndex] ?? '';
  const letterIndexes = columnIndex < 26 ? [columnIndex] : [Math.floor(columnIndex / 26) - 1, columnIndex % 26];
  return header === '' ? `Column ${String.fromCharCode(...letterIndexes.map((index) => 65 + index))}` : header;
}
