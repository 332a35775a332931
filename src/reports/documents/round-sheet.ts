import { getBusiness } from '../../books/business/business';
import { getRound } from '../../books/collect/round-queries';
import { getAmountToCollect, listRoundStops, omitRepeatedStops, type RoundStop } from '../../books/collect/round-stops';
import { listWorklist, type WorklistRow } from '../../books/collect/worklist';
import type { ReadContext } from '../../books/context';
import { type Currency, getCurrency } from '../../domain/currency';
import type { IsoDate } from '../../domain/date';
import { formatPhoneNumber } from '../../domain/phone-number';
import { sumBy } from '../../lib/collections';
import { formatDate, formatShortDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { describePromise } from '../../text/promises';
import { groupStops } from '../../text/rounds';
import type { Translator } from '../../text/translator';
import { buildTable, type ColumnDefinition } from '../build-table';
import { createCountFigure, createMoneyFigure } from '../figures';
import type { Report } from '../report';

/** `worklistRow` is absent for a customer with nothing due today. */
function describeStop(
  t: Translator,
  stop: RoundStop,
  worklistRow: WorklistRow | undefined,
  { currency, today }: { currency: Currency; today: IsoDate },
): string {
  const { overdueAmount, dueAmount, paidSinceAmount, phone } = stop;
  const parts = {
    overdue: formatMoney(overdueAmount, currency),
    dueToday: formatMoney(dueAmount - overdueAmount, currency),
  };
  const remarks = joinDetails(
    overdueAmount > 0 && dueAmount > overdueAmount && t('collect.dueParts', parts),
    paidSinceAmount > 0 && t('rounds.paidSince', { amount: formatMoney(paidSinceAmount, currency) }),
    worklistRow && describePromise(t, worklistRow, { currency, today, formatDay: formatShortDate }),
    worklistRow?.hasOpenDispute && t('entryBadges.disputed'),
    worklistRow?.hasBouncedCheque && t('entryKinds.bounce'),
  );
  return [`${stop.stopNumber}. ${stop.name}`, phone === null ? '' : formatPhoneNumber(phone), remarks]
    .filter((line) => line !== '')
    .join('\n');
}

/** A round's numbered rows, one table for each area, with blank columns for the collector. */
export async function buildRoundSheet(context: ReadContext, t: Translator, roundId: number): Promise<Report> {
  const round = await getRound(context, roundId);
  const stops = omitRepeatedStops(await listRoundStops(context, round));
  const worklist = new Map((await listWorklist(context)).map((row) => [row.customerId, row]));
  const { currencyCode, tracksCrates } = await getBusiness(context);
  const format = { currency: getCurrency(currencyCode), today: context.today };

  const crateColumns: ColumnDefinition<RoundStop>[] = [
    { label: t('crates.title'), kind: 'count', getValue: (stop) => stop.crateCount },
    { label: t('crates.fields.cratesBack'), kind: 'blank' },
  ];
  const columns: ColumnDefinition<RoundStop>[] = [
    {
      label: t('reportLabels.customer'),
      kind: 'text',
      getValue: (stop) => describeStop(t, stop, worklist.get(stop.customerId), format),
    },
    { label: t('reportLabels.balance'), kind: 'balance', getValue: (stop) => stop.balance },
    { label: t('reportLabels.toCollect'), kind: 'money', getValue: getAmountToCollect },
    { label: t('reportLabels.received'), kind: 'blank' },
    { label: t('reportLabels.chequeOrReference'), kind: 'blank' },
    ...(tracksCrates ? crateColumns : []),
    { label: t('reportLabels.signature'), kind: 'blank' },
  ];
  return {
    title: t('rounds.name', { collector: round.collector }),
    period: joinDetails(t('rounds.number', { number: String(round.id) }), formatDate(t, round.date)),
    headline: createMoneyFigure(t('reportLabels.toCollect'), sumBy(stops, getAmountToCollect)),
    figures: [
      createCountFigure(t('reportLabels.customers'), stops.length),
      createMoneyFigure(
        t('reportLabels.overdue'),
        sumBy(stops, (stop) => stop.overdueAmount),
      ),
      createMoneyFigure(
        t('reportLabels.dueToday'),
        sumBy(stops, (stop) => stop.dueAmount - stop.overdueAmount),
      ),
    ],
    tables: groupStops(t, stops).map(([heading, group]) =>
      buildTable(t, group, { title: heading === '' ? t('reportTitles.round') : heading, columns }),
    ),
    signatureLabels: [t('document.collectedBy'), t('document.checkedBy')],
  };
}
