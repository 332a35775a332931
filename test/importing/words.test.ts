import { normalizeName } from '../../src/domain/names';
import { LEXICON } from '../../src/importing/cells/lexicon';
import { parseHeader, parsePhrase } from '../../src/importing/cells/words';
import { suggestSheet } from './support';

test('no word of the lexicon has two concepts', () => {
  const words = Object.values(LEXICON).flatMap((list) => [...new Set(normalizeName(list).split(' '))]);
  expect(words.filter((word, index) => words.indexOf(word) !== index)).toEqual([]);
});

test('every word of the lexicon is read as its concept', () => {
  const entries = Object.entries(LEXICON).filter(([concept]) => concept !== 'filler');
  const misread = entries.flatMap(([concept, list]) =>
    list.split(/\s+/).filter((word) => parsePhrase(word).concepts.join() !== concept),
  );
  expect(misread).toEqual([]);
});

test.each([
  ['run together', 'PARTYNAME', ['customer', 'name']],
  ['run together and abbreviated', 'NetWt', ['net', 'weight']],
  ['misspelled', 'Ammount Recieved', ['amount', 'paid']],
  ['without vowels', 'Blnc', ['balance']],
  ['cut short', 'Quant.', ['quantity']],
  ['split by punctuation', 'Bal. B/F', ['balance', 'old']],
  ['inflected', 'ग्राहकाचे नाव', ['customer', 'name']],
  ['joined by sandhi', 'மொத்தத்தொகை', ['total', 'amount']],
  ['in two languages', 'തുക (Amount)', ['amount']],
])('a header whose words are %s is understood: %s', (_, header, concepts) => {
  expect(parseHeader(header)).toEqual({ concepts, unknownWords: [] });
});

test('a name that starts like a word of the trade is not that word', () => {
  expect(parsePhrase('जमाल').concepts).toEqual([]);
});

test.each([
  ['Hindi', 'दिनांक,ग्राहक का नाम,मछली,वज़न,भाव,जमा'],
  ['Marathi', 'तारीख,ग्राहकाचे नाव,मासा,वजन,दर,जमा'],
  ['Bengali', 'তারিখ,খদ্দেরের নাম,মাছ,ওজন,দর,জমা'],
  ['Gujarati', 'તારીખ,ગ્રાહકનું નામ,માછલી,વજન,ભાવ,જમા'],
  ['Odia', 'ତାରିଖ,ଗ୍ରାହକ,ମାଛ,ଓଜନ,ଦର,ଜମା'],
  ['Tamil', 'தேதி,வாடிக்கையாளர்,மீன்,எடை,விலை,வரவு'],
  ['Telugu', 'తేదీ,కస్టమర్,చేపలు,బరువు,రేటు,జమ'],
  ['Kannada', 'ದಿನಾಂಕ,ಗ್ರಾಹಕರ ಹೆಸರು,ಮೀನು,ತೂಕ,ದರ,ಜಮಾ'],
  ['Malayalam', 'തീയതി,കസ്റ്റമർ,മീൻ,തൂക്കം,വില,കിട്ടി'],
])('%s headers suggest their columns', async (_, header) => {
  const { fields } = await suggestSheet('sales', [header, '15/01/2026,Ravi,Vatta,10,200,500']);
  expect(fields).toEqual(['date', 'customer', 'item', 'quantity', 'rate', 'paid']);
});
