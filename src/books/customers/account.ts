import type { Money } from '../../domain/money';
import type { ReadContext } from '../context';
import { queryOneRow } from '../sql/query-rows';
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

/** The columns of `Account`, over a row of `customer`. `?2` is today. */
export const ACCOUNT_COLUMNS = `
    *, ${DISTINCT_NAME} AS distinctName,
    (SELECT ifnull(sum(openAmount), 0) FROM entry INDEXED BY entry_open
     WHERE customerId = customer.id AND openAmount <> 0 AND dueDate < ?2) AS overdueAmount,
    (SELECT ifnull(sum(-amount), 0) FROM entry
     WHERE chequeStatus = 'pending' AND customerId = customer.id AND voidReason IS NULL) AS unclearedAmount,
    (SELECT count(*) FROM entry
     WHERE chequeStatus = 'bounced' AND customerId = customer.id AND voidReason IS NULL) AS bouncedChequeCount`;

export function getAccount(context: ReadContext, customerId: number): Promise<Account> {
  return queryOneRow(context, `SELECT ${ACCOUNT_COLUMNS} FROM customer WHERE id = ?1`, [customerId, context.today]);
}
