import { getBusiness } from '../../books/business/business';
import { filterByArea, listWorklist, type WorklistRow } from '../../books/collect/worklist';
import type { ReadContext } from '../../books/context';
import { type Currency, getCurrency } from '../../domain/currency';
import type { IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import { sumBy } from '../../lib/collections';
import { formatDate, formatShortDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { describePromise } from '../../text/promises';
import type { Translator } from '../../text/translator';
import { buildTable } from '../build-table';
import { createCountFigure, createMoneyFigure } from '../figures';
import { describeContact } from '../letterhead';
import type { Report } from '../report';

function describeCustomer(t: Translator, row: WorklistRow, currency: Currency, today: IsoDate): string {
  const parts = {
    overdue: formatMoney(row.overdueAmount, currency),
    dueToday: formatMoney(row.dueTodayAmount, currency),
  };
  const remarks = joinDetails(
    row.overdueAmount > 0 && row.dueTodayAmount > 0 && t('collect.dueParts', parts),
    describePromise(t, row, { currency, today, formatDay: formatShortDate }),
    row.hasOpenDispute && t('entryBadges.disputed'),
    row.hasBouncedCheque && t('entryKinds.bounce'),
  );
  return [row.distinctName, describeContact(row), remarks].filter((line) => line !== '').join('\n');
}

function getAmountDue(row: WorklistRow): Money {
  return row.overdueAmount + row.dueTodayAmount;
}

/** Today's worklist in the order of Collect, with blank columns for a collector. A null `area` covers every area. */
export async function buildRoundSheet(
  context: ReadContext,
  t: Translator,
  area: string | null = null,
): Promise<Report> {
  const rows = filterByArea(await listWorklist(context), area);
  const currency = getCurrency((await getBusiness(context)).currencyCode);
  const overdueTotal = sumBy(rows, (row) => row.overdueAmount);
  const dueTodayTotal = sumBy(rows, (row) => row.dueTodayAmount);
  const table = buildTable(t, rows, {
    title: t('reportTitles.round'),
    columns: [
      {
        label: t('reportLabels.customer'),
        kind: 'text',
        getValue: (row) => describeCustomer(t, row, currency, context.today),
      },
      { label: t('reportLabels.daysOverdue'), kind: 'count', total: null, getValue: (row) => row.daysOverdue },
      { label: t('reportLabels.balance'), kind: 'balance', getValue: (row) => row.balance },
      { label: t('reportLabels.toCollect'), kind: 'money', getValue: getAmountDue },
      { label: t('reportLabels.received'), kind: 'blank' },
      { label: t('reportLabels.chequeOrReference'), kind: 'blank' },
      { label: t('reportLabels.signature'), kind: 'blank' },
    ],
  });
  return {
    title: table.title,
    period: formatDate(t, context.today),
    subject: area === null ? undefined : { name: area, details: '' },
    headline: createMoneyFigure(t('reportLabels.toCollect'), overdueTotal + dueTodayTotal),
    figures: [
      createCountFigure(t('reportLabels.customers'), rows.length),
      createMoneyFigure(t('reportLabels.overdue'), overdueTotal),
      createMoneyFigure(t('reportLabels.dueToday'), dueTodayTotal),
    ],
    tables: [table],
    signatureLabels: [t('document.collectedBy'), t('document.checkedBy')],
  };
}
