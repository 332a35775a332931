import type * as SheetJs from '@e965/xlsx';
import { memoize } from '../../lib/memoize';
import { type ProgressListener, reportProgress } from '../../lib/progress';
import { convertSerialDate } from '../cells/dates';
import { parseSide, parseUnit } from '../cells/keywords';
import { type Cell, isFilled, MAX_COLUMN_COUNT, type Sheet, type SheetRow } from '../sheet';
import { checkCompoundFile } from './check-compound-file';
import { FileError } from './file-error';
import type { RowCounter } from './limits';
import { stripBiffRecords } from './strip-biff-records';

type CellConverter = (cell: SheetJs.CellObject | undefined) => Cell;

/** Loaded on first use, so that the app's start does not pay for evaluating it. */
export function loadSheetJs(): typeof SheetJs {
  // oxlint-disable-next-line typescript/no-require-imports
  return require('@e965/xlsx') as typeof SheetJs;
}

function convertToFileError(error: unknown): FileError {
  if (error instanceof FileError) return error;
  // SheetJS has no error codes.
  const isEncrypted = error instanceof Error && /password|encrypt/i.test(error.message);
  return new FileError({ code: isEncrypted ? 'passwordProtected' : 'notSpreadsheet' });
}

/** Returns the stream of an .xls file that holds its sheets. The other streams are never parsed. */
export function extractWorkbookStream(bytes: Uint8Array, countRow: RowCounter): Uint8Array {
  const { CFB } = loadSheetJs();
  try {
    checkCompoundFile(bytes);
    const container = CFB.read(bytes, { type: 'array' });
    if (CFB.find(container, 'EncryptedPackage') !== null) throw new Error('The package is encrypted');
    const stream = Uint8Array.from((CFB.find(container, '/Workbook') ?? CFB.find(container, '/Book')).content);
    stripBiffRecords(stream, countRow);
    return stream;
  } catch (error) {
    throw convertToFileError(error);
  }
}

function parseWorkbook(content: Uint8Array | string): SheetJs.WorkBook {
  const type = typeof content === 'string' ? 'string' : 'array';
  const unusedOutput = { cellText: false, cellHTML: false, cellFormula: false };
  try {
    return loadSheetJs().read(content, { type, dense: true, raw: true, cellNF: true, ...unusedOutput });
  } catch (error) {
    throw convertToFileError(error);
  }
}

/** Tally stores "600.00 Cr" as the number 600, with "Cr" in its number format. Units can be written that way too. */
function appendDisplayedLabel(value: number, displayedText: string): Cell {
  const label = /[a-z]+$/i.exec(displayedText.trim())?.[0] ?? '';
  if ((parseSide(label) ?? parseUnit(label)) === null) return value;
  return `${displayedText.includes('-') ? value : Math.abs(value)} ${label}`;
}

/** Dates are computed from their serial numbers: the `Date` objects of SheetJS depend on the time zone. */
function createCellConverter(isDate1904: boolean): CellConverter {
  const { SSF, utils } = loadSheetJs();
  const isDateFormat = memoize((format: string): boolean => SSF.is_date(format));
  return (cell) => {
    if (cell?.t === 'e') return cell.v === undefined ? '#N/A' : utils.format_cell(cell);
    if (cell?.v === undefined) return '';
    if (typeof cell.v !== 'number') return String(cell.v).trim();
    const format = String(cell.z ?? '');
    if (isDateFormat(format)) return convertSerialDate(cell.v, isDate1904) ?? cell.v;
    if (/^0{2,}$/.test(format) && Number.isInteger(cell.v)) return utils.format_cell(cell);
    if (format.endsWith('%')) return `${cell.v * 100}%`;
    return format.includes('"') ? appendDisplayedLabel(cell.v, utils.format_cell(cell)) : cell.v;
  };
}

function appendRows(rows: SheetRow[], worksheet: SheetJs.WorkSheet, convertCell: CellConverter): void {
  const lastRowNumber = rows.at(-1)?.rowNumber ?? 0;
  let offset: number | undefined;
  // forEach skips the holes of a sparse array, and the range that the sheet declares is never consulted.
  (worksheet as Partial<SheetJs.DenseSheet>)['!data']?.forEach((rawCells, rowIndex) => {
    // Rows that state no number count from 1 again in each piece of a sheet.
    offset ??= rowIndex < lastRowNumber ? lastRowNumber : 0;
    const cells = Array.from(rawCells?.slice(0, MAX_COLUMN_COUNT) ?? [], convertCell);
    if (cells.some(isFilled)) rows.push({ rowNumber: offset + rowIndex + 1, cells });
  });
}

function applyMerges(rows: SheetRow[], merges: SheetJs.Range[]): void {
  const rowsByIndex = new Map(rows.map((row) => [row.rowNumber - 1, row]));
  for (const { s: start, e: end } of merges) {
    const value = rowsByIndex.get(start.r)?.cells[start.c] ?? '';
    for (let rowIndex = start.r + 1; rowIndex <= end.r && isFilled(value); rowIndex++) {
      const row = rowsByIndex.get(rowIndex);
      if (!row || row.mergedCells?.[start.c] !== undefined) break;
      row.mergedCells = { ...row.mergedCells, [start.c]: value };
    }
  }
}

/** Adds the rows of one piece of a workbook. A sheet that is not in any piece so far stays undefined. */
function appendSheets(sheetsByName: Map<string, Sheet | undefined>, workbook: SheetJs.WorkBook): void {
  // SheetJS leaves out a sheet that it cannot parse. Only a chart or a macro sheet has a type.
  if (Object.values(workbook.Sheets).every((worksheet) => '!type' in worksheet))
    throw new FileError({ code: 'notSpreadsheet' });
  const isDate1904 = Boolean(workbook.Workbook?.WBProps?.date1904);
  const convertCell = createCellConverter(isDate1904);
  workbook.SheetNames.forEach((name, index) => {
    if ((workbook.Workbook?.Sheets?.[index]?.Hidden ?? 0) !== 0) return;
    const worksheet = workbook.Sheets[name];
    const sheet = sheetsByName.get(name) ?? (worksheet && { name, rows: [], delimiter: null, isDate1904 });
    sheetsByName.set(name, sheet);
    if (!sheet || !worksheet) return;
    appendRows(sheet.rows, worksheet, convertCell);
    if (worksheet['!merges']) applyMerges(sheet.rows, worksheet['!merges']);
  });
}

/** Returns the visible sheets of a workbook that is given in pieces, each of which is created only to be parsed. */
export async function readWorkbook(
  pieces: (() => Uint8Array | string)[],
  onProgress?: ProgressListener,
): Promise<Sheet[]> {
  const sheetsByName = new Map<string, Sheet | undefined>();
  for (const [pieceIndex, createPiece] of pieces.entries()) {
    if (pieceIndex > 0) await reportProgress(onProgress, pieceIndex / pieces.length);
    appendSheets(sheetsByName, parseWorkbook(createPiece()));
  }
  return [...sheetsByName.values()].map((sheet) => {
    if (!sheet) throw new FileError({ code: 'notSpreadsheet' });
    return sheet;
  });
}
