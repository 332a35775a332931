import { escapeMarkup } from '../escape-markup';
import { createValueTable } from './value-table';
import { type RowStyle, type SheetCell, TEXT_FORMAT } from './workbook';
import { SPREADSHEET_NAMESPACE } from './xml';

const FORMAT_IDS = { general: 0, text: 49, firstCustom: 164 };

/** Excel reserves the first two fills. */
const RESERVED_FILLS = ['none', 'gray125'].map((pattern) => `<fill><patternFill patternType="${pattern}"/></fill>`);

const BORDERS = ['<top/>', '<top style="thin"/>'].map(
  (top) => `<border><left/><right/>${top}<bottom/><diagonal/></border>`,
);

/** Excel bases every cell format on the named style Normal. */
const NORMAL_FORMAT = '<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>';
const NORMAL_STYLE = '<cellStyle name="Normal" xfId="0" builtinId="0"/>';

const DEFAULT_STYLE: RowStyle = {};

export interface StyleTable {
  /** Adds the combination of `rowStyle` with the format and alignment of `cell` if it is new. */
  getIndex: (cell: SheetCell, rowStyle?: RowStyle) => number;
  renderXml: () => string;
}

function renderFont({ isBold, isItalic, fontSize = 11, textColor }: RowStyle): string {
  const emphasis = `${isBold ? '<b/>' : ''}${isItalic ? '<i/>' : ''}`;
  const color = textColor === undefined ? '' : `<color rgb="FF${textColor}"/>`;
  return `<font>${emphasis}<sz val="${fontSize}"/>${color}<name val="Calibri"/><family val="2"/></font>`;
}

function renderFill(color: string): string {
  return `<fill><patternFill patternType="solid"><fgColor rgb="FF${color}"/></patternFill></fill>`;
}

function renderList(tagName: string, elements: readonly string[]): string {
  return elements.length === 0 ? '' : `<${tagName} count="${elements.length}">${elements.join('')}</${tagName}>`;
}

export function createStyleTable(): StyleTable {
  const formats = createValueTable();
  const fonts = createValueTable(renderFont(DEFAULT_STYLE));
  const fills = createValueTable(...RESERVED_FILLS);
  const cellStyles = createValueTable(renderCellStyle({}, DEFAULT_STYLE));
  const indexCache = new Map<RowStyle, Map<string, number>>();

  function getFormatId(format: string | undefined): number {
    if (format === undefined) return FORMAT_IDS.general;
    return format === TEXT_FORMAT ? FORMAT_IDS.text : FORMAT_IDS.firstCustom + formats.getIndex(format);
  }

  function renderCellStyle({ format, align }: SheetCell, rowStyle: RowStyle): string {
    const { backgroundColor, hasTopBorder, indent = 0 } = rowStyle;
    const fontId = fonts.getIndex(renderFont(rowStyle));
    const fillId = backgroundColor === undefined ? 0 : fills.getIndex(renderFill(backgroundColor));
    const alignment = align === undefined ? '' : `<alignment horizontal="${align}" indent="${indent}"/>`;
    return (
      `<xf numFmtId="${getFormatId(format)}" fontId="${fontId}" fillId="${fillId}" borderId="${hasTopBorder ? 1 : 0}"` +
      ` xfId="0" applyNumberFormat="1" applyFont="1" applyFill="1" applyBorder="1" applyAlignment="1">${alignment}</xf>`
    );
  }

  function getIndex(cell: SheetCell, rowStyle = DEFAULT_STYLE): number {
    let indexByKey = indexCache.get(rowStyle);
    if (!indexByKey) {
      indexByKey = new Map();
      indexCache.set(rowStyle, indexByKey);
    }
    const key = `${cell.align} ${cell.format}`;
    let index = indexByKey.get(key);
    if (index === undefined) {
      index = cellStyles.getIndex(renderCellStyle(cell, rowStyle));
      indexByKey.set(key, index);
    }
    return index;
  }

  function renderXml(): string {
    const numberFormats = formats.values.map(
      (format) => `<numFmt numFmtId="${getFormatId(format)}" formatCode="${escapeMarkup(format)}"/>`,
    );
    const lists = [
      renderList('numFmts', numberFormats),
      renderList('fonts', fonts.values),
      renderList('fills', fills.values),
      renderList('borders', BORDERS),
      renderList('cellStyleXfs', [NORMAL_FORMAT]),
      renderList('cellXfs', cellStyles.values),
      renderList('cellStyles', [NORMAL_STYLE]),
    ];
    return `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">${lists.join('')}</styleSheet>`;
  }

  return { getIndex, renderXml };
}
