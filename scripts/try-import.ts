import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { openBooks } from '../src/books/books';
import { saveBusiness } from '../src/books/business/business';
import { getLocalDate, type IsoDate, isValidDate } from '../src/domain/date';
import type { SheetSuggestion } from '../src/importing/columns/choose-layout';
import type { SheetType } from '../src/importing/headers/headers';
import { isSkipping } from '../src/importing/plan/questions';
import type { Source } from '../src/importing/records/source';
import {
  countPlannedRecords,
  describeAssumption,
  describeDefault,
  listPlanChecks,
  listPlanNotices,
  listRecordCounts,
  listSkippedRows,
  listTableNotices,
} from '../src/importing/wording/notices';
import { describeRowError, listLayoutProblems, type RowMessage } from '../src/importing/wording/problems';
import { describeQuestion } from '../src/importing/wording/questions';
import { ENGLISH_CATALOG } from '../src/text/en/catalog';
import { createEnglishTranslator } from '../src/text/translator';
import { openNodeSqlite } from '../test/support/node-sqlite';
import { type CreditSummary, describeStatement, summarizeCredits } from './apply-statement';
import { type FileResult, importFiles, RefusedFileError, type SheetFile } from './import-files';
import { summarizeBooks } from './import-summary';

const t = createEnglishTranslator();

const USAGE = `Usage: npm run -s try-import -- [--as-of YYYY-MM-DD] TYPE=FILE ...
TYPE is one of: ${Object.keys(ENGLISH_CATALOG.sheetTypes).join(', ')}`;

function parseFileArgument(argument: string): SheetFile {
  const [, sheetType = '', path = ''] = /^(\w+)=(.+)$/.exec(argument) ?? [];
  if (!Object.hasOwn(ENGLISH_CATALOG.sheetTypes, sheetType)) throw new Error(`Expected TYPE=FILE, got "${argument}"`);
  // npm runs scripts in the project root, and passes the caller's directory as INIT_CWD.
  return { sheetType: sheetType as SheetType, path: resolve(process.env.INIT_CWD ?? '', path) };
}

function parseArguments(): { asOf: IsoDate; files: SheetFile[] } {
  try {
    const { values, positionals } = parseArgs({ allowPositionals: true, options: { 'as-of': { type: 'string' } } });
    const asOf = values['as-of'] ?? getLocalDate(Date.now());
    if (!isValidDate(asOf)) throw new Error(`--as-of must be a date as YYYY-MM-DD, got "${asOf}"`);
    if (positionals.length === 0) throw new Error('Expected at least one TYPE=FILE');
    return { asOf, files: positionals.map(parseFileArgument) };
  } catch (error) {
    console.error(`${(error as Error).message}\n${USAGE}`);
    process.exit(1);
  }
}

function formatMessages(prefix: string, messages: RowMessage[]): string[] {
  return messages.map(({ title, message }) => `${prefix}: ${title}: ${message}`);
}

function describeOptions(source: Source): RowMessage[] {
  return [
    ...source.assumptions.map((assumption) => describeAssumption(t, assumption, source)),
    ...[...source.usedDefaults].map((name) => describeDefault(t, name, source.options)),
  ];
}

function describeOmittedSheet({ layout, exclusion }: SheetSuggestion): RowMessage {
  const message = exclusion === null ? listLayoutProblems(t, layout).join(' ') : t(`importing.exclusions.${exclusion}`);
  return { title: `Sheet “${layout.sheet.name}”`, message };
}

function describeResult(result: FileResult): string[] {
  if ('statement' in result) {
    const { source, errors } = result.statement;
    const skipped = errors.map((error) => describeRowError(t, error, source));
    const notes = [...describeOptions(source), ...listTableNotices(t, source)];
    return [...describeStatement(result), ...formatMessages('note', notes), ...formatMessages('skipped', skipped)];
  }
  const { plan, omittedSheets } = result;
  const counts = listRecordCounts(t, countPlannedRecords(plan));
  const sheetNames = plan.readings.map(({ source }) => `“${source.sheet.name}”`).join(', ');
  const summary = `imported ${counts.length === 0 ? 'nothing' : counts.join(', ')} from ${sheetNames}; ${plan.repeated.length} already in the books`;
  return [
    ...(plan.readings.length > 0 ? [summary] : []),
    ...formatMessages('note', [
      ...plan.readings.flatMap(({ source }) => describeOptions(source)),
      ...listPlanNotices(t, plan),
      ...plan.questions
        .filter((question) => !isSkipping(question))
        .map((question) => describeQuestion(t, plan, question)),
    ]),
    ...formatMessages('skipped', [...omittedSheets.map(describeOmittedSheet), ...listSkippedRows(t, plan)]),
    ...listPlanChecks(t, plan).map(({ message }) => message),
  ];
}

async function main(): Promise<void> {
  const { asOf, files } = parseArguments();
  const now = Math.max(Date.now(), Date.parse(`${asOf}T00:00:00`));
  const books = await openBooks(openNodeSqlite(), { getTime: () => now });
  await books.write(saveBusiness, { name: 'Trial books' });

  const bankCredits: CreditSummary[][] = [];
  await importFiles(books, files, {
    balanceDate: asOf,
    onResult({ path }, result) {
      console.error(
        describeResult(result)
          .map((line) => `${basename(path)}: ${line}`)
          .join('\n'),
      );
      if ('statement' in result) bankCredits.push(summarizeCredits(result));
    },
  });
  console.log(
    JSON.stringify({ ...(await books.read(summarizeBooks, asOf)), bankCredits: bankCredits.flat() }, null, 2),
  );
}

main().catch((error: unknown) => {
  console.error(error instanceof RefusedFileError ? error.message : error);
  process.exitCode = 1;
});
