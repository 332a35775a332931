import Papa from 'papaparse';
import { memoize } from '../../lib/memoize';
import { type ProgressListener, reportProgress } from '../../lib/progress';
import { HEADER_SEARCH_ROW_COUNT, isKnownHeader } from '../headers/headers';
import { isFilled, MAX_COLUMN_COUNT, type Sheet, type SheetRow } from '../sheet';
import { FileError } from './file-error';
import type { RowCounter } from './limits';
import { type CsvFormat, escapeDittoMarks, hasJoinedRows } from './stray-quotes';

const DELIMITERS = [',', ';', '\t', '|'];
/** A column with more distinct values, such as bill numbers, gains nothing from sharing them. */
const MAX_POOL_SIZE = 2000;
const CHUNK_LENGTH = 256 * 1024;
/** Excel pads each row with blank cells up to the last formatted column. Padding beyond this count is dropped. */
const MAX_PADDED_CELL_COUNT = 24;

/** Papa Parse sees a quoted field only if the quote follows the delimiter directly. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  return text.replace(new RegExp(`[${delimiter}] +"`, 'g'), `${delimiter}"`);
}

/** Scores by the most known headers in one row, then by the number of rows that `delimiter` splits. */
function tryDelimiter(sample: string, delimiter: string): CsvFormat & { score: number } {
  // Without `newline`, Papa Parse guesses it with a lazy regular expression that takes quadratic time on Hermes.
  const rows = Papa.parse<string[]>(sample, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT }).data;
  const isHeader = memoize(isKnownHeader);
  const headerCounts = rows.map((cells) => cells.slice(0, MAX_COLUMN_COUNT).filter(isHeader).length);
  const headerCount = Math.max(0, ...headerCounts);
  const splitRows = rows.filter((cells) => cells.length > 1);
  const headerRow = headerCount > 1 ? rows[headerCounts.indexOf(headerCount)] : splitRows[0];
  const score = headerCount * (HEADER_SEARCH_ROW_COUNT + 1) + splitRows.length;
  return { delimiter, columnCount: headerRow?.length ?? 1, score };
}

/** Papa Parse's own guess is misled by title rows. A tie goes against the comma, which also occurs in numbers. */
function detectFormat(text: string): CsvFormat {
  const sample = text.slice(0, CHUNK_LENGTH);
  const formats = DELIMITERS.map((delimiter) => tryDelimiter(sample, delimiter));
  return formats.reduce((best, format) => (format.score >= best.score ? format : best));
}

/** Equal cells of a column share one string, which saves memory and makes every later comparison of them cheap. */
function createCellTrimmer(): (field: string, columnIndex: number) => string {
  const pools: Map<string, string>[] = [];
  return (field, columnIndex) => {
    if (field === '') return '';
    const pool = (pools[columnIndex] ??= new Map());
    if (pool.size === MAX_POOL_SIZE) return field.trim();
    const pooled = pool.get(field);
    if (pooled !== undefined) return pooled;
    const cell = field.trim();
    pool.set(field, cell);
    return cell;
  };
}

export function readCsv(
  name: string,
  text: string,
  countRow: RowCounter,
  onProgress?: ProgressListener,
): Promise<Sheet> {
  const normalized = text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;
  const format = detectFormat(normalized);
  const { delimiter } = format;
  const hasQuotes = normalized.includes('"');
  const trimCell = createCellTrimmer();
  const rows: SheetRow[] = [];
  let rowCount = 0;

  async function appendChunk({ data, errors, meta }: Papa.ParseResult<string[]>): Promise<void> {
    // An error past the end of `data` is in a row that the chunk cut short, and that the next chunk parses again.
    const errorIndex = errors.find((error) => error.type === 'Quotes')?.row;
    data.forEach((fields, index) => {
      const rowNumber = ++rowCount;
      if (index === errorIndex || (hasQuotes && hasJoinedRows(fields, delimiter)))
        throw new FileError({ code: 'unbalancedQuote', rowNumber });
      if (fields.length > MAX_COLUMN_COUNT) fields.length = MAX_COLUMN_COUNT;
      const cells = fields.map(trimCell);
      const cellCount = cells.findLastIndex(isFilled) + 1;
      if (cellCount === 0) return;
      countRow(cellCount);
      const keptCount = Math.max(cellCount, MAX_PADDED_CELL_COUNT);
      rows.push({ rowNumber, cells: cells.length > keptCount ? cells.slice(0, keptCount) : cells });
    });
    await reportProgress(onProgress, meta.cursor / normalized.length);
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(escapeDittoMarks(removeSpacesBeforeQuotes(normalized, delimiter), format), {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        appendChunk(result)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve({ name, rows, delimiter, isDate1904: false }),
    } as Papa.ParseConfig<string[]>);
  });
}
