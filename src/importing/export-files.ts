import type { ImportType } from '../books/import-tables';
import { groupBy } from '../lib/collections';
import { WORKBOOK_MIME_TYPE } from '../lib/xlsx/package-parts';
import { type RowStyle, type SheetRow as OutputRow, TEXT_FORMAT } from '../lib/xlsx/workbook';
import { writeWorkbook } from '../lib/xlsx/write-workbook';
import type { OutgoingFile } from '../ports/files';
import type { Translator } from '../text/translator';
import { parseDate } from './cells/dates';
import { parseNumber } from './cells/numbers';
import type { CommittedPlan } from './commit-import';
import { DATE_FIELDS, type Field, NUMBER_FIELDS } from './headers/headers';
import type { ImportPlan } from './plan/plan-import';
import { isCorrectionQuestion, type SheetRows } from './plan/questions';
import { type Cell, getMergedCell, type SheetRow } from './sheet';
import type { TypedTable } from './table/columns';
import { formatTags } from './table/tags';
import { getFieldLabel } from './wording/columns';
import { listSkippedRows } from './wording/notices';
import { getTemplateExamples } from './wording/template-examples';

const HEADER_STYLE: RowStyle = { isBold: true };
const TAG_STYLE: RowStyle = { fontSize: 7, textColor: '808080' };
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
  const buildTagRow = (isExample: boolean): OutputRow =>
    buildRow(formatTags({ sheetType, fields, isExample, continuedImport: null }), TAG_STYLE);
  const sheets = {
    [t(`sheetTypes.${sheetType}`)]: [
      buildTagRow(false),
      headerRow,
      ...Array<OutputRow>(TEMPLATE_ROW_COUNT).fill(blankRow),
    ],
    [t('importFiles.exampleSheetName')]: [
      buildTagRow(true),
      headerRow,
      ...examples.map((example) => buildRow(fields.map((field) => example[field] ?? ''))),
    ],
  };
  return buildWorkbookFile(t(`importFiles.templateNames.${sheetType}`), sheets, fields.length);
}

/** Spells dates and numbers unambiguously: the few skipped rows may not show the formats that the whole sheet did. */
function resolveCell(table: TypedTable, row: SheetRow, columnIndex: number): Cell {
  const { fields, dateOrders, decimalMarks, currency, dateContext } = table;
  const field = fields[columnIndex] ?? 'ignored';
  if (!NUMBER_FIELDS.includes(field)) {
    const cell = getMergedCell(row, columnIndex);
    return (DATE_FIELDS.includes(field) ? parseDate(cell, dateOrders[field] ?? 'dayFirst', dateContext) : null) ?? cell;
  }
  const cell = row.cells[columnIndex] ?? '';
  const number = parseNumber(cell, { decimalMark: decimalMarks[field] ?? '.', decimals: EXPORT_DECIMALS, currency });
  if (!number) return cell;
  const value = number.scaled / 10 ** EXPORT_DECIMALS;
  return number.label === '' ? value : `${value} ${number.label}`;
}

/**
 * Returns the reason for each row that mending can bring in. A row that is partly in the books, or that would correct
 * an entry there, must come from the original file: here it would count as new.
 */
export function getMendableRows(t: Translator, plan: ImportPlan): Map<SheetRow, SheetRows & { reason: string }> {
  const skipped = listSkippedRows(t, plan).flatMap(({ title, message, groups }) =>
    groups.flatMap((group) => group.rows.map((row) => [row, { ...group, reason: `${title}: ${message}` }] as const)),
  );
  const mendable = new Map(skipped);
  const correcting = plan.questions.filter(isCorrectionQuestion);
  const entries = [...plan.accepted.map(({ record }) => record), ...plan.repeated].filter(
    ({ kind }) => kind !== 'opening',
  );
  for (const { rows } of [...entries, ...correcting.flatMap(({ groups }) => groups)]) {
    for (const row of rows) mendable.delete(row);
  }
  return mendable;
}

/** Returns the skipped rows of each sheet under its own header, each after its reason, ready to mend and import. */
export function buildSkippedRowsFile(t: Translator, plan: ImportPlan & Partial<CommittedPlan>): Promise<OutgoingFile> {
  const rowsBySource = groupBy([...getMendableRows(t, plan)], ([, { source }]) => source);
  const sheets = [...rowsBySource].map(([source, skipped], index) => {
    const { headers, options } = source;
    const sheetType = source.sheetType as ImportType;
    const fields: Field[] = ['skipReason', ...source.fields.map((field) => field ?? 'ignored')];
    const rows = [
      ...(source.usedDefaults.has('balanceDate')
        ? [buildRow([t('importDefaults.names.balanceDate'), options.balanceDate])]
        : []),
      buildRow(formatTags({ sheetType, fields, isExample: false, continuedImport: plan.reference ?? null }), TAG_STYLE),
      buildRow([t('importFields.skipReason'), ...headers], HEADER_STYLE),
      ...skipped
        .sort(([first], [second]) => first.rowNumber - second.rowNumber)
        .map(([row, { reason }]) => {
          const length = Math.max(headers.length, row.cells.length);
          return buildRow([
            reason,
            ...Array.from({ length }, (_, columnIndex) => resolveCell(source, row, columnIndex)),
          ]);
        }),
    ];
    const typeName = t(`sheetTypes.${sheetType}`);
    return [rowsBySource.size > 1 ? `${index + 1} ${typeName}` : typeName, rows] as const;
  });
  const columnCount = Math.max(0, ...[...rowsBySource.keys()].map(({ headers }) => headers.length)) + 1;
  return buildWorkbookFile(t('importFiles.skippedRowsName'), Object.fromEntries(sheets), columnCount);
}
