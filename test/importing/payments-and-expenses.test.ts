import fc from 'fast-check';
import { recordAdjustment } from '../../src/books/adjustments/adjustment-commands';
import { bounceCheque } from '../../src/books/bank/cheque-commands';
import { createImportBooks, type ImportBooks, listErrors, listQuestionCodes } from './support';

let testBooks: ImportBooks;
beforeEach(async () => {
  testBooks = await createImportBooks();
});

const HEADER = 'Date,Customer,Amount,Mode,Chq No,UTR';

describe('payments', () => {
  test.each([
    ['Chq,004417,', { method: 'cheque', chequeNumber: '004417' }],
    ['Cheque 004417,,', { method: 'cheque', chequeNumber: '004417' }],
    [',004417,', { method: 'cheque', chequeNumber: '004417' }],
    ['GPay,,607011110002', { method: 'transfer', transferReference: '607011110002' }],
    ['NEFT,N123,', { method: 'transfer', transferReference: 'N123' }],
    ['CASH.,-,-', { method: 'cash' }],
  ])('the cells %s give the method', async (cells, expected) => {
    await testBooks.importSheet('payments', [HEADER, `2026-04-01,Ravi,500,${cells}`]);
    expect(await testBooks.listRows('entry')).toMatchObject([expected]);
  });

  test('an amount column for each method gives the method', async () => {
    await testBooks.importSheet('payments', ['Date,Party,Cash,UPI', '1 Apr 26,Ravi,500,', '1 Apr 26,Tara,,300']);
    expect(await testBooks.listRows('entry')).toMatchObject([
      { method: 'cash', amount: -50000 },
      { method: 'transfer', amount: -30000 },
    ]);
  });

  test('amounts under two methods in one row are two payments', async () => {
    const plan = await testBooks.importSheet('payments', ['Date,Party,Cash,GPay,Total', '1 Apr 26,Ravi,500,2000,2500']);
    expect(plan.readings[0].records).toMatchObject([
      { amount: 50_000, fields: { method: 'cash' } },
      { amount: 200_000, fields: { method: 'transfer' } },
    ]);
  });

  test('each payment app can have its own column', async () => {
    await testBooks.importSheet('payments', ['Date,Party,Cash,PhonePe,GPay', '1 Apr 26,Ravi,100,200,300']);
    expect(await testBooks.getBalances()).toEqual({ Ravi: -600 });
  });

  test('an error in a further transfer column names that column', async () => {
    const plan = await testBooks.importSheet('payments', ['Date,Party,Cash,PhonePe,GPay', '1 Apr 26,Ravi,100,two,300']);
    expect(listErrors(plan)).toEqual([expect.stringContaining('Row 2, PhonePe: “two”')]);
  });

  test('method amounts that differ from the total are an error', async () => {
    const plan = await testBooks.importSheet('payments', ['Date,Party,Cash,GPay,Total', '1 Apr 26,Ravi,500,2000,2600']);
    expect(listErrors(plan)).toEqual([expect.stringContaining('do not add up')]);
  });

  test('a method and place that the sheet lacks are chosen once', async () => {
    await testBooks.importSheet('payments', ['Date,Customer,Amount', '2026-04-01,Ravi,500'], {
      method: 'transfer',
      place: 'field',
    });
    expect(await testBooks.listRows('entry')).toMatchObject([{ method: 'transfer', place: 'field' }]);
  });

  test.each([
    ['2026-04-01,Ravi,300,Cheque,,', 'Chq No: Type the cheque number.'],
    ['2026-04-01,Ravi,(300),Cash,,', 'Amount: “(300)”: This must be more than 0.'],
    ['2026-04-01,Ravi,$300,Cash,,', 'Amount: “$300” is not in the currency of these books.'],
    ['2026-04-01,Ravi,300,Barter,,', 'Mode: “Barter” is not cash, cheque or transfer.'],
    ['2026-04-11,Ravi,300,Cash,,', 'Date: “2026-04-11”: The date cannot be in the future.'],
  ])('the row %s is an error', async (row, message) => {
    expect(listErrors(await testBooks.importSheet('payments', [HEADER, row]))).toEqual([`Row 2, ${message}`]);
  });

  test('only cheques and transfers older than 30 days come in confirmed', async () => {
    const rows = ['2026-03-10', '2026-03-11'].flatMap((date, index) => [
      `${date},Ravi,5,Chq,${index + 1},`,
      `${date},Ravi,5,UPI,,`,
    ]);
    await testBooks.importSheet('payments', [HEADER, ...rows]);
    expect(await testBooks.listRows('entry')).toMatchObject([
      { chequeStatus: 'cleared', confirmedOn: '2026-03-10' },
      { method: 'transfer', confirmedOn: '2026-03-10' },
      { chequeStatus: 'pending', confirmedOn: null },
      { method: 'transfer', confirmedOn: null },
    ]);
  });

  test.each([
    ['2026-01-05', 'Not cleared', 'pending'],
    ['2026-01-05', 'Pending', 'pending'],
    ['2026-04-08', 'Cleared', 'cleared'],
    ['2026-01-05', '', 'cleared'],
  ])('a cheque of %s with the status "%s" comes in %s', async (date, status, chequeStatus) => {
    await testBooks.importSheet('payments', ['Date,Party,Amount,Chq No,Status', `${date},Ravi,500,004417,${status}`]);
    expect(await testBooks.listRows('entry')).toMatchObject([{ chequeStatus }]);
  });

  test.each([
    [undefined, []],
    ['import', [{ chequeStatus: 'pending' }]],
    ['alternative', [{ chequeStatus: 'cleared' }]],
  ] as const)('an unknown status follows the answer %s', async (answer, expected) => {
    await testBooks.importSheet(
      'payments',
      ['Date,Party,Amount,Chq No,Status', '2026-01-05,Ravi,500,004417,With Babu'],
      { answer },
    );
    expect(await testBooks.listRows('entry')).toMatchObject(expected);
  });

  describe('the same reference, customer and amount a day apart', () => {
    const rows = ['2026-04-01,Ravi,500,UPI,,607011110002', '2026-04-02,Ravi,500,UPI,,607011110002'];

    test('are asked about within one file', async () => {
      expect(listQuestionCodes(await testBooks.importSheet('payments', [HEADER, ...rows]))).toEqual([
        'possibleDuplicate',
      ]);
    });

    test('are asked about beside a typed payment', async () => {
      await testBooks.addPayment(await testBooks.addCustomer('Ravi'), '2026-04-01', 500, {
        method: 'transfer',
        transferReference: '607011110002',
      });
      expect(listQuestionCodes(await testBooks.importSheet('payments', [HEADER, rows[1]]))).toEqual([
        'possibleDuplicate',
      ]);
    });
  });

  test.each([
    ['Status', 'Return'],
    ['Remarks', 'चेक बाउंस'],
    ['Remarks', 'chq BOUNCED'],
    ['Remarks', 'no funds'],
    ['Status', 'Void'],
    ['Cancelled?', 'Yes'],
  ])('a row with %s "%s" is asked about', async (header, cell) => {
    const plan = await testBooks.importSheet('payments', [
      `Date,Customer,Amount,${header}`,
      `2026-04-01,Ravi,500,${cell}`,
    ]);
    expect(listQuestionCodes(plan)).toEqual(['marked']);
    expect(plan.accepted).toEqual([]);
  });

  test('they settle in date order, whatever the order of the rows', async () => {
    await testBooks.addSale(await testBooks.addCustomer('Ravi'), '2026-03-01', 500);
    await testBooks.importSheet('payments', ['Date,Customer,Amount', '2026-03-20,Ravi,500', '2026-03-10,Ravi,500']);
    expect((await testBooks.listRows('entry'))[0].settledOn).toBe('2026-03-10');
  });

  test('they are allocated exactly as if they were typed in date order', async () => {
    const events = fc.array(
      fc.record({
        date: fc.integer({ min: 10, max: 28 }).map((day) => `2026-03-${day}`),
        rupees: fc.integer({ min: 1, max: 9 }),
      }),
      { minLength: 1, maxLength: 6 },
    );
    const property = fc.asyncProperty(events, events, async (sales, payments) => {
      const [imported, typed] = [await createImportBooks(), await createImportBooks()];
      for (const { books, addCustomer, addSale, addCheque, addPayment } of [imported, typed]) {
        const customerId = await addCustomer('Ravi');
        for (const { date, rupees } of sales) await addSale(customerId, date, rupees);
        await books.write(bounceCheque, {
          paymentId: await addCheque(customerId, '2026-03-12', 4),
          date: '2026-03-20',
        });
        await addPayment(customerId, '2026-03-25', 2.5);
      }
      await imported.importSheet('payments', [
        'Date,Customer,Amount',
        ...payments.map(({ date, rupees }) => `${date},Ravi,${rupees}`),
      ]);
      for (const { date, rupees } of payments.toSorted((first, second) => first.date.localeCompare(second.date))) {
        await typed.addPayment(1, date, rupees, { place: 'office' });
      }
      expect(await imported.listRows('allocation')).toEqual(await typed.listRows('allocation'));
    });
    await fc.assert(property, { seed: 5, numRuns: 20 });
  });

  test('an excess recovers a write-off before it becomes an advance', async () => {
    const customerId = await testBooks.addCustomer('Ravi');
    await testBooks.addSale(customerId, '2026-03-01', 20000);
    await testBooks.books.write(recordAdjustment, {
      customerId,
      kind: 'writeOff',
      date: '2026-03-20',
      amount: 2000000,
    });
    await testBooks.importSheet('payments', ['Date,Customer,Amount', '2026-04-01,Ravi,8000', '2026-04-02,Ravi,13000']);
    expect(await testBooks.getBalances()).toEqual({ Ravi: -1000 });
  });
});

describe('expenses', () => {
  test('the method says whether an expense was paid in cash', async () => {
    await testBooks.importSheet('expenses', [
      'Date,Particulars,Amt,Mode',
      '1 Apr 26,Ice,800,',
      '1 Apr 26,Rent,9000,UPI',
    ]);
    expect(await testBooks.listRows('expense')).toMatchObject([
      { category: 'Ice', amount: 80000, paidBy: 'cash' },
      { category: 'Rent', amount: 900000, paidBy: 'bank' },
    ]);
  });
});

test.each(['sales', 'payments', 'expenses'] as const)('%s are not imported into a closed day', async (sheetType) => {
  await testBooks.closeDate('2026-04-01');
  const plan = await testBooks.importSheet(sheetType, ['Date,Particulars,Amount', '2026-04-01,Ravi,500']);
  expect(listErrors(plan)).toEqual([expect.stringContaining('1 Apr 2026 is closed')]);
});
