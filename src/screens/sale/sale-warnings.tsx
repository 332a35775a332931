import { type ReactNode, useEffect } from 'react';
import type { SaleFormData } from '../../books/sales/sale-form-data';
import type { Currency } from '../../domain/currency';
import type { Money } from '../../domain/money';
import { INR_DAILY_CASH_LIMIT, reachesDailyCashLimit } from '../../domain/payment';
import { tryParse } from '../../domain/violation';
import { formatMoney } from '../../text/format-money';
import type { Translator } from '../../text/translator';
import { InlineWarning } from '../../ui/banner';
import { useRouteState } from '../../ui/use-route-state';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';
import { CashLimitWarning } from '../payment/payment-warnings';
import { type EditorLine, findMissingField } from './bill-editor';
import { findLineWarning } from './item-history';
import { type BillPreview, parseLine } from './parse-bill';

/** Long enough that the first digits of an ordinary number do not trigger a warning. */
const WARNING_DELAY_MS = 600;

/** Returns whether `value` has stayed the same for `WARNING_DELAY_MS`. It runs no timer for null. */
export function useHasSettled(value: unknown): boolean {
  const [settledValue, setSettledValue] = useRouteState<unknown>(null);
  useEffect(() => {
    if (value === null) return;
    const timeout = setTimeout(() => setSettledValue(value), WARNING_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [value, setSettledValue]);
  return value === settledValue;
}

/** An edit's exact balance depends on the answers in its review, so its warning has no figure. */
function listAccountWarnings(t: Translator, data: SaleFormData, preview: BillPreview, currency: Currency): string[] {
  const { account, sale } = data;
  if (!account || !preview.outcome) return [];
  const { creditLimit, unclearedAmount } = account;
  const { balance, recovery } = preview.outcome;
  const formatAmount = (amount: Money): string => formatMoney(amount, currency);

  const warnings = [];
  if (recovery > 0) warnings.push(t('sale.recovery', { amount: formatAmount(recovery) }));
  if (preview.paidNow && balance < 0) {
    warnings.push(
      t(preview.isWaiting ? 'sale.advanceUntilPriced' : 'sale.advance', { amount: formatAmount(-balance) }),
    );
  }
  if (creditLimit !== null && balance > creditLimit) {
    const limit = formatAmount(creditLimit);
    warnings.push(
      sale ? t('editing.overLimit', { limit }) : t('sale.overLimit', { balance: formatAmount(balance), limit }),
    );
    if (unclearedAmount > 0) warnings.push(t('sale.unclearedCheques', { amount: formatAmount(unclearedAmount) }));
  }
  return warnings;
}

/** Cash buyers are not told apart, so only this bill counts towards the daily limit. */
function listCashSaleWarnings(t: Translator, total: Money, currency: Currency): string[] {
  if (!reachesDailyCashLimit(total, currency)) return [];
  return [
    t('payment.cashLimit', { total: formatMoney(total, currency), limit: formatMoney(INR_DAILY_CASH_LIMIT, currency) }),
  ];
}

interface SaleWarningsProps {
  line: EditorLine;
  data: SaleFormData;
  preview: BillPreview;
}

/** The warnings about the open line and the account share one box, because the form has little height to spare. */
export function SaleWarnings({ line, data, preview }: SaleWarningsProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const { account, customerId, date, items } = data;
  const { paidNow } = preview;
  const parsedLine = findMissingField(line) === null ? tryParse(() => parseLine(line, currency)) : null;
  const lineWarning = parsedLine && findLineWarning(t, parsedLine, items, currency);
  const hasSettled = useHasSettled(lineWarning === null ? null : line);
  const warnings = account
    ? listAccountWarnings(t, data, preview, currency)
    : listCashSaleWarnings(t, preview.amounts?.amount ?? 0, currency);
  if (lineWarning !== null && hasSettled) warnings.unshift(lineWarning);
  return (
    <>
      {warnings.length > 0 && <InlineWarning message={warnings.join(' ')} />}
      {account && paidNow?.method === 'cash' && (
        <CashLimitWarning customerId={customerId} date={date} amount={paidNow.amount} />
      )}
    </>
  );
}
