import { type AdjustmentRequest, recordAdjustment } from '../../src/books/adjustments/adjustment-commands';
import { setOpeningBalance } from '../../src/books/adjustments/opening-balance';
import { recordReturn } from '../../src/books/adjustments/record-return';
import { bounceCheque } from '../../src/books/bank/cheque-commands';
import { voidEntry } from '../../src/books/corrections/void-entry';
import { acceptDispute, raiseDispute } from '../../src/books/disputes/dispute-commands';
import { recordExpense } from '../../src/books/expenses/expense-commands';
import type { SaleLineInput } from '../../src/domain/sale-total';
import { type TestBooks, toPaise } from '../support/test-books';

export const MARCH = { from: '2026-03-01', to: '2026-03-31' };
export const APRIL = { from: '2026-04-01', to: '2026-04-10' };
export const BOTH_MONTHS = { from: MARCH.from, to: APRIL.to };

export const LOGO = {
  pngBase64: 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
  width: 1,
  height: 1,
};

/** 2,775 + 3,600 + 40 = 6,415 */
export const MIXED_LINES: SaleLineInput[] = [
  { item: 'Mackerel', unit: 'kg', quantityThousandths: 12_500, rate: toPaise(222), weighings: '6+6.5' },
  { item: 'Anchovy', unit: 'crate', quantityThousandths: 2000, rate: toPaise(1800) },
  { item: 'Ice', unit: null, amount: toPaise(40) },
];

/** One customer's March, ending on 10,400 with a cheque of 9,000 pending. */
export async function addWorkedMonth({ books, addCustomer, addSale, addPayment, addCheque }: TestBooks) {
  const customerId = await addCustomer('Neela Fish Stall');
  await books.write(setOpeningBalance, {
    customerId,
    amount: toPaise(10_000),
    date: '2026-03-01',
    owingSince: '2026-02-15',
  });
  const saleId = await addSale(customerId, '2026-03-02', 5000);
  await books.write(recordReturn, { saleId, date: '2026-03-03', amount: toPaise(600) });
  await addPayment(customerId, '2026-03-10', 4950, { waivedAmount: toPaise(50) });
  await addSale(customerId, '2026-03-20', 8000);
  const chequeId = await addCheque(customerId, '2026-03-28', 9000, { place: 'office' });
  await addSale(customerId, '2026-03-30', 2000);
  const bounceOnApril3 = () => books.write(bounceCheque, { paymentId: chequeId, date: '2026-04-03' });
  return { customerId, saleId, chequeId, bounceOnApril3 };
}

/** The worked month and its bounce, plus records that give every report a row. */
export async function addFullBooks(testBooks: TestBooks) {
  const { books, addCustomer, addSale, addPayment } = testBooks;
  const workedMonth = await addWorkedMonth(testBooks);
  await workedMonth.bounceOnApril3();
  const hotelId = await addCustomer('Sea View Hotel');
  await addSale(hotelId, '2026-03-05', 0, { lines: MIXED_LINES, discount: toPaise(14.5) });
  await books.write(voidEntry, { entryId: await addSale(hotelId, '2026-03-06', 777), reason: 'Typed twice' });
  await books.write(recordAdjustment, {
    kind: 'writeOff',
    customerId: hotelId,
    date: '2026-03-25',
    amount: toPaise(400),
  });
  await addPayment(await addCustomer('Usha Lunch Home'), '2026-03-12', 1200, {
    method: 'transfer',
    transferReference: 'UTR77',
  });
  await books.write(recordExpense, { date: '2026-03-10', category: 'Ice', amount: toPaise(800), paidBy: 'cash' });
  await books.write(recordExpense, { date: '2026-03-11', category: 'Rent', amount: toPaise(5000), paidBy: 'bank' });
  return workedMonth;
}

/** Adds a customer with every kind of entry, all dated `today`. */
export async function addEveryEntryKind(testBooks: TestBooks, today: string) {
  const { books, addCustomer, addSale, addPayment, addCheque } = testBooks;
  const customerId = await addCustomer('Tara Sea Foods');
  const addAdjustment = (kind: AdjustmentRequest['kind'], rupees: number) =>
    books.write(recordAdjustment, { kind, customerId, date: today, amount: toPaise(rupees) });
  await books.write(setOpeningBalance, { customerId, amount: toPaise(1000), date: today, owingSince: today });
  const saleId = await addSale(customerId, today, 5000);
  await books.write(recordReturn, { saleId, date: today, amount: toPaise(600) });
  const disputeId = await books.write(raiseDispute, { entryId: saleId, reason: 'Short weight' });
  await books.write(acceptDispute, { disputeId, amount: toPaise(-400) });
  const chequeId = await addCheque(customerId, today, 4950, { waivedAmount: toPaise(50) });
  await books.write(bounceCheque, { paymentId: chequeId, date: today });
  await addAdjustment('charge', 200);
  await addAdjustment('writeOff', 700);
  await addPayment(customerId, today, 5500, { method: 'transfer', transferReference: 'UTR55' });
  await addAdjustment('refund', 100);
  return customerId;
}

/** Inserts April expenses in one statement, because the row limits need more than commands can add quickly. */
export async function insertExpenses({ driver }: TestBooks, expenseCount: number) {
  await driver.query(
    `WITH RECURSIVE counter(value) AS (SELECT 1 UNION ALL SELECT value + 1 FROM counter WHERE value < ?)
     INSERT INTO expense (date, category, amount, paidBy, createdAt) SELECT ?, 'Ice', 100, 'cash', 0 FROM counter`,
    [expenseCount, APRIL.to],
  );
}
