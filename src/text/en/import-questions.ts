export const IMPORT_QUESTIONS_MESSAGES = {
  importAnswers: {
    skip: 'Leave out',
    import: 'Import anyway',
    omitBalance: 'Leave out the balance',
    newCustomer: 'A new customer',
    mismatch: { import: 'The sheet: total {total}', alternative: 'The lines: total {total}' },
    repetition: { import: 'Whole bill: total {total}', alternative: 'Each line: total {total}' },
  },
  importRows: {
    numbers: '{count, plural, one {Row {numbers}} other {Rows {numbers}}}',
    numbersAndMore: '{count, plural, one {Rows {numbers} and {n} more} other {Rows {numbers} and {n} more}}',
    withSubject: '{rows}, {subject}',
  },
  importQuestions: {
    marked: 'The sheet marks this as “{mark}”. Import it anyway?',
    amountMismatch: 'The sheet says {amount}, but the lines come to {total}. Which is right?',
    repeatedAmount: 'Every line of this bill shows the same amount. Is it for the whole bill, or for each line?',
    repeatedDiscount: 'Every line of this bill shows the same discount. Is it for the whole bill, or for each line?',
    sameName: 'This name is also used by {others}. Who is {customer}?',
    samePhone: 'This phone number is also under the name {name}. Who is {customer}?',
    similarName: 'This new name looks like {others}.',
    beforeOpening: 'Dated before the opening balance of {date}, so probably counted in it already. Import anyway?',
    afterEntries:
      'The books have entries from before {date}, which this balance of {amount} probably counts again. Import it anyway?',
    possibleDuplicate:
      'This row of {amount} looks like the entry of {existingAmount} on {date} that is already in the books. Import it anyway?',
    possibleNumberedDuplicate:
      'This row of {amount} looks like the entry of {existingAmount} on {date} (no. {number}) that is already in the books. Import it anyway?',
  },
} as const;
