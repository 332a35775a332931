import { base64 } from '@scure/base';
import writeXlsxFile, {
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
import { type Cells, type Column, type Figure, isNumericKind, type Report, type Table } from '../report';
import { type CellConverter, createCellConverter } from './sheet-cells';

const PRIMARY_COLOR = '#0A5866';
const HEADER_STYLE = { fontWeight: 'bold', textColor: '#FFFFFF', backgroundColor: PRIMARY_COLOR } as const;
const TOTAL_STYLE = { fontWeight: 'bold', backgroundColor: '#EDF5F7', topBorderStyle: 'thin' } as const;

/** In pixels. The logo lies over the first two rows, whose text is indented past it. */
const LOGO_BOX = { width: 100, height: 52 };
const PIXELS_PER_INDENT = 9;

/** In characters. A text column grows with its content, up to `MAX_TEXT_WIDTH`. */
const COLUMN_WIDTHS: Record<Column['kind'], number> = {
  text: 10,
  date: 13,
  count: 9,
  quantity: 16,
  money: 17,
  balance: 22,
  blank: 16,
};
const MAX_TEXT_WIDTH = 60;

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

/** The label spans every column but the last, which holds the value. */
function buildFigureRow({ label, cell }: Figure, columnCount: number, convertCell: CellConverter): Row {
  return [label, ...Array<null>(columnCount - 2).fill(null), convertCell(cell)];
}

function calculateColumnWidth({ label, kind }: Column, columnIndex: number, rows: Cells[]): number {
  let maxLength = label.length;
  for (const cells of rows) {
    const cell = cells[columnIndex];
    if (cell?.kind === 'text') maxLength = Math.max(maxLength, cell.value.length);
  }
  return Math.min(Math.max(maxLength + 3, COLUMN_WIDTHS[kind]), MAX_TEXT_WIDTH);
}

/** Writes one worksheet for each table. The figures follow the first table, so that they are not frozen with its header. */
export async function renderWorkbook(report: Report, letterhead: Letterhead): Promise<Uint8Array> {
  const convertCell = createCellConverter(letterhead.currency);
  const logo = letterhead.logo && buildLogoImage(letterhead.logo);

  function buildSheet(table: Table, figures: Figure[]): Sheet<FileContent> {
    const { title, columns, totals } = table;
    const headingRows = buildHeadingRows(report, table, letterhead, logo);
    const bodyRows = table.rows.flatMap(({ cells, details = [] }) => [cells, ...details]);
    return {
      sheet: title,
      data: [
        ...headingRows,
        ...bodyRows.map((cells) => cells.map((cell) => cell && convertCell(cell))),
        ...totals.map((cells) => cells.map((cell) => ({ ...(cell && convertCell(cell)), ...TOTAL_STYLE }))),
        [],
        ...figures.map((figure) => buildFigureRow(figure, columns.length, convertCell)),
      ],
      columns: columns.map((column, index) => ({ width: calculateColumnWidth(column, index, bodyRows) })),
      stickyRowsCount: headingRows.length,
      images: logo ? [logo] : undefined,
      orientation: 'landscape',
    };
  }

  const sheets = report.tables.map((table, index) => buildSheet(table, index === 0 ? listFigures(report) : []));
  return new Uint8Array(await writeXlsxFile(sheets).toArrayBuffer());
}
