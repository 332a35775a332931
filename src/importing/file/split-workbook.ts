import { strFromU8, type Unzipped, unzipSync, zipSync } from 'fflate';
import { BYTES_PER_MEGABYTE, concatBytes, decodeText, encodeText } from '../../lib/bytes';
import { sumBy } from '../../lib/collections';
import { FileError } from './file-error';
import type { RowCounter } from './limits';
import { selectSharedStrings, splitSharedStrings } from './shared-strings';

/** They hold no cells, and can be as large as the sheets. */
const UNUSED_PART = /calcChain|pivotCache|externalLinks/i;
const SHEET_PART = /worksheets\/[^/]+\.xml$/i;
const STRINGS_PART = /sharedStrings\.xml$/i;
const ADDRESS_PREFIX = ' r="';
const CELL_TAG = /<(\w+:)?c[ />]/g;
const WINDOW_BYTE_COUNT = 256 * 1024;
const PIECE_BYTE_COUNT = 2 * BYTES_PER_MEGABYTE;
/** On Hermes, SheetJS holds about eight copies of the XML that it parses. */
const MAX_ARCHIVE_BYTE_COUNT = 16 * BYTES_PER_MEGABYTE;

type Parts = Record<string, Uint8Array>;

/** Returns the offsets of the first match of `pattern` that lies within `WINDOW_BYTE_COUNT` after `offset`. */
function findInWindow(xml: Uint8Array, offset: number, pattern: RegExp): { start: number; end: number } | null {
  const match = pattern.exec(strFromU8(xml.subarray(offset, offset + WINDOW_BYTE_COUNT), true));
  return match && { start: offset + match.index, end: offset + match.index + match[0].length };
}

/** SheetJS creates a cell for every address that a hyperlink covers, which can be whole columns. */
function truncateAtHyperlinks(sheetXml: Uint8Array): Uint8Array {
  const tailOffset = Math.max(sheetXml.length - WINDOW_BYTE_COUNT, 0);
  return sheetXml.subarray(0, findInWindow(sheetXml, tailOffset, /<(\w+:)?hyperlinks>/)?.start);
}

/** Cuts a sheet between rows, into pieces that SheetJS reads as sheets. */
function splitSheet(sheetXml: Uint8Array): Uint8Array[] {
  const pieces: Uint8Array[] = [];
  for (let start = 0; start < sheetXml.length;) {
    const end = findInWindow(sheetXml, start + PIECE_BYTE_COUNT, /<\/(\w+:)?row>/)?.end ?? sheetXml.length;
    const opening = encodeText(start > 0 ? '<sheetData>' : '');
    const closing = encodeText(end < sheetXml.length ? '</sheetData>' : '');
    pieces.push(concatBytes([opening, sheetXml.subarray(start, end), closing]));
    start = end;
  }
  return pieces;
}

function isUsedPart(name: string): boolean {
  return /\.(xml|rels)$/i.test(name) && !UNUSED_PART.test(name);
}

function unzipXmlParts(bytes: Uint8Array, maxBytes: number): Unzipped {
  let unpackedByteCount = 0;
  try {
    // A filter that rejects every part reads the sizes from the directory and inflates nothing.
    unzipSync(bytes, {
      filter({ name, originalSize }) {
        if (isUsedPart(name)) unpackedByteCount += originalSize;
        return false;
      },
    });
    if (unpackedByteCount <= maxBytes) return unzipSync(bytes, { filter: ({ name }) => isUsedPart(name) });
  } catch {
    throw new FileError({ code: 'notSpreadsheet' });
  }
  throw new FileError({ code: 'tooLargeUnpacked', maxBytes });
}

/** Returns 28 for a text that starts with the address AB12, and 0 for one that starts with no address. */
function parseColumnNumber(text: string): number {
  const letters = /^[A-Z]*/.exec(text)?.[0] ?? '';
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** Counts the rows that have a value. Tags are found by their ends, so that a namespace prefix makes no difference. */
function countSheetRows(sheetXml: Uint8Array, countRow: RowCounter): void {
  for (const rowXml of decodeText(sheetXml).split('row>')) {
    const valueIndex = Math.max(rowXml.lastIndexOf('v>'), rowXml.lastIndexOf('is>'));
    if (valueIndex < 0) continue;
    const addressIndex = rowXml.lastIndexOf(ADDRESS_PREFIX, valueIndex) + ADDRESS_PREFIX.length;
    const columnNumber = parseColumnNumber(rowXml.slice(addressIndex, valueIndex));
    // Addresses are optional.
    countRow(columnNumber > 0 ? columnNumber : (rowXml.match(CELL_TAG)?.length ?? 0));
  }
}

function countBytes(parts: Parts): number {
  return sumBy(Object.values(parts), (part) => part.length);
}

/** Small sheets share a batch. A piece of a large one has its own, so that a failure to parse it cannot go unseen. */
function groupSheetPieces(sheets: [name: string, xml: Uint8Array][]): Parts[] {
  const batches: Parts[] = [];
  let sharedBatch: Parts | null = null;
  for (const [name, xml] of sheets) {
    const sheetXml = truncateAtHyperlinks(xml);
    if (sheetXml.length > PIECE_BYTE_COUNT) {
      batches.push(...splitSheet(sheetXml).map((piece) => ({ [name]: piece })));
    } else if (sharedBatch && countBytes(sharedBatch) + sheetXml.length <= PIECE_BYTE_COUNT) {
      sharedBatch[name] = sheetXml;
    } else {
      sharedBatch = { [name]: sheetXml };
      batches.push(sharedBatch);
    }
  }
  return batches.length > 0 ? batches : [{}];
}

function zipParts(parts: Parts): Uint8Array {
  if (countBytes(parts) > MAX_ARCHIVE_BYTE_COUNT) throw new FileError({ code: 'tooMuchText' });
  return zipSync(parts, { level: 0 });
}

/**
 * Splits an .xlsx file into small workbooks, which together hold each row once and in order. fflate does the inflating
 * because it keeps to the declared sizes and rejects damaged data, and the inflater in SheetJS does neither.
 */
export function splitWorkbook(bytes: Uint8Array, maxUnpackedBytes: number, countRow: RowCounter): (() => Uint8Array)[] {
  const parts = Object.entries(unzipXmlParts(bytes, maxUnpackedBytes));
  if (!parts.some(([name]) => /workbook\.xml$/i.test(name))) throw new FileError({ code: 'notSpreadsheet' });
  const sharedParts = Object.fromEntries(parts.filter(([name]) => !SHEET_PART.test(name)));

  const batches = groupSheetPieces(parts.filter(([name]) => SHEET_PART.test(name)));
  for (const piece of batches.flatMap((batch) => Object.values(batch))) countSheetRows(piece, countRow);

  const [stringsName, stringsXml] = parts.find(([name]) => STRINGS_PART.test(name)) ?? [];
  if (batches.length === 1 || stringsName === undefined || !stringsXml) {
    return batches.map((batch) => () => zipParts({ ...sharedParts, ...batch }));
  }
  // Parsing every string again for each piece would take quadratic time.
  const strings = splitSharedStrings(stringsXml);
  return batches.map((batch) => () => {
    const { table, sheets } = selectSharedStrings(strings, batch);
    return zipParts({ ...sharedParts, ...sheets, [stringsName]: table });
  });
}
