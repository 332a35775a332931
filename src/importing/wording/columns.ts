import { joinDetails } from '../../text/format-text';
import type { EnglishCatalog, Translator } from '../../text/translator';
import type { Field, SheetType } from '../headers/headers';
import type { Cell } from '../sheet';

type LabelVariants = Partial<Record<Field, keyof EnglishCatalog['importFieldVariants']>>;

const LABEL_VARIANTS: Partial<Record<SheetType, LabelVariants>> = {
  customers: {
    customer: 'name',
    balance: 'openingBalance',
    amount: 'bought',
    balanceSide: 'side',
    date: 'balanceDate',
    dueDate: 'owingSince',
  },
  payments: { paid: 'amountReceived', amount: 'billAmount' },
  expenses: { method: 'cashOrBank' },
  bank: { note: 'narration' },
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

/** Cuts at a space where there is one, so that no syllable is split. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const spaceIndex = text.lastIndexOf(' ', maxLength);
  return `${text.slice(0, spaceIndex > 0 ? spaceIndex : maxLength)}…`;
}

export function describeCells(cells: readonly Cell[]): string {
  return shortenText(joinDetails(...cells.map(String)), MAX_SAMPLE_LENGTH);
}
