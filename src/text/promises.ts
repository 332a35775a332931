import type { Currency } from '../domain/currency';
import type { IsoDate } from '../domain/date';
import type { Money } from '../domain/money';
import { formatInlineDate } from './format-date';
import { formatMoney } from './format-money';
import type { Translator } from './translator';

/** "Promised tomorrow: ₹500" or "Missed promise: 4 Jan, ₹500". Paper passes a `formatDay` that never says "today". */
export function describePromise(
  t: Translator,
  { promisedDate, promisedAmount }: { promisedDate: IsoDate | null; promisedAmount: Money },
  {
    currency,
    today,
    formatDay = formatInlineDate,
  }: { currency: Currency; today: IsoDate; formatDay?: typeof formatInlineDate },
): string | null {
  if (promisedDate === null) return null;
  const values = { date: formatDay(t, promisedDate, today), amount: formatMoney(promisedAmount, currency) };
  return t(promisedDate < today ? 'collect.missedPromise' : 'collect.promised', values);
}
