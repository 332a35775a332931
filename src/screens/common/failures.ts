import { BackupError } from '../../backup/backup-error';
import { describeBackupFailure } from '../../backup/backup-wording';
import { UnconfirmedDateError } from '../../books/clock-check';
import { isCorruptionError } from '../../books/database-health';
import type { Currency } from '../../domain/currency';
import { RuleError } from '../../domain/violation';
import { describeFileProblem, FileError } from '../../importing/file/file-error';
import { describeRowLimit, RowLimitError } from '../../reports/row-limits';
import { formatDate } from '../../text/format-date';
import type { Translator } from '../../text/translator';
import { describeViolation } from '../../text/violations';

/** An expected failure outside the books that needs no handling beyond its message. */
export class ExpectedError extends Error {
  override readonly name = 'ExpectedError';
  readonly describeError: (t: Translator) => string;

  constructor(code: string, describeError: (t: Translator) => string) {
    super(code);
    this.describeError = describeError;
  }
}

/** For each kind of action, the message for a bug or a full disk. */
const UNEXPECTED_ERROR_KEYS = {
  save: 'feedback.notSaved',
  check: 'feedback.notSaved',
  share: 'feedback.shareFailures.sharingFailed',
  backup: 'backupFailures.localFailure',
  readFile: 'fileProblems.unreadable',
  unlock: 'pinPrompt.checkFailed',
} as const;

export type ActionKind = keyof typeof UNEXPECTED_ERROR_KEYS;

/** Returns null for an unexpected error. */
export function describeExpectedError(t: Translator, error: unknown, currency: Currency): string | null {
  if (error instanceof RuleError) return describeViolation(t, error.violation, currency);
  if (error instanceof UnconfirmedDateError)
    return t('phoneDate.message', { date: formatDate(t, error.lastEntryDate) });
  if (error instanceof ExpectedError) return error.describeError(t);
  if (error instanceof BackupError) return describeBackupFailure(t, error.failure);
  if (error instanceof FileError) return describeFileProblem(t, error.problem);
  if (error instanceof RowLimitError) return describeRowLimit(t, error);
  return null;
}

export function describeUnexpectedError(t: Translator, error: unknown, kind: ActionKind): string {
  return t(kind === 'backup' && isCorruptionError(error) ? 'backupFailures.booksDamaged' : UNEXPECTED_ERROR_KEYS[kind]);
}
