import { utils } from '@e965/xlsx';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { FileError } from '../../src/importing/file/file-error';
import { readSheets } from '../../src/importing/file/read-file';
import { buildFile, buildWorkbook } from './files';
import { readCells, replaceInSheetXml } from './read-cells';

async function expectSheetsOrRefusal(bytes: Uint8Array) {
  const outcome = await readSheets(buildFile(bytes)).catch((error) => error);
  expect(outcome instanceof FileError || Array.isArray(outcome)).toBe(true);
}

describe('workbooks', () => {
  test.each([
    ['xlsx', false, 44197],
    ['xlsx', true, 42735],
    ['xls', false, 44197],
    ['xls', true, 42735],
  ] as const)('a date in %s (1904 system: %s) is the day that it shows', async (bookType, date1904, serial) => {
    const workbook = buildWorkbook({ Sheet: [[{ t: 'n', v: serial, z: 'm/d/yy' }]] }, { bookType, date1904 });
    expect(await readCells(workbook)).toEqual([['2021-01-01']]);
  });

  test.each([
    ['zero padding', { t: 'n', v: 4417, z: '000000' }, '004417'],
    ['Cr in the number format', { t: 'n', v: 600, z: '0.00" Cr"' }, '600 Cr'],
    ['a currency symbol in the number format', { t: 'n', v: 600, z: '"Rs." 0.00' }, 600],
    ['an error', { t: 'e', v: 0x17 }, '#REF!'],
  ])('a cell with %s keeps its meaning', async (_, cell, expected) => {
    expect(await readCells(buildWorkbook({ Sheet: [[cell]] }))).toEqual([[expected]]);
  });

  test('the range that a sheet declares is ignored', async () => {
    const workbook = replaceInSheetXml(
      buildWorkbook({ Sheet: [['Name']] }),
      /dimension ref="\w+"/,
      'dimension ref="A1:XFD1048576"',
    );
    expect(await readCells(workbook)).toEqual([['Name']]);
  });

  test('a hyperlink over the whole sheet creates no cells', async () => {
    const hyperlinks = '</sheetData><hyperlinks><hyperlink ref="A1:XFD1048576" location="A1"/></hyperlinks>';
    expect(
      await readCells(replaceInSheetXml(buildWorkbook({ Sheet: [['Name']] }), '</sheetData>', hyperlinks)),
    ).toEqual([['Name']]);
  });

  test('a table away from A1 keeps its row numbers', async () => {
    const workbook = buildWorkbook({ Sheet: utils.sheet_add_aoa({}, [['Name']], { origin: 'B7' }) });
    const [sheet] = await readSheets(buildFile(workbook));
    expect(sheet.rows).toEqual([{ rowNumber: 7, cells: ['', 'Name'] }]);
  });

  test('an HTML table saved as .xls keeps its cells as text', async () => {
    const html = '<html><body><table><tr><td>03/04/2026</td><td>004417</td></tr></table></body></html>';
    expect(await readCells([html])).toEqual([['03/04/2026', '004417']]);
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', [''], { code: 'empty' }],
    ['Windows-1252 text', Uint8Array.of(0x52, 0xe9, 0x2c), { code: 'notUtf8' }],
    ['UTF-16 text', Uint8Array.of(0xff, 0xfe, 0x52, 0x00), { code: 'notUtf8' }],
    ['a PDF', ['%PDF-1.7'], { code: 'notSpreadsheet' }],
    ['a Word document', zipSync({ 'word/document.xml': strToU8('<w/>') }), { code: 'notSpreadsheet' }],
    ['a quote that is never closed', ['Name', 'Ravi', '"Tara', 'Usha'], { code: 'unbalancedQuote', rowNumber: 3 }],
  ])('%s is refused with its cause', async (_, content, problem) => {
    await expect(readCells(content)).rejects.toMatchObject({ problem });
  });

  test('random bytes give sheets or a refusal', async () => {
    const signatures = fc.constantFrom([], [0x50, 0x4b, 3, 4], [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1]);
    const bodies = fc.oneof(
      fc.uint8Array({ maxLength: 2000, size: 'max' }),
      fc.uint8Array({ max: 127, size: 'medium' }),
    );
    await fc.assert(
      fc.asyncProperty(signatures, bodies, (signature, body) =>
        expectSheetsOrRefusal(Uint8Array.of(...signature, ...body)),
      ),
      { seed: 5, numRuns: 300 },
    );
  });

  test('an .xls whose directory has a cycle is refused', async () => {
    const workbook = buildWorkbook({ Sheet: [['Name']] }, { bookType: 'xls' });
    const view = new DataView(workbook.buffer);
    const secondEntryOffset = (view.getInt32(48, true) + 1) * 512 + 128;
    view.setInt32(secondEntryOffset + 68, 1, true);
    await expect(readCells(workbook)).rejects.toMatchObject({ problem: { code: 'notSpreadsheet' } });
  });

  test.each(['xlsx', 'xls'] as const)('a damaged %s gives sheets or a refusal', async (bookType) => {
    const workbook = buildWorkbook({ Sheet: [['Name'], ['Ravi']] }, { bookType });
    await fc.assert(
      fc.asyncProperty(fc.nat(workbook.length - 1), fc.nat(255), (index, byte) =>
        expectSheetsOrRefusal(workbook.with(index, byte)),
      ),
      { seed: 5, numRuns: 100 },
    );
  });
});
