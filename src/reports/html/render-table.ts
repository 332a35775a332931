import type { Currency } from '../../domain/currency';
import type { Translator } from '../../text/translator';
import { formatCell } from '../format-cell';
import { type Cells, isNumericKind, type Row, type Table } from '../report';
import { type Markup, markup } from './markup';

export function renderTable(t: Translator, { columns, rows, totals }: Table, currency: Currency): Markup {
  const classNames = columns.map(({ kind }) => (isNumericKind(kind) ? `numeric ${kind}` : kind));

  function renderCells(cells: Cells): Markup[] {
    return classNames.map((className, index) => {
      const cell = cells[index];
      const text = cell ? formatCell(t, cell, currency, 'documentTable') : null;
      return markup`<td class="${cell?.value === 0 ? `${className} zero` : className}">${text}</td>`;
    });
  }

  // A row and its details share a <tbody>, which the stylesheet keeps on one page.
  function renderRow({ cells, details = [] }: Row): Markup {
    const detailRows = details.map((detail) => markup`<tr class="detail">${renderCells(detail)}</tr>`);
    return markup`<tbody><tr>${renderCells(cells)}</tr>${detailRows}</tbody>`;
  }

  const headers = columns.map(({ label }, index) => markup`<th class="${classNames[index] ?? null}">${label}</th>`);
  const emptyRow = markup`<tbody><tr><td class="empty" colspan="${columns.length}">${t('document.noRows')}</td></tr></tbody>`;
  // The totals are not in a <tfoot>, which would repeat on every page.
  return markup`<table>
    <thead><tr>${headers}</tr></thead>
    ${rows.length === 0 ? emptyRow : rows.map(renderRow)}
    <tbody class="totals">${totals.map((cells) => markup`<tr>${renderCells(cells)}</tr>`)}</tbody>
  </table>`;
}
