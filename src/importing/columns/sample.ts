import { memoize } from '../../lib/memoize';
import { isWrittenDate } from '../cells/dates';
import { isEntryDescription } from '../cells/keywords';
import { isNumberCell } from '../cells/numbers';
import { cleanText } from '../cells/text';
import { hasConcept, parseHeader, parsePhrase, type Phrase } from '../cells/words';
import type { HeaderMatch } from '../headers/headers';
import { type Cell, isFilled, type SheetRow } from '../sheet';
import type { Layout } from '../table/layout';
import { isDittoMark, parseRowLabel } from '../table/table';

/** Enough for most customers of a busy day to appear twice, which a running balance needs. */
const LEADING_ROW_COUNT = 400;
const SPARSE_ROW_COUNT = 5;
const PROFILE_CELL_COUNT = 40;

type SheetPosition = Pick<Layout, 'sheet' | 'headerIndex'>;

function hasValue(cell: Cell | undefined): boolean {
  return cell !== undefined && cell !== '' && cell !== '-' && Number(cell) !== 0;
}

/** Returns the first rows below the header, and a few more for each column that is only filled further down. */
export function listSampleRows({ sheet, headerIndex }: SheetPosition, columnCount: number): SheetRow[] {
  const firstLaterIndex = headerIndex + 1 + LEADING_ROW_COUNT;
  const leadingRows = sheet.rows.slice(headerIndex + 1, firstLaterIndex);
  const laterRows = new Set<SheetRow>();
  for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
    const isFilledRow = (row: SheetRow): boolean => hasValue(row.cells[columnIndex]);
    if (leadingRows.some(isFilledRow)) continue;
    for (const row of sheet.rows.slice(firstLaterIndex).filter(isFilledRow).slice(0, SPARSE_ROW_COUNT))
      laterRows.add(row);
  }
  return [...leadingRows, ...[...laterRows].sort((first, second) => first.rowNumber - second.rowNumber)];
}

/** What a column's header says, and what its first values are. */
export interface ColumnProfile {
  index: number;
  header: Phrase;
  matches: HeaderMatch[];
  /** Without blanks, the header itself and labels such as "Total". */
  cells: Cell[];
  /** The fraction of its values that describe entries, where names might be expected. */
  descriptionShare: number;
  kind: 'empty' | 'date' | 'number' | 'text';
}

/** Whether at least half of `cells`, and at least one, pass `test`. */
export function isMostly(cells: readonly Cell[], test: (cell: Cell) => boolean): boolean {
  return cells.length > 0 && cells.filter(memoize(test)).length * 2 >= cells.length;
}

function getColumnKind(cells: Cell[]): ColumnProfile['kind'] {
  if (cells.length === 0) return 'empty';
  if (isMostly(cells, isWrittenDate)) return 'date';
  return isMostly(cells, isNumberCell) ? 'number' : 'text';
}

/** An expense such as "Ice" does not count, since a day book has those among its names. */
function getDescriptionShare(rows: SheetRow[], columnIndex: number): number {
  const cells = rows
    .map((row) => row.cells[columnIndex] ?? '')
    .filter((cell) => isFilled(cell) && parseRowLabel(cell) === null);
  const isDescription = (cell: Cell): boolean =>
    isEntryDescription(cell) && !hasConcept(parsePhrase(cell), 'charge', 'expense');
  return cells.filter(isDescription).length / Math.max(cells.length, 1);
}

export function profileColumns(headers: string[], rows: SheetRow[]): Omit<ColumnProfile, 'matches'>[] {
  // Undated rows can be the item lines of a voucher.
  const leadingRows = rows.slice(0, PROFILE_CELL_COUNT);
  const isDate = memoize(isWrittenDate);
  const datedRows = leadingRows.filter(({ cells }) => cells.some(isDate));
  return headers.map((header, index) => {
    const cells = rows
      .map((row) => row.cells[index] ?? '')
      .filter((cell) => cell !== '' && cell !== header && cell !== '-')
      .slice(0, PROFILE_CELL_COUNT)
      .filter((cell) => /[^\s!-/:-@_]/.test(cleanText(cell)) && !isDittoMark(cell) && parseRowLabel(cell) === null);
    const kind = getColumnKind(cells);
    const descriptionShare =
      kind === 'text' ? getDescriptionShare(datedRows.length > 0 ? datedRows : leadingRows, index) : 0;
    return { index, header: parseHeader(header), cells, kind, descriptionShare };
  });
}
