import type { BankPayment } from '../../books/imports/bank-matches';
import type { IsoDate } from '../../domain/date';
import { getEntryTitle } from '../../text/entries';
import { formatShortDate } from '../../text/format-date';
import { joinDetails } from '../../text/format-text';
import type { Translator } from '../../text/translator';

export function describeBankPayment(t: Translator, payment: BankPayment, today: IsoDate): string {
  const status = payment.chequeStatus === 'bounced' && t('chequeStatuses.bounced');
  return joinDetails(getEntryTitle(t, payment), formatShortDate(t, payment.date, today), status);
}
