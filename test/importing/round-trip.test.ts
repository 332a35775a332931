import fc from 'fast-check';
import { getBusiness } from '../../src/books/business/business';
import { checkBooks } from '../../src/books/check/check-books';
import { listImports } from '../../src/books/imports/import-history';
import { listKnownCustomers } from '../../src/books/imports/import-queries';
import { undoImport } from '../../src/books/imports/undo-import';
import { suggestSheets } from '../../src/importing/columns/choose-layout';
import { isLayoutComplete } from '../../src/importing/columns/suggest-layout';
import { commitImport } from '../../src/importing/commit-import';
import { readSheets } from '../../src/importing/file/read-file';
import { planImport } from '../../src/importing/plan/plan-import';
import { type Answer, isSkipping } from '../../src/importing/plan/questions';
import { readRecords } from '../../src/importing/records/read-records';
import { TODAY } from '../support/test-books';
import { buildFile, type Content } from './files';
import { calculateBalances, STYLES, type Trade, TRADES, writeTrades } from './random-sheets';
import { createImportBooks, type ImportBooks } from './support';

const PROPERTY_OPTIONS = { seed: 16, numRuns: 25 };
/** An importer that asked about every sheet would otherwise pass. */
const MIN_COMPARED_COUNT = PROPERTY_OPTIONS.numRuns / 2;
const COMPARED_TABLES = ['customer', 'entry', 'saleLine', 'item', 'allocation', 'sequence'];

const CORRECTIONS = fc.record({
  index: fc.nat(),
  change: fc.constantFrom<(trade: Trade) => Trade[]>(
    (trade) => [{ ...trade, kg: trade.kg + 7 }],
    (trade) => [{ ...trade, paid: trade.paid + 50 }],
    (trade) => [{ ...trade, paid: 0 }],
    (trade) => [{ ...trade, day: trade.day + 1 }],
    (trade) => [{ ...trade, day: trade.day + 2, rate: trade.rate + 5 }],
    (trade) => [{ ...trade, name: 'Reef Mess' }],
    (trade) => [trade, { ...trade, day: 30 }],
    () => [],
  ),
});

async function listOpeningIds(books: ImportBooks['books']) {
  return (await books.read(listKnownCustomers)).flatMap(({ openingId }) => openingId ?? []);
}

/** Returns false if the sheets need a choice of the owner's, or rows are left out. */
async function importWithoutQuestion({ books }: ImportBooks, content: Content, answers: Answer[] = []) {
  const suggestions = (await suggestSheets(await readSheets(buildFile(content)), { statedType: 'sales' })).filter(
    ({ layout }) => layout.sheet.rows.length > 1,
  );
  if (!suggestions.every(({ layout, exclusion }) => exclusion === null && isLayoutComplete(layout))) return false;
  const settings = { business: await books.read(getBusiness), today: TODAY };
  const request = {
    fileName: 'book',
    readings: await readRecords(
      suggestions.map(({ layout }) => layout),
      settings,
    ),
  };
  const { questions } = await books.read(planImport, { ...request, answers: {} });
  const given = questions.map(({ key, choices }) => [key, answers.find((answer) => choices.includes(answer))]);
  // An entry that moves to another customer is never part of that customer's opening balance here.
  const decisions = Object.fromEntries((await listOpeningIds(books)).map((id) => [id, 'move' as const]));
  const plan = await books.write(commitImport, { ...request, answers: Object.fromEntries(given), decisions });

  const storedBalances = new Map((await books.read(listKnownCustomers)).map(({ name, balance }) => [name, balance]));
  for (const { customer, balance } of plan.balances) expect(balance).toBe(storedBalances.get(customer.name));
  expect(await books.read(checkBooks)).toEqual([]);
  return plan.errors.length === 0 && !plan.questions.some(isSkipping);
}

async function getOwedBalances({ getBalances }: ImportBooks) {
  return Object.fromEntries(Object.entries(await getBalances()).filter(([, balance]) => balance !== 0));
}

async function undoImportsAfter({ books }: ImportBooks, keptCount: number) {
  for (const { id } of (await books.read(listImports)).filter((batch) => batch.id > keptCount)) {
    // An opening balance that the owner has moved counts as their own edit.
    await books.write(undoImport, { importId: id, reason: 'Wrong file', acknowledgedIds: await listOpeningIds(books) });
  }
  expect(await books.read(checkBooks)).toEqual([]);
}

test('random books with known headers in the usual order give the right balances unasked', async () => {
  const property = fc.asyncProperty(TRADES, STYLES, async (trades, anyStyle) => {
    const style = { ...anyStyle, sortKeys: [], unknownIndex: null };
    const testBooks = await createImportBooks();
    expect(await importWithoutQuestion(testBooks, writeTrades(trades, style))).toBe(true);
    expect(await getOwedBalances(testBooks)).toEqual(calculateBalances(trades, style));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('random books in any layout give the right balances or a question, and undo leaves nothing', async () => {
  let comparedCount = 0;
  const property = fc.asyncProperty(TRADES, STYLES, async (trades, style) => {
    const testBooks = await createImportBooks();
    await testBooks.addSale(await testBooks.addCustomer('Neela'), '2026-02-01', 500);
    const tablesBefore = await Promise.all(COMPARED_TABLES.map(testBooks.listRows));
    if (await importWithoutQuestion(testBooks, writeTrades(trades, style))) {
      expect(await getOwedBalances(testBooks)).toEqual({ Neela: 500, ...calculateBalances(trades, style) });
      comparedCount++;
    }
    await undoImportsAfter(testBooks, 0);
    expect(await Promise.all(COMPARED_TABLES.map(testBooks.listRows))).toEqual(tablesBefore);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
  expect(comparedCount).toBeGreaterThan(MIN_COMPARED_COUNT);
});

test('a corrected file gives the corrected balances or a question, and its undo the earlier ones', async () => {
  let comparedCount = 0;
  const property = fc.asyncProperty(TRADES, STYLES, CORRECTIONS, async (trades, style, { index, change }) => {
    const testBooks = await createImportBooks();
    fc.pre(await importWithoutQuestion(testBooks, writeTrades(trades, style)));
    const corrected = trades.flatMap((trade, tradeIndex) =>
      tradeIndex === index % trades.length ? change(trade) : trade,
    );
    for (const answers of [[], ['replace', 'void']] as Answer[][]) {
      if (await importWithoutQuestion(testBooks, writeTrades(corrected, style), answers)) {
        expect(await getOwedBalances(testBooks)).toEqual(calculateBalances(corrected, style));
        comparedCount++;
      }
    }
    await undoImportsAfter(testBooks, 1);
    expect(await getOwedBalances(testBooks)).toEqual(calculateBalances(trades, style));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
  expect(comparedCount).toBeGreaterThan(MIN_COMPARED_COUNT);
});
