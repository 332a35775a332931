import * as XLSX from '@e965/xlsx';
import { prepareWorkbook } from '../../src/reports/export-report';
import { listFigures } from '../../src/reports/figures';
import type { Cell, Report, Table } from '../../src/reports/report';
import { t } from '../support/translator';

/** Money is in rupees and a quantity in whole units. */
export function readCell(cell: Cell | null) {
  if (cell === null) return null;
  if (cell.kind === 'quantity') return cell.value.thousandths / 1000;
  // Adding 0 turns -0 into 0, which toEqual tells apart.
  return cell.kind === 'money' || cell.kind === 'balance' ? cell.value / 100 + 0 : cell.value;
}

export function readFigures(report: Report) {
  return Object.fromEntries(listFigures(report).map(({ label, cell }) => [label, readCell(cell)]));
}

export function readRows(report: Report, tableIndex = 0) {
  return report.tables[tableIndex].rows.map((row) => row.cells.map(readCell));
}

export function readTotals(report: Report, tableIndex = 0) {
  return report.tables[tableIndex].totals.map((cells) => cells.map(readCell));
}

/** Rows, their details and totals, in the order that documents show them. */
export function listTableLines(table: Table) {
  return [...table.rows.flatMap(({ cells, details = [] }) => [cells, ...details]), ...table.totals];
}

function readSheetCell(cell: XLSX.CellObject | undefined) {
  if (cell?.v === undefined) return null;
  return cell.t === 'n' && XLSX.SSF.is_date(cell.z) ? XLSX.SSF.format('yyyy-mm-dd', cell.v) : cell.v;
}

export function exportWorkbook(books, buildReport, ...args) {
  return prepareWorkbook(books, t, (context) => buildReport(context, t, ...args));
}

export function parseWorkbook(bytes: Uint8Array) {
  return XLSX.read(bytes, { dense: true, cellNF: true });
}

/** Returns the first `columnCount` values of each row, with dates as YYYY-MM-DD. */
export function readSheetRows(sheet: XLSX.WorkSheet, columnCount: number) {
  return Array.from(sheet['!data'], (row) =>
    Array.from({ length: columnCount }, (_, index) => readSheetCell(row?.[index])),
  );
}

/** Returns the HTML of each cell of each table row. */
export function readHtmlRows(html: string) {
  const rows = [...html.matchAll(/<tr[^>]*>(.*?)<\/tr>/gs)];
  return rows.map(([, row]) => [...row.matchAll(/<t[dh][^>]*>(.*?)<\/t[dh]>/gs)].map(([, text]) => text));
}
