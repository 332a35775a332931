import { getRelationshipId } from './package-parts';
import type { StyleTable } from './style-table';
import type { ValueTable } from './value-table';
import type { SheetRow, Worksheet } from './workbook';
import { escapeCellText, RELATIONSHIP_NAMESPACE, SPREADSHEET_NAMESPACE } from './xml';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Together these print on A4 landscape, one page wide and any number of pages long. */
const FIT_TO_PAGE = '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>';
const PAGE_SETUP = '<pageSetup paperSize="9" fitToHeight="0" orientation="landscape"/>';

/** The tables that all sheets of a workbook share. Rendering a sheet adds to them. */
interface SharedTables {
  strings: ValueTable;
  styles: StyleTable;
}

/** 0 is "A" and 26 is "AA". */
function getColumnLetters(columnIndex: number): string {
  const prefix = columnIndex < ALPHABET.length ? '' : getColumnLetters(Math.floor(columnIndex / ALPHABET.length) - 1);
  return prefix + ALPHABET.charAt(columnIndex % ALPHABET.length);
}

function renderRow({ cells, style }: SheetRow, rowNumber: number, { strings, styles }: SharedTables): string {
  const cellElements = cells.map((cell, columnIndex) => {
    if (!cell) return '';
    const { value = '' } = cell;
    // A cell without a reference follows the previous one. References would be a third of the compressed file.
    const followsGap = columnIndex > 0 && !cells[columnIndex - 1];
    const reference = followsGap ? `r="${getColumnLetters(columnIndex)}${rowNumber}" ` : '';
    const attributes = `${reference}s="${styles.getIndex(cell, style)}"`;
    if (value === '') return `<c ${attributes}/>`;
    if (typeof value === 'number') return `<c ${attributes}><v>${value}</v></c>`;
    return `<c ${attributes} t="s"><v>${strings.getIndex(value)}</v></c>`;
  });
  const height = style?.height === undefined ? '' : ` ht="${style.height}" customHeight="1"`;
  return `<row r="${rowNumber}"${height}>${cellElements.join('')}</row>`;
}

function renderFrozenPane(rowCount: number): string {
  const pane = `<pane ySplit="${rowCount}" topLeftCell="A${rowCount + 1}" activePane="bottomLeft" state="frozen"/>`;
  return `<sheetViews><sheetView workbookViewId="0">${pane}</sheetView></sheetViews>`;
}

function renderColumn(width: number, columnIndex: number): string {
  return `<col min="${columnIndex + 1}" max="${columnIndex + 1}" width="${width}" customWidth="1"/>`;
}

/** Yields the XML a row at a time. The schema fixes the order of the elements. */
export function* renderWorksheet(sheet: Worksheet, tables: SharedTables, hasImage: boolean): Generator<string> {
  const { rowCount, columnWidths } = sheet;
  const dimension = `A1:${getColumnLetters(Math.max(columnWidths.length, 1) - 1)}${Math.max(rowCount, 1)}`;
  yield `<worksheet xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">${FIT_TO_PAGE}`;
  yield `<dimension ref="${dimension}"/>`;
  if (sheet.frozenRowCount !== undefined) yield renderFrozenPane(sheet.frozenRowCount);
  yield `<cols>${columnWidths.map(renderColumn).join('')}</cols><sheetData>`;
  let rowNumber = 0;
  for (const row of sheet.rows) {
    rowNumber += 1;
    // Some readers silently drop the cells outside the dimension.
    if (rowNumber > rowCount || row.cells.length > columnWidths.length) {
      throw new RangeError(`Row ${rowNumber} with ${row.cells.length} cells exceeds the dimension ${dimension}`);
    }
    yield renderRow(row, rowNumber, tables);
  }
  yield `</sheetData>${PAGE_SETUP}${hasImage ? `<drawing r:id="${getRelationshipId(0)}"/>` : ''}</worksheet>`;
}

/** Yields the XML a string at a time. */
export function* renderSharedStrings(strings: readonly string[]): Generator<string> {
  yield `<sst xmlns="${SPREADSHEET_NAMESPACE}">`;
  for (const text of strings) yield `<si><t xml:space="preserve">${escapeCellText(text)}</t></si>`;
  yield '</sst>';
}
