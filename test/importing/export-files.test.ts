import { IMPORT_TYPES } from '../../src/books/import-tables';
import { buildSkippedRowsFile, buildTemplateFile } from '../../src/importing/export-files';
import { readSheets } from '../../src/importing/file/read-file';
import { listSkippedRows, listTableNotices } from '../../src/importing/wording/notices';
import { t } from '../support/translator';
import { buildWorkbook } from './files';
import { createImportBooks } from './support';

test.each(IMPORT_TYPES)('every column and example row of the %s template is imported', async (sheetType) => {
  const { importSheet } = await createImportBooks();
  const plan = await importSheet(sheetType, (await buildTemplateFile(t, sheetType)).bytes);
  expect(plan.accepted).not.toEqual([]);
  expect([...listSkippedRows(t, plan), ...listTableNotices(t, plan.reading.source)]).toEqual([]);
});

test('a mended file of skipped rows is read in the formats of the original', async () => {
  const { importSheet, listRows } = await createImportBooks();
  const plan = await importSheet('payments', [
    'Date;Customer;Amount;Note',
    '3/19/2026;Ravi;12,50;',
    '3/4/2026;Ravi;1.250;bounced',
  ]);
  const [sheet] = await readSheets(await buildSkippedRowsFile(t, plan));
  const mended = sheet.rows.map((row) => row.cells.map((cell) => (cell === 'bounced' ? '' : cell)));
  await importSheet('payments', buildWorkbook({ Sheet: mended }));
  expect((await listRows('entry'))[1]).toMatchObject({ date: '2026-03-04', amount: -125000 });
});

test('a formula-like name stays text in the file of skipped rows', async () => {
  const { importSheet } = await createImportBooks();
  const [sheet] = await readSheets(
    await buildSkippedRowsFile(t, await importSheet('customers', ['Name,Phone', '=1+1,12'])),
  );
  expect(sheet.rows[1].cells).toEqual(['Row 2, Phone: “12” is not a phone number.', '=1+1', '12']);
});
