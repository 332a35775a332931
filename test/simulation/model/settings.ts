import type { CustomerInput } from '../../../src/books/customers/customer-store';
import type { MergeRequest } from '../../../src/books/customers/merge-customers';
import type { Business } from '../../../src/domain/business';
import { applySpareCredit } from './account';
import { addViolationIf, getRow, type Model } from './state';

export const CURRENCY_DECIMALS: Record<string, number> = { INR: 2, LKR: 2, KWD: 3, JPY: 0 };

export function createCustomer(model: Model, { creditDays = 7 }: CustomerInput): void {
  addViolationIf(model, creditDays > 180, 'outOfRange');
  model.customers.push({ id: ++model.lastCustomerId, creditDays, isArchived: false });
}

export function editCustomer(model: Model, customerId: number, input: Partial<CustomerInput>): void {
  const customer = getRow(model.customers, customerId);
  customer.creditDays = input.creditDays ?? customer.creditDays;
  addViolationIf(model, customer.creditDays > 180, 'outOfRange');
}

export function setCustomerArchived(model: Model, customerId: number, isArchived: boolean): void {
  getRow(model.customers, customerId).isArchived = isArchived;
}

export function deleteCustomer(model: Model, customerId: number): void {
  const hasEntries =
    [...model.entries, ...model.waitingBills, ...model.crateMoves].some((row) => row.customerId === customerId) ||
    model.rounds.some(({ customerIds }) => customerIds.includes(customerId));
  model.openedMessages = model.openedMessages.filter((message) => message.customerId !== customerId);
  addViolationIf(model, hasEntries, 'customerHasEntries');
  model.customers = model.customers.filter(({ id }) => id !== customerId);
}

export function mergeCustomers(model: Model, { keptId, mergedId, reason }: MergeRequest): void {
  addViolationIf(model, reason === '', 'reasonRequired');
  getRow(model.customers, keptId).isArchived &&= getRow(model.customers, mergedId).isArchived;
  model.customers = model.customers.filter(({ id }) => id !== mergedId);
  for (const row of [...model.entries, ...model.waitingBills, ...model.crateMoves, ...model.openedMessages]) {
    if (row.customerId === mergedId) row.customerId = keptId;
  }
  for (const round of model.rounds) round.customerIds = round.customerIds.map((id) => (id === mergedId ? keptId : id));
  applySpareCredit(model, keptId);
}

export function saveBusiness(model: Model, { rounding, currencyCode = '' }: Partial<Business>): void {
  const decimals = CURRENCY_DECIMALS[currencyCode] ?? model.currencyDecimals;
  const hasAmounts = model.entries.length + model.waitingBills.length + model.expenses.length + model.closes.length > 0;
  addViolationIf(model, hasAmounts && decimals !== model.currencyDecimals, 'currencyDecimalsDiffer');
  model.currencyDecimals = decimals;
  model.rounding = rounding ?? model.rounding;
}

export function raiseNextNumber(model: Model, name: 'bill' | 'receipt', nextNumber: number): void {
  const kind = name === 'bill' ? 'sale' : 'payment';
  const isUsed = model.entries.some((entry) => entry.kind === kind && Number(entry.number) >= nextNumber);
  addViolationIf(model, nextNumber < 1 || isUsed, 'outOfRange');
  model.nextNumbers[name] = nextNumber;
}
