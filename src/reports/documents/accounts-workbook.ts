import type { ReadContext } from '../../books/context';
import { listActiveCloses } from '../../books/reporting/office-records';
import type { DayClose } from '../../books/tables';
import type { DateRange } from '../../domain/date';
import { calculateExpectedCash } from '../../domain/day-close';
import { CLOSING_TEXT } from '../../text/closing';
import { formatDateRange } from '../../text/documents';
import { LABELS, TITLES } from '../../text/report-labels';
import { buildTable } from '../build-table';
import { REPORT_BUILDERS, REPORT_GROUP_NAMES, REPORT_GROUPS } from '../catalog';
import { DATE_COLUMN } from '../common-columns';
import { listFigures } from '../figures';
import type { Column, Report, Row, Table } from '../report';
import { requireListableRange } from '../row-limits';
import { CASH_FLOW_LINES } from './closing-sheet';

const SUMMARY_COLUMNS: Column[] = [
  { label: LABELS.report, kind: 'text', role: 'caption' },
  { label: LABELS.particulars, kind: 'text', role: 'title' },
  { label: LABELS.total, kind: 'money', role: 'value' },
];

/** The reports of a group share figures, each of which is listed once, under the first report that has it. */
function buildSummaryRows(reports: Report[]): Row[] {
  const figures = reports.flatMap((report) =>
    listFigures(report).map((figure) => ({ ...figure, title: report.title })),
  );
  return figures
    .filter(({ label }, index) => figures.findIndex((figure) => figure.label === label) === index)
    .map(({ title, label, cell }) => ({
      cells: [{ kind: 'text', value: title }, { kind: 'text', value: label }, cell],
    }));
}

function buildCloseTable(closes: DayClose[]): Table {
  return buildTable(closes, {
    title: TITLES.closes,
    columns: [
      DATE_COLUMN,
      ...CASH_FLOW_LINES.map((line) => ({ ...line, kind: 'money' as const })),
      { label: CLOSING_TEXT.expectedCash, kind: 'money', total: null, getValue: calculateExpectedCash },
      { label: CLOSING_TEXT.countedCash, kind: 'money', total: null, getValue: (close) => close.countedCash },
      { label: CLOSING_TEXT.difference, kind: 'money', getValue: (close) => close.difference },
    ],
  });
}

/** Everything for an accountant: a summary, the table of every report, and the day closes. */
export async function buildAccountsWorkbook(context: ReadContext, range: DateRange): Promise<Report> {
  await requireListableRange(context, range);
  const summary: Table = { title: TITLES.summary, columns: SUMMARY_COLUMNS, rows: [], totals: [] };
  const tables = [summary];
  for (const groupName of REPORT_GROUP_NAMES) {
    const reports: Report[] = [];
    for (const name of REPORT_GROUPS[groupName]) reports.push(await REPORT_BUILDERS[name](context, range));
    summary.rows.push(...buildSummaryRows(reports));
    tables.push(...reports.flatMap((report) => report.tables.map((table) => ({ ...table, period: report.period }))));
  }
  tables.push(buildCloseTable(await listActiveCloses(context, range)));
  return { title: TITLES.accounts, period: formatDateRange(range), figures: [], tables };
}
