import type { Currency } from '../../domain/currency';
import type { IsoDate } from '../../domain/date';
import type { CountryCode } from '../../domain/phone-number';
import { QUANTITY_DECIMALS } from '../../domain/quantity';
import { type DateOrder, detectDateOrder, getCountryDateOrder, parseDate } from '../cells/dates';
import { type DecimalMark, detectDecimalMark } from '../cells/numbers';
import { DATE_FIELDS, type Field, NUMBER_FIELDS, QUANTITY_FIELDS } from '../headers/headers';
import type { Cell } from '../sheet';
import { type ColumnFormats, listColumns } from './layout';
import { listDistinctCells, type Table } from './table';

/** A format that the column's values left open. `example` is a cell that it affects. */
export type FormatAssumption =
  | { code: 'dateOrder'; field: Field; order: DateOrder; example: string; date: IsoDate }
  | { code: 'decimalMark'; field: Field; mark: DecimalMark; example: string };

interface Evidence<Format> {
  field: Field;
  /** One for each distinct value that fits only one format. */
  votes: Format[];
  ambiguousCell: string | null;
}

function collectEvidence<Format>(
  table: Table,
  fields: readonly Field[],
  detectFormat: (cell: Cell) => Format | 'either' | null,
): Evidence<Format>[] {
  return fields
    .filter((field) => table.mapping[field] !== undefined)
    .map((field) => {
      const evidence: Evidence<Format> = { field, votes: [], ambiguousCell: null };
      for (const cell of listColumns(table, field).flatMap((columnIndex) => listDistinctCells(table, columnIndex))) {
        const format = detectFormat(cell);
        if (format === 'either') evidence.ambiguousCell ??= String(cell);
        else if (format !== null) evidence.votes.push(format);
      }
      return evidence;
    });
}

/** `votes` has at most two distinct values. Returns undefined on a tie. */
export function findMajority<Format>(votes: Format[]): Format | undefined {
  return [...new Set(votes)].find((format) => votes.filter((vote) => vote === format).length * 2 > votes.length);
}

export function getFieldDecimals(field: Field, currency: Currency): number {
  if (field === 'creditDays') return 0;
  return QUANTITY_FIELDS.includes(field) ? QUANTITY_DECIMALS : currency.decimals;
}

/**
 * Returns the mark of a sheet in which no value proves one. Spreadsheets separate with semicolons where the decimal mark
 * is a comma, so money written as "9.000" is then in thousands.
 */
export function guessDecimalMark(table: Table): DecimalMark {
  if (table.sheet.delimiter !== ';') return '.';
  const moneyFields = NUMBER_FIELDS.filter((field) => !QUANTITY_FIELDS.includes(field));
  const cells = listColumns(table, ...moneyFields).flatMap((columnIndex) => listDistinctCells(table, columnIndex));
  return cells.some((cell) => /\d\.\d{3}/.test(String(cell))) ? ',' : '.';
}

/** Unless a column's own values prove its format, it comes from `overrides`, the other columns or the default. */
export function decideColumnFormats(
  table: Table,
  overrides: ColumnFormats,
  { country, currency }: { country: CountryCode; currency: Currency },
): ColumnFormats & { assumptions: FormatAssumption[] } {
  const formats: ColumnFormats = { dateOrders: {}, decimalMarks: {} };
  const assumptions: FormatAssumption[] = [];

  const dateColumns = collectEvidence<DateOrder>(table, DATE_FIELDS, detectDateOrder);
  const sheetOrder = findMajority(dateColumns.flatMap(({ votes }) => votes)) ?? getCountryDateOrder(country);
  for (const { field, votes, ambiguousCell: example } of dateColumns) {
    const isProven = new Set(votes).size === 1;
    const order = (isProven ? undefined : overrides.dateOrders[field]) ?? findMajority(votes) ?? sheetOrder;
    formats.dateOrders[field] = order;
    const date = parseDate(example ?? '', order, table.dateContext);
    if (example !== null && date !== null && !isProven)
      assumptions.push({ code: 'dateOrder', field, order, example, date });
  }

  const numberColumns = collectEvidence<DecimalMark>(table, NUMBER_FIELDS, detectDecimalMark);
  const sheetMark =
    findMajority(numberColumns.flatMap(({ votes }) => votes)) ??
    (currency.decimals < 3 ? guessDecimalMark(table) : '.');
  for (const { field, votes, ambiguousCell: example } of numberColumns) {
    const isProven = new Set(votes).size === 1;
    const mark = (isProven ? undefined : overrides.decimalMarks[field]) ?? findMajority(votes) ?? sheetMark;
    formats.decimalMarks[field] = mark;
    if (example === null || isProven) continue;
    // Three digits after the separator can only be thousands where the field has fewer than three decimals.
    const isObvious =
      /\d([.,])\d/.exec(example)?.[1] !== mark &&
      getFieldDecimals(field, currency) < 3 &&
      !(field in overrides.decimalMarks);
    if (!isObvious) assumptions.push({ code: 'decimalMark', field, mark, example });
  }
  return { ...formats, assumptions };
}
