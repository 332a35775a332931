import { suggestSheets } from '../../src/importing/columns/choose-layout';
import { applySavedMapping, saveMapping } from '../../src/importing/columns/saved-mappings';
import { chooseField, listMissingFields } from '../../src/importing/columns/suggest-layout';
import { readSheets } from '../../src/importing/file/read-file';
import { listTableNotices } from '../../src/importing/wording/notices';
import { t } from '../support/translator';
import { buildFile, buildWorkbook } from './files';
import { createImportBooks, type ImportBooks, listErrors } from './support';

let testBooks: ImportBooks;
beforeEach(async () => {
  testBooks = await createImportBooks();
});

const HEADER = 'Date,Customer,Amount';
const ROWS = ['2026-03-05,Ravi,1250.50', '2026-03-19,Tara,300'];

test.each([
  ['title rows', ['Harbour Fresh Fish', '12, Market Road, Kochi', '', HEADER, ...ROWS]],
  ['empty and ruled rows', [HEADER, '---,---,---', ROWS[0], ',,', '  ', ROWS[1]]],
  ['a repeated title and header', ['Receipts', HEADER, ROWS[0], 'Receipts', HEADER, ROWS[1]]],
  ['a row of units', [HEADER, 'dd/mm/yyyy,,(Rs)', ...ROWS]],
  ['zeros left by formulas', [HEADER, ...ROWS, ',,0.00']],
  ['a month heading', [HEADER, 'MARCH 2026', ...ROWS]],
  ['a total row', [HEADER, ...ROWS, ',Grand Total,1550.50']],
  ['a total row without a label', [HEADER, ...ROWS, ',,1550.50']],
  ['other header names, case and spaces', [' TXN DATE , Party Name ,Amt. (Rs)', ...ROWS]],
  ['another column order', ['Amount,Customer,Date', '1250.50,Ravi,2026-03-05', '300,Tara,2026-03-19']],
  ['semicolons and decimal commas', ['sep=;', 'Date;Customer;Amount', '5.3.26;Ravi;1.250,50', '19.3.26;Tara;300,00']],
  ['tabs', [HEADER, ...ROWS].map((line) => line.replaceAll(',', '\t'))],
  ['a byte-order mark and mixed line ends', [`\ufeff${HEADER}\r\n${ROWS[0]}\r${ROWS[1]}`]],
  ['a space before a quoted cell', [HEADER, '2026-03-05, Ravi, "1,250.50"', ROWS[1]]],
  ['month-first dates', [HEADER, '3/5/2026,Ravi,1250.50', '3/19/2026,Tara,300']],
  ['a notes sheet first', buildWorkbook({ Notes: [['Date']], Data: [HEADER, ...ROWS].map((line) => line.split(',')) })],
])('a file with %s reads like a clean one', async (_, content) => {
  expect(listErrors(await testBooks.importSheet('payments', content))).toEqual([]);
  expect(await testBooks.listRows('entry')).toMatchObject([
    { date: '2026-03-05', amount: -125050 },
    { date: '2026-03-19', amount: -30000 },
  ]);
});

test.each([
  ['customers', 'Sl No,Party Name,Mobile No.,Opening Balance', '1,Ravi,,500'],
  ['sales', 'Invoice Date,Invoice Number,Customer Name,Item Name,Qty,Item Price,Amt', '5/3/26,7,Ravi,Rohu,2,50,100'],
  ['sales', 'Date,Name,Details,You Gave,You Got', '5/3/26,Ravi,Rohu,100,40'],
  ['payments', 'Date,Received From,Amount,Mode,Chq No', '5/3/26,Ravi,100,Cash,'],
  ['expenses', 'Date,Category,Amount,Note', '5/3/26,Nets,100,'],
  ['expenses', 'Date,Particulars,Amount', '5/3/26,Diesel,100'],
])('the headers of a %s sheet suggest that type', async (sheetType, header, row) => {
  expect(await suggestSheets(await readSheets(buildFile([header, row])))).toMatchObject([{ layout: { sheetType } }]);
});

test('a missing required column is named', async () => {
  const { layout } = await testBooks.prepareSheet('payments', ['Date,Customer,Zorvu', ...ROWS]);
  expect(listMissingFields(layout)).toEqual(['paid']);
});

test('a mapping is remembered for the same headers', async () => {
  const { layout } = await testBooks.prepareSheet('payments', ['Date,Customer,Zorvu', ...ROWS]);
  await testBooks.books.write(saveMapping, chooseField(layout, 2, 'paid'));
  expect((await testBooks.books.read(applySavedMapping, layout)).mapping).toEqual({ date: 0, customer: 1, paid: 2 });
});

test('ignored columns are listed', async () => {
  const plan = await testBooks.importSheet('payments', [`${HEADER},Driver,`, `${ROWS[0]},Ali,x`]);
  expect(listTableNotices(t, plan.readings[0].source)).toEqual([
    { title: '2 columns not used', message: 'Driver, Column E' },
  ]);
});

test('a Place column of towns is not read as field or office', async () => {
  expect(listErrors(await testBooks.importSheet('payments', [`${HEADER},Place`, `${ROWS[0]},Kochi`]))).toEqual([]);
});

test('a ditto mark repeats the cell above', async () => {
  await testBooks.importSheet('payments', [HEADER, ROWS[0], '-do-,-do-,300']);
  expect(await testBooks.getBalances()).toEqual({ Ravi: -1550.5 });
});

test.each([
  [HEADER, '2026-03-05,Ravi,1,250'],
  [`${HEADER},Note`, '2026-03-05,Ravi,1,250,'],
])('an unquoted comma in an amount under "%s" is an error', async (header, row) => {
  expect(listErrors(await testBooks.importSheet('payments', [header, row]))).toEqual([
    expect.stringMatching(/^Row 2: .*more cells/),
  ]);
});

describe('formats decided for a column', () => {
  const AMBIGUOUS = [HEADER, '03/04/2026,Ravi,500'];

  test.each([
    ['IN', '2026-04-03'],
    ['US', '2026-03-04'],
  ] as const)('in %s a date that fits both orders is %s, and the assumption is reported', async (country, date) => {
    const { importSheet } = await createImportBooks({ business: { country } });
    const plan = await importSheet('payments', AMBIGUOUS);
    expect(plan.readings[0].source.assumptions).toMatchObject([{ code: 'dateOrder', example: '03/04/2026', date }]);
    expect(plan.dateRange.from).toBe(date);
  });

  test('the date order can be overridden', async () => {
    const plan = await testBooks.importSheet('payments', AMBIGUOUS, { dateOrders: { date: 'monthFirst' } });
    expect(plan.dateRange.from).toBe('2026-03-04');
  });

  test('one value with a decimal comma decides the others', async () => {
    await testBooks.importSheet('payments', ['Date;Customer;Amount', '2026-03-05;Ravi;1.250', '2026-03-05;Tara;12,5']);
    expect(await testBooks.getBalances()).toEqual({ Ravi: -1250, Tara: -12.5 });
  });

  test.each(['9.000', '9,000'])('with semicolons, the amount %s is in thousands', async (amount) => {
    await testBooks.importSheet('sales', ['Date;Customer;Amount;Paid;Due', `14/03/2026;Ravi;${amount};8500;500`]);
    expect(await testBooks.getBalances()).toEqual({ Ravi: 500 });
  });

  test('a decimal mark that no value proves is reported', async () => {
    const plan = await testBooks.importSheet('payments', [HEADER, '2026-03-05,Ravi,1.250']);
    expect(plan.readings[0].source.assumptions).toMatchObject([{ code: 'decimalMark', mark: '.', example: '1.250' }]);
  });
});

describe('total rows', () => {
  test.each([
    ['agrees', [...ROWS, 'Total,,1550.50'], { difference: 0 }],
    [
      'follows subtotals',
      [ROWS[0], ',Subtotal,1250.50', ROWS[1], ',Subtotal,300', ',Total,1550.50'],
      { difference: 0 },
    ],
    [
      'includes a bad row',
      [...ROWS, '31/02/2026,Usha,340', 'TOTAL,,1890.50'],
      { difference: 34000, isExplained: true },
    ],
    ['is wrong', [...ROWS, 'Total for March,,1500'], { difference: -5050, isExplained: false }],
  ])('a total that %s is compared with what was read', async (_, rows, expected) => {
    expect((await testBooks.importSheet('payments', [HEADER, ...rows])).readings[0].totalCheck).toMatchObject(expected);
  });

  test('a customer whose name starts with Total is a customer', async () => {
    await testBooks.importSheet('customers', ['Name,Balance', 'Total Fish Mart,500', 'Total,500']);
    expect(await testBooks.getBalances()).toEqual({ 'Total Fish Mart': 500 });
  });
});
