export const BANK_MATCHING_MESSAGES = {
  bankMatching: {
    title: 'Match a bank statement',
    introTitle: 'Tick off transfers and cheques',
    intro:
      'Download your statement from the bank as Excel or CSV. Its credits are matched to your payments, and nothing changes until you confirm.',
    matching: 'Matching the credits',
    changeColumns: 'Change the columns',
    summary: 'Money received in this statement',
    credits: '{count, plural, one {{n} credit} other {{n} credits}}',
    noCreditsHint: 'Check the columns, or choose another statement.',
    sections: {
      proposed: 'Matches to confirm',
      unmatched: 'Not matched',
      recorded: 'Already recorded',
      errors: 'Rows that could not be read',
    },
    bases: { reference: 'Same amount and reference', amount: 'Same amount, close in date' },
    confirm: '{count, plural, one {Confirm {n} match} other {Confirm {n} matches}}',
    addPayment: 'Add payment',
    choosePayment: 'Choose payment',
    bankLine: 'Bank: {details}',
    candidatesTitle: 'Which payment is this?',
    noCandidate: 'None: add a new payment',
    added: '{amount} from {customerName} is recorded.',
  },
} as const;
