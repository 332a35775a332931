import { BYTES_PER_MEGABYTE } from '../../lib/bytes';
import type { Translator } from '../../text/translator';

export interface ImportLimits {
  maxCsvBytes: number;
  maxWorkbookBytes: number;
  maxUnpackedBytes: number;
}

export const DEFAULT_LIMITS: ImportLimits = {
  maxCsvBytes: 15 * BYTES_PER_MEGABYTE,
  maxWorkbookBytes: 10 * BYTES_PER_MEGABYTE,
  maxUnpackedBytes: 100 * BYTES_PER_MEGABYTE,
};

/** Returns the limit for a file whose content is not read yet. Without `fileName` it is the highest limit. */
export function getMaxFileBytes({ maxCsvBytes, maxWorkbookBytes }: ImportLimits, fileName = ''): number {
  return /\.xlsx?$/i.test(fileName) ? maxWorkbookBytes : Math.max(maxCsvBytes, maxWorkbookBytes);
}

export type FileProblem =
  | { code: 'empty' | 'notUtf8' | 'notSpreadsheet' | 'passwordProtected' | 'unreadable' }
  | { code: 'tooLarge' | 'tooLargeUnpacked'; maxBytes: number }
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
    case 'tooLargeUnpacked':
      return t(`fileProblems.${problem.code}`, { megabytes: String(problem.maxBytes / BYTES_PER_MEGABYTE) });
    case 'unbalancedQuote':
      return t('fileProblems.unbalancedQuote', { rowNumber: String(problem.rowNumber) });
    default:
      return t(`fileProblems.${problem.code}`);
  }
}
