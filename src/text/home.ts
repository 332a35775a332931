import { formatCount } from './format-text';

export const TAB_LABELS = {
  Home: 'Home',
  Collect: 'Collect',
  Customers: 'Customers',
  Reports: 'Reports',
  More: 'More',
};

export const HOME_TEXT = {
  outstanding: 'Total outstanding',
  nothingOverdue: 'Nothing overdue',
  todaysSales: "Today's sales",
  todaysCollections: "Today's collections",
  needsYou: 'Needs you',
  endOfDay: 'End of day',
  dayClosed: 'Today is closed',
  payment: 'Payment',
  newSale: 'New sale',
  describeAdvances: (amount: string): string => `Advances held ${amount}`,
  describeCustomerCount: (count: number): string => formatCount(count, 'customer'),
  describeBillCount: (count: number): string => formatCount(count, 'bill'),
  describePaymentCount: (count: number): string => formatCount(count, 'payment'),
};

export const DAY_BOOK_TEXT = {
  title: 'Day book',
  filter: 'Show',
  filters: { all: 'All', sale: 'Sales', payment: 'Collections' },
  empty: 'Nothing to show for this day.',
};

export const MORE_TEXT = {
  sections: { money: 'Money', books: 'Your books', app: 'This app' },
  links: {
    Cheques: { title: 'Cheques', subtitle: 'Pending, cleared and bounced' },
    Transfers: { title: 'Transfers', subtitle: 'Reconcile with the bank' },
    Disputes: { title: 'Disputes', subtitle: 'Bills and payments in question' },
    Expenses: { title: 'Expenses', subtitle: 'Ice, labour, transport' },
    PastCloses: { title: 'Past closes', subtitle: "Each day's handover and count" },
    Backup: { title: 'Backup', subtitle: 'Google Drive or a file' },
    Import: { title: 'Import', subtitle: 'From Excel or CSV' },
    AuditLog: { title: 'Audit log', subtitle: 'Every change and its reason' },
    CheckBooks: { title: 'Check the books', subtitle: 'Recount every figure' },
    Settings: { title: 'Settings', subtitle: 'Business details, rounding, theme, lock' },
    Licence: { title: 'Licence', subtitle: 'Status, and moving to a new phone' },
  },
};
