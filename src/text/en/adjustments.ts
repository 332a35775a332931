export const ADJUSTMENTS_MESSAGES = {
  returns: {
    title: 'Return or short weight',
    save: 'Save return',
    mode: 'Take off',
    modes: { weight: 'By weight', amount: 'By amount' },
    refundMethods: { cash: 'Refund in cash', transfer: 'Refund by UPI' },
    line: 'Fish',
    quantity: 'Quantity',
    returnable: 'Up to {quantity} can be returned.',
  },
  adjustment: {
    kind: 'Kind of adjustment',
    fillBalance: 'All of it',
    unclearedRefund:
      'Cheques for {amount} have not cleared. If they bounce, you will have refunded money that never came.',
    kinds: {
      waiver: { hint: 'Owes less. A small amount that you let go. It counts as a discount.', save: 'Save waiver' },
      writeOff: {
        hint: 'Owes less. A debt that you no longer expect. A later payment can recover it.',
        save: 'Save write-off',
      },
      charge: { hint: 'Owes more. A cost that you pass on. It is due on its own date.', save: 'Save charge' },
      refund: { hint: 'You hand back money from the customer’s advance.', save: 'Save refund' },
    },
  },
} as const;
