import { listImports } from '../../src/books/imports/import-history';
import { suggestSheets } from '../../src/importing/columns/choose-layout';
import { listMissingFields } from '../../src/importing/columns/suggest-layout';
import { readSheets } from '../../src/importing/file/read-file';
import { listPlanChecks } from '../../src/importing/wording/notices';
import { t } from '../support/translator';
import { buildFile, buildWorkbook } from './files';
import { createImportBooks, type ImportBooks, listQuestionCodes, suggestSheet } from './support';

let testBooks: ImportBooks;
beforeEach(async () => {
  testBooks = await createImportBooks();
});

/** Each entry's signed amount in rupees, by kind. */
async function listEntries() {
  return [...(await testBooks.listRows('entry'))].map(({ kind, amount }) => `${kind} ${Number(amount) / 100}`);
}

describe('bills and payments in one sheet', () => {
  test.each([
    ['a paid column', ['Date,Party,Bill Amt,Recd', '14/3/26,Ravi,800,300']],
    ['a pending column', ['Date,Party,Bill Amt,Outstanding', '14/3/26,Ravi,800,500']],
    ['a column for cash and one for credit', ['Date,Party,Total,Cash,Credit', '14/3/26,Ravi,800,300,500']],
    ['gave and got', ['Date,Name,Gave,Got', '14/3/26,Ravi,800,0', '15/3/26,Ravi,0,300']],
    ['credit and paid', ['Date,Name,Credit,Paid', '14/3/26,Ravi,800,', '15/3/26,Ravi,,300']],
    ['debit and credit', ['Date,Name,Debit,Credit', '14/3/26,Ravi,800,', '15/3/26,Ravi,,300']],
    ['a column of sides', ['Date,Name,Amount,Dr/Cr', '14/3/26,Ravi,800,Dr', '15/3/26,Ravi,300,Cr']],
    ['a column of types', ['Date,Name,Zorvu,Amount', '14/3/26,Ravi,उधार,800', '15/3/26,Ravi,जमा,300']],
  ])('are read from %s', async (_, lines) => {
    await testBooks.importSheet('sales', lines);
    expect(await listEntries()).toEqual(['sale 800', 'payment -300']);
  });

  test.each([
    ['Status', 'Paid', 'Unpaid'],
    ['Status', 'Paid 15/3', 'Due 21/3'],
    ['Paid?', 'Yes', 'No'],
    ['Mode', 'GPay', 'Credit'],
    ['Remarks', 'paid', 'pending'],
  ])('under %s, "%s" marks a bill as paid and "%s" as owed', async (header, paidWord, owedWord) => {
    await testBooks.importSheet('sales', [
      `Date,Party,Amount,${header}`,
      `14/3/26,Ravi,800,${paidWord}`,
      `14/3/26,Tara,300,${owedWord}`,
    ]);
    expect(await testBooks.getBalances()).toEqual({ Ravi: 0, Tara: 300 });
  });

  test.each([
    ['entryKind', 'Status', '800,Part paid'],
    ['entryKind', 'Remarks', '800,paid 200 to Babu'],
    ['entryKind', 'Status', '800,Paid 200'],
    ['entryKind', 'Status', '800,200 pending'],
    ['entryKind', 'Remarks', '800,Settled'],
    ['entryKind', 'Remarks', '800,bal 200 next week'],
    ['entryKind', 'Paid,Remarks', '800,,paid by gpay'],
    ['entryKind', 'Mode', '800,Cash'],
    ['entryKind', 'Note', '-800,'],
    ['entryKind', 'Particulars', '800,Discount allowed'],
    ['entryKind', 'Item', '800,Advance'],
    ['blankCell', 'Pending', '800,'],
  ])('%s is asked about a row whose %s leaves its payment open: %s', async (code, header, cells) => {
    const plan = await testBooks.importSheet('sales', [`Date,Party,Amount,${header}`, `14/3/26,Ravi,${cells}`]);
    expect(listQuestionCodes(plan)).toEqual([code]);
    expect(await listEntries()).toEqual([]);
  });

  test.each([
    ['bill', ['sale 800']],
    ['paidBill', ['sale 800', 'payment -800']],
    ['payment', ['payment -800']],
  ] as const)('a row described as a payment follows the answer %s', async (answer, expected) => {
    await testBooks.importSheet('sales', ['Date,Party,Details,Amount', '14/3/26,Ravi,Cash received,800'], { answer });
    expect(await listEntries()).toEqual(expected);
  });

  test("a payment in a bill's row goes to that bill, not the oldest", async () => {
    await testBooks.importSheet('sales', ['Date,Party,Amount,Pending', '14/3/26,Ravi,800,800', '15/3/26,Ravi,300,0']);
    expect([await testBooks.getOpenAmount(1), await testBooks.getOpenAmount(2)]).toEqual([800, 0]);
  });

  test('a row whose type is Sale and whose amount is blank is an error, not a payment', async () => {
    const plan = await testBooks.importSheet('sales', [
      'Date,Party,Type,Amount,Paid',
      '14/3/26,Ravi,Sale,,300',
      '15/3/26,Tara,Sale,800,',
    ]);
    expect(plan.errors).toMatchObject([{ field: 'amount', cause: 'empty' }]);
    expect(await listEntries()).toEqual(['sale 800']);
  });

  test('a payment takes its own date and method', async () => {
    await testBooks.importSheet('sales', [
      'Date,Party,Amount,Paid,Paid on,Note',
      '14/3/26,Ravi,800,300,20/3/26,by gpay',
    ]);
    expect((await testBooks.listRows('entry'))[1]).toMatchObject({ date: '2026-03-20', method: 'transfer' });
  });

  test("a payment that is repeated on each line with the bill's total counts once", async () => {
    await testBooks.importSheet('sales', [
      'Date,Bill no,Party,Amount,Total,Paid',
      '14/3/26,7,Ravi,500,800,250',
      '14/3/26,7,Ravi,300,800,250',
    ]);
    expect(await listEntries()).toEqual(['sale 800', 'payment -250']);
  });

  test('importing the sheet a second time as payments adds nothing', async () => {
    const lines = ['Date,Party,Amount,Paid', '14/3/26,Ravi,800,300'];
    await testBooks.importSheet('sales', lines);
    expect(await testBooks.importSheet('payments', lines)).toMatchObject({ accepted: [], questions: [] });
  });

  describe('a list of what is left on bills, and a list of the payments', () => {
    const sheets = {
      sales: ['Date,Party,Total,Balance', '14/3/26,Ravi,800,500'],
      payments: ['Date,Party,Amount', '20/3/26,Ravi,300'],
    };

    test.each([
      ['sales', 'payments'],
      ['payments', 'sales'],
    ] as const)('are asked about when %s come before %s', async (first, second) => {
      await testBooks.importSheet(first, sheets[first], { fileName: first });
      expect(listQuestionCodes(await testBooks.importSheet(second, sheets[second], { fileName: second }))).toEqual([
        'paymentsOverlap',
      ]);
      expect(await testBooks.getBalances()).toEqual({ Ravi: 500 });
    });
  });
});

describe("one customer's ledger", () => {
  const HEADER = 'Date,Particulars,Debit,Credit,Balance';
  const ROWS = ['1/3/26,Balance b/f,,,200', '14/3/26,Rohu 4 kg,800,,1000', '15/3/26,Cash,,300,700'];

  test.each([
    [['Account of Ravi Stores']],
    [['Party name:,Ravi Stores']],
    [['Ravi Stores - Ledger']],
    [['खाता: Ravi Stores (9000012345)']],
    [['Harbour Fresh Fish', 'Ravi Stores', 'Ledger Account', '1-Mar-26 to 31-Mar-26']],
  ])('is named by the title %j', async (titles) => {
    await testBooks.importSheet('sales', [...titles, HEADER, ...ROWS]);
    expect(await testBooks.getBalances()).toEqual({ 'Ravi Stores': 700 });
  });

  test("asks about a title without a label, which can be the owner's own name", async () => {
    expect(listQuestionCodes(await testBooks.importSheet('sales', ['Ravi Stores', HEADER, ...ROWS]))).toEqual([
      'assumedCustomer',
    ]);
    expect(await testBooks.getBalances()).toEqual({});
  });

  test('asks about a labelled title that is the name of the business', async () => {
    const plan = await testBooks.importSheet('sales', ['Harbour Fresh Fish - Ledger', HEADER, ...ROWS]);
    expect(listQuestionCodes(plan)).toEqual(['assumedCustomer']);
  });

  test.each([
    ['Opening balance:,200', 700],
    ['"Old dues as on 01/03/2026 Rs. 1,200"', 1700],
    ['पिछला बाकी:-200', 700],
    ['Opening 200 Cr', 300],
    ['Old Market Road 200', 500],
  ])('reads the earlier balance, if any, in the title %s', async (title, expected) => {
    const rows = ['Date,Details,Debit,Credit', '15/3/26,Cash,,300', '14/3/26,Rohu,800,'];
    await testBooks.importSheet('sales', ['Ledger: Ravi', title, ...rows]);
    expect(await testBooks.getBalances()).toEqual({ Ravi: expected });
  });

  test('makes no customers of its particulars when nothing names it', async () => {
    expect(listMissingFields(await suggestSheet('sales', [HEADER, ...ROWS]))).toEqual(['customer']);
  });

  test.each([
    ['an opening row', ROWS],
    ['an opening that only the balance shows', ROWS.slice(1)],
    ['the newest row first', ROWS.toReversed()],
    ['bills under Credit', ['1/3/26,Opening,,200,200', '14/3/26,Rohu,,800,1000', '15/3/26,Cash,300,,700']],
    ['debts as negative balances', ['14/3/26,Rohu,800,,-1000', '15/3/26,Cash,,300,-700']],
  ])('is read with %s', async (_, rows) => {
    await testBooks.importSheet('sales', ['Ledger: Ravi', HEADER, ...rows]);
    expect(await listEntries()).toEqual(['opening 200', 'sale 800', 'payment -300']);
  });

  test.each([
    ['Particulars,Remarks', 'Opening balance,checked', 'Rohu,checked'],
    ['Bill No,Zorvu', 'Opening,', '7,Mipat'],
  ])('has its opening row recognized under %s', async (columns, openingCells, billCells) => {
    const rows = [`Date,${columns},Amount`, `1/3/26,${openingCells},200`, `14/3/26,${billCells},800`];
    await testBooks.importSheet('sales', ['Ledger: Ravi', ...rows]);
    expect(await listEntries()).toEqual(['opening 200', 'sale 800']);
  });

  test.each([
    [HEADER, '1/3/26,Balance b/f,#REF!,,'],
    [HEADER, '1/3/26,Balance b/f,,,#REF!'],
    ['Date,Old balance,Sale', '1/3/26,#REF!,800'],
  ])('reports an earlier balance that cannot be read: %s, %s', async (header, row) => {
    const { errors } = await testBooks.importSheet('sales', ['Ledger: Ravi', header, row]);
    expect(errors).toMatchObject([{ cause: 'errorValue' }]);
  });

  test("is followed by the next customer's under a heading", async () => {
    await testBooks.importSheet('sales', [HEADER, 'Party: Ravi', ...ROWS, 'Party:,City Hotel', '16/3/26,Prawn,90,,90']);
    expect(await testBooks.getBalances()).toEqual({ Ravi: 700, 'City Hotel': 90 });
  });

  test("does not count the next month's balance brought forward", async () => {
    await testBooks.importSheet('sales', ['Ledger: Ravi', HEADER, ...ROWS]);
    const plan = await testBooks.importSheet('sales', [
      'Ledger: Ravi',
      HEADER,
      '1/4/26,B/F,,,700',
      '2/4/26,Rohu,50,,750',
    ]);
    expect(listPlanChecks(t, plan)).toEqual([{ message: 'Agrees with the sheet’s own balances', isPassed: true }]);
    expect(await testBooks.getBalances()).toEqual({ Ravi: 750 });
  });

  test('shows both balances where the books will differ from it', async () => {
    await testBooks.addSale(await testBooks.addCustomer('Ravi'), '2026-02-01', 150);
    const plan = await testBooks.importSheet('sales', ['Ledger: Ravi', HEADER, ...ROWS]);
    expect(plan.balances).toMatchObject([{ balance: 650_00, statedBalance: 700_00 }]);
  });
});

test('an old balance that does not follow from the day before is asked about', async () => {
  const plan = await testBooks.importSheet('sales', [
    'Date,Party,Old,Sale,Paid,Balance',
    '14/3/26,Ravi,200,800,300,700',
    '15/3/26,Ravi,500,100,,600',
  ]);
  expect(plan.questions).toMatchObject([{ detail: { field: 'oldBalance', stated: 500_00, calculated: 700_00 } }]);
});

test("days of the month take the title's month", async () => {
  await testBooks.importSheet('sales', ['Sales February 2026', 'Date,Party,Amount', '4,Ravi,800', '28,Ravi,300']);
  expect(await testBooks.listRows('entry')).toMatchObject([{ date: '2026-02-04' }, { date: '2026-02-28' }]);
});

test('in a register with the dates of clearing, an old cheque without one is pending', async () => {
  await testBooks.importSheet('payments', [
    'Date,Party,Against Bill,Cheque No,Amount,Cleared On',
    '14/1/26,Ravi,88,004417,800,17/1/26',
    '14/1/26,Tara,95,004418,300,',
  ]);
  expect(await testBooks.listRows('entry')).toMatchObject([
    { amount: -800_00, chequeStatus: 'cleared', confirmedOn: '2026-01-17' },
    { amount: -300_00, chequeStatus: 'pending' },
  ]);
});

describe('a workbook', () => {
  const buildTabs = (tabs: Record<string, string[]>) =>
    buildWorkbook(
      Object.fromEntries(Object.entries(tabs).map(([name, lines]) => [name, lines.map((line) => line.split(','))])),
    );
  const TABS = {
    Payments: ['Date,Party,Amount', '15/3/26,Ravi,300'],
    Sales: ['Date,Party,Amount', '14/3/26,Ravi,800'],
    Expenses: ['Date,Item,Amount', '14/3/26,Nets,60'],
    Parties: ['Name,Credit days,Opening balance', 'Ravi,15,200'],
  };

  test('comes in as one import, with the customers first', async () => {
    await testBooks.importFile(buildTabs(TABS));
    expect(await testBooks.listRows('entry')).toMatchObject([
      { kind: 'opening', date: '2026-03-14' },
      { kind: 'sale', dueDate: '2026-03-29' },
      { kind: 'payment' },
    ]);
    expect(await testBooks.books.read(listImports)).toMatchObject([
      { recordCounts: { customer: 1, sale: 1, payment: 1, expense: 1 } },
    ]);
  });

  test('takes no opening balance from a summary that its other sheets add up to', async () => {
    const plan = await testBooks.importFile(buildTabs({ Dues: ['Name,Balance', 'Ravi,700'], ...TABS }));
    expect(plan).toMatchObject({ questions: [], balances: [{ balance: 700_00 }] });
  });

  test.each([
    ['import', 1700],
    ['alternative', 900],
  ] as const)(
    'follows the answer %s about balances that may be from before or after its bills',
    async (answer, expected) => {
      await testBooks.importFile(buildTabs({ Sales: TABS.Sales, Parties: ['Name,Balance', 'Ravi,900'] }), { answer });
      expect(await testBooks.getBalances()).toEqual({ Ravi: expected });
    },
  );

  test('asks about a bill that two sheets hold', async () => {
    expect(
      listQuestionCodes(await testBooks.importFile(buildTabs({ Sales: TABS.Sales, 'Sales (2)': TABS.Sales }))),
    ).toEqual(['possibleDuplicate']);
  });

  test('leaves open a further sheet that could hold bills or payments', async () => {
    const sheets = await readSheets(
      buildFile(buildTabs({ Sales: TABS.Sales, Zorvu: TABS.Payments, Rates: ['Fish,Rate', 'Rohu,200'] })),
    );
    expect((await suggestSheets(sheets)).map(({ exclusion }) => exclusion)).toEqual([null, 'unclear', 'unusable']);
  });

  test('names ledgers by their tabs', async () => {
    await testBooks.importFile(
      buildTabs({ Ravi: ['Date,Bill,Paid', '14/3/26,800,300'], Tara: ['Date,Bill,Paid', '14/3/26,90,40'] }),
    );
    expect(await testBooks.getBalances()).toEqual({ Ravi: 500, Tara: 50 });
  });

  test('with a tab for each day takes only the first old balance', async () => {
    const header = 'Party,Old balance,Sale,Paid,Balance';
    await testBooks.importFile(
      buildTabs({ '15-03-2026': [header, 'Ravi,700,50,,750'], '14-03-2026': [header, 'Ravi,200,800,300,700'] }),
    );
    expect(await testBooks.getBalances()).toEqual({ Ravi: 750 });
  });
});
