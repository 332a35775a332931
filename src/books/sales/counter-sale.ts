import type { Payment, Sale } from '../../domain/entry';
import { type Money, requirePositiveAmount } from '../../domain/money';
import type { Transaction } from '../context';
import { recordPayment } from '../payments/payment-commands';
import { recordSale, type SaleRequest } from './sale-commands';

export interface PaidNow {
  method: 'cash' | 'transfer';
  /** Null pays the bill's total. */
  amount: Money | null;
}

/** Records a sale and, with `paidNow`, an office payment that goes to this bill before any older one. */
export async function recordCounterSale(
  tx: Transaction,
  request: SaleRequest,
  paidNow: PaidNow | null,
): Promise<{ entries: [Sale] | [Sale, Payment]; balance: Money }> {
  const { sale, balance } = await recordSale(tx, request);
  if (!paidNow) return { entries: [sale], balance };

  const amount = requirePositiveAmount(paidNow.amount ?? sale.amount, 'paidAmount');
  const paid = await recordPayment(tx, {
    customerId: sale.customerId,
    date: sale.date,
    amount,
    method: paidNow.method,
    place: 'office',
    paidWithSaleId: sale.id,
    choices: sale.openAmount > 0 ? [{ debitId: sale.id, amount: Math.min(amount, sale.openAmount) }] : [],
  });
  return { entries: [sale, paid.payment], balance: paid.balance };
}
