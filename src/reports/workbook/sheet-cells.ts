import type { CellObject } from 'write-excel-file/universal-single-thread';
import type { Currency } from '../../domain/currency';
import { LABELS } from '../../text/report-labels';
import type { Cell } from '../report';

export type CellConverter = (cell: Cell) => CellObject;

/** Returns the conversion of cells to real numbers and dates, each with a number format. */
export function createCellConverter({ code, decimals }: Currency): CellConverter {
  const minorUnitsPerMajor = 10 ** decimals;
  const units = (0).toFixed(decimals);
  const thousandsFormat = `#,##${units}`;
  // Excel has no portable lakh grouping, so the commas are literals that depend on the magnitude.
  const lakhFormat = `[>=10000000]##\\,##\\,##\\,##${units};[>=100000]##\\,##\\,##${units};${thousandsFormat}`;
  const moneyFormat = code === 'INR' ? lakhFormat : thousandsFormat;
  const advanceFormat = `${thousandsFormat};${thousandsFormat}" ${LABELS.advance.toLowerCase()}"`;

  return (cell) => {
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
        return { value: cell.value / minorUnitsPerMajor, format: moneyFormat };
      case 'balance':
        return { value: cell.value / minorUnitsPerMajor, format: cell.value < 0 ? advanceFormat : moneyFormat };
    }
  };
}
