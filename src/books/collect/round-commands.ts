import { type CrateCounts, hasCrates, NO_CRATES } from '../../domain/crates';
import { addDays, type IsoDate, requirePastOrToday } from '../../domain/date';
import type { Decisions } from '../../domain/decisions';
import { type Money, requireNonNegativeAmount } from '../../domain/money';
import { normalizeName } from '../../domain/names';
import type { PaymentInput } from '../../domain/payment';
import { parseReason, parseRequiredText } from '../../domain/strings';
import { RuleError } from '../../domain/violation';
import type { ReadContext, Transaction } from '../context';
import type { EditOptions } from '../corrections/edit-entry';
import { undoEntries } from '../corrections/void-entry';
import { recordCrateMove, voidCrateMove } from '../crates/crate-commands';
import { requireDayNotClosed, requireOpenDay } from '../entries/guards';
import { type ExpenseInput, recordExpense, voidExpense } from '../expenses/expense-commands';
import type { RoundStopRow } from '../market-tables';
import { recordPayment } from '../payments/payment-commands';
import { recordAudit, updateRow } from '../record-audit';
import { insertRows } from '../sql/insert-rows';
import { queryOneRow } from '../sql/query-rows';
import { getRound, isRoundOpen, listCollectors, type RoundTally } from './round-queries';
import { getStopCandidate, listStopCandidates, selectStops, type StopFilter } from './round-stops';

/** A sheet can be made the evening before, but its figures age quickly. */
export const MAX_ROUND_LEAD_DAYS = 1;

export interface NewRoundRequest extends StopFilter {
  date: IsoDate;
  collector: string;
}

/** Returns a recent collector's own spelling for the same name, so that reports total them together. */
async function resolveCollector(context: ReadContext, typedName: string): Promise<string> {
  const name = parseRequiredText(typedName, 'collector');
  return (await listCollectors(context)).find((known) => normalizeName(known) === normalizeName(name)) ?? name;
}

/** Fixes the rows of a new round, and returns its id. */
export async function createRound(tx: Transaction, request: NewRoundRequest): Promise<number> {
  const collector = await resolveCollector(tx, request.collector);
  const date = requirePastOrToday(request.date, addDays(tx.today, MAX_ROUND_LEAD_DAYS));
  const stops = selectStops(await listStopCandidates(tx, date), request);
  if (stops.length === 0) throw new RuleError({ code: 'roundEmpty' });

  const { id } = await queryOneRow<{ id: number }>(
    tx,
    `INSERT INTO collectionRound (date, collector, createdAt, lastEntryId)
     VALUES (?, ?, ?, (SELECT max(id) FROM entry)) RETURNING id`,
    [date, collector, tx.now],
  );
  const rows = stops.map((stop, index) => ({ ...stop, roundId: id, stopNumber: index + 1, isAdded: 0 as const }));
  await insertRows(tx, 'roundStop', rows);
  await recordAudit(tx, {
    entity: 'collectionRound',
    entityId: id,
    action: 'create',
    after: { date, stopCount: stops.length },
  });
  return id;
}

async function getOpenRound(context: ReadContext, roundId: number): Promise<RoundTally> {
  const round = await getRound(context, roundId);
  if (!isRoundOpen(round)) throw new RuleError({ code: 'roundNotOpen' });
  return round;
}

/** Appends a row for anyone, even a customer who has one, and returns its number. */
export async function addRoundStop(tx: Transaction, roundId: number, customerId: number): Promise<number> {
  const round = await getOpenRound(tx, roundId);
  const stopNumber = round.stopCount + 1;
  const candidate = await getStopCandidate(tx, customerId, round.date);
  await insertRows(tx, 'roundStop', [{ ...candidate, roundId, stopNumber, isAdded: 1 }]);
  await recordAudit(tx, {
    entity: 'collectionRound',
    entityId: roundId,
    action: 'edit',
    after: { customerId, stopCount: stopNumber },
  });
  return stopNumber;
}

/** What came back from one stop: money, crates or both. */
export interface StopResult {
  stopNumber: number;
  payment: Pick<PaymentInput, 'amount' | 'method' | 'chequeNumber'> | null;
  crates?: CrateCounts;
}

export interface RoundResult {
  /** The date of its payments and expenses, which becomes the round's own. */
  date: IsoDate;
  stops: StopResult[];
  expenses: Pick<ExpenseInput, 'category' | 'amount'>[];
  handedCash: Money;
  decisions?: Decisions;
}

/** Records ordinary field payments and cash expenses. A shortfall stays with the round, and changes no balance. */
export async function saveRound(tx: Transaction, roundId: number, result: RoundResult): Promise<void> {
  const { date, decisions } = result;
  const before = await getOpenRound(tx, roundId);
  const handedCash = requireNonNegativeAmount(result.handedCash, 'handedCash');
  await requireOpenDay(tx, date);

  for (const { stopNumber, payment, crates = NO_CRATES } of result.stops) {
    const { customerId } = await queryOneRow<RoundStopRow>(
      tx,
      'SELECT customerId FROM roundStop WHERE roundId = ? AND stopNumber = ?',
      [roundId, stopNumber],
    );
    const common = { customerId, date, roundId, decisions };
    if (payment) await recordPayment(tx, { ...payment, ...common, crates, place: 'field' });
    else if (hasCrates(crates)) await recordCrateMove(tx, { ...crates, ...common, kind: 'exchange' });
  }
  for (const expense of result.expenses)
    await recordExpense(tx, { ...expense, date, paidBy: 'cash', note: before.collector, roundId });
  await updateRow(tx, 'collectionRound', { action: 'settle', before, changes: { date, handedCash } });
}

async function listStandingIds(
  { db }: Transaction,
  table: 'entry' | 'expense' | 'crateMove',
  roundId: number,
): Promise<number[]> {
  const rows = await db
    .selectFrom(table)
    .select('id')
    .where('roundId', '=', roundId)
    .where('voidReason', 'is', null)
    .orderBy('id')
    .execute();
  return rows.map(({ id }) => id);
}

/** Voids all that `saveRound` recorded, and leaves the round open to be entered again. */
export async function undoRound(tx: Transaction, roundId: number, options: EditOptions): Promise<void> {
  const reason = parseReason(options.reason);
  const before = await getRound(tx, roundId);
  if (before.handedCash === null) throw new RuleError({ code: 'roundNotSaved' });
  await requireDayNotClosed(tx, before.date);

  await updateRow(tx, 'collectionRound', { action: 'reopen', before, changes: { handedCash: null }, reason });
  await undoEntries(tx, await listStandingIds(tx, 'entry', roundId), options);
  for (const expenseId of await listStandingIds(tx, 'expense', roundId)) await voidExpense(tx, { expenseId, reason });
  for (const moveId of await listStandingIds(tx, 'crateMove', roundId)) await voidCrateMove(tx, moveId, options);
}

/** Cancels an open round. */
export async function dropRound(tx: Transaction, roundId: number, typedReason: string): Promise<void> {
  const reason = parseReason(typedReason);
  const before = await getOpenRound(tx, roundId);
  await updateRow(tx, 'collectionRound', { action: 'drop', before, changes: { dropReason: reason }, reason });
}
