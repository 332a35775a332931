import { BOOKS_FILE_NAME } from '../../src/books/books';
import { checkBooks } from '../../src/books/check/check-books';
import { listImports } from '../../src/books/imports/import-history';
import { undoImport } from '../../src/books/imports/undo-import';
import { applySavedMapping } from '../../src/importing/columns/saved-mappings';
import { readBusinessTables } from '../backup/backup-phone';
import { createVersion1Phone } from '../formats/fixtures';
import { createImportBooks, listQuestionCodes, suggestSheet } from './support';

const SALES = ['Date,Party,Fish,Kg,Rate', '2026-04-01,Tara Hotel,Rohu,10,170'];

async function upgradeBooks(...statements: string[]) {
  return createImportBooks({ driver: await (await createVersion1Phone(statements)).openDatabase(BOOKS_FILE_NAME) });
}

function buildMappingStatement(key: string, mapping: Record<string, number>) {
  return `INSERT INTO deviceSetting VALUES ('importMapping:${key}', '${JSON.stringify({ mapping })}')`;
}

describe('a file that version 1 imported', () => {
  test('is recognized', async () => {
    const { importSheet } = await upgradeBooks();
    expect(await importSheet('sales', SALES)).toMatchObject({
      accepted: [],
      questions: [],
      repeated: [{ kind: 'sale' }],
    });
  });

  test('now gives the payments that version 1 left out', async () => {
    const { importSheet } = await upgradeBooks();
    const plan = await importSheet('sales', [`${SALES[0]},Paid`, `${SALES[1]},250`]);
    expect(plan.totals).toEqual({ payment: { count: 1, amount: 250_00 } });
  });

  test('offers to replace a bill that version 1 misread', async () => {
    const { importSheet } = await upgradeBooks();
    expect(listQuestionCodes(await importSheet('sales', [`${SALES[0]},Ice`, `${SALES[1]},40`]))).toEqual(['changed']);
  });

  test('can be undone', async () => {
    const { books, getBalances } = await upgradeBooks();
    expect(await books.read(listImports)).toMatchObject([
      { recordCounts: { payment: 1 } },
      { recordCounts: { sale: 1 } },
    ]);
    await books.write(undoImport, { importId: 1, reason: 'Wrong file' });
    expect(await getBalances()).toMatchObject({ 'Tara Hotel': -700 });
    expect(await books.read(checkBooks)).toEqual([]);
  });
});

describe('a column mapping that version 1 remembered', () => {
  const statement = buildMappingStatement('payments:date,party,zorvu', { date: 0, customer: 1, amount: 2 });

  test('still applies', async () => {
    const { books } = await upgradeBooks(statement);
    const layout = await suggestSheet('payments', ['Date,Party,Zorvu', '2026-04-01,Ravi,500']);
    expect((await books.read(applySavedMapping, layout)).fields).toEqual(['date', 'customer', 'paid']);
  });

  test('is among the tables that a backup holds', async () => {
    expect((await readBusinessTables((await upgradeBooks(statement)).books)).columnMapping).toContainEqual(
      expect.objectContaining({ headerKey: 'date,party,zorvu' }),
    );
  });

  test('does not repeat a misreading', async () => {
    const { books } = await upgradeBooks(
      buildMappingStatement('sales:date,party,boxes,grosswt,less,netkg,rate', {
        date: 0,
        customer: 1,
        quantity: 2,
        discount: 4,
        rate: 6,
      }),
    );
    const layout = await suggestSheet('sales', [
      'Date,Party,Boxes,Gross Wt,Less,Net Kg,Rate',
      '2026-04-01,Ravi,3,63,3,60,100',
    ]);
    expect((await books.read(applySavedMapping, layout)).mapping).toMatchObject({ tare: 4, quantity: 5 });
  });
});
