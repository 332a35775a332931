import fc from 'fast-check';
import { getCurrency, listCurrencies } from '../../src/domain/currency';
import { MAX_AMOUNT, parseMoney, parseOptionalMoney, requirePositiveAmount } from '../../src/domain/money';
import { parseQuantity } from '../../src/domain/quantity';
import { formatBalance, formatMoney, formatMoneyInput } from '../../src/text/format-money';
import { t } from '../support/translator';

const INR = getCurrency('INR');

test('every currency has 0, 2 or 3 decimals', () => {
  expect(new Set(listCurrencies().map(({ decimals }) => decimals))).toEqual(new Set([0, 2, 3]));
});

describe('parsing', () => {
  test.each([
    ['INR', '19.99', 19_99],
    ['INR', ' .5 ', 50],
    ['INR', '12,5', 12_50],
    ['INR', '1,25,000.50', 125_000_50],
    ['INR', '125,000', 125_000_00],
    ['INR', '3,00,00,000', 30_000_000_00],
    ['KWD', '2.750', 2750],
    ['JPY', '500', 500],
  ])('%s "%s" is %i minor units', (code, text, expected) => {
    expect(parseMoney(text, getCurrency(code), 'amount')).toBe(expected);
  });

  test.each([
    ['', 'required'],
    ['.', 'invalidNumber'],
    ['-5', 'invalidNumber'],
    ['1e3', 'invalidNumber'],
    ['1.2.3', 'invalidNumber'],
    ['1.005', 'tooManyDecimals'],
    ['99999999999999999999', 'tooLarge'],
  ])('"%s" is rejected as %s', (text, code) => {
    expect(() => parseMoney(text, INR, 'amount')).toThrow(code);
  });

  test('a blank optional amount is null, not 0', () => {
    expect(parseOptionalMoney(' ', INR, 'creditLimit')).toBeNull();
  });

  test('a quantity is whole thousandths', () => {
    expect(parseQuantity('1.005', 'quantity')).toBe(1005);
  });

  test('a quantity with four decimals is rejected', () => {
    expect(() => parseQuantity('1.0005', 'quantity')).toThrow('tooManyDecimals');
  });
});

describe('an amount', () => {
  test('can be 10^12 minor units', () => {
    expect(requirePositiveAmount(10 ** 12, 'amount')).toBe(10 ** 12);
  });

  test.each([
    [0, 'notPositive'],
    [0.5, 'invalidNumber'],
    [NaN, 'invalidNumber'],
    [10 ** 12 + 1, 'tooLarge'],
  ])('of %d is rejected as %s', (amount, code) => {
    expect(() => requirePositiveAmount(amount, 'amount')).toThrow(code);
  });
});

describe('formatting', () => {
  test.each([
    ['INR', 123456750, '₹12,34,567.50'],
    ['INR', 30_000_000_00, '₹3,00,00,000'],
    ['INR', 5, '₹0.05'],
    ['INR', -600_00, '−₹600'],
    ['INR', -0, '₹0'],
    ['USD', 123456750, '$1,234,567.50'],
    ['JPY', 1234567, '¥1,234,567'],
    ['KWD', 3451, 'KWD\u00a03.451'],
  ])('%s %i is %s', (code, amount, expected) => {
    expect(formatMoney(amount, getCurrency(code))).toBe(expected);
  });

  test('a negative balance is an advance', () => {
    expect(formatBalance(t, -200_00, INR)).toBe('₹200 advance');
  });

  test('a formatted amount parses back to itself in every currency', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_AMOUNT }), fc.constantFrom(...listCurrencies()), (amount, currency) => {
        const texts = [formatMoneyInput(amount, currency), formatMoney(amount, currency, { omitsSymbol: true })];
        expect(texts.map((text) => parseMoney(text, currency, 'amount'))).toEqual([amount, amount]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
