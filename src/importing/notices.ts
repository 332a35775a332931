import { getColumnName } from '../text/import-files';
import { NOTICE_TEXT } from '../text/import-notices';
import { describeRowError, type RowMessage } from '../text/import-problems';
import { describeQuestion, describeRows } from '../text/import-questions';
import type { ImportPlan } from './plan/plan-import';
import { isSkipping } from './plan/questions';
import { CONFIRMED_AFTER_DAYS } from './records/payments';
import type { SheetRow } from './sheet';
import { listUsedColumns } from './table/layout';
import { listCategoryColumns, listExtraTransferColumns } from './table/part-columns';
import type { Table } from './table/table';

/** Says which parts of the sheet were not read. */
export function listTableNotices(table: Table): RowMessage[] {
  const { headers, mapping, captionRows, inheritedDateRows, swappedDateRows } = table;
  const categoryColumns = listCategoryColumns(table);
  const usedColumns = [...Object.values(mapping), ...categoryColumns, ...listExtraTransferColumns(table)];
  const getName = (columnIndex: number): string => getColumnName(headers, columnIndex);
  const ignoredNames = listUsedColumns(table)
    .filter((columnIndex) => !usedColumns.includes(columnIndex))
    .map(getName);
  return [
    ignoredNames.length > 0 && NOTICE_TEXT.describeIgnoredColumns(ignoredNames),
    captionRows.length > 0 && NOTICE_TEXT.describeCaptionRows(captionRows.length, describeRows(captionRows)),
    categoryColumns.length > 0 && NOTICE_TEXT.describeCategoryColumns(categoryColumns.map(getName)),
    inheritedDateRows.length > 0 &&
      NOTICE_TEXT.describeInheritedDates(inheritedDateRows.length, describeRows(inheritedDateRows)),
    swappedDateRows.length > 0 &&
      NOTICE_TEXT.describeSwappedDates(swappedDateRows.length, describeRows(swappedDateRows)),
  ].filter((notice) => notice !== false);
}

/** Says what the import does to the accepted records beyond copying them. */
export function listPlanNotices({ accepted }: ImportPlan): RowMessage[] {
  const confirmed = accepted.filter(({ record }) => record.kind === 'payment' && record.confirmedOn !== null);
  const rounded = accepted.filter(({ record }) => record.kind === 'sale' && record.bill.roundOff !== 0);
  const updated = accepted.filter(({ record, customer }) => record.kind === 'customer' && (customer?.id ?? 0) > 0);
  return [
    confirmed.length > 0 && NOTICE_TEXT.describeConfirmed(confirmed.length, CONFIRMED_AFTER_DAYS),
    rounded.length > 0 && NOTICE_TEXT.describeRounded(rounded.length),
    updated.length > 0 && NOTICE_TEXT.describeUpdated(updated.length),
  ].filter((notice) => notice !== false);
}

/** Returns every group of rows that an error or a question leaves out, with the reason. */
export function listSkippedRows({
  reading: { source },
  errors,
  questions,
}: ImportPlan): (RowMessage & { rows: SheetRow[] })[] {
  return [
    ...errors.map((error) => ({ ...describeRowError(error, source), rows: error.rows })),
    ...questions.filter(isSkipping).map((question) => ({
      ...describeQuestion(question, source.currency),
      rows: question.records.flatMap((record) => record.rows),
    })),
  ];
}
