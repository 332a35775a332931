import { getBusiness } from '../../src/books/business/business';
import { checkBooks } from '../../src/books/check/check-books';
import type { ImportType } from '../../src/books/import-tables';
import { chooseLayout, suggestSheets } from '../../src/importing/columns/choose-layout';
import { commitImport } from '../../src/importing/commit-import';
import { readSheets } from '../../src/importing/file/read-file';
import type { SheetType } from '../../src/importing/headers/headers';
import { type ImportPlan, planImport } from '../../src/importing/plan/plan-import';
import type { Answer } from '../../src/importing/plan/questions';
import { type ReadOptions, suggestOptions } from '../../src/importing/records/options';
import { readRecords } from '../../src/importing/records/read-records';
import type { Layout } from '../../src/importing/table/layout';
import { describeSheetError } from '../../src/importing/wording/notices';
import { listLayoutProblems } from '../../src/importing/wording/problems';
import { createTestBooks, TODAY } from '../support/test-books';
import { t } from '../support/translator';
import { buildFile, type Content } from './files';

export function listErrors(plan: ImportPlan) {
  return plan.errors
    .map((error) => describeSheetError(t, plan, error))
    .map(({ title, message }) => `${title}: ${message}`);
}

export function listQuestionCodes({ questions }: ImportPlan) {
  return questions.map(({ detail }) => detail.code);
}

export async function suggestSheet<Type extends SheetType>(sheetType: Type, content: Content) {
  return chooseLayout(await readSheets(buildFile(content)), [sheetType]);
}

type ImportOptions = Partial<ReadOptions> & { answer?: Answer; fileName?: string };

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
  async function importLayouts(
    layouts: Layout<ImportType>[],
    { answer, fileName = 'sheet.csv', ...changes }: ImportOptions = {},
  ) {
    expect(layouts.flatMap((layout) => listLayoutProblems(t, layout))).toEqual([]);
    const readings = await readRecords(layouts, { business: await books.read(getBusiness), today: TODAY, changes });
    const { questions } = await books.read(planImport, { fileName, readings, answers: {} });
    const answers = answer === undefined ? {} : Object.fromEntries(questions.map(({ key }) => [key, answer]));
    const plan = await books.write(commitImport, { fileName, readings, answers });
    expect(await books.read(checkBooks)).toEqual([]);
    return plan;
  }

  async function importSheet(sheetType: ImportType, content: Content, options?: ImportOptions) {
    return importLayouts([await suggestSheet(sheetType, content)], options);
  }

  /** Imports every sheet that the wizard would suggest. */
  async function importFile(content: Content, options?: ImportOptions) {
    const suggestions = await suggestSheets(await readSheets(buildFile(content)));
    return importLayouts(
      suggestions.flatMap(({ layout, exclusion }) => (exclusion === null ? layout : [])),
      options,
    );
  }

  /** In rupees, by customer name. */
  async function getBalances() {
    const customers = await driver.query<{ name: string; balance: number }>('SELECT name, balance FROM customer');
    return Object.fromEntries(customers.map(({ name, balance }) => [name, balance / 100]));
  }

  const listRows = (table: string) => driver.query(`SELECT * FROM ${table}`);
  return { ...testBooks, prepareSheet, importLayouts, importSheet, importFile, getBalances, listRows };
}

export type ImportBooks = Awaited<ReturnType<typeof createImportBooks>>;
