// The arithmetic from a line's amount onwards:
//   total   = amount + charges − discounts + round-off
//   pending = total − paid
//   balance = old balance, or the customer's previous balance, + total − paid

import { sumBy } from '../../lib/collections';
import { hasConcept } from '../cells/words';
import { type Field, METHOD_AMOUNT_FIELDS, PAID_FIELDS } from '../headers/headers';
import {
  findRunningSum,
  findSum,
  type Fit,
  isSameAmount,
  pickBestFit,
  type Sign,
  type Sum,
  type Target,
  type Term,
  type Vector,
} from './equations';
import { confirmField, type FigureColumn, filterColumns, hasFigures, isUnnamed, mayBe } from './figures';
import { calculateLines } from './line-arithmetic';
import { findColumn, isNamedExactly } from './match-columns';

/** How the sampled rows belong together. */
export interface RowStructure {
  /** The customer of each row. */
  accounts: string[];
  /** The row indexes of each bill or payment. */
  entries: number[][];
  /** Whether each row's type makes its amount a payment. */
  isPayment: boolean[];
  isOldestFirst: boolean;
}

const SIGNS: Partial<Record<Field, Sign>> = {
  ...Object.fromEntries(PAID_FIELDS.map((field) => [field, -1])),
  charge: 1,
  discount: -1,
  roundOff: 1,
  oldBalance: 1,
};
/** An unnamed addition or deduction above this share of the bills could be an old balance or a payment. */
const MAX_ADJUSTMENT_SHARE = 0.2;

interface Equation extends Fit {
  terms: { column: FigureColumn; sign: Sign }[];
  scope: 'row' | 'account' | 'sheet';
}

function getSign(field: Field | null): Sign {
  return SIGNS[field ?? 'ignored'] ?? 0;
}

function listSigns(column: FigureColumn): Sign[] {
  const sign = getSign(column.field);
  const isFixed = column.isConfirmed || column.isPinned;
  if (sign !== 0)
    return isFixed || !['charge', 'discount'].includes(column.field ?? '') ? [sign, 0] : [sign, 0, sign > 0 ? -1 : 1];
  if (isFixed) return [0];
  if (column.field === null)
    return isUnnamed(column)
      ? [0, 1, -1]
      : [0, ...new Set(column.matches.map(({ field }) => getSign(field)).filter(Boolean))];
  return column.field === 'otherQuantity' || mayBe(column, 'oldBalance') ? [0, 1] : [0];
}

/** A deduction can be written with a minus sign, and a discount or charge as a percentage. */
function getTermValues(column: FigureColumn, base: Vector): Vector {
  const isDeduction =
    column.field !== 'roundOff' && !mayBe(column, 'oldBalance') && column.values.every((value) => value <= 0);
  return column.values.map(
    (value, rowIndex) => (isDeduction ? -value : value) * (column.isPercent ? (base[rowIndex] ?? 0) / 100 : 1),
  );
}

/** Joins the rows of each bill. A column that never has two different figures in one bill is the whole bill's. */
function sumEntries(values: Target, entries: number[][]): Target {
  const groups = entries.map((rowIndexes) => rowIndexes.flatMap((rowIndex) => values[rowIndex] ?? []));
  const isWholeBill = groups.every((group) => new Set(group.filter(Boolean)).size <= 1);
  return groups.map((group) => (group.length === 0 ? null : sumBy(isWholeBill ? [...new Set(group)] : group, Number)));
}

function findEquation(
  target: FigureColumn,
  base: Vector,
  candidates: FigureColumn[],
  structure: RowStructure,
): Equation | null {
  const { accounts, entries, isOldestFirst } = structure;
  const terms = candidates.map((column) => ({ values: getTermValues(column, base), signs: listSigns(column) }));
  // Payments in rows of their own are no part of a bill's total, although subtracting them breaks no row.
  const isBesideTarget = ({ values }: FigureColumn): boolean =>
    entries.some((rows) => rows.some((row) => values[row] !== 0) && rows.some((row) => target.stated[row] !== null));
  const toEquation = (sum: Sum | null, scope: Equation['scope']): Equation | null =>
    sum && {
      ...sum,
      scope,
      terms: candidates
        .map((column, index) => ({ column, sign: sum.signs[index] ?? 0 }))
        .filter(({ column, sign }) => sign !== 0 && (scope !== 'row' || isBesideTarget(column))),
    };

  function findBillSum(): Sum | null {
    const billBase = entries.map((rowIndexes) => sumBy(rowIndexes, (rowIndex) => base[rowIndex] ?? 0));
    const billTerms = terms.map(({ values, signs }) => ({ values: sumEntries(values, entries).map(Number), signs }));
    return findSum(sumEntries(target.stated, entries), billBase, billTerms, isSameAmount);
  }

  // Some ledgers write what the customer owes with a minus sign.
  const negated = target.stated.map((value) => (value === null ? null : -value));
  const balances = sumBy(target.values, Number) < 0 ? [target.stated, negated] : [target.stated];
  // A column that never exceeds its own row's bill runs only by chance.
  const canRun = target.values.some(
    (value, rowIndex) => value < 0 || value > (base[rowIndex] ?? 0) || (base[rowIndex] ?? 0) <= 0,
  );
  return pickBestFit([
    toEquation(findSum(target.stated, base, terms, isSameAmount), 'row'),
    toEquation(entries.length < base.length ? findBillSum() : null, 'row'),
    ...(canRun ? balances : []).flatMap((stated) => [
      toEquation(findRunningSum(stated, base, terms, { accounts, isOldestFirst }), 'account'),
      toEquation(findRunningSum(stated, base, terms, { isOldestFirst }), 'sheet'),
    ]),
  ]);
}

/** Returns what a term is: what its header says if that has the term's sign, else what its size and result imply. */
function identifyTerm(
  { column, sign }: Equation['terms'][number],
  equation: Equation,
  target: FigureColumn,
  base: Vector,
): Field | null {
  const named = [column.field, ...column.matches.map(({ field }) => field)].find((field) => getSign(field) === sign);
  // A plain "Balance" is the old one only if it comes first.
  if (named === 'oldBalance' && !hasConcept(column.header, 'old') && column.index > target.index) return null;
  if (typeof named === 'string') return named;
  const adjustment = sign > 0 ? 'charge' : 'discount';
  // Only a named result overturns a header's sign: total + discount = amount holds in every sheet with a discount.
  if (!isUnnamed(column)) return isUnnamed(target) ? null : adjustment;
  if (sign < 0 && isNamedExactly(target, 'pending', 'balance')) {
    const otherDeductions = equation.terms.filter((term) => term.sign < 0 && term.column !== column);
    if (otherDeductions.every((term) => mayBe(term.column, 'discount'))) return 'paid';
  }
  const isSmall = sumBy(getTermValues(column, base), Math.abs) <= sumBy(base, Math.abs) * MAX_ADJUSTMENT_SHARE;
  return isSmall && column.index < target.index && (sign > 0 || !isUnnamed(target)) ? adjustment : null;
}

function identifyResult(
  columns: FigureColumn[],
  target: FigureColumn,
  equation: Equation,
  termFields: Field[],
): Field | null {
  if (equation.scope !== 'row') return equation.scope === 'account' ? 'balance' : 'calculated';
  const hasPayment = termFields.some((field) => PAID_FIELDS.includes(field));
  if (termFields.includes('oldBalance')) {
    return hasPayment || !filterColumns(columns, ...PAID_FIELDS).some(hasFigures) ? 'balance' : 'calculated';
  }
  // What is left after "Cash" alone can be what was paid in another way.
  if (hasPayment) return isUnnamed(target) && !termFields.includes('paid') ? null : 'pending';
  // Without a column of payments, a row that disagrees has been paid on, and so tests nothing.
  if (isNamedExactly(target, 'pending', 'balance')) return equation.missCount === 0 ? 'pending' : null;
  // An unnamed copy of the amount can be what was paid.
  return termFields.length > 0 || mayBe(target, 'amount', 'total') ? 'total' : null;
}

/** Returns the column from which bills start, unless that is quantity × rate, and each row's amount. */
function getBase(columns: FigureColumn[], structure: RowStructure): { baseColumns: FigureColumn[]; base: Vector } {
  const lines = calculateLines(columns);
  const amount = findColumn(columns, 'amount', 'total');
  const base = structure.isPayment.map((isPayment, rowIndex) => {
    const stated = amount?.values[rowIndex] ?? 0;
    const calculated = amount?.isConfirmed === true && stated !== 0 ? 0 : (lines?.amounts[rowIndex] ?? 0);
    if (calculated !== 0) return calculated;
    const isPaidElsewhere = filterColumns(columns, ...PAID_FIELDS).some(({ values }) => values[rowIndex] !== 0);
    return isPayment ? (isPaidElsewhere ? 0 : -Math.abs(stated)) : stated;
  });
  return { baseColumns: lines?.factors ?? (amount ? [amount] : []), base };
}

/** Cash + transfer + cheque = what was paid in all. */
function confirmPaidTotal(columns: FigureColumn[], candidates: FigureColumn[]): void {
  const parts = filterColumns(columns, ...METHOD_AMOUNT_FIELDS);
  const terms = parts.map(({ values }): Term => ({ values, signs: [1] }));
  const total = candidates
    .filter(
      (column) =>
        parts.length > 0 && !parts.includes(column) && !column.isConfirmed && mayBe(column, 'paid', 'amount', 'total'),
    )
    .find((column) => findSum(column.stated, [], terms, isSameAmount) !== null);
  if (total) confirmField(columns, total, 'paidTotal');
}

/** A sheet can have a column for each fish, which add up to the bill. Each then becomes a line. */
function confirmItemColumns(columns: FigureColumn[]): void {
  const total = findColumn(columns, 'amount', 'total');
  const items = columns.filter((column) => hasConcept(column.header, 'species') || column.field === 'charge');
  const terms = items.map(({ values }): Term => ({ values, signs: [1] }));
  if (!total || items.length === 0 || findColumn(columns, 'rate') || !findSum(total.stated, [], terms, isSameAmount))
    return;
  for (const column of items) confirmField(columns, column, 'charge');
  confirmField(columns, total, 'total');
}

/** A percentage beside the amount that it gives adds nothing. */
function explainPercentages(columns: FigureColumn[], base: Vector): void {
  for (const column of columns.filter(({ isPercent }) => isPercent)) {
    const amounts = getTermValues(column, base);
    const isShown = columns.some(
      (other) => other !== column && findSum(other.stated, amounts, [], isSameAmount) !== null,
    );
    if (isShown) confirmField(columns, column, 'calculated');
  }
}

export function confirmSums(columns: FigureColumn[], structure: RowStructure): void {
  confirmItemColumns(columns);
  const { baseColumns, base } = getBase(columns, structure);
  const others = columns.filter((column) => !baseColumns.includes(column) && !column.isConfirmed);
  confirmPaidTotal(columns, others);
  explainPercentages(others, base);

  const termCounts = new Map<Field, number>();
  const mayBeResult = (column: FigureColumn): boolean =>
    column.field === null
      ? isUnnamed(column) || mayBe(column, 'amount', 'total', 'pending', 'balance')
      : ['amount', 'total', 'pending', 'balance'].includes(column.field);
  for (const target of [...others.filter((column) => !isUnnamed(column)), ...others.filter(isUnnamed)]) {
    if (target.isConfirmed || !mayBeResult(target)) continue;
    const candidates = others.filter(
      (column) => column !== target && hasFigures(column) && listSigns(column).length > 1,
    );
    const equation = findEquation(target, base, candidates, structure);
    if (!equation) continue;
    const termFields = equation.terms.flatMap((term) => identifyTerm(term, equation, target, base) ?? []);
    const result =
      termFields.length < equation.terms.length ? null : identifyResult(columns, target, equation, termFields);
    if (result === null) continue;

    equation.terms.forEach(({ column }, index) => confirmField(columns, column, termFields[index] ?? 'calculated'));
    if (baseColumns.length + termFields.length > 1) for (const column of baseColumns) column.isConfirmed = true;
    // Of two totals, the one that takes in more is the bill's, and the other a step on the way.
    const isFurthest = termFields.length >= (termCounts.get(result) ?? 0);
    if (isFurthest) termCounts.set(result, termFields.length);
    confirmField(columns, target, isFurthest ? result : 'calculated');
  }
}
