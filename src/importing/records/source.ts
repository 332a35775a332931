import type { Business } from '../../domain/business';
import { getCurrency } from '../../domain/currency';
import { type IsoDate, requirePastOrToday } from '../../domain/date';
import { memoize } from '../../lib/memoize';
import { processInBatches, type ProgressListener } from '../../lib/progress';
import { getCountryDateOrder } from '../cells/dates';
import type { SheetRow } from '../sheet';
import { decideColumnFormats, type FormatAssumption } from '../table/column-formats';
import { createDateReader, type TypedTable } from '../table/columns';
import { completeDaysOfMonth, decideYear, restoreSwappedDates } from '../table/date-repairs';
import { inheritAreas, inheritCustomers, inheritDates } from '../table/inherited-cells';
import type { Layout } from '../table/layout';
import { createShiftCheck } from '../table/row-checks';
import { convertToRowError, requireValue, type RowError } from '../table/row-error';
import { createTable } from '../table/table';
import type { Defaults, ReadOptions } from './options';

export interface ReadSettings {
  business: Business;
  today: IsoDate;
  options: ReadOptions;
  countRecords?: (recordCount: number) => void;
}

/** The input of the record parsers. */
export interface Source extends TypedTable, Omit<ReadSettings, 'business'> {
  assumptions: FormatAssumption[];
  /** Filled by `applyDefault`, so that the preview shows only the defaults that matter. */
  usedDefaults: Set<keyof Defaults>;
}

export interface ParseResult<Value> {
  records: Value[];
  errors: RowError[];
}

export async function createSource(
  layout: Layout,
  { business, today, options, countRecords }: ReadSettings,
  onProgress?: ProgressListener,
): Promise<Source> {
  const { sheet, sheetType, headerIndex } = layout;
  const { table, appendRows } = createTable(layout);
  await processInBatches(sheet.rows.slice(headerIndex + 1), appendRows, onProgress);

  const dateOrder = getCountryDateOrder(business.country);
  if (sheetType === 'customers') inheritAreas(table);
  else if (sheetType !== 'bank') inheritDates(table, dateOrder);
  if (sheetType === 'sales' || sheetType === 'payments') inheritCustomers(table, business.name);
  completeDaysOfMonth(table);
  decideYear(table, dateOrder, today);
  restoreSwappedDates(table);

  const locale = { country: business.country, currency: getCurrency(business.currencyCode) };
  const formats = decideColumnFormats(table, options, locale);
  return { ...table, ...locale, ...formats, today, options, countRecords, usedDefaults: new Set() };
}

export function applyDefault<Name extends keyof Defaults>(source: Source, name: Name): Defaults[Name] {
  source.usedDefaults.add(name);
  return source.options[name];
}

/** Returns a reader of the date column that rejects blank and future dates. */
export function createEntryDateReader(source: Source): (row: SheetRow) => IsoDate {
  const readDate = createDateReader(source, 'date');
  const validateDate = memoize((date: IsoDate) => requirePastOrToday(date, source.today));
  return (row) => validateDate(requireValue(readDate(row), 'date'));
}

/** Parses each data row on its own. `parseRow` returns the records that a row holds, which may be none. */
export async function parseRows<Value>(
  source: Source,
  parseRow: (row: SheetRow) => Value[],
  onProgress?: ProgressListener,
): Promise<ParseResult<Value>> {
  const result: ParseResult<Value> = { records: [], errors: [] };
  const requireUnshifted = createShiftCheck(source);
  function appendRow(row: SheetRow): void {
    try {
      requireUnshifted(row);
      result.records.push(...parseRow(row));
    } catch (error) {
      result.errors.push(convertToRowError(error, row));
    }
  }
  await processInBatches(source.dataRows, (rows) => rows.forEach(appendRow), onProgress);
  return result;
}
