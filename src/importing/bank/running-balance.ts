import type { Money } from '../../domain/money';

/** A row of a statement. An opening balance is one whose `change` is 0. */
export interface Movement {
  rowNumber: number;
  /** Money in less money out, as the headers suggest. Null if the row could not be read. */
  change: Money | null;
  /** After the row. Negative if the account is overdrawn. */
  balance: Money | null;
}

/** The rows from one stated balance up to the next. */
interface Step {
  rowNumbers: number[];
  change: Money;
  balanceChange: Money;
}

export interface BalanceCheck {
  isNewestFirst: boolean;
  /** Whether the balance mostly falls by what the headers call money in, and rises by money out. */
  isSwapped: boolean;
  /** The rows by whose amount the balance moves as the headers say, and those by whose amount it moves the other way. */
  agreeingRowNumbers: Set<number>;
  opposedRowNumbers: Set<number>;
  /** The rows whose balance follows from neither reading. */
  mismatchedRowNumbers: Set<number>;
}

/** `movements` are oldest first. */
function listSteps(movements: readonly Movement[]): Step[] {
  const steps: Step[] = [];
  let open: { balance: Money; change: Money; rowNumbers: number[] } | null = null;
  for (const { rowNumber, change, balance } of movements) {
    if (change === null) open = null;
    else if (open) {
      open.change += change;
      open.rowNumbers.push(rowNumber);
    }
    if (balance === null) continue;
    if (open && open.change !== 0) {
      steps.push({ rowNumbers: open.rowNumbers, change: open.change, balanceChange: balance - open.balance });
    }
    open = { balance, change: 0, rowNumbers: [] };
  }
  return steps;
}

function checkOrder(movements: readonly Movement[], isNewestFirst: boolean): BalanceCheck & { score: number } {
  const steps = listSteps(isNewestFirst ? [...movements].reverse() : movements);
  const agreeing = steps.filter(({ change, balanceChange }) => change === balanceChange);
  const opposed = steps.filter(({ change, balanceChange }) => change === -balanceChange);
  const mismatched = steps.filter(({ change, balanceChange }) => Math.abs(change) !== Math.abs(balanceChange));
  return {
    isNewestFirst,
    isSwapped: opposed.length * 2 > steps.length,
    agreeingRowNumbers: new Set(agreeing.flatMap((step) => step.rowNumbers)),
    opposedRowNumbers: new Set(opposed.flatMap((step) => step.rowNumbers)),
    mismatchedRowNumbers: new Set(mismatched.flatMap((step) => step.rowNumbers.slice(-1))),
    // Of two orders that explain as many steps, the one that agrees with the headers wins.
    score: (steps.length - mismatched.length) * (movements.length + 1) + agreeing.length,
  };
}

/** Compares each row with the balances around it. Without `isNewestFirst`, the order that fits better is taken. */
export function checkRunningBalance(movements: readonly Movement[], isNewestFirst?: boolean): BalanceCheck {
  const orders = isNewestFirst === undefined ? [false, true] : [isNewestFirst];
  return orders
    .map((order) => checkOrder(movements, order))
    .reduce((best, check) => (check.score > best.score ? check : best));
}
