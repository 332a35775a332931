import type { Books } from '../../src/books/books';
import { getBusiness } from '../../src/books/business/business';
import { chooseLayout } from '../../src/importing/columns/choose-layout';
import { commitImport } from '../../src/importing/commit-import';
import { readSheets } from '../../src/importing/file/read-file';
import { planImport } from '../../src/importing/plan/plan-import';
import type { Answers } from '../../src/importing/plan/questions';
import { readRecords } from '../../src/importing/records/read-records';
import { encodeText } from '../../src/lib/bytes';

/** Imports `csv` as a sheet of sales, whose rows are all new. */
export async function importSales(books: Books, csv: string, today: string) {
  const fileName = 'sales.csv';
  const layout = chooseLayout(await readSheets({ fileName, bytes: encodeText(csv) }), ['sales']);
  const business = await books.read(getBusiness);
  const readings = await readRecords([layout], { business, today });
  const { questions } = await books.read(planImport, { fileName, readings, answers: {} });
  const answers: Answers = Object.fromEntries(
    questions.map(({ key, choices }) => [key, choices.includes('keepBoth') ? 'keepBoth' : 'keep']),
  );
  await books.write(commitImport, { fileName, readings, answers });
}
