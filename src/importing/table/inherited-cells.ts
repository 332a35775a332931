// A trader writes a date, a name or a route once, as a title, a heading or on the first of its rows.

import { normalizeName } from '../../domain/names';
import { memoize } from '../../lib/memoize';
import { type DateOrder, isDateCell, isWrittenDate } from '../cells/dates';
import { isNumberCell } from '../cells/numbers';
import { cleanText } from '../cells/text';
import { hasConcept, parsePhrase } from '../cells/words';
import type { Field } from '../headers/headers';
import { type Cell, getMergedCell, isFilled, overrideCell, type SheetRow } from '../sheet';
import { buildMapping, getCell, getInheritedCell, hasColumn, listTitleRows } from './layout';
import { addDoubt, type RowDoubt, type Table } from './table';
import { findLedgerName, findOpeningAmount, type LedgerName, listTitleDates, parseLedgerName } from './titles';

/** A row that lacks one of these, unlike the dated row above it, is a detail of that entry and no entry itself. */
const ENTRY_FIELDS: Field[] = ['customer', 'category', 'billNumber', 'voucherType'];
/** A single blank is more likely an omission than the sheet's convention. */
const MIN_BLANK_COUNT = 2;

type RowRole = 'data' | 'caption' | 'total';

function listRowsInOrder({ dataRows, captionRows, totalRows }: Table): { row: SheetRow; role: RowRole }[] {
  const withRole = (rows: SheetRow[], role: RowRole): { row: SheetRow; role: RowRole }[] =>
    rows.map((row) => ({ row, role }));
  return [...withRole(dataRows, 'data'), ...withRole(captionRows, 'caption'), ...withRole(totalRows, 'total')].sort(
    (first, second) => first.row.rowNumber - second.row.rowNumber,
  );
}

/** Returns the column of `field`, and adds one beyond the sheet's own if it has none. */
function ensureColumn(table: Table, field: Field): number {
  const columnIndex = table.mapping[field] ?? table.headers.length;
  if (columnIndex === table.headers.length) {
    table.headers = [...table.headers, ''];
    table.fields = [...table.fields, field];
    table.mapping = buildMapping(table.fields);
  }
  return columnIndex;
}

/** Returns the date of a row that holds nothing else, such as "Date: 15/03/2026"; otherwise null. */
export function getHeadingDate({ cells }: SheetRow): Cell | null {
  const text = cells
    .filter(isFilled)
    .join(' ')
    .replace(/^(dated?|dt)\W+/i, '');
  return isWrittenDate(text) ? text : null;
}

function isEntryLike(table: Table, row: SheetRow, datedRow: SheetRow | null): boolean {
  const hasField = (field: Field): boolean => isFilled(getCell(table, row, field));
  const hadField = (field: Field): boolean => datedRow !== null && isFilled(getCell(table, datedRow, field));
  const isDescribed = [...ENTRY_FIELDS, 'item' as const, 'note' as const].some(hasField);
  return isDescribed && ENTRY_FIELDS.every((field) => hasField(field) || !hadField(field));
}

/**
 * Gives a date that is written once to the entries below it, up to the next total or caption. A sheet that repeats a
 * date keeps its blank dates, which become errors.
 */
export function inheritDates(table: Table, order: DateOrder): void {
  const [titleDate, ...otherTitleDates] = hasColumn(table, 'date') ? [] : listTitleDates(table, order);
  const dateIndex = ensureColumn(table, 'date');
  const getDate = (row: SheetRow): Cell => getMergedCell(row, dateIndex);
  if (table.dataRows.every((row) => isFilled(getDate(row)))) return;

  const dataRows: SheetRow[] = [];
  const inheritedRows: SheetRow[] = [];
  const titleDay = titleDate !== undefined && otherTitleDates.length === 0 ? { date: titleDate, row: null } : null;
  let day: { date: Cell; row: SheetRow | null } | null = titleDay;
  let hasHeadings = titleDay !== null;

  for (const { row, role } of listRowsInOrder(table)) {
    if (role !== 'data') {
      const date: Cell | null = getHeadingDate(row) ?? (isDateCell(getDate(row)) ? getDate(row) : null);
      if (date !== null || day !== titleDay) day = date === null ? null : { date, row: null };
      hasHeadings ||= date !== null;
    } else if (isFilled(getDate(row))) {
      if (day?.row && day.date === getDate(row)) return;
      day = { date: getDate(row), row };
      dataRows.push(row);
    } else if (day && isEntryLike(table, row, day.row)) {
      dataRows.push(overrideCell(row, dateIndex, day.date));
      inheritedRows.push(row);
    } else {
      dataRows.push(row);
    }
  }
  if (inheritedRows.length < (hasHeadings ? 1 : MIN_BLANK_COUNT)) return;
  table.dataRows = dataRows;
  table.inheritedDateRows = inheritedRows;
  table.captionRows = table.captionRows.filter((row) => getHeadingDate(row) === null);
}

/** In a sheet without a column of names, gives each row the customer whom the nearest heading or the title names. */
function inheritLedgerNames(table: Table, businessName: string): void {
  let ledger = findLedgerName(table);
  let balance = listTitleRows(table).flatMap(({ cells }) => findOpeningAmount(cells) ?? [])[0] ?? null;
  const customerIndex = ensureColumn(table, 'customer');
  const getDoubt = memoize(({ name, label }: LedgerName): RowDoubt | null =>
    label === null || normalizeName(name) === normalizeName(businessName) ? { code: 'assumedCustomer', name } : null,
  );
  table.dataRows = listRowsInOrder(table).flatMap(({ row, role }) => {
    if (role === 'caption') {
      const heading = parseLedgerName(row.cells) ?? ledger;
      balance = findOpeningAmount(row.cells) ?? (heading?.name === ledger?.name ? balance : null);
      ledger = heading;
    }
    if (role !== 'data') return [];
    if (balance !== null) table.headingBalances.set(row.rowNumber, balance);
    balance = null;
    const doubt = ledger && getDoubt(ledger);
    if (doubt) addDoubt(table, row, doubt);
    return overrideCell(row, customerIndex, ledger?.name ?? '');
  });
}

/** Gives a name to the dated rows below it, in a sheet that never repeats the name of the row above. */
function inheritColumnNames(table: Table, customerIndex: number): void {
  const getName = (row: SheetRow): Cell => getMergedCell(row, customerIndex);
  const isNameless = (row: SheetRow): boolean =>
    !isFilled(getName(row)) &&
    isFilled(getInheritedCell(table, row, 'date')) &&
    !isFilled(getCell(table, row, 'phone'));
  if (table.dataRows.filter(isNameless).length < MIN_BLANK_COUNT) return;
  const names = table.dataRows.map(getName);
  if (names.some((name, index) => isFilled(name) && name === names[index - 1])) return;

  const doubt: RowDoubt = { code: 'inheritedCustomer' };
  let name: Cell = '';
  table.dataRows = table.dataRows.map((row) => {
    if (isFilled(getName(row))) name = getName(row);
    if (!isNameless(row) || name === '') return row;
    addDoubt(table, row, doubt);
    return overrideCell(row, customerIndex, name);
  });
}

export function inheritCustomers(table: Table, businessName = ''): void {
  if (table.mapping.customer !== undefined) inheritColumnNames(table, table.mapping.customer);
  else if (!hasColumn(table, 'phone')) inheritLedgerNames(table, businessName);
}

/**
 * In a customer list, a text that stands alone above fuller rows can be the heading of a route. It is one if it says so
 * or lacks the others' serial number, and then becomes their area. If the list only starts with one, the owner is asked.
 */
export function inheritAreas(table: Table): void {
  const rows = table.dataRows;
  const isLone = (row: SheetRow | undefined): boolean => row?.cells.filter(isFilled).length === 1;
  const canBeHeading = (index: number): boolean =>
    isLone(rows[index]) && index + 1 < rows.length && !isLone(rows[index + 1]);
  const isNumbered =
    table.fields[0] !== 'customer' && rows.every((row) => isLone(row) || isNumberCell(row.cells[0] ?? ''));
  let area: Cell = '';

  table.dataRows = rows.flatMap((row, index) => {
    const text = canBeHeading(index) ? cleanText(row.cells.find(isFilled) ?? '') : '';
    if (text === '' || isNumberCell(text)) {
      return area === '' || isFilled(getCell(table, row, 'area'))
        ? row
        : overrideCell(row, ensureColumn(table, 'area'), area);
    }
    const isOutsideNames = !isFilled(getCell(table, row, 'customer'));
    if (isNumbered || isOutsideNames || (canBeHeading(0) && hasConcept(parsePhrase(text), 'area', 'line'))) {
      area = text;
      table.captionRows.push(row);
      return [];
    }
    if (canBeHeading(0) || hasConcept(parsePhrase(text), 'area', 'line')) {
      area = '';
      addDoubt(table, row, { code: 'possibleHeading', name: text });
    }
    return row;
  });
}
