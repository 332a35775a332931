import { parseWeighings } from '../../src/domain/weighings';

test.each([
  ['12.5', 12_500, null],
  ['12.5+13.2', 25_700, '12.5+13.2'],
  ['3×35+4', 109_000, '3×35+4'],
  ['4 + 3 x 35', 109_000, '4+3×35'],
  ['2*0.125', 250, '2×0.125'],
  ['0.1+0.2', 300, '0.1+0.2'],
  ['12.5+', 12_500, null],
  ['32−2.5', 29_500, '32−2.5'],
  ['3×35−6', 99_000, '3×35−6'],
  ['3x35 - 3x2', 99_000, '3×35−3×2'],
  ['32−2.5+30−2.5', 57_000, '32−2.5+30−2.5'],
  ['32−', 32_000, null],
])('%s is %d thousandths', (text, quantityThousandths, weighings) => {
  expect(parseWeighings(text)).toEqual({ quantityThousandths, weighings });
});

test.each([
  ['', 'required'],
  ['+5', 'invalidNumber'],
  ['5++5', 'invalidNumber'],
  ['12 5', 'invalidNumber'],
  ['-5', 'invalidNumber'],
  ['5×−2', 'invalidNumber'],
  ['2.5−32', 'tareTooLarge'],
  ['5−5', 'tareTooLarge'],
  ['0×5', 'notPositive'],
  ['1.2345', 'tooManyDecimals'],
  ['0.05×0.05', 'tooManyDecimals'],
  ['9999999×9999999', 'tooLarge'],
])('"%s" is rejected as %s', (text, code) => {
  expect(() => parseWeighings(text)).toThrow(code);
});
