import { findUsualValue } from '../../src/domain/outliers';

const RECENT_QUANTITIES = [10, 12.5, 14, 20, 8];

test.each([125, 1.25])('a quantity of %d is far from the usual 12.5', (quantity) => {
  expect(findUsualValue('quantity', quantity, RECENT_QUANTITIES)).toBe(12.5);
});

test('a large but plausible quantity passes', () => {
  expect(findUsualValue('quantity', 40, RECENT_QUANTITIES)).toBeNull();
});

test('a value that was sold recently passes', () => {
  expect(findUsualValue('quantity', 125, [...RECENT_QUANTITIES, 150])).toBeNull();
});

test('a rate is flagged at a smaller distance than a quantity', () => {
  expect(findUsualValue('rate', 600, [200, 210, 220])).toBe(210);
});

test('two earlier sales are too few to judge by', () => {
  expect(findUsualValue('rate', 2000, [200, 210])).toBeNull();
});
