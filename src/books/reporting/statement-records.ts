import type { DateRange, IsoDate } from '../../domain/date';
import type { DisputeSummary, EntryColumns } from '../../domain/entry';
import type { Money } from '../../domain/money';
import type { SaleLine } from '../../domain/sale-total';
import { groupBy } from '../../lib/collections';
import type { ReadContext } from '../context';
import type { EntrySummary } from '../entries/entry-summary';
import { queryOneRow } from '../sql/query-rows';

type EntryIdentity = Pick<EntryColumns, 'id' | 'kind' | 'number' | 'method' | 'chequeNumber'>;

export type StatementEntry = EntryIdentity &
  Pick<EntryColumns, 'date' | 'dueDate' | 'amount' | 'discount' | 'roundOff' | 'transferReference'> &
  Pick<EntrySummary, 'parentKind' | 'parentNumber' | 'parentChequeNumber'>;

export type StatementDispute = EntryIdentity & DisputeSummary;

/** One account as it stood at the end of a range. It holds no note, typed reason or void entry. */
export interface StatementRecords {
  broughtForward: Money;
  unclearedAmount: Money;
  entries: StatementEntry[];
  linesBySaleId: Map<number, SaleLine[]>;
  /** The disputes that were open at some time in the range, on entries of any date. */
  disputes: StatementDispute[];
}

const IS_IN_STATEMENT = 'entry.customerId = ? AND entry.date BETWEEN ? AND ? AND entry.voidReason IS NULL';

const ENTRIES = `
  SELECT entry.id, entry.kind, entry.number, entry.method, entry.chequeNumber, entry.date, entry.dueDate, entry.amount,
    entry.discount, entry.roundOff, entry.transferReference,
    parent.kind AS parentKind, parent.number AS parentNumber, parent.chequeNumber AS parentChequeNumber
  FROM entry LEFT JOIN entry parent ON parent.id = entry.parentId
  WHERE ${IS_IN_STATEMENT} ORDER BY entry.date, entry.id`;

const SALE_LINES = `
  SELECT saleId, item.name AS item, unit, quantityThousandths, rate, weighings, saleLine.amount
  FROM entry CROSS JOIN saleLine ON saleId = entry.id JOIN item ON item.id = itemId
  WHERE ${IS_IN_STATEMENT} ORDER BY entry.date, entry.id, lineIndex`;

const DISPUTES = `
  SELECT entry.id, kind, number, method, chequeNumber, status, openedOn, closedOn,
    (SELECT amount FROM entry WHERE id = adjustmentId AND voidReason IS NULL) AS adjustmentAmount
  FROM dispute CROSS JOIN entry ON entry.id = entryId
  WHERE customerId = ? AND (closedOn IS NULL OR closedOn >= ?) AND openedOn <= ? AND voidReason IS NULL
  ORDER BY dispute.id`;

// Derived backwards from the stored balance, so that a recent statement does not read the account's history.
const BALANCE_BEFORE = `
  SELECT balance - (SELECT ifnull(sum(amount), 0) FROM entry
    WHERE customerId = customer.id AND date >= ? AND voidReason IS NULL) AS amount
  FROM customer WHERE id = ?`;

const UNCLEARED_AS_OF = `
  SELECT ifnull(sum(-amount), 0) AS amount FROM entry cheque INDEXED BY entry_cheque_status
  WHERE chequeStatus IS NOT NULL AND chequeStatus IN ('pending', 'cleared', 'bounced') AND customerId = ?
    AND date <= ? AND voidReason IS NULL
    AND (chequeStatus = 'pending' OR ? < ifnull(confirmedOn,
      (SELECT date FROM entry WHERE parentId = cheque.id AND kind = 'bounce' AND voidReason IS NULL)))`;

const OLDEST_RELEVANT_DATE = `
  SELECT coalesce(
    (SELECT min(date) FROM entry INDEXED BY entry_open WHERE customerId = ? AND openAmount <> 0),
    (SELECT max(date) FROM entry WHERE customerId = ? AND voidReason IS NULL),
    ?) AS date`;

function getDisputeAsOf(dispute: StatementDispute, asOf: IsoDate): StatementDispute {
  const wasClosed = dispute.closedOn !== null && dispute.closedOn <= asOf;
  return wasClosed ? dispute : { ...dispute, status: 'open', closedOn: null, adjustmentAmount: null };
}

export async function getStatementRecords(
  context: ReadContext,
  customerId: number,
  { from, to }: DateRange,
): Promise<StatementRecords> {
  const { driver } = context;
  const lines = await driver.query<SaleLine & { saleId: number }>(SALE_LINES, [customerId, from, to]);
  const disputes = await driver.query<StatementDispute>(DISPUTES, [customerId, from, to]);
  return {
    broughtForward: (await queryOneRow<{ amount: Money }>(context, BALANCE_BEFORE, [from, customerId])).amount,
    unclearedAmount: (await queryOneRow<{ amount: Money }>(context, UNCLEARED_AS_OF, [customerId, to, to])).amount,
    entries: await driver.query<StatementEntry>(ENTRIES, [customerId, from, to]),
    linesBySaleId: groupBy(lines, (line) => line.saleId),
    disputes: disputes.map((dispute) => getDisputeAsOf(dispute, to)),
  };
}

/** Returns the date of the customer's oldest open entry, else that of the latest entry, else today. */
export async function getOldestRelevantDate(context: ReadContext, customerId: number): Promise<IsoDate> {
  const parameters = [customerId, customerId, context.today];
  return (await queryOneRow<{ date: IsoDate }>(context, OLDEST_RELEVANT_DATE, parameters)).date;
}
