import { IMPORT_TYPES } from '../../src/books/import-tables';
import { APP_LANGUAGES } from '../../src/domain/languages';
import { suggestSheets } from '../../src/importing/columns/choose-layout';
import { chooseField } from '../../src/importing/columns/suggest-layout';
import { buildSkippedRowsFile, buildTemplateFile, getMendableRows } from '../../src/importing/export-files';
import { readSheets } from '../../src/importing/file/read-file';
import type { Cell } from '../../src/importing/sheet';
import { listSkippedRows, listTableNotices } from '../../src/importing/wording/notices';
import type { IncomingFile } from '../../src/ports/files';
import { createTranslatorSource } from '../../src/text/languages';
import type { Sheet } from '../../src/ui/sheet';
import { t } from '../support/translator';
import { buildWorkbook } from './files';
import { createImportBooks, suggestSheet } from './support';

const getTranslator = createTranslatorSource();
const LANGUAGES = APP_LANGUAGES.map((language) => [language, getTranslator(language)] as const);

/** Returns a copy of a workbook with one value replaced wherever it stands. */
async function mendFile(file: IncomingFile, wrong: Cell, right: Cell) {
  const sheets = await readSheets(file);
  const mendRows = ({ rows }: Sheet) => rows.map(({ cells }) => cells.map((cell) => (cell === wrong ? right : cell)));
  return buildWorkbook(Object.fromEntries(sheets.map((sheet) => [sheet.name, mendRows(sheet)])));
}

describe.each(LANGUAGES)('a template in %s', (_, translator) => {
  test.each(IMPORT_TYPES)('has every column and example row of %s imported', async (sheetType) => {
    const { importLayouts } = await createImportBooks();
    const [, example] = await suggestSheets(await readSheets(await buildTemplateFile(translator, sheetType)));
    const plan = await importLayouts([example.layout]);
    expect(plan.readings).toMatchObject([{ sheetType }]);
    expect(plan.accepted).not.toEqual([]);
    expect([...listSkippedRows(t, plan), ...listTableNotices(t, plan.readings[0].source)]).toEqual([]);
  });

  test('offers no sheet while it is unfilled', async () => {
    const suggestions = await suggestSheets(await readSheets(await buildTemplateFile(translator, 'sales')));
    expect(suggestions.map(({ exclusion }) => exclusion)).toEqual(['unusable', 'example']);
  });
});

test('a template of version 1, which has no tags, leaves out its examples', async () => {
  const { importFile, getBalances } = await createImportBooks();
  const header = ['Name', 'Opening balance'];
  await importFile(buildWorkbook({ Customers: [header, ['Ravi', 5]], Example: [header, ['Tara Hotel', 600]] }));
  expect(await getBalances()).toEqual({ Ravi: 5 });
});

describe('a mended file of skipped rows', () => {
  test.each(LANGUAGES)('in %s is read in the formats of the original', async (_, translator) => {
    const { importSheet, importFile, listRows } = await createImportBooks();
    const plan = await importSheet('payments', [
      'Date;Customer;Amount;Note',
      '3/19/2026;Ravi;12,50;',
      '3/4/2026;Ravi;1.250;bounced',
    ]);
    await importFile(await mendFile(await buildSkippedRowsFile(translator, plan), 'bounced', ''));
    expect((await listRows('entry'))[1]).toMatchObject({ date: '2026-03-04', amount: -125000 });
  });

  test('is read with the columns that the owner chose for the original', async () => {
    const { importLayouts, importFile, getBalances } = await createImportBooks();
    const layout = await suggestSheet('payments', [
      'Date,Party,Amount,Zorvu',
      '5/3/26,Tara,70,30',
      '35/3/26,Ravi,9000,2000',
    ]);
    const plan = await importLayouts([chooseField(chooseField(layout, 3, 'paid'), 2, 'ignored')]);
    await importFile(await mendFile(await buildSkippedRowsFile(t, plan), '35/3/26', '2026-03-05'));
    expect(await getBalances()).toEqual({ Tara: -30, Ravi: -2000 });
  });

  test("names the customer of a ledger, which the original's title did", async () => {
    const { importSheet, importFile, getBalances } = await createImportBooks();
    const plan = await importSheet('sales', [
      'Ledger: Ravi',
      'Date,Debit,Credit,Balance',
      '5/3/26,900,,900',
      '35/3/26,,400,500',
      '15/3/26,50,,550',
    ]);
    await importFile(await mendFile(await buildSkippedRowsFile(t, plan), '35/3/26', '2026-03-06'));
    expect(await getBalances()).toEqual({ Ravi: 550 });
  });

  describe('whose row is the twin of an imported one', () => {
    const buildLines = (method: string) => [
      'Date,Party,Amount,Mode',
      '5 Mar 26,Ravi,500,Cash',
      `5 Mar 26,Ravi,500,${method}`,
    ];

    async function importMended() {
      const testBooks = await createImportBooks();
      const mended = await mendFile(
        await buildSkippedRowsFile(t, await testBooks.importSheet('payments', buildLines('Csah'))),
        'Csah',
        'Cash',
      );
      await testBooks.importFile(mended);
      return { ...testBooks, mended };
    }

    test('adds it', async () => {
      expect(await (await importMended()).getBalances()).toEqual({ Ravi: -1000 });
    });

    test('adds nothing a second time, nor does the mended original', async () => {
      const { importFile, importSheet, getBalances, mended } = await importMended();
      await importFile(mended);
      await importSheet('payments', buildLines('Cash'));
      expect(await getBalances()).toEqual({ Ravi: -1000 });
    });
  });
});

test('a row that would correct an entry is not among the skipped rows to mend', async () => {
  const { importSheet } = await createImportBooks();
  await importSheet('sales', ['Date,Party,Amount', '5 Mar 26,Ravi,500']);
  expect(getMendableRows(t, await importSheet('sales', ['Date,Party,Amount', '5 Mar 26,Ravi,600'])).size).toBe(0);
});

test('a formula-like name stays text in the file of skipped rows', async () => {
  const { importSheet } = await createImportBooks();
  const [sheet] = await readSheets(
    await buildSkippedRowsFile(t, await importSheet('customers', ['Name,Phone', '=1+1,12'])),
  );
  expect(sheet.rows.at(-1).cells).toEqual(['Row 2, Phone: “12” is not a phone number.', '=1+1', '12']);
});
