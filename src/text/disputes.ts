import type { Dispute } from '../books/tables';

export const DISPUTE_STATUS_LABELS: Record<Dispute['status'], string> = {
  open: 'Open',
  accepted: 'Accepted',
  rejected: 'Rejected',
  bounced: 'Closed by the bounce',
};

export const DISPUTE_TEXT = {
  title: 'Disputes',
  filters: { open: 'Open', decided: 'Decided' },
  empty: { open: 'No open disputes.', decided: 'No dispute has been decided.' },
  emptyMessage: 'To raise one, open the bill or payment in the customer’s ledger.',
  openCustomers: 'Go to Customers',
  raise: 'Raise a dispute',
  raiseConfirm: 'Raise dispute',
  raiseMessage: 'The balance stays as it is. The entry cannot be edited or voided until you decide.',
  reasons: {
    sale: ['Short weight', 'Wrong rate', 'Poor quality', 'Not delivered'],
    payment: ['Says they paid more', 'Wrong amount', 'Not in the bank'],
  },
  openTitle: 'Open dispute',
  decide: 'Decide the dispute',
  outcome: 'Decision',
  outcomes: { accept: 'Accept', reject: 'Reject' },
  submitLabels: { accept: 'Accept dispute', reject: 'Reject dispute' },
  direction: 'The customer',
  acceptHint: 'Goes into the ledger as an adjustment dated today.',
  rejectHint: 'The balance stays as it is.',
};
