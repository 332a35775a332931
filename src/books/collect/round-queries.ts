import type { CrateCounts } from '../../domain/crates';
import type { DateRange, IsoDate } from '../../domain/date';
import type { PaymentMethod } from '../../domain/entry';
import type { Money } from '../../domain/money';
import type { ReadContext } from '../context';
import { type EntrySummary, listEntrySummaries } from '../entries/entry-summary';
import { isDayClosed } from '../entries/guards';
import type { CollectionRound } from '../market-tables';
import { buildPage, type DateCursor, MAX_DATE_CURSOR, type Page, PAGE_SIZE } from '../page';
import { buildJsonObject, mapColumns, queryJson, queryJsonList } from '../sql/query-rows';
import { listRoundStops, type RoundStop } from './round-stops';

/** A round with the sums of its standing payments and expenses, so a later correction shows in its tally. */
export interface RoundTally extends CollectionRound, Record<PaymentMethod, Money> {
  stopCount: number;
  expenseAmount: Money;
}

function buildPaymentSum(method: PaymentMethod): string {
  return `(
    SELECT ifnull(sum(-amount), 0) FROM entry INDEXED BY entry_round
    WHERE roundId = collectionRound.id AND voidReason IS NULL AND method = '${method}')`;
}

const TALLY = buildJsonObject({
  ...mapColumns(['id', 'date', 'collector', 'lastEntryId', 'handedCash', 'dropReason', 'createdAt']),
  cash: buildPaymentSum('cash'),
  cheque: buildPaymentSum('cheque'),
  transfer: buildPaymentSum('transfer'),
  stopCount: '(SELECT max(stopNumber) FROM roundStop WHERE roundId = collectionRound.id)',
  expenseAmount: `(
    SELECT ifnull(sum(amount), 0) FROM expense
    WHERE roundId = collectionRound.id AND voidReason IS NULL AND paidBy = 'cash')`,
} satisfies Record<keyof RoundTally, string>);

const SELECT_TALLIES = `SELECT ${TALLY} AS json FROM collectionRound`;

/** Handed over minus expected: negative when the collector is short. */
export function calculateRoundDifference(tally: Pick<RoundTally, 'cash' | 'expenseAmount' | 'handedCash'>): Money {
  return (tally.handedCash ?? 0) - (tally.cash - tally.expenseAmount);
}

export function isRoundOpen({ handedCash, dropReason }: CollectionRound): boolean {
  return handedCash === null && dropReason === null;
}

export function getRound(context: ReadContext, roundId: number): Promise<RoundTally> {
  return queryJson(context, `${SELECT_TALLIES} WHERE id = ?`, [roundId]);
}

export function listOpenRounds(context: ReadContext): Promise<RoundTally[]> {
  return queryJsonList(
    context,
    `${SELECT_TALLIES} INDEXED BY collectionRound_open WHERE handedCash IS NULL AND dropReason IS NULL ORDER BY date, id`,
  );
}

export function listSavedRounds(context: ReadContext, { from, to }: DateRange): Promise<RoundTally[]> {
  return queryJsonList(
    context,
    `${SELECT_TALLIES} WHERE date BETWEEN ? AND ? AND handedCash IS NOT NULL ORDER BY date, id`,
    [from, to],
  );
}

/** Newest first, without cancelled rounds. */
export async function getRoundPage(
  context: ReadContext,
  _filter: null,
  cursor: DateCursor | null = null,
): Promise<Page<RoundTally, DateCursor>> {
  const rows = await queryJsonList<RoundTally>(
    context,
    `${SELECT_TALLIES} WHERE (date, id) < (?, ?) AND dropReason IS NULL ORDER BY date DESC, id DESC LIMIT ${PAGE_SIZE}`,
    cursor ?? MAX_DATE_CURSOR,
  );
  return buildPage(rows, ({ date, id }) => [date, id]);
}

/** Returns the collectors of the last 200 rounds, the latest first. */
export async function listCollectors({ driver }: ReadContext): Promise<string[]> {
  const rows = await driver.query<{ collector: string }>(
    `SELECT collector FROM (SELECT id, collector FROM collectionRound WHERE dropReason IS NULL ORDER BY id DESC LIMIT 200)
     GROUP BY collector ORDER BY max(id) DESC`,
  );
  return rows.map((row) => row.collector);
}

export interface RoundDetails {
  round: RoundTally;
  /** Empty unless the round is open. */
  stops: RoundStop[];
  payments: EntrySummary[];
}

export async function getRoundDetails(context: ReadContext, roundId: number): Promise<RoundDetails> {
  const round = await getRound(context, roundId);
  if (isRoundOpen(round)) return { round, stops: await listRoundStops(context, round), payments: [] };
  const clauses = 'WHERE entry.roundId = ? AND entry.voidReason IS NULL ORDER BY entry.id';
  return { round, stops: [], payments: await listEntrySummaries(context, clauses, [roundId]) };
}

/** Returns the round's own date, or today if that is in the future or was closed without the collector's cash. */
export async function getDefaultSaveDate(context: ReadContext, { date }: CollectionRound): Promise<IsoDate> {
  return date < context.today && !(await isDayClosed(context, date)) ? date : context.today;
}

/** A payment of a saved round or, with a null `amount`, crates without one. */
export interface StopRecord extends CrateCounts {
  customerId: number;
  amount: Money | null;
  method: PaymentMethod;
  chequeNumber: string | null;
}

const STOP_RECORDS = `
  SELECT id, customerId, -amount AS amount, method, chequeNumber, cratesOut, cratesBack
  FROM entry WHERE roundId = ?1 AND voidReason IS NULL
  UNION ALL SELECT id, customerId, NULL, 'cash', NULL, cratesOut, cratesBack
  FROM crateMove WHERE roundId = ?1 AND voidReason IS NULL ORDER BY id`;

const CASH_EXPENSES = `
  SELECT category, amount FROM expense WHERE roundId = ? AND voidReason IS NULL AND paidBy = 'cash' ORDER BY id`;

/** Returns what a saved round holds now, later corrections included. */
export async function getRoundRecords(
  { driver }: ReadContext,
  roundId: number,
): Promise<{ stops: StopRecord[]; expenses: { category: string; amount: Money }[] }> {
  return { stops: await driver.query(STOP_RECORDS, [roundId]), expenses: await driver.query(CASH_EXPENSES, [roundId]) };
}
