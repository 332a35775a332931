import { type ReactNode, useState } from 'react';
import { hasStoredAmounts, saveBusiness } from '../../books/business/business';
import { type Currency, getCurrency } from '../../domain/currency';
import { convertToMinorUnits } from '../../domain/money';
import { formatMoney } from '../../text/format-money';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useBooks, useCurrency } from '../common/services';
import { useAction } from '../common/use-action';
import { useBooksQuery } from '../common/use-books-query';
import { CurrencyField } from './business-fields';

function formatExample(currency: Currency): string {
  return formatMoney(convertToMinorUnits(100, currency), currency);
}

export function CurrencySetting(): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const currency = useCurrency();
  const hasAmounts = useBooksQuery(hasStoredAmounts) ?? true;
  const [unconfirmed, setUnconfirmed] = useState<Currency | null>(null);
  const action = useAction({
    execute(currencyCode: string) {
      setUnconfirmed(null);
      return books.write(saveBusiness, { currencyCode });
    },
  });

  function selectCurrency(code: string): void {
    const selected = getCurrency(code);
    // With different decimals there is nothing to confirm: saveBusiness rejects the change and says why.
    if (hasAmounts && code !== currency.code && selected.decimals === currency.decimals) setUnconfirmed(selected);
    else action.run(code);
  }

  return (
    <>
      <CurrencyField value={currency.code} onChange={selectCurrency} />
      <FailureNotice failure={action.failure} />
      {unconfirmed && (
        <ConfirmSheet
          title={t('settings.changeCurrency')}
          message={t('settings.currencyChange', { before: formatExample(currency), after: formatExample(unconfirmed) })}
          confirmLabel={t('settings.changeCurrency')}
          onConfirm={() => action.run(unconfirmed.code)}
          onClose={() => setUnconfirmed(null)}
        />
      )}
    </>
  );
}
