import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import type { Books } from '../src/books/books';
import { getBusiness } from '../src/books/business/business';
import type { IsoDate } from '../src/domain/date';
import { chooseLayout, type SheetSuggestion, suggestSheets } from '../src/importing/columns/choose-layout';
import { isLayoutComplete, listMissingFields } from '../src/importing/columns/suggest-layout';
import { commitImport } from '../src/importing/commit-import';
import { describeFileProblem, FileError } from '../src/importing/file/file-error';
import {
  createTooLargeError,
  DEFAULT_LIMITS,
  getMaxFileBytes,
  type ImportLimits,
  STATEMENT_LIMITS,
} from '../src/importing/file/limits';
import { readSheets } from '../src/importing/file/read-file';
import type { SheetType } from '../src/importing/headers/headers';
import type { ImportPlan } from '../src/importing/plan/plan-import';
import { suggestOptions } from '../src/importing/records/options';
import { readRecords } from '../src/importing/records/read-records';
import type { Sheet } from '../src/importing/sheet';
import type { Layout } from '../src/importing/table/layout';
import { listLayoutProblems } from '../src/importing/wording/problems';
import { createEnglishTranslator } from '../src/text/translator';
import { applyStatement, type StatementResult } from './apply-statement';

const t = createEnglishTranslator();

export interface SheetFile {
  sheetType: SheetType;
  path: string;
}

export type FileResult = { plan: ImportPlan; omittedSheets: SheetSuggestion[] } | StatementResult;

export interface ImportFilesOptions {
  limits?: ImportLimits;
  /** The date of opening balances whose sheet gives none. Defaults to today. */
  balanceDate?: IsoDate;
  /** Results are passed on and not kept, so that only one file's rows are in memory at a time. */
  onResult?: (file: SheetFile, result: FileResult) => void;
}

/** A file that the wizard would refuse. `message` is the wizard's, after the file name. */
export class RefusedFileError extends Error {
  constructor(path: string, message: string) {
    super(`${basename(path)}: ${message}`);
  }
}

function loadSheets(path: string, limits: ImportLimits): Promise<Sheet[]> {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats || stats.isDirectory()) throw new RefusedFileError(path, 'There is no such file.');
  if (stats.size > getMaxFileBytes(limits)) throw createTooLargeError(limits, path);
  return readSheets({ fileName: basename(path), bytes: readFileSync(path) }, { limits });
}

function requireColumns(path: string, layout: Layout): void {
  if (listMissingFields(layout).length > 0) throw new RefusedFileError(path, listLayoutProblems(t, layout).join(' '));
}

async function importFile(
  books: Books,
  { sheetType, path }: SheetFile,
  options: ImportFilesOptions,
): Promise<FileResult> {
  const sheets = await loadSheets(path, options.limits ?? (sheetType === 'bank' ? STATEMENT_LIMITS : DEFAULT_LIMITS));
  const { business, today } = await books.read(async (context) => ({
    business: await getBusiness(context),
    today: context.today,
  }));
  if (sheetType === 'bank') {
    const layout = chooseLayout(sheets, [sheetType]);
    requireColumns(path, layout);
    return applyStatement(books, layout, { business, today, options: suggestOptions(layout, business, today) });
  }

  const suggestions = await suggestSheets(sheets, { statedType: sheetType });
  const isReadable = ({ layout, exclusion }: SheetSuggestion): boolean =>
    exclusion === null && isLayoutComplete(layout);
  const layouts = suggestions.filter(isReadable).map(({ layout }) => layout);
  const stated = suggestions.find(({ layout }) => layout.sheetType === sheetType);
  if (stated && layouts.length === 0) requireColumns(path, stated.layout);

  const readings = await readRecords(layouts, { business, today, ...options });
  const plan = await books.write(commitImport, { fileName: basename(path), readings, answers: {} });
  return { plan, omittedSheets: suggestions.filter((suggestion) => !isReadable(suggestion)) };
}

/** Imports `files` in order into onboarded books, taking every suggestion of the wizard and answering no question. */
export async function importFiles(
  books: Books,
  files: readonly SheetFile[],
  options: ImportFilesOptions = {},
): Promise<void> {
  for (const file of files) {
    const result = await importFile(books, file, options).catch((error: unknown) => {
      throw error instanceof FileError ? new RefusedFileError(file.path, describeFileProblem(t, error.problem)) : error;
    });
    options.onResult?.(file, result);
  }
}
