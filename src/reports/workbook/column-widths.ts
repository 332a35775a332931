import type { Translator } from '../../text/translator';
import type { Cell, Cells, Table } from '../report';

/** In characters. */
const COLUMN_WIDTH = { min: 10, max: 48, padding: 2 };

/** An upper bound on the number of characters displayed, which is much cheaper than formatting every cell. */
function estimateCellLength(t: Translator, cell: Cell): number {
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
      return cell.kind === 'balance' && cell.value < 0
        ? length + t('balance.advanceFigure', { amount: '' }).length
        : length;
    }
  }
}

export function calculateColumnWidths(t: Translator, { columns, rows, totals }: Table, figureRows: Cells[]): number[] {
  const allRows = [...rows.flatMap(({ cells, details = [] }) => [cells, ...details]), ...totals, ...figureRows];
  return columns.map(({ label }, columnIndex) => {
    let maxLength = label.length;
    for (const cells of allRows) {
      const cell = cells[columnIndex];
      if (cell) maxLength = Math.max(maxLength, estimateCellLength(t, cell));
    }
    return Math.min(Math.max(maxLength + COLUMN_WIDTH.padding, COLUMN_WIDTH.min), COLUMN_WIDTH.max);
  });
}
