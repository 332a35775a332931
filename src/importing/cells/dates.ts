import { addDays, type IsoDate, isValidDate } from '../../domain/date';
import type { CountryCode } from '../../domain/phone-number';
import type { Cell } from '../sheet';
import { foldText } from './text';
import { findMonthNumber, splitWords } from './words';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTH_FIRST_COUNTRIES: CountryCode[] = ['US', 'PH', 'PR', 'GU', 'AS', 'VI', 'MP', 'FM', 'MH', 'PW'];
const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
const MAX_SERIAL = 80_000;
const MAX_TEXT_LENGTH = 60;
/** Stands in where only the form of a date without a year matters. A leap year has every day. */
const ANY_FIRST_MONTH = '2000-01';

const TIME_OF_DAY = /(?:t|,? (?:at )?)\d{1,2}(?::\d{2}.*|(?:\.\d{2}){0,2} ?[ap]m)$/;
const DOTTED_TIME_OF_DAY = /([./-]\d+) \d{1,2}(?:\.\d{2}){1,2}$/;
const WEEKDAY = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th)\b(?: of)?/;
const PLAIN_DATE = /^\d+([-/]\d+){1,2}$/;
const ISO_DATE = /^\d{4}-\d{2}-\d{2}$/;
const DATE_PART = /\d+|[a-z]+|[\u0900-\u0d7f\u200c\u200d]+/g;
const SERIAL_TEXT = /^(\d{2})[., ]?(\d{3})(?:[.,]\d+)?$/;

export function getCountryDateOrder(country: CountryCode): DateOrder {
  return MONTH_FIRST_COUNTRIES.includes(country) ? 'monthFirst' : 'dayFirst';
}

function getMonthDigits(monthText: string): string {
  return (isDigits(monthText) ? monthText : String(findMonthNumber(splitWords(monthText).join()))).padStart(2, '0');
}

function isDigits(text: string): boolean {
  return /^\d/.test(text);
}

function buildDate(yearText: string, monthText: string, dayText: string): IsoDate | null {
  const century = Number(yearText) < MIN_YEAR % 100 ? '20' : '19';
  const year = Number(yearText.length === 2 ? century + yearText : yearText);
  const date = `${year}-${getMonthDigits(monthText)}-${dayText.padStart(2, '0')}`;
  return year >= MIN_YEAR && year <= MAX_YEAR && isValidDate(date) ? date : null;
}

/** Converts a spreadsheet's day count, dropping the time of day. Returns null outside the supported years. */
export function convertSerialDate(serial: number, isDate1904: boolean): IsoDate | null {
  if (!(serial > 0 && serial < MAX_SERIAL)) return null;
  // The epsilon keeps a computed midnight such as 46085.99999999999 on the day that the spreadsheet shows.
  const date = addDays(isDate1904 ? '1904-01-01' : '1899-12-30', Math.floor(serial + 1e-8));
  return date >= String(MIN_YEAR) ? date : null;
}

function splitDateText(text: string): string[] {
  if (PLAIN_DATE.test(text)) return text.split(/[-/]/);
  const parts = text
    .replace(TIME_OF_DAY, '')
    .replace(DOTTED_TIME_OF_DAY, '$1')
    .replace(WEEKDAY, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(/^((?:19|20)\d{2})(0\d|1[0-2])(\d{2})$/, '$1-$2-$3')
    .replace(/^(\d{2})(\d{2})(\d{4})$/, '$1-$2-$3')
    .match(DATE_PART);
  // A word in an Indian script that is no month is a weekday or a label.
  return parts?.filter((part) => /^\w/.test(part) || isDigits(getMonthDigits(part))) ?? [];
}

export interface DateContext {
  isDate1904?: boolean;
  /** YYYY-MM. A date without a year falls in the twelve months from this one, and is no date if this is not given. */
  firstMonth?: string;
}

/** Returns null unless `cell` is a real date. `order` applies only where day and month are digits. */
export function parseDate(cell: Cell, order: DateOrder, context: DateContext = {}): IsoDate | null {
  // Every date of a workbook has this form.
  if (typeof cell === 'string' && ISO_DATE.test(cell))
    return buildDate(cell.slice(0, 4), cell.slice(5, 7), cell.slice(8));
  const { isDate1904 = false, firstMonth } = context;
  if (String(cell).length > MAX_TEXT_LENGTH) return null;
  const text = foldText(cell);
  if (SERIAL_TEXT.test(text)) return convertSerialDate(Number(text.replace(SERIAL_TEXT, '$1$2')), isDate1904);

  const [first = '', second = '', year, ...surplus] = splitDateText(text);
  if (second === '' || surplus.length > 0) return null;
  if (/^\d{4}$/.test(first)) return buildDate(first, second, year ?? '');
  const isMonthFirst = !isDigits(first) || (order === 'monthFirst' && isDigits(second));
  const [month, day] = isMonthFirst ? [first, second] : [second, first];
  if (year !== undefined) return buildDate(year, month, day);

  // As a number, 14.10 has lost the zero that tells October from January.
  if (firstMonth === undefined || typeof cell === 'number' || /\d[,:+*]\d/.test(text)) return null;
  const isNextYear = getMonthDigits(month) < firstMonth.slice(5);
  return buildDate(String(Number(firstMonth.slice(0, 4)) + (isNextYear ? 1 : 0)), month, day);
}

export function parseInEitherOrder(cell: Cell, context: DateContext): IsoDate | null {
  return parseDate(cell, 'dayFirst', context) ?? parseDate(cell, 'monthFirst', context);
}

/** Whether `cell` would be read in a column of dates. */
export function isDateCell(cell: Cell): boolean {
  return parseInEitherOrder(cell, { firstMonth: ANY_FIRST_MONTH }) !== null;
}

/** Whether `cell` is a date in any column. A serial number or "14.12" could as well be an amount. */
export function isWrittenDate(cell: Cell): boolean {
  return /\d/.test(foldText(cell)) && !/^[\d, ]+(\.\d+)?$|^[\d.]+,\d+$/.test(foldText(cell)) && isDateCell(cell);
}

export function isDateWithoutYear(cell: Cell): boolean {
  return parseInEitherOrder(cell, {}) === null && isDateCell(cell);
}

/** Returns the order that `cell` proves, 'either' if the orders give two dates, or null if the order is irrelevant. */
export function detectDateOrder(cell: Cell): DateOrder | 'either' | null {
  const dayFirst = parseDate(cell, 'dayFirst', { firstMonth: ANY_FIRST_MONTH });
  const monthFirst = parseDate(cell, 'monthFirst', { firstMonth: ANY_FIRST_MONTH });
  if (dayFirst === monthFirst) return null;
  if (dayFirst === null) return 'monthFirst';
  return monthFirst === null ? 'dayFirst' : 'either';
}
