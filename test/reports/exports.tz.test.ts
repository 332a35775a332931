import { SSF } from '@e965/xlsx';
import { strFromU8, unzipSync } from 'fflate';
import { saveLogo } from '../../src/books/business/logo';
import { getCurrency } from '../../src/domain/currency';
import { REPORT_BUILDERS } from '../../src/reports/catalog';
import { buildAccountsWorkbook } from '../../src/reports/documents/accounts-workbook';
import { buildStatement } from '../../src/reports/documents/statement';
import { preparePdf } from '../../src/reports/export-report';
import { listFigures } from '../../src/reports/figures';
import { formatCell } from '../../src/reports/format-cell';
import { ROW_LIMITS } from '../../src/reports/row-limits';
import { convertCell } from '../../src/reports/workbook/sheet-cells';
import { createTestBooks, TODAY } from '../support/test-books';
import { t } from '../support/translator';
import {
  exportWorkbook,
  listTableLines,
  parseWorkbook,
  readCell,
  readFigures,
  readHtmlRows,
  readSheetRows,
} from './read-report';
import { addFullBooks, APRIL, BOTH_MONTHS, insertExpenses, LOGO } from './report-books';

const INR = getCurrency('INR');
const HEADER_ROW_INDEX = 4;
const FIRST_CUSTOMER_ID = 1;
const BUILDERS = Object.entries({
  ...REPORT_BUILDERS,
  statement: (context, t, range) => buildStatement(context, t, FIRST_CUSTOMER_ID, range),
});

async function exportFirstSheet(books, buildReport, ...args) {
  const workbook = parseWorkbook((await exportWorkbook(books, buildReport, ...args)).bytes);
  return workbook.Sheets[workbook.SheetNames[0]];
}

describe.each([
  ['empty', (testBooks) => testBooks.addCustomer()],
  ['full', addFullBooks],
])('with %s books', (_, seedBooks) => {
  let books;
  beforeAll(async () => {
    const testBooks = await createTestBooks();
    await seedBooks(testBooks);
    books = testBooks.books;
  });

  test.each(BUILDERS)('the PDF of %s holds every cell and figure', async (_, buildReport) => {
    const report = await books.read(buildReport, t, BOTH_MONTHS);
    const { html } = await preparePdf(books, t, buildReport, BOTH_MONTHS);
    const [table] = report.tables;
    expect(readHtmlRows(html).filter((row) => row.length === table.columns.length)).toEqual([
      table.columns.map((column) => column.label),
      ...listTableLines(table).map((cells) =>
        cells.map((cell) => (cell ? formatCell(t, cell, INR, 'documentTable') : '')),
      ),
    ]);
    const text = html.replace(/(<[^>]+>)+/g, '|');
    for (const { label, cell } of listFigures(report))
      expect(text).toContain(`|${label}|${formatCell(t, cell, INR, 'document')}|`);
  });

  test.each(BUILDERS)('the workbook of %s holds every cell and figure', async (_, buildReport) => {
    const report = await books.read(buildReport, t, BOTH_MONTHS);
    const [table] = report.tables;
    const lines = listTableLines(table).map((cells) => cells.map(readCell));
    const sheet = await exportFirstSheet(books, buildReport, BOTH_MONTHS);
    const [header, ...rows] = readSheetRows(sheet, table.columns.length).slice(HEADER_ROW_INDEX);
    expect(header).toEqual(table.columns.map((column) => column.label));
    expect(rows.slice(0, lines.length)).toEqual(lines);
    expect(rows.slice(lines.length + 1).map((row) => [row[0], row.at(-1)])).toEqual(
      Object.entries(readFigures(report)),
    );
  });
});

describe.each([
  ['<b>A&B</b>', '&lt;b&gt;A&amp;B&lt;/b&gt;', 'b A B b'],
  ['=1+1', '=1+1', '1 1'],
  ['M/s Ravi', 'M/s Ravi', 'M s Ravi'],
  ['கொடி மீன் கடை', 'கொடி மீன் கடை', 'கொடி மீன் கடை'],
  ['../[x]\u202e#%', '../[x]\u202e#%', 'x'],
])('a customer named %s', (name, expectedHtml, expectedFileName) => {
  async function createBooks() {
    const { books, addCustomer, addSale } = await createTestBooks();
    await addSale(await addCustomer(name), TODAY, 500);
    return books;
  }

  test('is text in a PDF', async () => {
    const books = await createBooks();
    expect((await preparePdf(books, t, buildStatement, FIRST_CUSTOMER_ID)).html).toContain(
      `<strong>${expectedHtml}</strong>`,
    );
    expect(readHtmlRows((await preparePdf(books, t, REPORT_BUILDERS.balances, APRIL)).html)[1][0]).toBe(expectedHtml);
  });

  test('is text in a workbook', async () => {
    const sheet = await exportFirstSheet(await createBooks(), REPORT_BUILDERS.balances, APRIL);
    const { t: type, v: value, f: formula } = sheet['!data'][HEADER_ROW_INDEX + 1][0];
    expect({ type, value, formula }).toEqual({ type: 's', value: name, formula: undefined });
  });

  test('gets safe file and sheet names', async () => {
    const { fileName, bytes } = await exportWorkbook(await createBooks(), buildStatement, FIRST_CUSTOMER_ID);
    expect(fileName).toBe(`Statement ${expectedFileName} 1 Apr 2026 to 10 Apr 2026.xlsx`);
    expect(parseWorkbook(bytes).SheetNames).toEqual(['Statement']);
  });
});

test('the longest name gives a file name within 255 bytes', async () => {
  const { books, addCustomer } = await createTestBooks();
  const { fileName } = await exportWorkbook(books, buildStatement, await addCustomer('🐟'.repeat(60)));
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

describe('a workbook', () => {
  async function createBrandedWorkbook() {
    const business = { address: '4 Jetty Road,\nKochi', phone: '9000012345', taxNumber: '32ABC' };
    const { books } = await createTestBooks({ business });
    await books.write(saveLogo, LOGO);
    return (await exportWorkbook(books, REPORT_BUILDERS.salesByDay, APRIL)).bytes;
  }

  test('starts with the business details', async () => {
    const rows = readSheetRows(parseWorkbook(await createBrandedWorkbook()).Sheets['Sales by day'], 1);
    expect(rows.slice(0, 2)).toEqual([
      ['Harbour Fresh Fish'],
      ['4 Jetty Road, Kochi · +91\u00a090000\u00a012345 · Tax number 32ABC'],
    ]);
  });

  test('embeds the logo', async () => {
    const images = unzipSync(await createBrandedWorkbook(), { filter: ({ name }) => name.endsWith('.png') });
    expect(Object.values(images).map((bytes) => Buffer.from(bytes).toString('base64'))).toEqual([LOGO.pngBase64]);
  });

  test('prints one page wide', async () => {
    const sheetXml = strFromU8(unzipSync(await createBrandedWorkbook())['xl/worksheets/sheet1.xml']);
    expect(sheetXml).toMatch(/fitToPage="1".*fitToHeight="0"/);
  });

  test('freezes the rows down to the header', async () => {
    const sheetXml = strFromU8(unzipSync(await createBrandedWorkbook())['xl/worksheets/sheet1.xml']);
    expect(sheetXml).toMatch(/<pane[^>]*ySplit="5"[^>]*state="frozen"/);
  });

  test.each([
    ['INR', 1_234_567.5, '12,34,567.50'],
    ['KWD', 123_456.75, '123,456.750'],
    ['JPY', 123_456_750, '123,456,750'],
  ])('writes 123456750 minor units of %s as the number %d', async (currencyCode, value, text) => {
    const { books, addCustomer, addSale } = await createTestBooks({ business: { currencyCode } });
    await addSale(await addCustomer(), TODAY, 1_234_567.5);
    const sheet = await exportFirstSheet(books, REPORT_BUILDERS.salesByDay, APRIL);
    expect(sheet['!data'][HEADER_ROW_INDEX + 1].at(-1)).toMatchObject({ t: 'n', v: value, w: text });
  });

  test.each([
    ['money', '-1,23,456.00'],
    ['balance', '1,23,456.00 advance'],
  ])('shows negative %s as %s', (kind, expected) => {
    const { value, format } = convertCell(t, { kind, value: -12_345_600 }, INR);
    expect(SSF.format(format, value)).toBe(expected);
  });
});

describe('row limits', () => {
  async function createBooksWithExpenses(expenseCount: number) {
    const testBooks = await createTestBooks();
    await insertExpenses(testBooks, expenseCount);
    return testBooks.books;
  }

  test('a PDF above its limit is refused', async () => {
    const books = await createBooksWithExpenses(ROW_LIMITS.pdf + 1);
    await expect(preparePdf(books, t, REPORT_BUILDERS.expenseRegister, APRIL)).rejects.toMatchObject({
      limitName: 'pdf',
    });
  });

  test('a workbook above the register limit is refused', async () => {
    const books = await createBooksWithExpenses(ROW_LIMITS.register + 1);
    await expect(exportWorkbook(books, buildAccountsWorkbook, APRIL)).rejects.toMatchObject({ limitName: 'register' });
  });
});
