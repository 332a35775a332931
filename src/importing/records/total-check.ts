import type { Money } from '../../domain/money';
import { sumBy } from '../../lib/collections';
import { type Field, listFields, NUMBER_FIELDS } from '../headers/headers';
import { isFilled, type SheetRow } from '../sheet';
import { createMoneyReader } from '../table/columns';
import { getCell, hasColumn } from '../table/layout';
import { addDoubt } from '../table/table';
import { createLenientReader } from './group-bills';
import type { SheetRecords } from './parse-groups';
import type { Source } from './source';

/** The sheet's own total beside what was read. */
export interface TotalCheck {
  sheetTotal: Money;
  /** `sheetTotal` less the sum of the valid rows. */
  difference: Money;
  /** Whether the rows with errors add up to `difference`. */
  isExplained: boolean;
}

/** Best first. */
const SUMMED_FIELDS: Field[] = ['total', 'amount', 'paidTotal', 'paid', 'cashAmount', 'balance', 'oldBalance'];

/** Returns a reader of a row's main amount that gives 0 for a blank or unreadable one. */
function createLenientAmountReader(source: Source): (row: SheetRow) => Money {
  const hasTotal = (field: Field): boolean => source.totalRows.some((row) => isFilled(getCell(source, row, field)));
  const fields = SUMMED_FIELDS.filter((field) => hasColumn(source, field));
  const field = fields.find(hasTotal) ?? fields[0] ?? 'amount';
  const readAmount = createLenientReader(createMoneyReader(source, field, field === 'paid' ? 'credit' : 'debit'));
  const readAdvance = createLenientReader(createMoneyReader(source, 'advance', 'credit'));
  return (row) => (readAmount(row) ?? 0) - Math.abs(readAdvance(row) ?? 0);
}

/**
 * Finds the totals that no known word labels: rows without a date whose amount is the sum of those above, back to the
 * previous total or the top. One with nothing but figures becomes a total row. A last row with a name is asked about.
 */
export function findUnlabelledTotals(source: Source): void {
  const hasOwn = (row: SheetRow, field: Field): boolean => isFilled(getCell(source, row, field));
  if (source.dataRows.every((row) => hasOwn(row, 'date'))) return;
  const readAmount = createLenientAmountReader(source);
  const textFields = listFields(source.sheetType).filter(
    (field) => !NUMBER_FIELDS.includes(field) && field !== 'calculated',
  );
  const lastRow = source.dataRows.at(-1);
  const sums = { all: 0, sinceTotal: 0, rowCount: 0 };

  source.dataRows = source.dataRows.filter((row) => {
    const amount = readAmount(row);
    const isSum = amount !== 0 && sums.rowCount > 1 && (amount === sums.all || amount === sums.sinceTotal);
    if (isSum && !textFields.some((field) => hasOwn(row, field))) {
      source.totalRows.push(row);
      sums.sinceTotal = 0;
      return false;
    }
    if (isSum && row === lastRow && !hasOwn(row, 'date') && !hasOwn(row, 'phone') && !hasOwn(row, 'ignored')) {
      addDoubt(source, row, { code: 'possibleTotal', name: String(row.cells.find(isFilled)) });
    }
    sums.all += amount;
    sums.sinceTotal += amount;
    sums.rowCount += amount === 0 ? 0 : 1;
    return true;
  });
  source.totalRows.sort((first, second) => first.rowNumber - second.rowNumber);
}

/** Returns null if the sheet has no total row with an amount. */
export function checkTotal(source: Source, { records, errors }: SheetRecords): TotalCheck | null {
  const readAmount = createLenientAmountReader(source);
  const totals = source.totalRows.map(readAmount).filter((amount) => amount !== 0);
  const lastTotal = totals.at(-1);
  if (lastTotal === undefined) return null;

  const errorAmount = sumBy(errors, ({ rows }) => sumBy(rows, readAmount));
  // The last total row is a grand total or one more subtotal, and it adds up either the raw column or the bills.
  const sheetTotals = [lastTotal, sumBy(totals, Number)];
  const billTotal = sumBy(records, ({ kind, amount }) => (kind === 'sale' ? amount : 0));
  const rowsAbove = source.dataRows.filter(({ rowNumber }) => rowNumber < (source.totalRows.at(-1)?.rowNumber ?? 0));
  const columnTotals = [source.dataRows, rowsAbove].flatMap((rows) =>
    rows.length > 0 ? sumBy(rows, readAmount) - errorAmount : [],
  );
  const readTotals = [...columnTotals, ...(billTotal > 0 ? [billTotal] : [])];
  const checks = sheetTotals
    .flatMap((sheetTotal) => readTotals.map((readTotal) => ({ sheetTotal, difference: sheetTotal - readTotal })))
    .map((check) => ({ ...check, isExplained: check.difference === errorAmount }))
    .sort((first, second) => Math.abs(first.difference) - Math.abs(second.difference));
  return checks.find((check) => check.isExplained) ?? checks[0] ?? null;
}
