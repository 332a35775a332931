import { readFileSync } from 'node:fs';
import { APP_LANGUAGES, LANGUAGES, suggestLanguage } from '../../src/domain/languages';
import { ENGLISH_CATALOG } from '../../src/text/en/catalog';
import { createTranslatorSource } from '../../src/text/languages';
import { isCustomerKey } from './customer-keys';
import { flattenMessages, formatWithDigits } from './messages';

const ENGLISH_MESSAGES = new Map(flattenMessages(ENGLISH_CATALOG));
const getTranslator = createTranslatorSource();

/** Returns the message's parameters and plural forms. */
function listSyntax(message = '') {
  const parameters = [...message.matchAll(/\{(\w+)[,}]/g)].map(([, name]) => name);
  const forms = [...message.matchAll(/(?:plural,|\}) (=0|one|other) \{/g)].map(([, form]) => form);
  return [...new Set([...parameters, ...forms])].sort().join();
}

describe.each(LANGUAGES.filter((language) => language !== 'en'))('the %s catalog', (language) => {
  const catalog = JSON.parse(readFileSync(`src/text/catalogs/${language}.json`, 'utf8'));
  const messages = flattenMessages(catalog);

  test('has exactly its keys', () => {
    const expectedKeys = [...ENGLISH_MESSAGES.keys()].filter(
      (key) => APP_LANGUAGES.includes(language) || isCustomerKey(key),
    );
    expect(messages.map(([key]) => key).sort()).toEqual(expectedKeys.sort());
  });

  test('has the parameters and plural forms of English', () => {
    expect(messages.filter(([key, message]) => listSyntax(message) !== listSyntax(ENGLISH_MESSAGES.get(key)))).toEqual(
      [],
    );
  });

  test('formats with no syntax left, and no digits but 0 to 9', () => {
    const malformed = messages.filter(([key, message]) => {
      const text = formatWithDigits(getTranslator(language), key, message);
      return text.includes(key) || /[{}]|(?![0-9])\p{Nd}/u.test(text);
    });
    expect(malformed).toEqual([]);
  });

  test('has report titles that Excel accepts as the sheets of one workbook', () => {
    const titles: string[] = Object.values(catalog.reportTitles);
    expect([...new Set(titles)].filter((title) => /^[^\\/?*:[\]]{1,31}$/.test(title))).toEqual(titles);
  });
});

test.each(APP_LANGUAGES)('Void and Cancel differ in %s', (language) => {
  expect(getTranslator(language)('common.void')).not.toBe(getTranslator(language)('common.cancel'));
});

test.each([
  [['ml-IN', 'en-IN'], 'ml'],
  [['kn-IN', 'hi-IN'], 'hi'],
  [['fr-FR'], 'en'],
])('a phone in %j starts in %s', (languageTags, expected) => {
  expect(suggestLanguage(languageTags)).toBe(expected);
});

test('a catalog is not evaluated until its language is used', () => {
  const loadTamil = jest.fn(() => ({}));
  jest.isolateModules(() => {
    jest.doMock('../../src/text/catalogs/ta.json', loadTamil);
    const getIsolatedTranslator = jest.requireActual('../../src/text/languages').createTranslatorSource();
    getIsolatedTranslator('ml');
    expect(loadTamil).not.toHaveBeenCalled();
    getIsolatedTranslator('ta');
    expect(loadTamil).toHaveBeenCalledTimes(1);
  });
});
