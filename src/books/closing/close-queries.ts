import { addDays, type IsoDate } from '../../domain/date';
import type { DayTotals } from '../../domain/day-close';
import type { ReadContext } from '../context';
import { buildPage, type DateCursor, MAX_DATE_CURSOR, type Page, PAGE_SIZE } from '../page';
import type { DayClose } from '../tables';
import { getDayTotals } from './day-totals';

type CloseDefaults = Pick<DayClose, 'openingCash' | 'bankedCash' | 'retainedCash'>;

export interface CloseState {
  date: IsoDate;
  totals: DayTotals;
  activeClose: DayClose | null;
  /** Newest first. */
  reopenedCloses: DayClose[];
  defaults: CloseDefaults;
}

/** A reopened day keeps the figures of its own last close. Any other day starts from the close before it. */
async function getCloseDefaults({ driver }: ReadContext, date: IsoDate): Promise<CloseDefaults> {
  const [lastClose] = await driver.query<DayClose>(
    'SELECT * FROM dayClose WHERE date <= ? ORDER BY date DESC, id DESC LIMIT 1',
    [date],
  );
  const retainedCash = lastClose?.retainedCash ?? 0;
  return lastClose?.date === date
    ? { openingCash: lastClose.openingCash, bankedCash: lastClose.bankedCash, retainedCash }
    : { openingCash: retainedCash, bankedCash: 0, retainedCash };
}

export async function getCloseState(context: ReadContext, date: IsoDate): Promise<CloseState> {
  const closes = await context.driver.query<DayClose>('SELECT * FROM dayClose WHERE date = ? ORDER BY id DESC', [date]);
  return {
    date,
    totals: await getDayTotals(context, date),
    activeClose: closes.find((close) => close.reopenedAt === null) ?? null,
    reopenedCloses: closes.filter((close) => close.reopenedAt !== null),
    defaults: await getCloseDefaults(context, date),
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

const DATES_TO_CLOSE = `
  SELECT date FROM (
    SELECT date FROM entry WHERE date = ? AND kind IN ('sale', 'payment', 'refund') AND voidReason IS NULL
    UNION SELECT date FROM expense WHERE date = ? AND voidReason IS NULL
    UNION SELECT date FROM dayClose NOT INDEXED WHERE reopenedAt IS NOT NULL) candidate
  WHERE NOT EXISTS (SELECT 1 FROM dayClose WHERE date = candidate.date AND reopenedAt IS NULL)
  ORDER BY date`;

/** Returns yesterday if it had trade and is open, and every reopened date that was not closed again. */
export async function listDatesToClose({ driver, today }: ReadContext): Promise<IsoDate[]> {
  const yesterday = addDays(today, -1);
  const rows = await driver.query<{ date: IsoDate }>(DATES_TO_CLOSE, [yesterday, yesterday]);
  return rows.map((row) => row.date);
}
