import { countDaysOverdue, getAgingBucket } from '../../src/domain/aging';
import { addDays, countDaysBetween, getLocalDate, isValidDate } from '../../src/domain/date';

test.each(['00:00', '04:30', '23:59'])('the business date at %s local time is the local calendar date', (time) => {
  expect(getLocalDate(new Date(`2026-04-01T${time}:00`))).toBe('2026-04-01');
});

test.each([
  ['the start of daylight saving', '2026-03-05', '2026-03-12'],
  ['the end of daylight saving', '2026-10-28', '2026-11-04'],
  ['a leap day', '2028-02-25', '2028-03-03'],
  ['a year end', '2026-12-28', '2027-01-04'],
])('a week across %s has 7 days', (_description, from, to) => {
  expect([addDays(from, 7), countDaysBetween(from, to)]).toEqual([to, 7]);
});

test.each(['2026-02-29', '2026-04-31', '2026-13-01', '2026-4-1', '01/04/2026', ''])('"%s" is not a date', (text) => {
  expect(isValidDate(text)).toBe(false);
});

test.each([
  ['2026-03-07', 0],
  ['2026-03-08', 0],
  ['2026-03-09', 1],
])('on %s a bill due on 8 March is %i days overdue', (asOf, expected) => {
  expect(countDaysOverdue('2026-03-08', asOf)).toBe(expected);
});

test.each([
  [0, 'notYetDue'],
  [1, 'upTo7'],
  [7, 'upTo7'],
  [8, 'upTo30'],
  [30, 'upTo30'],
  [31, 'upTo60'],
  [60, 'upTo60'],
  [61, 'over60'],
])('%i days overdue is in bucket %s', (daysOverdue, expected) => {
  expect(getAgingBucket(daysOverdue)).toBe(expected);
});
