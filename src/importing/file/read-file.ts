import { type ProgressListener, reportProgress } from '../../lib/progress';
import type { IncomingFile } from '../../ports/files';
import type { Sheet } from '../sheet';
import { FileError } from './file-error';
import { createRowCounter, DEFAULT_LIMITS, type ImportLimits, type RowCounter } from './limits';
import { readCsv } from './read-csv';
import { extractWorkbookStream, readWorkbook } from './read-workbook';
import { splitWorkbook } from './split-workbook';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of .xls files, and of .xlsx files that have a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

const ROW_TAG = /<(?:tr|(?:ss:)?Row)\b/i;
const CELL_TAG = /<(?:td|th|(?:ss:)?Cell)\b/gi;
const MERGE_ATTRIBUTE = /span=["']?(?:[2-9]|1\d)/gi;
/** SheetJS compares each cell of an HTML table with every merged cell before it. */
const MAX_MERGE_COUNT = 2000;

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function requireSizeWithin(bytes: Uint8Array, maxBytes: number, code: 'tooLarge' | 'tooLargeXls'): void {
  if (bytes.length > maxBytes) throw new FileError({ code, maxBytes });
}

function decodeText({ fileName, bytes }: IncomingFile): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileError({ code: /\.(csv|tsv|txt)$/i.test(fileName) ? 'notUtf8' : 'notSpreadsheet' });
  }
}

function requireMarkupWithinLimits(markup: string, countRow: RowCounter): void {
  if ((markup.match(MERGE_ATTRIBUTE)?.length ?? 0) > MAX_MERGE_COUNT)
    throw new FileError({ code: 'tooManyMerges', maxCount: MAX_MERGE_COUNT });
  for (const rowMarkup of markup.split(ROW_TAG).slice(1)) countRow(rowMarkup.match(CELL_TAG)?.length ?? 0);
}

async function parseFile(file: IncomingFile, limits: ImportLimits, onProgress?: ProgressListener): Promise<Sheet[]> {
  const { bytes } = file;
  const countRow = createRowCounter(limits);
  if (hasSignature(bytes, ZIP_SIGNATURE)) {
    requireSizeWithin(bytes, limits.maxXlsxBytes, 'tooLarge');
    return readWorkbook(splitWorkbook(bytes, limits.maxUnpackedBytes, countRow), onProgress);
  }
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    requireSizeWithin(bytes, limits.maxXlsBytes, 'tooLargeXls');
    return readWorkbook([() => extractWorkbookStream(bytes, countRow)]);
  }

  requireSizeWithin(bytes, limits.maxCsvBytes, 'tooLarge');
  const text = decodeText(file);
  // Some banks and billing programs save an HTML table or an XML workbook under the name .xls.
  if (/^\s*</.test(text) && /<(table|Workbook)\b/i.test(text)) {
    requireSizeWithin(bytes, limits.maxXlsBytes, 'tooLargeXls');
    requireMarkupWithinLimits(text, countRow);
    return readWorkbook([() => text.trimStart()]);
  }
  if (/^\s*(%PDF|\{|<[?!]|<html)/i.test(text)) throw new FileError({ code: 'notSpreadsheet' });
  return [await readCsv(file.fileName, text, countRow, onProgress)];
}

/** Returns the sheets that have rows, or throws `FileError`. The content decides the format, not the extension. */
export async function readSheets(
  file: IncomingFile,
  { limits = DEFAULT_LIMITS, onProgress }: { limits?: ImportLimits; onProgress?: ProgressListener } = {},
): Promise<Sheet[]> {
  await reportProgress(onProgress, 0);
  const sheets = (await parseFile(file, limits, onProgress)).filter((sheet) => sheet.rows.length > 0);
  if (sheets.length === 0) throw new FileError({ code: 'empty' });
  return sheets;
}
