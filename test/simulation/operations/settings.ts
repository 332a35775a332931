import { saveBusiness } from '../../../src/books/business/business';
import { raiseNextNumber } from '../../../src/books/business/sequences';
import type { Transaction } from '../../../src/books/context';
import {
  createCustomer,
  deleteCustomer,
  editCustomer,
  setCustomerArchived,
} from '../../../src/books/customers/customer-store';
import { mergeCustomers } from '../../../src/books/customers/merge-customers';
import { renameItem, setItemHidden } from '../../../src/books/items/item-store';
import { resolveItemId } from '../../../src/books/sales/sale-lines';
import { MAX_DATE } from '../model/account';
import * as settingsModel from '../model/settings';
import { createStep, type Operation, type OperationInput, selectCustomerId, selectItem } from './operation';

/** Few accounts make operations interact. */
const MAX_CUSTOMER_COUNT = 3;

function selectCreditDays(input: OperationInput): number {
  return input.isInvalid ? 181 : selectItem([7, 0, 3, 30, 180], input.variantIndex);
}

/** Moves every line of the simulation's fish to a new item, which ends up with the same name. */
async function renameAndMergeFish(tx: Transaction): Promise<void> {
  const itemId = await resolveItemId(tx, 'Sardine', 'kg');
  await renameItem(tx, itemId, 'Mathi');
  await resolveItemId(tx, 'Sardine', 'kg');
  await renameItem(tx, itemId, 'Sardine');
}

async function setFishHidden(tx: Transaction, isHidden: boolean): Promise<void> {
  await setItemHidden(tx, await resolveItemId(tx, 'Sardine', 'kg'), isHidden);
}

export const SETTINGS_OPERATIONS: Record<string, Operation> = {
  createCustomer: {
    weight: 4,
    planStep(model, input) {
      if (model.customers.length === MAX_CUSTOMER_COUNT) return null;
      const request = { name: 'Tara Hotel', creditDays: selectCreditDays(input) };
      return createStep(createCustomer, settingsModel.createCustomer, [request], MAX_DATE);
    },
  },
  editCustomer: {
    weight: 1,
    planStep(model, input) {
      const changes = { creditDays: selectCreditDays(input) };
      return createStep(editCustomer, settingsModel.editCustomer, [selectCustomerId(model, input), changes], MAX_DATE);
    },
  },
  setCustomerArchived: {
    weight: 1,
    planStep(model, input) {
      const { id, isArchived } = selectItem(model.customers, input.customerIndex);
      return createStep(setCustomerArchived, settingsModel.setCustomerArchived, [id, !isArchived], MAX_DATE);
    },
  },
  deleteCustomer: {
    weight: 2,
    planStep(model, input) {
      if (model.customers.length === 1) return null;
      const unused = model.customers.find(({ id }) => model.entries.every(({ customerId }) => customerId !== id));
      const customerId = unused?.id ?? selectCustomerId(model, input);
      return createStep(deleteCustomer, settingsModel.deleteCustomer, [customerId], MAX_DATE);
    },
  },
  mergeCustomers: {
    weight: 1,
    planStep(model, input) {
      if (model.customers.length === 1) return null;
      const mergedId = selectItem(model.customers, input.customerIndex + 1).id;
      const request = { keptId: selectCustomerId(model, input), mergedId, reason: input.reason };
      return createStep(mergeCustomers, settingsModel.mergeCustomers, [request], null);
    },
  },
  // The model has no items, so these two must change none of its figures.
  renameItem: { weight: 1, planStep: () => createStep(renameAndMergeFish, () => {}, [], MAX_DATE) },
  setItemHidden: {
    weight: 1,
    planStep: (_model, input) => createStep(setFishHidden, () => {}, [input.variantIndex % 2 === 0], MAX_DATE),
  },
  setRounding: {
    weight: 1,
    planStep(_model, input) {
      const rounding = selectItem([10, 5, 0] as const, input.variantIndex);
      return createStep(saveBusiness, settingsModel.saveBusiness, [{ rounding }], MAX_DATE);
    },
  },
  setCurrency: {
    weight: 1,
    planStep(_model, input) {
      const currencyCode = selectItem(Object.keys(settingsModel.CURRENCY_DECIMALS), input.variantIndex);
      return createStep(saveBusiness, settingsModel.saveBusiness, [{ currencyCode }], MAX_DATE);
    },
  },
  raiseNextNumber: {
    weight: 1,
    planStep(model, input) {
      const name = selectItem(['bill', 'receipt'] as const, input.variantIndex);
      const nextNumber = model.nextNumbers[name] + (input.isInvalid ? -1 : input.amount);
      return createStep(raiseNextNumber, settingsModel.raiseNextNumber, [name, nextNumber], MAX_DATE);
    },
  },
};
