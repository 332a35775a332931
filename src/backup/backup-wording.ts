import type { BooksSummary } from '../books/dump/books-summary';
import { BYTES_PER_MEGABYTE } from '../lib/bytes';
import { joinDetails } from '../text/format-text';
import type { Translator } from '../text/translator';
import type { BackupProgress } from './backup-context';
import type { BackupFailure } from './backup-error';
import { MAX_BACKUP_FILE_BYTES } from './backup-file';

/** At least 0.1, so that nothing shows as 0.0 MB. */
export function toMegabytes(byteCount: number): number {
  return Math.max(byteCount / BYTES_PER_MEGABYTE, 0.1);
}

/** "1.8 of 2.9 MB" */
function formatTransfer(t: Translator, fraction: number, byteCount: number): string {
  const megabytes = toMegabytes(byteCount);
  return t('backup.transferred', { done: (fraction * megabytes).toFixed(1), total: megabytes.toFixed(1) });
}

export function describeProgress(t: Translator, { step, fraction, byteCount }: BackupProgress): string {
  return joinDetails(t(`backup.steps.${step}`), byteCount !== undefined && formatTransfer(t, fraction, byteCount));
}

export function describeCounts(t: Translator, { customerCount, saleCount, paymentCount }: BooksSummary): string {
  return joinDetails(
    t('home.billCount', { count: saleCount }),
    t('home.paymentCount', { count: paymentCount }),
    t('home.customerCount', { count: customerCount }),
  );
}

/** The business's name, where it is known, on a line above the counts. */
export function describeBooks(t: Translator, summary: BooksSummary): string {
  const { businessName = '' } = summary;
  return businessName === '' ? describeCounts(t, summary) : `${businessName}\n${describeCounts(t, summary)}`;
}

export function describeBackupFailure(t: Translator, failure: BackupFailure): string {
  if (failure !== 'fileTooLarge') return t(`backupFailures.${failure}`);
  return t('backupFailures.fileTooLarge', { megabytes: String(MAX_BACKUP_FILE_BYTES / BYTES_PER_MEGABYTE) });
}
