import { COMMON_TEXT } from './common';

export const ENTRY_FIELD_LABELS = {
  date: COMMON_TEXT.date,
  dueDate: 'Due date',
  status: 'Status',
  subtotal: 'Subtotal',
  discount: 'Discount',
  roundOff: 'Round off',
  method: 'Method',
  place: 'Collected',
  bank: 'Bank',
  chequeDate: 'Cheque date',
  transferReference: 'Reference',
  clearedOn: 'Cleared on',
  reconciledOn: 'Reconciled on',
  bankReference: 'Bank reference',
  returned: 'Returned',
  unpaidAmount: 'Left to pay',
  advanceAmount: 'Kept as advance',
  note: COMMON_TEXT.note,
};

export const BALANCE_DIRECTION_LABELS = { less: 'Owes less', more: 'Owes more' };

export const ENTRY_TEXT = {
  received: 'Received',
  refunded: 'Handed back',
  openLedger: 'Open ledger',
  paidBy: 'Paid by',
  pays: 'Pays',
  linkedEntries: 'Goes with',
  allocationEnded: 'Ended',
  imported: 'Imported from a spreadsheet.',
  voidTitle: 'Void: it no longer counts',
  voidMessage: 'It stays in the ledger, struck out, and no longer counts. This cannot be undone.',
  voidTiedMessage: 'What is tied to it, such as a return or a waiver, is voided with it.',
  voidReasons: ['Entered twice', 'Wrong customer', 'Entered by mistake', 'Cancelled'],
  blockedTitle: 'This cannot be changed yet',
  describeReceipt: (number: string): string => `Receipt ${number}`,
  describeVoid: (title: string): string => `Void “${title}”?`,
  describeAllocationEnd: (date: string): string => `the cheque bounced ${date}`,
};
