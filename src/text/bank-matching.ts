import type { BankPayment } from '../books/imports/bank-matches';
import type { IsoDate } from '../domain/date';
import { CHEQUE_STATUS_LABELS, getEntryTitle } from './entries';
import { formatShortDate } from './format-date';
import { formatCount, joinDetails } from './format-text';

export const BANK_MATCHING_TEXT = {
  title: 'Match a bank statement',
  introTitle: 'Tick off transfers and cheques',
  intro:
    'Download your statement from the bank as Excel or CSV. Its credits are matched to your payments, and nothing changes until you confirm.',
  matching: 'Matching the credits',
  changeColumns: 'Change the columns',
  summary: 'Money received in this statement',
  describeCredits: (count: number): string => formatCount(count, 'credit'),
  noCreditsHint: 'Check the columns, or choose another statement.',
  sections: {
    proposed: 'Matches to confirm',
    unmatched: 'Not matched',
    recorded: 'Already recorded',
    errors: 'Rows that could not be read',
  },
  bases: { reference: 'Same amount and reference', amount: 'Same amount, close in date' },
  getConfirmLabel: (count: number): string => `Confirm ${formatCount(count, 'match', 'matches')}`,
  addPayment: 'Add payment',
  choosePayment: 'Choose payment',
  describeBankLine: (details: string): string => `Bank: ${details}`,
  candidatesTitle: 'Which payment is this?',
  noCandidate: 'None: add a new payment',
  describeAdded: (amount: string, customerName: string): string => `${amount} from ${customerName} is recorded.`,
};

export function describeBankPayment(payment: BankPayment, today: IsoDate): string {
  const status = payment.chequeStatus === 'bounced' && CHEQUE_STATUS_LABELS.bounced;
  return joinDetails(getEntryTitle(payment), formatShortDate(payment.date, today), status);
}
