import { utils, write, type WorkSheet, type WritingOptions } from '@e965/xlsx';

/** The lines of a CSV file, or a file's bytes. */
export type Content = string[] | Uint8Array;

export function buildFile(content: Content, fileName = 'sheet.csv') {
  return { fileName, bytes: Array.isArray(content) ? new TextEncoder().encode(content.join('\n')) : content };
}

export function buildWorkbook(
  sheets: Record<string, unknown[][] | WorkSheet>,
  options: WritingOptions & { date1904?: boolean } = {},
) {
  const workbook = { ...utils.book_new(), Workbook: { WBProps: { date1904: options.date1904 } } };
  for (const [name, sheet] of Object.entries(sheets)) {
    utils.book_append_sheet(workbook, Array.isArray(sheet) ? utils.aoa_to_sheet(sheet) : sheet, name);
  }
  return new Uint8Array(write(workbook, { type: 'array', bookType: 'xlsx', compression: true, ...options }));
}
