import type { Currency } from '../domain/currency';
import type { IsoDate } from '../domain/date';
import type { Money } from '../domain/money';
import { formatWeekdayDate } from './format-date';
import { formatMoney } from './format-money';

export const CLOSING_TEXT = {
  title: 'End of day',
  handover: 'Handover',
  openingCash: 'Cash at start',
  cashReceived: 'Cash received',
  cashExpenses: 'Cash expenses',
  cashRefunds: 'Cash refunds',
  bankedCash: 'Banked or taken out',
  expectedCash: 'Expected cash',
  invalidAmounts: 'Check the amounts',
  countedCash: 'Counted cash',
  difference: 'Difference',
  retainedCash: 'Left in the drawer',
  retainedCashHint: 'The next day starts with this. Blank means that all the cash is handed over.',
  moreFields: 'Cash left in the drawer, or a note',
  addExpense: 'Add a missed expense',
  closeDay: 'Close the day',
  closedTitle: 'This day is closed',
  earlierCloses: 'Earlier closes of this day',
  reopened: 'Reopened',
  countNotes: 'Count notes',
  coins: 'Coins and other',
  useCount: 'Use this count',
  pastCloses: 'Past closes',
  pastClosesHint: 'Handover total and cash difference',
  noCloses: 'No day has been closed yet.',
  noClosesMessage: 'Count the cash each night. Every close is kept here.',
  chooseDay: 'Close a day',
  describeClosedAt: (time: string): string => `${time}. Its entries are read-only.`,
  describeCounted: (amount: string): string => `Cash counted ${amount}`,
  describeDenomination: (amount: string): string => `${amount} notes`,
  describeHandoverCell: (method: string, place: string, amount: string): string => `${method}, ${place}: ${amount}`,
};

/** "₹50 short", "₹20 over" or "Exact" */
export function describeCashDifference(difference: Money, currency: Currency): string {
  if (difference === 0) return 'Exact';
  return `${formatMoney(Math.abs(difference), currency)} ${difference < 0 ? 'short' : 'over'}`;
}

/** "Thursday 7 January", with the year if it is not the current one. */
export function formatCloseDate(date: IsoDate, today: IsoDate): string {
  const year = date.slice(0, 4);
  return today.startsWith(year) ? formatWeekdayDate(date) : `${formatWeekdayDate(date)} ${year}`;
}
