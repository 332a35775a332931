import type { IsoDate } from '../../domain/date';
import { detectDateOrder, parseDate } from '../cells/dates';
import { type Cell, getMergedCell, replaceCell } from '../sheet';
import type { Table } from './table';

const WORKBOOK_DATE = /^(\d{4})-(\d{2})-(\d{2})$/;

function isWorkbookDate(cell: Cell): boolean {
  return WORKBOOK_DATE.test(String(cell));
}

function swapDayAndMonth(cell: Cell): Cell {
  return isWorkbookDate(cell) ? String(cell).replace(WORKBOOK_DATE, '$1-$3-$2') : cell;
}

/** Returns the sum of the distances between consecutive dates. */
function sumDateGaps(dates: IsoDate[]): number {
  const times = dates.map((date) => Date.parse(date));
  return times.reduce((sum, time, index) => sum + Math.abs(time - (times[index - 1] ?? time)), 0);
}

function isSorted(dates: IsoDate[]): boolean {
  const ascending = [...dates].sort();
  return [ascending.join(), ascending.reverse().join()].includes(dates.join());
}

/**
 * Excel set to the other date order stores a typed 05/03/2026 as 3 May, and leaves 13/03/2026 as text. This restores
 * such dates if every text date proves one order, every stored date can be swapped, the column as stored is out of
 * order, and swapping brings consecutive dates at least twice as close.
 */
export function restoreSwappedDates(table: Table): Table {
  const dateIndex = table.mapping.date;
  if (dateIndex === undefined || table.sheet.delimiter !== null) return table;
  const cells = [...new Set(table.dataRows.map((row) => getMergedCell(row, dateIndex)))];
  const [order, ...otherOrders] = new Set(cells.flatMap((cell) => detectDateOrder(cell) ?? []));
  if (order === undefined || order === 'either' || otherOrders.length > 0) return table;

  const stored = cells.flatMap((cell) => parseDate(cell, order) ?? []);
  const swapped = cells.flatMap((cell) => parseDate(swapDayAndMonth(cell), order) ?? []);
  if (swapped.length < stored.length || isSorted(stored) || sumDateGaps(swapped) * 2 > sumDateGaps(stored)) {
    return table;
  }

  const dataRows = table.dataRows.map((row) => {
    const cell = getMergedCell(row, dateIndex);
    return swapDayAndMonth(cell) === cell ? row : replaceCell(row, dateIndex, swapDayAndMonth(cell));
  });
  return { ...table, dataRows, swappedDateRows: dataRows.filter((row, index) => row !== table.dataRows[index]) };
}
