import type { Books } from '../books/books';
import type { Query } from '../books/context';
import { sumBy } from '../lib/collections';
import { WORKBOOK_MIME_TYPE } from '../lib/xlsx/package-parts';
import type { WriteProgressListener } from '../lib/xlsx/write-workbook';
import type { OutgoingFile } from '../ports/files';
import { buildFileName } from './file-name';
import { renderDocument } from './html/render-document';
import { getLetterhead } from './letterhead';
import { countTableRows, type Report } from './report';
import { requireWithinRowLimit } from './row-limits';
import { renderWorkbook } from './workbook/render-workbook';

/** Returns the input of `Sharing.sharePdf`. Throws `RowLimitError` for a report that is too long. */
export async function preparePdf<Args extends unknown[]>(
  books: Books,
  buildReport: Query<Args, Report>,
  ...args: Args
): Promise<{ fileName: string; html: string }> {
  const report = await books.read(buildReport, ...args);
  requireWithinRowLimit('pdf', sumBy(report.tables, countTableRows));
  return { fileName: buildFileName(report, 'pdf'), html: renderDocument(report, await books.read(getLetterhead)) };
}

/** Returns the input of `Sharing.shareFile`. Throws `RowLimitError` for a report that is too long. */
export async function prepareWorkbook(
  books: Books,
  buildReport: Query<[], Report>,
  onProgress?: WriteProgressListener,
): Promise<OutgoingFile> {
  const report = await books.read(buildReport);
  const bytes = await renderWorkbook(report, await books.read(getLetterhead), onProgress);
  return { fileName: buildFileName(report, 'xlsx'), mimeType: WORKBOOK_MIME_TYPE, bytes };
}
