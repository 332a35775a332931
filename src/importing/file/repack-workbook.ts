import { strFromU8, type Unzipped, unzipSync, zipSync } from 'fflate';
import { FileError } from './file-error';

/** They hold no cells, and can be as large as the sheets. */
const UNUSED_PART = /calcChain|pivotCache/i;
const TAIL_BYTE_COUNT = 256 * 1024;

/** SheetJS creates a cell for every address that a hyperlink covers, which can be whole columns. */
function truncateAtHyperlinks(sheetXml: Uint8Array): Uint8Array {
  const tailOffset = Math.max(sheetXml.length - TAIL_BYTE_COUNT, 0);
  const index = strFromU8(sheetXml.subarray(tailOffset), true).search(/<(\w+:)?hyperlinks>/);
  return index < 0 ? sheetXml : sheetXml.subarray(0, tailOffset + index);
}

function unzipXmlParts(bytes: Uint8Array, maxBytes: number): Unzipped {
  let unpackedByteCount = 0;
  try {
    // A filter that rejects every part reads the sizes from the directory and inflates nothing.
    unzipSync(bytes, {
      filter({ originalSize }) {
        unpackedByteCount += originalSize;
        return false;
      },
    });
    if (unpackedByteCount <= maxBytes)
      return unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/i.test(name) && !UNUSED_PART.test(name) });
  } catch {
    throw new FileError({ code: 'notSpreadsheet' });
  }
  throw new FileError({ code: 'tooLargeUnpacked', maxBytes });
}

/**
 * Returns an .xlsx file as an uncompressed archive of its XML parts. fflate does the inflating because it keeps to
 * the declared sizes and rejects damaged data, and the inflater in SheetJS does neither.
 */
export function repackWorkbook(bytes: Uint8Array, maxUnpackedBytes: number): Uint8Array {
  const parts = Object.entries(unzipXmlParts(bytes, maxUnpackedBytes));
  if (!parts.some(([name]) => /workbook\.xml$/i.test(name))) throw new FileError({ code: 'notSpreadsheet' });
  return zipSync(Object.fromEntries(parts.map(([name, xml]) => [name, truncateAtHyperlinks(xml)])), { level: 0 });
}
