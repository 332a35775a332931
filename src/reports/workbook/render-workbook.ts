import { base64 } from '@scure/base';
import type { Logo } from '../../domain/business';
import type { Currency } from '../../domain/currency';
import type { RowStyle, SheetCell, SheetImage, SheetRow, Worksheet } from '../../lib/xlsx/workbook';
import { type WriteProgressListener, writeWorkbook } from '../../lib/xlsx/write-workbook';
import { joinDetails } from '../../text/format-text';
import type { Translator } from '../../text/translator';
import { listFigures } from '../figures';
import type { Letterhead } from '../letterhead';
import { type Cells, countTableRows, type Figure, isNumericKind, type Report, type Table } from '../report';
import { calculateColumnWidths } from './column-widths';
import { convertCell, convertPlainCell } from './sheet-cells';

const PRIMARY_COLOR = '0A5866';
const STYLES = {
  businessName: { height: 24, fontSize: 16, isBold: true, textColor: PRIMARY_COLOR },
  businessDetails: { height: 18 },
  title: { height: 24, fontSize: 13, isBold: true },
  header: { isBold: true, textColor: 'FFFFFF', backgroundColor: PRIMARY_COLOR },
  detail: { isItalic: true, textColor: '52666D' },
  total: { isBold: true, backgroundColor: 'EDF5F7', hasTopBorder: true },
} satisfies Record<string, RowStyle>;

/** In pixels. The logo lies over the first two rows, whose text is indented past it. */
const LOGO_BOX = { width: 100, height: 52 };
const PIXELS_PER_INDENT = 9;

function buildLogoImage({ pngBase64, width, height }: Logo): SheetImage {
  const scale = Math.min(LOGO_BOX.width / width, LOGO_BOX.height / height);
  return { pngBytes: base64.decode(pngBase64), width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

function buildHeaderRow({ columns }: Table): SheetRow {
  return {
    cells: columns.map(({ label, kind }) => ({ value: label, align: isNumericKind(kind) ? 'right' : 'left' })),
    style: STYLES.header,
  };
}

function buildHeadingRows(
  t: Translator,
  report: Report,
  table: Table,
  letterhead: Letterhead,
  logo?: SheetImage,
): SheetRow[] {
  const { business, detailLines, currency } = letterhead;
  const { subject, period } = report;
  const indent = logo ? Math.ceil(logo.width / PIXELS_PER_INDENT) + 1 : 0;
  const subtitle = joinDetails(
    table.period ?? period,
    subject?.details,
    t('document.currency', { code: currency.code }),
  );
  return [
    { cells: [{ value: business.name, align: 'left' }], style: { ...STYLES.businessName, indent } },
    { cells: [{ value: joinDetails(...detailLines), align: 'left' }], style: { ...STYLES.businessDetails, indent } },
    { cells: [{ value: joinDetails(table.title, subject?.name) }], style: STYLES.title },
    { cells: [{ value: subtitle }] },
    buildHeaderRow(table),
  ];
}

/** The label overflows into every column but the last, which holds the value. */
function buildFigureCells({ label, cell }: Figure, columnCount: number): Cells {
  return [{ kind: 'text', value: label }, ...Array<null>(columnCount - 2).fill(null), cell];
}

function* generatePlainRows(t: Translator, table: Table, currency: Currency): Generator<SheetRow> {
  yield buildHeaderRow(table);
  // An empty cell compresses better than a missing one, after which the next cell needs a reference.
  for (const { cells } of table.rows) {
    yield { cells: cells.map((cell) => (cell ? convertPlainCell(t, cell, currency) : {})) };
  }
}

function buildPlainSheet(t: Translator, table: Table, currency: Currency): Worksheet {
  return {
    name: table.title,
    columnWidths: calculateColumnWidths(t, table, []),
    frozenRowCount: 1,
    omitsImage: true,
    rowCount: 1 + table.rows.length,
    rows: generatePlainRows(t, table, currency),
  };
}

/** Writes one worksheet for each table. The figures follow the first table, to keep them out of its frozen rows. */
export function renderWorkbook(
  t: Translator,
  report: Report,
  letterhead: Letterhead,
  onProgress?: WriteProgressListener,
): Promise<Uint8Array> {
  const logo = letterhead.logo ? buildLogoImage(letterhead.logo) : undefined;
  const convertCells = (cells: Cells): (SheetCell | null)[] =>
    cells.map((cell) => cell && convertCell(t, cell, letterhead.currency));

  function* generateRows({ rows, totals }: Table, headingRows: SheetRow[], figureRows: Cells[]): Generator<SheetRow> {
    yield* headingRows;
    for (const { cells, details = [] } of rows) {
      yield { cells: convertCells(cells) };
      for (const detail of details) yield { cells: convertCells(detail), style: STYLES.detail };
    }
    // An empty cell takes the row's background, which a missing one does not.
    for (const cells of totals) yield { cells: convertCells(cells).map((cell) => cell ?? {}), style: STYLES.total };
    yield { cells: [] };
    for (const cells of figureRows) yield { cells: convertCells(cells) };
  }

  function buildSheet(table: Table, figures: Figure[]): Worksheet {
    if (table.isPlain) return buildPlainSheet(t, table, letterhead.currency);
    const headingRows = buildHeadingRows(t, report, table, letterhead, logo);
    const figureRows = figures.map((figure) => buildFigureCells(figure, table.columns.length));
    return {
      name: table.title,
      columnWidths: calculateColumnWidths(t, table, figureRows),
      frozenRowCount: headingRows.length,
      rowCount: headingRows.length + countTableRows(table) + table.totals.length + 1 + figureRows.length,
      rows: generateRows(table, headingRows, figureRows),
    };
  }

  const sheets = report.tables.map((table, index) => buildSheet(table, index === 0 ? listFigures(report) : []));
  return writeWorkbook({ sheets, image: logo }, onProgress);
}
