import type { IsoDate } from '../../domain/date';
import type { DayTotals } from '../../domain/day-close';
import type { CollectionPlace, PaymentMethod } from '../../domain/entry';
import type { ReadContext } from '../context';
import { queryOneRow } from '../sql/query-rows';

function buildReceivedSum(method: PaymentMethod, place: CollectionPlace): string {
  return `ifnull(sum(-amount) FILTER (WHERE kind = 'payment' AND method = '${method}' AND place = '${place}'), 0)`;
}

const DAY_TOTALS = `
  SELECT
    ${buildReceivedSum('cash', 'field')} AS cashField,
    ${buildReceivedSum('cash', 'office')} AS cashOffice,
    ${buildReceivedSum('cheque', 'field')} AS chequeField,
    ${buildReceivedSum('cheque', 'office')} AS chequeOffice,
    ${buildReceivedSum('transfer', 'field')} AS transferField,
    ${buildReceivedSum('transfer', 'office')} AS transferOffice,
    (SELECT ifnull(sum(amount), 0) FROM expense
     WHERE date = ? AND paidBy = 'cash' AND voidReason IS NULL) AS cashExpenses,
    ifnull(sum(amount) FILTER (WHERE kind = 'refund' AND method = 'cash'), 0) AS cashRefunds
  FROM entry WHERE date = ? AND kind IN ('payment', 'refund') AND voidReason IS NULL`;

/** The totals are gross: a cheque that bounces later still counts on the day that it was received. */
export function getDayTotals(context: ReadContext, date: IsoDate): Promise<DayTotals> {
  return queryOneRow(context, DAY_TOTALS, [date, date]);
}
