// Works out a bill from its rows, and checks it against the amounts that they state.

import type { Bill } from '../../books/imports/import-content';
import type { Currency } from '../../domain/currency';
import { type Money, requirePositiveAmount } from '../../domain/money';
import { OTHER_CHARGES, UNNAMED_FISH } from '../../domain/presets';
import { calculateSaleTotals, parseSaleLine, type SaleLine } from '../../domain/sale-total';
import { sumBy } from '../../lib/collections';
import { buildChargeLine, isRoundingOf, type SaleRow } from './sale-rows';

export interface BillReading {
  bill: Bill;
  /** Set if the figures can be read in a second way, between which the owner chooses. */
  ambiguity: { code: 'amountMismatch' | 'repeatedAmount' | 'repeatedDiscount'; alternative: Bill } | null;
}

type Adjustments = Pick<SaleRow, 'charges' | 'discount'>;

function sumLines(lines: readonly (SaleLine | null)[]): Money {
  return sumBy(lines, (line) => line?.amount ?? 0);
}

/** Any difference between `statedTotal` and the lines less the discount becomes the round-off. */
function buildBill(lines: SaleLine[], discount: Money, statedTotal?: Money): Bill {
  const { subtotal, total: net } = calculateSaleTotals(lines, discount, 0);
  const total = requirePositiveAmount(statedTotal ?? net, 'amount');
  return { lines, subtotal, discount, roundOff: total - net, total };
}

export function isRepeated(values: Money[]): boolean {
  return values.length > 1 && values.every((value) => value !== 0 && value === values[0]);
}

/** Returns the total that `stated` implies, or null if it fits neither `net` nor, where that is given, `gross`. */
function findNetAmount(stated: Money, net: Money, gross: Money | null, currency: Currency): Money | null {
  if (gross === null || Math.abs(stated - net) <= Math.abs(stated - gross)) {
    return isRoundingOf(stated, net, currency) ? stated : null;
  }
  return isRoundingOf(stated, gross, currency) ? stated + net - gross : null;
}

/**
 * Reads `column` as the whole bill's, then as each line's own. Returns null if it fits neither. A total is after the
 * charges and the discount, while an amount can be before them.
 */
function findStatedTotal(
  rows: SaleRow[],
  column: 'amount' | 'total',
  calculated: Money,
  currency: Currency,
): Money | null {
  const findNet = (stated: Money, net: Money, gross: Money): Money | null =>
    findNetAmount(stated, net, column === 'amount' ? gross : null, currency);
  const [stated = 0, ...others] = new Set(rows.flatMap((row) => row[column] ?? []));
  const billTotal = others.length > 0 ? null : findNet(stated, calculated, sumLines(rows.map((row) => row.line)));
  if (billTotal !== null) return billTotal;

  const roundings = rows.map((row) => {
    const gross = row.line?.amount ?? 0;
    const net = gross + sumLines(row.charges) - row.discount;
    const lineTotal = findNet(row[column] ?? net, net, gross);
    return lineTotal === null ? null : lineTotal - net;
  });
  return roundings.includes(null) ? null : calculated + sumBy(roundings, Number);
}

/** Keeps the sheet's total: a shortfall becomes the discount, and an excess a line of its own. */
function buildMismatchedBill(calculated: Bill, total: Money): BillReading {
  const { lines, subtotal, discount } = calculated;
  const excess = total - (subtotal - discount);
  const bill =
    excess > 0
      ? buildBill([...lines, buildChargeLine(OTHER_CHARGES, excess)], discount)
      : buildBill(lines, subtotal - total);
  return {
    bill,
    ambiguity: bill.total === calculated.total ? null : { code: 'amountMismatch', alternative: calculated },
  };
}

function reconcileBill(rows: SaleRow[], { charges, discount }: Adjustments, currency: Currency): BillReading {
  const lines = rows
    .map((row) => row.line)
    .filter((line) => line !== null)
    .concat(charges);
  // A bill has one round-off, however many of its rows show it.
  const roundOff = rows.find((row) => row.roundOff !== 0)?.roundOff ?? 0;
  const calculated = buildBill(lines, discount, sumLines(lines) - discount + roundOff);
  const column = rows.some((row) => row.total !== null) ? 'total' : 'amount';
  if (rows.every((row) => row[column] === null)) return { bill: calculated, ambiguity: null };

  const total = findStatedTotal(rows, column, calculated.total, currency);
  if (total !== null) return { bill: buildBill(lines, discount, total), ambiguity: null };
  const stated = rows.flatMap((row) => row[column] ?? []);
  const isBillTotal = isRepeated(stated) || (column === 'total' && stated.length === 1);
  return buildMismatchedBill(
    calculated,
    isBillTotal ? (stated[0] ?? 0) : sumBy(rows, (row) => row[column] ?? row.line?.amount ?? 0),
  );
}

/** A last row with no item, whose amount is the sum of the lines above it, states the total and is no line. */
function mergeTotalRow(rows: SaleRow[], currency: Currency): SaleRow[] {
  const isBareAmount = ({ line }: SaleRow): boolean => line?.rate === null && line.item === UNNAMED_FISH;
  const lastRow = rows.at(-1);
  if (!lastRow?.line || !isBareAmount(lastRow) || rows.every(isBareAmount)) return rows;
  const lineRows = rows.slice(0, -1);
  const net = sumBy(lineRows, (row) => sumLines([row.line, ...row.charges]) - row.discount);
  if (!isRoundingOf(lastRow.line.amount, net, currency)) return rows;
  const total = lastRow.total ?? lastRow.line.amount + sumLines(lastRow.charges) - lastRow.discount;
  return [...lineRows, { ...lastRow, line: null }].map((row) => ({ ...row, total }));
}

/** Where every row repeats the bill's total, a row without quantity × rate has no amount of its own. */
function removeTotalOnlyLines(rows: SaleRow[], currency: Currency): SaleRow[] {
  const getFigure = (row: SaleRow): number => row.amount ?? row.total ?? 0;
  const isBillTotal =
    isRepeated(rows.map(getFigure)) &&
    rows.some((row) => row.isCalculated && !isRoundingOf(getFigure(row), row.line?.amount ?? 0, currency));
  return isBillTotal ? rows.map((row) => (row.isCalculated ? row : { ...row, line: null })) : rows;
}

/** Whether a row has nothing but quantity × rate, which leaves nothing to reconcile. */
function isBareLine(row: SaleRow): row is SaleRow & { line: SaleLine } {
  const hasAdjustments = row.discount !== 0 || row.roundOff !== 0 || row.charges.length > 0;
  return row.isCalculated && row.amount === null && row.total === null && !hasAdjustments;
}

export interface BillContext {
  currency: Currency;
  /** Whether the total column is named as the whole bill's, which settles a repeated figure without quantity × rate. */
  hasBillTotalHeader: boolean;
  /** Whether the discount is a percentage, and so each line's own even where it repeats. */
  hasPercentages: boolean;
}

export function calculateBill(
  sheetRows: SaleRow[],
  { currency, hasBillTotalHeader, hasPercentages }: BillContext,
): BillReading {
  if (sheetRows.every(isBareLine))
    return {
      bill: buildBill(
        sheetRows.map((row) => row.line),
        0,
      ),
      ambiguity: null,
    };
  if (sheetRows[0] && sheetRows.length === 1) return reconcileBill(sheetRows, sheetRows[0], currency);

  const isAllCalculated = sheetRows.every((row) => row.isCalculated);
  const rows = isAllCalculated ? sheetRows : removeTotalOnlyLines(mergeTotalRow(sheetRows, currency), currency);
  const charges = rows.filter((row) => row.charges.length > 0).flatMap((row) => row.charges);
  const summed = { charges, discount: sumBy(rows, (row) => row.discount) };
  const perLine = reconcileBill(rows, summed, currency);
  const first = rows[0];
  if (!first || (isAllCalculated && first.discount === 0 && charges.length === 0)) return perLine;

  const hasOneFigure = rows.every((row) => !row.isCalculated && (row.amount === null || row.total === null));
  if (first.line && hasOneFigure && isRepeated(rows.map((row) => row.amount ?? row.total ?? 0))) {
    const { bill } = reconcileBill(
      [{ ...first, line: parseSaleLine({ item: UNNAMED_FISH, unit: first.line.unit, amount: first.line.amount }) }],
      first,
      currency,
    );
    const isCertain = hasBillTotalHeader && first.total !== null;
    return { bill, ambiguity: isCertain ? null : { code: 'repeatedAmount', alternative: perLine.bill } };
  }

  const repeatsDiscount = isRepeated(rows.map((row) => row.discount));
  const repeatsCharges = isRepeated(rows.map((row) => sumLines(row.charges)));
  if (hasPercentages || !(repeatsDiscount || repeatsCharges)) return perLine;
  const onceOnly = {
    charges: (repeatsCharges ? first : summed).charges,
    discount: (repeatsDiscount ? first : summed).discount,
  };
  const once = reconcileBill(rows, onceOnly, currency);
  const statedTotals = [first.total ?? first.amount, sumBy(rows, (row) => row.total ?? row.amount ?? 0)];
  const confirmed = [perLine, once].find(({ bill, ambiguity }) => !ambiguity && statedTotals.includes(bill.total));
  return (
    confirmed ?? {
      bill: once.bill,
      ambiguity: once.ambiguity ?? { code: 'repeatedDiscount', alternative: perLine.bill },
    }
  );
}
