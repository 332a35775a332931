import { memoize } from '../lib/memoize';
import { normalizeName } from './names';
import { romanizeName } from './romanize';

type Replacements = readonly (readonly [pattern: RegExp, replacement: string])[];

/** Joins the consonants that spellings and scripts do not keep apart. The order matters. */
const CONSONANT_FOLDING: Replacements = [
  [/[^a-z0-9]/g, ''],
  [/x/g, 'ks'],
  [/zh/g, 'l'],
  [/nch/g, 'nj'],
  [/ch/g, 's'],
  [/ow(?![aeiou])/g, 'au'],
  [/m(?=[pb])/g, 'n'],
  [/([kgjtdpbs])h+/g, '$1'],
  [/(.)h$/, '$1'],
  [/[gqc]/g, 'k'],
  [/z/g, 'j'],
  [/d/g, 't'],
  [/[bfvw]/g, 'p'],
  [/([^aeiou\d])\1+/g, '$1'],
];

/** Keeps two classes of vowel, and a word's opening "a". */
const CLOSE_FOLDING: Replacements = [
  [/ee|e|y/g, 'i'],
  [/oo|au|ou|o/g, 'u'],
  [/(?!^)a/g, ''],
  [/([iu])\1+/g, '$1'],
];

/** Keeps only whether a word opens with a vowel. */
const LOOSE_FOLDING: Replacements = [
  [/^[aeiou]+/, '*'],
  [/(?!^)[aeiouy]/g, ''],
];

const WORD_SEPARATORS = /[\s.,/&()-]+/;

function applyReplacements(text: string, replacements: Replacements): string {
  return replacements.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

/** "laxmi", "lakshmi" and "लक्ष्मी" all give "lksmi" and "lksm". */
function getWordKeys(word: string): { close: string; loose: string } {
  // NFD separates a Latin letter from its accent, which the folding then drops.
  const folded = applyReplacements(romanizeName(word).normalize('NFD'), CONSONANT_FOLDING);
  return { close: applyReplacements(folded, CLOSE_FOLDING), loose: applyReplacements(folded, LOOSE_FOLDING) };
}

/** Each key starts with a space, so that a substring match among joined keys is a match at the start of a word. */
type SearchKeys = Record<'literal' | 'close' | 'loose', string[]>;

function listSearchKeys(text: string, getKeys: typeof getWordKeys): SearchKeys {
  const nameKey = normalizeName(text);
  const wordKeys = nameKey.split(WORD_SEPARATORS).map(getKeys);
  const prefixKeys = (keys: string[]): string[] => keys.filter((key) => key !== '').map((key) => ` ${key}`);
  return {
    literal: prefixKeys(nameKey.split(' ')),
    close: prefixKeys(wordKeys.map((keys) => keys.close)),
    loose: prefixKeys(wordKeys.map((keys) => keys.loose)),
  };
}

function includesAll(text: string, keys: readonly string[]): boolean {
  return keys.length > 0 && keys.every((key) => text.includes(key));
}

/**
 * Returns a function that finds the items whose text has every typed word, in any spelling or Indian script. Literal
 * matches come first, then close and loose ones. Equal matches keep the order of `items`, and blank text finds all.
 */
export function createNameSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (typedText: string) => Item[] {
  // Names share most of their words.
  const getKeys = memoize(getWordKeys);
  const index = items.map((item) => {
    const { literal, close, loose } = listSearchKeys(getText(item), getKeys);
    return { item, literal: literal.join(''), close: close.join(''), loose: loose.join('') };
  });

  return (typedText) => {
    const typed = listSearchKeys(typedText, getKeys);
    if (typed.literal.length === 0) return [...items];
    const typedWords = typed.literal.map((key) => key.trim());
    const matches = new Set([
      ...index.filter(({ literal }) => includesAll(literal, typed.literal)),
      ...index.filter(({ literal }) => includesAll(literal, typedWords)),
      ...index.filter(({ close }) => includesAll(close, typed.close)),
      ...index.filter(({ loose }) => includesAll(loose, typed.loose)),
    ]);
    return [...matches].map(({ item }) => item);
  };
}
