import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import { RuleError } from './violation';

/** A calendar date as YYYY-MM-DD, with no time zone. String order is date order. */
export type IsoDate = string;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** Both ends are inclusive. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export const MS_PER_DAY = 86_400_000;

/** Returns the calendar date of `timestamp` in the device's time zone. */
export function getLocalDate(timestamp: Timestamp | Date): IsoDate {
  return formatISO(timestamp, { representation: 'date' });
}

// Date.parse reads YYYY-MM-DD as UTC midnight, so daylight saving cannot affect the arithmetic below.
export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** A day that the earlier month lacks becomes its last day. */
export function subtractMonths(date: IsoDate, monthCount: number): IsoDate {
  return getLocalDate(subMonths(parseISO(date), monthCount));
}

export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second;
}

/** Spares most dates the far slower calendar check. */
const DAY_OF_EVERY_MONTH = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])$/;

export function isValidDate(text: string): boolean {
  if (DAY_OF_EVERY_MONTH.test(text)) return true;
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;
}

export function requireValidDate(date: string, field: string): IsoDate {
  if (!isValidDate(date)) throw new RuleError({ code: 'invalidDate' }, field);
  return date;
}

export function requirePastOrToday(date: string, today: IsoDate, field = 'date'): IsoDate {
  if (requireValidDate(date, field) > today) throw new RuleError({ code: 'futureDate' }, field);
  return date;
}

export function requireOnOrAfter(date: IsoDate, minDate: IsoDate, field = 'date'): IsoDate {
  if (date < minDate) throw new RuleError({ code: 'dateTooEarly', minDate }, field);
  return date;
}
