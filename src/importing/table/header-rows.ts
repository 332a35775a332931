import { memoize } from '../../lib/memoize';
import { isWrittenDate } from '../cells/dates';
import type { Concept } from '../cells/lexicon';
import { isNumberCell } from '../cells/numbers';
import { cleanText } from '../cells/text';
import { hasOnlyConcepts, parseHeader } from '../cells/words';
import { HEADER_SEARCH_ROW_COUNT, isKnownHeader } from '../headers/headers';
import { type Cell, isFilled, type Sheet, type SheetRow } from '../sheet';
import { isTagRow } from './tags';

const MAX_UPPER_ROW_COUNT = 3;
/** A header can have a few figures, such as a year. */
const MIN_CELLS_PER_FIGURE = 5;
const SUBHEADER_CONCEPTS: Concept[] = [
  ...(['amount', 'total', 'balance', 'debit', 'credit', 'paid', 'old', 'closing', 'rate', 'charge'] as const),
  ...(['gross', 'less', 'tare', 'net', 'weight', 'quantity', 'crate', 'piece', 'percent'] as const),
  ...(['cash', 'cheque', 'transfer', 'bank', 'date', 'number', 'by', 'days'] as const),
];

function isFigure(cell: Cell): boolean {
  return isNumberCell(cell) || isWrittenDate(cell);
}

/** Whether `row`, which is just below the header, holds only the second lines of headers. */
export function isSubheaderRow(row: SheetRow): boolean {
  const isSubheader = (cell: Cell): boolean =>
    !/\d/.test(String(cell)) && hasOnlyConcepts(parseHeader(cell), ...SUBHEADER_CONCEPTS);
  return row.cells.filter(isFilled).every(isSubheader);
}

/**
 * Returns the index of the first row that is most like a header, or -1. Known headers count most, but a row of unknown
 * words above a row of figures is a header too.
 */
export function findHeaderIndex({ rows }: Sheet): number {
  const tagIndex = rows.slice(0, HEADER_SEARCH_ROW_COUNT).findIndex(isTagRow);
  if (tagIndex >= 0) return Math.min(tagIndex + 1, rows.length - 1);

  const isKnown = memoize(isKnownHeader);
  const isFigureCell = memoize(isFigure);
  const countFigures = (row: SheetRow | undefined): number => row?.cells.filter(isFigureCell).length ?? 0;
  const scores = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row, index) => {
    if (countFigures(row) * MIN_CELLS_PER_FIGURE > row.cells.filter(isFilled).length) return 0;
    const texts = [...new Set(row.cells)].filter((cell) => cleanText(cell) !== '' && !isFigureCell(cell));
    const knownCount = texts.filter(isKnown).length;
    // A row of one cell is the title, unless the sheet has nothing better.
    if (texts.length === 1) return knownCount;
    return knownCount > 0 || countFigures(rows[index + 1]) > 0 ? knownCount * 3 + texts.length : 0;
  });
  const maxScore = Math.max(0, ...scores);
  return maxScore === 0 ? -1 : scores.indexOf(maxScore);
}

/** A label that spans several columns is written in the first of them. */
function getGroupLabel(cells: Cell[], columnIndex: number): Cell {
  return (
    cells
      .slice(0, columnIndex + 1)
      .filter(isFilled)
      .at(-1) ?? ''
  );
}

/**
 * Returns one header for each column, and at least `minCount`. A header can span rows, as in Tally's reports: a blank
 * cell takes a known header from above it, a repeated one ("Balance") takes the label of its group ("Closing"), and
 * any can continue in the row below.
 */
export function listHeaders({ rows }: Sheet, headerIndex: number, minCount: number): string[] {
  const texts = rows[headerIndex]?.cells.map(cleanText) ?? [];
  const upperRows = rows.slice(Math.max(headerIndex - MAX_UPPER_ROW_COUNT, 0), Math.max(headerIndex, 0)).reverse();
  const nextRow = rows[headerIndex + 1];
  const subheaders = nextRow && isSubheaderRow(nextRow) ? nextRow.cells : [];

  function listCandidates(text: string, columnIndex: number): Cell[] {
    const subheader = subheaders[columnIndex] ?? '';
    if (subheader !== '') return [`${getGroupLabel(texts, columnIndex)} ${subheader}`, text, subheader];
    if (text === '') return upperRows.map(({ cells }) => cells[columnIndex] ?? '');
    const isRepeated = texts.indexOf(text) !== texts.lastIndexOf(text);
    return isRepeated ? [`${getGroupLabel(upperRows[0]?.cells ?? [], columnIndex)} ${text}`] : [];
  }

  return Array.from({ length: Math.max(texts.length, minCount) }, (_, columnIndex) => {
    const text = texts[columnIndex] ?? '';
    return listCandidates(text, columnIndex).map(cleanText).find(isKnownHeader) ?? text;
  });
}
