import { addDays, type DateRange, type IsoDate } from '../domain/date';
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
