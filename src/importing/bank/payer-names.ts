// A match is ticked on the strength of these names, so they are compared letter by letter, never by sound.

import type { CustomerListItem } from '../../books/customers/customer-list';
import { normalizeName } from '../../domain/names';
import { groupBy } from '../../lib/collections';

/** Words of the bank and titles. Like punctuation, they end one field of a narration and start the next. */
const SEPARATOR_WORDS = new Set(
  `upi neft rtgs imps inb transfer trf tfr from to by cr dr dep deposit chq cheque clg clearing cts cash ref payment
   pay paid for mr mrs ms smt shri messrs`.split(/\s+/),
);
/** A name that has no other word fits too many narrations. */
const COMMON_WORDS = new Set(
  `the and new sri shree sree fish fresh sea food foods seafood seafoods marine fisheries hotel restaurant mess stall
   shop store stores market mart traders trading company enterprises self bank state union central federal canara
   india indian south city axis`.split(/\s+/),
);
const FIELD_SEPARATOR = /[!-%(-+,\-/:-@[-`{-~]|\d{4,}/;
const MIN_NAME_LENGTH = 3;
const MIN_LEADING_WORDS_LENGTH = 4;
/** Some banks cut a name at eight letters, and none at fewer. */
const MIN_CUT_NAME_LENGTH = 8;
const MAX_NAME_WORD_COUNT = 8;

/** Returns the words of each field: "UPI/6355/M/s Tide Hotel/fish" gives [["tide", "hotel"], ["fish"]]. */
function splitFields(text: string): string[][] {
  const fields: string[][] = [];
  for (const part of normalizeName(text)
    .replace(/\bm\/s\b|'/g, '')
    .split(FIELD_SEPARATOR)) {
    fields.push([]);
    for (const word of part.split(/[ .&]+/)) {
      if (SEPARATOR_WORDS.has(word)) fields.push([]);
      else if (word !== '' && word !== 'and') fields.at(-1)?.push(word);
    }
  }
  return fields.filter((words) => words.length > 0);
}

/** Returns the forms in which a bank can shorten a name: its leading words, or its first letters. */
function listShortForms(words: string[]): string[] {
  const name = words.join(' ');
  const ownWordIndex = words.findIndex((word) => !COMMON_WORDS.has(word));
  const commonLength = words.slice(0, ownWordIndex).join(' ').length;
  const forms = new Set<string>();
  for (let length = commonLength + MIN_LEADING_WORDS_LENGTH; length < name.length; length++) {
    if (length >= MIN_CUT_NAME_LENGTH || name[length] === ' ') forms.add(name.slice(0, length).replaceAll(' ', ''));
  }
  return [...forms];
}

type NamedCustomer = Pick<CustomerListItem, 'name' | 'aliases'>;

/** Returns a function that lists the customers whose name fits a narration best. Several are listed if it fits all. */
export function createPayerFinder<Customer extends NamedCustomer>(
  customers: readonly Customer[],
): (narration: string) => Customer[] {
  const names = customers
    .flatMap((customer) =>
      [customer, ...customer.aliases].map(({ name }) => ({ customer, words: splitFields(name).flat() })),
    )
    .filter(
      ({ words }) =>
        words.join('').length >= MIN_NAME_LENGTH && words.some((word) => /\D/.test(word) && !COMMON_WORDS.has(word)),
    );
  const byFullName = groupBy(names, ({ words }) => words.join(''));
  const shortForms = names.flatMap(({ customer, words }) => listShortForms(words).map((form) => ({ customer, form })));
  const byShortForm = groupBy(shortForms, ({ form }) => form);

  return (narration) => {
    let best = { length: 0, entries: [] as { customer: Customer }[] };
    function consider(key: string, entries?: { customer: Customer }[]): void {
      if (entries && key.length > best.length) best = { length: key.length, entries };
    }
    for (const words of splitFields(narration)) {
      for (let start = 0; start < words.length; start++) {
        let key = '';
        for (const word of words.slice(start, start + MAX_NAME_WORD_COUNT)) {
          key += word;
          consider(key, byFullName.get(key));
        }
      }
      // Only a whole field is a short form: "Suresh Kumar" does not name Kumar Hotel.
      consider(words.join(''), byShortForm.get(words.join('')));
    }
    return [...new Set(best.entries.map(({ customer }) => customer))];
  };
}
