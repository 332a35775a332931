import { posix } from 'node:path';
import * as XLSX from '@e965/xlsx';
import { strFromU8, unzipSync } from 'fflate';
import { TEXT_FORMAT } from '../../src/lib/xlsx/workbook';
import { writeWorkbook } from '../../src/lib/xlsx/write-workbook';

const LONG_ROWS = Array.from({ length: 5000 }, (_, index) => [`மீன் 🐟 ${index}`, index / 100]);

function createWorkbook(cellRows) {
  const rows = cellRows.map((cells) => ({ cells }));
  return { sheets: [{ name: 'A&B', columnWidths: cellRows[0].map(() => 10), rowCount: rows.length, rows }] };
}

function createLongWorkbook() {
  return createWorkbook(LONG_ROWS.map((values) => values.map((value) => ({ value }))));
}

async function writeAndReadSheet(workbook) {
  return XLSX.read(await writeWorkbook(workbook), { cellNF: true, sheetStubs: true }).Sheets['A&B'];
}

test.each([' padded ', 'two\nlines', '<a b="c">&amp;', '004417', '_x0041_'])('the text %j is kept', async (value) => {
  expect((await writeAndReadSheet(createWorkbook([[{ value }]]))).A1).toMatchObject({ t: 's', v: value });
});

test('characters that XML cannot hold are dropped', async () => {
  expect((await writeAndReadSheet(createWorkbook([[{ value: 'a\u0000\u000b\uffffb' }]]))).A1.v).toBe('ab');
});

test('the column after Z is AA', async () => {
  const sheet = await writeAndReadSheet(createWorkbook([[...Array(25).fill(null), { value: 25 }, { value: 26 }]]));
  expect([sheet.Z1.v, sheet.AA1.v]).toEqual([25, 26]);
});

test('cells keep their columns across gaps', async () => {
  const sheet = await writeAndReadSheet(createWorkbook([[{ value: 1 }, null, { value: 3 }, {}, { value: 5 }]]));
  expect([sheet.A1.v, sheet.C1.v, sheet.E1.v]).toEqual([1, 3, 5]);
});

test('a sheet states its dimension', async () => {
  const files = unzipSync(await writeWorkbook(createLongWorkbook()));
  expect(strFromU8(files['xl/worksheets/sheet1.xml'])).toContain('</sheetPr><dimension ref="A1:B5000"/>');
});

test('a row with more cells than the sheet has columns is rejected', async () => {
  await expect(writeWorkbook(createWorkbook([[{}], [{}, {}]]))).rejects.toThrow('exceeds the dimension A1:A2');
});

test('cell formats are based on the style Normal', async () => {
  const styles = strFromU8(unzipSync(await writeWorkbook(createWorkbook([[{}]])))['xl/styles.xml']);
  expect(styles).toMatch(
    /<\/cellStyleXfs><cellXfs .* xfId="0".*<\/cellXfs><cellStyles count="1"><cellStyle name="Normal"/,
  );
});

test('each central directory entry has the version, flags, method and time of its local header', async () => {
  const archive = Buffer.from(await writeWorkbook(createLongWorkbook()));
  let offset = archive.readUInt32LE(archive.length - 6);
  for (const path of Object.keys(unzipSync(archive))) {
    const localOffset = archive.readUInt32LE(offset + 42);
    expect(archive.toString('utf8', offset + 46, offset + 46 + path.length)).toBe(path);
    expect(archive.toString('hex', offset + 6, offset + 16)).toBe(
      archive.toString('hex', localOffset + 4, localOffset + 14),
    );
    offset += 46 + path.length;
  }
  expect(offset).toBe(archive.length - 22);
});

test('a cell without a value keeps its format', async () => {
  expect((await writeAndReadSheet(createWorkbook([[{ format: TEXT_FORMAT }]]))).A1).toMatchObject({ t: 'z', z: '@' });
});

test('every relationship points to a file in the archive', async () => {
  const image = { pngBytes: new Uint8Array(1), width: 1, height: 1 };
  const files = unzipSync(await writeWorkbook({ ...createWorkbook([[]]), image }));
  const targets = Object.entries(files).flatMap(([path, bytes]) =>
    [...strFromU8(bytes).matchAll(/Target="(.*?)"/g)].map(([, target]) => posix.join(path, '../..', target)),
  );
  const partPaths = Object.keys(files).filter((path) => path.startsWith('xl/') && !path.endsWith('.rels'));
  expect(targets.sort()).toEqual(partPaths.sort());
});

test('a sheet of many chunks keeps every row', async () => {
  expect(XLSX.utils.sheet_to_json(await writeAndReadSheet(createLongWorkbook()), { header: 1 })).toEqual(LONG_ROWS);
});

test('progress rises from 0 to 1 in small steps', async () => {
  const fractions = [0];
  await writeWorkbook(createLongWorkbook(), async (fraction) => void fractions.push(fraction));
  const steps = fractions.map((fraction, index) => (fractions[index + 1] ?? 1) - fraction);
  expect(Math.min(...steps)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...steps)).toBeLessThan(0.2);
});
