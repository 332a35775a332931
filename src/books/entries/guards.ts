import { type IsoDate, requirePastOrToday } from '../../domain/date';
import type { Entry } from '../../domain/entry';
import { RuleError } from '../../domain/violation';
import type { ReadContext } from '../books';
import type { Dispute } from '../tables';
import { listChildEntries } from './entry-store';

export async function isDayClosed({ driver }: ReadContext, date: IsoDate): Promise<boolean> {
  const rows = await driver.query('SELECT 1 FROM dayClose WHERE date = ? AND reopenedAt IS NULL', [date]);
  return rows.length > 0;
}

export async function requireDayNotClosed(context: ReadContext, date: IsoDate): Promise<void> {
  if (await isDayClosed(context, date)) throw new RuleError({ code: 'dayClosed', date });
}

/** The date rule for sales, payments, expenses and refunds: not in the future, and not closed. */
export async function requireOpenDay(context: ReadContext, date: IsoDate): Promise<void> {
  requirePastOrToday(date, context.today);
  await requireDayNotClosed(context, date);
}

async function isLaterDayClosed({ driver }: ReadContext, date: IsoDate): Promise<boolean> {
  const rows = await driver.query('SELECT 1 FROM dayClose WHERE date > ? AND reopenedAt IS NULL LIMIT 1', [date]);
  return rows.length > 0;
}

/**
 * The date rule for events that leave a day's totals alone: they may be dated today even after its close.
 * A close of a later day shows that the clock was set back, and then today is a closed day like any other.
 */
export async function requireTodayOrOpenDay(context: ReadContext, date: IsoDate): Promise<void> {
  if (date !== context.today || (await isLaterDayClosed(context, date))) await requireOpenDay(context, date);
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
  if (entry.chequeStatus === 'bounced') throw new RuleError({ code: 'chequeBounced' });
  await requireMutableEntry(context, entry);
}

/** Throws the violation that a void of `entry` and its tied entries would meet, whatever its reason. */
export async function requireVoidableEntry(context: ReadContext, entry: Entry): Promise<void> {
  await requireMutableEntry(context, entry);
  if (entry.chequeStatus === 'bounced') await requireNotPresentedAgain(context, entry.id);
  for (const child of await listChildEntries(context, entry.id)) await requireVoidableEntry(context, child);
}
