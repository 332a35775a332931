import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import fc from 'fast-check';
import { getCurrency } from '../../src/domain/currency';
import { addDays, countDaysBetween } from '../../src/domain/date';
import { type DateOrder, parseDate } from '../../src/importing/cells/dates';
import { type DecimalMark, detectDecimalMark, parseNumber } from '../../src/importing/cells/numbers';
import { parseIdentifier } from '../../src/importing/cells/text';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 1500 };

function parseRupees(cell: string | number, decimalMark: DecimalMark = '.') {
  return parseNumber(cell, { decimalMark, decimals: 2, currency: getCurrency('INR') });
}

describe('amounts', () => {
  test.each([
    ['1,25,000.50', 12500050],
    ['Rs. 500/-', 50000],
    ['Rs.500', 50000],
    ['₹740.5', 74050],
    ['.5', 50],
    ['274.65999999999997', 27466],
    [1.005 * 185, 18593],
    ['1.25E+03', 125000],
    ['१२५०', 125000],
    ['１２５０', 125000],
    ['(300)', -30000],
    ['−300', -30000],
    ['300-', -30000],
  ])('%s is %d paise', (cell, paise) => {
    expect(parseRupees(cell)).toMatchObject({ scaled: paise, label: '' });
  });

  test.each(['ask', 'NaN', '12,5', '1.2.3', '10 x 200', '12-03-2026', '1e999'])('%s is not a number', (cell) => {
    expect(parseRupees(cell)).toBeNull();
  });

  const spelledAmounts = fc
    .record({
      paise: fc.integer({ min: 1, max: 10 ** 12 }),
      marks: fc.constantFrom(['.', ','], ['.', ''], ['.', ' '], ['.', "'"], [',', '.'], [',', '\u00a0'], [',', '']),
      groupBoundary: fc.constantFrom(/\B(?=(\d{3})+$)/g, /\B(?=(\d{2})*\d{3}$)/g),
      prefix: fc.constantFrom('', '₹', '₹ ', 'Rs', 'Rs.', 'RS. ', 'INR '),
      suffix: fc.constantFrom('', '/-', ' /-', '/=', ' Rs', ' only'),
    })
    .map(({ paise, marks: [mark, separator], groupBoundary, prefix, suffix }) => {
      const digits = String(paise).padStart(3, '0');
      const text = prefix + digits.slice(0, -2).replace(groupBoundary, separator) + mark + digits.slice(-2) + suffix;
      return { paise, text, mark: mark as DecimalMark };
    });

  test('any amount in any supported spelling reads back the same', () => {
    fc.assert(
      fc.property(spelledAmounts, ({ paise, text, mark }) => {
        expect(parseRupees(text, mark)).toEqual({ scaled: paise, isRounded: false, label: '' });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('an amount with paise proves its decimal mark', () => {
    fc.assert(
      fc.property(spelledAmounts, ({ text, mark }) => detectDecimalMark(text) === mark),
      PROPERTY_OPTIONS,
    );
  });
});

describe('dates', () => {
  const UNAMBIGUOUS_PATTERNS = [
    'yyyy-MM-dd',
    'yyyy/M/d',
    'yyyyMMdd',
    "yyyy-MM-dd'T'HH:mm:ss",
    'd-MMM-yy',
    'ddMMMyyyy',
    'do MMMM yyyy',
    'MMM d, yyyy',
    'EEEE, d MMMM yyyy',
    "d MMM ''yy",
  ];
  const PATTERNS: Record<DateOrder, string[]> = {
    dayFirst: [
      'dd/MM/yyyy',
      'd/M/yy',
      'd.M.yyyy',
      'dd-MM-yyyy HH:mm',
      'dd/MM/yyyy hh:mm:ss a',
      ...UNAMBIGUOUS_PATTERNS,
    ],
    monthFirst: ['MM/dd/yyyy', 'M/d/yy', 'M-d-yyyy h:mm a', ...UNAMBIGUOUS_PATTERNS],
  };
  const dates = fc.integer({ min: 0, max: 25_000 }).map((dayCount) => addDays('1995-01-01', dayCount));

  test.each(['dayFirst', 'monthFirst'] as const)('any date in any %s spelling reads back the same', (order) => {
    fc.assert(
      fc.property(dates, fc.constantFrom(...PATTERNS[order]), (date, pattern) => {
        expect(parseDate(format(parseISO(date), pattern), order)).toBe(date);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('any date reads back from its serial number, whatever the time of day', () => {
    fc.assert(
      fc.property(dates, fc.constantFrom(0, 0.25, 0.999), (date, time) => {
        expect(parseDate(countDaysBetween('1899-12-30', date) + time, 'dayFirst')).toBe(date);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each(['31/02/2026', '5 March', '05/03/206', 'March 2026', '101', 'soon'])('%s is not a date', (cell) => {
    expect(parseDate(cell, 'dayFirst')).toBeNull();
  });
});

test.each([
  ['004417', '004417'],
  ["'004417", '004417'],
  ['="004417"', '004417'],
  ['9000012345.0', '9000012345'],
  ['9.000012345E+09', '9000012345'],
  [919000012345, '919000012345'],
  ['9.19E+11', null],
])('the identifier %s reads as %s', (cell, expected) => {
  expect(parseIdentifier(cell)).toBe(expected);
});
