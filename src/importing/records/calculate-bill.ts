import type { Currency } from '../../domain/currency';
import { UNNAMED_FISH } from '../../domain/presets';
import { sumBy } from '../../lib/collections';
import { type BillReading, buildAmountLine, isRepeated, isRoundingOf, reconcileBill } from './bill-totals';
import type { SaleRow } from './sale-rows';

/** A last row with no item, whose amount is the sum of the lines above it, states the total and is no line. */
function mergeTotalRow(rows: SaleRow[], currency: Currency): SaleRow[] {
  const isBareAmount = ({ line }: SaleRow): boolean => line.unit === null && line.item === UNNAMED_FISH;
  const lastRow = rows.at(-1);
  if (!lastRow || !isBareAmount(lastRow) || rows.every(isBareAmount)) return rows;
  const lineRows = rows.slice(0, -1);
  const total = lastRow.line.amount;
  const net = sumBy(lineRows, (row) => row.line.amount - row.discount);
  return isRoundingOf(total, net, currency)
    ? lineRows.map((row) => ({ ...row, total: total - lastRow.discount }))
    : rows;
}

/** Where every row repeats the bill's total, a row without quantity × rate has no amount of its own. */
function removeTotalOnlyLines(rows: SaleRow[], currency: Currency): SaleRow[] {
  if (rows.every((row) => row.isCalculated)) return rows;
  const getFigure = (row: SaleRow): number => row.amount ?? row.total ?? 0;
  const calculatedRows = rows.filter((row) => row.isCalculated);
  const isBillTotal =
    isRepeated(rows.map(getFigure)) &&
    calculatedRows.some((row) => !isRoundingOf(getFigure(row), row.line.amount, currency));
  return isBillTotal ? calculatedRows : rows;
}

/**
 * Works out a bill from its rows. `hasBillTotalHeader` says that the total column is named as the whole bill's,
 * which settles a repeated figure that no quantity × rate can explain.
 */
export function calculateBill(sheetRows: SaleRow[], currency: Currency, hasBillTotalHeader: boolean): BillReading {
  const rows = removeTotalOnlyLines(mergeTotalRow(sheetRows, currency), currency);
  const perLine = reconcileBill(
    rows,
    sumBy(rows, (row) => row.discount),
    currency,
  );
  const [first] = rows;
  if (!first || rows.length === 1) return perLine;

  const hasOneFigure = rows.every((row) => !row.isCalculated && (row.amount === null || row.total === null));
  if (hasOneFigure && isRepeated(rows.map((row) => row.amount ?? row.total ?? 0))) {
    const line = buildAmountLine(UNNAMED_FISH, first.line.amount);
    const { bill } = reconcileBill([{ ...first, line }], first.discount, currency);
    const isCertain = hasBillTotalHeader && first.total !== null;
    return { bill, ambiguity: isCertain ? null : { code: 'repeatedAmount', alternative: perLine.bill } };
  }

  if (!isRepeated(rows.map((row) => row.discount)) || first.isPercentDiscount) return perLine;
  const once = reconcileBill(rows, first.discount, currency);
  const statedTotals = [first.total ?? first.amount, sumBy(rows, (row) => row.total ?? row.amount ?? 0)];
  const confirmed = [perLine, once].find(({ bill, ambiguity }) => !ambiguity && statedTotals.includes(bill.total));
  return (
    confirmed ?? {
      bill: once.bill,
      ambiguity: once.ambiguity ?? { code: 'repeatedDiscount', alternative: perLine.bill },
    }
  );
}
