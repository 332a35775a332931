import { reconcileTransfer } from '../../src/books/bank/transfer-commands';
import { checkBooks } from '../../src/books/check/check-books';
import { undoImport } from '../../src/books/imports/undo-import';
import { CASH_ACCOUNT_ID } from '../../src/domain/cash-sale';
import type { Answer } from '../../src/importing/plan/questions';
import { createImportBooks, type ImportBooks, listErrors, listQuestionCodes } from './support';

let testBooks: ImportBooks;
beforeEach(async () => {
  testBooks = await createImportBooks();
});

const CASH_ROW = '24/3/26,Cash,700,,';

function importRows(rows: string[], answer?: Answer) {
  const creditRows = ['23/3/26,Ravi,10,,', '25/3/26,Ravi,20,,'];
  return testBooks.importSheet('sales', ['Date,Party,Amount,Paid,Mode', ...creditRows, ...rows], { answer });
}

/** The signed amounts, in rupees, of the cash account's entries that are not void. */
async function listCashAmounts() {
  const entries = await testBooks.listRows(`entry WHERE customerId = ${CASH_ACCOUNT_ID} AND voidReason IS NULL`);
  return [...entries].map(({ amount }) => Number(amount) / 100);
}

async function undoImportById(importId: number) {
  await testBooks.books.write(undoImport, { importId, reason: 'Wrong file' });
  expect(await testBooks.books.read(checkBooks)).toEqual([]);
}

test.each(['Cash', 'CASH SALES', 'Counter sale', 'Walk-in customer', 'नकद'])(
  'a bill to "%s" is a cash sale',
  async (name) => {
    const { balances } = await importRows([`24/3/26,${name},700,,`]);
    expect(await listCashAmounts()).toEqual([700, -700]);
    expect(balances.map(({ customer }) => customer.name)).toEqual(['Ravi']);
  },
);

test('a name that only contains the word is a customer', async () => {
  await importRows(['24/3/26,Metro Cash and Carry,700,,']);
  expect(await testBooks.getBalances()).toEqual({ Ravi: 30, 'Metro Cash and Carry': 700 });
});

test('the payment that its row states is counted once, with its method', async () => {
  await importRows(['24/3/26,Cash,700,700,UPI']);
  expect(await testBooks.listRows(`entry WHERE kind = 'payment'`)).toMatchObject([{ method: 'transfer' }]);
});

test.each([
  ['a bill that is partly paid', '700,300,'],
  ['a payment without a bill', ',300,'],
])('%s is an error', async (_, cells) => {
  expect(listErrors(await importRows([`24/3/26,Cash,${cells}`]))).toEqual([expect.stringContaining('paid in full')]);
});

test.each([
  ['amount', ['24/3/26,Cash,750,,'], 'replace', [750, -750]],
  ['removal', [], 'void', []],
] as const)('the payment follows a corrected %s, and its undo', async (_, rows, answer, expected) => {
  await importRows([CASH_ROW]);
  await importRows([...rows], answer);
  expect(await listCashAmounts()).toEqual(expected);
  await undoImportById(2);
  expect(await listCashAmounts()).toEqual([700, -700]);
});

test('one that a later file gives to a customer is asked about as removed', async () => {
  await importRows([CASH_ROW]);
  expect(listQuestionCodes(await importRows(['24/3/26,Ravi,700,,'], 'void'))).toEqual(['removed']);
  expect(await listCashAmounts()).toEqual([]);
});

test('an undo removes one whose transfer has been reconciled since', async () => {
  await importRows([CASH_ROW, '24/3/26,Cash,90,90,UPI']);
  const [transfer] = await testBooks.listRows(`entry WHERE method = 'transfer'`);
  await testBooks.books.write(reconcileTransfer, { paymentId: Number(transfer?.id) });
  await undoImportById(1);
  expect(await listCashAmounts()).toEqual([]);
});
