import type { Currency } from '../domain/currency';
import { splitDecimal } from '../domain/decimal';
import type { Money } from '../domain/money';
import type { Translator } from './translator';

interface MoneyFormat {
  /** Keeps ".00", as documents do. */
  keepsZeroFraction?: boolean;
  omitsSymbol?: boolean;
  /** Prefixes a positive amount with "+". */
  showsPlus?: boolean;
}

const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;
const LAKH_BOUNDARY = /\B(?=(\d{2})*\d{3}$)/g;

/** A symbol that ends in a letter, such as KWD, is followed by a no-break space. */
export function getCurrencyPrefix({ symbol }: Currency): string {
  return /[a-z]$/i.test(symbol) ? `${symbol}\u00a0` : symbol;
}

export function groupDigits(digits: string, currency: Currency): string {
  return digits.replace(currency.code === 'INR' ? LAKH_BOUNDARY : THOUSANDS_BOUNDARY, ',');
}

/** Formats without Intl, whose output and speed vary by phone. */
export function formatMoney(amount: Money, currency: Currency, format: MoneyFormat = {}): string {
  const { whole, fraction } = splitDecimal(amount, currency.decimals);
  const grouped = groupDigits(whole, currency);
  const hasFraction = format.keepsZeroFraction ? fraction !== '' : Number(fraction) !== 0;
  const positiveSign = format.showsPlus && amount > 0 ? '+' : '';
  const prefix = (amount < 0 ? '−' : positiveSign) + (format.omitsSymbol ? '' : getCurrencyPrefix(currency));
  return hasFraction ? `${prefix}${grouped}.${fraction}` : prefix + grouped;
}

/** Returns the text that an amount field starts with: unsigned, and blank for null. */
export function formatMoneyInput(amount: Money | null, currency: Currency): string {
  if (amount === null) return '';
  const { whole, fraction } = splitDecimal(amount, currency.decimals);
  return Number(fraction) === 0 ? whole : `${whole}.${fraction}`;
}

/** A balance as a figure: "₹500" when owed, "₹500 advance" otherwise. */
export function formatBalance(t: Translator, balance: Money, currency: Currency, format?: MoneyFormat): string {
  const amount = formatMoney(Math.abs(balance), currency, format);
  return balance < 0 ? t('balance.advanceFigure', { amount }) : amount;
}

export function getBalanceLabel(t: Translator, balance: Money): string {
  return t(balance < 0 ? 'balance.advanceLabel' : 'balance.owesLabel');
}

/** A balance as a phrase: "Owes ₹500" or "Advance ₹500". */
export function describeBalance(t: Translator, balance: Money, currency: Currency): string {
  if (balance === 0) return t('balance.settled');
  return t(balance < 0 ? 'balance.advance' : 'balance.owes', { amount: formatMoney(Math.abs(balance), currency) });
}

/** "₹50 short", "₹20 over" or "Exact" */
export function describeCashDifference(t: Translator, difference: Money, currency: Currency): string {
  if (difference === 0) return t('closing.exact');
  return t(difference < 0 ? 'closing.short' : 'closing.over', { amount: formatMoney(Math.abs(difference), currency) });
}
