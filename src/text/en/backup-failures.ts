export const BACKUP_FAILURES_MESSAGES = {
  backupFailures: {
    cancelled: 'You stopped it before it finished.',
    offline: 'This phone is offline. Connect to the internet, then try again.',
    unreachable: 'Google Drive could not be reached. Check the internet connection, then try again.',
    timeout: 'Google Drive took too long to answer. Try again where the signal is better.',
    notConfigured: 'Google Drive is not set up in this copy of the app. Use a backup file instead.',
    signInFailed: 'Signing in to Google did not finish. Check the internet connection, then try again.',
    signInRequired: 'Google has signed this phone out. Sign in again.',
    wrongAccount: 'This phone is now signed in to a different Google account. Sign in again and choose the one to use.',
    tokenUnavailable:
      'Google did not let the app into your Drive this time. Check the internet connection, then try again.',
    scopeNotGranted: 'The app was not allowed into Google Drive. Sign in again and allow it.',
    driveFull: 'Your Google Drive is full. Free some space in it, or save a backup file instead.',
    driveBusy: 'Google Drive is busy. Try again in a few minutes.',
    driveDisabled:
      'Google Drive is turned off for this app. Tell whoever gave you the app, and use a backup file for now.',
    blockedByAdmin: 'The company that runs this Google account blocks the app. Sign out and use another account.',
    notFound: 'A backup is no longer on Google Drive. Try again.',
    unexpectedResponse:
      'Google Drive gave an answer that the app could not use. Try again, on another network if you can.',
    checksumMismatch: 'The backup did not reach Google Drive whole. Your last good backup is safe. Try again.',
    backupsChanged: 'The backups on Google Drive have just changed, so nothing was deleted. Look at them again.',
    fileUnreadable: 'The phone could not read this file. Copy it onto the phone, then choose it again.',
    notAnArchive: 'This is not a Fish Ledger backup. Choose a file whose name ends in .backup.',
    newerFormat: 'This backup was made by a newer version of Fish Ledger. Update the app, then restore it.',
    damaged: 'This backup is damaged and cannot be restored. Choose another one.',
    keyMissing: 'The key to this backup is missing, so it cannot be opened. Choose another one.',
    inconsistent:
      'This backup is whole, but some of its figures do not add up. You can restore it as it is. Check the books, under More, then shows what is wrong.',
    copyImpossible:
      'The books on this phone are damaged, so this restore cannot be undone. Note down any entries made after the backup first: you will need to enter them again.',
    booksDamaged:
      'The books on this phone are damaged and cannot be backed up. Restore the newest backup that you have.',
    booksChanged: 'The books on this phone changed after you confirmed. Compare both again before you restore.',
    localFailure: 'This phone could not finish the job. Check that it has free space, then try again.',
    fileTooLarge: 'This file is over {megabytes} MB, too large to restore. Choose another file.',
  },
} as const;
