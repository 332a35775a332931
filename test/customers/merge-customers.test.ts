import { findOpeningBalance, setOpeningBalance } from '../../src/books/adjustments/opening-balance';
import { listAccountAging } from '../../src/books/aging/account-aging';
import { listAuditHistory } from '../../src/books/audit/audit-records';
import { checkBooks } from '../../src/books/check/check-books';
import { setPromisedDate } from '../../src/books/collect/worklist';
import { listCustomers } from '../../src/books/customers/customer-list';
import { editCustomer, getCustomer, setCustomerArchived } from '../../src/books/customers/customer-store';
import { mergeCustomers } from '../../src/books/customers/merge-customers';
import { undoImport } from '../../src/books/imports/undo-import';
import { recordWaitingBill } from '../../src/books/sales/waiting-commands';
import { listReferences } from '../../src/books/sql/references';
import { getCurrency } from '../../src/domain/currency';
import { createCustomerSearch } from '../../src/domain/customer-search';
import { describeAuditChanges } from '../../src/screens/audit/audit-wording';
import { createImportBooks, type ImportBooks } from '../importing/support';
import { expectViolation } from '../support/expect-violation';
import { TODAY } from '../support/test-books';
import { t } from '../support/translator';

const reason = 'Added twice';
const DATES = ['2026-02-28', '2026-03-01', '2026-03-02', '2026-03-05', '2026-03-10', '2026-03-20', TODAY];

let fixture: ImportBooks;
let keptId: number, mergedId: number, saleId: number;

beforeEach(async () => {
  fixture = await createImportBooks();
  const { books, addCustomer, addSale, addPayment } = fixture;
  keptId = await addCustomer('Neela Fish Stall', { notes: 'Pays on Fridays' });
  mergedId = await addCustomer('Blue Stall', { phone: '9000012345', creditDays: 30, notes: 'Near the bridge' });
  await books.write(setOpeningBalance, { customerId: keptId, date: '2026-03-01', amount: 1000_00 });
  await books.write(setOpeningBalance, { customerId: mergedId, date: '2026-03-05', amount: 200_00 });
  await addSale(keptId, '2026-03-02', 500);
  saleId = await addSale(mergedId, '2026-03-10', 300);
  await addPayment(mergedId, '2026-03-20', 900);
});

afterEach(async () => expect(await fixture.books.read(checkBooks)).toEqual([]));

const mergeBoth = (overrides = {}) => fixture.books.write(mergeCustomers, { keptId, mergedId, reason, ...overrides });

async function listBalancesByDate() {
  const accountsByDate = await Promise.all(DATES.map((date) => fixture.books.read(listAccountAging, date)));
  return accountsByDate.map((accounts) => accounts.map(({ balance }) => balance / 100));
}

async function searchIds(text: string) {
  return createCustomerSearch(await fixture.books.read(listCustomers))(text).map(({ id }) => id);
}

test('on every past day the merged balance is the sum of the two', async () => {
  expect(await listBalancesByDate()).toEqual([
    [],
    [1000],
    [1500],
    [1500, 200],
    [1500, 500],
    [1500, -400],
    [1500, -400],
  ]);
  await mergeBoth();
  expect(await listBalancesByDate()).toEqual([[], [1000], [1500], [1700], [2000], [1100], [1100]]);
});

test('a closed day stays closed with the same figures', async () => {
  await fixture.closeDate('2026-03-20');
  const expectedCloses = await fixture.listRows('dayClose');
  await mergeBoth();
  expect(await fixture.listRows('dayClose')).toEqual(expectedCloses);
});

test('the kept customer keeps their own details, and gains those that were blank', async () => {
  await mergeBoth();
  expect(await fixture.books.read(getCustomer, keptId)).toMatchObject({
    name: 'Neela Fish Stall',
    customerNumber: 1,
    creditDays: 7,
    phone: '+919000012345',
    notes: 'Pays on Fridays\nNear the bridge',
  });
});

test('an archived customer who takes in an active one is active', async () => {
  await fixture.books.write(setCustomerArchived, keptId, true);
  await mergeBoth();
  expect((await fixture.books.read(getCustomer, keptId)).archivedAt).toBeNull();
});

test('a waiting bill follows its merged customer', async () => {
  const lines = [{ item: 'Seer', unit: 'kg', quantityThousandths: 20_000, rate: null, amount: null } as const];
  await fixture.books.write(recordWaitingBill, { customerId: mergedId, date: TODAY, lines }, null);
  await mergeBoth();
  expect(await fixture.listRows('waitingBill')).toMatchObject([{ customerId: keptId }]);
});

test('a merge needs a reason', async () => {
  await expectViolation(mergeBoth({ reason: ' ' }), 'reasonRequired');
});

test('a customer cannot be merged into themselves', async () => {
  await expect(mergeBoth({ mergedId: keptId })).rejects.toThrow('must be two different customers');
});

test('a merge is one audited change', async () => {
  const previousCount = (await fixture.listRows('audit')).length;
  await mergeBoth();
  const [record] = await fixture.books.read(listAuditHistory, 'customer', keptId);
  expect(await fixture.listRows('audit')).toHaveLength(previousCount + 1);
  expect(describeAuditChanges(t, record, getCurrency('INR'))).toEqual(
    expect.arrayContaining(['Merged with: Blue Stall #2', 'Their balance: ₹400 advance', 'Reason: Added twice']),
  );
});

test('earlier audit entries still name the merged customer', async () => {
  await mergeBoth();
  const [creation] = await fixture.books.read(listAuditHistory, 'customer', mergedId);
  const [sale] = await fixture.books.read(listAuditHistory, 'sale', saleId);
  expect([creation.subject, sale.after.customerName]).toEqual(['Blue Stall', 'Blue Stall']);
});

test('the old name finds the customer, even after a second merge', async () => {
  await mergeBoth();
  const thirdId = await fixture.addCustomer('Tara Hotel');
  await mergeBoth({ keptId: thirdId, mergedId: keptId });
  expect([await searchIds('blue'), await searchIds('neela')]).toEqual([[thirdId], [thirdId]]);
});

test('a sheet with the old name is imported into the merged account', async () => {
  await mergeBoth();
  await fixture.importSheet('sales', ['Date,Customer,Amount', '25/03/2026,Blue Stall,50']);
  expect(await fixture.getBalances()).toEqual({ 'Neela Fish Stall': 1150 });
});

test.each([
  [1200, 1100],
  [1500, 1400],
])(
  'a list that gives the merged account an opening balance of %i leaves it owing %i',
  async (rupees, expectedBalance) => {
    await mergeBoth();
    await fixture.importSheet('customers', ['Name,Opening balance', `Neela Fish Stall,${rupees}`], {
      answer: 'replace',
    });
    expect(await fixture.getBalance(keptId)).toBe(expectedBalance);
  },
);

test('a list whose two rows were merged adds nothing when it is imported again', async () => {
  const list = ['Name,Opening balance', 'Usha,100', 'Kadal Mess,50'];
  await fixture.importSheet('customers', list);
  await mergeBoth({ keptId: 3, mergedId: 4 });
  await fixture.importSheet('customers', list);
  expect(await fixture.getBalances()).toEqual({ 'Neela Fish Stall': 1500, 'Blue Stall': -400, Usha: 150 });
});

test('undoing an import that filled in the merged customer leaves the kept one alone', async () => {
  await fixture.books.write(editCustomer, keptId, { area: 'Kaloor' });
  await fixture.importSheet('customers', ['Name,Area', 'Blue Stall,Kaloor']);
  await mergeBoth();
  await fixture.books.write(undoImport, { importId: 1, reason });
  expect((await fixture.books.read(getCustomer, keptId)).area).toBe('Kaloor');
});

test('either opening balance of a merged account can be corrected', async () => {
  const earlier = await fixture.books.read(findOpeningBalance, keptId);
  await mergeBoth();
  await fixture.books.write(setOpeningBalance, {
    customerId: keptId,
    entryId: earlier?.id,
    date: '2026-03-01',
    amount: 700_00,
    reason,
  });
  expect(await fixture.getBalance(keptId)).toBe(800);
});

// A merge follows every foreign key by itself, but fails where two rows would become equal in a unique index.
test.each([
  ['customer', ['importedParty']],
  ['item', []],
])(
  'the only unique indexes over a reference to %s are those whose collisions a merge resolves',
  async (table, expectedTables) => {
    const rows = await fixture.driver.query<{ name: string }>(
      `SELECT DISTINCT child.name FROM sqlite_schema child, pragma_foreign_key_list(child.name) foreignKey,
       pragma_index_list(child.name) tableIndex, pragma_index_info(tableIndex.name) indexColumn
     WHERE child.type = 'table' AND foreignKey."table" = ? AND tableIndex."unique" AND indexColumn.name = foreignKey."from"
     ORDER BY child.name`,
      [table],
    );
    expect(rows.map(({ name }) => name)).toEqual(expectedTables);
  },
);

test.each(['customer', 'item'] as const)(
  'every column that holds the id of a %s is a foreign key, which a merge follows',
  async (table) => {
    const columns = await fixture.driver.query<{ tableName: string; columnName: string }>(
      `SELECT child.name AS tableName, tableColumn.name AS columnName
     FROM sqlite_schema child, pragma_table_info(child.name) tableColumn WHERE child.type = 'table' AND tableColumn.name LIKE ?`,
      [`%${table}Id`],
    );
    expect(columns.length).toBeGreaterThan(1);
    expect(await fixture.books.read(listReferences, table)).toEqual(
      expect.arrayContaining(columns.map((column) => expect.objectContaining(column))),
    );
  },
);

test("a paid promise of the kept customer does not hide the other's open one", async () => {
  await fixture.books.write(setPromisedDate, keptId, TODAY);
  await fixture.addPayment(keptId, TODAY, 1500);
  await fixture.addSale(mergedId, '2026-03-10', 1000);
  await fixture.books.write(setPromisedDate, mergedId, '2026-04-12');
  await mergeBoth();
  expect(await fixture.books.read(getCustomer, keptId)).toMatchObject({
    promisedDate: '2026-04-12',
    promisedAmount: 600_00,
  });
});
