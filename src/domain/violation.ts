import type { IsoDate } from './date';
import type { EntryQuestion } from './decisions';
import type { Entry } from './entry';
import type { Money } from './money';

type SimpleViolationCode =
  | 'required'
  | 'reasonRequired'
  | 'invalidNumber'
  | 'notPositive'
  | 'negative'
  | 'tooLarge'
  | 'invalidDate'
  | 'futureDate'
  | 'invalidPhone'
  | 'invalidUpiId'
  | 'unitRequired'
  | 'lineRequired'
  | 'discountTooLarge'
  | 'tareTooLarge'
  | 'paidAmountRequired'
  | 'cashSaleOnly'
  | 'notWaiting'
  | 'chequeNumberRequired'
  | 'directionRequired'
  | 'insideOpeningBalance'
  | 'currencyDecimalsDiffer'
  | 'customerHasEntries'
  | 'alreadyVoid'
  | 'chequeBounced'
  | 'chequeNotPending'
  | 'chequeAlreadyPending'
  | 'chequeNotBounced'
  | 'chequePresentedAgain'
  | 'disputeClosed'
  | 'dayAlreadyClosed'
  | 'dayNotClosed'
  | 'undoLosesEntries'
  | 'crateCountRequired'
  | 'roundEmpty'
  | 'roundNotOpen'
  | 'roundNotSaved'
  | 'dayTotalsChanged';

type AmountLimitCode =
  'exceedsOpenAmount' | 'exceedsSaleTotal' | 'exceedsBalance' | 'exceedsAdvance' | 'exceedsPayment' | 'exceedsCount';

/** A business rule that a request breaks. `src/text/violations.ts` has the message for each code. */
export type Violation =
  | { code: SimpleViolationCode }
  | { code: AmountLimitCode; maxAmount: Money }
  | { code: 'exceedsPastBalance' | 'exceedsPastAdvance'; maxAmount: Money; date: IsoDate }
  | { code: 'exceedsSoldQuantity'; maxThousandths: number }
  | { code: 'tooManyDecimals'; maxDecimals: number }
  | { code: 'customerNumberTaken'; name: string }
  | { code: 'tooLong'; maxLength: number }
  | { code: 'outOfRange'; min: number; max: number }
  | { code: 'dateTooEarly' | 'clockBehind'; minDate: IsoDate }
  | { code: 'dateTooLate'; maxDate: IsoDate }
  | { code: 'dayClosed'; date: IsoDate; blockingEntry?: Entry }
  | { code: 'disputeOpen'; blockingEntry: Entry }
  | { code: 'decisionRequired'; questions: EntryQuestion[] };

/** Thrown by parsers and commands. `field` is the name of the request property at fault, if there is one. */
export class RuleError extends Error {
  override readonly name = 'RuleError';
  readonly violation: Violation;
  readonly field: string | undefined;

  constructor(violation: Violation, field?: string) {
    super(field === undefined ? violation.code : `${violation.code} (field: ${field})`);
    this.violation = violation;
    this.field = field;
  }
}

/** An error handler that returns null for a `RuleError`, and rethrows any other error. */
export function ignoreViolation(error: unknown): null {
  if (error instanceof RuleError) return null;
  throw error;
}

/** Returns null where `parse` throws a `RuleError`. For previews of input that is still being typed. */
export function tryParse<Value>(parse: () => Value): Value | null {
  try {
    return parse();
  } catch (error) {
    return ignoreViolation(error);
  }
}
