import { MAX_CUSTOMER_NUMBER } from '../../books/customers/customer-numbers';
import { parseCustomer } from '../../books/customers/customer-store';
import { requirePastOrToday } from '../../domain/date';
import { type Money, requireNonNegativeAmount } from '../../domain/money';
import { RuleError } from '../../domain/violation';
import { sumBy } from '../../lib/collections';
import type { Field } from '../headers/headers';
import type { SheetRow } from '../sheet';
import {
  createDateReader,
  createIdentifierReader,
  createMoneyReader,
  createNumberReader,
  createTextReader,
  listMoneyReaders,
} from '../table/columns';
import { getCell, hasColumn } from '../table/layout';
import { CellError } from '../table/row-error';
import type { GroupParser } from './parse-groups';
import { createPartyReader } from './party';
import type { CustomerRecord } from './record';
import { applyDefault, type Source } from './source';

const NO_CREDIT_TERMS = /^(cash|cod|nil|immediate|due on receipt|same day)$/i;
const DAYS_LABEL = /^(net)? ?(d|days?)?$/;

function createCreditDaysReader(source: Source): (row: SheetRow) => number | undefined {
  const readNumber = createNumberReader(source, 'creditDays');
  return (row) => {
    if (NO_CREDIT_TERMS.test(String(getCell(source, row, 'creditDays')))) return 0;
    const number = readNumber(row);
    if (number === null) return undefined;
    if (number.isRounded) throw new RuleError({ code: 'tooManyDecimals', maxDecimals: 0 }, 'creditDays');
    if (/^weeks?$/.test(number.label)) return number.scaled * 7;
    if (!DAYS_LABEL.test(number.label)) throw new CellError('notNumber', 'creditDays');
    return number.scaled;
  };
}

/** Reads the list's balance or, without such a column, old balance + bought − paid. An advance counts against either. */
function createBalanceReader(source: Source): (row: SheetRow) => Money {
  const hasBalance = hasColumn(source, 'balance');
  const owedFields: Field[] = hasBalance ? ['balance'] : ['oldBalance', 'amount'];
  const owedReaders = owedFields.map((field) => createMoneyReader(source, field, 'debit'));
  const creditReaders = [
    createMoneyReader(source, 'advance', 'credit'),
    ...(hasBalance ? [] : listMoneyReaders(source, 'paid', 'credit')),
  ];
  return (row) =>
    sumBy(owedReaders, (read) => read(row) ?? 0) - sumBy(creditReaders, (read) => Math.abs(read(row) ?? 0));
}

export function createCustomerParser(source: Source): GroupParser {
  const readParty = createPartyReader(source);
  const readCustomerNumber = createIdentifierReader(source, 'customerNumber');
  const readArea = createTextReader(source, 'area');
  const readAddress = createTextReader(source, 'address');
  const readTaxNumber = createTextReader(source, 'taxNumber');
  const readNote = createTextReader(source, 'note');
  const readCreditDays = createCreditDaysReader(source);
  const readCreditLimit = createMoneyReader(source, 'creditLimit', 'debit');
  const readBalance = createBalanceReader(source);
  const readDate = createDateReader(source, 'date');
  const readOwingSince = createDateReader(source, 'dueDate');

  return (rows): CustomerRecord[] => {
    const [row] = rows;
    const party = readParty(row);
    const terms = { creditDays: readCreditDays(row), creditLimit: readCreditLimit(row) };
    const details = {
      area: readArea(row),
      address: readAddress(row),
      taxNumber: readTaxNumber(row),
      notes: readNote(row),
    };
    const fields = parseCustomer({ ...party, ...terms, ...details }, source.country);
    const statedNumber = Number(readCustomerNumber(row));
    const customerNumber =
      Number.isInteger(statedNumber) && statedNumber > 0 && statedNumber <= MAX_CUSTOMER_NUMBER ? statedNumber : null;
    const amount = readBalance(row);
    requireNonNegativeAmount(Math.abs(amount), 'balance');

    const statedDate = amount === 0 ? source.today : (readDate(row) ?? applyDefault(source, 'balanceDate'));
    const date = requirePastOrToday(statedDate, source.today);
    const owingSince = amount > 0 ? readOwingSince(row) : null;
    if (owingSince !== null && owingSince > date)
      throw new RuleError({ code: 'dateTooLate', maxDate: date }, 'dueDate');
    const fingerprint = `${party.key}|${amount}`;
    return [{ kind: 'customer', rows, date, amount, fingerprint, party, fields, customerNumber, owingSince }];
  };
}
