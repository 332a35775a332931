import { joinDetails } from '../../text/format-text';
import type { EnglishCatalog, Translator } from '../../text/translator';
import type { Field, SheetType } from '../headers/headers';
import type { Cell } from '../sheet';

const LABEL_VARIANTS: Partial<Record<SheetType, Partial<Record<Field, keyof EnglishCatalog['importFieldVariants']>>>> =
  {
    customers: { customer: 'name', credit: 'advance', date: 'balanceDate', dueDate: 'owingSince' },
    expenses: { method: 'cashOrBank' },
    bank: { note: 'narration', balance: 'runningBalance' },
  };

export function getFieldLabel(t: Translator, sheetType: SheetType, field: Field): string {
  const variant = LABEL_VARIANTS[sheetType]?.[field];
  return variant === undefined ? t(`importFields.${field}`) : t(`importFieldVariants.${variant}`);
}

/** Returns a column's header, or "Column AB" if it has none. */
export function getColumnName(t: Translator, headers: readonly string[], columnIndex: number): string {
  const header = headers[columnIndex] ?? '';
  const letterIndexes = columnIndex < 26 ? [columnIndex] : [Math.floor(columnIndex / 26) - 1, columnIndex % 26];
  const letters = String.fromCharCode(...letterIndexes.map((index) => 65 + index));
  return header === '' ? t('importFiles.unnamedColumn', { letters }) : header;
}

const MAX_SAMPLE_LENGTH = 110;

export function describeCells(cells: readonly Cell[]): string {
  const text = joinDetails(...cells.map(String));
  return text.length > MAX_SAMPLE_LENGTH ? `${text.slice(0, MAX_SAMPLE_LENGTH)}…` : text;
}
