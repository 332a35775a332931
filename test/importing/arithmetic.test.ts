import { listSaleLines } from '../../src/books/sales/sale-lines';
import { chooseField } from '../../src/importing/columns/suggest-layout';
import { listPlanNotices, listSkippedRows } from '../../src/importing/wording/notices';
import { t } from '../support/translator';
import { createImportBooks, type ImportBooks, suggestSheet } from './support';

let testBooks: ImportBooks;
beforeEach(async () => {
  testBooks = await createImportBooks();
});

/** A sales sheet with `columns` after the date and customer, and a row each for Ravi and Tara. */
function buildSheet(columns: string, raviCells: string, taraCells: string) {
  return [`Date,Party,${columns}`, `14/03/2026,Ravi,${raviCells}`, `15/03/2026,Tara,${taraCells}`];
}

test.each([
  ['gross − less = net', 'Crates,Gross Kg,Less,Net Kg,Rate', '3,63,3,60,100', '1,22,2,20,150', 6000, 3000],
  ['weights without units', 'Gross,Less,Net,Rate', '63,3,60,100', '22,2,20,150', 6000, 3000],
  ['weights under unknown headers', 'Weight,Zorvu,Mipat,Rate', '63,3,60,100', '22,2,20,150', 6000, 3000],
  [
    'a deduction that the amount shows to be weight',
    'Kg,Less,Rate,Amount',
    '63,3,100,6000',
    '22,2,150,3000',
    6000,
    3000,
  ],
  [
    'a deduction that the amount shows to be money',
    'Kg,Rate,Less,Amount',
    '60,100,30,5970',
    '20,150,20,2980',
    5970,
    2980,
  ],
  ['a weight of ice', 'Gross,Ice,Net,Rate', '63,3,60,100', '22,2,20,150', 6000, 3000],
  ['fish sent and returned', 'Sent Kg,Return Kg,Rate', '63,3,100', '20,,150', 6000, 3000],
  ['a tare', 'Weight,Tare,Rate', '63,3,100', '22,2,150', 6000, 3000],
  ['several weighings', 'Wt 1,Wt 2,Total Wt,Rate', '35,25,60,100', '20,,20,150', 6000, 3000],
  ['crates × their weight', 'Boxes,Kg/Box,Total Kg,Rate', '2,30,60,100', '4,5,20,150', 6000, 3000],
  [
    'a rate that the amount shows to be by the crate',
    'Boxes,Kg,Rate,Amount',
    '3,60,2000,6000',
    '2,20,1500,3000',
    6000,
    3000,
  ],
  ['a rate whose header names the crate', 'Boxes,Kg,Rate/Box', '3,60,2000', '2,20,1500', 6000, 3000],
  ['rows by weight and rows by the crate', 'Boxes,Kg,Rate', ',60,100', '2,,1500', 6000, 3000],
  ['a rate for 20 kg beside the amount', 'Kg,Rate per 20 kg,Amount', '60,2000,6000', '20,3000,3000', 6000, 3000],
  ['headers in the wrong order', 'Kg,Amount,Rate', '60,100,6000', '20,150,3000', 6000, 3000],
  ['a product under unknown headers', 'Zorvu,Mipat,Klenu', '60,100,6000', '20,150,3000', 6000, 3000],
  ['a discount before the lines', 'Discount,Kg,Rate', '30,60,100', ',20,150', 5970, 3000],
  ['an unknown amount before its discount', 'Zorvu,Discount,Total', '6000,70,5930', '3000,25,2975', 5930, 2975],
  ['charges', 'Amount,Ice,Auto', '6000,70,30', '3000,,25', 6100, 3025],
  ['an unknown charge inside the total', 'Amount,Zorvu,Total', '6000,70,6070', '3000,25,3025', 6070, 3025],
  ['a commission that is added', 'Amount,Commission,Net', '6000,120,6120', '3000,60,3060', 6120, 3060],
  ['a commission that is taken off', 'Amount,Comm %,Commission,Net', '6000,2,120,5880', '3000,2,60,2940', 5880, 2940],
  ['taxes', 'Taxable,GST %,CGST,SGST,Invoice Value', '6000,5,150,150,6300', '3000,5,75,75,3150', 6300, 3150],
  ['a column for each fish', 'Rohu,Prawns,Total', '4000,2000,6000', ',3000,3000', 6000, 3000],
  ['an unknown payment inside the balance', 'Amount,Zorvu,Balance', '6000,2500,3500', '3000,3000,0', 3500, 0],
  ['a serial number under an unknown header', 'Zorvu,Amount', '1,6000', '2,3000', 6000, 3000],
])('a sheet with %s (%s) gives the right debts', async (_, columns, raviCells, taraCells, Ravi, Tara) => {
  await testBooks.importSheet('sales', buildSheet(columns, raviCells, taraCells));
  expect(await testBooks.getBalances()).toEqual({ Ravi, Tara });
});

test.each([
  ['Zorvu', 'Amount,Zorvu', '6000,2500', '3000,40'],
  ['Zorvu', 'Amount,Zorvu', '6000,6000', '3000,3000'],
  ['Zorvu', 'Amount,Zorvu', '6000,1', '3000,2'],
  ['Zorvu', 'Amount,Zorvu', '6000,✓', '3000,'],
  ['Zorvu', 'Amount,Zorvu', '6000,P', '3000,NP'],
  ['Auto Expense', 'Amount,Auto Expense', '6000,150', '3000,60'],
  ['Less', 'Kg,Less,Rate', '63,3,100', '22,2,150'],
  ['Less', 'Kg,Less,Amount', '63,3,6000', '62,42,3000'],
  ['Bags', 'Bags,Kg,Rate,Amount', '2,60,100,6000', '24,20,150,3000'],
  ['Van', 'Van,Amount', '4521,6000', '7730,3000'],
  ['Ice', 'Ice,Amount', '100,6100', '50,3050'],
  ['Discount', 'Discount,Amount', '100,5900', '50,2950'],
  ['Total paid', 'Amount,Paid today,Total paid', '6000,2000,9000', '3000,1000,1000'],
  ['Deposit', 'Boxes,Amount,Deposit', '2,6000,800', '1,3000,400'],
  ['Returned', 'Amount,Crates given,Returned', '60000,40,35', '30000,15,15'],
  ['Balance', 'Amount,Trays,Balance', '6000,12,4', '3000,5,2'],
  ['Overdue', 'Amount,Overdue', '6000,126', '3000,125'],
  ['Zorvu Rate', 'Kg,Zorvu Rate', '60,100', '20,150'],
  ['GST', 'Taxable,GST', '6000,5', '3000,5'],
  ['Paid', 'Amount,Paid', '6000,1', '3000,0'],
  ['Receipt', 'Amount,Receipt', '6000,412', '3000,437'],
  ['Kg/Box', 'Boxes,Kg/Box,Rate', '2,25,100', '3,30,150'],
  ['Wt 2', 'Wt 1,Wt 2,Rate', '35,25,100', '20,,150'],
  ['Commission', 'Amount,Commission', '6000,120', '3000,60'],
  ['Ice', 'Amount,Ice,Paid,Balance', '6000,70,1000,5000', '3000,25,500,2500'],
  ['Balance', 'Amount,Paid,Balance', '6000,1000,8000', '3000,500,9100'],
])('the column %s of "%s" is asked about', async (name, columns, raviCells, taraCells) => {
  const { headers, doubtfulColumns } = await suggestSheet('sales', buildSheet(columns, raviCells, taraCells));
  expect(doubtfulColumns.map((columnIndex) => headers[columnIndex])).toEqual([name]);
});

test('a column whose first figure is far down the sheet is asked about', async () => {
  const lines = ['Date,Party,Amount,Zorvu', ...Array(1000).fill('14/03/2026,Ravi,600,'), '15/03/2026,Tara,300,120'];
  expect((await suggestSheet('sales', lines)).doubtfulColumns).toEqual([3]);
});

test.each([
  ['paid', 3500],
  ['charge', 8500],
  ['ignored', 6000],
] as const)('a doubtful column that the owner calls %s is read so', async (field, expected) => {
  const layout = await suggestSheet('sales', ['Date,Party,Amount,Zorvu', '14/03/2026,Ravi,6000,2500']);
  await testBooks.importLayouts([chooseField(layout, 3, field)]);
  expect(await testBooks.getBalances()).toEqual({ Ravi: expected });
});

test('a column of 1 and 0 that the owner calls the status marks the paid bills', async () => {
  const layout = await suggestSheet('sales', buildSheet('Amount,Paid', '6000,1', '3000,0'));
  await testBooks.importLayouts([chooseField(layout, 3, 'status')]);
  expect(await testBooks.getBalances()).toEqual({ Ravi: 0, Tara: 3000 });
});

test('the rate for a crate of 20 kg is multiplied by the crates', async () => {
  const layout = await suggestSheet('sales', buildSheet('Boxes,Rate per 20 kg box', '3,2000', '2,1500'));
  await testBooks.importLayouts([chooseField(layout, 3, 'rate')]);
  expect(await testBooks.getBalances()).toEqual({ Ravi: 6000, Tara: 3000 });
});

test('balances in thousands are asked about', async () => {
  expect((await suggestSheet('customers', ["Name,Balance (Rs '000)", 'Ravi,12.5'])).doubtfulColumns).toEqual([1]);
});

test.each([
  ['Kg,Rate per 20 kg', '60,2000'],
  ['Pcs,Rate/100', '600,250'],
  ['Kg,Rate/Box', '60,2000'],
  ['Qty,Rate', '60 kg,2000/box'],
])('under "%s", the rate in "%s" is not multiplied by the quantity', async (columns, cells) => {
  const plan = await testBooks.importSheet('sales', [`Date,Party,${columns}`, `14/03/2026,Ravi,${cells}`]);
  expect(plan).toMatchObject({ accepted: [], errors: [{ field: 'rate', cause: 'otherMeasure' }] });
});

test('the preview says where the arithmetic has overturned a header', async () => {
  const plan = await testBooks.importSheet('sales', buildSheet('Kg,Amount,Rate', '60,100,6000', '20,150,3000'));
  expect(listPlanNotices(t, plan).map(({ title }) => title)).toEqual([
    '“Amount” read as: Rate',
    '“Rate” read as: Amount',
  ]);
});

test.each([
  [['Loading,,,50'], 6050],
  [['Less: discount,,,50'], 5950],
  [['Discount,,,-50'], 5950],
  [['Ice,,,30.40', 'Round off,,,-0.40'], 6030],
  [['Ice,,,30', 'Total,,,6030', 'Cash paid,,,1000'], 5030],
])('the rows %j below a bill of 6,000 leave a debt of %d', async (lines, expected) => {
  await testBooks.importSheet('sales', [
    'Date,Party,Description,Kg,Rate,Amount',
    '14/03/2026,Ravi,Zorvu,60,100,6000',
    ...lines.map((cells) => `,,${cells}`),
  ]);
  expect(await testBooks.getBalances()).toEqual({ Ravi: expected });
});

test('a fish without a rate is sold for a lump sum, and ice is a charge', async () => {
  await testBooks.importSheet('sales', ['Date,Party,Item,Amount', '14/03/2026,Ravi,Rohu,600', ',,Ice,20']);
  expect(await testBooks.books.read(listSaleLines, 1)).toMatchObject([
    { item: 'Rohu', unit: 'kg', rate: null },
    { item: 'Ice', unit: null },
  ]);
});

test('a line keeps its gross weight and tare, and each charge is a line of its own', async () => {
  await testBooks.importSheet('sales', [
    'Date,Party,Fish,Gross Wt,Less,Net Wt,Rate,Ice',
    '14/03/2026,Ravi,Rohu,63,3,60,100,70',
  ]);
  expect(await testBooks.books.read(listSaleLines, 1)).toMatchObject([
    { item: 'Rohu', quantityThousandths: 60_000, weighings: '63−3' },
    { item: 'Ice', amount: 70_00 },
  ]);
});

test.each([
  ['Gross,Less,Net,Rate', '63,3,60,100', '22,2,21,150', '“Net” says 21, but the other figures come to 20.'],
  ['Amount,Ice,Total', '6000,70,6070', '3000,25,3000', 'The sheet says ₹3,000, but the lines come to ₹3,025.'],
  ['Amount,Paid,Due', '6000,1000,5000', '3000,500,2000', '“Due” says ₹2,000, but the other figures come to ₹2,500.'],
])('one row of "%s" that does not add up is asked about alone', async (columns, goodCells, badCells, message) => {
  const plan = await testBooks.importSheet('sales', [
    ...buildSheet(columns, goodCells, badCells),
    `16/03/2026,Usha,${goodCells}`,
  ]);
  expect(listSkippedRows(t, plan)).toMatchObject([{ title: 'Row 3, Tara', message: expect.stringContaining(message) }]);
  expect(Object.keys(await testBooks.getBalances())).toEqual(['Ravi', 'Usha']);
});
