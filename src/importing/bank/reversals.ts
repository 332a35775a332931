import { addDays, countDaysBetween, type IsoDate } from '../../domain/date';
import { normalizeReference } from '../cells/text';
import { createAmountIndex } from './amount-index';
import { isIdentifyingKey } from './evidence';
import { canBeCheque, createUniqueKeyTest, isChequeLine } from './line-text';
import type { StatementLine } from './read-statement';

/** The longest that a bank takes to return a deposit, holidays included. */
const MAX_RETURN_DAYS = 10;
const CHEQUE_KEY = /^\d{1,6}$/;

/** Returns the dates, oldest first, on which a deposit that came back on `returnDate` can have been made. */
export function listDepositDates(returnDate: IsoDate): IsoDate[] {
  return Array.from({ length: MAX_RETURN_DAYS + 1 }, (_, index) => addDays(returnDate, index - MAX_RETURN_DAYS));
}

/** Whether a withdrawal says that a cheque came back. */
export function isChequeReturn(line: StatementLine): boolean {
  return !line.isCredit && line.isReturn && canBeCheque(line);
}

function listChequeKeys(credit: StatementLine): string[] {
  const texts = canBeCheque(credit) ? [credit.chequeNumber ?? '', ...credit.references] : [];
  return texts.map(normalizeReference).filter((key) => CHEQUE_KEY.test(key));
}

/** Returns, for each withdrawal that takes back a credit of the same statement, that credit. `lines` are oldest first. */
export function findReversedCredits<Line extends StatementLine>(lines: readonly Line[]): Map<Line, Line> {
  const withdrawals = lines.filter((line) => !line.isCredit);
  const withdrawnAmounts = new Set(withdrawals.map((line) => line.amount));
  const credits = lines.filter((line) => line.isCredit && withdrawnAmounts.has(line.amount));
  const isUniqueKey = createUniqueKeyTest(credits);
  const byChequeNumber = createAmountIndex(credits, listChequeKeys);
  const byReference = createAmountIndex(credits, ({ keys }) =>
    keys.filter((key) => isIdentifyingKey(key) && isUniqueKey(key)),
  );
  const chequesByDate = createAmountIndex(credits.filter(isChequeLine), ({ date }) => [date]);
  const reversedCredits = new Set<Line>();

  function findOrigin(withdrawal: Line): Line | undefined {
    const { amount, date, keys, chequeNumber } = withdrawal;
    const canBeOrigin = (credit: Line): boolean =>
      !reversedCredits.has(credit) && credit.date <= date && countDaysBetween(credit.date, date) <= MAX_RETURN_DAYS;
    const quotedCheque = byChequeNumber.takeItem(amount, keys, canBeOrigin);
    if (quotedCheque || !withdrawal.isReturn) return quotedCheque;
    const quotedCredit = byReference.takeItem(amount, keys, canBeOrigin);
    if (quotedCredit || !canBeCheque(withdrawal)) return quotedCredit;
    const deposits = chequesByDate
      .listItems(amount, listDepositDates(date))
      .filter((credit) => canBeOrigin(credit) && (credit.chequeNumber === null || chequeNumber === null));
    return deposits.length === 1 ? deposits[0] : undefined;
  }

  const origins = new Map<Line, Line>();
  for (const withdrawal of withdrawals) {
    const origin = findOrigin(withdrawal);
    if (!origin) continue;
    origins.set(withdrawal, origin);
    reversedCredits.add(origin);
  }
  return origins;
}
