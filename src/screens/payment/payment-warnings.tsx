import type { ReactNode } from 'react';
import { findPaymentByReference, sumCashReceived } from '../../books/payments/payment-queries';
import type { IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import { INR_DAILY_CASH_LIMIT, reachesDailyCashLimit } from '../../domain/payment';
import { formatDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { InlineWarning } from '../../ui/banner';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';

interface CashLimitWarningProps {
  customerId: number;
  date: IsoDate;
  amount: Money;
  editedPaymentId?: number | null;
}

export function CashLimitWarning({
  customerId,
  date,
  amount,
  editedPaymentId = null,
}: CashLimitWarningProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const total = amount + (useBooksQuery(sumCashReceived, { customerId, date, editedPaymentId }) ?? 0);
  if (!reachesDailyCashLimit(total, currency)) return null;
  const message = t('payment.cashLimit', {
    total: formatMoney(total, currency),
    limit: formatMoney(INR_DAILY_CASH_LIMIT, currency),
  });
  return <InlineWarning message={message} />;
}

export function ReusedReferenceWarning(request: Parameters<typeof findPaymentByReference>[1]): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const payment = useBooksQuery(findPaymentByReference, request);
  if (!payment) return null;
  const message = t('payment.reuse', {
    name: payment.customerName,
    amount: formatMoney(-payment.amount, currency),
    date: formatDate(t, payment.date),
  });
  return <InlineWarning message={message} />;
}
