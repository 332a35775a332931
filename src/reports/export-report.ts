import type { Books } from '../books/books';
import { sumBy } from '../lib/collections';
import { WORKBOOK_MIME_TYPE } from '../lib/xlsx/package-parts';
import type { WriteProgressListener } from '../lib/xlsx/write-workbook';
import type { OutgoingFile } from '../ports/files';
import type { Translator } from '../text/translator';
import { buildFileName } from './file-name';
import { renderDocument } from './html/render-document';
import { getLetterhead } from './letterhead';
import { countTableRows, type ReportBuilder } from './report';
import { requireWithinRowLimit } from './row-limits';
import { renderWorkbook } from './workbook/render-workbook';

/** Returns the input of `Sharing.sharePdf`. Throws `RowLimitError` for a report that is too long. */
export async function preparePdf<Args extends unknown[]>(
  books: Books,
  t: Translator,
  buildReport: ReportBuilder<Args>,
  ...args: Args
): Promise<{ fileName: string; html: string }> {
  const report = await books.read(buildReport, t, ...args);
  requireWithinRowLimit('pdf', sumBy(report.tables, countTableRows));
  return {
    fileName: buildFileName(report, 'pdf'),
    html: renderDocument(t, report, await books.read(getLetterhead, t)),
  };
}

/** Returns the input of `Sharing.shareFile`. Throws `RowLimitError` for a report that is too long. */
export async function prepareWorkbook(
  books: Books,
  t: Translator,
  buildReport: ReportBuilder,
  onProgress?: WriteProgressListener,
): Promise<OutgoingFile> {
  const report = await books.read(buildReport, t);
  const bytes = await renderWorkbook(t, report, await books.read(getLetterhead, t), onProgress);
  return { fileName: buildFileName(report, 'xlsx'), mimeType: WORKBOOK_MIME_TYPE, bytes };
}
