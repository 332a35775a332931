import type { IsoDate } from '../../domain/date';
import type { ChequePayment, ChequeStatus, Payment, TransferPayment } from '../../domain/entry';
import type { Money } from '../../domain/money';
import type { ReadContext } from '../context';
import { DISTINCT_NAME } from '../customers/customer-names';
import { buildPage, type DateCursor, MAX_DATE_CURSOR, type Page, PAGE_SIZE } from '../page';
import { queryOneRow } from '../sql/query-rows';

export type CustomerPayment<Method extends Payment = Payment> = Method & { customerName: string };

export interface Cheque extends CustomerPayment<ChequePayment> {
  bouncedOn: IsoDate | null;
  presentedAgainOn: IsoDate | null;
}

export type TransferFilter = 'unreconciled' | 'reconciled';

export interface PaymentTotal {
  paymentCount: number;
  amount: Money;
}

const MIN_DATE_CURSOR: DateCursor = ['', 0];
const PAYMENT_COLUMNS = `*, (SELECT ${DISTINCT_NAME} FROM customer WHERE id = entry.customerId) AS customerName`;
const SELECT_TOTAL = 'SELECT count(*) AS paymentCount, ifnull(sum(-amount), 0) AS amount FROM entry';

const TRANSFER_CLAUSES: Record<TransferFilter, string> = {
  unreconciled: `INDEXED BY entry_unreconciled
    WHERE kind = 'payment' AND method = 'transfer' AND confirmedOn IS NULL AND voidReason IS NULL`,
  reconciled: `INDEXED BY entry_reconciled
    WHERE kind = 'payment' AND method = 'transfer' AND confirmedOn IS NOT NULL AND voidReason IS NULL`,
};

/** Returns one page by cheque date: ascending for pending cheques, which is the order of deposit, else descending. */
export async function getChequePage(
  { driver }: ReadContext,
  status: ChequeStatus,
  cursor: DateCursor | null = null,
): Promise<Page<Cheque, DateCursor>> {
  const { operator, direction, start } =
    status === 'pending'
      ? { operator: '>', direction: 'ASC', start: MIN_DATE_CURSOR }
      : { operator: '<', direction: 'DESC', start: MAX_DATE_CURSOR };
  const order = `ORDER BY chequeDate ${direction}, id ${direction}`;
  const cheques = await driver.query<Cheque>(
    `SELECT ${PAYMENT_COLUMNS},
       (SELECT date FROM entry bounce WHERE parentId = entry.id AND kind = 'bounce' AND voidReason IS NULL) AS bouncedOn,
       (SELECT date FROM entry later WHERE presentedFromId = entry.id AND voidReason IS NULL) AS presentedAgainOn
     FROM entry WHERE id IN (
       SELECT id FROM entry WHERE chequeStatus = ? AND voidReason IS NULL AND (chequeDate, id) ${operator} (?, ?)
       ${order} LIMIT ${PAGE_SIZE})
     ${order}`,
    [status, ...(cursor ?? start)],
  );
  return buildPage(cheques, (cheque) => [cheque.chequeDate, cheque.id]);
}

/** Returns one page, newest first. */
export async function getTransferPage(
  { driver }: ReadContext,
  filter: TransferFilter,
  cursor: DateCursor | null = null,
): Promise<Page<CustomerPayment<TransferPayment>, DateCursor>> {
  const transfers = await driver.query<CustomerPayment<TransferPayment>>(
    `SELECT ${PAYMENT_COLUMNS} FROM entry ${TRANSFER_CLAUSES[filter]} AND (date, id) < (?, ?)
     ORDER BY date DESC, id DESC LIMIT ${PAGE_SIZE}`,
    cursor ?? MAX_DATE_CURSOR,
  );
  return buildPage(transfers, (transfer) => [transfer.date, transfer.id]);
}

/** Returns the latest non-void payment that was confirmed with `bankReference`, ignoring letter case. */
export async function findPaymentByBankReference(
  { driver }: ReadContext,
  bankReference: string,
): Promise<CustomerPayment | null> {
  const [payment] = await driver.query<CustomerPayment>(
    `SELECT ${PAYMENT_COLUMNS} FROM entry INDEXED BY entry_bank_reference
     WHERE bankReference = ? COLLATE NOCASE AND voidReason IS NULL ORDER BY id DESC LIMIT 1`,
    [bankReference.trim()],
  );
  return payment ?? null;
}

const PENDING_CHEQUE_TOTAL = `${SELECT_TOTAL} WHERE chequeStatus = 'pending' AND voidReason IS NULL`;

export function getPendingChequeTotal(context: ReadContext): Promise<PaymentTotal> {
  return queryOneRow(context, PENDING_CHEQUE_TOTAL);
}

/** Totals the pending cheques that are not post-dated. */
export function getDepositableChequeTotal(context: ReadContext): Promise<PaymentTotal> {
  return queryOneRow(context, `${PENDING_CHEQUE_TOTAL} AND chequeDate <= ?`, [context.today]);
}

export function getUnreconciledTotal(context: ReadContext): Promise<PaymentTotal> {
  return queryOneRow(context, `${SELECT_TOTAL} ${TRANSFER_CLAUSES.unreconciled}`);
}
