import { requireIntegerInRange } from '../../domain/decimal';
import { type Money, requireNonNegativeAmount } from '../../domain/money';
import { normalizeName } from '../../domain/names';
import { type CountryCode, parsePhoneNumber } from '../../domain/phone-number';
import { parseNote, parseOptionalText, parseRequiredText } from '../../domain/strings';
import { RuleError } from '../../domain/violation';
import { getBusiness } from '../business/business';
import type { ReadContext, Transaction } from '../context';
import { recordAudit, updateRow } from '../record-audit';
import { queryOneRow } from '../sql/query-rows';
import { isRowReferenced } from '../sql/references';
import type { Customer } from '../tables';
import { getNextCustomerNumber, requireUnusedCustomerNumber } from './customer-numbers';

export const DEFAULT_CREDIT_DAYS = 7;
const CREDIT_DAYS_RANGE = { min: 0, max: 180 };
const MAX_ADDRESS_LENGTH = 300;

export interface CustomerInput {
  /** Defaults to the next in order. */
  customerNumber?: number | null;
  name: string;
  phone?: string | null;
  area?: string | null;
  address?: string | null;
  taxNumber?: string | null;
  creditDays?: number;
  creditLimit?: Money | null;
  notes?: string | null;
}

export type ParsedCustomer = Required<Omit<CustomerInput, 'customerNumber'>>;

export function requireCreditDays(creditDays: number): number {
  return requireIntegerInRange(creditDays, CREDIT_DAYS_RANGE, 'creditDays');
}

export function parseCustomer(input: CustomerInput, country: CountryCode): ParsedCustomer {
  const { creditDays = DEFAULT_CREDIT_DAYS, creditLimit = null } = input;
  return {
    name: parseRequiredText(input.name, 'name'),
    phone: parsePhoneNumber(input.phone ?? '', country),
    area: parseOptionalText(input.area, 'area'),
    address: parseOptionalText(input.address, 'address', MAX_ADDRESS_LENGTH),
    taxNumber: parseOptionalText(input.taxNumber, 'taxNumber'),
    creditDays: requireCreditDays(creditDays),
    creditLimit: creditLimit === null ? null : requireNonNegativeAmount(creditLimit, 'creditLimit'),
    notes: parseNote(input.notes, 'notes'),
  };
}

export function getCustomer(context: ReadContext, customerId: number): Promise<Customer> {
  return queryOneRow(context, 'SELECT * FROM customer WHERE id = ?', [customerId]);
}

/** Void entries count, since they stay in the ledger, and so does any other record of the customer. */
export function hasEntries(context: ReadContext, customerId: number): Promise<boolean> {
  return isRowReferenced(context, 'customer', customerId);
}

/** Returns the new customer's id. */
export async function createCustomer(tx: Transaction, input: CustomerInput): Promise<number> {
  const fields = parseCustomer(input, (await getBusiness(tx)).country);
  const typedNumber = input.customerNumber ?? null;
  const customerNumber = await (typedNumber === null
    ? getNextCustomerNumber(tx)
    : requireUnusedCustomerNumber(tx, typedNumber));
  const { id } = await tx.db
    .insertInto('customer')
    .values({ ...fields, customerNumber, nameKey: normalizeName(fields.name), createdAt: tx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await recordAudit(tx, { entity: 'customer', entityId: id, action: 'create', after: { ...fields, customerNumber } });
  return id;
}

export async function editCustomer(tx: Transaction, customerId: number, input: Partial<CustomerInput>): Promise<void> {
  const before = await getCustomer(tx, customerId);
  const fields = parseCustomer({ ...before, ...input }, (await getBusiness(tx)).country);
  const customerNumber = input.customerNumber ?? before.customerNumber;
  if (customerNumber !== null && customerNumber !== before.customerNumber) {
    await requireUnusedCustomerNumber(tx, customerNumber);
  }

  const changes = { ...fields, customerNumber, nameKey: normalizeName(fields.name) };
  if (Object.entries(changes).every(([key, value]) => before[key as keyof Customer] === value)) return;
  await updateRow(tx, 'customer', { action: 'edit', before, changes });
}

export async function setCustomerArchived(tx: Transaction, customerId: number, isArchived: boolean): Promise<void> {
  await updateRow(tx, 'customer', {
    action: isArchived ? 'archive' : 'unarchive',
    before: await getCustomer(tx, customerId),
    changes: { archivedAt: isArchived ? tx.now : null },
  });
}

export async function deleteCustomer(tx: Transaction, customerId: number): Promise<void> {
  if (await hasEntries(tx, customerId)) throw new RuleError({ code: 'customerHasEntries' });
  const { name, phone, area } = await getCustomer(tx, customerId);
  await tx.db.deleteFrom('customer').where('id', '=', customerId).execute();
  await recordAudit(tx, { entity: 'customer', entityId: customerId, action: 'delete', before: { name, phone, area } });
}

export type MessageSettings = Pick<Customer, 'phone' | 'language' | 'channel'>;

export async function setMessageSettings(
  tx: Transaction,
  customerId: number,
  { phone, language, channel }: MessageSettings,
): Promise<void> {
  const changes = { phone: parsePhoneNumber(phone ?? '', (await getBusiness(tx)).country), language, channel };
  await updateRow(tx, 'customer', { action: 'edit', before: await getCustomer(tx, customerId), changes });
}
