import type { Business } from '../../domain/business';
import type { IsoDate } from '../../domain/date';
import type { CollectionPlace, PaymentMethod } from '../../domain/entry';
import type { Unit } from '../../domain/quantity';
import { getCountryDateOrder } from '../cells/dates';
import type { ColumnFormats, Layout } from '../table/layout';
import { listTitleDates } from '../table/titles';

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

export function suggestOptions(layout: Layout, business: Business, defaultBalanceDate: IsoDate): ReadOptions {
  return {
    method: 'cash',
    place: 'office',
    paidBy: 'cash',
    unit: business.units[0] ?? 'kg',
    balanceDate: listTitleDates(layout, getCountryDateOrder(business.country)).at(-1) ?? defaultBalanceDate,
    dateOrders: {},
    decimalMarks: {},
    ...layout.choices.formats,
  };
}
