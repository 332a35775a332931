import { buildBill } from '../../src/reports/documents/bill';
import { buildStatement } from '../../src/reports/documents/statement';
import { createTestBooks, TODAY } from '../support/test-books';
import { t } from '../support/translator';

test("a bill and a statement print the customer's address and tax number", async () => {
  const { books, addCustomer, addSale } = await createTestBooks();
  const details = { area: 'Vyttila', address: '12 Canal Road,\nKochi 682019', taxNumber: '32ABCDE1234F1Z5' };
  const customerId = await addCustomer('Chandra Hotel', details);
  const bill = await books.read(buildBill, t, await addSale(customerId, TODAY, 500));
  const statement = await books.read(buildStatement, t, customerId);
  const expectedDetails = '12 Canal Road, Kochi 682019 · Tax number 32ABCDE1234F1Z5';
  expect([bill.subject?.details, statement.subject?.details]).toEqual([expectedDetails, expectedDetails]);
});
