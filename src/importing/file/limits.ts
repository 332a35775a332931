import { BYTES_PER_MEGABYTE } from '../../lib/bytes';
import { FileError } from './file-error';

export interface ImportLimits {
  maxCsvBytes: number;
  maxXlsxBytes: number;
  /** Also for HTML and XML. SheetJS parses these in one piece, with up to 30 times their size in memory. */
  maxXlsBytes: number;
  /** The XML of an .xlsx file. */
  maxUnpackedBytes: number;
  /** In all sheets together, without blank rows. It also limits the records, of which a row can hold several. */
  maxRowCount: number;
  /** In all sheets together. Each row counts up to its last filled cell. */
  maxCellCount: number;
  /** Distinct names or phone numbers. A customer takes several times the memory of a bill. */
  maxCustomerCount: number;
}

/** Whatever is within all of these imports in a 256 MB heap, as `npm run bench -- --limits` shows. */
export const DEFAULT_LIMITS: ImportLimits = {
  maxCsvBytes: 15 * BYTES_PER_MEGABYTE,
  maxXlsxBytes: 10 * BYTES_PER_MEGABYTE,
  maxXlsBytes: 5 * BYTES_PER_MEGABYTE,
  maxUnpackedBytes: 50 * BYTES_PER_MEGABYTE,
  maxRowCount: 100_000,
  maxCellCount: 1_000_000,
  maxCustomerCount: 10_000,
};

/** Each line of a bank statement is held with its payment, and twice while it is matched again. */
export const STATEMENT_LIMITS: ImportLimits = { ...DEFAULT_LIMITS, maxRowCount: 40_000 };

/** Returns the size above which no file is read. */
export function getMaxFileBytes({ maxCsvBytes, maxXlsxBytes, maxXlsBytes }: ImportLimits): number {
  return Math.max(maxCsvBytes, maxXlsxBytes, maxXlsBytes);
}

/** Returns the refusal of a file above `getMaxFileBytes`, with the limit that its name suggests. */
export function createTooLargeError(limits: ImportLimits, fileName: string): FileError {
  if (/\.xls$/i.test(fileName)) return new FileError({ code: 'tooLargeXls', maxBytes: limits.maxXlsBytes });
  return new FileError({
    code: 'tooLarge',
    maxBytes: /\.xlsx$/i.test(fileName) ? limits.maxXlsxBytes : limits.maxCsvBytes,
  });
}

/** Counts one row of a file, and throws `FileError` as soon as the file has too many rows or cells. */
export type RowCounter = (cellCount: number) => void;

export function createRowCounter({ maxRowCount, maxCellCount }: ImportLimits): RowCounter {
  let totalRowCount = 0;
  let totalCellCount = 0;
  return (cellCount) => {
    totalRowCount++;
    totalCellCount += cellCount;
    if (totalRowCount > maxRowCount) throw new FileError({ code: 'tooManyRows', maxCount: maxRowCount });
    if (totalCellCount > maxCellCount) throw new FileError({ code: 'tooManyCells', maxCount: maxCellCount });
  };
}

/** Returns a function that counts a file's records, and throws `FileError` as soon as it has too many. */
export function createRecordCounter({ maxRowCount }: ImportLimits): (recordCount: number) => void {
  let totalCount = 0;
  return (recordCount) => {
    totalCount += recordCount;
    if (totalCount > maxRowCount) throw new FileError({ code: 'tooManyRecords', maxCount: maxRowCount });
  };
}
