import { listSavedRounds } from '../books/collect/round-queries';
import type { ReadContext } from '../books/context';
import type { DateRange } from '../domain/date';
import { buildCollectionsByDay, buildCollectionsByMethod } from './builders/collections';
import { buildCollectionsByCollector } from './builders/collectors';
import { buildDiscounts } from './builders/discounts';
import { buildExpenseRegister, buildExpensesByCategory } from './builders/expenses';
import { buildAging, buildBalances } from './builders/receivables';
import { buildAdjustmentRegister, buildBillRegister, buildReceiptRegister } from './builders/registers';
import { buildSalesByCustomer, buildSalesByDay, buildSalesByItem } from './builders/sales';
import type { ReportBuilder } from './report';

export const REPORT_BUILDERS = {
  salesByDay: buildSalesByDay,
  salesByCustomer: buildSalesByCustomer,
  salesByItem: buildSalesByItem,
  billRegister: buildBillRegister,
  collectionsByMethod: buildCollectionsByMethod,
  collectionsByDay: buildCollectionsByDay,
  collectionsByCollector: buildCollectionsByCollector,
  receiptRegister: buildReceiptRegister,
  aging: buildAging,
  balances: buildBalances,
  discounts: buildDiscounts,
  adjustmentRegister: buildAdjustmentRegister,
  expensesByCategory: buildExpensesByCategory,
  expenseRegister: buildExpenseRegister,
} satisfies Record<string, ReportBuilder<[DateRange]>>;

export type ReportName = keyof typeof REPORT_BUILDERS;

/** Each group is one row of the Reports tab, and opens on its first report. */
export const REPORT_GROUPS = {
  sales: ['salesByDay', 'salesByCustomer', 'salesByItem', 'billRegister'],
  collections: ['collectionsByMethod', 'collectionsByDay', 'collectionsByCollector', 'receiptRegister'],
  aging: ['aging'],
  balances: ['balances'],
  discounts: ['discounts', 'adjustmentRegister'],
  expenses: ['expensesByCategory', 'expenseRegister'],
} as const satisfies Record<string, ReportName[]>;

export type ReportGroupName = keyof typeof REPORT_GROUPS;

export const REPORT_GROUP_NAMES = Object.keys(REPORT_GROUPS) as ReportGroupName[];

/** Leaves out the collectors' report where `range` has no round. */
export async function listReportNames(
  context: ReadContext,
  groupName: ReportGroupName,
  range: DateRange,
): Promise<ReportName[]> {
  const hasRounds = groupName === 'collections' && (await listSavedRounds(context, range)).length > 0;
  return REPORT_GROUPS[groupName].filter((name) => hasRounds || name !== 'collectionsByCollector');
}
