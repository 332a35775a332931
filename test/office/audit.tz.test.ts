import { recordAdjustment } from '../../src/books/adjustments/adjustment-commands';
import { setOpeningBalance } from '../../src/books/adjustments/opening-balance';
import { recordReturn } from '../../src/books/adjustments/record-return';
import { type AuditFilter, getAuditPage } from '../../src/books/audit/audit-page';
import { saveBusiness } from '../../src/books/business/business';
import { setPromisedDate } from '../../src/books/collect/worklist';
import { deleteCustomer, editCustomer } from '../../src/books/customers/customer-store';
import { acceptDispute, raiseDispute } from '../../src/books/disputes/dispute-commands';
import { editExpense, recordExpense } from '../../src/books/expenses/expense-commands';
import { insertImportBatch } from '../../src/books/imports/import-history';
import { undoImport } from '../../src/books/imports/undo-import';
import { PAGE_SIZE } from '../../src/books/page';
import { type AuditEvent, recordAudit } from '../../src/books/record-audit';
import { editSale } from '../../src/books/sales/sale-commands';
import { getCurrency } from '../../src/domain/currency';
import { AUDIT_FIELDS } from '../../src/screens/audit/audit-fields';
import { describeAuditChanges, describeAuditSubject, getAuditActionLabel } from '../../src/screens/audit/audit-wording';
import { buildSale, createTestBooks, type TestBooks, TODAY } from '../support/test-books';
import { t } from '../support/translator';
import { readAllPages } from './read-all-pages';

let fixture: TestBooks;
let books: TestBooks['books'];
let customerId: number;

beforeEach(async () => {
  fixture = await createTestBooks();
  books = fixture.books;
  customerId = await fixture.addCustomer();
});

const listRecords = (filter: Partial<AuditFilter> = {}) =>
  readAllPages(books, getAuditPage, { entity: 'all', from: null, to: null, ...filter });

/** Returns the subject of the newest audit entry, followed by its changes. */
async function describeLatestRecord() {
  const [record] = await listRecords();
  return [describeAuditSubject(t, record), ...describeAuditChanges(t, record, getCurrency('INR'))];
}

test('an unchanged edit of an expense is not logged', async () => {
  const expense = { date: TODAY, category: 'Ice', amount: 800_00, paidBy: 'cash' } as const;
  await books.write(recordExpense, expense);
  await books.write(editExpense, 1, { ...expense, reason: 'Wrong amount' });
  expect(await listRecords({ entity: 'expense' })).toMatchObject([{ action: 'create' }]);
});

describe('filters', () => {
  test('records of one entity with equal timestamps are paged newest first', async () => {
    const saleIds = [];
    for (let index = 0; index <= PAGE_SIZE; index++) saleIds.push(await fixture.addSale(customerId, TODAY, 10));
    expect((await listRecords({ entity: 'sale' })).map((record) => record.entityId)).toEqual(saleIds.reverse());
  });

  test('a date covers the whole local day, across a daylight saving change', async () => {
    for (const time of ['03-07T23:59:59.999', '03-08T00:00:00', '03-08T23:59:59.999', '03-09T00:00:00']) {
      fixture.clock.setTime(`2026-${time}`);
      await fixture.addCustomer(time);
    }
    const records = await listRecords({ entity: 'customer', from: '2026-03-08', to: '2026-03-08' });
    expect(records.map((record) => record.subject)).toEqual(['03-08T23:59:59.999', '03-08T00:00:00']);
  });

  async function listActions(filter: Partial<AuditFilter>) {
    return (await listRecords(filter)).map(({ entity, entityId, action }) => `${action} ${entity} ${entityId}`);
  }

  test('changes only leaves out what was added or closed', async () => {
    const saleId = await fixture.addSale(customerId, TODAY, 500);
    await books.write(editSale, saleId, { ...buildSale(customerId, TODAY, 300), reason: 'Wrong rate' });
    await fixture.closeDate(TODAY);
    expect(await listActions({ entity: 'sale', isChangesOnly: true })).toEqual([`edit sale ${saleId}`]);
    expect(await listActions({ entity: 'dayClose', isChangesOnly: true })).toEqual([]);
  });

  test('a customer selects their record, entries and disputes', async () => {
    const entryId = await fixture.addSale(customerId, TODAY, 500);
    await fixture.addSale(await fixture.addCustomer('Tara Hotel'), TODAY, 700);
    await books.write(raiseDispute, { entryId, reason: 'Short weight' });
    expect(await listActions({ customerId })).toEqual([
      'create dispute 1',
      `create sale ${entryId}`,
      `create customer ${customerId}`,
    ]);
  });

  test('a customer selects a bill that was moved away from them', async () => {
    const saleId = await fixture.addSale(customerId, TODAY, 500);
    const movedSale = buildSale(await fixture.addCustomer('Tara Hotel'), TODAY, 500);
    await books.write(editSale, saleId, { ...movedSale, reason: 'Wrong customer' });
    expect(await listActions({ customerId, isChangesOnly: true })).toEqual([`edit sale ${saleId}`]);
  });

  test.each(['2', ' २ '])('the number "%s" selects that bill and its return', async (number) => {
    await fixture.addSale(customerId, TODAY, 100);
    const saleId = await fixture.addSale(customerId, TODAY, 500);
    const returnId = await books.write(recordReturn, { saleId, date: TODAY, amount: 50_00 });
    expect(await listActions({ number })).toEqual([`create adjustment ${returnId}`, `create sale ${saleId}`]);
  });
});

describe('descriptions', () => {
  test('an edited sale', async () => {
    const saleId = await fixture.addSale(customerId, TODAY, 500);
    await books.write(editSale, saleId, { ...buildSale(customerId, TODAY, 300), reason: 'Wrong rate' });
    expect(await describeLatestRecord()).toEqual([
      'Bill 1',
      'Items: was Sardine 1 kg × ₹500, now Sardine 1 kg × ₹300',
      'Amount: was ₹500, now ₹300',
      'Reason: Wrong rate',
    ]);
  });

  test('a sale moved from a customer who was then deleted', async () => {
    const saleId = await fixture.addSale(customerId, TODAY, 500);
    const movedSale = buildSale(await fixture.addCustomer('Tara Hotel'), TODAY, 500);
    await books.write(editSale, saleId, { ...movedSale, reason: 'Wrong customer' });
    await books.write(deleteCustomer, customerId);

    const [record] = await listRecords({ entity: 'sale' });
    expect(describeAuditChanges(t, record, getCurrency('INR'))).toContain(
      'Customer: was Neela Fish Stall, now Tara Hotel',
    );
  });

  test('an adjustment has a direction instead of a sign', async () => {
    await books.write(recordAdjustment, { kind: 'charge', customerId, date: TODAY, amount: 5000 });
    expect(await describeLatestRecord()).toContain('Amount: ₹50 more owed');
  });

  test('a refund is not described as owed', async () => {
    await fixture.addPayment(customerId, TODAY, 100);
    await books.write(recordAdjustment, { kind: 'refund', customerId, date: TODAY, amount: 5000, method: 'cash' });
    expect(await describeLatestRecord()).toContain('Amount: ₹50');
  });

  test('an opening balance is described as a balance', async () => {
    await books.write(setOpeningBalance, { customerId, date: TODAY, amount: 5000 });
    await books.write(setOpeningBalance, { customerId, date: TODAY, amount: -2000, reason: 'Wrong side' });
    expect(await describeLatestRecord()).toContain('Amount: was ₹50, now ₹20 advance');
  });

  test('a promised date', async () => {
    await books.write(setPromisedDate, customerId, '2026-04-12');
    expect(await describeLatestRecord()).toContain('Promised to pay by: was none, now 12 Apr 2026');
  });

  test('an undone import', async () => {
    const batch = { fileName: 'March.xlsx', sheetType: 'sales', totals: { sale: { count: 8, amount: 900 } } };
    await books.write(undoImport, { importId: await books.write(insertImportBatch, batch), reason: 'Wrong file' });

    expect((await listRecords({ entity: 'import' })).map((record) => getAuditActionLabel(t, record))).toEqual([
      'Import undone',
      'Imported',
    ]);
    expect(await describeLatestRecord()).toEqual([
      'Spreadsheet',
      'File: March.xlsx',
      'Records: 8',
      'Amount: ₹9',
      'Reason: Wrong file',
    ]);
  });

  test('an accepted dispute omits the id of its adjustment', async () => {
    const entryId = await fixture.addSale(customerId, TODAY, 500);
    const disputeId = await books.write(raiseDispute, { entryId, reason: 'Short weight' });
    await books.write(acceptDispute, { disputeId, amount: -100 });
    expect(await describeLatestRecord()).toEqual(['Dispute on bill 1', 'Status: was Open, now Accepted']);
  });

  test('an edited customer omits the name key', async () => {
    await books.write(editCustomer, customerId, { name: 'Neela', creditLimit: 100000 });
    expect(await describeLatestRecord()).toEqual([
      'Customer: Neela',
      'Name: was Neela Fish Stall, now Neela',
      'Credit limit: was none, now ₹1,000',
    ]);
  });

  test('settings have labels instead of codes', async () => {
    await books.write(saveBusiness, { country: 'LK', useFor: 'retailCredit', rounding: 10 });
    expect(await describeLatestRecord()).toEqual([
      'Business and settings',
      'Country: was India, now Sri Lanka',
      'Use for: was Wholesale, now Retail credit',
      'Currency: was Indian Rupee, now Sri Lankan Rupee',
      'Rounding: was None, now Nearest 10',
    ]);
  });

  test('a close', async () => {
    await fixture.closeDate(TODAY, { openingCash: 5000 });
    expect(await describeLatestRecord()).toContain('Difference: ₹50 short');
  });

  test.each<[AuditEvent['entity'], object, string[]]>([
    ['backup', { backupCreatedAt: new Date('2026-04-09T18:10').getTime() }, ['Backup made on: 9 Apr 2026, 6:10 pm']],
    ['licence', { status: 'licensed' }, ['Status: Licensed']],
  ])('the fields of the %s entity', async (entity, after, expectedLines) => {
    await books.write(recordAudit, { entity, entityId: null, action: 'import', after });
    expect((await describeLatestRecord()).slice(1)).toEqual(expectedLines);
  });

  test('an unknown field is not shown', async () => {
    await books.write(recordAudit, { entity: 'backup', entityId: null, action: 'restore', after: { fileId: '1aB2' } });
    expect(await describeLatestRecord()).toEqual(['Backup']);
  });
});

describe('editable tables', () => {
  // Derived values, and values that are fixed at creation.
  const HIDDEN_COLUMNS = {
    business: [],
    customer: ['nameKey', 'balance', 'oldestDueDate', 'crateCount'],
    entry: [
      'kind',
      'openAmount',
      'settledOn',
      'number',
      'subtotal',
      'roundingStep',
      'returnedLineIndex',
      'returnedThousandths',
    ],
    expense: [],
  };

  test.each(Object.entries(HIDDEN_COLUMNS))('every other column of %s has a label', async (table, hiddenColumns) => {
    const columns = await fixture.driver.query(
      `SELECT name FROM pragma_table_info(?) WHERE name NOT IN ('id', 'createdAt') AND name NOT GLOB '*Id'`,
      [table],
    );
    const unlabelledColumns = columns.map(({ name }) => name).filter((name) => !(name in AUDIT_FIELDS));

    expect(unlabelledColumns.sort()).toEqual(hiddenColumns.sort());
  });
});
