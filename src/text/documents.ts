import type { Currency } from '../domain/currency';
import type { DateRange, IsoDate } from '../domain/date';
import { formatDate } from './format-date';

/** "1 Mar 2026 to 31 Mar 2026", or one date for a single day. */
export function formatDateRange({ from, to }: DateRange): string {
  return from === to ? formatDate(to) : `${formatDate(from)} to ${formatDate(to)}`;
}

export const DOCUMENT_TEXT = {
  noRows: 'Nothing to show for these dates.',
  page: 'Page',
  pageOf: 'of',
  closingSignatures: ['Handed over by', 'Received by'],
  roundSignatures: ['Collected by', 'Checked by'],
  describeAsOf: (date: IsoDate): string => `As of ${formatDate(date)}`,
  describeDueDate: (date: IsoDate): string => `due ${formatDate(date)}`,
  describePromise: (date: IsoDate): string => `Promised ${formatDate(date)}`,
  describeReceipt: (number: string | null): string => `receipt ${number}`,
  describeOverdueBucket: (bucketLabel: string): string => `Overdue ${bucketLabel}`,
  describeTaxNumber: (taxNumber: string): string => `Tax number ${taxNumber}`,
  describeCurrency: ({ code }: Currency): string => `Amounts in ${code}`,
  describePreparation: (date: IsoDate): string => `Prepared on ${formatDate(date)}`,
  markVoid: (title: string): string => `${title} (void)`,
  markReopened: (title: string): string => `${title} (reopened)`,
};
