import type { ImportType } from '../books/import-tables';
import type { Currency } from '../domain/currency';
import type { Defaults } from '../importing/records/options';
import type { TotalCheck } from '../importing/records/total-check';
import type { FormatAssumption } from '../importing/table/column-formats';
import type { Layout } from '../importing/table/layout';
import { METHOD_LABELS, PLACE_LABELS } from './entries';
import { formatDate } from './format-date';
import { formatMoney } from './format-money';
import { formatCount } from './format-text';
import { getFieldColumnName, type RowMessage } from './import-problems';

const RECORD_NOUNS: Record<ImportType, string> = {
  customers: 'customer',
  sales: 'bill',
  payments: 'payment',
  expenses: 'expense',
};

export function formatRecordCount(count: number, sheetType: ImportType): string {
  return formatCount(count, RECORD_NOUNS[sheetType]);
}

export function describeAssumption(assumption: FormatAssumption, layout: Layout): RowMessage {
  const column = getFieldColumnName(layout, assumption.field);
  if (assumption.code === 'dateOrder') {
    const { order, example, date } = assumption;
    return {
      title: `Dates read ${order === 'dayFirst' ? 'day' : 'month'} first`,
      message: `${column}: ${example} is ${formatDate(date)}`,
    };
  }
  const { mark, example } = assumption;
  const [digits = '', separator = ''] = /\d+([.,])\d+/.exec(example) ?? [];
  const meaning = digits.replace(separator, separator === mark ? ' point ' : '');
  return {
    title: `Decimals read after the ${mark === '.' ? 'dot' : 'comma'}`,
    message: `${column}: ${example} is ${meaning}`,
  };
}

export const DEFAULT_LABELS: Record<keyof Defaults, string> = {
  method: 'Method',
  place: 'Collected in',
  paidBy: 'Paid by',
  unit: 'Unit',
  balanceDate: 'Balances as on',
};

export const DEFAULT_VALUE_LABELS = {
  ...METHOD_LABELS,
  ...PLACE_LABELS,
  bank: 'Bank',
  kg: 'Kg',
  crate: 'Crate',
  piece: 'Piece',
};

export function describeDefault(name: keyof Defaults, defaults: Defaults): RowMessage {
  const value = name === 'balanceDate' ? formatDate(defaults.balanceDate) : DEFAULT_VALUE_LABELS[defaults[name]];
  const message = name === 'balanceDate' ? 'The day on which the opening balances stood' : 'For rows that do not say';
  return { title: `${DEFAULT_LABELS[name]}: ${value}`, message };
}

export function describeTotalCheck({ sheetTotal, difference, isExplained }: TotalCheck, currency: Currency): string {
  if (difference === 0) return 'Agrees with the sheet’s own total row';
  const gap = `${formatMoney(Math.abs(difference), currency)} ${difference > 0 ? 'more' : 'less'}`;
  const advice = isExplained ? 'The rows with errors explain it.' : 'Check the sheet and its columns.';
  return `The sheet’s total row says ${formatMoney(sheetTotal, currency)}, which is ${gap} than the rows read. ${advice}`;
}

export const NOTICE_TEXT = {
  describeIgnoredColumns: (names: string[]): RowMessage => ({
    title: `${formatCount(names.length, 'column')} not used`,
    message: names.join(', '),
  }),
  describeCaptionRows: (count: number, rows: string): RowMessage => ({
    title: `${formatCount(count, 'row')} read as a heading or a balance`,
    message: rows,
  }),
  describeCategoryColumns: (names: string[]): RowMessage => ({
    title: `${formatCount(names.length, 'column')} read as categories`,
    message: names.join(', '),
  }),
  describeInheritedDates: (count: number, rows: string): RowMessage => ({
    title: `${formatCount(count, 'row')} given the date above`,
    message: rows,
  }),
  describeSwappedDates: (count: number, rows: string): RowMessage => ({
    title: `${formatCount(count, 'date')} put right`,
    message: `Excel had swapped the day and the month. ${rows}`,
  }),
  describeConfirmed: (count: number, dayCount: number): RowMessage => ({
    title: `${formatCount(count, 'payment')} marked cleared or reconciled`,
    message: `Cheques and transfers older than ${dayCount} days`,
  }),
  describeRounded: (count: number): RowMessage => ({
    title: `${formatCount(count, 'bill')} with a round off`,
    message: 'The sheet’s own total is kept',
  }),
  describeUpdated: (count: number): RowMessage => ({
    title: `${formatCount(count, 'customer')} you already have`,
    message: 'Only missing details and opening balances are added',
  }),
};
