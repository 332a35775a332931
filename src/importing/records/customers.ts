import { parseCustomer } from '../../books/customers/customer-store';
import { requirePastOrToday } from '../../domain/date';
import { requireNonNegativeAmount } from '../../domain/money';
import { RuleError } from '../../domain/violation';
import type { SheetRow } from '../sheet';
import { createDateReader, createMoneyReader, createNumberReader, createTextReader } from '../table/columns';
import { CellError } from '../table/row-error';
import { getCell } from '../table/table';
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

export function createCustomerParser(source: Source): (row: SheetRow) => CustomerRecord[] {
  const readParty = createPartyReader(source);
  const readArea = createTextReader(source, 'area');
  const readNote = createTextReader(source, 'note');
  const readCreditDays = createCreditDaysReader(source);
  const readCreditLimit = createMoneyReader(source, 'creditLimit', 'debit');
  const readBalance = createMoneyReader(source, 'balance', 'debit');
  const readAdvance = createMoneyReader(source, 'credit', 'credit');
  const readDate = createDateReader(source, 'date');
  const readOwingSince = createDateReader(source, 'dueDate');

  return (row) => {
    const party = readParty(row);
    const terms = { creditDays: readCreditDays(row), creditLimit: readCreditLimit(row) };
    const fields = parseCustomer({ ...party, ...terms, area: readArea(row), notes: readNote(row) }, source.country);
    const amount = (readBalance(row) ?? 0) - Math.abs(readAdvance(row) ?? 0);
    requireNonNegativeAmount(Math.abs(amount), 'balance');

    const statedDate = amount === 0 ? source.today : (readDate(row) ?? applyDefault(source, 'balanceDate'));
    const date = requirePastOrToday(statedDate, source.today);
    const owingSince = (amount > 0 ? readOwingSince(row) : null) ?? date;
    if (owingSince > date) throw new RuleError({ code: 'dateTooLate', maxDate: date }, 'dueDate');
    return [
      { kind: 'customer', rows: [row], date, amount, fingerprint: `${party.key}|${amount}`, party, fields, owingSince },
    ];
  };
}
