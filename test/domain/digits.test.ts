import { parseDecimal } from '../../src/domain/decimal';
import { parsePhoneNumber } from '../../src/domain/phone-number';

test.each(['१२५०', '১২৫০', '੧੨੫੦', '૧૨૫૦', '୧୨୫୦', '௧௨௫௦', '౧౨౫౦', '೧೨೫೦', '൧൨൫൦', '١٢٥٠', '१,२५०.००'])(
  '%s is 1,250',
  (text) => {
    expect(parseDecimal(text, 2, 'amount')).toBe(1250_00);
  },
);

test('a phone number can be typed in Devanagari digits', () => {
  expect(parsePhoneNumber('९०००० १२३४५', 'IN')).toBe('+919000012345');
});
