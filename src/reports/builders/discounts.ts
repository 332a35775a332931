import type { ReadContext } from '../../books/context';
import { type DiscountTotals, listDiscountsByCustomer } from '../../books/reporting/discount-totals';
import type { DateRange } from '../../domain/date';
import type { Money } from '../../domain/money';
import { sumBy } from '../../lib/collections';
import { formatDateRange } from '../../text/format-date';
import type { Translator } from '../../text/translator';
import { buildTable } from '../build-table';
import { defineCustomerColumn, getCustomerLink } from '../common-columns';
import { createMoneyFigure } from '../figures';
import type { Report } from '../report';

/** Round-off, returns and write-offs are listed beside the discounts, and are not part of their total. */
export async function buildDiscounts(context: ReadContext, t: Translator, range: DateRange): Promise<Report> {
  const rows = await listDiscountsByCustomer(context, range);
  const sumColumn = (key: keyof DiscountTotals): Money => sumBy(rows, (row) => row[key]);
  const table = buildTable(t, rows, {
    title: t('reportTitles.discountsByCustomer'),
    columns: [
      defineCustomerColumn(t),
      { label: t('reportLabels.onBills'), kind: 'money', role: 'breakdown', getValue: (row) => row.onBills },
      { label: t('reportLabels.waived'), kind: 'money', role: 'breakdown', getValue: (row) => row.waived },
      { label: t('reportLabels.discounts'), kind: 'money', role: 'value', getValue: (row) => row.onBills + row.waived },
      { label: t('reportLabels.roundOff'), kind: 'money', role: 'breakdown', getValue: (row) => row.roundOff },
      { label: t('reportLabels.returns'), kind: 'money', role: 'breakdown', getValue: (row) => row.returned },
      { label: t('reportLabels.writtenOff'), kind: 'money', role: 'breakdown', getValue: (row) => row.writtenOff },
    ],
    getLink: getCustomerLink,
  });
  return {
    title: t('reportTitles.discounts'),
    period: formatDateRange(t, range),
    headline: createMoneyFigure(t('reportLabels.discounts'), sumColumn('onBills') + sumColumn('waived')),
    figures: [
      createMoneyFigure(t('reportLabels.onBills'), sumColumn('onBills')),
      createMoneyFigure(t('reportLabels.waived'), sumColumn('waived')),
      createMoneyFigure(t('reportLabels.roundOff'), sumColumn('roundOff')),
      createMoneyFigure(t('reportLabels.returns'), sumColumn('returned')),
      createMoneyFigure(t('reportLabels.netWrittenOff'), sumColumn('writtenOff')),
    ],
    tables: [table],
  };
}
