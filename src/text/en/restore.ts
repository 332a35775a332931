export const RESTORE_MESSAGES = {
  restore: {
    titles: { drive: 'Restore from Drive', file: 'Restore from a file' },
    signInTitle: 'Sign in to find your backups',
    signInMessage: 'Use the Google account that the books were backed up to. No other password is needed.',
    searching: 'Looking for backups…',
    noBackups: 'No backups in this Google account',
    noBackupsHint: 'Check that it is the account that the old phone used.',
    switchAccount: 'Use another account',
    onDrive: 'On Google Drive',
    onPhone: 'On this phone, from before a restore or an update',
    newest: 'Newest',
    showOlder: '{count, plural, one {Show {n} older backup} other {Show {n} older backups}}',
    fileTitle: 'Find your backup file',
    fileMessage: 'Its name starts with fish-ledger. You will need the password that you chose for it.',
    chooseFile: 'Choose the file',
    wrongPassword: 'This is not the password of this file. Check capital letters and spaces.',
    unlock: 'Open the file',
    confirmTitle: 'Restore this backup?',
    replaceWarning:
      'It replaces everything on this phone. A copy of the present books stays here, and Restore can bring it back.',
    confirm: 'Restore',
    confirmReplace: 'Replace and restore',
    acceptWarning: 'Restore anyway',
    running: 'Restoring…',
    runningHint: 'Keep the app open. Your books change only once the whole backup has passed its checks.',
    failed: 'Not restored',
    nothingChanged: 'Nothing on this phone was changed',
    tryPrevious: 'Try the backup before it',
  },
  restored: {
    title: 'Your books are restored',
    numbersHint:
      'If you have given out a later bill or receipt, raise its next number, so that no number is used twice.',
    lastNumbers: { bill: 'The last bill was {number}', receipt: 'The last receipt was {number}' },
    unlocked: 'The app has no PIN now',
    unlockedHint:
      'Any PIN that you had was set aside with the damaged books. Until you set a new one, anyone with this phone can open the app.',
    setPin: 'Set a new PIN',
    skipPin: 'Go on without a PIN',
  },
  leftovers: {
    title: 'Space used by other phones and earlier installs',
    count: '{count, plural, one {{n} backup} other {{n} backups}}',
    size: '{megabytes} MB',
    newest: 'The last was made {time}',
    delete: '{count, plural, one {Delete {n} backup} other {Delete {n} backups}}',
    question: {
      title: '{count, plural, one {Delete {n} backup for good?} other {Delete {n} backups for good?}}',
      message: "This cannot be undone. This phone's books and its own backups stay as they are.",
      confirmLabel: 'Delete for good',
    },
  },
  recovery: {
    title: 'The books could not be opened',
    openFailure: {
      title: 'Nothing has been erased',
      message: 'Try again. If that does not help, set these books aside and restore a backup.',
    },
    storageFailure: {
      title: 'The phone may be out of space',
      message:
        'Nothing has been erased. Delete some videos or photos, restart the phone and try again. Do not remove this app or clear its data.',
    },
    newerSchema: {
      title: 'Update Fish Ledger',
      message: 'These books were last used with a newer version of the app. Nothing has been erased.',
    },
    quarantine: {
      label: 'Set aside and restore',
      question: {
        title: 'Set these books aside?',
        message:
          'They stay on this phone, but the app stops using them. You will need your Google account, or a backup file and its password.',
        confirmLabel: 'Set aside',
      },
    },
    restoreTitle: 'Restore your books',
    quarantined: {
      title: 'The damaged books are set aside',
      message: 'They stay on this phone. Restore a backup to carry on.',
    },
    corrupt: {
      title: 'Part of the books cannot be read',
      message: 'Your last step did not finish. Restore a backup. The damaged books stay on this phone.',
    },
    unreadable: {
      title: 'This screen needs the damaged part',
      message: 'Other screens may still work. Restoring a backup repairs all of them.',
    },
    postpone: 'Not now',
    startNew: 'Start new books instead',
    upgradeFailure: {
      title: 'The update could not finish',
      message:
        'Your books are whole, exactly as they were. Free some space on the phone and try again. If that does not help, install the next update. Do not remove this app or clear its data.',
    },
  },
  upgrade: {
    title: 'Updating your books',
    running: 'Checking every figure',
    hint: 'This happens once after an update. If the app closes, nothing is lost and it starts again.',
  },
} as const;
