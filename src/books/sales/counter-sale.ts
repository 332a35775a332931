import { CASH_ACCOUNT_ID } from '../../domain/cash-sale';
import { NO_CRATES } from '../../domain/crates';
import type { Payment, Sale } from '../../domain/entry';
import { type Money, requirePositiveAmount } from '../../domain/money';
import type { CounterMethod, PaidNow } from '../../domain/sale-terms';
import type { Transaction } from '../context';
import { ensureCashAccount } from '../entries/cash-account';
import { type RecordedPayment, recordPayment } from '../payments/payment-commands';
import { recordSale, type SaleRequest } from './sale-commands';

interface RecordedCounterSale<Entries> {
  entries: Entries;
  balance: Money;
}

/** Records money taken with a bill as an office payment. `sale` is absent while the bill waits for a rate. */
export function recordPaidNow(
  tx: Transaction,
  { customerId, date, decisions }: Pick<SaleRequest, 'customerId' | 'date' | 'decisions'>,
  { method, amount, isForThisBill = false }: PaidNow,
  sale?: Sale,
): Promise<RecordedPayment> {
  return recordPayment(tx, {
    customerId,
    date,
    amount: requirePositiveAmount(amount, 'paidAmount'),
    method,
    place: 'office',
    decisions,
    paidWithSaleId: sale?.id,
    choices: isForThisBill && sale && sale.openAmount > 0 ? [{ debitId: sale.id, amount: sale.openAmount }] : [],
  });
}

/** Records a customer's bill and any money that they pay with it. */
export async function recordCounterSale(
  tx: Transaction,
  request: SaleRequest,
  paidNow: PaidNow | null,
): Promise<RecordedCounterSale<[Sale] | [Sale, Payment]>> {
  const { sale, balance } = await recordSale(tx, request);
  if (!paidNow) return { entries: [sale], balance };
  const paid = await recordPaidNow(tx, request, paidNow, sale);
  return { entries: [sale, paid.payment], balance: paid.balance };
}

/** Records a bill that has no customer and is paid in full. */
export async function recordCashSale(
  tx: Transaction,
  request: Omit<SaleRequest, 'customerId'>,
  method: CounterMethod,
): Promise<RecordedCounterSale<[Sale, Payment]>> {
  await ensureCashAccount(tx);
  const { sale } = await recordSale(tx, { ...request, customerId: CASH_ACCOUNT_ID, crates: NO_CRATES });
  const { payment, balance } = await recordPaidNow(tx, sale, { method, amount: sale.amount }, sale);
  return { entries: [sale, payment], balance };
}
