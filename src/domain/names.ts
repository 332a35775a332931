const APOSTROPHES = /[\u2018\u2019\u02bc\u2032`\u00b4]/g;
/** The soft hyphen, zero-width characters and direction marks. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const NUKTAS = /\u093c|\u09bc|\u0abc|\u0b3c|\u0c3c|\u0cbc/g;
/** Single-spaced words of printable ASCII without the grave accent, which need only lower-casing. */
const PLAIN_WORDS = /^[!-_a-~]+(?: [!-_a-~]+)*$/;

/** Malayalam chillus and the Bengali khanda ta, which keyboards also produce as a consonant and a virama. */
const DEAD_CONSONANTS: Record<string, string> = {
  '\u0d7a': '\u0d23\u0d4d',
  '\u0d7b': '\u0d28\u0d4d',
  '\u0d7c': '\u0d30\u0d4d',
  '\u0d4e': '\u0d30\u0d4d',
  '\u0d7d': '\u0d32\u0d4d',
  '\u0d7e': '\u0d33\u0d4d',
  '\u0d7f': '\u0d15\u0d4d',
  '\u0d54': '\u0d2e\u0d4d',
  '\u0d55': '\u0d2f\u0d4d',
  '\u0d56': '\u0d34\u0d4d',
  '\u09ce': '\u09a4\u09cd',
};
const DEAD_CONSONANT_PATTERN = new RegExp(Object.keys(DEAD_CONSONANTS).join('|'), 'g');

/** Maps the encodings of one visible name to one string. The order of the steps matters. */
function foldSpellings(name: string): string {
  return (
    name
      .replace(APOSTROPHES, "'")
      .replace(INVISIBLE_CHARACTERS, '')
      .normalize('NFKD')
      // One of the three encodings of the Malayalam conjunct "nta" has a virama after the chillu.
      .replaceAll('\u0d7b\u0d4d', '\u0d7b')
      .replace(DEAD_CONSONANT_PATTERN, (letter) => DEAD_CONSONANTS[letter] ?? letter)
      // The old and the reformed Malayalam vowel sign "au".
      .replaceAll('\u0d46\u0d57', '\u0d57')
      .replace(NUKTAS, '')
      .normalize('NFC')
  );
}

/**
 * Returns the key by which names are compared: independent of case, spacing and the keyboard that typed them.
 * Keys are stored, so a change to this function needs a migration.
 */
export function normalizeName(name: string): string {
  if (PLAIN_WORDS.test(name)) return name.toLowerCase();
  return foldSpellings(name).toLowerCase().replace(/\s+/g, ' ').trim();
}
