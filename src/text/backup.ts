import type { BackupProgress, BackupStep } from '../backup/backup-context';
import type { BooksSummary } from '../books/dump/books-summary';
import { getLocalDate, type IsoDate, type Timestamp } from '../domain/date';
import { formatInlineDate, formatTime } from './format-date';
import { formatCount, joinDetails } from './format-text';

export const BYTES_PER_MEGABYTE = 1_000_000;

const STEP_LABELS: Record<BackupStep, string> = {
  encrypting: 'Encrypting the books',
  uploading: 'Sending to Google Drive',
  downloading: 'Fetching from Google Drive',
  checking: 'Checking every figure',
  copying: "Keeping a copy of this phone's books",
  replacing: 'Putting the backup in place',
};

/** "1.8 of 2.9 MB" */
function formatTransfer(fraction: number, byteCount: number): string {
  const megabytes = Math.max(byteCount / BYTES_PER_MEGABYTE, 0.1);
  return `${(fraction * megabytes).toFixed(1)} of ${megabytes.toFixed(1)} MB`;
}

/** "yesterday, 6:10 pm" */
function formatInlineDateTime(timestamp: Timestamp, today: IsoDate): string {
  return `${formatInlineDate(getLocalDate(timestamp), today)}, ${formatTime(timestamp)}`;
}

export function describeProgress({ step, fraction, byteCount }: BackupProgress): string {
  return joinDetails(STEP_LABELS[step], byteCount !== undefined && formatTransfer(fraction, byteCount));
}

export function describeCounts({ customerCount, saleCount, paymentCount }: BooksSummary): string {
  return joinDetails(
    formatCount(saleCount, 'bill'),
    formatCount(paymentCount, 'payment'),
    formatCount(customerCount, 'customer'),
  );
}

export const BACKUP_STATUS_TEXT = {
  running: 'Backing up…',
  notSetUp: 'Backup is not set up',
  notSetUpHint: 'The books are only on this phone',
  filesOnly: 'No automatic backup',
  conflict: 'Backup is on hold',
  conflictHint: 'Google Drive has books from another phone',
  failed: 'Backup failed',
  pending: 'Backup pending',
  whenOnline: 'Will back up when online',
  whenOnlineAfterClose: 'Will back up when online, after you close the day',
  afterClose: 'Will back up after you close the day',
  soon: 'Will back up in a moment',
  automaticOff: 'Automatic backup is off',
  inconsistent: 'Backed up, but some figures do not add up',
  inconsistentHint: 'To see which, open More, then Check the books',
  upToDate: 'Backed up',
  upToDateHint: 'Everything is safe on Google Drive',
  neverBackedUp: 'This phone has not backed up to Drive yet',
  describeLastFile: (time: Timestamp, today: IsoDate): string =>
    `Last backup file made ${formatInlineDateTime(time, today)}`,
  describeLastBackup: (time: Timestamp, today: IsoDate): string => `Last backup ${formatInlineDateTime(time, today)}`,
};

export const BACKUP_TEXT = {
  title: 'Backup',
  backUpNow: 'Back up now',
  drive: 'Google Drive',
  signIn: 'Sign in to Google',
  signInAgain: 'Sign in again',
  signOut: {
    label: 'Sign out',
    question: {
      title: 'Sign out of Google?',
      message: 'This phone will stop backing up. The backups already on Google Drive stay there.',
      confirmLabel: 'Sign out',
    },
  },
  signedOut: 'Not signed in',
  signedOutHint:
    'The books are encrypted on this phone and kept in a hidden folder of your own Drive. Anyone signed in to this Google account can restore them.',
  unavailable: 'Not available',
  unnamedAccount: 'Your Google account',
  accountHint: 'Anyone signed in to this Google account can restore',
  automatic: 'Back up automatically',
  automaticHint: 'After you close the day, or else once a day',
  restore: 'Restore',
  restoreHint: 'Choose from your backups',
  withoutGoogle: 'Without Google',
  restoreFromFile: 'Restore from a file',
};

export const COMPARISON_TEXT = {
  thisPhone: 'On this phone now',
  unreadable: 'Damaged, and cannot be counted',
  noBooks: 'No books yet',
  describeBackup: (time: Timestamp, today: IsoDate): string => `Backup made ${formatInlineDateTime(time, today)}`,
  describeLastEntry: (date: IsoDate | null, today: IsoDate): string =>
    date === null ? 'No entries' : `Last entry ${formatInlineDate(date, today)}`,
};

export const CONFLICT_TEXT = {
  title: 'Which books do you want to go on with?',
  restore: 'Restore from Drive',
  keep: {
    label: "Keep this phone's books",
    question: {
      title: "Keep this phone's books?",
      message:
        "They become the newest backup. The other phone's backups stay on Google Drive, and you can still restore them.",
      confirmLabel: 'Keep and back up',
    },
  },
};

export const BACKUP_FILE_TEXT = {
  title: 'Save a backup file',
  hint: 'Locked with a password you choose',
  advice: 'Keep the file away from this phone, and write the password down. Without it, nobody can open the file.',
  password: 'Password',
  repeatedPassword: 'Password again',
  showPassword: 'Show the password',
  hidePassword: 'Hide the password',
  passwordsDiffer: 'The two passwords differ. Type the same one in both.',
  submit: 'Save the file',
  running: 'Making the file…',
  describeMinLength: (length: number): string => `At least ${length} characters`,
  describeShortPassword: (length: number): string => `This is too short. Use at least ${length} characters.`,
};
