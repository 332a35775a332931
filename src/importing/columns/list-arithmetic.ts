// The arithmetic of customer lists and expense sheets.

import { hasConcept, hasOnlyConcepts } from '../cells/words';
import type { Field } from '../headers/headers';
import { findSum, isSameAmount, type Sign, type Term } from './equations';
import {
  assignField,
  confirmField,
  explainLeftovers,
  type FigureColumn,
  filterColumns,
  hasFigures,
  isUnnamed,
  mayBe,
} from './figures';
import { findColumn } from './match-columns';

const BALANCE_SIGNS: Partial<Record<Field, Sign>> = { oldBalance: 1, amount: 1, paid: -1 };

function getBalanceTerm(column: FigureColumn): Term {
  const sign = column.matches.map(({ field, quality }) => quality !== 'partial' && BALANCE_SIGNS[field]).find(Boolean);
  return { values: column.values, signs: typeof sign === 'number' ? [sign, 0] : [0, 1, -1] };
}

/** Returns the columns that add up to `target`, or none. An unnamed one must stand before its result. */
function findBalanceTerms(columns: FigureColumn[], target: FigureColumn): FigureColumn[] {
  const advance = target.field === 'balance' ? findColumn(columns, 'advance') : undefined;
  const stated = target.stated.map((value, index) =>
    advance ? (value ?? 0) - Math.abs(advance.values[index] ?? 0) : value,
  );
  const isTerm = (column: FigureColumn): boolean =>
    isUnnamed(column)
      ? column.index < target.index && column.field !== 'balance'
      : mayBe(column, 'oldBalance', 'amount', 'paid');
  const terms = columns.filter((column) => column !== target && column !== advance && isTerm(column));
  const signs = findSum(stated, [], terms.map(getBalanceTerm), isSameAmount)?.signs ?? [];
  const used = terms.filter((_, index) => (signs[index] ?? 0) !== 0);
  return used.length > 1 || target.field === 'balance' ? used : [];
}

/** A customer opens with the list's balance or, without one, with old balance + bought − paid. */
export function solveCustomerColumns(columns: FigureColumn[]): void {
  // Without "Debit" beside it, "Credit" can be the terms, a limit or what is owed.
  if (columns.some(({ header }) => hasConcept(header, 'debit'))) {
    for (const column of columns)
      if (column.field === null && hasOnlyConcepts(column.header, 'credit', 'amount', 'entry')) column.field = 'paid';
  }

  const possibleResults = columns.filter((column) => isUnnamed(column) || mayBe(column, 'amount', 'balance'));
  for (const target of [...filterColumns(columns, 'balance'), ...possibleResults.reverse()]) {
    const terms =
      target.isConfirmed || (target.isPinned && target.field !== 'balance') ? [] : findBalanceTerms(columns, target);
    if (terms.length === 0) continue;
    const hasOtherPayments = filterColumns(columns, 'paid').some((column) => !terms.includes(column));
    const isSuperseded = findColumn(columns, 'balance') !== undefined && target.field !== 'balance';
    if (!isSuperseded && !hasOtherPayments) for (const term of terms) confirmField(columns, term, 'calculated');
    confirmField(
      columns,
      target,
      target.field === 'balance' || !(isSuperseded || hasOtherPayments) ? 'balance' : 'calculated',
    );
  }

  if (findColumn(columns, 'balance')) {
    for (const column of filterColumns(columns, 'oldBalance', 'amount', 'paid').filter(({ isPinned }) => !isPinned)) {
      column.field = hasConcept(column.header, 'old') ? 'ignored' : null;
    }
  }
  explainLeftovers(columns);
}

/** Without a column of categories, each category has a column, and those add up to the amount. */
export function solveExpenseColumns(columns: FigureColumn[], hasCategoryColumn: boolean): void {
  // A cash book has its payments under "Credit".
  const [onlyFilled, otherFilled] = columns.filter(hasFigures);
  if (onlyFilled && !otherFilled && hasConcept(onlyFilled.header, 'credit')) assignField(columns, onlyFilled, 'amount');

  const amount = findColumn(columns, 'amount');
  const others = columns.filter((column) => column !== amount);
  if (hasCategoryColumn) {
    for (const column of others.filter(({ isPinned }) => !isPinned)) column.field = null;
  } else if (amount) {
    const terms = others.map(({ values }): Term => ({ values, signs: [1, 0] }));
    const signs = findSum(amount.stated, [], terms, isSameAmount)?.signs ?? [];
    for (const column of others.filter((_, index) => signs[index] === 1))
      confirmField(columns, column, 'categoryAmount');
  }
  explainLeftovers(columns);
}
