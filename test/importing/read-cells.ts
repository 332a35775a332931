import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readSheets } from '../../src/importing/file/read-file';
import { buildFile, type Content } from './files';

export async function readCells(content: Content) {
  const [sheet] = await readSheets(buildFile(content));
  return sheet.rows.map((row) => row.cells);
}

export function replaceInSheetXml(workbook: Uint8Array, pattern: RegExp | string, replacement: string) {
  const parts = unzipSync(workbook);
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [path]: strToU8(strFromU8(parts[path]).replace(pattern, replacement)) }, { level: 0 });
}
