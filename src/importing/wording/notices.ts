import { RECORD_KINDS, type RecordKind } from '../../books/import-tables';
import { CONFIRMED_AFTER_DAYS, isCashSale } from '../../books/imports/import-content';
import type { Currency } from '../../domain/currency';
import { groupBy, sumBy } from '../../lib/collections';
import { formatDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import type { Translator } from '../../text/translator';
import { countCorrections, type ImportPlan, type SheetError } from '../plan/plan-import';
import type { PlannedRecord } from '../plan/plan-record';
import { isSkipping, type SheetRows } from '../plan/questions';
import type { Defaults } from '../records/options';
import { isImpliedPayment } from '../records/payments';
import type { TotalCheck } from '../records/total-check';
import type { FormatAssumption } from '../table/column-formats';
import { hasBillColumns, type Layout, listColumns, listUsedColumns } from '../table/layout';
import type { Table } from '../table/table';
import { getColumnName, getFieldLabel } from './columns';
import { describeRowError, describeRows, getFieldColumnName, type RowMessage } from './problems';
import { addSheetName, describeQuestion } from './questions';

/** "3 bills", "2 payments", "1 correction" */
export function listRecordCounts(t: Translator, counts: Partial<Record<RecordKind | 'correction', number>>): string[] {
  return [...RECORD_KINDS, 'correction' as const].flatMap((kind) => {
    const count = counts[kind] ?? 0;
    return count === 0 ? [] : t(`recordCounts.${kind}`, { count });
  });
}

export function countPlannedRecords(plan: ImportPlan): Partial<Record<RecordKind | 'correction', number>> {
  const counts = Object.entries(plan.totals).map(([kind, { count }]) => [kind, count]);
  return { ...Object.fromEntries(counts), ...(countCorrections(plan) > 0 && { correction: countCorrections(plan) }) };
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

function describeTotalCheck(
  t: Translator,
  { sheetTotal, difference, isExplained }: TotalCheck,
  currency: Currency,
): string {
  if (difference === 0) return t('importNotices.totalAgrees');
  const values = { total: formatMoney(sheetTotal, currency), difference: formatMoney(Math.abs(difference), currency) };
  const finding = t(difference > 0 ? 'importNotices.totalIsMore' : 'importNotices.totalIsLess', values);
  return `${finding} ${t(isExplained ? 'importNotices.totalExplained' : 'importNotices.totalUnexplained')}`;
}

function describeInferredColumn(t: Translator, { sheetType, headers, fields }: Table, columnIndex: number): RowMessage {
  const column = getColumnName(t, headers, columnIndex);
  const label = getFieldLabel(t, sheetType, fields[columnIndex] ?? 'ignored');
  return {
    title: t('importNotices.inferredColumn', { column, label }),
    message: t('importNotices.inferredColumnMessage'),
  };
}

/** Says what was read otherwise than it is written, and which parts of the sheet were not read. */
export function listTableNotices(t: Translator, table: Table): RowMessage[] {
  const { headers, fields, captionRows, inheritedDateRows, swappedDateRows } = table;
  const describeColumns = (
    key: 'ignoredColumns' | 'categoryColumns' | 'chargeColumns',
    columnIndexes: number[],
  ): RowMessage | false =>
    columnIndexes.length > 0 && {
      title: t(`importNotices.${key}`, { count: columnIndexes.length }),
      message: columnIndexes.map((columnIndex) => getColumnName(t, headers, columnIndex)).join(', '),
    };
  return [
    ...table.inferredColumns.map((columnIndex) => describeInferredColumn(t, table, columnIndex)),
    table.sheetType === 'payments' &&
      hasBillColumns(table) && {
        title: t('importNotices.billsOmitted'),
        message: t('importNotices.billsOmittedMessage'),
      },
    describeColumns(
      'ignoredColumns',
      listUsedColumns(table).filter((columnIndex) => (fields[columnIndex] ?? 'ignored') === 'ignored'),
    ),
    describeColumns('categoryColumns', listColumns(table, 'categoryAmount')),
    describeColumns('chargeColumns', listColumns(table, 'charge')),
    captionRows.length > 0 && {
      title: t('importNotices.captionRows', { count: captionRows.length }),
      message: describeRows(t, captionRows),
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

/** Says what the import does beyond copying the rows. A notice that several sheets share is given once. */
export function listPlanNotices(t: Translator, plan: ImportPlan): RowMessage[] {
  const count = (test: (planned: PlannedRecord) => boolean): number =>
    sumBy(plan.accepted, (planned) => Number(test(planned)));
  const confirmedCount = count(({ record }) => record.kind === 'payment' && record.confirmedOn !== null);
  const cashSaleCount = count(({ record }) => isCashSale(record));
  const impliedCount = count(({ record }) => record.kind === 'payment' && isImpliedPayment(record));
  const roundedCount = count(({ record }) => record.kind === 'sale' && record.bill.roundOff !== 0);
  const updatedCount = count(({ record, customer }) => record.kind === 'customer' && (customer?.id ?? 0) > 0);

  const sheetNotices = plan.readings.flatMap(({ source }) =>
    listTableNotices(t, source).map((notice) => ({ source, notice })),
  );
  const distinctNotices = [...groupBy(sheetNotices, ({ notice }) => notice.title + notice.message).values()].flatMap(
    ([first, second]) => {
      if (!first) return [];
      return second
        ? first.notice
        : { ...first.notice, title: addSheetName(t, plan, first.source, first.notice.title) };
    },
  );
  return [
    cashSaleCount > 0 && {
      title: t('importNotices.cashSales', { count: cashSaleCount }),
      message: t('importNotices.cashSalesMessage'),
    },
    impliedCount > 0 && {
      title: t('importNotices.implied', { count: impliedCount }),
      message: t('importNotices.impliedMessage'),
    },
    confirmedCount > 0 && {
      title: t('importNotices.confirmed', { count: confirmedCount }),
      message: t('importNotices.confirmedMessage', { count: CONFIRMED_AFTER_DAYS }),
    },
    roundedCount > 0 && {
      title: t('importNotices.rounded', { count: roundedCount }),
      message: t('importNotices.roundedMessage'),
    },
    updatedCount > 0 && {
      title: t('importNotices.updated', { count: updatedCount }),
      message: t('importNotices.updatedMessage'),
    },
    ...distinctNotices,
  ].filter((notice) => notice !== false);
}

export interface PlanCheck {
  message: string;
  isPassed: boolean;
}

/** Compares the result with the file's own totals and balances. */
export function listPlanChecks(t: Translator, plan: ImportPlan): PlanCheck[] {
  const totalChecks = plan.readings.flatMap(({ source, totalCheck }) => {
    if (!totalCheck) return [];
    const message = describeTotalCheck(t, totalCheck, source.currency);
    return { message: addSheetName(t, plan, source, message), isPassed: totalCheck.difference === 0 };
  });
  const stated = plan.balances.filter(({ statedBalance }) => statedBalance !== null);
  const differingCount = stated.filter(({ balance, statedBalance }) => balance !== statedBalance).length;
  const balanceMessage =
    differingCount === 0
      ? t('importNotices.balancesAgree')
      : t('importNotices.balancesDiffer', { count: differingCount });
  return [...totalChecks, ...(stated.length > 0 ? [{ message: balanceMessage, isPassed: differingCount === 0 }] : [])];
}

export function describeSheetError(t: Translator, plan: ImportPlan, error: SheetError): RowMessage {
  const { title, message } = describeRowError(t, error, error.source);
  return { title: addSheetName(t, plan, error.source, title), message };
}

/** Returns every group of rows that an error or a question leaves out, with the reason. */
export function listSkippedRows(t: Translator, plan: ImportPlan): (RowMessage & { groups: SheetRows[] })[] {
  return [
    ...plan.errors.map((error) => ({ ...describeSheetError(t, plan, error), groups: [error] })),
    ...plan.questions
      .filter(isSkipping)
      .map((question) => ({ ...describeQuestion(t, plan, question), groups: question.groups })),
  ];
}
