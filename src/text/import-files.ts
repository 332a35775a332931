import type { ImportType } from '../books/import-tables';
import type { Field, SheetType } from '../importing/table/headers';

/** Words that an import writes into the books or into a file. */
export const IMPORT_FILE_TEXT = {
  defaultItem: 'Fish',
  otherChargesItem: 'Other charges',
  reasonHeader: 'Why it was skipped',
  exampleSheetName: 'Example',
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
  paymentId: 'Payment number',
  method: 'Method',
  cashAmount: 'Cash amount',
  transferAmount: 'Transfer amount',
  chequeAmount: 'Cheque amount',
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

const EXAMPLE_CUSTOMER = 'Neela Fish Stall';
const EXAMPLE_BILL = { date: '5 Mar 2026', billNumber: '101', customer: EXAMPLE_CUSTOMER };
const EXAMPLE_PAYMENT = { date: '9 Mar 2026', customer: EXAMPLE_CUSTOMER };

/** A template has one column for each field that its examples use. */
export const TEMPLATE_EXAMPLES: Record<ImportType, Partial<Record<Field, string | number>>[]> = {
  customers: [
    {
      customer: EXAMPLE_CUSTOMER,
      phone: '+91 90000 12345',
      area: 'Market Road',
      creditDays: 7,
      creditLimit: 50000,
      balance: 4200,
      date: '1 Mar 2026',
      dueDate: '15 Feb 2026',
    },
    { customer: 'Tara Hotel', creditDays: 15, balance: '600 Cr', date: '1 Mar 2026', note: 'Cr is an advance' },
  ],
  sales: [
    { ...EXAMPLE_BILL, item: 'Sardine', quantity: 12.5, unit: 'kg', rate: 140, amount: 1750, discount: 50 },
    { ...EXAMPLE_BILL, item: 'Ice', amount: 100 },
    { ...EXAMPLE_BILL, billNumber: '102', amount: 4200, dueDate: '20 Mar 2026', note: 'An amount alone is enough' },
  ],
  payments: [
    { ...EXAMPLE_PAYMENT, amount: 500, method: 'Cash', place: 'Field' },
    {
      ...EXAMPLE_PAYMENT,
      amount: 3000,
      method: 'Cheque',
      chequeNumber: '004417',
      bank: 'SBI',
      chequeDate: '12 Mar 2026',
    },
    { ...EXAMPLE_PAYMENT, amount: 740, method: 'UPI', reference: '607011110002' },
  ],
  expenses: [{ date: '5 Mar 2026', category: 'Ice', amount: 800, method: 'Cash', note: 'Four blocks' }],
};
