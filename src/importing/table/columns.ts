import type { Currency } from '../../domain/currency';
import type { IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import { type CountryCode, parsePhoneNumber } from '../../domain/phone-number';
import { tryParse } from '../../domain/violation';
import { memoize } from '../../lib/memoize';
import { parseDate } from '../cells/dates';
import { parseSide, type Side } from '../cells/keywords';
import { type ParsedNumber, parseNumber } from '../cells/numbers';
import { cleanText, endsInDigit, foldText, parseIdentifier } from '../cells/text';
import { type Field, NUMBER_FIELDS } from '../headers/headers';
import { type Cell, getMergedCell, type SheetRow } from '../sheet';
import { getFieldDecimals } from './column-formats';
import { type ColumnFormats, hasColumn, type Layout, listColumns } from './layout';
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
/** Elsewhere it means that the field does not apply, but an unknown balance must not become 0. */
const UNKNOWN_VALUE = /^n[/.]?a\.?$/i;
const PLAIN_IDENTIFIER = /^[\w/-]*\d$/;
const BALANCE_FIELDS: Field[] = ['balance', 'oldBalance', 'pending'];

/** Returns `table` with `field` in one of its several columns, for creating a reader of that column. */
export function selectColumn(table: TypedTable, field: Field, columnIndex: number): TypedTable {
  return { ...table, mapping: { ...table.mapping, [field]: columnIndex } };
}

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
    const text = String(cell);
    if (!endsInDigit(text)) {
      if (ERROR_VALUE.test(text)) throw new CellError('errorValue', field, columnIndex);
      if (BALANCE_FIELDS.includes(field) && UNKNOWN_VALUE.test(text)) throw new CellError(problem, field);
      if (cleanText(cell) === '') return null;
    }
    // "no phone" and 0 both say that there is none.
    if (field === 'phone' && !/[1-9]/.test(foldText(cell))) return null;
    const value = parseCell(cell);
    if (value === null) throw new CellError(problem, field, columnIndex);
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

/** Joins a row's description and its remarks, if the sheet has a column for each. */
export function createNoteReader(table: TypedTable): ColumnReader<string> {
  const readers = listColumns(table, 'note').map((index) =>
    createTextReader(selectColumn(table, 'note', index), 'note'),
  );
  if (readers.length < 2) return createTextReader(table, 'note');
  return (row) => {
    const texts = readers.flatMap((read) => read(row) ?? []);
    return texts.length === 0 ? null : texts.join('; ');
  };
}

export function createIdentifierReader(table: Table, field: Field): ColumnReader<string> {
  const columnIndex = table.mapping[field];
  const readAny = createReader(table, field, 'lostDigits', parseIdentifier);
  if (columnIndex === undefined) return readAny;
  // Identifiers seldom repeat, so the plain ones bypass the cache.
  return (row) => {
    const cell = row.cells[columnIndex];
    return typeof cell === 'string' && cell !== '' && PLAIN_IDENTIFIER.test(cell) ? cell : readAny(row);
  };
}

export function createKeywordReader<Value>(
  table: Table,
  field: Field,
  parseKeyword: (cell: Cell) => Value | null,
): ColumnReader<Value> {
  return createReader(table, field, 'unknownKeyword', parseKeyword);
}

export function createDateReader(table: TypedTable, field: Field): ColumnReader<IsoDate> {
  const order = table.dateOrders[field] ?? 'dayFirst';
  return createReader(table, field, 'notDate', (cell) => parseDate(cell, order, table.dateContext));
}

export function createNumberReader(
  table: TypedTable,
  field: Field,
  decimals = getFieldDecimals(field, table.currency),
): ColumnReader<ParsedNumber> {
  const format = { decimalMark: table.decimalMarks[field] ?? '.', decimals, currency: table.currency };
  return createReader(table, field, 'notNumber', (cell) => parseNumber(cell, format));
}

/** Returns the field of the Dr / Cr column that applies to `field`, if there can be one. */
export function getSideField({ sheetType }: Layout, field: Field): Field | null {
  if (sheetType === 'customers') return ['balance', 'oldBalance', 'amount'].includes(field) ? 'balanceSide' : null;
  if (field === 'balance' || field === 'pending') return 'balanceSide';
  return field === (sheetType === 'payments' ? 'paid' : 'amount') || field === 'total' ? 'side' : null;
}

/** Reads a signed amount. One marked with the opposite of `positiveSide`, in its cell or beside it, is negative. */
export function createMoneyReader(table: TypedTable, field: Field, positiveSide: Side): ColumnReader<Money> {
  if (!hasColumn(table, field)) return () => null;
  const readNumber = createNumberReader(table, field);
  const sideField = getSideField(table, field);
  const readSide = sideField === null ? () => null : createKeywordReader(table, sideField, parseSide);
  const parseLabel = memoize(parseSide);
  return (row) => {
    const number = readNumber(row);
    if (number === null) return null;
    const side = number.label === '' ? readSide(row) : parseLabel(number.label);
    if (side === null && number.label !== '') {
      throw new CellError(/[$€£¥₹]/.test(number.label) ? 'otherCurrency' : 'notNumber', field, table.mapping[field]);
    }
    return side === null || side === positiveSide ? number.scaled : 0 - Math.abs(number.scaled);
  };
}

/** Returns a reader for each column of `field`. */
export function listMoneyReaders(table: TypedTable, field: Field, positiveSide: Side): ColumnReader<Money>[] {
  return listColumns(table, field).map((index) =>
    createMoneyReader(selectColumn(table, field, index), field, positiveSide),
  );
}

/** Reads E.164. Of several numbers in one cell, it takes the first. */
export function createPhoneReader(table: TypedTable): ColumnReader<string> {
  return createReader(table, 'phone', 'notPhone', (cell) => {
    const text = parseIdentifier(cell);
    // A workbook made from a CSV that held 9.19877E+11 stores 919877000000.
    const isTruncated = typeof cell === 'number' && cell >= 1e11 && cell % 1e6 === 0;
    if (text === null || isTruncated) throw new CellError('lostDigits', 'phone');
    return tryParse(() => parsePhoneNumber(text.replace(/^([^,;/]{10,})[,;/].*/, '$1'), table.country));
  });
}
