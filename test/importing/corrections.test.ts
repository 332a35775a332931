import { checkBooks } from '../../src/books/check/check-books';
import { undoImport } from '../../src/books/imports/undo-import';
import { editPayment } from '../../src/books/payments/payment-commands';
import type { Answer } from '../../src/importing/plan/questions';
import { MAX_CHANGE_COUNT } from '../../src/importing/plan/revisions';
import { buildPayment } from '../support/test-books';
import { createImportBooks, type ImportBooks, listQuestionCodes } from './support';

let testBooks: ImportBooks;
beforeEach(async () => {
  testBooks = await createImportBooks();
});

const HEADER = 'Date,Bill no,Party,Fish,Amount';
const OTHER_ROWS = ['13/3/26,,Tara,Rohu,10', '20/3/26,,Tara,Rohu,20', '20/3/26,,Ravi,Katla,1'];
const ROW = '14/3/26,7,Ravi,Rohu,500';
const FIRST_BALANCES = { Tara: 30, Ravi: 501 };

function importVersion(rows: string[], answer?: Answer) {
  return testBooks.importSheet('sales', [HEADER, ...OTHER_ROWS, ...rows], { answer, fileName: `sales ${rows}.csv` });
}

async function undoImportById(importId: number) {
  await testBooks.books.write(undoImport, { importId, reason: 'Wrong file' });
  expect(await testBooks.books.read(checkBooks)).toEqual([]);
}

describe.each([
  ['amount', ['14/3/26,7,Ravi,Rohu,650'], { Tara: 30, Ravi: 651 }],
  ['date', ['15/3/26,7,Ravi,Rohu,500'], FIRST_BALANCES],
  ['date, beyond the others', ['14/1/26,7,Ravi,Rohu,500'], FIRST_BALANCES],
  ['date and amount', ['15/3/26,7,Ravi,Rohu,650'], { Tara: 30, Ravi: 651 }],
  ['customer', ['14/3/26,7,Tara,Rohu,500'], { Tara: 530, Ravi: 1 }],
  ['number of lines', [ROW, '14/3/26,7,Ravi,Ice,40'], { Tara: 30, Ravi: 541 }],
])('a later file in which a bill has another %s', (_, rows, correctedBalances) => {
  beforeEach(() => importVersion([ROW]));

  test('adds nothing while the question is open', async () => {
    expect(listQuestionCodes(await importVersion(rows))).toEqual(['changed']);
    expect(await testBooks.getBalances()).toEqual(FIRST_BALANCES);
  });

  test('replaces the bill by an audited edit', async () => {
    await importVersion(rows, 'replace');
    expect(await testBooks.getBalances()).toEqual(correctedBalances);
    expect((await testBooks.listRows('audit')).at(-1)).toMatchObject({ entity: 'sale', action: 'edit' });
  });

  test.each(['replace', 'keepBoth'] as const)('asks nothing more after the answer %s', async (answer) => {
    await importVersion(rows, answer);
    expect(await importVersion(rows)).toMatchObject({ accepted: [], questions: [] });
  });

  test('is undone to the first version', async () => {
    const entries = await testBooks.listRows('entry');
    await importVersion(rows, 'replace');
    await undoImportById(2);
    expect(await testBooks.listRows('entry')).toEqual(entries);
    expect(await importVersion([ROW])).toMatchObject({ accepted: [], questions: [] });
  });
});

test('keeping both adds the changed row', async () => {
  await importVersion([ROW]);
  await importVersion(['14/3/26,7,Ravi,Rohu,650'], 'keepBoth');
  expect(await testBooks.getBalances()).toEqual({ Tara: 30, Ravi: 1151 });
});

describe('a row that has left the file', () => {
  beforeEach(() => importVersion([ROW]));

  test('stays while the question is open', async () => {
    expect(listQuestionCodes(await importVersion([]))).toEqual(['removed']);
    expect(await testBooks.getBalances()).toEqual(FIRST_BALANCES);
  });

  test('is voided on request, and comes back with the undo', async () => {
    await importVersion([], 'void');
    expect(await testBooks.getBalances()).toEqual({ Tara: 30, Ravi: 1 });
    await undoImportById(2);
    expect(await testBooks.getBalances()).toEqual(FIRST_BALANCES);
  });
});

describe('a name that is respelled on every row', () => {
  const importAs = (name: string, answer?: Answer) =>
    testBooks.importSheet('sales', ['Date,Party,Amount', `14/3/26,${name},500`, `15/3/26,${name},70`], {
      answer,
      fileName: name,
    });
  beforeEach(() => importAs('KMS'));

  test('is one question', async () => {
    expect(listQuestionCodes(await importAs('Kader Stall'))).toEqual(['renamed']);
    expect(await testBooks.getBalances()).toEqual({ KMS: 570 });
  });

  test.each([
    ['rename', { 'Kader Stall': 570 }],
    ['replace', { KMS: 0, 'Kader Stall': 570 }],
  ] as const)('follows the answer %s until it is undone', async (answer, expected) => {
    await importAs('Kader Stall', answer);
    expect(await testBooks.getBalances()).toEqual(expected);
    expect(await importAs('Kader Stall')).toMatchObject({ accepted: [], questions: [] });
    await undoImportById(2);
    expect(await testBooks.getBalances()).toEqual({ KMS: 570 });
  });
});

test.each([
  ['customers', 'Name,Balance', 'Ravi,500', 'Ravi,-70', 'entry', -70_00],
  ['payments', 'Date,Party,Amount', '14/3/26,Ravi,500', '14/3/26,Ravi,70', 'entry', -70_00],
  ['expenses', 'Date,Category,Amount', '14/3/26,Ice,500', '14/3/26,Ice,70', 'expense', 70_00],
] as const)(
  'a corrected amount among %s is replaced, and restored by the undo',
  async (sheetType, header, row, corrected, table, amount) => {
    await testBooks.importSheet(sheetType, [header, row]);
    const rows = await testBooks.listRows(table);
    await testBooks.importSheet(sheetType, [header, corrected], { answer: 'replace' });
    expect(await testBooks.listRows(table)).toMatchObject([{ amount }]);
    await undoImportById(2);
    expect(await testBooks.listRows(table)).toEqual(rows);
  },
);

test('a customer respelled in a list is not added a second time', async () => {
  await testBooks.importSheet('customers', ['Name,Balance', 'Tara,20', 'KMS,500']);
  await testBooks.importSheet('customers', ['Name,Balance', 'Tara,20', 'Kader Stall,500'], { answer: 'rename' });
  expect(await testBooks.getBalances()).toEqual({ Tara: 20, 'Kader Stall': 500 });
});

test('a change that the owner has already typed raises no question', async () => {
  await testBooks.importSheet('payments', ['Date,Party,Amount', '2026-04-01,Ravi,500']);
  await testBooks.books.write(editPayment, 1, { ...buildPayment(1, '2026-04-01', 450), reason: 'Miscounted' });
  expect(await testBooks.importSheet('payments', ['Date,Party,Amount', '2026-04-01,Ravi,450'])).toMatchObject({
    accepted: [],
    questions: [],
  });
});

test('an undo leaves a replaced entry that the owner has changed since', async () => {
  await testBooks.importSheet('payments', ['Date,Party,Amount', '2026-04-01,Ravi,500']);
  await testBooks.importSheet('payments', ['Date,Party,Amount', '2026-04-01,Ravi,450'], { answer: 'replace' });
  await testBooks.books.write(editPayment, 1, { ...buildPayment(1, '2026-04-01', 400), reason: 'Miscounted' });
  await undoImportById(2);
  expect(await testBooks.getBalances()).toEqual({ Ravi: -400 });
});

test("the next week's file, with the same standing amounts, is no correction", async () => {
  const buildWeek = (firstDay: number) => [
    'Date,Party,Amount',
    ...[0, 1, 2, 3, 4].map((offset) => `${firstDay + offset}/3/26,Ravi,500`),
  ];
  await testBooks.importSheet('payments', buildWeek(13));
  expect(await testBooks.importSheet('payments', buildWeek(20))).toMatchObject({
    questions: [],
    totals: { payment: { count: 5 } },
  });
});

test('a file that changes more entries than the limit is refused', async () => {
  const buildRows = (amount: number) =>
    Array.from({ length: MAX_CHANGE_COUNT + 1 }, (_, index) => `14/3/26,A${index},Ravi,Rohu,${amount}`);
  await testBooks.importSheet('sales', [HEADER, ...buildRows(500)]);
  await expect(testBooks.importSheet('sales', [HEADER, ...buildRows(600)])).rejects.toThrow('tooManyChanges');
});

describe.each([
  ['Remarks', '', 'paid'],
  ['Pending', '800', ''],
])('a bill whose %s changes from "%s" to "%s"', (header, earlierCell, laterCell) => {
  const buildLines = (cell: string) => [`Date,Party,Amount,${header}`, `14/01/2026,Zoya,800,${cell}`];

  beforeEach(() => testBooks.importSheet('sales', buildLines(earlierCell), { fileName: 'zoya.csv' }));

  test('is asked about, and not as a removed row', async () => {
    const plan = await testBooks.importSheet('sales', buildLines(laterCell), { fileName: 'zoya.csv' });
    expect(plan.questions).toMatchObject([{ choices: expect.arrayContaining(['paidBill']) }]);
  });

  test('gets its payment if the owner says that it is paid', async () => {
    await testBooks.importSheet('sales', buildLines(laterCell), { fileName: 'zoya.csv', answer: 'paidBill' });
    expect(await testBooks.getBalances()).toMatchObject({ Zoya: 0 });
  });
});
