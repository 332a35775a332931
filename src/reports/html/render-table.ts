import type { Currency } from '../../domain/currency';
import type { IsoDate } from '../../domain/date';
import { memoize } from '../../lib/memoize';
import { formatDate } from '../../text/format-date';
import type { Translator } from '../../text/translator';
import { formatCell } from '../format-cell';
import { type Cell, type Cells, isNumericKind, type Row, type Table } from '../report';
import { type Markup, markup } from './markup';

/** In lines. A page holds at least this many, even of a round sheet's tall ones. */
const HEADER_INTERVAL = 18;

/** A longer word could make the table wider than the page. A bank reference has up to 22 characters. */
const LONG_WORD = /(\S{25,})/;
/** Each piece ends in an operator or a slash, or ends the word. */
const WORD_PIECE = /[^+−×/]*[+−×/]|[^+−×/]+/g;

/** Words stay whole. A long list of weighings breaks between its numbers, and any other long word where it must. */
function renderText(text: string): (string | Markup[])[] {
  const renderPiece = (piece: string): Markup =>
    LONG_WORD.test(piece) ? markup`<span class="long-word">${piece}</span>` : markup`${piece}<wbr>`;
  return text
    .split(LONG_WORD)
    .map((part) => (LONG_WORD.test(part) ? (part.match(WORD_PIECE) ?? []).map(renderPiece) : part));
}

export function renderTable(t: Translator, { columns, rows, totals }: Table, currency: Currency): Markup {
  const classNames = columns.map(({ kind }) => (isNumericKind(kind) ? `numeric ${kind}` : kind));
  const formatCachedDate = memoize((date: IsoDate) => formatDate(t, date));
  const formatTableCell = (cell: Cell): string =>
    cell.kind === 'date' ? formatCachedDate(cell.value) : formatCell(t, cell, currency, 'documentTable');

  function renderCells(cells: Cells): Markup[] {
    return classNames.map((className, index) => {
      const cell = cells[index];
      const text = cell ? renderText(formatTableCell(cell)) : null;
      return markup`<td class="${cell?.value === 0 ? `${className} zero` : className}">${text}</td>`;
    });
  }

  // A row and its details share a <tbody>, which the stylesheet keeps on one page.
  function renderRow({ cells, details = [] }: Row): Markup {
    const detailRows = details.map((detail) => markup`<tr class="detail">${renderCells(detail)}</tr>`);
    return markup`<tbody><tr>${renderCells(cells)}</tr>${detailRows}</tbody>`;
  }

  const headers = columns.map(({ label }, index) => markup`<th class="${classNames[index] ?? null}">${label}</th>`);

  // iOS does not repeat a <thead> on each page, so the stylesheet shows these copies there.
  const body: Markup[] = [];
  let lineCount = 0;
  for (const row of rows) {
    if (lineCount >= HEADER_INTERVAL) {
      body.push(markup`<tbody class="repeated-header"><tr>${headers}</tr></tbody>`);
      lineCount = 0;
    }
    body.push(renderRow(row));
    lineCount += 1 + (row.details?.length ?? 0);
  }

  const emptyRow = markup`<tbody><tr><td class="empty" colspan="${columns.length}">${t('document.noRows')}</td></tr></tbody>`;
  // The totals are not in a <tfoot>, which would repeat on every page.
  return markup`<table>
    <thead><tr>${headers}</tr></thead>
    ${rows.length === 0 ? emptyRow : body}
    <tbody class="totals">${totals.map((cells) => markup`<tr>${renderCells(cells)}</tr>`)}</tbody>
  </table>`;
}
