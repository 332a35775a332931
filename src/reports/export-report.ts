import type { Books, Query } from '../books/books';
import { sumBy } from '../domain/collections';
import type { OutgoingFile } from '../ports/files';
import { buildFileName } from './file-name';
import { renderDocument } from './html/render-document';
import { getLetterhead } from './letterhead';
import type { Report } from './report';
import { requireWithinRowLimit } from './row-limits';
import { renderWorkbook } from './workbook/render-workbook';

const WORKBOOK_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

function countPrintedRows({ tables }: Report): number {
  return sumBy(tables, (table) => sumBy(table.rows, (row) => 1 + (row.details?.length ?? 0)));
}

/** Returns the input of `Sharing.sharePdf`. Throws `RowLimitError` for a report that is too long. */
export async function preparePdf<Args extends unknown[]>(
  books: Books,
  buildReport: Query<Args, Report>,
  ...args: Args
): Promise<{ fileName: string; html: string }> {
  const report = await books.read(buildReport, ...args);
  requireWithinRowLimit('pdf', countPrintedRows(report));
  return { fileName: buildFileName(report, 'pdf'), html: renderDocument(report, await books.read(getLetterhead)) };
}

/** Returns the input of `Sharing.shareFile`. Throws `RowLimitError` for a report that is too long. */
export async function prepareWorkbook<Args extends unknown[]>(
  books: Books,
  buildReport: Query<Args, Report>,
  ...args: Args
): Promise<OutgoingFile> {
  const report = await books.read(buildReport, ...args);
  const bytes = await renderWorkbook(report, await books.read(getLetterhead));
  return { fileName: buildFileName(report, 'xlsx'), mimeType: WORKBOOK_MIME_TYPE, bytes };
}
