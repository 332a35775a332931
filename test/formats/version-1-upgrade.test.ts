import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { listLocalSources } from '../../src/backup/restore/local-copies';
import { checkBooks } from '../../src/books/check/check-books';
import { getScratchFileName } from '../../src/books/dump/scratch-database';
import { getEntry } from '../../src/books/entries/entry-queries';
import { recordExpense } from '../../src/books/expenses/expense-commands';
import { getImportedParties, listImportedRecords } from '../../src/books/imports/import-history';
import { UpgradeError } from '../../src/books/migrations/upgrade-books';
import { listExpensesByCategory } from '../../src/books/reporting/office-records';
import { listSalesByItem } from '../../src/books/reporting/sales-totals';
import { recordCashSale } from '../../src/books/sales/counter-sale';
import { recordWaitingBill, setWaitingRates } from '../../src/books/sales/waiting-commands';
import { CASH_ACCOUNT_ID } from '../../src/domain/cash-sale';
import { MS_PER_DAY } from '../../src/domain/date';
import { normalizeName } from '../../src/domain/names';
import { encodePreset } from '../../src/domain/presets';
import { getNameKey } from '../../src/importing/records/party';
import { launchApp, readRecordTables } from '../backup/backup-phone';
import { buildSale, buildUnpricedLine, TODAY } from '../support/test-books';
import { createVersion1Phone } from './fixtures';

/** One name, with its last letter as a chillu and as a consonant, virama and joiner. */
const [PRAWN, PRAWN_WITH_JOINER] = ['ചെമ്മീ\u0d7b', 'ചെമ്മീ\u0d28\u0d4d\u200d'];
const [RAJAN, RAJAN_WITH_JOINER] = ['രാജ\u0d7b', 'രാജ\u0d28\u0d4d\u200d'];

function buildRenameStatement(table: string, id: number, name: string) {
  return `UPDATE ${table} SET name = '${name}', nameKey = '${name}' WHERE id = ${id}`;
}

async function upgradeWith(...statements: string[]) {
  return launchApp(await createVersion1Phone(statements));
}

describe('two fish with the same name in different encodings', () => {
  const statements = [buildRenameStatement('item', 1, PRAWN), buildRenameStatement('item', 3, PRAWN_WITH_JOINER)];

  test('total as one', async () => {
    const { books } = await upgradeWith(...statements);
    expect(await books.read(listSalesByItem, { from: '2026-01-01', to: TODAY })).toMatchObject([
      { item: PRAWN, amount: 3_00_06_583_00 },
      { item: 'Ice' },
    ]);
  });

  test('keep their returns', async () => {
    const { driver } = await upgradeWith(...statements, `UPDATE entry SET returnedItemId = 3 WHERE kind = 'return'`);
    expect(await driver.query(`SELECT returnedItemId FROM entry WHERE kind = 'return'`)).toEqual([
      { returnedItemId: 1 },
    ]);
  });

  test('stay apart in different units', async () => {
    const { driver } = await upgradeWith(...statements, `UPDATE item SET unit = 'crate' WHERE id = 3`);
    expect(await driver.query('SELECT id FROM item')).toHaveLength(3);
  });
});

describe('two customers with the same name in different encodings', () => {
  const statements = [
    buildRenameStatement('customer', 1, RAJAN),
    buildRenameStatement('customer', 3, RAJAN_WITH_JOINER),
  ];

  test('stay two, under one key', async () => {
    const { driver } = await upgradeWith(...statements);
    expect(await driver.query('SELECT name, balance FROM customer WHERE nameKey = ?', [normalizeName(RAJAN)])).toEqual([
      { name: RAJAN, balance: 9720_00 },
      { name: RAJAN_WITH_JOINER, balance: 1000_00 },
    ]);
  });

  test('are not resolved to one of them by an earlier import', async () => {
    const { books } = await upgradeWith(
      ...statements,
      `INSERT INTO importedParty VALUES (1, '${RAJAN}', 1, NULL), (2, 'രാജ\u0d28\u0d4d', 3, NULL)`,
    );
    expect((await books.read(getImportedParties)).has(getNameKey(RAJAN))).toBe(false);
  });
});

test('an imported row is still recognized under the new name rule', async () => {
  const { books } = await upgradeWith(`UPDATE importedDay SET records = replace(records, 'tarahotel', '${RAJAN}')`);
  const [{ fingerprint }] = await books.read(listImportedRecords, 'sale', { from: '2026-04-01', to: '2026-04-01' });
  expect(fingerprint).toBe(`${getNameKey(RAJAN)}|170000|rohu`);
});

describe('a payment whose id follows that of a sale', () => {
  const buildStatement = (paymentTime: number) => `
    INSERT INTO entry (id, customerId, kind, date, amount, openAmount, dueDate, number, createdAt,
      subtotal, discount, roundOff, method, place)
    VALUES (20, 1, 'sale', '${TODAY}', 100, 0, '${TODAY}', '5', 7, 100, 0, 0, NULL, NULL),
      (21, 1, 'payment', '${TODAY}', -100, 0, NULL, '5', ${paymentTime}, NULL, NULL, NULL, 'cash', 'office')`;

  test('is linked to it if both have one timestamp', async () => {
    const { books } = await upgradeWith(buildStatement(7));
    expect(await books.read(getEntry, 21)).toMatchObject({ paidWithSaleId: 20 });
  });

  test('is not linked to it if it was saved later', async () => {
    const { books } = await upgradeWith(buildStatement(8));
    expect(await books.read(getEntry, 21)).toMatchObject({ paidWithSaleId: null });
  });
});

test('a category of version 1 totals together with its preset', async () => {
  const { books } = await upgradeWith();
  await books.write(recordExpense, { date: TODAY, category: encodePreset('ice'), amount: 200_00, paidBy: 'cash' });
  expect(await books.read(listExpensesByCategory, { from: '2026-01-01', to: TODAY })).toMatchObject([
    { expenseCount: 2, amount: 1000_00 },
  ]);
});

test('a charge of version 1 totals together with its preset', async () => {
  const { books, addSale } = await upgradeWith();
  await addSale(1, TODAY, 0, { lines: [{ item: encodePreset('ice'), unit: null, amount: 75_00 }] });
  const items = await books.read(listSalesByItem, { from: '2026-01-01', to: TODAY });
  expect(items.filter(({ unit }) => unit === null)).toMatchObject([{ amount: 200_00 }]);
});

test('books that were already inconsistent upgrade as they are', async () => {
  const { books } = await upgradeWith('UPDATE customer SET balance = 1 WHERE id = 1');
  expect(await books.read(checkBooks)).toEqual([{ check: 'balances', rowCount: 1 }]);
});

describe('the copy from before the upgrade', () => {
  test('restores the books as they were then', async () => {
    const { books, service, addSale } = await upgradeWith();
    const expectedTables = await readRecordTables(books);
    await addSale(1, TODAY, 500);
    await service.restoreBooks((await books.read(listLocalSources))[0]);
    // Version 1 kept its column mappings outside the books.
    expect(await readRecordTables(books)).toEqual({ ...expectedTables, columnMapping: [] });
  });

  test('is deleted by the first launch after 30 days', async () => {
    const { books, phone } = await upgradeWith();
    await books.close();
    phone.clock.advanceTime(31 * MS_PER_DAY);
    expect(await (await launchApp(phone)).books.read(listLocalSources)).toEqual([]);
  });

  test('does not block a retry if its file is corrupt', async () => {
    const phone = await createVersion1Phone();
    writeFileSync(join(phone.directory, getScratchFileName('upgrade')), 'x'.repeat(8192));
    await expect(launchApp(phone)).rejects.toThrow(UpgradeError);
    expect(await (await launchApp(phone)).getBalance(1)).toBe(9720);
  });
});

test('upgraded books take a cash sale and a waiting bill', async () => {
  const { books } = await upgradeWith();
  await books.write(recordCashSale, buildSale(CASH_ACCOUNT_ID, TODAY, 300), 'cash');
  const request = { customerId: 1, date: TODAY, lines: [buildUnpricedLine('Seer', 20)] };
  const { bill } = await books.write(recordWaitingBill, request, null);
  const sales = await books.write(setWaitingRates, [{ billId: bill.id, lineIndex: 0, rate: 880_00 }]);
  expect(sales).toMatchObject([{ amount: 17_600_00 }]);
  expect(await books.read(checkBooks)).toEqual([]);
});
