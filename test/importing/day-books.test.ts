import type { ImportPlan } from '../../src/importing/plan/plan-import';
import type { Answer } from '../../src/importing/plan/questions';
import { listTableNotices } from '../../src/importing/wording/notices';
import { t } from '../support/translator';
import { buildWorkbook } from './files';
import { createImportBooks, type ImportBooks, listErrors, listQuestionCodes } from './support';

let testBooks: ImportBooks;
beforeEach(async () => {
  testBooks = await createImportBooks();
});

const HEADER = 'Date,Party,Amount';
const listDates = ({ accepted }: ImportPlan) => accepted.map(({ record }) => record.date);

describe('a date written once a day', () => {
  test.each([
    ['on the first entry', ['15/01/2026,Ravi,1', ',Tara,2', ',Mani,3', '16/01/2026,Ravi,4']],
    ['as a heading', ['15/01/2026', ',Ravi,1', ',Tara,2', ',Mani,3', 'Date: 16/01/2026', ',Ravi,4']],
  ])('%s applies to the entries below it', async (_, rows) => {
    const plan = await testBooks.importSheet('sales', [HEADER, ...rows]);
    expect(listDates(plan)).toEqual(['2026-01-15', '2026-01-15', '2026-01-15', '2026-01-16']);
    expect(listErrors(plan)).toEqual([]);
  });

  test('is reported in the preview', async () => {
    const plan = await testBooks.importSheet('sales', [HEADER, '15/01/2026,Ravi,1', ',Tara,2', ',Mani,3']);
    expect(listTableNotices(t, plan.readings[0].source)).toEqual([
      { title: '2 rows given the date above', message: 'Rows 3, 4' },
    ]);
  });

  test.each([
    ['the only blank date', ['15/01/2026,Ravi,1', ',Tara,2', '16/01/2026,Ravi,4']],
    ['a sheet that repeats its dates', ['15/01/2026,Ravi,1', '15/01/2026,Ravi,4', ',Tara,2', ',Mani,3']],
    ['a summary below the total', ['15/01/2026,Ravi,5', ',G.Total,5', ',Tara,2', ',Mani,3']],
  ])('does not apply to %s', async (_, rows) => {
    await testBooks.importSheet('sales', [HEADER, ...rows]);
    expect(await testBooks.getBalances()).toEqual({ Ravi: 5 });
  });

  test('does not turn the item rows of a voucher into customers', async () => {
    const rows = ['Date,Particulars,Vch No,Value', '15/01/2026,Ravi,1,5', ',Sardine,,2', ',Prawn,,3'];
    await testBooks.importSheet('sales', rows);
    expect(await testBooks.getBalances()).toEqual({ Ravi: 5 });
  });
});

describe('a workbook with both stored dates and text dates', () => {
  async function importDates(dates: (string | number)[], options?: { answer: Answer }) {
    const rows = dates.map((date) => [typeof date === 'number' ? { t: 'n', v: date, z: 'm/d/yy' } : date, 'Ravi', 1]);
    return listDates(
      await testBooks.importSheet('sales', buildWorkbook({ Sales: [HEADER.split(','), ...rows] }), options),
    );
  }

  test('has day and month restored where Excel swapped them', async () => {
    const [may1, december1] = [46143, 46357];
    expect(await importDates([may1, december1, '13/01/2026'])).toEqual(['2026-01-05', '2026-01-12', '2026-01-13']);
  });

  test('has them restored although the swapped dates are in order, as in December', async () => {
    const [january12, february12, november12] = [45669, 45700, 45973];
    expect(await importDates([january12, february12, november12, '13/12/2025'])).toEqual([
      '2025-12-01',
      '2025-12-02',
      '2025-12-11',
      '2025-12-13',
    ]);
  });

  test.each([
    [undefined, []],
    [{ answer: 'import' }, ['2025-01-12', '2025-02-12', '2025-03-12']],
    [{ answer: 'alternative' }, ['2025-12-01', '2025-12-02', '2025-12-03']],
  ] as const)('without a text date to prove the swap follows the answer %j', async (options, expected) => {
    expect(await importDates([45669, 45700, 45728], options)).toEqual(expected);
  });

  test('keeps stored dates that fit the text dates', async () => {
    const [january5, january12] = [46027, 46034];
    expect(await importDates([january12, january5, '13/01/2026'])).toEqual(['2026-01-12', '2026-01-05', '2026-01-13']);
  });
});

describe('dates without a year', () => {
  test.each([
    ['Sales December 2025', ['14/12', '2-Jan'], ['2025-12-14', '2026-01-02']],
    ['बिक्री दिसंबर 2025', ['14 दिसंबर', '15.12'], ['2025-12-14', '2025-12-15']],
    ['Sales book 2025-26', ['14/4', '20/3'], ['2025-04-14', '2026-03-20']],
    ['Sales Dec-25', ['14/12'], ['2025-12-14']],
    ['From 01/12/2024 to 31/12/2024', ['14/12'], ['2024-12-14']],
    ['Sales', ['30/12/2025', '2/1'], ['2025-12-30', '2026-01-02']],
  ])('under "%s", %j are %j', async (title, cells, expected) => {
    expect(
      listDates(await testBooks.importSheet('sales', [title, HEADER, ...cells.map((cell) => `${cell},Ravi,5`)])),
    ).toEqual(expected);
  });

  test('are asked about once if nothing gives the year', async () => {
    const plan = await testBooks.importSheet('sales', [HEADER, '14/12,Ravi,5', '15/12,Tara,7']);
    expect(plan.questions).toMatchObject([{ detail: { code: 'assumedYear', date: '2025-12-14' } }]);
    expect(plan.accepted).toEqual([]);
  });
});

test('a sheet without a date column takes the date of its title', async () => {
  expect(listDates(await testBooks.importSheet('sales', ['Sales 15/01/2026', 'Party,Amount', 'Ravi,5']))).toEqual([
    '2026-01-15',
  ]);
});

test('names written once are asked about once, and then apply to the rows below', async () => {
  const lines = [HEADER, '15/01/2026,Ravi,1', '16/01/2026,,2', '15/01/2026,Tara,10', '17/01/2026,,20'];
  expect(listQuestionCodes(await testBooks.importSheet('sales', lines, { answer: 'import' }))).toEqual([
    'inheritedCustomer',
  ]);
  expect(await testBooks.getBalances()).toEqual({ Ravi: 3, Tara: 30 });
});

test('a total that includes the old balance is not the bill', async () => {
  await testBooks.importSheet('sales', ['Date,Party,Old Balance,Today Sale,Total', '15/01/2026,Ravi,5000,1200,6200']);
  expect(await testBooks.listRows('entry')).toMatchObject([
    { kind: 'opening', amount: 5000_00 },
    { kind: 'sale', amount: 1200_00 },
  ]);
});

test('a customer list opens with the current balance, not the old one', async () => {
  await testBooks.importSheet('customers', ['Name,Old Balance,Sales,Received,Balance', 'Ravi,1000,500,200,1300']);
  expect(await testBooks.getBalances()).toEqual({ Ravi: 1300 });
});

test('a customer type of Credit does not make the balance an advance', async () => {
  await testBooks.importSheet('customers', ['Name,Type,Balance', 'Ravi,Credit,500', 'Tara,Cash,20']);
  expect(await testBooks.getBalances()).toEqual({ Ravi: 500, Tara: 20 });
});

test.each([
  ['Date,Party,Amount,Paid', '1000,400'],
  ['Date,Party,Amount,Paid', '400,Yes'],
  ['Date,Party,Qty,Rate,Amount,Cash', '1,1000,1000,400'],
])('the payment under "%s" in "%s" is what was paid, not the bill', async (header, figures) => {
  await testBooks.importSheet('payments', [header, `15/01/2026,Ravi,${figures}`]);
  expect(await testBooks.getBalances()).toEqual({ Ravi: -400 });
});

test('headers are recognized beside their translations', async () => {
  await testBooks.importSheet('sales', ['തീയതി / Date,പേര് (Name),Amount തുക', '15/01/2026,Ravi,1200']);
  expect(await testBooks.getBalances()).toEqual({ Ravi: 1200 });
});

describe('an expense sheet with a column for each category', () => {
  const header = 'S.No,Date,Ice,Labour,Total';

  test('gives one expense for each filled cell', async () => {
    const plan = await testBooks.importSheet('expenses', [
      header,
      '1,15/01/2026,500,400,900',
      '2,16/01/2026,-,300,300',
    ]);
    expect(plan.readings[0].records).toMatchObject([
      { fields: { category: 'Ice', amount: 50_000 } },
      { fields: { category: 'Labour', amount: 40_000 } },
      { fields: { category: 'Labour', amount: 30_000 } },
    ]);
  });

  test('rejects a row that does not add up', async () => {
    const plan = await testBooks.importSheet('expenses', [header, '1,15/01/2026,500,400,950']);
    expect(listErrors(plan)).toEqual(['Row 2, Total: The other amounts in the row do not add up to “950”.']);
  });
});
