import { QUANTITY_DECIMALS } from '../../domain/quantity';
import { parseSide } from '../cells/keywords';
import { type DecimalMark, detectDecimalMark, isPercentage, parseNumber } from '../cells/numbers';
import { cleanText } from '../cells/text';
import { hasConcept } from '../cells/words';
import { allowsManyColumns, type Field, NUMBER_FIELDS } from '../headers/headers';
import { isFilled } from '../sheet';
import { findMajority, guessDecimalMark } from '../table/column-formats';
import { getSideField } from '../table/columns';
import { getCell } from '../table/layout';
import type { Table } from '../table/table';
import { findRunningSum, isProduct, type Target, type Vector } from './equations';
import { findColumn, type MatchedColumn } from './match-columns';
import { isMostly } from './sample';

/** A column of numbers, with its values in the sampled rows. */
export interface FigureColumn extends MatchedColumn {
  /** In major units. A blank or unreadable cell is 0. */
  values: Vector;
  /** Like `values`, with null for such a cell. */
  stated: Target;
  isPercent: boolean;
  /** Whether an equation that holds in the sheet contains the column. */
  isConfirmed: boolean;
}

export function filterColumns(columns: FigureColumn[], ...fields: Field[]): FigureColumn[] {
  return columns.filter(({ field }) => field !== null && fields.includes(field));
}

/** Whether the header has words for one of `fields`, even in part. */
export function mayBe({ matches }: FigureColumn, ...fields: Field[]): boolean {
  return matches.some(({ field }) => fields.includes(field));
}

/** Whether the header leaves the column's meaning wholly open. */
export function isUnnamed({ matches }: FigureColumn): boolean {
  return matches.every(({ field, quality }) => quality === 'partial' || !NUMBER_FIELDS.includes(field));
}

export function hasFigures({ values }: FigureColumn): boolean {
  return values.some((value) => value !== 0);
}

/** Whether no row has a figure in both columns. */
export function isExclusive(first: FigureColumn, second: FigureColumn): boolean {
  return first.values.every((value, rowIndex) => value === 0 || second.values[rowIndex] === 0);
}

/** Whether `column` can have `field` without undoing a choice of the owner's. */
export function canAssign(columns: FigureColumn[], column: FigureColumn, field: Field): boolean {
  return (
    column.field === field || (!column.isPinned && (allowsManyColumns(field) || !findColumn(columns, field)?.isPinned))
  );
}

/** Takes `field` from any other column, unless it allows many. Does nothing against a choice of the owner's. */
export function assignField(columns: FigureColumn[], column: FigureColumn, field: Field): void {
  if (!canAssign(columns, column, field)) return;
  const holder = allowsManyColumns(field) ? undefined : findColumn(columns, field);
  if (holder) holder.field = holder.isConfirmed ? 'calculated' : null;
  column.field = field;
}

export function confirmField(columns: FigureColumn[], column: FigureColumn, field: Field): void {
  assignField(columns, column, field);
  column.isConfirmed = true;
}

function readColumn(table: Table, column: MatchedColumn, decimalMark: DecimalMark): Target {
  const sideField = getSideField(table, column.field ?? 'ignored');
  return table.dataRows.map((row) => {
    const cell = row.cells[column.index] ?? '';
    const number = parseNumber(cell, { decimalMark, decimals: QUANTITY_DECIMALS });
    if (!number) return isFilled(cell) && cleanText(cell) === '' ? 0 : null;
    const sideText = sideField === null || number.label !== '' ? number.label : getCell(table, row, sideField);
    const isCredit =
      isFilled(sideText) && parseSide(sideText) === 'credit' && !hasConcept(column.header, 'credit', 'paid');
    return (isCredit ? -Math.abs(number.scaled) : number.scaled) / 10 ** QUANTITY_DECIMALS;
  });
}

/** Returns the columns that hold figures, or that a header says should. */
export function readFigureColumns(table: Table, columns: MatchedColumn[]): FigureColumn[] {
  const numeric = columns.filter(({ field, kind }) =>
    field === null ? kind === 'number' : NUMBER_FIELDS.includes(field),
  );
  const listVotes = ({ cells }: MatchedColumn): DecimalMark[] =>
    cells.map(detectDecimalMark).filter((mark) => mark === '.' || mark === ',');
  const sheetMark = findMajority(numeric.flatMap(listVotes)) ?? guessDecimalMark(table);
  return numeric.map((column) => {
    const stated = readColumn(table, column, findMajority(listVotes(column)) ?? sheetMark);
    const isPercent = isMostly(column.cells, (cell) => isPercentage(table.headers[column.index] ?? '', cell));
    return { ...column, stated, isPercent, values: stated.map((value) => value ?? 0), isConfirmed: false };
  });
}

/** Among the other figures, a few small values count upwards by chance. */
const MIN_TRAILING_SERIAL_COUNT = 6;

function isSerialNumber({ cells, values, index: columnIndex }: FigureColumn, readColumns: FigureColumn[]): boolean {
  if (cells.every((cell) => /^\d{9,}$/.test(String(cell)))) return true;
  const numbers = values.filter((value) => value !== 0);
  const isCounting = numbers.every(
    (value, index) => [0, 1].includes(value - (numbers[index - 1] ?? value)) || value === 1,
  );
  const distinctCount = new Set(numbers).size;
  const isLeading = readColumns.every(({ index }) => index > columnIndex);
  return isCounting && (isLeading ? numbers[0] === 1 || distinctCount > 1 : distinctCount >= MIN_TRAILING_SERIAL_COUNT);
}

/**
 * Accounts for the columns that have no field yet: serial numbers, and factors or running totals of a column that is
 * read. The owner is asked about the rest.
 */
export function explainLeftovers(columns: FigureColumn[]): void {
  const readColumns = filterColumns(columns, ...NUMBER_FIELDS);
  const isFactor = (column: FigureColumn, product: FigureColumn): boolean =>
    columns.some(
      (other) =>
        other !== column &&
        other !== product &&
        other.values.some((value) => value > 1) &&
        isProduct(product.stated, column.values, other.values),
    );
  const isCalculated = (column: FigureColumn): boolean =>
    readColumns.some(
      (read) =>
        isFactor(column, read) ||
        (findRunningSum(column.stated, read.values, [], { isOldestFirst: true })?.hitCount ?? 0) > 1,
    );

  for (const column of columns.filter(({ field }) => field === null).filter(hasFigures)) {
    if (isUnnamed(column) && isSerialNumber(column, readColumns)) column.field = 'ignored';
    else if (isCalculated(column)) column.field = 'calculated';
    else column.isDoubtful = true;
  }
}
