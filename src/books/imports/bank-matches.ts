import { type DateRange, getLaterDate, type IsoDate } from '../../domain/date';
import type { EntryColumns } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { clearCheque } from '../bank/cheque-commands';
import { reconcileTransfer } from '../bank/transfer-commands';
import type { ReadContext, Transaction } from '../context';
import { getActivePayment } from '../entries/entry-queries';
import { isDayClosed } from '../entries/guards';
import { recordPayment } from '../payments/payment-commands';

/** Money that a bank statement shows as received. */
export interface StatementCredit {
  date: IsoDate;
  amount: Money;
  reference: string | null;
  /** Set if the line is a cheque deposit. */
  chequeNumber: string | null;
}

export interface BankPayment extends Pick<
  EntryColumns,
  | 'id'
  | 'kind'
  | 'number'
  | 'date'
  | 'method'
  | 'chequeNumber'
  | 'chequeDate'
  | 'chequeStatus'
  | 'transferReference'
  | 'bankReference'
  | 'confirmedOn'
> {
  customerName: string;
  /** Positive. */
  amount: Money;
  /** The date of the statement line that confirmed the payment, if one did. */
  creditDate: IsoDate | null;
}

const BANK_PAYMENTS = `
  SELECT entry.id, kind, number, date, method, chequeNumber, chequeDate, chequeStatus, transferReference, bankReference,
    confirmedOn, name AS customerName, -amount AS amount, creditDate
  FROM entry JOIN customer ON customer.id = customerId
  LEFT JOIN bankMatch ON paymentId = entry.id AND confirmedOn IS NOT NULL
  WHERE method <> 'cash' AND voidReason IS NULL AND entry.id IN (
    SELECT id FROM entry WHERE date BETWEEN ? AND ? AND kind = 'payment'
    UNION SELECT id FROM entry WHERE chequeStatus = 'pending'
    UNION SELECT id FROM entry INDEXED BY entry_unreconciled
      WHERE kind = 'payment' AND method = 'transfer' AND confirmedOn IS NULL AND voidReason IS NULL
    UNION SELECT paymentId FROM bankMatch WHERE creditDate BETWEEN ? AND ?)`;

/** Returns the cheques and transfers in `range`, and the unconfirmed ones of any date. */
export function listBankPayments({ driver }: ReadContext, { from, to }: DateRange): Promise<BankPayment[]> {
  return driver.query(BANK_PAYMENTS, [from, to, from, to]);
}

/** Reconciles each transfer and clears each cheque. */
export async function confirmBankMatches(
  tx: Transaction,
  matches: readonly { paymentId: number; credit: StatementCredit }[],
): Promise<void> {
  for (const { paymentId, credit } of matches) {
    const payment = await getActivePayment(tx, paymentId);
    const bankReference = credit.reference ?? undefined;
    if (payment.method === 'cheque') {
      const clearedOn = [credit.date, payment.date, payment.chequeDate].reduce(getLaterDate);
      // Clearing cannot be dated into a closed day, and is no reason to reopen one.
      const date = (await isDayClosed(tx, clearedOn)) ? tx.today : clearedOn;
      await clearCheque(tx, { paymentId, date, bankReference });
    } else {
      await reconcileTransfer(tx, { paymentId, bankReference });
    }
    await tx.db.replaceInto('bankMatch').values({ paymentId, creditDate: credit.date }).execute();
  }
}

/** Records a credit that matched nothing as a confirmed payment on the credit's date. */
export async function recordBankCredit(tx: Transaction, customerId: number, credit: StatementCredit): Promise<void> {
  const { date, amount, chequeNumber, reference: transferReference } = credit;
  const method = chequeNumber === null ? 'transfer' : 'cheque';
  const request = { customerId, date, amount, method, place: 'office', chequeNumber, transferReference } as const;
  const { payment } = await recordPayment(tx, request);
  await confirmBankMatches(tx, [{ paymentId: payment.id, credit }]);
}
