import { getDayTotals } from '../../src/books/closing/day-totals';
import { buildClosingSheet } from '../../src/reports/documents/closing-sheet';
import { preparePdf } from '../../src/reports/export-report';
import { createAccountFixture } from '../books/account-fixture';
import { readFigures, readRows } from '../reports/read-report';
import { TODAY } from '../support/test-books';
import { t } from '../support/translator';

const EARLIER_DATE = '2026-04-08';

/** One count of two days, with a payment on each and a refund. */
async function createClose() {
  const { books, customerId, addPayment, addAdjustment, closeDate } = await createAccountFixture();
  await addPayment(customerId, EARLIER_DATE, 1000);
  await addPayment(customerId, TODAY, 500);
  await addAdjustment('refund', TODAY, 200, { method: 'cash' });
  const earlierDays = [{ date: EARLIER_DATE, totals: await books.read(getDayTotals, EARLIER_DATE) }];
  const { id } = await closeDate(TODAY, { earlierDays, countedCash: 1250_00, note: 'Paid the porter 50' });
  return { books, closeId: id };
}

test('the sheet covers every day of its count', async () => {
  const { books, closeId } = await createClose();
  const sheet = await books.read(buildClosingSheet, t, closeId);
  expect(sheet.period).toBe('8 Apr 2026 to 10 Apr 2026');
  expect(readFigures(sheet)).toMatchObject({ 'Expected cash': 1300, 'Cash short': 50 });
});

test('a refund has the name of its customer', async () => {
  const { books, closeId } = await createClose();
  const sheet = await books.read(buildClosingSheet, t, closeId);
  expect(readRows(sheet, sheet.tables.length - 1)).toEqual([[TODAY, 'Neela Fish Stall', 200]]);
});

test('the note and the signatures come before the lists of entries', async () => {
  const { books, closeId } = await createClose();
  const { html } = await preparePdf(books, t, buildClosingSheet, closeId);
  expect(html).toMatch(/Paid the porter 50[^]*Handed over by[^]*Receipt register/);
});
