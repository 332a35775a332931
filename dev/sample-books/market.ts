import type { CollectionPlace, PaymentMethod } from '../../src/domain/entry';
import type { Money } from '../../src/domain/money';
import type { Unit } from '../../src/domain/quantity';

export const RUPEE: Money = 100;

export interface Fish {
  name: string;
  unit: Unit;
  typicalRupees: number;
  /** The largest quantity on one line, in whole units. */
  maxQuantity: number;
}

export const FISH: readonly Fish[] = [
  { name: 'Sardine', unit: 'kg', typicalRupees: 140, maxQuantity: 40 },
  { name: 'Mackerel', unit: 'kg', typicalRupees: 220, maxQuantity: 30 },
  { name: 'Anchovy', unit: 'kg', typicalRupees: 180, maxQuantity: 20 },
  { name: 'Bombay Duck', unit: 'kg', typicalRupees: 160, maxQuantity: 20 },
  { name: 'Pink Perch', unit: 'kg', typicalRupees: 240, maxQuantity: 20 },
  { name: 'Tuna', unit: 'kg', typicalRupees: 260, maxQuantity: 25 },
  { name: 'Rohu', unit: 'kg', typicalRupees: 170, maxQuantity: 35 },
  { name: 'Katla', unit: 'kg', typicalRupees: 210, maxQuantity: 35 },
  { name: 'Squid', unit: 'kg', typicalRupees: 380, maxQuantity: 12 },
  { name: 'Prawns, medium', unit: 'kg', typicalRupees: 420, maxQuantity: 15 },
  { name: 'Pearl Spot', unit: 'kg', typicalRupees: 550, maxQuantity: 10 },
  { name: 'Seer Fish', unit: 'kg', typicalRupees: 850, maxQuantity: 12 },
  { name: 'White Pomfret', unit: 'kg', typicalRupees: 1100, maxQuantity: 8 },
  { name: 'Hilsa', unit: 'kg', typicalRupees: 1300, maxQuantity: 6 },
  { name: 'Sardine', unit: 'crate', typicalRupees: 3000, maxQuantity: 3 },
  { name: 'Mackerel', unit: 'crate', typicalRupees: 4800, maxQuantity: 2 },
  { name: 'Mud Crab', unit: 'piece', typicalRupees: 350, maxQuantity: 20 },
];

export const PAYMENT_CHANNELS: readonly { method: PaymentMethod; place: CollectionPlace; weight: number }[] = [
  { method: 'cash', place: 'field', weight: 4 },
  { method: 'cash', place: 'office', weight: 2 },
  { method: 'transfer', place: 'field', weight: 1 },
  { method: 'transfer', place: 'office', weight: 3 },
  { method: 'cheque', place: 'field', weight: 1 },
  { method: 'cheque', place: 'office', weight: 1 },
];

export const BANKS = ['SBI', 'Canara Bank', 'Federal Bank', 'Indian Bank', 'Bank of Baroda'];

export const EXPENSE_TYPES = [
  { category: 'Ice', note: 'Block ice', dailyProbability: 1, minRupees: 800, maxRupees: 4000 },
  { category: 'Labour', note: 'Loading, sorting', dailyProbability: 1, minRupees: 1500, maxRupees: 5000 },
  { category: 'Transport', note: 'Tempo hire', dailyProbability: 0.8, minRupees: 600, maxRupees: 3500 },
  { category: 'Fuel', note: 'Diesel', dailyProbability: 0.4, minRupees: 500, maxRupees: 3000 },
  { category: 'Packing', note: 'Boxes and tape', dailyProbability: 0.2, minRupees: 300, maxRupees: 2500 },
  { category: 'Market fee', note: null, dailyProbability: 0.15, minRupees: 200, maxRupees: 1000 },
  { category: 'Repairs', note: 'Freezer service', dailyProbability: 0.02, minRupees: 1000, maxRupees: 12_000 },
];
