import { type ReactNode, useEffect, useState } from 'react';
import type { Account } from '../../books/customers/account';
import { findPaidNowPayment } from '../../books/sales/counter-sale';
import type { ItemSuggestion } from '../../books/sales/item-suggestions';
import type { Sale } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { tryParse } from '../../domain/violation';
import { formatMoney } from '../../text/format-money';
import { getDocumentTitle } from '../../text/messages';
import { EDIT_TEXT, SALE_TEXT } from '../../text/selling';
import { InlineWarning } from '../../ui/banner';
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
  const currency = useCurrency();
  const line = tryParse(() => parseDraft(values, currency));
  const warning = line && findLineWarning(line, items, currency);
  return warning !== null && <DelayedWarning key={`${values.quantity} ${values.rate}`} message={warning} />;
}

export function CreditLimitWarning({ account, newBalance }: { account: Account; newBalance: Money }): ReactNode {
  const currency = useCurrency();
  const { creditLimit, unclearedAmount } = account;
  if (creditLimit === null || newBalance <= creditLimit) return null;
  const sentences = [
    SALE_TEXT.describeOverLimit(formatMoney(newBalance, currency), formatMoney(creditLimit, currency)),
  ];
  if (unclearedAmount > 0) sentences.push(SALE_TEXT.describeUnclearedCheques(formatMoney(unclearedAmount, currency)));
  return <InlineWarning message={sentences.join(' ')} />;
}

/** An edit that moves `sale` to another customer or date does not move its "Paid now" payment. */
export function UnmovedPaymentWarning({ sale, values }: { sale: Sale; values: SaleFormValues }): ReactNode {
  const currency = useCurrency();
  const payment = useBooksQuery(findPaidNowPayment, sale);
  if (!payment || (values.customerId === sale.customerId && values.date === sale.date)) return null;
  const message = EDIT_TEXT.describeUnmovedPayment(getDocumentTitle(payment), formatMoney(-payment.amount, currency));
  return <InlineWarning message={message} />;
}
