import type { BankLine, BankPayment } from '../../books/imports/bank-matches';
import type { IsoDate } from '../../domain/date';
import type { LineMatch } from '../../importing/bank/match-statement';
import { getEntryTitle } from '../../text/entries';
import { formatShortDate } from '../../text/format-date';
import { joinDetails } from '../../text/format-text';
import type { Translator } from '../../text/translator';

function describeStatus(t: Translator, { chequeStatus, confirmedOn }: BankPayment): string | null {
  if (chequeStatus === 'cleared' || chequeStatus === 'bounced') return t(`chequeStatuses.${chequeStatus}`);
  return confirmedOn === null ? null : t('transfers.filters.reconciled');
}

/** "Cheque 004417 · 3 Jan · Cleared" */
export function describeBankPayment(t: Translator, payment: BankPayment, today: IsoDate): string {
  return joinDetails(getEntryTitle(t, payment), formatShortDate(t, payment.date, today), describeStatus(t, payment));
}

/** Says why a line is ticked, or why it is not. Returns null where its section says it all. */
export function describeOutcome(t: Translator, match: LineMatch): string | null {
  switch (match.status) {
    case 'proposed':
      return t(`bankMatching.bases.${match.basis}`);
    case 'ignored':
      return t(`bankMatching.causes.${match.cause}`);
    case 'reversed':
      return t('bankMatching.reversed');
    case 'returned':
      return t(match.line.isCredit ? 'bankMatching.returnedDeposit' : 'bankMatching.earlierReturn');
    case 'recorded':
    case 'unmatched':
      return null;
  }
}

export function getLineQuestion(t: Translator, { isCredit }: BankLine): string {
  return t(isCredit ? 'bankMatching.creditQuestion' : 'bankMatching.returnQuestion');
}
