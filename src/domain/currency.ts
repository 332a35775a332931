import { countries } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import type { CountryCode } from './phone-number';

export interface Currency {
  /** ISO 4217. */
  code: string;
  name: string;
  symbol: string;
  /** The number of minor-unit digits: 0, 2 or 3. */
  decimals: number;
}

/** ISO 4217 also lists metals, funds and accounting units, in which nobody is billed. */
const NON_CASH_CODE = /^(X(?!AF|OF|PF|CD|CG)|BOV|CHE|CHW|CLF|COU|MXV|USN|USS|UYI|UYW)/;

export function getCurrency(code: string): Currency {
  const { name, symbol, decimals } = currencies[code as keyof typeof currencies];
  return { code, name, symbol, decimals };
}

export function listCurrencies(): Currency[] {
  return Object.entries(currencies)
    .filter(([code, currency]) => currency.withdrawn === undefined && !NON_CASH_CODE.test(code))
    .map(([code]) => getCurrency(code));
}

function getCountryCurrencyCode(country: CountryCode): string | undefined {
  return countries[country].currency[0];
}

/** Returns the currency after a change of country: that of the new one, unless the owner has chosen another. */
export function followCountry(currencyCode: string, previousCountry: CountryCode, country: CountryCode): string {
  if (currencyCode !== getCountryCurrencyCode(previousCountry)) return currencyCode;
  return getCountryCurrencyCode(country) ?? currencyCode;
}
