import type { ImportType } from '../../books/import-tables';
import type { Currency } from '../../domain/currency';
import { formatDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import type { Translator } from '../../text/translator';
import type { ImportPlan } from '../plan/plan-import';
import { isSkipping } from '../plan/questions';
import type { Defaults } from '../records/options';
import { CONFIRMED_AFTER_DAYS } from '../records/payments';
import type { TotalCheck } from '../records/total-check';
import type { SheetRow } from '../sheet';
import type { FormatAssumption } from '../table/column-formats';
import { type Layout, listUsedColumns } from '../table/layout';
import { listCategoryColumns, listExtraTransferColumns } from '../table/part-columns';
import type { Table } from '../table/table';
import { getColumnName } from './columns';
import { describeRowError, describeRows, getFieldColumnName, type RowMessage } from './problems';
import { describeQuestion } from './questions';

export function formatRecordCount(t: Translator, count: number, sheetType: ImportType): string {
  return t(`recordCounts.${sheetType}`, { count });
}

export function describeAssumption(t: Translator, assumption: FormatAssumption, layout: Layout): RowMessage {
  const column = getFieldColumnName(t, layout, assumption.field);
  if (assumption.code === 'dateOrder') {
    const { order, example, date } = assumption;
    return {
      title: t(`importNotices.${order}`),
      message: t('importNotices.example', { column, example, meaning: formatDate(t, date) }),
    };
  }
  const { mark, example } = assumption;
  const [, whole = '', separator, fraction = ''] = /(\d+)([.,])(\d+)/.exec(example) ?? [];
  return {
    title: t(mark === '.' ? 'importNotices.decimalDot' : 'importNotices.decimalComma'),
    message:
      separator === mark
        ? t('importNotices.decimalExample', { column, example, whole, fraction })
        : t('importNotices.example', { column, example, meaning: whole + fraction }),
  };
}

export function describeDefault(t: Translator, name: keyof Defaults, defaults: Defaults): RowMessage {
  const value =
    name === 'balanceDate' ? formatDate(t, defaults.balanceDate) : t(`importDefaults.values.${defaults[name]}`);
  const message = t(name === 'balanceDate' ? 'importDefaults.balanceDateHint' : 'importDefaults.hint');
  return { title: t('common.labelledValue', { label: t(`importDefaults.names.${name}`), value }), message };
}

export function describeTotalCheck(
  t: Translator,
  { sheetTotal, difference, isExplained }: TotalCheck,
  currency: Currency,
): string {
  if (difference === 0) return t('importNotices.totalAgrees');
  const values = { total: formatMoney(sheetTotal, currency), difference: formatMoney(Math.abs(difference), currency) };
  const finding = t(difference > 0 ? 'importNotices.totalIsMore' : 'importNotices.totalIsLess', values);
  return `${finding} ${t(isExplained ? 'importNotices.totalExplained' : 'importNotices.totalUnexplained')}`;
}

/** Says which parts of the sheet were not read. */
export function listTableNotices(t: Translator, table: Table): RowMessage[] {
  const { headers, mapping, captionRows, inheritedDateRows, swappedDateRows } = table;
  const categoryColumns = listCategoryColumns(table);
  const usedColumns = [...Object.values(mapping), ...categoryColumns, ...listExtraTransferColumns(table)];
  const getName = (columnIndex: number): string => getColumnName(t, headers, columnIndex);
  const ignoredNames = listUsedColumns(table)
    .filter((columnIndex) => !usedColumns.includes(columnIndex))
    .map(getName);
  return [
    ignoredNames.length > 0 && {
      title: t('importNotices.ignoredColumns', { count: ignoredNames.length }),
      message: ignoredNames.join(', '),
    },
    captionRows.length > 0 && {
      title: t('importNotices.captionRows', { count: captionRows.length }),
      message: describeRows(t, captionRows),
    },
    categoryColumns.length > 0 && {
      title: t('importNotices.categoryColumns', { count: categoryColumns.length }),
      message: categoryColumns.map(getName).join(', '),
    },
    inheritedDateRows.length > 0 && {
      title: t('importNotices.inheritedDates', { count: inheritedDateRows.length }),
      message: describeRows(t, inheritedDateRows),
    },
    swappedDateRows.length > 0 && {
      title: t('importNotices.swappedDates', { count: swappedDateRows.length }),
      message: t('importNotices.swappedDatesMessage', { rows: describeRows(t, swappedDateRows) }),
    },
  ].filter((notice) => notice !== false);
}

/** Says what the import does to the accepted records beyond copying them. */
export function listPlanNotices(t: Translator, { accepted }: ImportPlan): RowMessage[] {
  const confirmed = accepted.filter(({ record }) => record.kind === 'payment' && record.confirmedOn !== null);
  const rounded = accepted.filter(({ record }) => record.kind === 'sale' && record.bill.roundOff !== 0);
  const updated = accepted.filter(({ record, customer }) => record.kind === 'customer' && (customer?.id ?? 0) > 0);
  return [
    confirmed.length > 0 && {
      title: t('importNotices.confirmed', { count: confirmed.length }),
      message: t('importNotices.confirmedMessage', { count: CONFIRMED_AFTER_DAYS }),
    },
    rounded.length > 0 && {
      title: t('importNotices.rounded', { count: rounded.length }),
      message: t('importNotices.roundedMessage'),
    },
    updated.length > 0 && {
      title: t('importNotices.updated', { count: updated.length }),
      message: t('importNotices.updatedMessage'),
    },
  ].filter((notice) => notice !== false);
}

/** Returns every group of rows that an error or a question leaves out, with the reason. */
export function listSkippedRows(
  t: Translator,
  { reading: { source }, errors, questions }: ImportPlan,
): (RowMessage & { rows: SheetRow[] })[] {
  return [
    ...errors.map((error) => ({ ...describeRowError(t, error, source), rows: error.rows })),
    ...questions.filter(isSkipping).map((question) => ({
      ...describeQuestion(t, question, source.currency),
      rows: question.records.flatMap((record) => record.rows),
    })),
  ];
}
