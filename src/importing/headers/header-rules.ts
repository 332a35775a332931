/** Each property holds concepts of the lexicon. A comma separates alternatives, best first. */
export interface HeaderRule {
  /** A header names the field if it has every concept of one alternative. */
  patterns: string;
  /** Alternatives with a second meaning. They count only if the values fit and, for figures, the arithmetic agrees. */
  ambiguous?: string;
  /** Further concepts that such a header may have. */
  modifiers?: string;
}

const CUSTOMER: HeaderRule = {
  patterns: 'customer name, customer, account name, shop name, name, contact name',
  ambiguous: 'shop, account, details',
  modifiers: 'customer name shop account details area address place',
};
const PHONE: HeaderRule = {
  patterns: 'phone, contact number',
  ambiguous: 'contact, number',
  modifiers: 'number customer contact',
};
const NOTE: HeaderRule = { patterns: 'note', ambiguous: 'details', modifiers: 'details entry' };
const METHOD: HeaderRule = {
  patterns: 'method, payment type, cash bank, cash cheque, cash transfer',
  ambiguous: 'by, type, payment, paid',
  modifiers: 'payment paid cash cheque transfer bank type',
};
const SIDE: HeaderRule = {
  patterns: '',
  ambiguous: 'debit credit, deposit withdrawal, type',
  modifiers: 'entry balance',
};
const VOUCHER_TYPE: HeaderRule = { patterns: '', ambiguous: 'entry type, type, entry' };
const CHEQUE_NUMBER: HeaderRule = { patterns: 'cheque number, cheque details', ambiguous: 'cheque' };
const REFERENCE: HeaderRule = {
  patterns: 'reference, transfer number',
  ambiguous: 'entry number',
  modifiers: 'number transfer cheque bank entry payment',
};
const IGNORED: HeaderRule = {
  patterns: 'serial, number, unrelated, time, days, terms, cost rate',
  modifiers: 'number serial due by credit payment pending',
};
const SKIP_REASON: HeaderRule = { patterns: 'skipped' };
const OWED = 'balance pending due amount total net account';

const RECEIVED = 'amount paid payment receipt by method';

/** Sales and payments share these, since one sheet can hold both. */
const ENTRY_RULES = {
  date: {
    patterns: 'bill date, sale date, date',
    ambiguous: 'days, time',
    modifiers: 'entry time days',
  },
  billNumber: {
    patterns: 'bill number, entry number, note number',
    ambiguous: 'bill, entry, reference number',
    modifiers: 'entry sale reference',
  },
  customer: CUSTOMER,
  phone: PHONE,
  item: { patterns: 'item', ambiguous: 'details', modifiers: 'name type details unrelated sale' },
  grossQuantity: { patterns: 'gross weight, gross quantity', modifiers: 'quantity total' },
  tare: {
    patterns: 'tare, less weight, less quantity, returned weight, returned quantity',
    ambiguous: 'crate weight, charge weight, less, returned',
    modifiers: 'weight quantity less crate',
  },
  quantity: {
    patterns: 'net weight, net quantity, total weight, total quantity, weight, quantity, crate, piece',
    ambiguous: 'net, gross, total, item',
    modifiers: 'quantity total number item sale bill given waiting',
  },
  otherQuantity: { patterns: 'crate, piece', ambiguous: 'weight, quantity', modifiers: 'number quantity total' },
  unit: { patterns: 'unit', ambiguous: 'per' },
  rate: {
    patterns: 'rate, rate weight, rate crate, rate piece, per weight, per crate, per piece, amount weight',
    modifiers: 'per unit amount item sale net',
  },
  amount: {
    patterns: `subtotal, item amount, item total, line total, amount, sale, credit sale, debit, udhar, purchase`,
    ambiguous: 'given, gross, item, rate, credit, expense',
    modifiers: 'amount sale debit udhar item line gross closing',
  },
  charge: {
    patterns: 'charge',
    ambiguous: 'expense, commission, species',
    modifiers: 'amount charge percent area crate total',
  },
  discount: {
    patterns: 'discount',
    ambiguous: 'less, returned, commission',
    modifiers: 'amount less percent cash total bill item',
  },
  roundOff: { patterns: 'roundOff', modifiers: 'amount' },
  total: {
    patterns: 'net amount, net total, net bill, bill total, bill amount, total, payable, net, bill',
    modifiers: 'amount total net bill sale gross payable rate closing',
  },
  cashAmount: { patterns: 'cash', modifiers: RECEIVED },
  transferAmount: { patterns: 'transfer, bank', modifiers: `${RECEIVED} bank transfer account` },
  chequeNumber: CHEQUE_NUMBER,
  chequeAmount: { patterns: 'cheque', modifiers: RECEIVED },
  paymentId: { patterns: 'payment number, receipt number', ambiguous: 'receipt', modifiers: 'customer' },
  paid: {
    patterns: 'paid, payment, receipt, advance, deposit',
    ambiguous: 'credit, given',
    modifiers: 'amount paid payment total credit closing',
  },
  paidTotal: { patterns: '' },
  oldBalance: { patterns: 'old', ambiguous: 'balance, pending, due', modifiers: `${OWED} udhar days` },
  pending: {
    patterns: 'pending, due, balance',
    ambiguous: 'credit, udhar, net, payable',
    modifiers: `${OWED} bill payable`,
  },
  balance: {
    patterns: 'closing, total balance, total pending, total due, balance',
    ambiguous: 'total, net',
    modifiers: OWED,
  },
  dueDate: { patterns: 'due date, payment due', ambiguous: 'due, old date', modifiers: 'payment bill' },
  paymentDate: { patterns: 'paid date, payment date, receipt date', modifiers: 'paid payment' },
  method: METHOD,
  status: {
    patterns: 'status',
    ambiguous: 'paid, payment, yes, type, method',
    modifiers: 'paid payment bill cheque type method',
  },
  place: { patterns: 'field office', ambiguous: 'place', modifiers: 'paid' },
  bank: { patterns: 'bank', modifiers: 'name' },
  chequeDate: { patterns: 'cheque date' },
  clearedDate: { patterns: 'yes date', modifiers: 'cheque bank' },
  reference: REFERENCE,
  note: NOTE,
  side: SIDE,
  balanceSide: SIDE,
  voucherType: VOUCHER_TYPE,
} satisfies Record<string, HeaderRule>;

/** Every sheet type has these. A `calculated` column follows from the others, and so adds nothing to them. */
const UNREAD_RULES = { calculated: { patterns: '' }, ignored: IGNORED, skipReason: SKIP_REASON };

/** For each sheet type, its fields in the order in which they choose their columns. */
export const HEADER_RULES = {
  customers: {
    customer: CUSTOMER,
    customerNumber: { patterns: '', ambiguous: 'customer number' },
    phone: PHONE,
    area: { patterns: 'area, place, line', modifiers: 'name bill' },
    address: { patterns: 'address', modifiers: 'customer bill line' },
    taxNumber: { patterns: 'taxNumber', modifiers: 'customer number' },
    creditDays: {
      patterns: 'credit days, terms, due days, udhar days, days',
      modifiers: 'credit payment days terms number',
    },
    creditLimit: { patterns: 'limit', modifiers: 'credit amount udhar' },
    advance: {
      patterns: 'advance, payable, closing credit, balance credit',
      modifiers: 'amount balance closing asOf',
    },
    balance: {
      patterns: 'closing, net balance, total balance, total pending, total due, balance, pending, due',
      modifiers: `${OWED} debit asOf`,
    },
    oldBalance: { patterns: 'old', modifiers: `${OWED} debit udhar asOf` },
    amount: {
      patterns: 'debit, udhar, given, sale, bill, purchase, amount, total, net',
      modifiers: 'amount total entry closing',
    },
    paid: {
      patterns: 'old credit, paid, payment, receipt',
      ambiguous: 'credit',
      modifiers: 'amount total entry balance',
    },
    balanceSide: SIDE,
    dueDate: { patterns: 'since, due date', modifiers: `${OWED} date` },
    date: { patterns: 'balance date, old date, asOf, date', modifiers: 'date balance old' },
    note: { patterns: 'note' },
    ...UNREAD_RULES,
  },
  sales: { ...ENTRY_RULES, ...UNREAD_RULES },
  payments: {
    ...ENTRY_RULES,
    date: { ...ENTRY_RULES.date, patterns: 'payment date, receipt date, paid date, date, bill date' },
    billNumber: { patterns: 'bill number, against', ambiguous: 'bill', modifiers: 'against bill reference number' },
    item: { patterns: 'item', modifiers: 'name' },
    ...UNREAD_RULES,
  },
  expenses: {
    date: { patterns: 'expense date, date, paid date, payment date', modifiers: 'entry' },
    category: {
      patterns: 'category, expense',
      ambiguous: 'account, type, paid, item, details',
      modifiers: 'expense name type account',
    },
    amount: {
      patterns: 'amount, total, expense, paid, cost, debit, payment, withdrawal',
      modifiers: 'amount expense paid cash cost',
    },
    categoryAmount: { patterns: 'charge, commission', modifiers: 'amount expense area shop' },
    method: METHOD,
    note: { ...NOTE, ambiguous: 'details, paid, name', modifiers: 'expense' },
    voucherType: VOUCHER_TYPE,
    ...UNREAD_RULES,
  },
  bank: {
    date: { patterns: 'entry date, date, amount date', modifiers: 'time' },
    note: { patterns: 'details, note', modifiers: 'entry details note' },
    chequeNumber: CHEQUE_NUMBER,
    reference: { ...REFERENCE, patterns: 'reference, transfer number, entry number' },
    credit: { patterns: 'credit, deposit, receipt', modifiers: 'amount credit deposit' },
    debit: { patterns: 'debit, withdrawal, payment', modifiers: 'amount debit withdrawal paid' },
    amount: { patterns: 'amount, deposit withdrawal, debit credit', modifiers: 'entry debit credit' },
    balance: { patterns: 'closing balance, balance', modifiers: 'amount account' },
    side: SIDE,
    balanceSide: SIDE,
    ...UNREAD_RULES,
  },
} satisfies Record<string, Record<string, HeaderRule>>;
