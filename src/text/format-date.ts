import { countDaysBetween, type DateRange, getLocalDate, type IsoDate, type Timestamp } from '../domain/date';
import type { Translator } from './translator';

const MONTHS = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
] as const;
export const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'] as const;
const RELATIVE_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

function splitDate(date: IsoDate): { day: string; month: (typeof MONTHS)[number]; year: string } {
  const month = MONTHS[Number(date.slice(5, 7)) - 1];
  if (month === undefined) throw new RangeError(`date must be YYYY-MM-DD, received "${date}"`);
  return { day: String(Number(date.slice(8))), month, year: date.slice(0, 4) };
}

function isInSameYear(first: IsoDate, second: IsoDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

/** "7 Jan 2027" */
export function formatDate(t: Translator, date: IsoDate): string {
  const { day, month, year } = splitDate(date);
  return t('date.full', { day, month: t(`date.shortMonths.${month}`), year });
}

/** "7 Jan", with the year if it is not the current one. */
export function formatShortDate(t: Translator, date: IsoDate, today: IsoDate): string {
  if (!isInSameYear(date, today)) return formatDate(t, date);
  const { day, month } = splitDate(date);
  return t('date.short', { day, month: t(`date.shortMonths.${month}`) });
}

/** "Today", "Yesterday", "Tomorrow" or "7 Jan" */
export function formatRelativeDate(t: Translator, date: IsoDate, today: IsoDate): string {
  const relativeDay = RELATIVE_DAYS[countDaysBetween(today, date) + 1];
  return relativeDay === undefined ? formatShortDate(t, date, today) : t(`date.relative.${relativeDay}`);
}

/** `formatRelativeDate` for use inside a sentence: "today" or "7 Jan". */
export function formatInlineDate(t: Translator, date: IsoDate, today: IsoDate): string {
  const relativeDay = RELATIVE_DAYS[countDaysBetween(today, date) + 1];
  return relativeDay === undefined ? formatShortDate(t, date, today) : t(`date.inline.${relativeDay}`);
}

/** "Thursday 7 January", with the year if it is not that of `today`. */
export function formatWeekdayDate(t: Translator, date: IsoDate, today = date): string {
  const { day, month, year } = splitDate(date);
  const weekday = WEEKDAYS[new Date(date).getUTCDay() - 1] ?? 'sunday';
  const values = { weekday: t(`date.weekdays.${weekday}`), day, month: t(`date.months.${month}`) };
  return isInSameYear(date, today) ? t('date.weekday', values) : t('date.weekdayWithYear', { ...values, year });
}

/** "January 2027" */
export function formatMonth(t: Translator, date: IsoDate): string {
  const { month, year } = splitDate(date);
  return t('date.monthOfYear', { month: t(`date.months.${month}`), year });
}

/** "7", "Jan" or "2027" */
export function formatDatePart(t: Translator, date: IsoDate, part: 'day' | 'month' | 'year'): string {
  const parts = splitDate(date);
  return part === 'month' ? t(`date.shortMonths.${parts.month}`) : parts[part];
}

/** "1 Mar 2026 to 31 Mar 2026", or one date for a single day. */
export function formatDateRange(t: Translator, { from, to }: DateRange): string {
  return from === to ? formatDate(t, to) : t('date.range', { from: formatDate(t, from), to: formatDate(t, to) });
}

/** "5:10 am" */
export function formatTime(t: Translator, timestamp: Timestamp): string {
  const time = new Date(timestamp);
  const values = {
    hour: String(((time.getHours() + 11) % 12) + 1),
    minute: String(time.getMinutes()).padStart(2, '0'),
  };
  return t(time.getHours() < 12 ? 'date.times.am' : 'date.times.pm', values);
}

/** "Yesterday, 6:10 pm" */
export function formatDateTime(t: Translator, timestamp: Timestamp, today: IsoDate): string {
  return t('date.withTime', {
    date: formatRelativeDate(t, getLocalDate(timestamp), today),
    time: formatTime(t, timestamp),
  });
}

/** `formatDateTime` for use inside a sentence: "yesterday, 6:10 pm". */
export function formatInlineDateTime(t: Translator, timestamp: Timestamp, today: IsoDate): string {
  return t('date.withTime', {
    date: formatInlineDate(t, getLocalDate(timestamp), today),
    time: formatTime(t, timestamp),
  });
}
