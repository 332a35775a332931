import { cleanText } from '../cells/text';
import { isKnownHeader } from '../headers/headers';
import { type Cell, isFilled, type Sheet, type SheetRow } from '../sheet';

const MAX_UPPER_ROW_COUNT = 3;
const SUBHEADER = /^(amount|balance|debit|credit|dr|cr|by days|(in|out)wards qty)\.?$/i;

/** Whether `row`, which is just below the header, holds only the second lines of headers. */
export function isSubheaderRow(row: SheetRow): boolean {
  return row.cells.filter(isFilled).every((cell) => SUBHEADER.test(String(cell)));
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
    if (subheader !== '') return [`${getGroupLabel(texts, columnIndex)} ${subheader}`];
    if (text === '') return upperRows.map(({ cells }) => cells[columnIndex] ?? '');
    const isRepeated = texts.indexOf(text) !== texts.lastIndexOf(text);
    return isRepeated ? [`${getGroupLabel(upperRows[0]?.cells ?? [], columnIndex)} ${text}`] : [];
  }

  return Array.from({ length: Math.max(texts.length, minCount) }, (_, columnIndex) => {
    const text = texts[columnIndex] ?? '';
    return listCandidates(text, columnIndex).map(cleanText).find(isKnownHeader) ?? text;
  });
}
