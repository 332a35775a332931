import { strToU8 } from 'fflate';
import { sumBy } from '../collections';
import { buildPackageParts, PART_PATHS } from './package-parts';
import { createStyleTable } from './style-table';
import { createValueTable } from './value-table';
import type { Workbook } from './workbook';
import { renderSharedStrings, renderWorksheet } from './worksheet-xml';
import { XML_DECLARATION } from './xml';
import { createZipWriter } from './zip-writer';

/** In characters of XML: about 200 rows of a register. */
const CHUNK_LENGTH = 48_000;

/** The shared strings take the rest. Their number is unknown until every row has been rendered. */
const ROWS_PROGRESS_SHARE = 0.9;

/** Receives the completed fraction. The writer waits for the result, so a listener can yield to the event loop. */
export type WriteProgressListener = (fraction: number) => Promise<void>;

/** Returns an .xlsx file. Its XML is rendered and compressed in chunks, and `onProgress` is called between them. */
export async function writeWorkbook(workbook: Workbook, onProgress?: WriteProgressListener): Promise<Uint8Array> {
  const { sheets, image } = workbook;
  const zip = createZipWriter();
  let fraction = 0;

  async function writeXmlFile(path: string, fragments: Iterable<string>, fractionPerFragment = 0): Promise<void> {
    const file = zip.addFile(path);
    let chunk = XML_DECLARATION;
    for (const fragment of fragments) {
      chunk += fragment;
      fraction += fractionPerFragment;
      if (chunk.length < CHUNK_LENGTH) continue;
      file.push(strToU8(chunk));
      chunk = '';
      await onProgress?.(Math.min(fraction, 1));
    }
    file.push(strToU8(chunk), true);
  }

  for (const { path, xml } of buildPackageParts(workbook)) await writeXmlFile(path, [xml]);
  if (image) zip.addFile(`xl/${PART_PATHS.image}`).push(image.pngBytes, true);

  const tables = { strings: createValueTable(), styles: createStyleTable() };
  const fractionPerRow = ROWS_PROGRESS_SHARE / sumBy(sheets, (sheet) => sheet.rowCount);
  for (const [index, sheet] of sheets.entries()) {
    const fragments = renderWorksheet(sheet, tables, image !== undefined && !sheet.omitsImage);
    await writeXmlFile(`xl/${PART_PATHS.getWorksheet(index)}`, fragments, fractionPerRow);
  }

  const strings = tables.strings.values;
  const fractionPerString = (1 - ROWS_PROGRESS_SHARE) / strings.length;
  await writeXmlFile(`xl/${PART_PATHS.sharedStrings}`, renderSharedStrings(strings), fractionPerString);
  await writeXmlFile(`xl/${PART_PATHS.styles}`, [tables.styles.renderXml()]);
  return zip.finishArchive();
}
