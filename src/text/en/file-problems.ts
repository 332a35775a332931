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
    tooLargeXls:
      'An old-style workbook (.xls) can be {megabytes} MB at most. Save it as an Excel workbook (.xlsx) or as “CSV UTF-8”.',
    tooLargeUnpacked:
      'This workbook unpacks to more than {megabytes} MB. Save the sheet you need as “CSV UTF-8”, or split it.',
    tooMuchText: 'This workbook holds too much text for a phone. Save the sheet you need as “CSV UTF-8”, or split it.',
    tooManyRows:
      '{count, plural, one {This file has more than {n} row.} other {This file has more than {n} rows.}} Split it, such as by year or by sheet, and import each part.',
    tooManyRecords:
      '{count, plural, one {This file holds more than {n} entry.} other {This file holds more than {n} entries.}} Split it, such as by year or by sheet, and import each part.',
    tooManyChanges:
      '{count, plural, one {This file changes or leaves out more than {n} entry of an earlier import.} other {This file changes or leaves out more than {n} entries of an earlier import.}} Undo that import, then import this file.',
    tooManyCustomers:
      '{count, plural, one {This file names more than {n} customer.} other {This file names more than {n} customers.}} Check which column holds the customer, or split the file.',
    tooManyCells:
      '{count, plural, one {This file has more than {n} cell.} other {This file has more than {n} cells.}} Delete the columns and sheets you do not need, or split it, such as by year.',
    tooManyMerges:
      '{count, plural, one {This file is a web page with more than {n} merged cell.} other {This file is a web page with more than {n} merged cells.}} Open it in Excel and save it as an Excel workbook (.xlsx).',
    unbalancedQuote:
      'Row {rowNumber} has a stray quotation mark ("), so the rows after it cannot be told apart. Remove it, then try again.',
  },
} as const;
