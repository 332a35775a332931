export const FILE_PROBLEMS_MESSAGES = {
  fileProblems: {
    empty: 'This file has no rows. Choose another one.',
    notUtf8:
      'This file is not UTF-8 text. Open it in Excel, choose Save As, and save it as “CSV UTF-8” or as an Excel workbook (.xlsx).',
    notSpreadsheet:
      'This file is not a spreadsheet, or it is damaged. Save it as an Excel workbook (.xlsx) or as “CSV UTF-8”, then try again.',
    passwordProtected:
      'This file has a password. Open it in Excel, remove the password under File, Info, Protect Workbook, and save it again.',
    unreadable: 'The phone could not open this file. Copy it to the phone, then try again.',
    tooLarge: 'This file is larger than {megabytes} MB. Split it, such as by year, and import each part.',
    tooLargeUnpacked:
      'This workbook unpacks to more than {megabytes} MB. Save the sheet you need as “CSV UTF-8”, or split it.',
    unbalancedQuote:
      'Row {rowNumber} has a stray quotation mark ("), so the rows after it cannot be told apart. Remove it, then try again.',
    missingColumns: 'A column is needed for: {labels}.',
  },
} as const;
