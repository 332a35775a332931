import type { AdjustmentRequest } from '../books/adjustments/adjustment-commands';

export const RETURN_TEXT = {
  title: 'Return or short weight',
  save: 'Save return',
  mode: 'Take off',
  modes: { weight: 'By weight', amount: 'By amount' },
  line: 'Fish',
  quantity: 'Quantity',
  reasons: ['Short weight', 'Spoiled', 'Returned unsold'],
  describeSold: (quantityAndRate: string): string => `Sold ${quantityAndRate}`,
  describeWorth: (amount: string): string => `this comes to ${amount}`,
};

export const ADJUSTMENT_TEXT = {
  kind: 'Kind of adjustment',
  fillBalance: 'All of it',
};

export const ADJUSTMENT_KIND_TEXT: Record<
  AdjustmentRequest['kind'],
  { hint: string; save: string; reasons: string[] }
> = {
  waiver: {
    hint: 'Owes less. A small amount that you let go. It counts as a discount.',
    save: 'Save waiver',
    reasons: ['Rounded down', 'Goodwill'],
  },
  writeOff: {
    hint: 'Owes less. A debt that you no longer expect. A later payment can recover it.',
    save: 'Save write-off',
    reasons: ['Shop closed', 'Cannot be reached', 'Will not pay'],
  },
  charge: {
    hint: 'Owes more. A cost that you pass on. It is due on its own date.',
    save: 'Save charge',
    reasons: ['Bank charge', 'Crates not returned', 'Transport'],
  },
  refund: {
    hint: 'You hand back money from the customer’s advance.',
    save: 'Save refund',
    reasons: ['Paid too much', 'Account closed'],
  },
};
