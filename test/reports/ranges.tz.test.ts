import { getPresetRanges, getPreviousRange } from '../../src/reports/date-ranges';
import { buildTradeChart } from '../../src/reports/trade-chart';
import { createTestBooks } from '../support/test-books';
import { addWorkedMonth } from './report-books';

test.each([
  ['thisMonth', '2026-03-31', 'IN', '2026-03-01', '2026-03-31'],
  ['lastMonth', '2028-03-31', 'IN', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-08', 'IN', '2026-12-01', '2026-12-31'],
  ['financialYear', '2026-03-31', 'IN', '2025-04-01', '2026-03-31'],
  ['financialYear', '2026-04-01', 'IN', '2026-04-01', '2026-04-01'],
  ['financialYear', '2026-04-01', 'BD', '2025-07-01', '2026-04-01'],
  ['financialYear', '2026-04-01', 'AE', '2026-01-01', '2026-04-01'],
  ['lastFinancialYear', '2026-04-01', 'IN', '2025-04-01', '2026-03-31'],
])('%s on %s in %s runs from %s to %s', (name, today, country, from, to) => {
  expect(getPresetRanges(today, country)[name]).toEqual({ from, to });
});

test.each([
  ['today', '2026-03-01', '2026-03-01', '2026-02-28', '2026-02-28'],
  ['thisMonth', '2026-03-01', '2026-03-01', '2026-02-01', '2026-02-01'],
  ['thisMonth', '2027-01-01', '2027-01-09', '2026-12-01', '2026-12-09'],
  ['thisMonth', '2026-03-01', '2026-03-30', '2026-02-01', '2026-02-28'],
  ['lastMonth', '2026-02-01', '2026-02-28', '2026-01-01', '2026-01-31'],
  ['lastMonth', '2028-03-01', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['financialYear', '2026-04-01', '2026-04-10', '2025-04-01', '2025-04-10'],
  ['financialYear', '2027-04-01', '2028-02-29', '2026-04-01', '2027-02-28'],
  ['lastFinancialYear', '2025-04-01', '2026-03-31', '2024-04-01', '2025-03-31'],
  ['custom', '2026-03-09', '2026-03-15', '2026-03-02', '2026-03-08'],
  ['custom', '2026-04-01', '2026-06-30', '2026-01-01', '2026-03-31'],
])('%s from %s to %s is compared with %s to %s', (name, from, to, expectedFrom, expectedTo) => {
  expect(getPreviousRange(name, { from, to })).toEqual({ from: expectedFrom, to: expectedTo });
});

test.each([
  [
    'day',
    '2026-03-28',
    '2026-03-30',
    [
      ['2026-03-28', 0, 9000],
      ['2026-03-29', 0, 0],
      ['2026-03-30', 2000, 0],
    ],
  ],
  [
    'week',
    '2026-03-01',
    '2026-03-31',
    [
      ['2026-03-01', 5000, 0],
      ['2026-03-08', 0, 4950],
      ['2026-03-15', 8000, 0],
      ['2026-03-22', 0, 9000],
      ['2026-03-29', 2000, 0],
    ],
  ],
  [
    'month',
    '2026-02-15',
    '2026-04-10',
    [
      ['2026-02-01', 0, 0],
      ['2026-03-01', 15_000, 13_950],
      ['2026-04-01', 0, -9000],
    ],
  ],
  [
    'year',
    '2024-02-15',
    '2026-04-10',
    [
      ['2024-01-01', 0, 0],
      ['2025-01-01', 0, 0],
      ['2026-01-01', 15_000, 4950],
    ],
  ],
])('the chart has sales and net collections for each %s from %s to %s', async (_, from, to, expected) => {
  const testBooks = await createTestBooks();
  await (await addWorkedMonth(testBooks)).bounceOnApril3();
  const { periods } = await testBooks.books.read(buildTradeChart, { from, to });
  expect(periods.map(({ startDate, sales, collections }) => [startDate, sales / 100, collections / 100])).toEqual(
    expected,
  );
});
