import { addDays, type IsoDate, isValidDate } from '../../domain/date';
import type { CountryCode } from '../../domain/phone-number';
import type { Cell } from '../sheet';
import { foldText } from './text';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTH_FIRST_COUNTRIES: CountryCode[] = ['US', 'PH', 'PR', 'GU', 'AS', 'VI', 'MP', 'FM', 'MH', 'PW'];
const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');
const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
const MAX_SERIAL = 80_000;
const MAX_TEXT_LENGTH = 60;

const TIME_OF_DAY = /(?:t|,? (?:at )?)\d{1,2}(?::\d{2}.*|(?:\.\d{2}){0,2} ?[ap]m)$/;
const DOTTED_TIME_OF_DAY = /([./-]\d+) \d{1,2}(?:\.\d{2}){1,2}$/;
const WEEKDAY = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th)\b(?: of)?/;
const SERIAL_TEXT = /^(\d{2})[., ]?(\d{3})(?:[.,]\d+)?$/;

export function getCountryDateOrder(country: CountryCode): DateOrder {
  return MONTH_FIRST_COUNTRIES.includes(country) ? 'monthFirst' : 'dayFirst';
}

function buildDate(yearText: string, monthText: string, dayText: string): IsoDate | null {
  const century = Number(yearText) < MIN_YEAR % 100 ? '20' : '19';
  const year = Number(yearText.length === 2 ? century + yearText : yearText);
  const monthIndex = monthText.length < 3 ? -1 : MONTH_NAMES.findIndex((name) => name.startsWith(monthText));
  const month = monthIndex < 0 ? monthText : String(monthIndex + 1);
  const date = `${year}-${month.padStart(2, '0')}-${dayText.padStart(2, '0')}`;
  return year >= MIN_YEAR && year <= MAX_YEAR && isValidDate(date) ? date : null;
}

/** Converts a spreadsheet's day count, dropping the time of day. Returns null outside the supported years. */
export function convertSerialDate(serial: number, isDate1904: boolean): IsoDate | null {
  if (!(serial > 0 && serial < MAX_SERIAL)) return null;
  // The epsilon keeps a computed midnight such as 46085.99999999999 on the day that the spreadsheet shows.
  const date = addDays(isDate1904 ? '1904-01-01' : '1899-12-30', Math.floor(serial + 1e-8));
  return date >= String(MIN_YEAR) ? date : null;
}

/** Returns null unless `cell` is a real date with a year. `order` applies only where day and month are digits. */
export function parseDate(cell: Cell, order: DateOrder, isDate1904 = false): IsoDate | null {
  if (String(cell).length > MAX_TEXT_LENGTH) return null;
  const text = foldText(cell);
  if (SERIAL_TEXT.test(text)) return convertSerialDate(Number(text.replace(SERIAL_TEXT, '$1$2')), isDate1904);

  const parts = text
    .replace(TIME_OF_DAY, '')
    .replace(DOTTED_TIME_OF_DAY, '$1')
    .replace(WEEKDAY, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(/^((?:19|20)\d{2})(0\d|1[0-2])(\d{2})$/, '$1-$2-$3')
    .replace(/^(\d{2})(\d{2})(\d{4})$/, '$1-$2-$3')
    .match(/\d+|[a-z]+/g);
  if (parts?.length !== 3) return null;
  const [first, second = '', third = ''] = parts;
  if (/^\d{4}$/.test(first)) return buildDate(first, second, third);
  const isMonthFirst = /^[a-z]/.test(first) || (order === 'monthFirst' && /^\d/.test(second));
  return isMonthFirst ? buildDate(third, first, second) : buildDate(third, second, first);
}

/** Whether `cell` is a date in either order. */
export function isDateCell(cell: Cell): boolean {
  return (parseDate(cell, 'dayFirst') ?? parseDate(cell, 'monthFirst')) !== null;
}

/** Returns the order that `cell` proves, 'either' if the orders give two dates, or null if the order is irrelevant. */
export function detectDateOrder(cell: Cell): DateOrder | 'either' | null {
  const dayFirst = parseDate(cell, 'dayFirst');
  const monthFirst = parseDate(cell, 'monthFirst');
  if (dayFirst === monthFirst) return null;
  if (dayFirst === null) return 'monthFirst';
  return monthFirst === null ? 'dayFirst' : 'either';
}
