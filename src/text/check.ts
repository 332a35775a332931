import type { CheckName } from '../books/check/check-books';
import { formatCount } from './format-text';

export const CHECK_TEXT = {
  title: 'Check the books',
  running: 'Recounting every entry…',
  passedTitle: 'The books add up',
  passedMessage: 'Every figure agrees with a recount from the entries.',
  failedMessage: 'The check changed nothing. Save a backup file first, then restore an earlier backup.',
  abortedTitle: 'The books could not be read to the end',
  openBackup: 'Go to Backup',
  failedChecks: 'Found wrong',
  passedChecks: 'Found correct',
  describeFailedChecks: (count: number): string => `${formatCount(count, 'check')} failed`,
  describeProblems: (count: number): string => `${formatCount(count, 'problem')} found`,
};

export const CHECK_LABELS: Record<CheckName, string> = {
  databaseFile: 'The file on this phone',
  references: 'Links between records',
  saleTotals: 'Bills and their lines',
  balances: 'Customer balances',
  openAmounts: 'What is left on each bill',
  allocations: 'Which payment paid which bill',
  overAllocation: 'Bills and payments on past days',
  unappliedCredit: 'Advances against open bills',
  tiedEntries: 'Returns and other adjustments',
  paidNowLinks: 'Payments taken with a bill',
  chequeStatuses: 'Bounced cheques',
  auditTrail: 'The audit log',
  closedDays: 'Closed days',
};
