import type { OpenDebit } from '../books/payments/payment-queries';
import type { IsoDate } from '../domain/date';
import { getEntryTitle } from './entries';
import { formatInlineDate } from './format-date';
import { formatCount } from './format-text';

const MAX_NAMED_DEBITS = 3;

export const COLLECT_TEXT = {
  empty: 'No one is due today.',
  seeCustomers: 'See customers',
  area: 'Area',
  allAreas: 'All',
  dueToday: 'Due today',
  disputed: 'Disputed',
  chequeBounced: 'Cheque bounced',
  printRound: 'Print the round',
  call: 'Call',
  promise: 'Promised date',
  promiseHint: 'When they say they will pay',
  removePromise: 'Remove promise',
  openLedger: 'Open ledger',
  describeSummary: (amount: string, count: number): string =>
    `${amount} overdue from ${formatCount(count, 'customer')}`,
  describeDays: (dayCount: number): string => formatCount(dayCount, 'day'),
  describePaidToday: (amount: string): string => `Paid ${amount} today`,
  describeReminder: (name: string): string => `Remind ${name}`,
  describeMoreActions: (name: string): string => `More for ${name}`,
  describePromise: (date: IsoDate, today: IsoDate): string =>
    `${date < today ? 'Missed promise:' : 'Promised'} ${formatInlineDate(date, today)}`,
};

export const PAYMENT_TEXT = {
  title: 'Receive payment',
  save: 'Save payment',
  amount: 'Amount received',
  method: 'Method',
  methods: { cash: 'Cash', transfer: 'UPI / transfer', cheque: 'Cheque' },
  place: 'Collected at',
  chequeNumber: 'Cheque number',
  bank: 'Bank',
  chequeDate: 'Cheque date',
  reference: 'Reference',
  choose: 'Choose',
  chooseTitle: 'Choose bills',
  chooseHint: 'Anything left over pays the oldest bill first.',
  oldestFirst: 'Oldest first',
  chosen: 'Chosen by you',
  unchanged: 'Pays the same bills as before',
  paysNothing: 'Pays no bill yet',
  waiveHint: 'Counts as a discount',
  recoverHint: 'Otherwise it is kept as an advance',
  willOwe: 'Will owe',
  willHaveAdvance: 'Advance will be',
  describeWaiver: (amount: string): string => `Waive the rest: ${amount}`,
  describeRecovery: (amount: string): string => `Recover ${amount} written off earlier`,
  describeChoice: (title: string): string => `Amount for ${title}`,
  describeReuse: (name: string, amount: string, date: string): string => `Used before: ${name}, ${amount}, ${date}.`,
  describeCashLimit: (total: string, limit: string): string =>
    `That makes ${total} in cash from this customer in one day. Tax law bars ${limit} or more: take a transfer or cheque.`,
  describePaidDebits(debits: OpenDebit[]): string {
    if (debits.length > MAX_NAMED_DEBITS) return `Pays ${formatCount(debits.length, 'bill')}`;
    return `Pays ${debits.map(getEntryTitle).join(', ')}`;
  },
};
