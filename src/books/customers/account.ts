import type { Money } from '../../domain/money';
import type { ReadContext } from '../context';
import { buildJsonObject, mapColumns, queryJson } from '../sql/query-rows';
import type { Customer } from '../tables';
import { DISTINCT_NAME } from './customer-names';

export interface Account extends Customer {
  /** For the owner's screens: see `DISTINCT_NAME`. */
  distinctName: string;
  overdueAmount: Money;
  /** Pending cheques, which already count towards the balance. */
  unclearedAmount: Money;
  bouncedChequeCount: number;
}

/** For `buildJsonObject`, over a row of `customer`. `?2` is today. */
export const ACCOUNT_PROPERTIES: Record<keyof Account, string> = {
  ...mapColumns([
    'id',
    'customerNumber',
    'name',
    'nameKey',
    'phone',
    'area',
    'address',
    'taxNumber',
    'creditDays',
    'creditLimit',
    'notes',
    'promisedDate',
    'promisedAmount',
    'promisedAfterEntryId',
    'archivedAt',
    'importId',
    'createdAt',
    'balance',
    'oldestDueDate',
    'crateCount',
    'language',
    'channel',
  ]),
  distinctName: DISTINCT_NAME,
  overdueAmount: `(
    SELECT ifnull(sum(openAmount), 0) FROM entry INDEXED BY entry_open
    WHERE customerId = customer.id AND openAmount <> 0 AND dueDate < ?2)`,
  unclearedAmount: `(
    SELECT ifnull(sum(-amount), 0) FROM entry
    WHERE chequeStatus = 'pending' AND customerId = customer.id AND voidReason IS NULL)`,
  bouncedChequeCount: `(
    SELECT count(*) FROM entry WHERE chequeStatus = 'bounced' AND customerId = customer.id AND voidReason IS NULL)`,
};

const ACCOUNT = `SELECT ${buildJsonObject(ACCOUNT_PROPERTIES)} FROM customer WHERE id = ?1`;

export function getAccount(context: ReadContext, customerId: number): Promise<Account> {
  return queryJson(context, ACCOUNT, [customerId, context.today]);
}
