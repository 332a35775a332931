import { type ProgressListener, reportProgress } from '../../lib/progress';
import type { IncomingFile } from '../../ports/files';
import type { Sheet } from '../sheet';
import { DEFAULT_LIMITS, FileError, type ImportLimits } from './file-error';
import { readCsv } from './read-csv';
import { extractWorkbookStream, readWorkbook } from './read-workbook';
import { repackWorkbook } from './repack-workbook';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of .xls files, and of .xlsx files that have a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function requireSizeWithin(bytes: Uint8Array, maxBytes: number): void {
  if (bytes.length > maxBytes) throw new FileError({ code: 'tooLarge', maxBytes });
}

function decodeText({ fileName, bytes }: IncomingFile): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileError({ code: /\.(csv|tsv|txt)$/i.test(fileName) ? 'notUtf8' : 'notSpreadsheet' });
  }
}

async function parseFile(file: IncomingFile, limits: ImportLimits, onProgress?: ProgressListener): Promise<Sheet[]> {
  const { bytes } = file;
  const isZip = hasSignature(bytes, ZIP_SIGNATURE);
  if (isZip || hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    requireSizeWithin(bytes, limits.maxWorkbookBytes);
    return readWorkbook(isZip ? repackWorkbook(bytes, limits.maxUnpackedBytes) : extractWorkbookStream(bytes));
  }

  requireSizeWithin(bytes, limits.maxCsvBytes);
  const text = decodeText(file);
  // Some banks and billing programs save an HTML table or an XML workbook under the name .xls.
  if (/^\s*</.test(text) && /<(table|Workbook)\b/i.test(text)) {
    requireSizeWithin(bytes, limits.maxWorkbookBytes);
    return readWorkbook(text.trimStart());
  }
  if (/^\s*(%PDF|\{|<[?!]|<html)/i.test(text)) throw new FileError({ code: 'notSpreadsheet' });
  return [await readCsv(file.fileName, text, onProgress)];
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
