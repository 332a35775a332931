import { isCashAccount } from '../../domain/cash-sale';
import { type ClosedDays, requireOpenDate, requireTodayOrOpenDate } from '../../domain/closed-days';
import { type IsoDate, requireValidDate } from '../../domain/date';
import { type Decisions, type EntryQuestion, findAnswer } from '../../domain/decisions';
import { type Entry, isBouncedCheque } from '../../domain/entry';
import { RuleError } from '../../domain/violation';
import type { ReadContext } from '../context';
import { buildDayClosedSql } from '../sql/conditions';
import { queryJsonList, queryOneRow } from '../sql/query-rows';
import type { Dispute } from '../tables';
import { listChildEntries } from './entry-queries';

export async function isDayClosed(context: ReadContext, date: IsoDate): Promise<boolean> {
  const statement = `SELECT ${buildDayClosedSql('?')} AS isClosed`;
  return (await queryOneRow<{ isClosed: 0 | 1 }>(context, statement, [date])).isClosed === 1;
}

export async function requireDayNotClosed(context: ReadContext, date: IsoDate): Promise<void> {
  if (await isDayClosed(context, date)) throw new RuleError({ code: 'dayClosed', date });
}

/** Returns what the date rules need for checking `onlyDate` or, without it, any date. */
export async function getClosedDays(context: ReadContext, onlyDate?: IsoDate): Promise<ClosedDays> {
  const { today } = context;
  const selectDates = 'SELECT json_quote(date) AS json FROM dayClose WHERE reopenedAt IS NULL';
  const dates = await (onlyDate === undefined
    ? queryJsonList<IsoDate>(context, selectDates)
    : queryJsonList<IsoDate>(context, `${selectDates} AND date = ? UNION ALL ${selectDates} AND date > ?`, [
        onlyDate,
        today,
      ]));
  return { today, closedDates: new Set(dates), hasFutureClose: dates.some((date) => date > today) };
}

export async function requireOpenDay(context: ReadContext, date: IsoDate): Promise<void> {
  requireOpenDate(await getClosedDays(context, requireValidDate(date, 'date')), date);
}

export async function requireTodayOrOpenDay(context: ReadContext, date: IsoDate): Promise<void> {
  requireTodayOrOpenDate(await getClosedDays(context, requireValidDate(date, 'date')), date);
}

export async function requireNotPresentedAgain({ driver }: ReadContext, paymentId: number): Promise<void> {
  const rows = await driver.query('SELECT 1 FROM entry WHERE presentedFromId = ? AND voidReason IS NULL', [paymentId]);
  if (rows.length > 0) throw new RuleError({ code: 'chequePresentedAgain' });
}

export async function findOpenDispute({ driver }: ReadContext, entryId: number): Promise<Dispute | null> {
  const rows = await driver.query<Dispute>('SELECT * FROM dispute WHERE entryId = ? AND closedOn IS NULL', [entryId]);
  return rows[0] ?? null;
}

export async function requireNoOpenDispute(context: ReadContext, entry: Entry): Promise<void> {
  if (await findOpenDispute(context, entry.id)) throw new RuleError({ code: 'disputeOpen', blockingEntry: entry });
}

/** An entry can be edited or voided unless its day is closed or it is under an open dispute. */
export async function requireMutableEntry(context: ReadContext, entry: Entry): Promise<void> {
  await requireNoOpenDispute(context, entry);
  if (await isDayClosed(context, entry.date)) {
    throw new RuleError({ code: 'dayClosed', date: entry.date, blockingEntry: entry });
  }
}

/** Throws the violation that any edit of `entry` would meet, whatever its input. */
export async function requireEditableEntry(context: ReadContext, entry: Entry): Promise<void> {
  if (isBouncedCheque(entry)) throw new RuleError({ code: 'chequeBounced' });
  if (isCashAccount(entry.customerId) && entry.kind !== 'sale') throw new RuleError({ code: 'cashSaleOnly' });
  await requireMutableEntry(context, entry);
}

/** Throws the violation that a void of `entry` and its tied entries would meet, whatever its reason. */
export async function requireVoidableEntry(context: ReadContext, entry: Entry): Promise<void> {
  await requireMutableEntry(context, entry);
  if (isBouncedCheque(entry)) await requireNotPresentedAgain(context, entry.id);
  for (const child of await listChildEntries(context, entry.id)) await requireVoidableEntry(context, child);
}

/** Throws `decisionRequired`, with all of `questions`, unless each has its answer. */
export function requireAnswers(questions: EntryQuestion[], decisions: Decisions | undefined): void {
  if (questions.some((question) => findAnswer(question, decisions) === null)) {
    throw new RuleError({ code: 'decisionRequired', questions });
  }
}
