import { screen, waitFor } from '@testing-library/react-native';
import { getCurrency } from '../../src/domain/currency';
import { listReportNames, REPORT_BUILDERS, REPORT_GROUP_NAMES } from '../../src/reports/catalog';
import { listFigures } from '../../src/reports/figures';
import { formatCell } from '../../src/reports/format-cell';
import { ROW_LIMITS } from '../../src/reports/row-limits';
import { pressControl, renderApp } from '../support/render-app';
import { createTestPhone, openPhoneBooks } from '../support/test-phone';
import { t } from '../support/translator';
import { addFullBooks, APRIL, insertExpenses, MARCH } from './report-books';

async function startApp(seedBooks = addFullBooks) {
  const phone = createTestPhone();
  const testBooks = await openPhoneBooks(phone);
  await seedBooks(testBooks);
  return { sharing: phone.sharing, books: testBooks.books, ...renderApp(phone) };
}

/** The text of the figures, and of the non-zero cells in the columns that a phone shows. */
function listVisibleTexts(report) {
  const [{ columns, rows }] = report.tables;
  const rowCells = rows.flatMap(({ cells }) =>
    cells.filter((cell, index) => cell?.value && columns[index].role !== 'hidden'),
  );
  const figureCells = listFigures(report).map((figure) => figure.cell);
  return [...figureCells, ...rowCells].map((cell) => formatCell(t, cell, getCurrency('INR'), 'screen'));
}

describe.each([
  ['empty', async () => {}],
  ['full', addFullBooks],
])('with %s books', (_, seedBooks) => {
  test.each(REPORT_GROUP_NAMES)('the %s screen shows the cells of its reports', async (groupName) => {
    const { books, navigateTo } = await startApp(seedBooks);
    await navigateTo('Report', { groupName, range: MARCH });
    const names = await books.read(listReportNames, groupName, MARCH);
    for (const name of names) {
      if (names.length > 1) await pressControl(t(`reports.views.${name}`), 'radio');
      const texts = listVisibleTexts(await books.read(REPORT_BUILDERS[name], t, MARCH));
      const isMissing = (text) => screen.queryAllByText(text, { exact: false }).length === 0;
      await waitFor(() => expect(texts.filter(isMissing)).toEqual([]));
    }
  });
});

test.each([
  [1000, 1120, 'Sales are up 12%'],
  [1000, 750, 'Sales are down 25%'],
  [1000, 998, 'Sales are about the same'],
  [1000, 0, 'Nothing sold'],
  [0, 750, 'You sold ₹750'],
])('after sales of %d and then %d, the tab opens with "%s"', async (previousRupees, currentRupees, expected) => {
  const { navigateTo } = await startApp(async ({ addCustomer, addSale }) => {
    const customerId = await addCustomer();
    if (previousRupees > 0) await addSale(customerId, MARCH.from, previousRupees);
    if (currentRupees > 0) await addSale(customerId, APRIL.from, currentRupees);
  });
  await navigateTo('Tabs', { screen: 'Reports' });
  expect(await screen.findByText(expected)).toBeVisible();
});

test('a report opens on the range chosen in the tab', async () => {
  const { navigateTo } = await startApp();
  await navigateTo('Tabs', { screen: 'Reports' });
  await pressControl('Last month', 'radio');
  await pressControl(/^Receivables aging/);
  expect(await screen.findByText('As of 31 Mar 2026')).toBeVisible();
});

test('a custom range that would end before it starts becomes one day', async () => {
  const { navigateTo } = await startApp();
  await navigateTo('Tabs', { screen: 'Reports' });
  await pressControl('Today', 'radio');
  await pressControl('Custom', 'radio');
  await pressControl('To: Today');
  await pressControl('3 Apr 2026', 'radio');
  await pressControl('Show these dates');
  expect(await screen.findByText('−₹9,000')).toBeVisible();
  expect(screen.getByText('3 Apr 2026')).toBeVisible();
});

test.each([
  ['sales', 'Customer', /Sea View Hotel/, 'Receive payment'],
  ['sales', 'Fish', /^Anchovy/, 'Sea View Hotel'],
  ['sales', 'Bills', /Bill 4/, 'Anchovy'],
  ['sales', 'Day', /^5 Mar 2026/, 'Day book'],
  ['expenses', 'All expenses', /^Rent/, 'Edit expense'],
])('a row of %s under %s leads to its record', async (groupName, viewLabel, rowName, expectedText) => {
  const { navigateTo } = await startApp();
  await navigateTo('Report', { groupName, range: MARCH });
  await pressControl(viewLabel, 'radio');
  await pressControl(rowName);
  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('an empty report exports', async () => {
  const { sharing, navigateTo } = await startApp(async () => {});
  await navigateTo('Report', { groupName: 'discounts', range: MARCH });
  await pressControl('Export PDF');
  await waitFor(() => expect(sharing.pdfs).toMatchObject([{ fileName: 'Discounts 1 Mar 2026 to 31 Mar 2026.pdf' }]));
});

test('a statement exports for the chosen range', async () => {
  const { sharing, navigateTo } = await startApp();
  await navigateTo('Statement', { customerId: 1 });
  await pressControl('Last month', 'radio');
  await pressControl('Export Excel');
  const fileName = 'Statement Neela Fish Stall 1 Mar 2026 to 31 Mar 2026.xlsx';
  await waitFor(() => expect(sharing.files).toMatchObject([{ fileName }]));
});

test.each([
  ['storageFailed', /could not be saved/],
  ['sharingFailed', /could not share/],
])('%s shows an error', async (result, message) => {
  const { sharing, navigateTo } = await startApp();
  sharing.result = result;
  await navigateTo('Report', { groupName: 'sales', range: MARCH });
  await pressControl('Export PDF');
  expect(await screen.findByText(message)).toBeVisible();
});

test('an export that is too long says what to do', async () => {
  const { navigateTo } = await startApp((testBooks) => insertExpenses(testBooks, ROW_LIMITS.register + 1));
  await navigateTo('Tabs', { screen: 'Reports' });
  await pressControl(/^Workbook for your accountant/);
  expect(await screen.findByText(/Choose fewer days/)).toBeVisible();
});

test('a register that is too long to list says what to do', async () => {
  const { navigateTo } = await startApp((testBooks) => insertExpenses(testBooks, ROW_LIMITS.register + 1));
  await navigateTo('Report', { groupName: 'expenses', range: APRIL });
  await pressControl('All expenses', 'radio');
  expect(await screen.findByText(/too many to list. Choose fewer days/)).toBeVisible();
});
