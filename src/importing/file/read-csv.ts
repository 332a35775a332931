import Papa from 'papaparse';
import { type ProgressListener, reportProgress } from '../../lib/progress';
import { HEADER_SEARCH_ROW_COUNT, isKnownHeader } from '../headers/headers';
import { isFilled, MAX_COLUMN_COUNT, type Sheet, type SheetRow } from '../sheet';
import { FileError } from './file-error';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 256 * 1024;

/** Papa Parse sees a quoted field only if the quote follows the delimiter directly. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`[${delimiter}] +"`, 'g'), `${delimiter}"`);
}

/** Ranks by the most known headers in one row, then by the number of rows that `delimiter` splits. */
function scoreDelimiter(sample: string, delimiter: string): number {
  const rows = Papa.parse<string[]>(sample, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data;
  const headerCount = Math.max(0, ...rows.map((cells) => cells.filter(isKnownHeader).length));
  return headerCount * (HEADER_SEARCH_ROW_COUNT + 1) + rows.filter((cells) => cells.length > 1).length;
}

/** Papa Parse's own guess is misled by title rows. A tie goes against the comma, which also occurs in numbers. */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, CHUNK_LENGTH);
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(sample, delimiter));
  return DELIMITERS[scores.lastIndexOf(Math.max(...scores))] ?? ',';
}

export function readCsv(name: string, text: string, onProgress?: ProgressListener): Promise<Sheet> {
  const normalized = text.replace(/\r\n?/g, '\n');
  const delimiter = detectDelimiter(normalized);
  const rows: SheetRow[] = [];
  let rowCount = 0;

  return new Promise((resolve, reject) => {
    function appendChunk({ data, errors, meta }: Papa.ParseResult<string[]>, parser: Papa.Parser): void {
      // An error past the end of `data` is in a row that the chunk cut short, and that the next chunk parses again.
      const errorIndex = errors.find((error) => error.type === 'Quotes')?.row ?? data.length;
      parser.pause();
      if (errorIndex < data.length) {
        reject(new FileError({ code: 'unbalancedQuote', rowNumber: rowCount + errorIndex + 1 }));
        return;
      }
      for (const fields of data) {
        rowCount++;
        if (fields.length > MAX_COLUMN_COUNT) fields.length = MAX_COLUMN_COUNT;
        const cells = fields.map((field) => field.trim());
        if (cells.some(isFilled)) rows.push({ rowNumber: rowCount, cells });
      }
      reportProgress(onProgress, meta.cursor / normalized.length)
        .then(() => parser.resume())
        .catch(reject);
    }

    Papa.parse<string[]>(removeSpacesBeforeQuotes(normalized, delimiter), {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: appendChunk,
      complete: () => resolve({ name, rows, delimiter, isDate1904: false }),
    } as Papa.ParseConfig<string[]>);
  });
}
