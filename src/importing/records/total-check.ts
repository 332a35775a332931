import type { Money } from '../../domain/money';
import { sumBy } from '../../lib/collections';
import { type Field, listFields } from '../headers/headers';
import { isFilled, type SheetRow } from '../sheet';
import { NUMBER_FIELDS } from '../table/column-formats';
import { createMoneyReader } from '../table/columns';
import { CellError } from '../table/row-error';
import { getCell } from '../table/table';
import type { ImportRecord } from './record';
import type { ParseResult, Source } from './source';

/** The sheet's own total beside what was read. */
export interface TotalCheck {
  sheetTotal: Money;
  /** `sheetTotal` less the sum of the valid rows. */
  difference: Money;
  /** Whether the rows with errors add up to `difference`. */
  isExplained: boolean;
}

/** Returns a reader of a row's amount that gives 0 for a blank or unreadable one. */
function createLenientAmountReader(source: Source): (row: SheetRow) => Money {
  const side = source.sheetType === 'payments' ? 'credit' : 'debit';
  const hasTotal = (field: Field): boolean => source.totalRows.some((row) => isFilled(getCell(source, row, field)));
  const fields = (['total', 'amount', 'balance'] as const).filter((field) => field in source.mapping);
  const readAmount = createMoneyReader(source, fields.find(hasTotal) ?? fields[0] ?? 'amount', side);
  const readAdvance = createMoneyReader(source, 'credit', 'credit');
  return (row) => {
    try {
      return (readAmount(row) ?? 0) - Math.abs(readAdvance(row) ?? 0);
    } catch (error) {
      if (error instanceof CellError) return 0;
      throw error;
    }
  };
}

/** Returns the last row if it has no label and holds nothing but figures, with the sum of the amounts above it. */
export function findUnlabelledTotalRow(source: Source): SheetRow | null {
  const lastRow = source.dataRows.at(-1);
  if (!lastRow || source.dataRows.length < 3) return null;
  const textFields = listFields(source.sheetType).filter((field) => !NUMBER_FIELDS.includes(field));
  if (textFields.some((field) => isFilled(getCell(source, lastRow, field)))) return null;
  const readAmount = createLenientAmountReader(source);
  const amount = readAmount(lastRow);
  return amount !== 0 && amount === sumBy(source.dataRows.slice(0, -1), readAmount) ? lastRow : null;
}

/** Returns null if the sheet has no total row with an amount. */
export function checkTotal(source: Source, { records, errors }: ParseResult<ImportRecord>): TotalCheck | null {
  const readAmount = createLenientAmountReader(source);
  const totals = source.totalRows.map(readAmount).filter((amount) => amount !== 0);
  const lastTotal = totals.at(-1);
  if (lastTotal === undefined) return null;

  const sumRows = ({ rows }: { rows: SheetRow[] }): Money => sumBy(rows, readAmount);
  const errorAmount = sumBy(errors, sumRows);
  // The last total row is a grand total or one more subtotal, and it adds up either the bills or the raw column.
  const sheetTotals = [lastTotal, sumBy(totals, (amount) => amount)];
  const readTotals = [sumBy(records, (record) => record.amount), sumBy(records, sumRows)];
  const checks = sheetTotals
    .flatMap((sheetTotal) => readTotals.map((readTotal) => ({ sheetTotal, difference: sheetTotal - readTotal })))
    .map((check) => ({ ...check, isExplained: check.difference === errorAmount }))
    .sort((first, second) => Math.abs(first.difference) - Math.abs(second.difference));
  return checks.find((check) => check.isExplained) ?? checks[0] ?? null;
}
