import type { Currency } from '../domain/currency';
import { formatThousandths } from '../domain/quantity';
import type { Violation } from '../domain/violation';
import { getEntryTitle } from './entries';
import { formatDate } from './format-date';
import { formatMoney } from './format-money';

const FIXED_MESSAGES = {
  required: 'Fill this in.',
  reasonRequired: 'Give a reason.',
  invalidNumber: 'Type a number, such as 12.5.',
  notPositive: 'This must be more than 0.',
  negative: 'This cannot be less than 0.',
  tooLarge: 'This is too large. Check the digits.',
  invalidDate: 'There is no such date.',
  futureDate: 'The date cannot be in the future.',
  invalidPhone: 'Check the number and its country code.',
  invalidUpiId: 'Type the whole UPI id, such as name@bank.',
  unitRequired: 'Choose at least one unit.',
  lineRequired: 'Choose a fish and type its quantity.',
  discountTooLarge: 'The discount must be less than the subtotal.',
  chequeNumberRequired: 'Type the cheque number.',
  choicesExceedPayment: 'The chosen amounts add up to more than the payment. Lower one of them.',
  currencyDecimalsDiffer: 'The books already hold amounts. Choose a currency with the same number of decimals.',
  customerHasEntries: 'This customer has entries. Archive them instead.',
  alreadyVoid: 'This entry is already void.',
  chequeBounced: 'This cheque has bounced. Put it back to pending first.',
  chequeNotPending: 'This cheque is no longer pending. Put it back to pending first.',
  chequeAlreadyPending: 'This cheque is already pending.',
  chequeNotBounced: 'Only a bounced cheque can be presented again.',
  chequePresentedAgain: 'This cheque was presented again. Void that payment first.',
  disputeClosed: 'This dispute is already decided.',
  dayAlreadyClosed: 'This day is already closed.',
  dayNotClosed: 'This day is not closed.',
  dayTotalsChanged: "The day's totals changed while you were counting. Check them, then close again.",
  adjustmentDecisionRequired: 'Choose whether to keep each adjustment.',
};

export function describeViolation(violation: Violation, currency: Currency): string {
  switch (violation.code) {
    case 'exceedsOpenAmount':
      return `Only ${formatMoney(violation.maxAmount, currency)} is left on that bill.`;
    case 'exceedsSaleTotal':
      return `At most ${formatMoney(violation.maxAmount, currency)} can be taken off this bill.`;
    case 'exceedsBalance':
      return `This cannot be more than the ${formatMoney(violation.maxAmount, currency)} owed.`;
    case 'exceedsPastBalance':
      return `This cannot be more than the ${formatMoney(violation.maxAmount, currency)} owed on ${formatDate(violation.date)}.`;
    case 'exceedsAdvance':
      return `This cannot be more than the advance of ${formatMoney(violation.maxAmount, currency)}.`;
    case 'exceedsCount':
      return `This cannot be more than the ${formatMoney(violation.maxAmount, currency)} counted.`;
    case 'exceedsSoldQuantity':
      return `At most ${formatThousandths(violation.maxThousandths)} can be returned from this line.`;
    case 'tooManyDecimals':
      return violation.maxDecimals === 0 ? 'Type a whole number.' : `Use at most ${violation.maxDecimals} decimals.`;
    case 'tooLong':
      return `Use at most ${violation.maxLength} letters.`;
    case 'outOfRange':
      return `Type a whole number from ${violation.min} to ${violation.max}.`;
    case 'dateTooEarly':
      return `The date cannot be before ${formatDate(violation.minDate)}.`;
    case 'clockBehind':
      return `This entry is dated ${formatDate(violation.minDate)}, which is after today. Check the date on this phone.`;
    case 'dateTooLate':
      return `The date cannot be after ${formatDate(violation.maxDate)}.`;
    case 'dayClosed':
      return violation.blockingEntry
        ? `${formatDate(violation.date)} is closed, so “${getEntryTitle(violation.blockingEntry)}” cannot be changed.`
        : `${formatDate(violation.date)} is closed.`;
    case 'disputeOpen':
      return `“${getEntryTitle(violation.blockingEntry)}” has an open dispute. Decide it first.`;
    default:
      return FIXED_MESSAGES[violation.code];
  }
}
