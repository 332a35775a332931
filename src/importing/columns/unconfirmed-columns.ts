// Decides which figures of a sales or payments sheet the owner is asked about, among those that no equation contains.

import { sumBy } from '../../lib/collections';
import { hasConcept, hasOnlyConcepts } from '../cells/words';
import { type Field, METHOD_AMOUNT_FIELDS, PAID_FIELDS, QUANTITY_FIELDS } from '../headers/headers';
import type { Vector } from './equations';
import { type FigureColumn, filterColumns, hasFigures, isExclusive, mayBe } from './figures';
import { calculateLines } from './line-arithmetic';
import { findColumn, isNamedExactly } from './match-columns';

/** In major units. */
const MAX_ROUND_OFF = 5;
/** Flags, percentages and counts of bags stay within it. */
const MAX_SMALL_COUNT = 20;
/** Days and weights stay within it. A column of payments that does is money only if the bills are small too. */
const MAX_LARGE_COUNT = 366;
const MIN_PAYMENT_SHARE = 0.1;
const ADJUSTMENT_FIELDS: (Field | null)[] = ['charge', 'discount'];
const SETTLEMENT_FIELDS: (Field | null)[] = ['pending', ...PAID_FIELDS];

/** Whether the values of a column that is named as money are more like counts, weights, days or percentages. */
function isTooSmallForMoney(columns: FigureColumn[], column: FigureColumn, billAmounts: Vector): boolean {
  const bills = billAmounts.filter((value) => value > 0);
  if (bills.length === 0 || column.isPercent) return false;
  const maxValue = Math.max(...column.values.map(Math.abs));
  if (maxValue <= MAX_SMALL_COUNT) return true;
  if (SETTLEMENT_FIELDS.includes(column.field)) {
    return maxValue <= MAX_LARGE_COUNT && maxValue < (sumBy(bills, Number) / bills.length) * MIN_PAYMENT_SHARE;
  }
  const canBePartOf = ({ values }: FigureColumn): boolean =>
    column.values.every((value, rowIndex) => Math.abs(value) <= (values[rowIndex] ?? 0));
  return mayBe(column, 'tare') && filterColumns(columns, ...QUANTITY_FIELDS).some(canBePartOf);
}

/** "Total paid" beside "Paid today" would count the same money twice. */
function isTotalOfOthers(columns: FigureColumn[], column: FigureColumn): boolean {
  return (
    hasConcept(column.header, 'total') && columns.some((other) => other !== column && other.field === column.field)
  );
}

/** Before the figures that it would adjust, a column can be a weight, a count, an identifier or a part of the amount. */
function isAdjustmentMisplaced(columns: FigureColumn[], column: FigureColumn): boolean {
  const adjusted = [...filterColumns(columns, 'amount'), ...(calculateLines(columns)?.factors ?? [])];
  const later = adjusted.filter(({ index }) => index > column.index);
  if (!isNamedExactly(column, 'discount')) return later.length > 0;
  // "Discount" is always money, so the only doubt is whether the amount includes it.
  const amount = findColumn(later, 'amount');
  return amount !== undefined && (!amount.isConfirmed || hasConcept(amount.header, 'total'));
}

/** Whether a column's header, with no equation behind it, leaves open how it bears on what is owed. */
export function isHeaderInsufficient(columns: FigureColumn[], column: FigureColumn): boolean {
  const hasConfirmed = (...fields: Field[]): boolean =>
    filterColumns(columns, ...fields).some(({ isConfirmed }) => isConfirmed);
  const amount = findColumn(columns, 'amount', 'total');
  const lines = calculateLines(columns);
  const billAmounts = amount?.values ?? lines?.amounts ?? [];
  const changesDebt = [...ADJUSTMENT_FIELDS, ...SETTLEMENT_FIELDS].includes(column.field);
  if (changesDebt && (isTooSmallForMoney(columns, column, billAmounts) || isTotalOfOthers(columns, column)))
    return true;
  switch (column.field) {
    case 'rate':
      return !lines && (!amount || amount.index < column.index);
    case 'tare':
      return (
        !amount && !findColumn(columns, 'grossQuantity') && !columns.some(({ header }) => hasConcept(header, 'net'))
      );
    case 'otherQuantity':
      return filterColumns(columns, 'charge').some(
        ({ index }) => amount && amount.index < Math.min(index, column.index),
      );
    case 'charge':
    case 'discount':
      return hasConfirmed('total', 'pending', 'balance') || isAdjustmentMisplaced(columns, column);
    case 'total': {
      const isBeforeAdjustment = filterColumns(columns, 'charge', 'discount').some(
        (other) => hasFigures(other) && other.index > column.index,
      );
      return column === amount && !lines && isBeforeAdjustment && !hasConcept(column.header, 'net');
    }
    case 'paid':
      return (
        hasConfirmed('pending', 'balance') ||
        // In a bill's own row, a bare "Receipt" can be its number, and a bare "Deposit" a charge for the crates.
        (amount !== undefined &&
          hasOnlyConcepts(column.header, 'receipt', 'deposit') &&
          !isExclusive(amount, column)) ||
        filterColumns(columns, ...METHOD_AMOUNT_FIELDS).some((part) => !isExclusive(part, column))
      );
    case 'cashAmount':
    case 'transferAmount':
    case 'chequeAmount':
      // Beside "Credit", "Cash" can be a sale that was paid at once.
      return (
        hasConfirmed('pending', 'balance') ||
        (amount !== undefined && hasConcept(amount.header, 'credit', 'udhar') && !hasConcept(column.header, 'paid'))
      );
    case 'pending': {
      const parts = [billAmounts, ...filterColumns(columns, 'charge').map(({ values }) => values)];
      const billed = column.values.map((_, index) => sumBy(parts, (values) => values[index] ?? 0) + MAX_ROUND_OFF);
      return (
        findColumn(columns, ...PAID_FIELDS, 'oldBalance') !== undefined ||
        column.values.some((value, index) => value < 0 || value > (billed[index] ?? 0))
      );
    }
    default:
      return column.field === 'balance';
  }
}
