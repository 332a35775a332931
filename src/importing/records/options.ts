import type { Business } from '../../domain/business';
import type { IsoDate } from '../../domain/date';
import type { CollectionPlace, PaymentMethod } from '../../domain/entry';
import type { Unit } from '../../domain/quantity';
import { getCountryDateOrder, parseDate } from '../cells/dates';
import type { ColumnFormats, Layout } from '../table/layout';

/** Values for what a row does not state, chosen once for the file. */
export interface Defaults {
  method: PaymentMethod;
  place: CollectionPlace;
  paidBy: 'cash' | 'bank';
  unit: Unit;
  /** The date on which opening balances stood. */
  balanceDate: IsoDate;
}

/** What the owner can change in the preview. The formats here override the detected ones. */
export type ReadOptions = Defaults & ColumnFormats;

const TITLE_DATE = /\b(?:as (?:on|of|at)|up ?to|to|till|dated?)\W+(\w{1,9}[ ./-]+\w{1,9}[ ,./-]+\d{2,4})\b/i;

/** Finds the date in a title or header such as "Party list as on 01/03/2026". */
function findTitleDate({ sheet, headerIndex }: Layout, { country }: Business): IsoDate | null {
  const titleCells = sheet.rows.slice(0, headerIndex + 1).flatMap((row) => row.cells);
  const text = TITLE_DATE.exec(titleCells.join(' '))?.[1] ?? '';
  return parseDate(text, getCountryDateOrder(country)) ?? parseDate(text, 'dayFirst') ?? parseDate(text, 'monthFirst');
}

export function suggestOptions(layout: Layout, business: Business, defaultBalanceDate: IsoDate): ReadOptions {
  return {
    method: 'cash',
    place: 'office',
    paidBy: 'cash',
    unit: business.units[0] ?? 'kg',
    balanceDate: findTitleDate(layout, business) ?? defaultBalanceDate,
    dateOrders: {},
    decimalMarks: {},
    ...layout.savedFormats,
  };
}
