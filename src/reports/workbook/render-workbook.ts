import { base64 } from '@scure/base';
import writeXlsxFile, {
  type CellObject,
  type FileContent,
  type Image,
  type Row,
  type Sheet,
} from 'write-excel-file/universal-single-thread';
import type { Logo } from '../../domain/business';
import { DOCUMENT_TEXT } from '../../text/documents';
import { joinDetails } from '../../text/format-text';
import { listFigures } from '../figures';
import type { Letterhead } from '../letterhead';
import { type Cells, type Figure, isNumericKind, type Report, type Table } from '../report';
import { convertCell, estimateCellLength } from './sheet-cells';

const FONT = { fontFamily: 'Calibri', fontSize: 11 };
const PRIMARY_COLOR = '#0A5866';
const HEADER_STYLE = { fontWeight: 'bold', textColor: '#FFFFFF', backgroundColor: PRIMARY_COLOR } as const;
const DETAIL_STYLE = { textColor: '#52666D', fontStyle: 'italic' } as const;
const TOTAL_STYLE = { fontWeight: 'bold', backgroundColor: '#EDF5F7', topBorderStyle: 'thin' } as const;

/** In pixels. The logo lies over the first two rows, whose text is indented past it. */
const LOGO_BOX = { width: 100, height: 52 };
const PIXELS_PER_INDENT = 9;

/** In characters. */
const COLUMN_WIDTH = { min: 10, max: 48, padding: 2 };

function buildLogoImage({ pngBase64, width, height }: Logo): Image {
  const scale = Math.min(LOGO_BOX.width / width, LOGO_BOX.height / height);
  return {
    content: Uint8Array.from(base64.decode(pngBase64)).buffer,
    contentType: 'image/png',
    width: Math.ceil(width * scale),
    height: Math.ceil(height * scale),
    dpi: 96,
    anchor: { row: 1, column: 1 },
    offsetX: 2,
    offsetY: 2,
  };
}

function buildHeadingRows(report: Report, table: Table, letterhead: Letterhead, logo: Image | null): Row[] {
  const { business, detailLines, currency } = letterhead;
  const { subject, period } = report;
  const besideLogo = { align: 'left', indent: logo ? Math.ceil(logo.width / PIXELS_PER_INDENT) + 1 : 0 } as const;
  return [
    [{ ...besideLogo, value: business.name, fontWeight: 'bold', fontSize: 16, textColor: PRIMARY_COLOR, height: 24 }],
    [{ ...besideLogo, value: joinDetails(...detailLines), height: 18 }],
    [{ value: joinDetails(table.title, subject?.name), fontWeight: 'bold', fontSize: 13, height: 24 }],
    [joinDetails(table.period ?? period, subject?.details, DOCUMENT_TEXT.describeCurrency(currency))],
    table.columns.map(({ label, kind }) => ({
      ...HEADER_STYLE,
      value: label,
      align: isNumericKind(kind) ? 'right' : 'left',
    })),
  ];
}

/** The label overflows into every column but the last, which holds the value. */
function buildFigureCells({ label, cell }: Figure, columnCount: number): Cells {
  return [{ kind: 'text', value: label }, ...Array<null>(columnCount - 2).fill(null), cell];
}

function calculateColumnWidth(label: string, columnIndex: number, rows: Cells[]): number {
  let maxLength = label.length;
  for (const cells of rows) {
    const cell = cells[columnIndex];
    if (cell) maxLength = Math.max(maxLength, estimateCellLength(cell));
  }
  return Math.min(Math.max(maxLength + COLUMN_WIDTH.padding, COLUMN_WIDTH.min), COLUMN_WIDTH.max);
}

/** Writes one worksheet for each table. The figures follow the first table, to keep them out of its frozen rows. */
export async function renderWorkbook(report: Report, letterhead: Letterhead): Promise<Uint8Array> {
  const logo = letterhead.logo && buildLogoImage(letterhead.logo);
  const convertRow = (cells: Cells): (CellObject | null)[] =>
    cells.map((cell) => cell && convertCell(cell, letterhead.currency));

  function buildSheet(table: Table, figures: Figure[]): Sheet<FileContent> {
    const { title, columns, rows, totals } = table;
    const headingRows = buildHeadingRows(report, table, letterhead, logo);
    const figureRows = figures.map((figure) => buildFigureCells(figure, columns.length));
    const allRows = [...rows.flatMap(({ cells, details = [] }) => [cells, ...details]), ...totals, ...figureRows];
    return {
      sheet: title,
      data: [
        ...headingRows,
        ...rows.flatMap(({ cells, details = [] }) => [
          convertRow(cells),
          ...details.map((detail) => convertRow(detail).map((cell) => cell && { ...cell, ...DETAIL_STYLE })),
        ]),
        ...totals.map((cells) => convertRow(cells).map((cell) => ({ ...cell, ...TOTAL_STYLE }))),
        [],
        ...figureRows.map(convertRow),
      ],
      columns: columns.map(({ label }, index) => ({ width: calculateColumnWidth(label, index, allRows) })),
      stickyRowsCount: headingRows.length,
      images: logo ? [logo] : undefined,
      orientation: 'landscape',
    };
  }

  const sheets = report.tables.map((table, index) => buildSheet(table, index === 0 ? listFigures(report) : []));
  return new Uint8Array(await writeXlsxFile(sheets, FONT).toArrayBuffer());
}
