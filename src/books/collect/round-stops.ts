import type { IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import { normalizeName } from '../../domain/names';
import { groupBy } from '../../lib/collections';
import { buildOpenSum, STANDING_PAYMENT } from '../collect/worklist';
import type { ReadContext } from '../context';
import { DISTINCT_NAME } from '../customers/customer-names';
import type { CollectionRound, RoundStopRow } from '../market-tables';
import { queryJsonRows, queryOneRow } from '../sql/query-rows';
import type { Customer } from '../tables';

export const ROUND_SCOPES = ['due', 'owing'] as const;

/** Who goes on a round. */
export interface StopFilter {
  /** Empty for every area. An empty string stands for the customers without one. */
  areas: readonly string[];
  scope: (typeof ROUND_SCOPES)[number];
}

const CANDIDATE_COLUMNS = ['customerId', 'area', 'overdueAmount', 'dueAmount', 'balance'] as const;

export type StopCandidate = Pick<RoundStopRow, (typeof CANDIDATE_COLUMNS)[number]>;

const SELECT_CANDIDATES = `
  SELECT id AS customerId, area, balance,
    ${buildOpenSum('dueDate < ?')} AS overdueAmount, ${buildOpenSum('dueDate <= ?')} AS dueAmount
  FROM customer`;

export function getStopCandidate(context: ReadContext, customerId: number, date: IsoDate): Promise<StopCandidate> {
  return queryOneRow(context, `${SELECT_CANDIDATES} WHERE id = ?`, [date, date, customerId]);
}

/** Returns all who owe, by area and then number, with those who have no area last. An area has one spelling. */
export async function listStopCandidates(context: ReadContext, date: IsoDate): Promise<StopCandidate[]> {
  const statement = `${SELECT_CANDIDATES} WHERE balance > 0 ORDER BY customerNumber`;
  const candidates = await queryJsonRows<StopCandidate>(context, CANDIDATE_COLUMNS, statement, [date, date]);
  const groups = groupBy(candidates, ({ area }) => normalizeName(area ?? ''));
  const areaKeys = [...groups.keys()].filter((key) => key !== '').sort();
  return [...areaKeys, ''].flatMap((key) => {
    const group = groups.get(key) ?? [];
    return group.map((candidate) => ({ ...candidate, area: group[0]?.area ?? null }));
  });
}

export function selectStops(candidates: readonly StopCandidate[], { areas, scope }: StopFilter): StopCandidate[] {
  const areaKeys = new Set(areas.map(normalizeName));
  return candidates.filter(
    ({ area, dueAmount }) =>
      (scope === 'owing' || dueAmount > 0) && (areaKeys.size === 0 || areaKeys.has(normalizeName(area ?? ''))),
  );
}

/** What the collector asks for: what is due or, from a customer with nothing due, the balance. */
export function getAmountToCollect({ dueAmount, balance }: Pick<RoundStopRow, 'dueAmount' | 'balance'>): Money {
  return dueAmount > 0 ? dueAmount : Math.max(balance, 0);
}

/** A row that was added for a customer's second payment asks for nothing more, so the paper and message omit it. */
export function omitRepeatedStops<Stop extends RoundStopRow>(stops: readonly Stop[]): Stop[] {
  return stops.filter(
    (stop) => stop.isAdded === 0 || stops.find((other) => other.customerId === stop.customerId) === stop,
  );
}

export interface RoundStop extends RoundStopRow, Pick<Customer, 'phone' | 'crateCount'> {
  /** See `DISTINCT_NAME`. */
  name: string;
  currentBalance: Money;
  /** What the customer has paid, apart from this round, since it was made. */
  paidSinceAmount: Money;
  /** What is still open of the debits that the row asks for. After a merge it covers both customers' rows. */
  unpaidAmount: Money;
}

const STOP_COLUMNS = [
  ...CANDIDATE_COLUMNS,
  'roundId',
  'stopNumber',
  'isAdded',
  'phone',
  'crateCount',
  'name',
  'currentBalance',
  'paidSinceAmount',
  'unpaidAmount',
] as const;

// The figures of an added stop are from after the collector's return, so they already allow for other payments.
const STOPS = `
  SELECT roundStop.*, phone, crateCount, ${DISTINCT_NAME} AS name, customer.balance AS currentBalance,
    iif(isAdded, 0, ifnull(paid.amount, 0)) AS paidSinceAmount,
    ${buildOpenSum('(isAdded OR entry.id <= ?1) AND (dueAmount = 0 OR dueDate <= ?3)')} AS unpaidAmount
  FROM roundStop CROSS JOIN customer ON customer.id = roundStop.customerId
  LEFT JOIN (
    SELECT customerId AS payerId, sum(-amount) AS amount FROM entry NOT INDEXED
    WHERE id > ?1 AND roundId IS NOT ?2 AND ${STANDING_PAYMENT} GROUP BY customerId) AS paid ON payerId = customer.id
  WHERE roundStop.roundId = ?2 ORDER BY stopNumber`;

export function listRoundStops(context: ReadContext, { id, date, lastEntryId }: CollectionRound): Promise<RoundStop[]> {
  return queryJsonRows(context, STOP_COLUMNS, STOPS, [lastEntryId, id, date]);
}
