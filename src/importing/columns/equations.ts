// Finds sums and products that hold between columns of numbers. It knows nothing of what they mean.

import { sumBy } from '../../lib/collections';

/** One value for each row. */
export type Vector = readonly number[];
/** Null where the row's cell is blank, and so tests nothing. */
export type Target = readonly (number | null)[];
export type Sign = -1 | 0 | 1;
export type Tolerance = (stated: number, calculated: number) => boolean;

export interface Fit {
  hitCount: number;
  missCount: number;
}

export interface Term {
  values: Vector;
  /** The signs to try, the expected one first. 0 leaves the term out. */
  signs: readonly Sign[];
}

export interface Sum extends Fit {
  /** One for each term. */
  signs: Sign[];
}

/** Bounds the search in a sheet with many columns. */
const MAX_SIGN_CHOICE_COUNT = 400;
/** A wrong equation is given up after a few rows. */
const MAX_MISS_LEAD = 2;

export const isSameQuantity: Tolerance = (stated, calculated) => Math.abs(stated - calculated) < 0.0015;

/** Allows for dropped small change, and for rounding to 5 or 10. */
export const isSameAmount: Tolerance = (stated, calculated) =>
  Math.abs(stated - calculated) < 1 ||
  [5, 10].some((step) => stated === Math.round(calculated / step) * step && Math.abs(stated) >= step * 10);

/** Returns null unless most rows agree. `calculate` returns null for a row that tests nothing. */
function measureFit(
  target: Target,
  calculate: (rowIndex: number) => number | null,
  isSame: Tolerance,
  maxMissCount = Infinity,
): Fit | null {
  const fit = { hitCount: 0, missCount: 0 };
  for (let rowIndex = 0; rowIndex < target.length; rowIndex++) {
    const stated = target[rowIndex] ?? null;
    const calculated = stated === null ? null : calculate(rowIndex);
    if (stated === null || calculated === null) continue;
    if (isSame(stated, calculated)) fit.hitCount++;
    else fit.missCount++;
    if (fit.missCount > Math.min(fit.hitCount + MAX_MISS_LEAD, maxMissCount)) return null;
  }
  return fit.hitCount > fit.missCount ? fit : null;
}

/** Returns choices of signs, those with the fewest departures from the expected ones first. */
function listSignChoices(terms: readonly Term[]): Sign[][] {
  const queue = [{ signs: terms.map((term) => term.signs[0] ?? 0), nextIndex: 0 }];
  for (const { signs, nextIndex } of queue) {
    if (queue.length >= MAX_SIGN_CHOICE_COUNT) break;
    for (let termIndex = nextIndex; termIndex < terms.length; termIndex++) {
      for (const sign of terms[termIndex]?.signs.slice(1) ?? []) {
        queue.push({
          signs: signs.map((other, index) => (index === termIndex ? sign : other)),
          nextIndex: termIndex + 1,
        });
      }
    }
  }
  return queue.map(({ signs }) => signs);
}

/** Finds the signs for which `base` plus the terms gives `target` in the most rows. */
export function findSum(target: Target, base: Vector, terms: readonly Term[], isSame: Tolerance): Sum | null {
  const calculate = (signs: Sign[], rowIndex: number): number =>
    terms.reduce((sum, { values }, index) => sum + (signs[index] ?? 0) * (values[rowIndex] ?? 0), base[rowIndex] ?? 0);

  const isEmptyRow = (rowIndex: number): boolean =>
    [target, base, ...terms.map(({ values }) => values)].every((values) => (values[rowIndex] ?? 0) === 0);
  const testedTarget = target.map((value, rowIndex) => (value === 0 && isEmptyRow(rowIndex) ? null : value));

  let best: Sum | null = null;
  for (const signs of listSignChoices(terms)) {
    const fit = measureFit(
      testedTarget,
      (rowIndex) => calculate(signs, rowIndex),
      isSame,
      (best?.missCount ?? Infinity) - 1,
    );
    if (fit) best = { ...fit, signs };
    if (best?.missCount === 0) break;
  }
  return best;
}

/** Rows with a blank factor are left out, since a bill may have only an amount. */
export function isProduct(target: Target, first: Vector, second: Vector): boolean {
  const calculate = (rowIndex: number): number => (first[rowIndex] ?? 0) * (second[rowIndex] ?? 0);
  return (
    measureFit(target, (rowIndex) => (calculate(rowIndex) === 0 ? null : calculate(rowIndex)), isSameAmount) !== null
  );
}

/** The rows after one stated balance of an account, up to and including the next. */
interface BalanceStep {
  rowIndexes: number[];
  change: number;
}

function listBalanceSteps(balances: Target, accounts: readonly string[], rowOrder: number[]): BalanceStep[] {
  const steps: BalanceStep[] = [];
  const latestByAccount = new Map<string | undefined, { balance: number; rowIndexes: number[] }>();
  for (const rowIndex of rowOrder) {
    const latest = latestByAccount.get(accounts[rowIndex]);
    const balance = balances[rowIndex] ?? null;
    latest?.rowIndexes.push(rowIndex);
    if (balance === null) continue;
    if (latest) steps.push({ rowIndexes: latest.rowIndexes, change: balance - latest.balance });
    latestByAccount.set(accounts[rowIndex], { balance, rowIndexes: [] });
  }
  return steps;
}

export function pickBestFit<Result extends Fit>(fits: (Result | null)[]): Result | null {
  return fits.reduce((best, fit) => (fit && (!best || fit.missCount < best.missCount) ? fit : best), null);
}

/** Like `findSum`, for a balance that runs down or up the rows of each account. Without `accounts` there is one. */
export function findRunningSum(
  balances: Target,
  base: Vector,
  terms: readonly Term[],
  { accounts = [], isOldestFirst }: { accounts?: readonly string[]; isOldestFirst: boolean },
): Sum | null {
  const downwards = [...balances.keys()];
  const sums = (isOldestFirst ? [downwards] : [downwards, [...downwards].reverse()]).map((rowOrder) => {
    const steps = listBalanceSteps(balances, accounts, rowOrder);
    const sumSteps = (values: Vector): Vector =>
      steps.map((step) => sumBy(step.rowIndexes, (index) => values[index] ?? 0));
    const stepTerms = terms.map(({ values, signs }) => ({ values: sumSteps(values), signs }));
    return findSum(
      steps.map(({ change }) => change),
      sumSteps(base),
      stepTerms,
      isSameAmount,
    );
  });
  return pickBestFit(sums);
}
