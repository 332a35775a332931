import type { Currency } from '../domain/currency';
import { formatThousandths } from '../domain/quantity';
import type { Violation } from '../domain/violation';
import { getEntryTitle } from './entries';
import { formatDate } from './format-date';
import { formatMoney } from './format-money';
import type { Translator } from './translator';

export function describeViolation(t: Translator, violation: Violation, currency: Currency): string {
  switch (violation.code) {
    case 'exceedsOpenAmount':
    case 'exceedsSaleTotal':
    case 'exceedsBalance':
    case 'exceedsAdvance':
    case 'exceedsPayment':
    case 'exceedsCount':
      return t(`violations.${violation.code}`, { amount: formatMoney(violation.maxAmount, currency) });
    case 'exceedsPastBalance':
    case 'exceedsPastAdvance':
      return t(`violations.${violation.code}`, {
        amount: formatMoney(violation.maxAmount, currency),
        date: formatDate(t, violation.date),
      });
    case 'exceedsSoldQuantity':
      return t('violations.exceedsSoldQuantity', { quantity: formatThousandths(violation.maxThousandths) });
    case 'tooManyDecimals':
      return t('violations.tooManyDecimals', { count: violation.maxDecimals });
    case 'tooLong':
      return t('violations.tooLong', { count: violation.maxLength });
    case 'customerNumberTaken':
      return t('violations.customerNumberTaken', { name: violation.name });
    case 'outOfRange':
      return t('violations.outOfRange', { min: String(violation.min), max: String(violation.max) });
    case 'dateTooEarly':
    case 'clockBehind':
      return t(`violations.${violation.code}`, { date: formatDate(t, violation.minDate) });
    case 'dateTooLate':
      return t('violations.dateTooLate', { date: formatDate(t, violation.maxDate) });
    case 'dayClosed': {
      const date = formatDate(t, violation.date);
      if (!violation.blockingEntry) return t('violations.dayClosed', { date });
      return t('violations.entryInClosedDay', { date, title: getEntryTitle(t, violation.blockingEntry) });
    }
    case 'disputeOpen':
      return t('violations.disputeOpen', { title: getEntryTitle(t, violation.blockingEntry) });
    default:
      return t(`violations.${violation.code}`);
  }
}
