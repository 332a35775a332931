import { BYTES_PER_MEGABYTE } from '../../lib/bytes';
import type { Translator } from '../../text/translator';

export type FileProblem =
  | { code: 'empty' | 'notUtf8' | 'notSpreadsheet' | 'passwordProtected' | 'unreadable' | 'tooMuchText' }
  | { code: 'tooLarge' | 'tooLargeXls' | 'tooLargeUnpacked'; maxBytes: number }
  | {
      code: 'tooManyRows' | 'tooManyRecords' | 'tooManyChanges' | 'tooManyCustomers' | 'tooManyCells' | 'tooManyMerges';
      maxCount: number;
    }
  | { code: 'unbalancedQuote'; rowNumber: number };

/** The refusal of a whole file. */
export class FileError extends Error {
  override readonly name = 'FileError';
  readonly problem: FileProblem;

  constructor(problem: FileProblem) {
    super(problem.code);
    this.problem = problem;
  }
}

export function describeFileProblem(t: Translator, problem: FileProblem): string {
  switch (problem.code) {
    case 'tooLarge':
    case 'tooLargeXls':
    case 'tooLargeUnpacked':
      return t(`fileProblems.${problem.code}`, { megabytes: String(problem.maxBytes / BYTES_PER_MEGABYTE) });
    case 'tooManyRows':
    case 'tooManyRecords':
    case 'tooManyChanges':
    case 'tooManyCustomers':
    case 'tooManyCells':
    case 'tooManyMerges':
      return t(`fileProblems.${problem.code}`, { count: problem.maxCount });
    case 'unbalancedQuote':
      return t('fileProblems.unbalancedQuote', { rowNumber: String(problem.rowNumber) });
    default:
      return t(`fileProblems.${problem.code}`);
  }
}
