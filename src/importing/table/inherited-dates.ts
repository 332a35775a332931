import { isDateCell } from '../cells/dates';
import type { Field } from '../headers/headers';
import { type Cell, getMergedCell, isFilled, replaceCell, type SheetRow } from '../sheet';
import { getCell, type Table } from './table';

/** A row that lacks one of these, unlike the dated row above it, is a detail of that entry and no entry itself. */
const ENTRY_FIELDS: Field[] = ['customer', 'category', 'billNumber', 'voucherType'];
/** A single blank date is more likely an omission than the sheet's convention. */
const MIN_UNDATED_ROW_COUNT = 2;

/** Returns the date of a row that holds nothing else, such as "Date: 15/03/2026"; otherwise null. */
function getHeadingDate({ cells }: SheetRow): Cell | null {
  const [cell, ...others] = cells.filter(isFilled);
  if (others.length > 0) return null;
  const text = String(cell).replace(/^(dated?|dt)\W+/i, '');
  // A lone number is an amount, although it could be a date's serial number.
  return Number.isNaN(Number(text.replaceAll(',', ''))) && isDateCell(text) ? text : null;
}

function isEntryLike(table: Table, row: SheetRow, datedRow: SheetRow): boolean {
  const hasField = (field: Field): boolean => isFilled(getCell(table, row, field));
  // Without bill numbers, every item is an entry.
  if (hasField('item') && !('billNumber' in table.mapping)) return true;
  return (
    ENTRY_FIELDS.some(hasField) &&
    ENTRY_FIELDS.every((field) => hasField(field) || !isFilled(getCell(table, datedRow, field)))
  );
}

/**
 * In a day book that writes each date once, on the day's first entry or as a heading, gives that date to the entries
 * below it, up to the next total or caption. A sheet that repeats a date keeps its blank dates, which become errors.
 */
export function inheritDates(table: Table): Table {
  const { sheet, sheetType, headerIndex, mapping } = table;
  const dateIndex = mapping.date;
  if (dateIndex === undefined || sheetType === 'bank' || sheetType === 'customers') return table;
  const getDate = (row: SheetRow): Cell => getMergedCell(row, dateIndex);
  if (table.dataRows.every((row) => isFilled(getDate(row)))) return table;

  const dataRowsByNumber = new Map(table.dataRows.map((row) => [row.rowNumber, row]));
  const boundaryNumbers = new Set([...table.totalRows, ...table.captionRows].map((row) => row.rowNumber));
  const dataRows: SheetRow[] = [];
  const inheritedDateRows: SheetRow[] = [];
  let day: { date: Cell; firstRow: SheetRow } | null = null;
  let hasHeadings = false;

  for (const sheetRow of sheet.rows.slice(headerIndex + 1)) {
    const row = dataRowsByNumber.get(sheetRow.rowNumber);
    const headingDate = getHeadingDate(sheetRow);
    if (headingDate !== null) {
      day = { date: headingDate, firstRow: sheetRow };
      hasHeadings = true;
    } else if (!row) {
      if (!boundaryNumbers.has(sheetRow.rowNumber)) continue;
      day = isDateCell(getDate(sheetRow)) ? { date: getDate(sheetRow), firstRow: sheetRow } : null;
    } else if (isFilled(getDate(row))) {
      if (day?.date === getDate(row) && !boundaryNumbers.has(day.firstRow.rowNumber)) return table;
      day = { date: getDate(row), firstRow: row };
      dataRows.push(row);
    } else if (day && isEntryLike(table, row, day.firstRow)) {
      dataRows.push(replaceCell(row, dateIndex, day.date));
      inheritedDateRows.push(row);
    } else {
      dataRows.push(row);
    }
  }
  const isConvention = inheritedDateRows.length >= (hasHeadings ? 1 : MIN_UNDATED_ROW_COUNT);
  return isConvention ? { ...table, dataRows, inheritedDateRows } : table;
}
