const CUSTOMER = `customer name, customer, party name, party, name of party, name of customer, display name, buyer,
  buyer name, client, client name, ledger name, ledger, account name, shop name, cust name, cust`;
const PHONE = `mobile no, mobile, mobile phone, phone no, phone, mob no, mob, ph no, ph, contact no, party phone no,
  customer phone, whatsapp, whatsapp no, telephone, tel, tel no, cell, contact`;
const DATE = 'date, dt, dated, txn date, tran date, transaction date, vch date, voucher date, entry date';
const NOTE = 'note, notes, remarks, remark, narration, comments, comment, memo';
const METHOD = `method, mode, payment mode, payment method, mode of payment, pay mode, payment type, paid through,
  paid via, cash bank, cash cheque, cash upi, cash gpay`;
const SIDE = 'dr cr, cr dr, debit credit, credit debit, d c, deposit withdrawal, withdrawal deposit';
const VOUCHER_TYPE = 'vch type, voucher type, transaction type, txn type, type';
const CHEQUE_NUMBER = 'cheque no, check no, cheque dd no, instrument no, instrument id';
const REFERENCE = `utr, utr no, upi ref, upi ref no, utr ref, utr ref no, ref utr, transaction id, txn id, transaction ref,
  transfer ref, ref, ref no, cheque ref no, ref no cheque no, cheque no ref no, ref cheque no, cheque ref, cheque utr,
  cheque utr no, cheque no utr, bank ref`;

/**
 * For each sheet type, its fields in display order, each with its usual headers, most specific first.
 * A header that two fields list goes to the earlier field, unless that field has found a better one.
 */
export const HEADER_LISTS = {
  customers: {
    customer: `${CUSTOMER}, name, contact name, company name, particulars, shop, account`,
    phone: PHONE,
    area: 'area, route, market, place, location, town, city, billing city',
    creditDays: 'credit days, credit period, credit terms, payment terms, terms, due days, cr days, days',
    creditLimit: 'credit limit, cr limit, limit',
    // Where a sheet has both an earlier and a current balance, the books open with the current one.
    balance: `closing balance, closing balance debit, closing balance dr, closing debit, closing dr, closing,
      current balance, net balance, balance, balance due, balance amount, outstanding, outstanding amount,
      outstanding balance, total outstanding, total due, opening balance, op balance, opening, ob, old balance,
      previous balance, receivable, receivables, receivable balance, you ll get, you will get, to collect, to receive,
      amount due, due amount, due, dues, pending, pending amount, owes, baki, debit, dr, debit amount, debit balance,
      balance dr, balance debit, opening balance dr, opening balance debit, amount dr, amount`,
    credit: `advance, advances, closing balance credit, closing balance cr, closing credit, closing cr, payable,
      payable balance, you ll give, you will give, credit, cr, credit amount, credit balance, balance cr,
      balance credit, opening balance cr, opening balance credit, amount cr`,
    side: `${SIDE}, balance type, type`,
    date: 'balance date, opening balance date, opening date, as on, as of, as on date, as of date, date',
    dueDate: 'owing since, due since, outstanding since, pending since, since, due date',
    note: `${NOTE}, address`,
  },
  sales: {
    date: `bill date, invoice date, inv date, sale date, sales date, date of sale, ${DATE}`,
    billNumber: `bill no, invoice no, inv no, vch no, voucher no, bill, invoice, inv, memo no, slip no, challan no,
      invoice no txn no, ref no`,
    customer: `${CUSTOMER}, sold to, billed to, name, particulars`,
    phone: PHONE,
    item: `item, item name, items, fish, fish name, fish type, product, product name, variety, species, stock item,
      name of item, goods, description, item description, particulars`,
    quantity: `quantity, total quantity, total kg, total weight, total wt,
      net weight, net wt, weight, wt, kg, kgs, quantity kg, weight kg, wt kg, billed quantity,
      crates, boxes, pieces, pcs, nos`,
    unit: 'unit, units, uom, usage unit, per',
    rate: `rate, price, item price, unit price, unit rate, rate kg, rate per kg, price kg, price per kg, price unit,
      rs kg, rate box, rate per box, rate crate, rate per crate, rate piece, rate per piece`,
    amount: `amount, item total, line total, line amount, item amount, value, sale amount, sales amount, gross amount,
      debit, debit amount, sales, sale, today sale, today sales, today bill, today amount, you gave, dr, dr amount`,
    discount: 'discount amount, discount, disc amount, disc, less, entity discount amount',
    roundOff: 'round off, rounding, rounded off',
    total: `bill total, invoice total, grand total, bill amount, invoice amount, invoice value, bill value, net amount,
      net total, total, total amount, gross total, net, pending amount`,
    dueDate: 'due date, due on, due dt, payment due, pay by, due',
    note: NOTE,
    voucherType: VOUCHER_TYPE,
  },
  payments: {
    date: `payment date, receipt date, received date, received on, paid on, collection date, date of payment, ${DATE}`,
    customer: `${CUSTOMER}, received from, from, payer, name, particulars`,
    phone: PHONE,
    amount: `amount received, received amount, amount paid, paid amount, receipt amount, payment amount, received,
      received paid amount, you got, receipts, recd, rcvd, paid, collection, collected, amount, credit, credit amount,
      cr, cr amount, payment, total, total amount`,
    paymentId: 'payment no, customer payment id, payment id',
    cashAmount: 'cash, cash amount, cash received',
    transferAmount: `upi, gpay, google pay, phonepe, paytm, online, transfer, neft, upi amount, transfer amount,
      bank amount, bank`,
    chequeAmount: 'cheque amount, cheque',
    method: `${METHOD}, paid by, by, type`,
    place: 'collected at, where collected, field office, place, location, where',
    chequeNumber: `${CHEQUE_NUMBER}, cheque`,
    bank: 'bank, bank name, drawn on',
    chequeDate: 'cheque date, cheque dt, check date, instrument date',
    reference: REFERENCE,
    note: `${NOTE}, description`,
    side: SIDE,
    voucherType: VOUCHER_TYPE,
  },
  expenses: {
    date: `expense date, ${DATE}, payment date, paid on`,
    category: `category, expense category, category name, expense head, head, expense type, expense account, expense,
      expenses, account, ledger, type, purpose, paid for, item, particulars, description, details`,
    amount: `amount, expense amount, amount paid, paid, cost, spent, debit, debit amount, payments, cash out, total,
      total amount`,
    method: `${METHOD}, paid by, paid in, by`,
    note: `${NOTE}, description, expense description, details, particulars, paid to`,
    voucherType: VOUCHER_TYPE,
  },
  bank: {
    date: `${DATE}, post date, posting date, txn posted date, booking date, value date, value dt`,
    note: `narration, description, particulars, transaction remarks, transaction details, transaction description,
      transaction particulars, details, ${NOTE}`,
    reference: REFERENCE,
    chequeNumber: CHEQUE_NUMBER,
    credit: `credit, credits, credit amount, deposit, deposits, deposit amount, cr, cr amount, amount cr, deposit cr,
      money in, paid in`,
    debit: `debit, debits, debit amount, withdrawal, withdrawals, withdrawal amount, dr, dr amount, amount dr,
      withdrawal dr, money out, paid out`,
    amount: 'amount, transaction amount, txn amount, withdrawal dr deposit',
    side: `${SIDE}, type, transaction type, txn type`,
    balance: 'closing balance, running balance, balance, balance amount, available balance, account balance',
  },
};
