import { type ReactNode, useEffect, useState } from 'react';
import type { Account } from '../../books/customers/account';
import { findPaidNowPayment } from '../../books/entries/entry-queries';
import type { ItemSuggestion } from '../../books/sales/item-suggestions';
import type { Sale } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { tryParse } from '../../domain/violation';
import { getDocumentTitle } from '../../text/entries';
import { formatMoney } from '../../text/format-money';
import { InlineWarning } from '../../ui/banner';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { findLineWarning } from './line-warnings';
import { parseDraft, type SaleFormValues } from './sale-form-values';

/** Long enough that the first digits of an ordinary number do not trigger a warning. */
const WARNING_DELAY_MS = 600;

function DelayedWarning({ message }: { message: string }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(true), WARNING_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isVisible && <InlineWarning message={message} />;
}

export function DraftLineWarning({ values, items }: { values: SaleFormValues; items: ItemSuggestion[] }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const line = tryParse(() => parseDraft(values, currency));
  const warning = line && findLineWarning(t, line, items, currency);
  return warning !== null && <DelayedWarning key={`${values.quantity} ${values.rate}`} message={warning} />;
}

export function CreditLimitWarning({ account, newBalance }: { account: Account; newBalance: Money }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const { creditLimit, unclearedAmount } = account;
  if (creditLimit === null || newBalance <= creditLimit) return null;
  const sentences = [
    t('sale.overLimit', { balance: formatMoney(newBalance, currency), limit: formatMoney(creditLimit, currency) }),
  ];
  if (unclearedAmount > 0)
    sentences.push(t('sale.unclearedCheques', { amount: formatMoney(unclearedAmount, currency) }));
  return <InlineWarning message={sentences.join(' ')} />;
}

/** An edit that moves `sale` to another customer or date does not move its "Paid now" payment. */
export function UnmovedPaymentWarning({ sale, values }: { sale: Sale; values: SaleFormValues }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const payment = useBooksQuery(findPaidNowPayment, sale);
  if (!payment || (values.customerId === sale.customerId && values.date === sale.date)) return null;
  const message = t('editing.unmovedPayment', {
    amount: formatMoney(-payment.amount, currency),
    title: getDocumentTitle(t, payment),
  });
  return <InlineWarning message={message} />;
}
