import type { RecentLine } from '../books/sales/item-suggestions';
import { countDaysBetween, type IsoDate } from '../domain/date';
import type { Unit } from '../domain/quantity';
import { formatTime } from './format-date';

export const SALE_TEXT = {
  title: 'New sale',
  save: 'Save sale',
  fish: 'Fish',
  chooseFish: 'Choose fish',
  fishName: 'Fish name',
  chargeSection: 'Charges',
  chargeNames: ['Ice', 'Packing', 'Transport'],
  newItemSection: 'New',
  amountOnly: 'Amount only',
  quantity: 'Quantity',
  rate: 'Rate',
  addLine: 'Line',
  addLineLabel: 'Add line',
  removeLine: 'Remove this line',
  discount: 'Discount',
  paidNow: 'Paid now',
  paidInFull: 'whole bill',
  removePaidNow: 'Remove paid now',
  paidMethod: 'Paid by',
  paidMethods: { cash: 'Cash', transfer: 'UPI / transfer' },
  describeUnit: (unit: Unit): string => `By the ${unit}`,
  describeNewItem: (name: string): string => `Add “${name}”`,
  describeWeighings: (weighings: string, total: string): string => `${weighings.replaceAll('+', ' + ')} = ${total}`,
  describeRemoval: (item: string): string => `Remove ${item}`,
  describeDueDate: (date: string): string => `due ${date}`,
  describeSubtotal: (amount: string): string => `Subtotal ${amount}`,
  describeRoundOff: (amount: string): string => `Round off ${amount}`,
  describeUnusualQuantity: (usual: string): string => `Check the quantity: usually about ${usual}.`,
  describeUnusualRate: (usual: string): string => `Check the rate: usually about ${usual}.`,
  describeOverLimit: (balance: string, limit: string): string =>
    `Will owe ${balance}, over the credit limit of ${limit}.`,
  describeUnclearedCheques: (amount: string): string => `Cheques for ${amount} have not cleared yet.`,
  describeRateAge({ date, createdAt }: RecentLine, today: IsoDate): string {
    const dayCount = countDaysBetween(date, today);
    if (dayCount <= 0) return `as at ${formatTime(createdAt)}`;
    return dayCount === 1 ? 'yesterday' : `${dayCount} days ago`;
  },
};

export const EDIT_TEXT = {
  save: 'Save changes',
  saleReasons: ['Wrong weight', 'Wrong rate', 'Wrong customer', 'Wrong date'],
  paymentReasons: ['Wrong amount', 'Wrong method', 'Wrong customer', 'Wrong date'],
  describeSale: (number: string): string => `Edit bill ${number}`,
  describePayment: (number: string): string => `Edit receipt ${number}`,
  describeUnmovedPayment: (title: string, amount: string): string =>
    `The ${amount} paid with this bill does not move with it. Edit ${title} too.`,
};

export const SAVED_TEXT = {
  sendSlip: 'Send slip',
  undo: 'Undo',
  undoReason: 'Undone right after saving',
  undone: 'It stays in the ledger, marked void.',
  describeSaved: (title: string, amount: string): string => `${title} saved · ${amount}`,
  describeUndone: (title: string): string => `${title} undone`,
  describePaid: (amount: string): string => `Paid ${amount}`,
  describeOwing: (name: string, amount: string): string => `${name} now owes ${amount}`,
  describeAdvance: (name: string, amount: string): string => `${name} now has an advance of ${amount}`,
};
