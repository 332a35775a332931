import type { ReactNode } from 'react';
import {
  findPaymentByReference,
  getPaymentDay,
  type PaymentDay,
  type PaymentDayRequest,
  sumCashReceived,
} from '../../books/payments/payment-queries';
import type { IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import { INR_DAILY_CASH_LIMIT, reachesDailyCashLimit } from '../../domain/payment';
import { formatDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { InlineWarning } from '../../ui/banner';
import { useTranslator } from '../../ui/use-translator';
import { ClosedDayNotice } from '../common/closed-day-notice';
import { useCurrency } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';

interface CashLimitWarningProps {
  customerId: number;
  date: IsoDate;
  amount: Money;
}

function CashTotalWarning({ total }: { total: Money }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  if (!reachesDailyCashLimit(total, currency)) return null;
  const message = t('payment.cashLimit', {
    total: formatMoney(total, currency),
    limit: formatMoney(INR_DAILY_CASH_LIMIT, currency),
  });
  return <InlineWarning message={message} />;
}

export function CashLimitWarning({ customerId, date, amount }: CashLimitWarningProps): ReactNode {
  return (
    <CashTotalWarning
      total={amount + (useBooksQuery(sumCashReceived, { customerId, date, editedPaymentId: null }) ?? 0)}
    />
  );
}

interface DayWarningsProps {
  day: PaymentDay;
  /** Null unless the payment is in cash. */
  cashAmount: Money | null;
}

export function DayWarnings({ day, cashAmount }: DayWarningsProps): ReactNode {
  if (day.isClosed) return <ClosedDayNotice date={day.date} />;
  return cashAmount !== null && <CashTotalWarning total={day.cashReceived + cashAmount} />;
}

/** `DayWarnings` for a date other than today, whose figures the form does not have. */
export function PastDayWarnings({
  cashAmount,
  ...request
}: PaymentDayRequest & Pick<DayWarningsProps, 'cashAmount'>): ReactNode {
  const day = useBooksQuery(getPaymentDay, request);
  return day && <DayWarnings day={day} cashAmount={cashAmount} />;
}

type ReferenceRequest = Parameters<typeof findPaymentByReference>[1];

function EarlierPaymentWarning(request: ReferenceRequest): ReactNode {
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

export function ReusedReferenceWarning(request: ReferenceRequest): ReactNode {
  return request.reference.trim() !== '' && <EarlierPaymentWarning {...request} />;
}
