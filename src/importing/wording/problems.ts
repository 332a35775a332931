import type { Currency } from '../../domain/currency';
import type { Translator } from '../../text/translator';
import { describeViolation } from '../../text/violations';
import { listMissingFields } from '../columns/suggest-layout';
import type { Field } from '../headers/headers';
import { getMergedCell, type SheetRow } from '../sheet';
import type { Layout } from '../table/layout';
import type { RowError } from '../table/row-error';
import { getColumnName, getFieldLabel, shortenText } from './columns';

const MAX_QUOTED_LENGTH = 40;

/** Returns what the owner must settle before the sheet can be read. */
export function listLayoutProblems(t: Translator, layout: Layout): string[] {
  const { sheetType, headers, doubtfulColumns } = layout;
  const names = doubtfulColumns.map((columnIndex) => getColumnName(t, headers, columnIndex));
  const labels = listMissingFields(layout).map((field) =>
    sheetType === 'sales' && field === 'amount'
      ? t('importFieldVariants.amountOrRate')
      : getFieldLabel(t, sheetType, field),
  );
  return [
    labels.length > 0 && t('layoutProblems.missingColumns', { labels: labels.join(', ') }),
    names.length > 0 && t('layoutProblems.doubtfulColumns', { count: names.length, names: names.join(', ') }),
  ].filter((problem) => problem !== false);
}

/** Returns the sheet's own name for the column of `field`. */
export function getFieldColumnName(t: Translator, { sheetType, headers, mapping }: Layout, field: Field): string {
  const columnIndex = mapping[field];
  return columnIndex === undefined ? getFieldLabel(t, sheetType, field) : getColumnName(t, headers, columnIndex);
}

const KEYWORD_FIELDS = ['method', 'place', 'unit', 'quantity', 'rate', 'side'] as const;

function describeCause(t: Translator, { cause, field }: RowError, cell: string, currency: Currency): string {
  if (typeof cause !== 'string') {
    const message = describeViolation(t, cause, currency);
    return cell === '' ? message : t('cellProblems.violation', { cell, message });
  }
  if (cause !== 'unknownKeyword') return t(`cellProblems.${cause}`, { cell });
  return t(`cellProblems.unknownKeywords.${KEYWORD_FIELDS.find((name) => name === field) ?? 'other'}`, { cell });
}

export interface RowMessage {
  title: string;
  message: string;
}

/** "Row 57, Rate" and its cause. */
export function describeRowError(t: Translator, error: RowError, source: Layout & { currency: Currency }): RowMessage {
  const { row, rows, field, columnIndex } = error;
  const mapping = field === null || columnIndex === undefined ? source.mapping : { [field]: columnIndex };
  const cell = field === null ? '' : String(getMergedCell(row, mapping[field] ?? -1));
  const reason = describeCause(t, error, shortenText(cell, MAX_QUOTED_LENGTH), source.currency);
  const rowName = describeRows(t, [row]);
  return {
    title:
      field === null
        ? rowName
        : t('importRows.withSubject', { rows: rowName, subject: getFieldColumnName(t, { ...source, mapping }, field) }),
    message: rows.length > 1 ? t('cellProblems.billSkipped', { reason, count: rows.length }) : reason,
  };
}

const MAX_LISTED_ROW_COUNT = 5;

/** "Row 4", "Rows 4, 5" or "Rows 4, 5, 6, 7, 8 and 12 more" */
export function describeRows(t: Translator, rows: readonly SheetRow[]): string {
  const listed = rows.slice(0, MAX_LISTED_ROW_COUNT).map((row) => row.rowNumber);
  const numbers = listed.join(', ');
  const unlistedCount = rows.length - listed.length;
  return unlistedCount === 0
    ? t('importRows.numbers', { numbers, count: rows.length })
    : t('importRows.numbersAndMore', { numbers, count: unlistedCount });
}
