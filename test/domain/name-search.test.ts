import { createNameSearch } from '../../src/domain/name-search';

const searchNames = (names: string[], text: string) => createNameSearch(names, (name) => name)(text);

test.each([
  ['murugan', 'முருகன்'],
  ['rajan', 'രാജൻ'],
  ['laxmi', 'लक्ष्मी'],
  ['laxmi', 'Lakshmi'],
  ['लक्ष्मी', 'Laxmi Mess'],
  ['ലക്ഷ്മി', 'लक्ष्मी'],
  ['shaji', 'ഷാജി'],
  ['antony', 'ആന്റണി'],
  ['kunjumon', 'കുഞ്ഞുമോൻ'],
  ['vetri', 'வெற்றி'],
  ['gowri', 'ಗೌರಿ'],
  ['biswas', 'বিশ্বাস'],
  ['satyam', 'సత్యం'],
  ['patel', 'પટેલ'],
  ['behera', 'ବେହେରା'],
  ['sampat', 'संपत'],
  ['firoz', 'फ़िरोज़'],
  ['meen', 'முருகன் மீன் கடை'],
  ['muru', 'முருகன்'],
  ['mohd', 'Mohd. Ali'],
  ['muhammed', 'Mohammad'],
  ['jose', 'José'],
])('"%s" finds %s', (text, name) => {
  expect(searchNames(['Tara Hotel', name], text)).toEqual([name]);
});

test('literal matches come first, then close ones, then loose ones', () => {
  expect(searchNames(['Rajini', 'രാജൻ', 'Natarajan', 'Rajan'], 'rajan')).toEqual([
    'Rajan',
    'Natarajan',
    'രാജൻ',
    'Rajini',
  ]);
});

test('another spelling matches only at the start of a word', () => {
  expect(searchNames(['Mahalakshmi'], 'laxmi')).toEqual([]);
});

test('text with an empty key matches only literally', () => {
  expect(searchNames(['Tara', '陈记'], '陈')).toEqual(['陈记']);
});

test('every typed word must match, in any order', () => {
  expect(searchNames(['Lakshmi Mess', 'Lakshmi Hotel'], 'hotel laxmi')).toEqual(['Lakshmi Hotel']);
});

test('blank text finds every item', () => {
  expect(searchNames(['Tara', 'Neela'], ' ')).toEqual(['Tara', 'Neela']);
});
