import { formatRecoveryCode, generateRecoveryCode, parseRecoveryCode } from '../../src/lock/recovery-code';

test('random bytes of 250 and above are discarded', () => {
  const source = [250, 255, 0, 11, 22, 33, 44, 55, 66, 77, 88, 249, 100, 201];
  const crypto = { getRandomValues: (bytes) => bytes.map(() => source.shift()) };

  expect(generateRecoveryCode(crypto)).toBe('012345678901');
});

test('a code is formatted in groups of four', () => {
  expect(formatRecoveryCode('012345678901')).toBe('0123 4567 8901');
});

test.each([
  [' 0123-4567 8901', '012345678901'],
  ['0123 4567 890', null],
  ['0123 4567 89012', null],
])('"%s" parses to %s', (text, expected) => {
  expect(parseRecoveryCode(text)).toBe(expected);
});
