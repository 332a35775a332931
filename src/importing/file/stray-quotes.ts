// A CSV file typed by hand can hold quotation marks that a CSV parser takes for the start of a quoted field.

import Papa from 'papaparse';

export interface CsvFormat {
  delimiter: string;
  /** The number of fields in the header row. */
  columnCount: number;
}

const QUOTE = '"';
/** A field that holds one quotation mark. */
const ESCAPED_DITTO_MARK = '""""';

/** Returns the index of the quote that closes the field opened at `openIndex`, or -1. */
function findClosingQuote(text: string, openIndex: number): number {
  let index = text.indexOf(QUOTE, openIndex + 1);
  while (index >= 0 && text[index + 1] === QUOTE) index = text.indexOf(QUOTE, index + 2);
  return index;
}

/** Escapes each quotation mark that is a cell by itself, which means "as above". Lines must end in LF. */
export function escapeDittoMarks(text: string, { delimiter, columnCount }: CsvFormat): string {
  const loneQuote = new RegExp(`(^|[${delimiter}\\n])" *(?=[${delimiter}\\n]|$)`, 'g');
  if (!text.includes(QUOTE) || text.search(loneQuote) < 0) return text;

  const isBoundary = (index: number): boolean => [undefined, delimiter, '\n'].includes(text[index]);

  function endsField(quoteIndex: number): boolean {
    let index = quoteIndex + 1;
    while (text[index] === ' ') index++;
    return isBoundary(index);
  }

  let line = { endIndex: -1, fieldCount: 0 };
  /** Counts the fields of the line at `index`, with its lone quotes as cells. `index` never decreases. */
  function countLineFields(index: number): number {
    if (index > line.endIndex) {
      const endIndex = text.includes('\n', index) ? text.indexOf('\n', index) : text.length;
      const lineText = text.slice(text.lastIndexOf('\n', index) + 1, endIndex).replace(loneQuote, '$1');
      const [fields = ['']] = Papa.parse<string[]>(lineText, { delimiter, newline: '\n' }).data;
      line = { endIndex, fieldCount: fields.length };
    }
    return line.fieldCount;
  }

  function isDittoMark(openIndex: number, closeIndex: number): boolean {
    if (!endsField(openIndex)) return false;
    if (closeIndex < 0 || !endsField(closeIndex)) return true;
    if (!isBoundary(closeIndex - 1)) return false;
    // Both quotes stand alone, as they also do around a blank address such as ", ,". The line's width decides.
    const fieldCount = countLineFields(openIndex);
    return text.slice(openIndex, closeIndex).includes(delimiter)
      ? fieldCount <= columnCount
      : fieldCount === columnCount;
  }

  const parts: string[] = [];
  let partStart = 0;
  for (let index = text.indexOf(QUOTE); index >= 0; index = text.indexOf(QUOTE, index + 1)) {
    if (!isBoundary(index - 1)) continue;
    const closeIndex = findClosingQuote(text, index);
    if (isDittoMark(index, closeIndex)) {
      parts.push(text.slice(partStart, index));
      partStart = index + 1;
    } else {
      index = closeIndex < 0 ? text.length : closeIndex;
    }
  }
  return [...parts, text.slice(partStart)].join(ESCAPED_DITTO_MARK);
}

/**
 * Whether two stray quotes have joined several rows into `fields`. Unlike an address of several lines, the joined
 * text splits into full rows that have their numbers and dates in the same columns.
 */
export function hasJoinedRows(fields: readonly string[], delimiter: string): boolean {
  if (!fields.some((field) => field.includes('\n'))) return false;
  const [firstShape = '', secondShape] = fields
    .map((field) => (field.includes('\n') ? field : field.replaceAll(delimiter, '')))
    .join(delimiter)
    .split(/\n+/, 2)
    .map((line) =>
      line
        .split(delimiter)
        .map((cell) => (/^\d/.test(cell) ? '9' : 'a'))
        .join(''),
    );
  return firstShape === secondShape && firstShape.length >= Math.max(fields.length, 2) && firstShape.includes('9');
}
