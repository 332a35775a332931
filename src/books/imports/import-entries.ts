import type { IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import { calculateRecovery } from '../../domain/payment';
import { groupBy } from '../../lib/collections';
import { getNextNumber, MAX_SEQUENCE_NUMBER, reserveNumbers } from '../business/sequences';
import type { ReadContext, Transaction } from '../context';
import { getCustomer } from '../customers/customer-store';
import { getWrittenOffAmount } from '../entries/adjustment-limits';
import { insertRecovery } from '../entries/recoveries';
import { queryOneRow } from '../sql/query-rows';

/** Bulk inserts assign their own consecutive ids, so that dependent rows need no round trip. */
export async function getNextId(context: ReadContext, table: 'entry' | 'expense'): Promise<number> {
  return (await queryOneRow<{ id: number }>(context, `SELECT ifnull(max(id), 0) + 1 AS id FROM ${table}`)).id;
}

/**
 * Moves the bill sequence above the highest plain number in `billNumbers`, then reserves one number for each null.
 * Returns the first reserved number.
 */
export async function reserveBillNumbers(tx: Transaction, billNumbers: (string | null)[]): Promise<number> {
  const nextNumber = await getNextNumber(tx, 'bill');
  let firstFreeNumber = nextNumber;
  let unnumberedCount = 0;
  for (const billNumber of billNumbers) {
    if (billNumber === null) unnumberedCount++;
    else if (/^\d+$/.test(billNumber) && Number(billNumber) < MAX_SEQUENCE_NUMBER) {
      firstFreeNumber = Math.max(firstFreeNumber, Number(billNumber) + 1);
    }
  }
  await reserveNumbers(tx, 'bill', firstFreeNumber - nextNumber + unnumberedCount);
  return firstFreeNumber;
}

const PAYMENTS_AFTER_WRITE_OFF = `
  SELECT id, customerId, date, -amount AS amount FROM entry INDEXED BY entry_customer
  WHERE importId = ? AND kind = 'payment' AND customerId IN (
    SELECT customerId FROM entry INDEXED BY entry_write_off WHERE kind IN ('writeOff', 'recovery'))
  ORDER BY id`;

/** As in the payment form, an excess recovers write-offs before it becomes an advance. Call it before settling. */
export async function recoverWriteOffs(tx: Transaction, importId: number): Promise<void> {
  type PaymentRow = { id: number; customerId: number; date: IsoDate; amount: Money };
  const payments = await tx.driver.query<PaymentRow>(PAYMENTS_AFTER_WRITE_OFF, [importId]);
  for (const [customerId, customerPayments] of groupBy(payments, (payment) => payment.customerId)) {
    let { balance } = await getCustomer(tx, customerId);
    for (const payment of customerPayments) {
      const recovery = calculateRecovery(payment.amount, balance, await getWrittenOffAmount(tx, customerId));
      if (recovery > 0) await insertRecovery(tx, payment, recovery);
      balance += recovery - payment.amount;
    }
  }
}
