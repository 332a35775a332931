import { addDays, type IsoDate } from '../../domain/date';
import type { DatedTotals } from '../../domain/day-close';
import type { Money } from '../../domain/money';
import { listOpenRounds, listSavedRounds, type RoundTally } from '../collect/round-queries';
import type { ReadContext } from '../context';
import { isDayClosed } from '../entries/guards';
import { listQueueItems } from '../messages/message-queue';
import { hasOpenedSlips } from '../messages/opened-messages';
import { buildPage, type DateCursor, MAX_DATE_CURSOR, type Page, PAGE_SIZE } from '../page';
import type { DayClose } from '../tables';
import { type CashCount, findPreviousCountedClose, getCashCount } from './cash-count';
import { type DaySummary, getDaySummary } from './day-summary';
import { getDayTotals } from './day-totals';
import { hasTrade, listUncountedDates } from './unclosed-days';

export interface CloseDefaults extends Pick<DayClose, 'openingCash' | 'bankedCash' | 'retainedCash' | 'note'> {
  countedCash: Money | null;
  includesEarlierDays: boolean;
}

export interface ClosedDay {
  count: CashCount;
  /** Covers every day of the count. */
  summary: DaySummary;
  rounds: RoundTally[];
  unsentSlipCount: number;
}

export interface CloseState extends DatedTotals {
  hasTrade: boolean;
  /** The open days with trade since the previous count, oldest first. The first count has at most the day before. */
  earlierDays: DatedTotals[];
  /** Those saved on `date` and `earlierDays`. */
  savedRounds: RoundTally[];
  /** Those that went out by `date` and are not entered yet. */
  openRounds: RoundTally[];
  /** Null while the day is open. */
  closedDay: ClosedDay | null;
  /** Newest first. */
  reopenedCounts: CashCount[];
  defaults: CloseDefaults;
}

/** `ownCount` is the last count made on a reopened day. Its opening cash stands unless `previousClose` is newer. */
function getCloseDefaults(previousClose: DayClose | null, ownCount: CashCount | undefined): CloseDefaults {
  const previousCash = previousClose?.retainedCash ?? 0;
  if (!ownCount) {
    const blankFields = { bankedCash: 0, countedCash: null, note: null };
    return {
      ...blankFields,
      openingCash: previousCash,
      retainedCash: previousCash,
      includesEarlierDays: previousClose !== null,
    };
  }
  const { bankedCash, retainedCash, countedCash, note } = ownCount;
  const openingCash = previousClose && previousClose.id > ownCount.id ? previousCash : ownCount.openingCash;
  return { openingCash, bankedCash, retainedCash, countedCash, note, includesEarlierDays: ownCount.closes.length > 1 };
}

/** Returns every count that has closed `date`, newest first. */
async function listCashCounts(context: ReadContext, date: IsoDate): Promise<CashCount[]> {
  const closes = await context.driver.query<{ id: number }>('SELECT id FROM dayClose WHERE date = ? ORDER BY id DESC', [
    date,
  ]);
  const counts: CashCount[] = [];
  for (const { id } of closes) counts.push(await getCashCount(context, id));
  return counts;
}

/** Returns the day before `date` if it has trade and is open, and otherwise no date. */
async function listOpenPreviousDate(context: ReadContext, date: IsoDate): Promise<IsoDate[]> {
  const previousDate = addDays(date, -1);
  return (await hasTrade(context, previousDate)) && !(await isDayClosed(context, previousDate)) ? [previousDate] : [];
}

async function listDayTotals(context: ReadContext, dates: IsoDate[]): Promise<DatedTotals[]> {
  const days: DatedTotals[] = [];
  for (const date of dates) days.push({ date, totals: await getDayTotals(context, date) });
  return days;
}

/** Slips are counted only for an owner who has ever sent one. */
async function countUnsentSlips(context: ReadContext, date: IsoDate): Promise<number> {
  if (!(await hasOpenedSlips(context))) return 0;
  return (await listQueueItems(context, { kind: 'slip', date })).filter(({ status }) => status === 'pending').length;
}

async function getClosedDay(context: ReadContext, date: IsoDate, count: CashCount): Promise<ClosedDay> {
  return {
    count,
    summary: await getDaySummary(context, count.range),
    rounds: await listSavedRounds(context, count.range),
    unsentSlipCount: await countUnsentSlips(context, date),
  };
}

export async function getCloseState(context: ReadContext, date: IsoDate): Promise<CloseState> {
  const counts = await listCashCounts(context, date);
  const activeCount = counts.find((count) => count.reopenedAt === null);
  const ownCount = counts.find((count) => count.date === date);
  const previousClose = await findPreviousCountedClose(context, date);
  const earlierDates = await (previousClose ? listUncountedDates(context, date) : listOpenPreviousDate(context, date));
  const earlierDays = await listDayTotals(context, earlierDates);
  return {
    date,
    totals: await getDayTotals(context, date),
    hasTrade: await hasTrade(context, date),
    earlierDays,
    savedRounds: await listSavedRounds(context, { from: earlierDays[0]?.date ?? date, to: date }),
    openRounds: (await listOpenRounds(context)).filter((round) => round.date <= date),
    closedDay: activeCount ? await getClosedDay(context, date, activeCount) : null,
    reopenedCounts: counts.filter((count) => count.reopenedAt !== null),
    defaults: getCloseDefaults(previousClose, ownCount),
  };
}

/** Returns one page of all closes, reopened ones included, newest first. */
export async function getClosePage(
  { driver }: ReadContext,
  _filter: null,
  cursor: DateCursor | null = null,
): Promise<Page<DayClose, DateCursor>> {
  const closes = await driver.query<DayClose>(
    `SELECT * FROM dayClose WHERE (date, id) < (?, ?) ORDER BY date DESC, id DESC LIMIT ${PAGE_SIZE}`,
    cursor ?? MAX_DATE_CURSOR,
  );
  return buildPage(closes, (close) => [close.date, close.id]);
}

const REOPENED_DATES = `
  SELECT date FROM dayClose reopened NOT INDEXED
  WHERE reopenedAt IS NOT NULL AND date <= ?
    AND NOT EXISTS (SELECT 1 FROM dayClose WHERE date = reopened.date AND reopenedAt IS NULL)`;

/**
 * Returns the dates that Home reminds of, oldest first: those with trade since the last count, yesterday if it had
 * trade, and reopened ones. None is in the future, and today is listed only if it was reopened.
 */
export async function listDatesToClose(context: ReadContext): Promise<IsoDate[]> {
  const { driver, today } = context;
  const uncountedDates = await listUncountedDates(context, addDays(today, 1));
  const dates = new Set(uncountedDates.filter((date) => date < today));
  for (const date of await listOpenPreviousDate(context, today)) dates.add(date);
  for (const { date } of await driver.query<{ date: IsoDate }>(REOPENED_DATES, [today])) dates.add(date);
  return [...dates].sort();
}
