import { BYTES_PER_MEGABYTE } from '../../lib/bytes';
import { FileError } from './file-error';

export interface ImportLimits {
  maxCsvBytes: number;
  maxWorkbookBytes: number;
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
  maxWorkbookBytes: 10 * BYTES_PER_MEGABYTE,
  maxUnpackedBytes: 50 * BYTES_PER_MEGABYTE,
  maxRowCount: 100_000,
  maxCellCount: 1_000_000,
  maxCustomerCount: 10_000,
};

/** Each line of a bank statement is held with its payment, and twice while it is matched again. */
export const STATEMENT_LIMITS: ImportLimits = { ...DEFAULT_LIMITS, maxRowCount: 40_000 };

/** Returns the limit for a file whose content is not read yet. Without `fileName` it is the highest limit. */
export function getMaxFileBytes({ maxCsvBytes, maxWorkbookBytes }: ImportLimits, fileName = ''): number {
  return /\.xlsx?$/i.test(fileName) ? maxWorkbookBytes : Math.max(maxCsvBytes, maxWorkbookBytes);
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
