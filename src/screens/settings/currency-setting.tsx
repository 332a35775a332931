import { type ReactNode, useState } from 'react';
import { hasStoredAmounts, saveBusiness } from '../../books/business/business';
import { type Currency, getCurrency } from '../../domain/currency';
import { convertToMinorUnits } from '../../domain/money';
import { formatMoney } from '../../text/format-money';
import { SETTINGS_TEXT } from '../../text/settings';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { FailureNotice } from '../common/failure-notice';
import { useBooks, useCurrency } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { useCommand } from '../common/use-command';
import { CurrencyField } from './business-fields';

function formatExample(currency: Currency): string {
  return formatMoney(convertToMinorUnits(100, currency), currency);
}

export function CurrencySetting(): ReactNode {
  const books = useBooks();
  const currency = useCurrency();
  const hasAmounts = useBooksQuery(hasStoredAmounts) ?? true;
  const [unconfirmed, setUnconfirmed] = useState<Currency | null>(null);
  const command = useCommand({
    execute(currencyCode: string) {
      setUnconfirmed(null);
      return books.write(saveBusiness, { currencyCode });
    },
  });

  function selectCurrency(code: string): void {
    const selected = getCurrency(code);
    // With different decimals there is nothing to confirm: saveBusiness rejects the change and says why.
    if (hasAmounts && code !== currency.code && selected.decimals === currency.decimals) setUnconfirmed(selected);
    else command.run(code);
  }

  return (
    <>
      <CurrencyField value={currency.code} onChange={selectCurrency} />
      <FailureNotice failure={command.failure} />
      {unconfirmed && (
        <ConfirmSheet
          title={SETTINGS_TEXT.changeCurrency}
          message={SETTINGS_TEXT.describeCurrencyChange(formatExample(currency), formatExample(unconfirmed))}
          confirmLabel={SETTINGS_TEXT.changeCurrency}
          onConfirm={() => command.run(unconfirmed.code)}
          onClose={() => setUnconfirmed(null)}
        />
      )}
    </>
  );
}
