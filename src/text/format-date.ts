import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { countDaysBetween, getLocalDate, type IsoDate, type Timestamp } from '../domain/date';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "7 Jan 2027" */
export function formatDate(date: IsoDate): string {
  return format(parseISO(date), 'd MMM yyyy');
}

/** "7 Jan", with the year if it is not the current one. */
export function formatShortDate(date: IsoDate, today: IsoDate): string {
  return date.slice(0, 4) === today.slice(0, 4) ? format(parseISO(date), 'd MMM') : formatDate(date);
}

/** "Today", "Yesterday", "Tomorrow" or "7 Jan" */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatShortDate(date, today);
}

/** `formatRelativeDate` for use inside a sentence: "today" or "7 Jan". */
export function formatInlineDate(date: IsoDate, today: IsoDate): string {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)]?.toLowerCase() ?? formatShortDate(date, today);
}

/** "Thursday 7 January" */
export function formatWeekdayDate(date: IsoDate): string {
  return format(parseISO(date), 'EEEE d MMMM');
}

/** "January 2027" */
export function formatMonth(date: IsoDate): string {
  return format(parseISO(date), 'MMMM yyyy');
}

/** "5:10 am" */
export function formatTime(timestamp: Timestamp): string {
  return format(timestamp, 'h:mm aaa');
}

/** "Yesterday, 6:10 pm" */
export function formatDateTime(timestamp: Timestamp, today: IsoDate): string {
  return `${formatRelativeDate(getLocalDate(timestamp), today)}, ${formatTime(timestamp)}`;
}
