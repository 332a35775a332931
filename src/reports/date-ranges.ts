import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';
import { addDays, countDaysBetween, type DateRange, type IsoDate, subtractMonths } from '../domain/date';
import type { CountryCode } from '../domain/phone-number';

export type PresetName = 'today' | 'thisMonth' | 'lastMonth' | 'financialYear' | 'lastFinancialYear';

/** `recent` is the default range of a statement, which depends on the customer. */
export type RangeName = PresetName | 'recent' | 'custom';

/** MM-DD. Every other country gets the calendar year. */
const FINANCIAL_YEAR_STARTS: Partial<Record<CountryCode, string>> = {
  IN: '04-01',
  LK: '04-01',
  NZ: '04-01',
  AU: '07-01',
  BD: '07-01',
  PK: '07-01',
};

export function getMonthStart(date: IsoDate): IsoDate {
  return `${date.slice(0, 7)}-01`;
}

function getFinancialYearStart(date: IsoDate, country: CountryCode): IsoDate {
  const monthAndDay = FINANCIAL_YEAR_STARTS[country] ?? '01-01';
  const year = Number(date.slice(0, 4));
  return `${date.slice(5) >= monthAndDay ? year : year - 1}-${monthAndDay}`;
}

/** No range ends after `today`, because aging is as of the last day. */
export function getPresetRanges(today: IsoDate, country: CountryCode): Record<PresetName, DateRange> {
  const lastMonthEnd = addDays(getMonthStart(today), -1);
  const yearStart = getFinancialYearStart(today, country);
  const lastYearEnd = addDays(yearStart, -1);
  return {
    today: { from: today, to: today },
    thisMonth: { from: getMonthStart(today), to: today },
    lastMonth: { from: getMonthStart(lastMonthEnd), to: lastMonthEnd },
    financialYear: { from: yearStart, to: today },
    lastFinancialYear: { from: getFinancialYearStart(lastYearEnd, country), to: lastYearEnd },
  };
}

/** The last day of a month maps to the last day of the earlier month, so that a whole month stays whole. */
function shiftBackByMonths({ from, to }: DateRange, monthCount: number): DateRange {
  const nextDate = addDays(to, 1);
  const isMonthEnd = nextDate === getMonthStart(nextDate);
  return {
    from: subtractMonths(from, monthCount),
    to: isMonthEnd ? addDays(subtractMonths(nextDate, monthCount), -1) : subtractMonths(to, monthCount),
  };
}

function getPrecedingDays({ from, to }: DateRange): DateRange {
  return { from: addDays(from, -countDaysBetween(from, to) - 1), to: addDays(from, -1) };
}

/** Returns the same days of the period before. The dates alone do not tell a month from a year that has just begun. */
export function getPreviousRange(name: PresetName | 'custom', range: DateRange): DateRange {
  switch (name) {
    case 'today':
      return getPrecedingDays(range);
    case 'thisMonth':
    case 'lastMonth':
      return shiftBackByMonths(range, 1);
    case 'financialYear':
    case 'lastFinancialYear':
      return shiftBackByMonths(range, 12);
    case 'custom':
      return range.from === getMonthStart(range.from)
        ? shiftBackByMonths(range, differenceInCalendarMonths(parseISO(range.to), parseISO(range.from)) + 1)
        : getPrecedingDays(range);
  }
}
