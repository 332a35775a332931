import type { ReadContext } from '../../books/context';
import { type DiscountTotals, listDiscountsByCustomer } from '../../books/reporting/discount-totals';
import type { DateRange } from '../../domain/date';
import type { Money } from '../../domain/money';
import { sumBy } from '../../lib/collections';
import { formatDateRange } from '../../text/documents';
import { LABELS, TITLES } from '../../text/report-labels';
import { buildTable } from '../build-table';
import { CUSTOMER_COLUMN, getCustomerLink } from '../common-columns';
import { createMoneyFigure } from '../figures';
import type { Report } from '../report';

/** Round-off, returns and write-offs are listed beside the discounts, and are not part of their total. */
export async function buildDiscounts(context: ReadContext, range: DateRange): Promise<Report> {
  const rows = await listDiscountsByCustomer(context, range);
  const sumColumn = (key: keyof DiscountTotals): Money => sumBy(rows, (row) => row[key]);
  const table = buildTable(rows, {
    title: TITLES.discountsByCustomer,
    columns: [
      CUSTOMER_COLUMN,
      { label: LABELS.onBills, kind: 'money', role: 'breakdown', getValue: (row) => row.onBills },
      { label: LABELS.waived, kind: 'money', role: 'breakdown', getValue: (row) => row.waived },
      { label: LABELS.discounts, kind: 'money', role: 'value', getValue: (row) => row.onBills + row.waived },
      { label: LABELS.roundOff, kind: 'money', role: 'breakdown', getValue: (row) => row.roundOff },
      { label: LABELS.returns, kind: 'money', role: 'breakdown', getValue: (row) => row.returned },
      { label: LABELS.writtenOff, kind: 'money', role: 'breakdown', getValue: (row) => row.writtenOff },
    ],
    getLink: getCustomerLink,
  });
  return {
    title: TITLES.discounts,
    period: formatDateRange(range),
    headline: createMoneyFigure(LABELS.discounts, sumColumn('onBills') + sumColumn('waived')),
    figures: [
      createMoneyFigure(LABELS.onBills, sumColumn('onBills')),
      createMoneyFigure(LABELS.waived, sumColumn('waived')),
      createMoneyFigure(LABELS.roundOff, sumColumn('roundOff')),
      createMoneyFigure(LABELS.returns, sumColumn('returned')),
      createMoneyFigure(LABELS.netWrittenOff, sumColumn('writtenOff')),
    ],
    tables: [table],
  };
}
