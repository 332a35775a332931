// The Unicode blocks of nine Indian scripts, U+0900 to U+0D7F, share one layout, so one table serves them all. It is
// indexed by a character's offset in its block. The result is meant for search keys, not for display.

const VOWELS = 'a a i i u u ri li e e e ai o o o au'.split(' ');
const CONSONANTS = 'k kh g gh n ch ch j jh n t th d dh n t th d dh n n p ph b bh m y r r l l l v sh sh s h'.split(' ');

function indexByOffset(firstOffset: number, sounds: readonly string[]): [number, string][] {
  return sounds.map((sound, index) => [firstOffset + index, sound]);
}

const CONSONANT_SOUNDS = new Map([...indexByOffset(0x15, CONSONANTS), [0x5f, 'y'], [0x71, 'v']]);
/** The vowel signs and the virama, each of which replaces a consonant's inherent vowel. */
const SIGN_SOUNDS = new Map([...indexByOffset(0x3e, VOWELS.slice(1)), [0x4d, ''], [0x57, 'au']]);
const OTHER_SOUNDS = new Map([[0x02, 'n'], ...indexByOffset(0x05, VOWELS), ...indexByOffset(0x66, [...'0123456789'])]);

/** Malayalam and Tamil conjuncts that do not sound as their letters do, with the letters that they sound as. */
const RESPELLINGS: Record<string, string> = {
  ന്റ: 'ന്ട',
  റ്റ: 'ട്ട',
  ഞ്ഞ: 'ഞ്ജ',
  ற்ற: 'ட்ர',
  ன்ற: 'ன்ட்ர',
};
const RESPELLED_CONJUNCTS = new RegExp(Object.keys(RESPELLINGS).join('|'), 'g');
/** In Telugu, Kannada and Malayalam it sounds as "m". */
const FINAL_ANUSVARA = /(?:\u0c02|\u0c82|\u0d02)$/;
const INDIC_WORDS = /[\u0900-\u0d7f]+/g;

function romanizeWord(word: string): string {
  const letters = [...word.replace(RESPELLED_CONJUNCTS, (conjunct) => RESPELLINGS[conjunct] ?? conjunct)];
  const offsets = letters.map((letter) => letter.charCodeAt(0) & 0x7f);
  const sounds = offsets.map((offset, index) => {
    const consonant = CONSONANT_SOUNDS.get(offset);
    if (consonant === undefined) return SIGN_SOUNDS.get(offset) ?? OTHER_SOUNDS.get(offset) ?? '';
    const nextOffset = offsets[index + 1];
    const hasInherentVowel = nextOffset !== undefined && !SIGN_SOUNDS.has(nextOffset);
    return hasInherentVowel ? `${consonant}a` : consonant;
  });
  return FINAL_ANUSVARA.test(word) ? `${sounds.slice(0, -1).join('')}m` : sounds.join('');
}

/** Writes the Indian scripts in `nameKey`, which is a result of `normalizeName`, in Latin letters. */
export function romanizeName(nameKey: string): string {
  return nameKey.replace(INDIC_WORDS, romanizeWord);
}
