import type { ImportType } from '../books/import-tables';
import { WORKBOOK_MIME_TYPE } from '../lib/xlsx/package-parts';
import { type RowStyle, type SheetRow as OutputRow, TEXT_FORMAT } from '../lib/xlsx/workbook';
import { writeWorkbook } from '../lib/xlsx/write-workbook';
import type { OutgoingFile } from '../ports/files';
import type { Translator } from '../text/translator';
import { parseDate } from './cells/dates';
import { parseNumber } from './cells/numbers';
import type { Field } from './headers/headers';
import type { ImportPlan } from './plan/plan-import';
import { type Cell, getMergedCell, type SheetRow } from './sheet';
import { DATE_FIELDS, NUMBER_FIELDS } from './table/column-formats';
import type { TypedTable } from './table/columns';
import { getColumnName, getFieldLabel } from './wording/columns';
import { listSkippedRows } from './wording/notices';
import { getTemplateExamples } from './wording/template-examples';

const HEADER_STYLE: RowStyle = { isBold: true };
const COLUMN_WIDTH = 18;
const TEMPLATE_ROW_COUNT = 500;
const EXPORT_DECIMALS = 6;
/** Formatted as text in a template, so that Excel keeps their leading zeros and last digits. */
const IDENTIFIER_FIELDS: Field[] = ['phone', 'billNumber', 'chequeNumber', 'reference'];

async function buildWorkbookFile(
  baseName: string,
  rowsBySheetName: Record<string, OutputRow[]>,
  columnCount: number,
): Promise<OutgoingFile> {
  const columnWidths = Array<number>(columnCount).fill(COLUMN_WIDTH);
  const sheets = Object.entries(rowsBySheetName).map(([name, rows]) => ({
    name,
    columnWidths,
    rowCount: rows.length,
    rows,
  }));
  return { fileName: `${baseName}.xlsx`, mimeType: WORKBOOK_MIME_TYPE, bytes: await writeWorkbook({ sheets }) };
}

function buildRow(values: Cell[], style?: RowStyle): OutputRow {
  return { cells: values.map((value) => ({ value })), style };
}

/** The examples have a sheet of their own, so that they are not imported along with the owner's rows. */
export function buildTemplateFile(t: Translator, sheetType: ImportType): Promise<OutgoingFile> {
  const examples = getTemplateExamples(t)[sheetType];
  const fields = [...new Set(examples.flatMap((example) => Object.keys(example) as Field[]))];
  const headerRow = buildRow(
    fields.map((field) => getFieldLabel(t, sheetType, field)),
    HEADER_STYLE,
  );
  const blankRow = {
    cells: fields.map((field) => (IDENTIFIER_FIELDS.includes(field) ? { format: TEXT_FORMAT } : null)),
  };
  const sheets = {
    [t(`sheetTypes.${sheetType}`)]: [headerRow, ...Array<OutputRow>(TEMPLATE_ROW_COUNT).fill(blankRow)],
    [t('importFiles.exampleSheetName')]: [
      headerRow,
      ...examples.map((example) => buildRow(fields.map((field) => example[field] ?? ''))),
    ],
  };
  return buildWorkbookFile(t(`importFiles.templateNames.${sheetType}`), sheets, fields.length);
}

/** Spells dates and numbers unambiguously: the few skipped rows may not show the formats that the whole sheet did. */
function resolveCells(table: TypedTable, row: SheetRow): Cell[] {
  const { sheet, headers, mapping, dateOrders, decimalMarks, currency } = table;
  const length = Math.max(headers.length, row.cells.length);
  const cells = Array.from({ length }, (_, index) => row.cells[index] ?? '');
  for (const [field, index] of Object.entries(mapping) as [Field, number][]) {
    if (NUMBER_FIELDS.includes(field)) {
      const number = parseNumber(cells[index] ?? '', {
        decimalMark: decimalMarks[field] ?? '.',
        decimals: EXPORT_DECIMALS,
        currency,
      });
      const value = (number?.scaled ?? 0) / 10 ** EXPORT_DECIMALS;
      if (number) cells[index] = number.label === '' ? value : `${value} ${number.label}`;
    } else {
      const cell = getMergedCell(row, index);
      const date = DATE_FIELDS.includes(field)
        ? parseDate(cell, dateOrders[field] ?? 'dayFirst', sheet.isDate1904)
        : null;
      cells[index] = date ?? cell;
    }
  }
  return cells;
}

/** Returns the skipped rows under the sheet's own title and header, each after its reason, ready to mend and import. */
export function buildSkippedRowsFile(t: Translator, plan: ImportPlan): Promise<OutgoingFile> {
  const { source } = plan.reading;
  const { sheet, headerIndex, headers } = source;
  const skipped = listSkippedRows(t, plan)
    .flatMap(({ title, message, rows }) => rows.map((row) => ({ row, reason: `${title}: ${message}` })))
    .sort((first, second) => first.row.rowNumber - second.row.rowNumber)
    // A row that holds several records is listed once for each.
    .filter(({ row }, index, sorted) => row !== sorted[index - 1]?.row);
  const rows = [
    ...sheet.rows.slice(0, Math.max(headerIndex, 0)).map((row) => buildRow(row.cells)),
    buildRow(
      [t('importFiles.reasonHeader'), ...headers.map((_, index) => getColumnName(t, headers, index))],
      HEADER_STYLE,
    ),
    ...skipped.map(({ row, reason }) => buildRow([reason, ...resolveCells(source, row)])),
  ];
  return buildWorkbookFile(
    t('importFiles.skippedRowsName'),
    { [t(`sheetTypes.${source.sheetType}`)]: rows },
    headers.length + 1,
  );
}
