import { countDaysBetween } from '../../domain/date';
import { normalizeReference } from '../cells/text';
import { createAmountIndex } from './amount-index';
import { isIdentifyingKey } from './evidence';
import { canBeCheque, createUniqueKeyTest } from './line-text';
import type { StatementLine } from './read-statement';

/** The longest that a bank takes to return a deposit, holidays included. */
export const MAX_RETURN_DAYS = 10;
/** The index key of every credit that can be a cheque. */
const ANY_CHEQUE = '';

function isChequeKey(key: string): boolean {
  return /^\d{1,6}$/.test(key);
}

/** Whether a withdrawal says that a cheque came back. */
export function isChequeReturn(line: StatementLine): boolean {
  return !line.isCredit && line.isReturn && canBeCheque(line);
}

/** Returns, for each withdrawal that takes back a credit of the same statement, that credit. `lines` are oldest first. */
export function findReversedCredits<Line extends StatementLine>(lines: readonly Line[]): Map<Line, Line> {
  const credits = lines.filter((line) => line.isCredit);
  const withdrawals = lines.filter((line) => !line.isCredit);
  const withdrawnAmounts = new Set(withdrawals.map((line) => line.amount));
  const isUniqueKey = createUniqueKeyTest(credits);

  function listIndexKeys(credit: Line): string[] {
    const chequeKey = normalizeReference(credit.chequeNumber ?? '');
    const keys = credit.keys.filter((key) => key === chequeKey || (isIdentifyingKey(key) && isUniqueKey(key)));
    return canBeCheque(credit)
      ? [...keys, ...credit.references.map(normalizeReference).filter(isChequeKey), ANY_CHEQUE]
      : keys;
  }
  const index = createAmountIndex(
    credits.filter(({ amount }) => withdrawnAmounts.has(amount)),
    listIndexKeys,
  );

  const origins = new Map<Line, Line>();
  const reversedCredits = new Set<Line>();
  for (const withdrawal of withdrawals) {
    const canBeOrigin = (credit: Line): boolean =>
      !reversedCredits.has(credit) &&
      credit.date <= withdrawal.date &&
      countDaysBetween(credit.date, withdrawal.date) <= MAX_RETURN_DAYS;
    let origin = index(withdrawal.amount, withdrawal.keys).find(canBeOrigin);
    if (!origin && isChequeReturn(withdrawal)) {
      const deposits = index(withdrawal.amount, [ANY_CHEQUE]).filter(canBeOrigin);
      const unnumbered = deposits.filter((credit) => credit.chequeNumber === null || withdrawal.chequeNumber === null);
      if (unnumbered.length === 1) origin = unnumbered[0];
    }
    if (!origin) continue;
    origins.set(withdrawal, origin);
    reversedCredits.add(origin);
  }
  return origins;
}
