import { getBusiness } from '../../src/books/business/business';
import { checkBooks } from '../../src/books/check/check-books';
import type { ImportType } from '../../src/books/import-tables';
import { commitImport } from '../../src/importing/commit-import';
import { readSheets } from '../../src/importing/file/read-file';
import type { SheetType } from '../../src/importing/headers/headers';
import { type ImportPlan, planImport } from '../../src/importing/plan/plan-import';
import type { Answer } from '../../src/importing/plan/questions';
import { type ReadOptions, suggestOptions } from '../../src/importing/records/options';
import { readRecords } from '../../src/importing/records/read-records';
import { chooseLayout } from '../../src/importing/table/choose-layout';
import { describeRowError } from '../../src/importing/wording/problems';
import { createTestBooks, TODAY } from '../support/test-books';
import { t } from '../support/translator';
import { buildFile, type Content } from './files';

export function listErrors({ errors, reading }: ImportPlan) {
  return errors
    .map((error) => describeRowError(t, error, reading.source))
    .map(({ title, message }) => `${title}: ${message}`);
}

export function listQuestionCodes({ questions }: ImportPlan) {
  return questions.map(({ detail }) => detail.code);
}

export async function createImportBooks(options?: Parameters<typeof createTestBooks>[0]) {
  const testBooks = await createTestBooks(options);
  const { books, driver } = testBooks;

  async function prepareSheet<Type extends SheetType>(
    sheetType: Type,
    content: Content,
    overrides?: Partial<ReadOptions>,
  ) {
    const layout = chooseLayout(await readSheets(buildFile(content)), [sheetType]);
    const business = await books.read(getBusiness);
    return {
      layout,
      settings: { business, today: TODAY, options: { ...suggestOptions(layout, business, TODAY), ...overrides } },
    };
  }

  /** Gives `answer` to every question of the preview, commits, and checks that the books are consistent. */
  async function importSheet(
    sheetType: ImportType,
    content: Content,
    { answer, ...overrides }: Partial<ReadOptions> & { answer?: Answer } = {},
  ) {
    const { layout, settings } = await prepareSheet(sheetType, content, overrides);
    const reading = await readRecords(layout, settings);
    const { questions } = await books.read(planImport, reading, {});
    const answers = answer === undefined ? {} : Object.fromEntries(questions.map(({ key }) => [key, answer]));
    const plan = await books.write(commitImport, { fileName: 'sheet.csv', reading, answers });
    expect(await books.read(checkBooks)).toEqual([]);
    return plan;
  }

  /** In rupees, by customer name. */
  async function getBalances() {
    const customers = await driver.query<{ name: string; balance: number }>('SELECT name, balance FROM customer');
    return Object.fromEntries(customers.map(({ name, balance }) => [name, balance / 100]));
  }

  const listRows = (table: string) => driver.query(`SELECT * FROM ${table}`);
  return { ...testBooks, prepareSheet, importSheet, getBalances, listRows };
}

export type ImportBooks = Awaited<ReturnType<typeof createImportBooks>>;
