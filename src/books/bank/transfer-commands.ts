import { getLaterDate } from '../../domain/date';
import type { TransferPayment } from '../../domain/entry';
import { parseOptionalText } from '../../domain/strings';
import type { ReadContext, Transaction } from '../context';
import { getActivePayment } from '../entries/entry-queries';
import { updateEntry } from '../entries/entry-writes';

async function getActiveTransfer(context: ReadContext, paymentId: number): Promise<TransferPayment> {
  const payment = await getActivePayment(context, paymentId);
  if (payment.method !== 'transfer') {
    throw new Error(`Payment ${paymentId} has method "${payment.method}", expected "transfer"`);
  }
  return payment;
}

export async function reconcileTransfer(
  tx: Transaction,
  request: { paymentId: number; bankReference?: string | null },
): Promise<void> {
  const before = await getActiveTransfer(tx, request.paymentId);
  const bankReference = parseOptionalText(request.bankReference, 'bankReference');
  const confirmedOn = before.confirmedOn ?? getLaterDate(tx.today, before.date);
  await updateEntry(tx, { action: 'reconcile', before, changes: { confirmedOn, bankReference } });
}

export async function unreconcileTransfer(tx: Transaction, paymentId: number): Promise<void> {
  const before = await getActiveTransfer(tx, paymentId);
  await updateEntry(tx, { action: 'unreconcile', before, changes: { confirmedOn: null, bankReference: null } });
}
