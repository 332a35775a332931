const MAX_HEADER_LENGTH = 60;
/** The Arabic and Indian scripts, with their joiners. */
const NATIVE_SCRIPT = /[\u0600-\u0dff]|\u200c|\u200d/g;

const SYNONYMS = new Map(
  Object.entries({
    number: 'no',
    num: 'no',
    amt: 'amount',
    qty: 'quantity',
    chq: 'cheque',
    bal: 'balance',
    reference: 'ref',
  }),
);

/** "Amt. (in Rs.)", "AMOUNT" and "തുക (Amount)" all give "amount". */
function normalizeHeader(header: string): string {
  const text = header.slice(0, MAX_HEADER_LENGTH);
  const words = (/[a-z]/i.test(text) ? text.replace(NATIVE_SCRIPT, '').trim() : text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\((dr|cr)\.?\)/, ' $1')
    .replace(/(.)[([].*[)\]]/, '$1')
    .replace(/(.) as (on|of|at) .*\d.*/, '$1')
    .replace(/(.)\b(in )?(rs|inr|rupees)\b/, '$1')
    .replace(/['’]s\b|\bthe\b/g, '')
    .replace('#', ' no')
    .split(/[\s!-/:-@[-`₹’]+/);
  return words.map((word) => SYNONYMS.get(word) ?? word).join('');
}

/** Returns the key that sheets with the same headers share. Keys are stored, so a change needs a migration. */
export function getHeaderKey(headers: readonly string[]): string {
  return headers.map(normalizeHeader).join();
}
