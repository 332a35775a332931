import { expect, type Page } from '@playwright/test';
import countryNames from 'countries-list/minimal/countries.en.min.json';
import { loadSampleBooks } from '../../../dev/sample-books/load-sample-books';
import { LANGUAGE_NAMES } from '../../../src/text/languages';
import { openNodeSqlite } from '../../support/node-sqlite';
import { pressDevControl } from './app';

/** Names that come from a file, a service or a standard, and not from the catalog. */
const EXTERNAL_NAMES = [
  'February.csv',
  'Date',
  'Party',
  'Fish',
  'Qty',
  'Rate',
  'Neela Fish Stal',
  'Tara',
  'Rohu',
  'ask',
  'UPI/NEELA FISH',
  'Indian Rupee',
  'IN +91',
  LANGUAGE_NAMES.en,
  ...Object.values(countryNames),
];

const TYPED_TEXT_QUERY = `
  SELECT name AS text FROM customer UNION SELECT area FROM customer UNION SELECT notes FROM customer
  UNION SELECT name FROM item UNION SELECT category FROM expense UNION SELECT note FROM expense
  UNION SELECT note FROM entry UNION SELECT bank FROM entry UNION SELECT transferReference FROM entry
  UNION SELECT reason FROM audit UNION SELECT name FROM business UNION SELECT address FROM business
  UNION SELECT upiId FROM business UNION SELECT collector FROM collectionRound`;

/** What the owner of the sample books has typed, and the external names, longest first. */
async function loadExemptTexts() {
  const driver = openNodeSqlite();
  await loadSampleBooks(
    async () => ({ ...driver, async close() {} }),
    Date.now(),
    () => {},
  );
  const typedTexts = (await driver.query<{ text: string }>(TYPED_TEXT_QUERY)).flatMap(({ text }) => text ?? []);
  await driver.close();
  return [...typedTexts, ...EXTERNAL_NAMES].sort((first, second) => second.length - first.length);
}

let exemptTexts: string[];

/** Runs in the browser. Hidden screens count too, since they must also follow a change of language. */
function listTexts(root: Element) {
  const texts = [...root.querySelectorAll('*')].flatMap((element) => [
    ...[...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE).map((node) => node.textContent),
    element.getAttribute('aria-label') ?? '',
    element.getAttribute('placeholder') ?? '',
  ]);
  return [...new Set(texts)];
}

function hasUntranslatedLetters(text: string) {
  const isInitialsOrEmailAddress = /^([A-Z]{1,2}|\S+@\S+)$/.test(text);
  const remainder = exemptTexts.reduce((rest, exemptText) => rest.replaceAll(exemptText, ''), text);
  return text.includes('preset:') || (!isInitialsOrEmailAddress && /[a-z]/i.test(remainder));
}

async function listUntranslatedTexts(page: Page) {
  return (await page.locator('#root').evaluate(listTexts)).filter(hasUntranslatedLetters);
}

/** Switches to the pseudo-language and back, and fails if any text bypasses the catalog. */
export async function expectTextFromCatalog(page: Page, screenName: string) {
  exemptTexts ??= await loadExemptTexts();
  expect(await listUntranslatedTexts(page)).not.toEqual([]);

  await pressDevControl(page, 'Pseudo-language');
  await expect
    .configure({ soft: true })
    .poll(() => listUntranslatedTexts(page), `Untranslated text on ${screenName}`)
    .toEqual([]);
  await pressDevControl(page, 'Pseudo-language');
}
