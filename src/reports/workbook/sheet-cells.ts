import type { Currency } from '../../domain/currency';
import { MS_PER_DAY } from '../../domain/date';
import { type SheetCell, TEXT_FORMAT } from '../../lib/xlsx/workbook';
import type { Translator } from '../../text/translator';
import type { Cell } from '../report';

const LAKH = 100_000;
const CRORE = 10_000_000;
/** A spreadsheet stores a date as the number of days since 30 Dec 1899. */
const UNIX_EPOCH_SERIAL = 25_569;

function getDecimalFormat(decimals: number): string {
  return decimals === 0 ? '0' : `0.${'0'.repeat(decimals)}`;
}

/**
 * Spreadsheets have no portable lakh grouping, so its commas are literals chosen by magnitude. The usual alternative,
 * one format with conditions, makes LibreOffice drop the minus sign.
 */
function getMoneyFormat(majorUnits: number, { code, decimals }: Currency): string {
  const units = getDecimalFormat(decimals);
  const magnitude = Math.abs(majorUnits);
  if (code !== 'INR' || magnitude < LAKH) return `#,##${units}`;
  return magnitude < CRORE ? `##\\,##\\,##${units}` : `##\\,##\\,##\\,##${units}`;
}

/** Converts to a real number or date with a number format. */
export function convertCell(t: Translator, cell: Cell, currency: Currency): SheetCell {
  switch (cell.kind) {
    case 'text':
      return { value: cell.value, format: TEXT_FORMAT };
    case 'date':
      // YYYY-MM-DD parses as UTC midnight in every time zone.
      return { value: UNIX_EPOCH_SERIAL + Date.parse(cell.value) / MS_PER_DAY, format: 'd mmm yyyy', align: 'left' };
    case 'count':
      return { value: cell.value };
    case 'quantity':
      return { value: cell.value.thousandths / 1000, format: `General" ${t(`units.${cell.value.unit}`)}"` };
    case 'money':
    case 'balance': {
      const value = cell.value / 10 ** currency.decimals;
      const format = getMoneyFormat(value, currency);
      if (cell.kind === 'money') return { value, format };
      // The negative section quotes the message's text on both sides of the number.
      const advanceFormat = `"${t('balance.advanceFigure', { amount: `"${format}"` })}"`.replaceAll('""', '');
      return { value, format: `${format};${advanceFormat}` };
    }
  }
}

/** `convertCell` with formats that other programs can still parse after the sheet is saved as CSV. */
export function convertPlainCell(t: Translator, cell: Cell, currency: Currency): SheetCell {
  const sheetCell = convertCell(t, cell, currency);
  if (cell.kind === 'date') return { ...sheetCell, format: 'yyyy-mm-dd' };
  if (cell.kind === 'money') return { ...sheetCell, format: getDecimalFormat(currency.decimals) };
  return sheetCell;
}
