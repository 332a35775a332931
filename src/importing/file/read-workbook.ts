import type * as SheetJs from '@e965/xlsx';
import { memoize } from '../../lib/memoize';
import { convertSerialDate } from '../cells/dates';
import { parseKeyword, SIDE_WORDS, UNIT_WORDS } from '../cells/keywords';
import { type Cell, isFilled, MAX_COLUMN_COUNT, type Sheet, type SheetRow } from '../sheet';
import { checkCompoundFile } from './check-compound-file';
import { FileError } from './file-error';
import { stripBiffRecords } from './strip-biff-records';

type CellConverter = (cell: SheetJs.CellObject | undefined) => Cell;

/** Loaded on first use, so that the app's start does not pay for evaluating it. */
function loadSheetJs(): typeof SheetJs {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@e965/xlsx') as typeof SheetJs;
}

function convertToFileError(error: unknown): FileError {
  // SheetJS has no error codes.
  const isEncrypted = error instanceof Error && /password|encrypt/i.test(error.message);
  return new FileError({ code: isEncrypted ? 'passwordProtected' : 'notSpreadsheet' });
}

/** Returns the stream of an .xls file that holds its sheets. The other streams are never parsed. */
export function extractWorkbookStream(bytes: Uint8Array): Uint8Array {
  const { CFB } = loadSheetJs();
  try {
    checkCompoundFile(bytes);
    const container = CFB.read(bytes, { type: 'array' });
    if (CFB.find(container, 'EncryptedPackage') !== null) throw new Error('The package is encrypted');
    const stream = Uint8Array.from((CFB.find(container, '/Workbook') ?? CFB.find(container, '/Book')).content);
    stripBiffRecords(stream);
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
  if ((parseKeyword(label, SIDE_WORDS) ?? parseKeyword(label, UNIT_WORDS)) === null) return value;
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

function readRows(worksheet: SheetJs.WorkSheet, convertCell: CellConverter): SheetRow[] {
  const rowsByIndex = new Map<number, SheetRow>();
  // forEach skips the holes of a sparse array, and the range that the sheet declares is never consulted.
  (worksheet as Partial<SheetJs.DenseSheet>)['!data']?.forEach((rawCells, rowIndex) => {
    const cells = Array.from(rawCells?.slice(0, MAX_COLUMN_COUNT) ?? [], convertCell);
    if (cells.some(isFilled)) rowsByIndex.set(rowIndex, { rowNumber: rowIndex + 1, cells });
  });

  for (const { s: start, e: end } of worksheet['!merges'] ?? []) {
    const value = rowsByIndex.get(start.r)?.cells[start.c] ?? '';
    for (let rowIndex = start.r + 1; rowIndex <= end.r && isFilled(value); rowIndex++) {
      const row = rowsByIndex.get(rowIndex);
      if (!row || row.mergedCells?.[start.c] !== undefined) break;
      row.mergedCells = { ...row.mergedCells, [start.c]: value };
    }
  }
  return [...rowsByIndex.values()];
}

/** Returns the visible sheets. */
export function readWorkbook(content: Uint8Array | string): Sheet[] {
  const workbook = parseWorkbook(content);
  const isDate1904 = Boolean(workbook.Workbook?.WBProps?.date1904);
  const convertCell = createCellConverter(isDate1904);
  return workbook.SheetNames.flatMap((name, index) => {
    if ((workbook.Workbook?.Sheets?.[index]?.Hidden ?? 0) !== 0) return [];
    const worksheet = workbook.Sheets[name];
    // SheetJS leaves out a sheet that it cannot parse.
    if (!worksheet) throw new FileError({ code: 'notSpreadsheet' });
    return [{ name, rows: readRows(worksheet, convertCell), delimiter: null, isDate1904 }];
  });
}
