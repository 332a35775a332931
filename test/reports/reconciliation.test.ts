import fc from 'fast-check';
import { getHomeSummary } from '../../src/books/home/home-summary';
import { listCustomerNames } from '../../src/books/reporting/customer-names';
import { sumOverdue } from '../../src/domain/aging';
import { addDays } from '../../src/domain/date';
import { ADJUSTMENT_KINDS } from '../../src/domain/entry';
import { sumBy } from '../../src/lib/collections';
import { buildItemBuyers } from '../../src/reports/builders/sales';
import { REPORT_BUILDERS } from '../../src/reports/catalog';
import { buildStatement } from '../../src/reports/documents/statement';
import { buildVoucherTable } from '../../src/reports/documents/voucher-table';
import { listFigures } from '../../src/reports/figures';
import { buildTradeChart } from '../../src/reports/trade-chart';
import { compareTrade } from '../../src/reports/trade-comparison';
import { operationArbitrary } from '../simulation/arbitraries';
import { getLatestDate } from '../simulation/assert-figures';
import { createCustomer } from '../simulation/model/settings';
import { copyModel, createModel, getRow, sumAmounts } from '../simulation/model/state';
import { createTestBooks, TODAY } from '../support/test-books';
import { t } from '../support/translator';
import { addEveryEntryKind } from './report-books';

const SEED = 1;
const OPERATION_COUNT = 900;

/** Applies the random operations that the model accepts, then adds every kind of entry, which a seed can miss. */
async function createRandomBooks() {
  const testBooks = await createTestBooks();
  const { books, driver, clock, addCustomer } = testBooks;
  let model = createModel(TODAY);
  await addCustomer();
  createCustomer(model, { name: '' });
  const operations = fc.sample(operationArbitrary, { seed: SEED, numRuns: OPERATION_COUNT, unbiased: true });
  for (const { operation, input } of operations) {
    const step = operation.planStep(model, input);
    if (!step) continue;
    const nextModel = copyModel(model);
    step.applyToModel(nextModel);
    if (nextModel.violations.length > 0) continue;
    if (step.applyToBooks) await books.write(step.applyToBooks);
    model = nextModel;
    clock.setTime(`${model.today}T04:30:00`);
  }
  const today = addDays(getLatestDate(model), 1);
  clock.setTime(`${today}T04:30:00`);
  await addEveryEntryKind(testBooks, today);
  const entries = await driver.query('SELECT * FROM entry WHERE voidReason IS NULL');
  return { books, entries, today };
}

function getFigure(report, label) {
  return listFigures(report).find((figure) => figure.label === label).cell.value;
}

let books, entries, today;
beforeAll(async () => ({ books, entries, today } = await createRandomBooks()));

test('the books hold every kind of entry', () => {
  const kinds = new Set(entries.map((entry) => entry.kind));
  expect(kinds).toEqual(new Set(['sale', 'payment', 'bounce', 'reversal', ...ADJUSTMENT_KINDS]));
});

test("today's aging equals Home", async () => {
  const report = await books.read(REPORT_BUILDERS.aging, t, { from: today, to: today });
  expect(await books.read(getHomeSummary)).toMatchObject({
    outstanding: getFigure(report, t('reportLabels.totalOutstanding')),
    advances: getFigure(report, t('reportLabels.advancesHeld')),
    aging: report.aging,
  });
});

describe.each([
  [9999, 0],
  [30, 10],
])('from %d to %d days ago', (startDaysAgo, endDaysAgo) => {
  const getRange = () => ({ from: addDays(today, -startDaysAgo), to: addDays(today, -endDaysAgo) });
  const buildReport = (name) => books.read(REPORT_BUILDERS[name], t, getRange());

  /** A reversal counts under the kind of its parent. */
  function sumKinds(...kinds) {
    const { from, to } = getRange();
    const getKind = (entry) => (entry.kind === 'reversal' ? getRow(entries, entry.parentId) : entry).kind;
    return sumAmounts(
      entries.filter((entry) => entry.date >= from && entry.date <= to && kinds.includes(getKind(entry))),
    );
  }

  test.each([
    ['salesByDay', t('reportLabels.sales'), ['sale']],
    ['salesByCustomer', t('reportLabels.sales'), ['sale']],
    ['billRegister', t('reportLabels.sales'), ['sale']],
    ['balances', t('reportLabels.billed'), ['sale']],
    ['balances', t('reportLabels.adjustments'), ADJUSTMENT_KINDS],
    ['adjustmentRegister', t('reportLabels.netAdjustments'), ADJUSTMENT_KINDS],
  ])('%s: "%s" is the net debit of its entries', async (name, label, kinds) => {
    expect(getFigure(await buildReport(name), label)).toBe(sumKinds(...kinds));
  });

  test.each([
    ['collectionsByMethod', t('reportLabels.netCollections'), ['payment', 'bounce']],
    ['collectionsByDay', t('reportLabels.netCollections'), ['payment', 'bounce']],
    ['receiptRegister', t('reportLabels.netCollections'), ['payment', 'bounce']],
    ['balances', t('reportLabels.netPaid'), ['payment', 'bounce']],
    ['discounts', t('reportLabels.waived'), ['waiver']],
    ['discounts', t('reportLabels.returns'), ['return']],
    ['discounts', t('reportLabels.netWrittenOff'), ['writeOff', 'recovery']],
  ])('%s: "%s" is the net credit of its entries', async (name, label, kinds) => {
    expect(getFigure(await buildReport(name), label) + sumKinds(...kinds)).toBe(0);
  });

  test('fish, other charges, discount and round-off add up to sales', async () => {
    const report = await buildReport('salesByItem');
    const labels = [
      t('reportLabels.fish'),
      t('reportLabels.otherCharges'),
      t('reportLabels.discount'),
      t('reportLabels.roundOff'),
    ];
    expect(sumBy(labels, (label) => getFigure(report, label))).toBe(sumKinds('sale'));
  });

  test('the chart equals the balances report', async () => {
    const report = await buildReport('balances');
    expect(await books.read(buildTradeChart, getRange())).toMatchObject({
      sales: getFigure(report, t('reportLabels.billed')),
      collections: getFigure(report, t('reportLabels.netPaid')),
    });
  });

  test('the change in what is owed equals the balances report, less opening entries', async () => {
    const report = await buildReport('balances');
    const change = getFigure(report, t('reportLabels.netClosing')) - getFigure(report, t('reportLabels.opening'));
    const { balanceChange } = await books.read(compareTrade, getRange(), getRange());
    expect(balanceChange.current).toBe(change - sumKinds('opening'));
  });

  test("each item's buyers add up to its row", async () => {
    const { rows } = (await buildReport('salesByItem')).tables[0];
    const reports = await Promise.all(rows.map(({ link }) => books.read(buildItemBuyers, t, link.itemId, getRange())));
    expect(reports.map((report) => report.headline.cell)).toEqual(rows.map(({ cells }) => cells.at(-1)));
  });

  test("each party's vouchers lead from its opening balance to its closing balance", async () => {
    const { rows: vouchers } = await books.read(buildVoucherTable, t, getRange());
    const sumVouchers = (name) =>
      sumBy(vouchers, ({ cells: [, , , party, debit, credit] }) =>
        party.value === name ? (debit?.value ?? 0) - (credit?.value ?? 0) : 0,
      );
    const { rows } = (await buildReport('balances')).tables[0];
    expect(rows.map(({ cells: [name, opening] }) => opening.value + sumVouchers(name.value))).toEqual(
      rows.map(({ cells }) => cells.at(-1).value),
    );
  });

  test('the statements add up to the balances and aging reports', async () => {
    const customers = await books.read(listCustomerNames);
    const statements = await Promise.all(
      customers.map(({ customerId }) => books.read(buildStatement, t, customerId, getRange())),
    );
    const balances = await buildReport('balances');
    expect({
      opening: sumBy(statements, (statement) => getFigure(statement, t('reportLabels.broughtForward'))),
      closing: sumBy(statements, (statement) => statement.tables[0].rows.at(-1).cells.at(-1).value),
      overdue: sumBy(statements, (statement) => getFigure(statement, t('reportLabels.overdue'))),
    }).toEqual({
      opening: getFigure(balances, t('reportLabels.opening')),
      closing: getFigure(balances, t('reportLabels.netClosing')),
      overdue: sumOverdue((await buildReport('aging')).aging),
    });
  });
});
