import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { IsoDate } from '../domain/date';
import type { ReportGroupName, ReportName } from '../reports/catalog';
import type { RangeName } from '../reports/date-ranges';
import type { RowLimitName } from '../reports/row-limits';
import type { ChartInterval } from '../reports/trade-chart';

export const REPORT_GROUP_TEXT: Record<ReportGroupName, { title: string; subtitle: string }> = {
  sales: { title: 'Sales', subtitle: 'By day, customer and fish' },
  collections: { title: 'Collections', subtitle: 'By method and place' },
  aging: { title: 'Receivables aging', subtitle: 'Who is how late' },
  balances: { title: 'Outstanding balances', subtitle: 'Opening, billed, paid, closing' },
  discounts: { title: 'Discounts', subtitle: 'On bills and waived' },
  expenses: { title: 'Expenses', subtitle: 'By category' },
};

export const REPORT_VIEW_LABELS: Record<ReportName, string> = {
  salesByDay: 'Day',
  salesByCustomer: 'Customer',
  salesByItem: 'Fish',
  billRegister: 'Bills',
  collectionsByMethod: 'Method',
  collectionsByDay: 'Day',
  receiptRegister: 'Receipts',
  aging: 'Customer',
  balances: 'Customer',
  discounts: 'Customer',
  adjustmentRegister: 'All adjustments',
  expensesByCategory: 'Category',
  expenseRegister: 'All expenses',
};

export const RANGE_LABELS: Record<RangeName, string> = {
  recent: 'Recent',
  today: 'Today',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  financialYear: 'Financial year',
  lastFinancialYear: 'Last financial year',
  custom: 'Custom',
};

export const REPORTS_TEXT = {
  dates: 'Dates',
  chooseDates: 'Choose dates',
  from: 'From',
  to: 'To',
  applyDates: 'Show these dates',
  view: 'Show by',
  sales: 'Sales',
  collections: 'Collections',
  chart: 'Chart of sales against collections',
  accountantTitle: 'Workbook for your accountant',
  accountantSubtitle: 'Every report for these dates, in one Excel file',
  emptyHint: 'Go back to choose other dates.',
  describeBounced: (amount: string): string => `Collections are after ${amount} bounced.`,
  describeCell: (label: string, value: string): string => `${label} ${value}`,
  describeDeduction: (amount: string): string => `−${amount}`,
};

export const EXPORT_TEXT = { pdf: 'Export PDF', workbook: 'Export Excel', preparing: 'Preparing the file…' };

export const ROW_LIMIT_TEXT: Record<RowLimitName, (maxRowCount: number) => string> = {
  pdf: (maxRowCount) => `A PDF holds up to ${maxRowCount} rows. Choose fewer days, or export to Excel.`,
  register: (maxRowCount) => `These dates hold over ${maxRowCount} entries, too many to list. Choose fewer days.`,
};

const AXIS_LABEL_PATTERNS: Record<ChartInterval, string> = { day: 'd', month: 'MMM', year: 'yyyy' };

/** "7", "Jan" or "2027" */
export function formatAxisLabel(date: IsoDate, interval: ChartInterval): string {
  return format(parseISO(date), AXIS_LABEL_PATTERNS[interval]);
}
