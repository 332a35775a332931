import { recordAdjustment } from '../../src/books/adjustments/adjustment-commands';
import { recordReturn } from '../../src/books/adjustments/record-return';
import { bounceCheque } from '../../src/books/bank/cheque-commands';
import { getNextNumber, raiseNextNumbers } from '../../src/books/business/sequences';
import { checkBooks } from '../../src/books/check/check-books';
import { editCustomer } from '../../src/books/customers/customer-store';
import { raiseDispute } from '../../src/books/disputes/dispute-commands';
import { listEntriesLostByUndo, undoImport } from '../../src/books/imports/undo-import';
import { editPayment } from '../../src/books/payments/payment-commands';
import type { Decisions } from '../../src/domain/decisions';
import { expectViolation } from '../support/expect-violation';
import { buildPayment } from '../support/test-books';
import { createImportBooks, type ImportBooks, listQuestionCodes } from './support';

let testBooks: ImportBooks;
beforeEach(async () => {
  testBooks = await createImportBooks();
});

const HEADER = 'Date,Particulars,Amount';
const ROW = '2026-04-01,Ravi,500';

async function undoFirstImport(decisions?: Decisions) {
  const acknowledgedIds = (await testBooks.books.read(listEntriesLostByUndo, 1)).map(({ id }) => id);
  await testBooks.books.write(undoImport, { importId: 1, reason: 'Wrong file', decisions, acknowledgedIds });
  expect(await testBooks.books.read(checkBooks)).toEqual([]);
}

function editFirstPayment() {
  return testBooks.books.write(editPayment, 1, { ...buildPayment(1, '2026-04-02', 450), reason: 'Miscounted' });
}

describe('importing again', () => {
  test.each(['sales', 'payments', 'expenses'] as const)('identical rows of %s each count once', async (sheetType) => {
    const countAdded = async (rows: string[]) =>
      (await testBooks.importSheet(sheetType, [HEADER, ...rows])).accepted.length;
    expect(await countAdded([ROW, ROW])).toBe(2);
    expect(await countAdded([ROW, ROW])).toBe(0);
    expect(await countAdded([ROW, ROW, ROW])).toBe(1);
  });

  test('a customer list adds nothing the second time', async () => {
    await testBooks.importSheet('customers', [HEADER, ROW]);
    expect((await testBooks.importSheet('customers', [HEADER, ROW])).repeated).toHaveLength(1);
    expect(await testBooks.getBalances()).toEqual({ Ravi: 500 });
  });

  test('another spelling and another default method add nothing', async () => {
    await testBooks.importSheet('payments', [HEADER, ROW]);
    const plan = await testBooks.importSheet('payments', [HEADER, '1-Apr-26,RAVI,Rs. 500/-'], { method: 'transfer' });
    expect(plan.repeated).toHaveLength(1);
  });

  test('a row is remembered through a later edit', async () => {
    await testBooks.importSheet('payments', [HEADER, ROW]);
    await editFirstPayment();
    await testBooks.importSheet('payments', [HEADER, ROW]);
    expect(await testBooks.getBalances()).toEqual({ Ravi: -450 });
  });

  test('a bill whose amount changed in the sheet is asked about', async () => {
    await testBooks.importSheet('sales', [`${HEADER},Bill no`, `${ROW},7`]);
    const plan = await testBooks.importSheet('sales', [`${HEADER},Bill no`, '2026-04-01,Ravi,650,7']);
    expect(listQuestionCodes(plan)).toEqual(['changed']);
  });

  test.each([
    ['the same bill number', '2026-04-01,Ravi,700,1', ['possibleDuplicate']],
    ['an amount within the rounding step', '2026-04-01,Ravi,999,', ['possibleDuplicate']],
    ['another amount', '2026-04-01,Ravi,980,', []],
    ['another date', '2026-04-02,Ravi,1000,', []],
  ])('beside a typed bill of 1,000, a row with %s (%s) raises %j', async (_, row, codes) => {
    testBooks = await createImportBooks({ business: { rounding: 10 } });
    await testBooks.addSale(await testBooks.addCustomer('Ravi'), '2026-04-01', 999);
    expect(listQuestionCodes(await testBooks.importSheet('sales', [`${HEADER},Bill no`, row]))).toEqual(codes);
  });
});

test('an import has one audit entry, which its rows point to', async () => {
  await testBooks.importSheet('sales', [HEADER, ROW, ROW]);
  const after = JSON.stringify({ fileName: 'sheet.csv', rowCount: 2, amount: 100000 });
  expect(await testBooks.listRows('audit')).toMatchObject([
    { entity: 'business' },
    { entity: 'import', entityId: 1, after },
  ]);
  expect(await testBooks.listRows('entry')).toMatchObject([{ importId: 1 }, { importId: 1 }]);
});

test('a failure midway imports nothing', async () => {
  await testBooks.driver.query(
    `CREATE TEMP TRIGGER fault BEFORE UPDATE ON customer BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
  );
  await expect(testBooks.importSheet('sales', [HEADER, ROW])).rejects.toMatchObject({ message: 'disk full' });
  for (const table of ['customer', 'entry', 'saleLine', 'importBatch', 'importedDay']) {
    expect(await testBooks.listRows(table)).toHaveLength(0);
  }
});

describe.each(['sales', 'payments'] as const)('the indexes that an import of %s drops', (sheetType) => {
  const listIndexes = () => testBooks.driver.query(`SELECT sql FROM sqlite_schema WHERE type = 'index' ORDER BY name`);

  test('are rebuilt', async () => {
    const before = await listIndexes();
    await testBooks.importSheet(sheetType, [HEADER, ROW]);
    expect(await listIndexes()).toEqual(before);
  });

  test('are restored if an insert fails', async () => {
    const before = await listIndexes();
    await testBooks.driver.query(
      `CREATE TEMP TRIGGER fault BEFORE INSERT ON entry BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
    );
    await expect(testBooks.importSheet(sheetType, [HEADER, ROW])).rejects.toMatchObject({ message: 'disk full' });
    expect(await listIndexes()).toEqual(before);
  });
});

describe('undo', () => {
  describe.each(['customers', 'sales', 'payments', 'expenses'] as const)('of %s', (sheetType) => {
    beforeEach(async () => {
      await testBooks.importSheet(sheetType, [HEADER, ROW]);
      await undoFirstImport();
    });

    test('removes what the import added', async () => {
      for (const table of ['customer', 'entry', 'expense']) expect(await testBooks.listRows(table)).toHaveLength(0);
    });

    test('lets the file be imported afresh', async () => {
      expect((await testBooks.importSheet(sheetType, [HEADER, ROW])).accepted).toHaveLength(1);
    });
  });

  test('is audited with its reason', async () => {
    await testBooks.importSheet('sales', [HEADER, ROW]);
    await undoFirstImport();
    expect((await testBooks.listRows('audit')).at(-1)).toMatchObject({
      entity: 'import',
      action: 'void',
      reason: 'Wrong file',
    });
  });

  test('turns a typed payment of an imported bill into an advance', async () => {
    await testBooks.importSheet('sales', [HEADER, ROW]);
    await testBooks.addPayment(1, '2026-04-02', 200);
    await undoFirstImport();
    expect(await testBooks.getBalances()).toEqual({ Ravi: -200 });
  });

  test('voids an entry that was edited, keeping its history', async () => {
    await testBooks.importSheet('payments', [HEADER, ROW]);
    await editFirstPayment();
    await undoFirstImport();
    expect(await testBooks.listRows('entry')).toMatchObject([{ voidReason: 'Wrong file' }]);
  });

  test('blanks the customer fields that the import filled in', async () => {
    await testBooks.addCustomer('Ravi');
    await testBooks.importSheet('customers', ['Name,Phone', 'Ravi,9000012345']);
    await undoFirstImport();
    expect(await testBooks.listRows('customer')).toMatchObject([{ name: 'Ravi', phone: null }]);
  });

  describe('after a return and a bounce were typed on imported rows', () => {
    beforeEach(async () => {
      await testBooks.importSheet('sales', ['Date,Party,Amount,Paid,Chq no', '2026-04-01,Ravi,500,200,004417']);
      await testBooks.books.write(recordReturn, { saleId: 1, date: '2026-04-02', amount: 50_00 });
      await testBooks.books.write(bounceCheque, { paymentId: 2, date: '2026-04-03' });
    });

    test('lists them', async () => {
      expect(await testBooks.books.read(listEntriesLostByUndo, 1)).toMatchObject([
        { kind: 'return' },
        { kind: 'bounce' },
      ]);
    });

    test('is refused until the owner has agreed to lose each', async () => {
      const request = { importId: 1, reason: 'Wrong file', acknowledgedIds: [3] };
      await expectViolation(testBooks.books.write(undoImport, request), 'undoLosesEntries');
    });
  });

  test('blanks the details of a new customer who stays, apart from those changed since', async () => {
    await testBooks.importSheet('customers', ['Name,Phone,Area,Credit days', 'Ravi,9000012345,Beach,30']);
    await testBooks.books.write(editCustomer, 1, { area: 'Market' });
    await undoFirstImport();
    expect(await testBooks.listRows('customer')).toMatchObject([{ phone: null, creditDays: 7, area: 'Market' }]);
  });

  describe('of a bill numbered 700411', () => {
    const importBill = () => testBooks.importSheet('sales', [`${HEADER},Bill no`, `${ROW},700411`]);
    const getNextBillNumber = () => testBooks.books.read(getNextNumber, 'bill');

    test('continues from the typed bills', async () => {
      await testBooks.addSale(await testBooks.addCustomer('Tara'), '2026-03-01', 5);
      await importBill();
      await undoFirstImport();
      expect(await getNextBillNumber()).toBe(2);
    });

    test('goes back to the number that the owner had set', async () => {
      await testBooks.books.write(raiseNextNumbers, { bill: 300, receipt: 1 });
      await importBill();
      await undoFirstImport();
      expect(await getNextBillNumber()).toBe(300);
    });

    test('keeps the numbering once a later bill has used it', async () => {
      await importBill();
      await testBooks.addSale(1, '2026-04-02', 5);
      await undoFirstImport();
      expect(await getNextBillNumber()).toBe(700413);
    });
  });

  test('removes the fish names that only the import used', async () => {
    await testBooks.addSale(await testBooks.addCustomer('Tara'), '2026-03-01', 5);
    await testBooks.importSheet('sales', [
      'Date,Party,Fish,Kg,Rate',
      '1/4/26,Ravi,Sardine,2,50',
      '1/4/26,Ravi,Srdn,2,60',
    ]);
    await undoFirstImport();
    expect(await testBooks.listRows('item')).toMatchObject([{ name: 'Sardine' }]);
  });

  test('removes a customer once the last import that used them is undone', async () => {
    await testBooks.importSheet('customers', ['Name', 'Ravi']);
    await testBooks.importSheet('sales', [HEADER, ROW]);
    await undoFirstImport();
    await testBooks.books.write(undoImport, { importId: 2, reason: 'Wrong file' });
    expect(await testBooks.listRows('customer')).toHaveLength(0);
  });

  test('asks about a waiver that would become an advance', async () => {
    await testBooks.importSheet('sales', [HEADER, ROW]);
    await testBooks.books.write(recordAdjustment, { customerId: 1, kind: 'waiver', date: '2026-04-02', amount: 5000 });
    await expectViolation(undoFirstImport(), 'decisionRequired');
    await undoFirstImport({ 2: 'void' });
    expect(await testBooks.getBalances()).toEqual({ Ravi: 0 });
  });

  test.each(['payments', 'expenses'] as const)('is refused while %s are in a closed day', async (sheetType) => {
    await testBooks.importSheet(sheetType, [HEADER, ROW]);
    await testBooks.closeDate('2026-04-01');
    await expectViolation(undoFirstImport(), 'dayClosed');
  });

  test('is refused while an entry is under an open dispute', async () => {
    await testBooks.importSheet('sales', [HEADER, ROW]);
    await testBooks.books.write(raiseDispute, { entryId: 1, reason: 'Short weight' });
    await expectViolation(undoFirstImport(), 'disputeOpen');
  });
});
