import { posix } from 'node:path';
import * as XLSX from '@e965/xlsx';
import { strFromU8, unzipSync } from 'fflate';
import { TEXT_FORMAT } from '../../src/lib/xlsx/workbook';
import { writeWorkbook } from '../../src/lib/xlsx/write-workbook';

const LONG_ROWS = Array.from({ length: 5000 }, (_, index) => [`மீன் 🐟 ${index}`, index / 100]);

function createWorkbook(cellRows) {
  const rows = cellRows.map((cells) => ({ cells }));
  return { sheets: [{ name: 'A&B', columnWidths: [10], rowCount: rows.length, rows }] };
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
