import { zipSync } from 'fflate';
import { DEFAULT_BUSINESS } from '../../src/books/business/business';
import { chooseLayout } from '../../src/importing/columns/choose-layout';
import { DEFAULT_LIMITS, type ImportLimits } from '../../src/importing/file/limits';
import { readSheets } from '../../src/importing/file/read-file';
import { readRecords } from '../../src/importing/records/read-records';
import { TODAY } from '../support/test-books';
import { buildFile, buildWorkbook, type Content } from './files';
import { replaceInSheetXml } from './read-cells';

function readWithLimits(content: Content, limits: Partial<ImportLimits>) {
  return readSheets(buildFile(content), { limits: { ...DEFAULT_LIMITS, ...limits } });
}

test.each([
  ['maxCsvBytes', ['Name', 'Neela Fish Stall'], 'tooLarge'],
  ['maxXlsxBytes', buildWorkbook({ Sheet: [['Name']] }), 'tooLarge'],
  ['maxXlsBytes', buildWorkbook({ Sheet: [['Name']] }, { bookType: 'xls' }), 'tooLargeXls'],
  ['maxUnpackedBytes', buildWorkbook({ Sheet: [['Name']] }), 'tooLargeUnpacked'],
])('a file above %s is refused', async (limit, content, code) => {
  await expect(readWithLimits(content, { [limit]: 10 })).rejects.toMatchObject({ problem: { code, maxBytes: 10 } });
});

const ROWS = [['Name', 'Area', 'Balance'], ['Ravi', null, 500], ['Tara']];

describe.each<[string, Content]>([
  ['CSV', ['Name,Area,Balance,,', 'Ravi,,500,,', ',,,,', 'Tara,,,,']],
  ['xlsx', buildWorkbook({ First: ROWS.slice(0, 2), Second: ROWS.slice(2) })],
  ['xls', buildWorkbook({ First: ROWS.slice(0, 2), Second: ROWS.slice(2) }, { bookType: 'xls' })],
  ['HTML', ['<table>', ...ROWS.map((row) => `<tr><td>${row.join('</td><td>')}</td></tr>`), '</table>']],
])('a file of 3 rows and 7 cells as %s', (_, content) => {
  test('is read at the limits', async () => {
    const sheets = await readWithLimits(content, { maxRowCount: 3, maxCellCount: 7 });
    expect(sheets.flatMap((sheet) => sheet.rows)).toHaveLength(3);
  });

  test.each([
    [{ maxRowCount: 2 }, { code: 'tooManyRows', maxCount: 2 }],
    [{ maxCellCount: 6 }, { code: 'tooManyCells', maxCount: 6 }],
  ])('is refused under %j', async (limits, problem) => {
    await expect(readWithLimits(content, limits)).rejects.toMatchObject({ problem });
  });
});

test('an HTML table with thousands of merged cells is refused', async () => {
  const html = `<table>${'<tr><td colspan="2">Ravi</td></tr>'.repeat(2001)}</table>`;
  await expect(readWithLimits([html], {})).rejects.toMatchObject({ problem: { code: 'tooManyMerges' } });
});

test('a workbook whose shared text cannot be parsed in the heap is refused', async () => {
  const parts = { 'xl/workbook.xml': new Uint8Array(1), 'xl/sharedStrings.xml': new Uint8Array(17_000_000) };
  const reading = readWithLimits(zipSync(parts, { level: 0 }), { maxXlsxBytes: Infinity });
  await expect(reading).rejects.toMatchObject({ problem: { code: 'tooMuchText' } });
});

describe('an xlsx sheet that is parsed in three pieces', () => {
  const ROW_NUMBERS = Array.from({ length: 90 }, (_, index) => index + 1);
  const PADDING = ' '.repeat(50_000);
  const buildNumberedRow = (rowNumber: number) =>
    `<row r="${rowNumber}"><c r="A${rowNumber}"><v>${rowNumber}</v></c></row>`;

  function readLargeSheet(buildRow: (rowNumber: number) => string, tail = '') {
    const sheetData = `<sheetData>${ROW_NUMBERS.map(buildRow).join(PADDING)}</sheetData>${tail}`;
    const workbook = buildWorkbook({ Large: [['Name']], Small: [['Ravi']] }, { bookSST: true });
    return readSheets(buildFile(replaceInSheetXml(workbook, /<sheetData>.*<\/sheetData>/, sheetData)));
  }

  test.each([
    ['with', buildNumberedRow],
    ['without', (rowNumber: number) => `<row><c><v>${rowNumber}</v></c></row>`],
  ])('keeps each row once, %s addresses', async (_, buildRow) => {
    expect(await readLargeSheet(buildRow)).toMatchObject([
      { name: 'Large', rows: ROW_NUMBERS.map((rowNumber) => ({ rowNumber, cells: [rowNumber] })) },
      { name: 'Small', rows: [{ cells: ['Ravi'] }] },
    ]);
  });

  test('finds the shared string of each cell', async () => {
    const [large, small] = await readLargeSheet((rowNumber) => {
      const cells = `<c r="A${rowNumber}" t="s"/><c r="B${rowNumber}"><v>1</v></c>`;
      return `<row r="${rowNumber}">${cells}<c t="s" r="C${rowNumber}"><f>D1</f> <v>${rowNumber % 2}</v></c></row>`;
    });
    const expected = ROW_NUMBERS.map((rowNumber) => ['', 1, rowNumber % 2 === 0 ? 'Name' : 'Ravi']);
    expect([...large.rows, ...small.rows].map(({ cells }) => cells)).toEqual([...expected, ['Ravi']]);
  });

  test('applies a merged range across the pieces', async () => {
    const [sheet] = await readLargeSheet(buildNumberedRow, '<mergeCells><mergeCell ref="A1:A90"/></mergeCells>');
    expect(sheet.rows[89].mergedCells).toEqual({ 0: 1 });
  });

  test('is refused if its middle piece is damaged', async () => {
    const damagedRow = '<row r="45"><c r="A45" t="s"><v>999</v></c></row>';
    const reading = readLargeSheet((rowNumber) => (rowNumber === 45 ? damagedRow : buildNumberedRow(rowNumber)));
    await expect(reading).rejects.toMatchObject({ problem: { code: 'notSpreadsheet' } });
  });
});

test('a file that names too many customers is refused', async () => {
  const sheets = await readWithLimits(['Date,Party,Amount', '1/3/26,Ravi,5', '1/3/26,Tara,5', '1/3/26,Usha,5'], {});
  const settings = { business: DEFAULT_BUSINESS, today: TODAY, limits: { ...DEFAULT_LIMITS, maxCustomerCount: 2 } };
  await expect(readRecords([chooseLayout(sheets, ['sales'])], settings)).rejects.toMatchObject({
    problem: { code: 'tooManyCustomers', maxCount: 2 },
  });
});
