import type { Bill } from '../../books/imports/import-content';
import { ROUNDING_OPTIONS } from '../../domain/business';
import type { Currency } from '../../domain/currency';
import { convertToMinorUnits, type Money, requirePositiveAmount, roundToMultiple } from '../../domain/money';
import { OTHER_CHARGES } from '../../domain/presets';
import { calculateSaleTotals, parseSaleLine, type SaleLine } from '../../domain/sale-total';
import { sumBy } from '../../lib/collections';
import type { SaleRecord } from './record';
import type { SaleRow } from './sale-rows';

export type BillReading = Pick<SaleRecord, 'bill' | 'ambiguity'>;

/** Any difference between `statedTotal` and the lines less the discount becomes the round-off. */
function buildBill(lines: SaleLine[], discount: Money, statedTotal?: Money): Bill {
  const { subtotal, total: net } = calculateSaleTotals(lines, discount, 0);
  const total = requirePositiveAmount(statedTotal ?? net, 'amount');
  return { lines, subtotal, discount, roundOff: total - net, total };
}

export function buildAmountLine(item: string, amount: Money): SaleLine {
  return parseSaleLine({ item, unit: null, amount });
}

export function isRepeated(values: Money[]): boolean {
  return values.length > 1 && values.every((value) => value !== 0 && value === values[0]);
}

/** Whether `stated` is `calculated`, give or take the small change or the rounding that traders apply. */
export function isRoundingOf(stated: Money, calculated: Money, currency: Currency): boolean {
  if (Math.abs(stated - calculated) < convertToMinorUnits(1, currency)) return true;
  return ROUNDING_OPTIONS.some(
    (step) => step > 0 && stated === roundToMultiple(calculated, convertToMinorUnits(step, currency)),
  );
}

/** Returns the total that `stated` implies, whether it was written before or after the discount; null if neither. */
function findNetAmount(
  stated: Money,
  figures: { gross: Money; discount: Money; roundOff: Money },
  currency: Currency,
): Money | null {
  const { gross, discount, roundOff } = figures;
  const net = gross - discount + roundOff;
  if (Math.abs(stated - net) <= Math.abs(stated - gross)) return isRoundingOf(stated, net, currency) ? stated : null;
  return isRoundingOf(stated, gross, currency) ? stated - discount + roundOff : null;
}

/** Reads `column` as each line's own amount, then as the whole bill's. Returns null if it fits neither. */
function findStatedTotal(
  rows: SaleRow[],
  column: 'amount' | 'total',
  discount: Money,
  currency: Currency,
): Money | null {
  const roundOff = getRoundOff(rows);
  const lineTotals = rows.map((row) =>
    findNetAmount(
      row[column] ?? row.line.amount,
      { gross: row.line.amount, discount: row.discount, roundOff: 0 },
      currency,
    ),
  );
  const [stated, ...others] = new Set(rows.flatMap((row) => row[column] ?? []));
  const gross = sumBy(rows, (row) => row.line.amount);
  const billTotal =
    stated === undefined || others.length > 0 ? null : findNetAmount(stated, { gross, discount, roundOff }, currency);
  if (billTotal !== null || lineTotals.includes(null)) return billTotal;
  return sumBy(lineTotals, (total) => total ?? 0) + sumBy(rows, (row) => row.discount) - discount + roundOff;
}

/** A bill has one round-off, however many of its rows show it. */
function getRoundOff(rows: SaleRow[]): Money {
  return rows.find((row) => row.roundOff !== 0)?.roundOff ?? 0;
}

/** Keeps the sheet's total: a shortfall becomes the discount, and an excess a line of its own. */
function buildMismatchedBill(calculated: Bill, statedAmounts: Money[]): BillReading {
  const { lines, subtotal, discount } = calculated;
  const total = sumBy(statedAmounts, (amount) => amount);
  const excess = total - (subtotal - discount);
  const bill =
    excess > 0
      ? buildBill([...lines, buildAmountLine(OTHER_CHARGES, excess)], discount)
      : buildBill(lines, subtotal - total);
  return {
    bill,
    ambiguity: bill.total === calculated.total ? null : { code: 'amountMismatch', alternative: calculated },
  };
}

/** Checks the stated amounts of `rows` against their lines, given the bill's `discount`. */
export function reconcileBill(rows: SaleRow[], discount: Money, currency: Currency): BillReading {
  const lines = rows.map((row) => row.line);
  const calculated = buildBill(lines, discount, sumBy(lines, (line) => line.amount) - discount + getRoundOff(rows));
  const column = rows.some((row) => row.total !== null) ? 'total' : 'amount';
  if (rows.every((row) => row[column] === null)) return { bill: calculated, ambiguity: null };

  const total = findStatedTotal(rows, column, discount, currency);
  if (total !== null) return { bill: buildBill(lines, discount, total), ambiguity: null };
  const stated = rows.flatMap((row) => row[column] ?? []);
  const isBillTotal = isRepeated(stated) || (column === 'total' && stated.length === 1);
  return buildMismatchedBill(
    calculated,
    isBillTotal ? stated.slice(0, 1) : rows.map((row) => row[column] ?? row.line.amount),
  );
}
