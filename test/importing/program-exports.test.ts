import { readStatement } from '../../src/importing/bank/read-statement';
import { parseMethod } from '../../src/importing/cells/keywords';
import { createImportBooks, type ImportBooks } from './support';

let testBooks: ImportBooks;
beforeEach(async () => {
  testBooks = await createImportBooks();
});

describe('Tally', () => {
  test.each([
    ['sales', { sale: { count: 1, amount: 120_000 }, payment: { count: 1, amount: 50_000 } }],
    ['payments', { payment: { count: 1, amount: 50_000 } }],
    ['expenses', { expense: { count: 1, amount: 30_000 } }],
  ] as const)(
    'a day book read as %s gives only those vouchers, although every type has a number 1',
    async (sheetType, expected) => {
      const plan = await testBooks.importSheet(sheetType, [
        'Date,Particulars,Vch Type,Vch No.,Debit Amount,Credit Amount',
        ',,,,Inwards Qty,Outwards Qty',
        '5-Jan-26,Ravi,Sales,1,1200,',
        '5-Jan-26,Ravi,Receipt,1,,500',
        '5-Jan-26,Ice,Payment,1,300,',
        '5-Jan-26,Depreciation,Journal,1,70,',
      ]);
      expect(plan.totals).toEqual(expected);
    },
  );

  test('a cash book has receipts as debits, and names after To and By', async () => {
    await testBooks.importSheet('payments', [
      'Date,Particulars,,Vch Type,Vch No.,Debit,Credit',
      '5-Jan-26,To,Ravi,Receipt,1,500,',
      '6-Jan-26,By,Ice,Payment,1,,300',
    ]);
    expect(await testBooks.getBalances()).toEqual({ Ravi: -500 });
  });

  test.each([
    [
      [
        'Particulars,Opening,Transactions,,Closing',
        ',Balance,Debit,Credit,Balance',
        'Ravi,10 Dr,50,20,40 Dr',
        'Tara,,1,5,4 Cr',
      ],
    ],
    [['Particulars,Opening Balance,,Closing Balance,', ',Debit,Credit,Debit,Credit', 'Ravi,10,,40,', 'Tara,5,,,4']],
    [['Name,Phone,Opening Balance,', ',,Debit,Credit', 'Ravi,,40,', 'Tara,,,4']],
  ])('a header of two rows gives the latest balances: %j', async (rows) => {
    await testBooks.importSheet('customers', rows);
    expect(await testBooks.getBalances()).toEqual({ Ravi: 40, Tara: -4 });
  });
});

test('a Zoho payment that is repeated for each invoice counts once', async () => {
  await testBooks.importSheet('payments', [
    'Payment Number,Date,Customer Name,Amount,Amount Applied to Invoice',
    '1,2026-01-15,Ravi,3000,2000',
    '1,2026-01-15,Ravi,3000,1000',
    '2,2026-01-15,Ravi,3000,3000',
  ]);
  expect(await testBooks.getBalances()).toEqual({ Ravi: -6000 });
});

describe('Vyapar', () => {
  test('the lines of an item report form one bill', async () => {
    const plan = await testBooks.importSheet('sales', [
      'Date,Invoice No./Txn No.,Party Name,Item Name,Amount',
      '15/01/2026,1,Ravi,Sardine,1200',
      '15/01/2026,1,Ravi,Prawn,720',
    ]);
    expect(plan.readings[0].records).toMatchObject([{ billNumber: '1', amount: 192_000 }]);
  });

  test('the amount received with a sale is a payment', async () => {
    await testBooks.importSheet('payments', [
      'Date,Party Name,Transaction Type,Total Amount,Received/Paid Amount',
      '15/01/2026,Ravi,Sale,1200,200',
    ]);
    expect(await testBooks.getBalances()).toEqual({ Ravi: -200 });
  });

  test.each([
    ['HDFC Bank', 'transfer'],
    ['SBI cheque', 'cheque'],
  ])('the method "%s" is a %s', (text, expected) => {
    expect(parseMethod(text)).toBe(expected);
  });
});

describe('Khatabook', () => {
  test('a report has sales under You Gave and payments under You Got', async () => {
    const rows = ['Date,Name,You Gave,You Got', '05 Jan 2026,Ravi,1200,', '06 Jan 2026,Ravi,,500'];
    await testBooks.importSheet('sales', rows);
    await testBooks.importSheet('payments', rows);
    expect(await testBooks.getBalances()).toEqual({ Ravi: 700 });
  });

  test('a customer list has debts and advances', async () => {
    await testBooks.importSheet('customers', ["Name,You'll Get,You’ll Give", 'Ravi,700,', 'Tara,,200']);
    expect(await testBooks.getBalances()).toEqual({ Ravi: 700, Tara: -200 });
  });
});

test('the summary below an HDFC statement holds no credit', async () => {
  const { layout, settings } = await testBooks.prepareSheet('bank', [
    'Date,Narration,Withdrawal Amt.,Deposit Amt.',
    '17/01/26,UPI,,500',
    'STATEMENT SUMMARY :-',
    'Opening Balance,,Debits,Credits',
    '45000,,0,500',
  ]);
  expect(await readStatement(layout, settings)).toMatchObject({ amount: 50_000, errors: [] });
});

test('a Kotak statement has withdrawals and deposits in one column', async () => {
  const rows = [
    'Date,Narration,Withdrawal (Dr)/Deposit (Cr)',
    '15-01-2026,UPI,500.00(Cr)',
    '16-01-2026,ATM,200.00(Dr)',
  ];
  const { layout, settings } = await testBooks.prepareSheet('bank', rows);
  expect(await readStatement(layout, settings)).toMatchObject({ amount: 50_000, errors: [] });
});
