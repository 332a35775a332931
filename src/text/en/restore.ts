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
    restored: 'Your books are restored',
    restoredHint: 'If you gave out bills or receipts after this backup, raise the next numbers in Settings.',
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
