import type { ReadContext } from '../../books/context';
import { listActiveCloses } from '../../books/reporting/office-records';
import type { DayClose } from '../../books/tables';
import type { DateRange } from '../../domain/date';
import { calculateExpectedCash } from '../../domain/day-close';
import { formatDateRange } from '../../text/format-date';
import type { Translator } from '../../text/translator';
import { buildTable } from '../build-table';
import { listReportNames, REPORT_BUILDERS, REPORT_GROUP_NAMES } from '../catalog';
import { defineDateColumn } from '../common-columns';
import { listFigures } from '../figures';
import type { Column, Report, Row, Table } from '../report';
import { requireListableRange } from '../row-limits';
import { defineCashFlowLines } from './closing-sheet';
import { buildVoucherTable } from './voucher-table';

function defineSummaryColumns(t: Translator): Column[] {
  return [
    { label: t('reportLabels.report'), kind: 'text', role: 'caption' },
    { label: t('reportLabels.particulars'), kind: 'text', role: 'title' },
    { label: t('reportLabels.total'), kind: 'money', role: 'value' },
  ];
}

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

function buildCloseTable(t: Translator, closes: DayClose[]): Table {
  return buildTable(t, closes, {
    title: t('reportTitles.closes'),
    columns: [
      defineDateColumn(t),
      ...defineCashFlowLines(t).map((line) => ({ ...line, kind: 'money' as const })),
      { label: t('closing.expectedCash'), kind: 'money', total: null, getValue: calculateExpectedCash },
      {
        label: t('closing.countedCash'),
        kind: 'money',
        total: null,
        getValue: (close) => (close.countedOn === null ? close.countedCash : null),
      },
      { label: t('closing.difference'), kind: 'money', getValue: (close) => close.difference },
    ],
  });
}

/** Everything for an accountant: a summary, the table of every report, the day closes and the vouchers. */
export async function buildAccountsWorkbook(context: ReadContext, t: Translator, range: DateRange): Promise<Report> {
  await requireListableRange(context, range);
  const summary: Table = { title: t('reportTitles.summary'), columns: defineSummaryColumns(t), rows: [], totals: [] };
  const tables = [summary];
  for (const groupName of REPORT_GROUP_NAMES) {
    const reports: Report[] = [];
    for (const name of await listReportNames(context, groupName, range))
      reports.push(await REPORT_BUILDERS[name](context, t, range));
    summary.rows.push(...buildSummaryRows(reports));
    tables.push(...reports.flatMap((report) => report.tables.map((table) => ({ ...table, period: report.period }))));
  }
  tables.push(buildCloseTable(t, await listActiveCloses(context, range)));
  tables.push(await buildVoucherTable(context, t, range));
  return { title: t('reportTitles.accounts'), period: formatDateRange(t, range), figures: [], tables };
}
