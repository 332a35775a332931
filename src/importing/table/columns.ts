import type { Currency } from '../../domain/currency';
import type { IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import { type CountryCode, parsePhoneNumber } from '../../domain/phone-number';
import { memoize } from '../../lib/memoize';
import { parseDate } from '../cells/dates';
import { parseKeyword, type Side, SIDE_WORDS, type Vocabulary } from '../cells/keywords';
import { type ParsedNumber, parseNumber } from '../cells/numbers';
import { cleanText, parseIdentifier } from '../cells/text';
import type { Field } from '../headers/headers';
import { type Cell, getMergedCell, type SheetRow } from '../sheet';
import { getFieldDecimals, NUMBER_FIELDS } from './column-formats';
import type { ColumnFormats } from './layout';
import { CellError, type CellProblem } from './row-error';
import type { Table } from './table';

/** A table with everything that is needed to parse its cells. */
export interface TypedTable extends Table, ColumnFormats {
  country: CountryCode;
  currency: Currency;
}

/** Returns null for a blank cell or an unmapped field. Throws `CellError` for a cell that cannot be parsed. */
export type ColumnReader<Value> = (row: SheetRow) => Value | null;

const ERROR_VALUE = /^#(ref!|n\/a|value!|div\/0!|name\?|null!|num!|spill!|calc!|error!|getting_data|#+)$/i;
/** Elsewhere it means that the field does not apply, but an unknown opening balance must not become 0. */
const UNKNOWN_VALUE = /^n[/.]?a\.?$/i;

function createReader<Value>(
  table: Table,
  field: Field,
  problem: CellProblem,
  parseCell: (cell: Cell) => Value | null,
): ColumnReader<Value> {
  const columnIndex = table.mapping[field];
  if (columnIndex === undefined) return () => null;
  // A merged date or name applies to each of its rows, but a merged amount counts once.
  const usesMergedCells = !NUMBER_FIELDS.includes(field);
  const readCell = memoize((cell: Cell) => {
    if (ERROR_VALUE.test(String(cell))) throw new CellError('errorValue', field);
    if (field === 'balance' && UNKNOWN_VALUE.test(String(cell))) throw new CellError(problem, field);
    if (cleanText(cell) === '' || (field === 'phone' && Number(cell) === 0)) return null;
    const value = parseCell(cell);
    if (value === null) throw new CellError(problem, field);
    return value;
  });
  return (row) => {
    const cell = usesMergedCells && row.mergedCells ? getMergedCell(row, columnIndex) : (row.cells[columnIndex] ?? '');
    return cell === '' ? null : readCell(cell);
  };
}

export function createTextReader(table: Table, field: Field): ColumnReader<string> {
  return createReader(table, field, 'empty', cleanText);
}

export function createIdentifierReader(table: Table, field: Field): ColumnReader<string> {
  return createReader(table, field, 'lostDigits', parseIdentifier);
}

export function createKeywordReader<Value extends string>(
  table: Table,
  field: Field,
  vocabulary: Vocabulary<Value>,
): ColumnReader<Value> {
  return createReader(table, field, 'unknownKeyword', (cell) => parseKeyword(cell, vocabulary));
}

export function createDateReader(table: TypedTable, field: Field): ColumnReader<IsoDate> {
  const order = table.dateOrders[field] ?? 'dayFirst';
  return createReader(table, field, 'notDate', (cell) => parseDate(cell, order, table.sheet.isDate1904));
}

export function createNumberReader(
  table: TypedTable,
  field: Field,
  decimals = getFieldDecimals(field, table.currency),
): ColumnReader<ParsedNumber> {
  const format = { decimalMark: table.decimalMarks[field] ?? '.', decimals, currency: table.currency };
  return createReader(table, field, 'notNumber', (cell) => parseNumber(cell, format));
}

/** Reads a signed amount. One marked with the opposite of `positiveSide`, in its cell or beside it, is negative. */
export function createMoneyReader(table: TypedTable, field: Field, positiveSide: Side): ColumnReader<Money> {
  const readNumber = createNumberReader(table, field);
  const readSide =
    field === 'amount' || field === 'balance' ? createKeywordReader(table, 'side', SIDE_WORDS) : () => null;
  return (row) => {
    const number = readNumber(row);
    if (number === null) return null;
    const side = number.label === '' ? readSide(row) : parseKeyword(number.label, SIDE_WORDS);
    if (side === null && number.label !== '')
      throw new CellError(/[$€£¥₹]/.test(number.label) ? 'otherCurrency' : 'notNumber', field);
    return side === null || side === positiveSide ? number.scaled : 0 - Math.abs(number.scaled);
  };
}

/** Reads the amounts of an unmapped column, in the format of `field`. */
export function createPartReader(
  table: TypedTable,
  field: Field,
  columnIndex: number,
  positiveSide: Side,
): ColumnReader<Money> {
  const readAmount = createMoneyReader({ ...table, mapping: { [field]: columnIndex } }, field, positiveSide);
  return (row) => {
    try {
      return readAmount(row);
    } catch (error) {
      throw error instanceof CellError ? new CellError(error.problem, field, columnIndex) : error;
    }
  };
}

/** Reads E.164. Of several numbers in one cell, it takes the first. */
export function createPhoneReader(table: TypedTable): ColumnReader<string> {
  return createReader(table, 'phone', 'notPhone', (cell) => {
    const text = parseIdentifier(cell);
    // A workbook made from a CSV that held 9.19877E+11 stores 919877000000.
    const isTruncated = typeof cell === 'number' && cell >= 1e11 && cell % 1e6 === 0;
    if (text === null || isTruncated) throw new CellError('lostDigits', 'phone');
    try {
      return parsePhoneNumber(text.replace(/^([^,;/]{10,})[,;/].*/, '$1'), table.country);
    } catch {
      return null;
    }
  });
}
