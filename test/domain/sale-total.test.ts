import fc from 'fast-check';
import { MAX_AMOUNT } from '../../src/domain/money';
import {
  calculateLineAmount,
  calculateSaleTotals,
  parseSaleLine,
  recalculateSaleTotals,
} from '../../src/domain/sale-total';

function parseFishLine(quantityThousandths: number, rate: number) {
  return parseSaleLine({ item: 'Sardine', unit: 'kg', quantityThousandths, rate });
}

describe('a line', () => {
  test('is rounded half up: 1.005 kg at 185 is 185.93', () => {
    expect(calculateLineAmount(1005, 185_00)).toBe(185_93);
  });

  test('is exact in a currency with three decimals: 1.255 at 2.750 is 3.451', () => {
    expect(calculateLineAmount(1255, 2750)).toBe(3451);
  });

  test('equals arbitrary-precision arithmetic up to the largest amount', () => {
    const lineArbitrary = fc
      .integer({ min: 1, max: 10 ** 10 })
      .chain((quantity) =>
        fc.tuple(
          fc.constant(quantity),
          fc.integer({ min: 1, max: Math.min(Math.floor((MAX_AMOUNT * 1000) / quantity), MAX_AMOUNT) }),
        ),
      );
    fc.assert(
      fc.property(lineArbitrary, ([quantity, rate]) => {
        expect(calculateLineAmount(quantity, rate)).toBe(Number((BigInt(quantity) * BigInt(rate) + 500n) / 1000n));
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test.each([
    ['a quantity of 0', 0, 100, 'notPositive'],
    ['a rate of 0', 1000, 0, 'notPositive'],
    ['an amount that rounds to 0', 1, 100, 'notPositive'],
    ['a fraction of a thousandth', 1.5, 100, 'invalidNumber'],
    ['an amount above the limit', 1001, MAX_AMOUNT, 'tooLarge'],
  ])('with %s is rejected', (_description, quantity, rate, code) => {
    expect(() => parseFishLine(quantity, rate)).toThrow(code);
  });
});

describe('the totals', () => {
  test('3 at 333 with a step of 10 is 1,000, with a round-off of 1', () => {
    expect(calculateSaleTotals([parseFishLine(3000, 333_00)], 0, 10_00)).toMatchObject({
      total: 1000_00,
      roundOff: 1_00,
    });
  });

  test('the subtotal is the sum of the rounded lines', () => {
    const line = parseFishLine(1005, 185_00);
    expect(calculateSaleTotals([line, line], 0, 0).subtotal).toBe(371_86);
  });

  test.each([
    [985_00, 10_00, 990_00],
    [984_99, 10_00, 980_00],
    [994_99, 10_00, 990_00],
    [992_50, 5_00, 995_00],
    [992_49, 5_00, 990_00],
    [994_99, 0, 994_99],
  ])('%i paise with a step of %i is %i', (amount, step, expected) => {
    expect(calculateSaleTotals([{ amount }], 0, step).total).toBe(expected);
  });

  test('a total that would round to 0 is not rounded', () => {
    expect(calculateSaleTotals([{ amount: 4_00 }], 0, 10_00)).toMatchObject({ total: 4_00, roundOff: 0 });
  });

  test('the discount is subtracted before rounding', () => {
    expect(calculateSaleTotals([{ amount: 1004_00 }], 19_00, 10_00)).toMatchObject({ total: 990_00, roundOff: 5_00 });
  });

  test.each([
    ['no lines', [], 0, 'lineRequired'],
    ['a discount equal to the subtotal', [{ amount: 500 }], 500, 'discountTooLarge'],
    ['a negative discount', [{ amount: 500 }], -1, 'negative'],
    ['a total above the limit', [{ amount: MAX_AMOUNT }, { amount: 1 }], 0, 'tooLarge'],
  ])('a sale with %s is rejected', (_description, lines, discount, code) => {
    expect(() => calculateSaleTotals(lines, discount, 0)).toThrow(code);
  });

  test('an edit that leaves the subtotal and discount unchanged keeps an imported round-off', () => {
    const sale = { subtotal: 997_00, discount: 0, roundOff: 3_00, roundingStep: 0, amount: 1000_00 };
    expect(recalculateSaleTotals(sale, [{ amount: 997_00 }], 0).total).toBe(1000_00);
  });
});
