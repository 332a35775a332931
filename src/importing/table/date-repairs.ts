import { countDaysBetween, type IsoDate } from '../../domain/date';
import { sumBy } from '../../lib/collections';
import { memoize } from '../../lib/memoize';
import { type DateOrder, detectDateOrder, isDateWithoutYear, parseDate, parseInEitherOrder } from '../cells/dates';
import { foldText } from '../cells/text';
import { DATE_FIELDS } from '../headers/headers';
import { type Cell, overrideCell, type SheetRow } from '../sheet';
import { getInheritedCell, listColumns } from './layout';
import { addDoubt, listDistinctCells, type RowDoubt, type Table } from './table';
import { findFirstMonth, findTitlePeriod, listTitleDates, listTitles, getEarlierMonth } from './titles';

const WORKBOOK_DATE = /^(\d{4})-(\d{2})-(\d{2})$/;
/** Fewer dates can share their day of the month by chance. */
const MIN_MONTHLY_DATE_COUNT = 3;

/** A month's sheet can have only the day in its date column, and the month in its title. */
export function completeDaysOfMonth(table: Table): void {
  const columnIndex = table.mapping.date;
  const [month, otherMonth] = new Set(
    listTitles(table)
      .map(findTitlePeriod)
      .filter((period) => period?.includes('-')),
  );
  if (columnIndex === undefined || month === undefined || otherMonth !== undefined) return;
  table.dataRows = table.dataRows.map((row) => {
    const day = foldText(getInheritedCell(table, row, 'date'));
    return /^\d\d?$/.test(day) ? overrideCell(row, columnIndex, `${month}-${day.padStart(2, '0')}`) : row;
  });
}

/**
 * Decides the year of dates that have none: from the titles and headings, else from the column's other dates. Failing
 * both, it assumes the last twelve months and asks.
 */
export function decideYear(table: Table, order: DateOrder, today: IsoDate): void {
  const cells = listColumns(table, ...DATE_FIELDS).flatMap((columnIndex) => listDistinctCells(table, columnIndex));
  const isYearless = memoize(isDateWithoutYear);
  const example = cells.find(isYearless);
  if (example === undefined) return;

  const lastDate = listTitleDates(table, order).at(-1);
  const headings = table.captionRows.map((row) => row.cells.join(' '));
  const [titleMonth] = [...listTitles(table), ...headings].flatMap((title) => findFirstMonth(title) ?? []);
  const [columnDate] = cells.flatMap((cell) => parseDate(cell, order) ?? []);
  const statedMonth =
    (lastDate === undefined ? titleMonth : getEarlierMonth(lastDate, 10)) ??
    (columnDate === undefined ? undefined : getEarlierMonth(columnDate, 6));
  table.dateContext = { ...table.dateContext, firstMonth: statedMonth ?? getEarlierMonth(today, 11) };
  if (statedMonth !== undefined) return;

  const date = parseDate(example, order, table.dateContext) ?? parseInEitherOrder(example, table.dateContext) ?? today;
  const doubt: RowDoubt = { code: 'assumedYear', example: String(example), date };
  for (const row of table.dataRows) {
    if (isYearless(getInheritedCell(table, row, 'date'))) addDoubt(table, row, doubt);
  }
}

export function swapDayAndMonth(cell: Cell): string {
  return String(cell).replace(WORKBOOK_DATE, '$1-$3-$2');
}

/** Returns `row` itself if its date is text, or reads the same in both orders. */
export function swapRowDate(table: Table, row: SheetRow): SheetRow {
  const cell = getInheritedCell(table, row, 'date');
  const swapped = swapDayAndMonth(cell);
  return swapped === String(cell) ? row : overrideCell(row, table.mapping.date ?? -1, swapped);
}

/** Returns the sum of the distances between consecutive dates. */
function sumDateGaps(dates: IsoDate[]): number {
  return sumBy([...dates.keys()], (index) =>
    Math.abs(countDaysBetween(dates[index - 1] ?? dates[0] ?? '', dates[index] ?? '')),
  );
}

/**
 * Excel set to the other date order stores a typed 05/03/2026 as 3 May, and leaves 13/03/2026 as text. That has happened
 * if every stored date can be swapped, and swapping brings consecutive dates at least twice as close. Text dates of
 * one order prove it. Without them the owner is asked, since rent does fall on the 5th of each month.
 */
export function restoreSwappedDates(table: Table): void {
  if (table.mapping.date === undefined || table.sheet.delimiter !== null) return;
  const cells = listDistinctCells(table, table.mapping.date);
  const [order, ...otherOrders] = new Set(cells.flatMap((cell) => detectDateOrder(cell) ?? []));
  if (order === 'either' || otherOrders.length > 0) return;

  const stored = cells.flatMap((cell) => parseDate(cell, order ?? 'dayFirst') ?? []);
  const swapped = cells.flatMap((cell) => parseDate(swapDayAndMonth(cell), order ?? 'dayFirst') ?? []);
  if (swapped.length < stored.length || sumDateGaps(swapped) * 2 >= sumDateGaps(stored)) return;

  const changedRows = table.dataRows.filter((row) => swapRowDate(table, row) !== row);
  if (order !== undefined) {
    table.dataRows = table.dataRows.map((row) => swapRowDate(table, row));
    table.swappedDateRows = changedRows;
  } else if (stored.length >= MIN_MONTHLY_DATE_COUNT) {
    const date = stored.find((storedDate) => swapDayAndMonth(storedDate) !== storedDate) ?? '';
    const doubt: RowDoubt = { code: 'swappedDates', date, swappedDate: swapDayAndMonth(date) };
    for (const row of changedRows) addDoubt(table, row, doubt);
  }
}
