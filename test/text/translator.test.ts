import { createPseudoTranslator } from '../../dev/pseudo-language';
import { ENGLISH_CATALOG } from '../../src/text/en/catalog';
import { formatLabel, formatReason } from '../../src/text/presets';
import { createTranslator } from '../../src/text/translator';
import { t } from '../support/translator';
import { flattenMessages, formatWithDigits } from './messages';

const MESSAGES = flattenMessages(ENGLISH_CATALOG);

test('every English message formats with no syntax left in it', () => {
  const malformed = MESSAGES.filter(([key, message]) => {
    const text = formatWithDigits(t, key, message);
    return text.includes(key) || /[{}#]/.test(text);
  });
  expect(malformed).toEqual([]);
});

test('no message has an ASCII letter in the pseudo-language', () => {
  const pseudoTranslator = createPseudoTranslator();
  expect(MESSAGES.filter(([key, message]) => /[a-z]/i.test(formatWithDigits(pseudoTranslator, key, message)))).toEqual(
    [],
  );
});

test('a plural follows the rules of its language, with the digits 0 to 9', () => {
  const bengali = createTranslator('bn', { bills: '{count, plural, one {{n} one} other {{n} other}}' });
  expect([0, 1234].map((count) => bengali('bills', { count }))).toEqual(['0 one', '1234 other']);
});

describe('stored text in another language', () => {
  const hindi = createTranslator('hi', { reasons: { enteredTwice: 'दो बार लिखा' }, labels: { ice: 'बर्फ' } });

  test.each([
    ['preset:enteredTwice', 'दो बार लिखा'],
    ['Entered twice', 'Entered twice'],
    ['preset: my own words', 'preset: my own words'],
    ['preset:constructor', 'preset:constructor'],
  ])('the reason "%s" reads as "%s"', (storedReason, expectedText) => {
    expect(formatReason(hindi, storedReason)).toBe(expectedText);
  });

  test.each([
    ['preset:ice', 'बर्फ'],
    ['Ice', 'बर्फ'],
    ['Ice box', 'Ice box'],
  ])('the label "%s" reads as "%s"', (storedLabel, expectedText) => {
    expect(formatLabel(hindi, storedLabel)).toBe(expectedText);
  });
});
