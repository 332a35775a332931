import { normalizeName } from '../../src/domain/names';

test.each([
  ['letter case and spacing', ' Neela  FISH ', 'neela fish'],
  ['a curly apostrophe', 'D\u2019Souza', "D'Souza"],
  ['an acute accent as an apostrophe', 'D\u00b4Souza', "D'Souza"],
  ['a grave accent as an apostrophe', 'D`Souza', "D'Souza"],
  ['a direction mark', '\u200eTara\u202c', 'Tara'],
  ['a no-break space', 'Tara\u00a0Hotel', 'Tara Hotel'],
  ['a chillu', 'രാജ\u0d7b', 'രാജ\u0d28\u0d4d\u200d'],
  ['"nta" with a chillu and a virama', 'ആ\u0d7b\u0d4dറണി', 'ആ\u0d28\u0d4dറണി'],
  ['"nta" with a chillu alone', 'ആ\u0d7bറണി', 'ആ\u0d28\u0d4dറണി'],
  ['the Malayalam sign "au"', 'പ\u0d4cലോസ്', 'പ\u0d57ലോസ്'],
  ['the khanda ta', 'সত্যজি\u09ce', 'সত্যজি\u09a4\u09cd\u200d'],
  ['a nukta', '\u095eिरो\u095b', 'फिरोज'],
  ['a Tamil vowel sign in two parts', 'க\u0bc7\u0bbeபால்', 'க\u0bcbபால்'],
])('names that differ only in %s have one key', (_difference, first, second) => {
  expect(normalizeName(first)).toBe(normalizeName(second));
});

test.each([
  ['Ravi', 'Rabi'],
  ['രാജൻ', 'രാജ'],
  ['राम', 'रमा'],
  ['José', 'Jose'],
])('%s and %s have different keys', (first, second) => {
  expect(normalizeName(first)).not.toBe(normalizeName(second));
});
