export const IMPORT_PROBLEMS_MESSAGES = {
  layoutProblems: {
    missingColumns: 'A column is needed for: {labels}.',
    doubtfulColumns:
      '{count, plural, one {What is in this column: {names}? The sheet’s own figures do not show it.} other {What is in these columns: {names}? The sheet’s own figures do not show it.}}',
  },
  cellProblems: {
    empty: 'The cell is empty.',
    errorValue: '“{cell}” is a spreadsheet error. Type the value itself.',
    notNumber: '“{cell}” is not a number, or has a comma or dot out of place.',
    otherCurrency: '“{cell}” is not in the currency of these books.',
    notDate: '“{cell}” is not a real date with a day, month and year.',
    notPhone: '“{cell}” is not a phone number.',
    unknownPhone: 'No customer has the number “{cell}”, and the row has no name.',
    lostDigits: '“{cell}” has lost its last digits. Set the column to Text and type it again.',
    otherVoucherType: '“{cell}” is another kind of entry.',
    partsMismatch: 'The other amounts in the row do not add up to “{cell}”.',
    otherMeasure: '“{cell}” is not the rate for one unit of the quantity. Add a column with the amount.',
    unknownSide: 'Nothing shows whether “{cell}” came in or went out. Write Cr or Dr beside each amount.',
    extraCells: 'The row has more cells than the header. Put quotation marks around a name or amount with a comma.',
    cashParty: '“{cell}” can only have a bill that is paid in full, in one way. Write the customer’s name.',
    discountWithoutBill: '“{cell}” is taken off no bill. Record it in the customer’s ledger.',
    unknownKeywords: {
      method: '“{cell}” is not cash, cheque or transfer.',
      place: '“{cell}” is not field or office.',
      unit: '“{cell}” is not kg, crate or piece.',
      quantity: '“{cell}” is not in kg, crates or pieces.',
      rate: '“{cell}” is not a rate for a kg, crate or piece.',
      side: '“{cell}” is not Dr or Cr.',
      other: '“{cell}” could not be understood.',
    },
    violation: '“{cell}”: {message}',
    billSkipped:
      '{count, plural, one {{reason} The {n} row of this bill is skipped.} other {{reason} All {n} rows of this bill are skipped.}}',
  },
} as const;
