import { buildUpiUri } from '../../src/domain/upi';

const PAYEE = { name: 'Harbour & Sons', upiId: 'example@bank', currencyCode: 'INR' };

test.each([
  [100_000_00, '&am=100000.00'],
  [100_000_01, ''],
  [undefined, ''],
])('the code for an amount of %s paise has the parameter "%s"', (amount, parameter) => {
  expect(buildUpiUri(PAYEE, amount)).toBe(`upi://pay?pa=example@bank&pn=Harbour%20%26%20Sons${parameter}&cu=INR`);
});
