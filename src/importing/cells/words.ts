import { normalizeName } from '../../domain/names';
import { memoize } from '../../lib/memoize';
import type { Cell } from '../sheet';
import { type Concept, LEXICON, MONTH_NAMES } from './lexicon';
import { foldText } from './text';

/** What a short text says. Numbers, months and filler words are in neither list. */
export interface Phrase {
  concepts: Concept[];
  unknownWords: string[];
}

const MAX_TEXT_LENGTH = 120;
const MAX_PHRASE_WORD_COUNT = 3;
const MAX_COMPOUND_PART_COUNT = 4;
const MIN_ABBREVIATION_LENGTH = 4;
const MIN_STEM_LENGTH = 3;
const MAX_SUFFIX_LENGTH = 6;
/** A run of Latin letters, a run of the letters and marks of another script, or a symbol that stands for a word. */
const WORD = /[a-z\u00df-\u024f\u1e00-\u1eff]+|[\u0370-\u0963\u0970-\u1dff\u3040-\ud7ff]+|[%₹✓✔✅☑√]/g;
const LATIN_WORD = /^[a-z]/;

export function splitWords(cell: Cell): string[] {
  const text = normalizeName(foldText(String(cell).slice(0, MAX_TEXT_LENGTH)));
  return text.replace(/'s\b|'/g, '').match(WORD) ?? [];
}

function removeDoubleLetters(word: string): string {
  return word.replace(/(.)\1+/g, '$1');
}

/** "received" and "recieved" both give "rcvd". */
function removeVowels(word: string): string {
  return removeDoubleLetters(word).replace(/(?!^)[aeiou]/g, '');
}

/** Removes a final vowel sign, virama or anusvara, which inflection replaces. The Indic blocks share one layout. */
function removeEnding(word: string): string {
  // The Tamil "m" is a letter where the other scripts have an anusvara.
  if (word.endsWith('\u0bae\u0bcd')) return word.slice(0, -2);
  const offset = word.charCodeAt(word.length - 1) % 0x80;
  const isMark = !LATIN_WORD.test(word) && (offset <= 0x03 || (offset >= 0x3e && offset <= 0x4d));
  return isMark ? word.slice(0, -1) : word;
}

function listPrefixes(word: string, minLength: number): string[] {
  return Array.from({ length: Math.max(word.length - minLength, 0) + 1 }, (_, index) =>
    word.slice(0, minLength + index),
  );
}

/** Each derives the keys that a word of the lexicon shares with its other spellings. */
const KEY_FUNCTIONS = {
  word: (word) => [word],
  stem: (word) => (LATIN_WORD.test(word) ? [] : [removeEnding(word)]),
  singleLetters: (word) => (LATIN_WORD.test(word) ? [removeDoubleLetters(word)] : []),
  consonants: (word) => (LATIN_WORD.test(word) ? [removeVowels(word)] : []),
  prefix: (word) => (LATIN_WORD.test(word) ? listPrefixes(word, MIN_ABBREVIATION_LENGTH) : []),
} satisfies Record<string, (word: string) => string[]>;

const listWords = memoize((wordList: string) => normalizeName(wordList).split(' '));

/** Built on first use, so that the app's start does not pay for it. A key that two concepts share maps to null. */
const getIndex = memoize((keyName: keyof typeof KEY_FUNCTIONS) => {
  const index = new Map<string, Concept | null>();
  for (const [concept, wordList] of Object.entries(LEXICON) as [Concept, string][]) {
    for (const key of listWords(wordList).flatMap(KEY_FUNCTIONS[keyName])) {
      index.set(key, index.has(key) && index.get(key) !== concept ? null : concept);
    }
  }
  return index;
});

const getMonthIndex = memoize(
  (monthNames: string[]) =>
    new Map(
      monthNames.flatMap((names, index) =>
        listWords(names)
          .flatMap((name) => listPrefixes(name, 3))
          .map((prefix) => [prefix, index + 1] as const),
      ),
    ),
);

/** Returns 1 to 12 for a month's name or its first letters, and otherwise null. */
export function findMonthNumber(word: string): number | null {
  return getMonthIndex(MONTH_NAMES).get(word) ?? null;
}

function findExactConcept(word: string): Concept | null {
  const index = getIndex('word');
  return index.get(word) ?? (word.length > 2 && word.endsWith('s') ? index.get(word.slice(0, -1)) : null) ?? null;
}

/** Reads a word in an Indian script as a stem followed by an ending. */
function findInflectedConcept(word: string, maxSuffixLength: number): Concept | null {
  for (let length = word.length; length >= Math.max(word.length - maxSuffixLength, MIN_STEM_LENGTH); length--) {
    const concept = getIndex('stem').get(word.slice(0, length)) ?? null;
    if (concept !== null) return concept;
  }
  return null;
}

/** Reads a Latin word as a misspelling ("ammount"), a contraction ("blnc") or the start of a word ("quant"). */
function findAbbreviatedConcept(word: string): Concept | null {
  if (word.length < MIN_ABBREVIATION_LENGTH) return null;
  const consonants = removeVowels(word);
  return (
    getIndex('singleLetters').get(removeDoubleLetters(word)) ??
    (consonants.length >= MIN_ABBREVIATION_LENGTH ? getIndex('consonants').get(consonants) : null) ??
    getIndex('prefix').get(word) ??
    null
  );
}

/** Splits run-together words, such as "netwt". Returns null unless every part is known. */
function splitCompound(word: string, maxPartCount: number): Concept[] | null {
  const findPart = (part: string): Concept | null =>
    findExactConcept(part) ?? (LATIN_WORD.test(part) ? null : findInflectedConcept(part, 2));
  const whole = findPart(word);
  if (whole !== null) return [whole];
  for (let length = word.length - 2; length >= 2 && maxPartCount > 1; length--) {
    const first = findPart(word.slice(0, length));
    if (first === null) continue;
    const rest = splitCompound(word.slice(length), maxPartCount - 1);
    if (rest) return [first, ...rest];
  }
  return null;
}

function guessConcepts(word: string): Concept[] | null {
  const parts = splitCompound(word, MAX_COMPOUND_PART_COUNT);
  if (parts) return parts;
  const concept = LATIN_WORD.test(word) ? findAbbreviatedConcept(word) : findInflectedConcept(word, MAX_SUFFIX_LENGTH);
  return concept === null ? null : [concept];
}

/** Returns the concept of the longest run of words from `start` that the lexicon lists, such as "round off". */
function findLongestRun(words: string[], start: number): { concept: Concept; wordCount: number } | null {
  for (let wordCount = Math.min(MAX_PHRASE_WORD_COUNT, words.length - start); wordCount > 0; wordCount--) {
    const concept = findExactConcept(words.slice(start, start + wordCount).join(''));
    if (concept !== null) return { concept, wordCount };
  }
  return null;
}

function buildPhrase(words: string[], readUnlistedWord: (word: string) => Concept[] | null): Phrase {
  const concepts = new Set<Concept>();
  const unknownWords: string[] = [];
  for (let index = 0; index < words.length;) {
    const word = words[index] ?? '';
    const run = findLongestRun(words, index);
    index += run?.wordCount ?? 1;
    if (!run && findMonthNumber(word) !== null) continue;
    const found = run ? [run.concept] : readUnlistedWord(word);
    if (found) found.forEach((concept) => concepts.add(concept));
    else unknownWords.push(word);
  }
  concepts.delete('filler');
  return { concepts: [...concepts], unknownWords };
}

/** Reads a cell or a title. Only listed words count, since a name often resembles a word of the trade. */
export function parsePhrase(cell: Cell): Phrase {
  return buildPhrase(splitWords(cell), () => null);
}

/** As in "Rs '000". It becomes an unknown word, so that the column is not read at face value unasked. */
const THOUSANDS_SIGN = /[^\w,.]000s?\b/;
const HEADER_MEANINGS: Partial<Record<Concept, Concept>> = { no: 'number', rupee: 'amount' };

/** Reads a header, whose words can also be inflected, misspelled, abbreviated or run together. */
export function parseHeader(header: Cell): Phrase {
  const text = String(header).replace('#', ' no ').replace(THOUSANDS_SIGN, ' thousands ');
  const { concepts, unknownWords } = buildPhrase(splitWords(text), guessConcepts);
  return { concepts: [...new Set(concepts.map((concept) => HEADER_MEANINGS[concept] ?? concept))], unknownWords };
}

/** Whether `phrase` has at least one of `concepts`. */
export function hasConcept(phrase: Pick<Phrase, 'concepts'>, ...concepts: Concept[]): boolean {
  return phrase.concepts.some((concept) => concepts.includes(concept));
}

/** Whether `phrase` says something, and nothing but `concepts`. */
export function hasOnlyConcepts(phrase: Phrase, ...concepts: Concept[]): boolean {
  const isListed = phrase.concepts.every((concept) => concepts.includes(concept));
  return isListed && phrase.concepts.length > 0 && phrase.unknownWords.length === 0;
}
