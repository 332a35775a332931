import type { CellObject } from 'write-excel-file/universal-single-thread';
import type { Currency } from '../../domain/currency';
import { LABELS } from '../../text/report-labels';
import type { Cell } from '../report';

const LAKH = 100_000;
const CRORE = 10_000_000;
const ADVANCE_SUFFIX = ` ${LABELS.advance.toLowerCase()}`;

/**
 * Spreadsheets have no portable lakh grouping, so its commas are literals chosen by magnitude. The usual alternative,
 * one format with conditions, makes LibreOffice drop the minus sign.
 */
function getMoneyFormat(majorUnits: number, { code, decimals }: Currency): string {
  const units = decimals === 0 ? '0' : `0.${'0'.repeat(decimals)}`;
  const magnitude = Math.abs(majorUnits);
  if (code !== 'INR' || magnitude < LAKH) return `#,##${units}`;
  return magnitude < CRORE ? `##\\,##\\,##${units}` : `##\\,##\\,##\\,##${units}`;
}

/** Converts to a real number or date with a number format. */
export function convertCell(cell: Cell, currency: Currency): CellObject {
  switch (cell.kind) {
    case 'text':
      // The text format keeps "=1+1" and "004417" as they are, even after the cell is edited.
      return { value: cell.value, type: String, format: '@' };
    case 'date':
      // YYYY-MM-DD parses as UTC midnight, and the library reads dates in UTC.
      return { value: new Date(cell.value), format: 'd mmm yyyy', align: 'left' };
    case 'count':
      return { value: cell.value };
    case 'quantity':
      return { value: cell.value.thousandths / 1000, format: `General" ${cell.value.unit}"` };
    case 'money':
    case 'balance': {
      const value = cell.value / 10 ** currency.decimals;
      const format = getMoneyFormat(value, currency);
      return { value, format: cell.kind === 'balance' ? `${format};${format}"${ADVANCE_SUFFIX}"` : format };
    }
  }
}

/** An upper bound on the number of characters displayed, which is much cheaper than formatting every cell. */
export function estimateCellLength(cell: Cell): number {
  switch (cell.kind) {
    case 'text':
      return cell.value.length;
    case 'date':
      return 'dd mmm yyyy'.length;
    case 'quantity':
      return `0.${cell.value.thousandths} ${cell.value.unit}`.length;
    default: {
      // There is at most one separator for every two digits.
      const length = Math.ceil(String(cell.value).length * 1.5);
      return cell.kind === 'balance' && cell.value < 0 ? length + ADVANCE_SUFFIX.length : length;
    }
  }
}
