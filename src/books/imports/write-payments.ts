import type { Insertable } from 'kysely';
import type { AllocationPreference } from '../../domain/allocation';
import { isCashAccount } from '../../domain/cash-sale';
import type { ChequeStatus } from '../../domain/entry';
import { groupBy } from '../../lib/collections';
import { processInBatches, scaleProgress } from '../../lib/progress';
import { reserveNumbers } from '../business/sequences';
import type { Transaction } from '../context';
import { insertRows } from '../sql/insert-rows';
import type { Tables } from '../tables';
import {
  type AllocatedItem,
  allocateNewCredits,
  type BulkAllocation,
  getSettledOn,
  updateDebits,
} from './bulk-allocation';
import type { PaymentValues, WriteRequest } from './import-content';
import { recoverWriteOffs } from './import-entries';
import { runWithIndexRebuild } from './rebuild-indexes';

interface NewPayment extends AllocatedItem {
  customerId: number;
  record: PaymentValues;
}

export function getChequeStatus({ fields, confirmedOn }: PaymentValues): ChequeStatus | null {
  if (fields.method !== 'cheque') return null;
  return confirmedOn === null ? 'pending' : 'cleared';
}

export async function writePayments(
  tx: Transaction,
  { importId, records, findSaleId, onProgress }: WriteRequest<PaymentValues>,
): Promise<void> {
  let nextNumber = await reserveNumbers(tx, 'receipt', records.length);

  function buildEntry(payment: NewPayment): Insertable<Tables['entry']> {
    const { id, customerId, record } = payment;
    const { date, amount, method, place, chequeNumber, bank, chequeDate, transferReference, note } = record.fields;
    return {
      id,
      customerId,
      kind: 'payment',
      date,
      amount,
      openAmount: 0 - payment.remaining,
      settledOn: getSettledOn(payment),
      number: String(nextNumber++),
      method,
      place,
      chequeNumber,
      bank,
      chequeDate,
      chequeStatus: getChequeStatus(record),
      transferReference,
      confirmedOn: record.confirmedOn,
      paidWithSaleId: isCashAccount(customerId) && record.preferredSale ? findSaleId(record.preferredSale) : null,
      note,
      importId,
      createdAt: tx.now,
    };
  }

  const payments = records.map(({ id, customerId, record }): NewPayment => {
    return { id, customerId, record, remaining: record.amount, availableFrom: record.date, lastStartDate: '' };
  });
  const { allocations, debits }: BulkAllocation = { allocations: [], debits: [] };
  for (const [customerId, credits] of groupBy(payments, (payment) => payment.customerId)) {
    const preferences: AllocationPreference[] = [];
    for (const { id: creditId, record } of credits) {
      const debitId = record.preferredSale ? findSaleId(record.preferredSale) : undefined;
      if (debitId !== undefined) preferences.push({ creditId, debitId, amount: record.amount });
    }
    const account = await allocateNewCredits(tx, customerId, credits, preferences);
    for (const allocation of account.allocations) allocations.push(allocation);
    for (const debit of account.debits) debits.push(debit);
  }
  // In id order, the writes touch each page of the tables and their indexes once.
  allocations.sort((first, second) => first.creditId - second.creditId);
  debits.sort((first, second) => first.id - second.id);

  await runWithIndexRebuild(tx, 'payments', records.length, async () => {
    await processInBatches(debits, (batch) => updateDebits(tx, batch), scaleProgress(onProgress, 0.1, 0.4));
    await processInBatches(
      payments,
      (batch) => insertRows(tx, 'entry', batch.map(buildEntry)),
      scaleProgress(onProgress, 0.4, 0.8),
    );
    await processInBatches(
      allocations,
      (batch) => insertRows(tx, 'allocation', batch),
      scaleProgress(onProgress, 0.8, 1),
    );
  });
  await recoverWriteOffs(tx, importId);
}
