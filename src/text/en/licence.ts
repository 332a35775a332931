export const LICENCE_MESSAGES = {
  licence: {
    title: 'Licence',
    status: 'Status',
    free: 'Free',
    freeMessage: 'This phone has no licence. Every part of the app works without one.',
    licensed: 'Licensed',
    buy: 'Buy',
    restore: 'Restore purchase',
    moveTitle: 'Move to a new phone',
    export: 'Export licence file',
    exportHint: 'Send it to the new phone, then import it there',
    import: 'Import licence file',
    importHint: 'From your old phone or the seller. Needs no internet',
    issueDate: 'Issued on {date}',
    results: {
      installed: 'The licence is now on this phone.',
      invalidFile: 'That is not a valid licence for this app, so nothing was changed. Get a fresh copy and try again.',
      unreadableFile: 'The file could not be opened. Save it on this phone, then try again.',
      notFound: 'No purchase was found. Check that this phone uses the store account that bought the licence.',
      storeFailed: 'The store could not be reached. Check your internet, then try again.',
    },
  },
} as const;
