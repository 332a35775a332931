import { filterByArea, listWorklist, type WorklistRow } from '../../books/collect/worklist';
import type { ReadContext } from '../../books/context';
import type { Money } from '../../domain/money';
import { sumBy } from '../../lib/collections';
import { DOCUMENT_TEXT } from '../../text/documents';
import { ENTRY_BADGE_TEXT, ENTRY_KIND_LABELS } from '../../text/entries';
import { formatDate } from '../../text/format-date';
import { joinDetails } from '../../text/format-text';
import { LABELS, TITLES } from '../../text/report-labels';
import { buildTable } from '../build-table';
import { createCountFigure, createMoneyFigure } from '../figures';
import { describeContact } from '../letterhead';
import type { Report } from '../report';

function describeCustomer(row: WorklistRow): string {
  const remarks = joinDetails(
    row.promisedDate !== null && DOCUMENT_TEXT.describePromise(row.promisedDate),
    row.hasOpenDispute && ENTRY_BADGE_TEXT.disputed,
    row.hasBouncedCheque && ENTRY_KIND_LABELS.bounce,
  );
  return [row.name, describeContact(row), remarks].filter((line) => line !== '').join('\n');
}

function getAmountDue(row: WorklistRow): Money {
  return row.overdueAmount + row.dueTodayAmount;
}

/** Today's worklist in the order of Collect, with blank columns for a collector. A null `area` covers every area. */
export async function buildRoundSheet(context: ReadContext, area: string | null = null): Promise<Report> {
  const rows = filterByArea(await listWorklist(context), area);
  const overdueTotal = sumBy(rows, (row) => row.overdueAmount);
  const dueTodayTotal = sumBy(rows, (row) => row.dueTodayAmount);
  const table = buildTable(rows, {
    title: TITLES.round,
    columns: [
      { label: LABELS.customer, kind: 'text', getValue: describeCustomer },
      { label: LABELS.daysOverdue, kind: 'count', total: null, getValue: (row) => row.daysOverdue },
      { label: LABELS.balance, kind: 'balance', getValue: (row) => row.balance },
      { label: LABELS.toCollect, kind: 'money', getValue: getAmountDue },
      { label: LABELS.received, kind: 'blank' },
      { label: LABELS.chequeOrReference, kind: 'blank' },
      { label: LABELS.signature, kind: 'blank' },
    ],
  });
  return {
    title: table.title,
    period: formatDate(context.today),
    subject: area === null ? undefined : { name: area, details: '' },
    headline: createMoneyFigure(LABELS.toCollect, overdueTotal + dueTodayTotal),
    figures: [
      createCountFigure(LABELS.customers, rows.length),
      createMoneyFigure(LABELS.overdue, overdueTotal),
      createMoneyFigure(LABELS.dueToday, dueTodayTotal),
    ],
    tables: [table],
    signatureLabels: DOCUMENT_TEXT.roundSignatures,
  };
}
