import { utils } from '@e965/xlsx';
import { getNextNumber } from '../../src/books/business/sequences';
import { listSaleLines } from '../../src/books/sales/sale-lines';
import { buildWorkbook } from './files';
import { createImportBooks, type ImportBooks, listErrors, listQuestionCodes } from './support';

let testBooks: ImportBooks;
beforeEach(async () => {
  testBooks = await createImportBooks();
});

/** One bill, with `columns` and one of `lines` after the date, number and customer of each row. */
function buildBill(columns: string, ...lines: string[]) {
  return [`Date,Bill no,Customer,${columns}`, ...lines.map((line) => `2026-03-05,101,Ravi,${line}`)];
}

async function listTotals() {
  return [...(await testBooks.listRows('entry'))].map(({ amount }) => Number(amount) / 100);
}

describe('the total of a bill', () => {
  test.each([
    ['quantity and rate', buildBill('Qty,Rate', '1.005,185', '1.005,185'), 371.86],
    ['equal line amounts', buildBill('Qty,Rate,Amt', '10,200,2000', '20,100,2000'), 4000],
    ['the bill total on each line', buildBill('Qty,Rate,Amt', '10,200,4000', '20,100,4000'), 4000],
    ['the bill total on the last line', buildBill('Qty,Rate,Amt', '10,200,', '20,100,4000'), 4000],
    ['line amounts and a bill total', buildBill('Amount,Total', '1500,4000', '2500,4000'), 4000],
    ['a total row without a label', buildBill('Qty,Rate,Amt', '10,200,2000', '20,100,2000', ',,4000'), 4000],
    ['only an amount', buildBill('Amount', '4200'), 4200],
    ['only a repeated invoice total', buildBill('Item,Invoice total', 'Rohu,4200', 'Katla,4200'), 4200],
    ['an amount before the discount', buildBill('Qty,Rate,Amt,Discount', '10,200,2000,50'), 1950],
    ['an amount after the discount', buildBill('Qty,Rate,Amt,Discount', '10,200,1950,50'), 1950],
    ['only a net amount and a discount', buildBill('Net amount,Discount', '1950,50'), 1950],
    ['a discount in percent', buildBill('Qty,Rate,Disc %', '10,200,5', '20,100,5'), 3800],
    ['a repeated discount and total', buildBill('Qty,Rate,Discount,Total', '10,200,50,3950', '20,100,50,3950'), 3950],
    ['a round-off column', buildBill('Qty,Rate,Round off', '3,333,1'), 1000],
    ["the sheet's own rounding", buildBill('Qty,Rate,Amt', '1.005,185,186'), 186],
  ])('is read from %s', async (_, lines, total) => {
    await testBooks.importSheet('sales', lines);
    expect(await listTotals()).toEqual([total]);
  });

  test("is not rounded to the business's step", async () => {
    testBooks = await createImportBooks({ business: { rounding: 10 } });
    await testBooks.importSheet('sales', buildBill('Qty,Rate', '3,333'));
    expect(await listTotals()).toEqual([999]);
  });

  describe.each([
    ['amountMismatch', buildBill('Qty,Rate,Amt', '10,200,2100'), 2100, 2000],
    ['amountMismatch', buildBill('Qty,Rate,Amt', '10,200,1800'), 1800, 2000],
    ['amountMismatch', buildBill('Item,Qty,Rate,Amt', 'Rohu,10,200,2100', 'Ice,,,2100'), 2100, 2000],
    ['repeatedAmount', buildBill('Item,Amt', 'Rohu,500', 'Katla,500'), 500, 1000],
    ['repeatedDiscount', buildBill('Qty,Rate,Discount', '10,200,50', '20,100,50'), 3950, 3900],
  ])('with %s in %j', (code, lines, total, alternativeTotal) => {
    test('is asked about, and the bill is skipped meanwhile', async () => {
      expect(listQuestionCodes(await testBooks.importSheet('sales', lines))).toEqual([code]);
      expect(await listTotals()).toEqual([]);
    });

    test.each([
      ['import', total],
      ['alternative', alternativeTotal],
    ] as const)('follows the answer "%s"', async (answer, expected) => {
      await testBooks.importSheet('sales', lines, { answer });
      expect(await listTotals()).toEqual([expected]);
    });
  });
});

describe('grouping rows into bills', () => {
  const HEADER = 'Date,Bill no,Customer,Item,Amount';

  test.each([
    [
      'rows of one bill apart from each other',
      ['5/3/26,1,Ravi,Rohu,100', '5/3/26,1,Tara,Rohu,50', '5/3/26,1,RAVI,Ice,20'],
      [120, 50],
    ],
    ['one number on two dates', ['5/3/26,1,Ravi,Rohu,100', '6/3/26,1,Ravi,Ice,20'], [100, 20]],
    ['rows without a number', ['5/3/26,,Ravi,Rohu,100', '5/3/26,,Ravi,Ice,20'], [100, 20]],
    ['a heading written only on the first line', ['5/3/26,1,Ravi,Rohu,100', ',,,Ice,20'], [120]],
    ['a date written only on the first line', ['5/3/26,1,Ravi,Rohu,100', ',1,Ravi,Ice,20'], [120]],
    ['a further line with only its date repeated', ['5/3/26,1,Ravi,Rohu,100', '5/3/26,,,Ice,20'], [120]],
    ['a further line of a bill without a number', ['5/3/26,,Ravi,Rohu,100', ',,,Ice,20'], [120]],
    ['a bad amount on one line', ['5/3/26,1,Ravi,Rohu,100', '5/3/26,1,Ravi,Ice,ask'], []],
    ['a bad date on one line', ['35/3/26,1,Ravi,Rohu,100', '5/3/26,1,Ravi,Ice,20'], []],
  ])('%s', async (_, rows, totals) => {
    await testBooks.importSheet('sales', [HEADER, ...rows]);
    expect(await listTotals()).toEqual(totals);
  });

  test('a merged date applies to each of its rows', async () => {
    const sheet = utils.aoa_to_sheet([
      HEADER.split(','),
      ['5 Mar 2026', 1, 'Ravi', 'Rohu', 100],
      [null, 2, 'Tara', 'Rohu', 50],
    ]);
    await testBooks.importSheet(
      'sales',
      buildWorkbook({ Sheet: { ...sheet, '!merges': [utils.decode_range('A2:A3')] } }),
    );
    expect(await listTotals()).toEqual([100, 50]);
  });
});

test('a skipped bill creates no customer', async () => {
  await testBooks.importSheet('sales', buildBill('Amount,Status', '500,Cancelled'));
  expect(await testBooks.getBalances()).toEqual({});
});

test('a line without a rate names the empty cell', async () => {
  expect(listErrors(await testBooks.importSheet('sales', buildBill('Qty,Rate', '10,200', '5,')))).toEqual([
    'Row 3, Rate: The cell is empty. All 2 rows of this bill are skipped.',
  ]);
});

test('a quantity can carry its unit', async () => {
  await testBooks.importSheet('sales', buildBill('Fish,Qty,Rate', 'Rohu,12.5 kg,140/kg', 'Katla,2 Boxes,900'));
  expect(await testBooks.books.read(listSaleLines, 1)).toMatchObject([
    { item: 'Rohu', quantityThousandths: 12500, unit: 'kg', rate: 14000 },
    { item: 'Katla', quantityThousandths: 2000, unit: 'crate', rate: 90000 },
  ]);
});

test.each([
  ['the sheet', '2026-03-31', '2026-03-31'],
  ["the customer's terms", '', '2026-03-20'],
])('the due date comes from %s', async (_, cell, dueDate) => {
  await testBooks.addCustomer('Ravi', { creditDays: 15 });
  await testBooks.importSheet('sales', buildBill('Amount,Due date', `500,${cell}`));
  expect(await testBooks.listRows('entry')).toMatchObject([{ dueDate }]);
});

test('bills keep their numbers, and numbering goes on above the highest plain one', async () => {
  await testBooks.importSheet('sales', [
    'Bill,Date,Party,Amt',
    ...['', '712', 'A-9000'].map((number) => `${number},5 Mar 26,Ravi,5`),
  ]);
  expect(await testBooks.listRows('entry')).toMatchObject([{ number: '713' }, { number: '712' }, { number: 'A-9000' }]);
  expect(await testBooks.books.read(getNextNumber, 'bill')).toBe(714);
});

test("a day book's receipts are payments, and its returns are left out", async () => {
  const rows = ['Sales,500', 'Receipt,300', 'Credit Note,50'].map((row) => `5 Mar 26,Ravi,${row}`);
  await testBooks.importSheet('sales', ['Date,Particulars,Vch Type,Amount', ...rows]);
  expect(await listTotals()).toEqual([500, -300]);
});
