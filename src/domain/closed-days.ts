import type { IsoDate } from './date';
import { RuleError } from './violation';

export interface ClosedDays {
  today: IsoDate;
  /** It may omit every date other than the one being checked. */
  closedDates: ReadonlySet<IsoDate>;
  /** Whether a date after `today` is closed, which shows that the clock was set back. */
  hasFutureClose: boolean;
}

/** The date rule for sales, payments, expenses and refunds: not in the future, and not closed. */
export function requireOpenDate({ today, closedDates }: ClosedDays, date: IsoDate): void {
  if (date > today) throw new RuleError({ code: 'futureDate' }, 'date');
  if (closedDates.has(date)) throw new RuleError({ code: 'dayClosed', date });
}

/** The date rule for events that leave a day's totals alone: they may be dated today even after its close. */
export function requireTodayOrOpenDate(closedDays: ClosedDays, date: IsoDate): void {
  if (date !== closedDays.today || closedDays.hasFutureClose) requireOpenDate(closedDays, date);
}
