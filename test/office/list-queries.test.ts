import { getChequePage, getDepositableChequeTotal, getTransferPage } from '../../src/books/bank/bank-queries';
import { clearCheque } from '../../src/books/bank/cheque-commands';
import { reconcileTransfer } from '../../src/books/bank/transfer-commands';
import { voidEntry } from '../../src/books/corrections/void-entry';
import { raiseDispute, rejectDispute } from '../../src/books/disputes/dispute-commands';
import { countOpenDisputes, getDisputePage } from '../../src/books/disputes/dispute-queries';
import { recordExpense, voidExpense } from '../../src/books/expenses/expense-commands';
import {
  getExpensePage,
  listExpenseCategories,
  sumCurrentMonthExpenses,
} from '../../src/books/expenses/expense-queries';
import { PAGE_SIZE } from '../../src/books/page';
import { createTestBooks, type TestBooks, TODAY } from '../support/test-books';
import { readAllPages } from './read-all-pages';

let fixture: TestBooks;
let books: TestBooks['books'];
let customerId: number;

beforeEach(async () => {
  fixture = await createTestBooks();
  books = fixture.books;
  customerId = await fixture.addCustomer();
});

const getIds = (rows: { id: number }[]) => rows.map((row) => row.id);
const addCheque = (chequeDate = TODAY) => fixture.addCheque(customerId, TODAY, 100, { chequeDate });
const addTransfer = () => fixture.addPayment(customerId, TODAY, 100, { method: 'transfer' });
const addDispute = async () => books.write(raiseDispute, { entryId: await addTransfer(), reason: 'Wrong amount' });
const addExpense = (category = 'Ice', date = TODAY) =>
  books.write(recordExpense, { date, category, amount: 100, paidBy: 'cash' });

/** Creates one row more than a page holds, and returns the ids in order of creation. */
async function fillTwoPages(createRow: () => Promise<number>) {
  const ids = [];
  for (let index = 0; index <= PAGE_SIZE; index++) ids.push(await createRow());
  return ids;
}

describe('cheques', () => {
  test('pending cheques are paged in ascending order of cheque date', async () => {
    const postDatedId = await addCheque('2026-05-01');
    const ids = await fillTwoPages(addCheque);
    expect(getIds(await readAllPages(books, getChequePage, 'pending'))).toEqual([...ids, postDatedId]);
  });

  test('cleared cheques are paged newest first', async () => {
    const ids = await fillTwoPages(addCheque);
    for (const paymentId of ids) await books.write(clearCheque, { paymentId, date: TODAY });
    expect(getIds(await readAllPages(books, getChequePage, 'cleared'))).toEqual(ids.reverse());
  });

  test('a void cheque is not listed', async () => {
    await books.write(voidEntry, { entryId: await addCheque(), reason: 'Entered twice' });
    expect(await readAllPages(books, getChequePage, 'pending')).toEqual([]);
  });

  test('a post-dated cheque is not ready to deposit', async () => {
    await addCheque(TODAY);
    await addCheque('2026-04-11');
    expect(await books.read(getDepositableChequeTotal)).toEqual({ paymentCount: 1, amount: 10000 });
  });
});

describe('transfers', () => {
  test('transfers are paged newest first', async () => {
    const ids = await fillTwoPages(addTransfer);
    expect(getIds(await readAllPages(books, getTransferPage, 'unreconciled'))).toEqual(ids.reverse());
  });

  test('reconciling moves a transfer to the other list', async () => {
    const paymentId = await addTransfer();
    await books.write(reconcileTransfer, { paymentId });
    expect(await readAllPages(books, getTransferPage, 'unreconciled')).toEqual([]);
    expect(getIds(await readAllPages(books, getTransferPage, 'reconciled'))).toEqual([paymentId]);
  });
});

describe('disputes', () => {
  test('disputes are paged newest first', async () => {
    const ids = await fillTwoPages(addDispute);
    expect(getIds(await readAllPages(books, getDisputePage, 'open'))).toEqual(ids.reverse());
  });

  test('deciding moves a dispute to the other list', async () => {
    const disputeId = await addDispute();
    await addDispute();
    await books.write(rejectDispute, { disputeId });
    expect(await books.read(countOpenDisputes)).toBe(1);
    expect(getIds(await readAllPages(books, getDisputePage, 'decided'))).toEqual([disputeId]);
  });
});

describe('expenses', () => {
  test('expenses are paged newest first', async () => {
    const ids = await fillTwoPages(addExpense);
    const backDatedId = await addExpense('Ice', '2026-04-01');
    expect(getIds(await readAllPages(books, getExpensePage, null))).toEqual([...ids.reverse(), backDatedId]);
  });

  test('the day total includes rows on the next page', async () => {
    await fillTwoPages(addExpense);
    expect((await books.read(getExpensePage, null)).rows[0]?.dayTotal).toBe(100 * (PAGE_SIZE + 1));
  });

  test('the month total excludes void expenses and earlier months', async () => {
    await addExpense('Ice', '2026-03-31');
    await addExpense('Ice', '2026-04-01');
    await books.write(voidExpense, { expenseId: await addExpense(), reason: 'Entered twice' });
    expect(await books.read(sumCurrentMonthExpenses)).toBe(100);
  });

  test('categories are ordered by use, before the defaults', async () => {
    for (const category of ['Tea', 'Salt', 'Salt']) await addExpense(category);
    expect(await books.read(listExpenseCategories, ['Ice'])).toEqual(['Salt', 'Tea', 'Ice']);
  });

  test('a category appears once, in its most used spelling', async () => {
    for (const category of ['ICE', 'ICE', 'ice']) await addExpense(category);
    expect(await books.read(listExpenseCategories, ['Ice'])).toEqual(['ICE']);
  });
});
