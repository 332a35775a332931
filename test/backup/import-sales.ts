import type { Books } from '../../src/books/books';
import { getBusiness } from '../../src/books/business/business';
import { chooseLayout } from '../../src/importing/columns/choose-layout';
import { commitImport } from '../../src/importing/commit-import';
import { readSheets } from '../../src/importing/file/read-file';
import { readRecords } from '../../src/importing/records/read-records';
import { encodeText } from '../../src/lib/bytes';

/** Imports `csv` as a sheet of sales, with the suggested layout and options. */
export async function importSales(books: Books, csv: string, today: string) {
  const fileName = 'sales.csv';
  const layout = chooseLayout(await readSheets({ fileName, bytes: encodeText(csv) }), ['sales']);
  const business = await books.read(getBusiness);
  const readings = await readRecords([layout], { business, today });
  await books.write(commitImport, { fileName, readings, answers: {} });
}
