import type { CustomerWithBalance } from '../../books/adjustments/opening-balance';
import { MAX_CUSTOMER_NUMBER } from '../../books/customers/customer-numbers';
import { DEFAULT_CREDIT_DAYS } from '../../books/customers/customer-store';
import type { Customer } from '../../books/tables';
import type { Currency } from '../../domain/currency';
import { readSearchDigits } from '../../domain/customer-search';
import type { IsoDate } from '../../domain/date';
import { parseDecimal } from '../../domain/decimal';
import type { Adjustment } from '../../domain/entry';
import { parseOptionalMoney } from '../../domain/money';
import { type CountryCode, parsePhoneNumber, type PhoneInput, splitPhoneNumber } from '../../domain/phone-number';
import { formatMoneyInput } from '../../text/format-money';

export interface StoredCustomer {
  customer: Customer;
  opening: Adjustment | null;
}

export interface OpeningDates {
  date: IsoDate;
  /** Null for a balance that is due after the customer's credit days. */
  owingSince: IsoDate | null;
}

/** `amount` and `direction` belong to the opening balance. */
export interface CustomerFormValues extends OpeningDates {
  /** Blank for the next in order. */
  customerNumber: string;
  name: string;
  phone: PhoneInput;
  area: string;
  address: string;
  taxNumber: string;
  creditDays: string;
  creditLimit: string;
  notes: string;
  amount: string;
  direction: 'owes' | 'advance';
}

export function buildCustomerFormValues(
  { customer, opening }: Partial<StoredCustomer>,
  { country, currency, today }: { country: CountryCode; currency: Currency; today: IsoDate },
): CustomerFormValues {
  const { date = today, dueDate = null } = opening ?? {};
  return {
    customerNumber: String(customer?.customerNumber ?? ''),
    name: customer?.name ?? '',
    phone: splitPhoneNumber(customer?.phone ?? null, country),
    area: customer?.area ?? '',
    address: customer?.address ?? '',
    taxNumber: customer?.taxNumber ?? '',
    creditDays: String(customer?.creditDays ?? DEFAULT_CREDIT_DAYS),
    creditLimit: formatMoneyInput(customer?.creditLimit ?? null, currency),
    notes: customer?.notes ?? '',
    amount: formatMoneyInput(opening?.amount ?? null, currency),
    direction: opening && opening.amount < 0 ? 'advance' : 'owes',
    date,
    owingSince: dueDate !== null && dueDate <= date ? dueDate : null,
  };
}

/** Puts the text of a search that found nobody into the field that it was meant for. */
export function applySearchText(values: CustomerFormValues, searchText: string): CustomerFormValues {
  const digits = readSearchDigits(searchText);
  if (digits === null) return { ...values, name: searchText };
  return Number(digits) <= MAX_CUSTOMER_NUMBER
    ? { ...values, customerNumber: digits }
    : { ...values, phone: { ...values.phone, nationalNumber: searchText } };
}

/** A debt cannot start after the date on which it stood, so `owingSince` follows an earlier `date`. */
export function getOwingSince({ date, owingSince }: OpeningDates): IsoDate | null {
  return owingSince !== null && owingSince > date ? date : owingSince;
}

export function parseCustomerForm(
  values: CustomerFormValues,
  currency: Currency,
  stored: Partial<StoredCustomer>,
): CustomerWithBalance {
  const { customerNumber, name, area, address, taxNumber, notes, date } = values;
  const customer = {
    customerNumber: customerNumber.trim() === '' ? null : parseDecimal(customerNumber, 0, 'customerNumber'),
    name,
    area,
    address,
    taxNumber,
    notes,
    phone: parsePhoneNumber(values.phone.nationalNumber, values.phone.country),
    creditDays: parseDecimal(values.creditDays, 0, 'creditDays'),
    creditLimit: parseOptionalMoney(values.creditLimit, currency, 'creditLimit'),
  };
  const openingAmount = parseOptionalMoney(values.amount, currency, 'amount') ?? 0;
  const amount = values.direction === 'owes' ? openingAmount : -openingAmount;
  const openingBalance = { amount, date, owingSince: getOwingSince(values), entryId: stored.opening?.id };
  return { customer, openingBalance, editedId: stored.customer?.id };
}
