import { voidEntry } from '../../src/books/corrections/void-entry';
import { recordCashSale } from '../../src/books/sales/counter-sale';
import { buildItemBuyers, buildSalesByItem } from '../../src/reports/builders/sales';
import { createTestBooks, TODAY, toPaise } from '../support/test-books';
import { t } from '../support/translator';
import { readFigures, readRows } from './read-report';
import { APRIL, MIXED_LINES } from './report-books';

function buildSeerLine(kilograms, rupees) {
  return { item: 'Seer', unit: 'kg', quantityThousandths: kilograms * 1000, rate: toPaise(rupees) };
}

let report;
beforeAll(async () => {
  const { books, addCustomer, addSale } = await createTestBooks();
  const hotelId = await addCustomer('Sea View Hotel');
  const stallId = await addCustomer('Neela Fish Stall');
  const lumpSum = { item: 'Seer', unit: 'kg', amount: toPaise(500) };
  await addSale(hotelId, '2026-03-31', 0, { lines: [buildSeerLine(7, 900)] });
  await addSale(hotelId, TODAY, 0, { lines: [buildSeerLine(10, 950), lumpSum, ...MIXED_LINES] });
  await addSale(stallId, TODAY, 0, { lines: [lumpSum] });
  const entryId = await addSale(stallId, TODAY, 0, { lines: [buildSeerLine(4, 800)] });
  await books.write(voidEntry, { entryId, reason: 'Typed twice' });
  await books.write(recordCashSale, { date: TODAY, lines: [buildSeerLine(1, 1000)] }, 'cash');
  await books.write(recordCashSale, { date: TODAY, lines: [buildSeerLine(3, 800)] }, 'transfer');
  const [seerRow] = (await books.read(buildSalesByItem, t, APRIL)).tables[0].rows;
  report = await books.read(buildItemBuyers, t, seerRow.link.itemId, APRIL);
});

test('each buyer has a quantity, an average rate without lump sums, and an amount', () => {
  expect(readRows(report)).toEqual([
    ['Sea View Hotel', 10, 950, 10_000],
    ['Cash sale', 4, 850, 3400],
    ['Neela Fish Stall', null, null, 500],
  ]);
});

test('the figures separate lump sums from what was weighed', () => {
  expect(readFigures(report)).toEqual({ Sales: 13_900, 'Sold by weight': 14, 'Sold for a lump sum': 1000 });
});

test('cash sales link to no ledger', () => {
  expect(report.tables[0].rows.map(({ link }) => link?.kind)).toEqual(['customer', undefined, 'customer']);
});
