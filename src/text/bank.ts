export const CHEQUE_TEXT = {
  title: 'Cheques',
  actions: { clear: 'Mark cleared', bounce: 'Mark bounced', present: 'Present again', revert: 'Back to pending' },
  empty: { pending: 'No cheques are pending.', cleared: 'No cheque has cleared.', bounced: 'No cheque has bounced.' },
  presentedAgain: 'Presented again',
  bouncedOn: 'Bounced on',
  presentedOn: 'Presented on',
  charge: 'Charge to the customer',
  chargeHint: 'Optional. Added to what they owe.',
  bounceMessage: 'The customer owes this amount again, and the bills that it paid reopen.',
  bounceReasons: ['Not enough funds', 'Signature differs', 'Payment stopped'],
  presentMessage: 'This makes a new pending payment. The bounce stays in the ledger.',
  revertClearedMessage: 'The balance stays as it is.',
  revertBouncedMessage: 'The cheque counts as paid again. A charge for the bounce stays until you void it.',
  revertReasons: ['Marked by mistake', 'Wrong cheque', 'The bank corrected it'],
  describeChequeDate: (date: string): string => `Dated ${date}`,
  describeClearance: (date: string): string => `cleared ${date}`,
  describeBounce: (date: string): string => `bounced ${date}`,
  describePending: (count: number, amount: string): string =>
    count === 0 ? 'None pending' : `${count} pending · ${amount}`,
};

export const TRANSFER_TEXT = {
  title: 'Transfers',
  filters: { unreconciled: 'To reconcile', reconciled: 'Reconciled' },
  empty: { unreconciled: 'No transfers to reconcile.', reconciled: 'No transfer has been reconciled.' },
  matchStatement: 'Match a bank statement',
  reconcile: 'Reconcile',
  bankReferenceHint: 'Optional. As on the bank statement.',
  untick: 'Untick',
  untickMessage: 'The transfer goes back to “To reconcile” and loses its bank reference. The balance stays as it is.',
  describeTick: (transfer: string): string => `Reconciled: ${transfer}`,
  describeUnreconciled: (count: number, amount: string): string =>
    count === 0 ? 'None to reconcile' : `${count} to reconcile · ${amount}`,
};

export const BANK_TEXT = { receivePayment: 'Receive a payment' };
