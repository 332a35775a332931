import { setOpeningBalance } from '../../src/books/adjustments/opening-balance';
import { buildStatement } from '../../src/reports/documents/statement';
import { createAccountFixture } from '../books/account-fixture';
import { TODAY } from '../support/test-books';
import { t } from '../support/translator';
import { readRows } from './read-report';

test('a payment dated before the opening balance follows it in the statement, and makes no advance', async () => {
  const { books, customerId, addPayment } = await createAccountFixture();
  await books.write(setOpeningBalance, { customerId, date: TODAY, amount: 8000_00 });
  await addPayment(customerId, '2026-04-08', 500, { decisions: { 1: 'move' } });

  const statement = await books.read(buildStatement, t, customerId, { from: '2026-04-01', to: TODAY });
  const balances = readRows(statement).map((row) => row.at(-1));
  expect(balances.slice(-2)).toEqual([8000, 7500]);
});
