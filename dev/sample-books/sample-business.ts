import type { Business } from '../../src/domain/business';
import { createPhoneNumber, type CustomerProfile } from './customer-model';
import { RUPEE } from './market';

export const SAMPLE_BUSINESS = {
  name: 'Harbour Fresh Fish',
  phone: '+919000000000',
  address: 'Stall 14, Fisheries Harbour\nThoppumpady, Kochi 682005',
  taxNumber: '32AAAAA0000A1Z5',
  upiId: 'example@bank',
  units: ['kg', 'crate', 'piece'],
  tracksCrates: true,
  rounding: 10,
} satisfies Partial<Business>;

const CUSTOMERS: (Partial<CustomerProfile> & { name: string })[] = [
  {
    name: 'Neela Fish Stall',
    area: 'Fort Kochi',
    creditLimit: 100_000 * RUPEE,
    openingBalance: 12_400 * RUPEE,
    paymentDelayDays: 12,
  },
  {
    name: 'Hotel Sea Breeze',
    rateMarkup: 0.12,
    area: 'Marine Drive',
    address: '21 Marine Drive\nKochi 682031',
    taxNumber: '32BBBBB0000B1Z5',
    creditDays: 15,
    creditLimit: 150_000 * RUPEE,
  },
  { name: 'Ponni Fish Mart', area: 'Kaloor', openingBalance: 8650 * RUPEE },
  { name: 'Basheer & Sons', area: 'Mattancherry', creditDays: 3, notes: 'Collect after 3 pm.' },
  { name: 'Kayal Lunch Home', area: 'Vyttila', creditLimit: 50_000 * RUPEE },
  { name: 'ശ്രീ മുത്തപ്പൻ പച്ചമത്സ്യ വ്യാപാര കേന്ദ്രം തോപ്പുംപടി', area: 'Thoppumpady' },
  { name: 'Mary Fish Corner', area: 'Fort Kochi', creditDays: 0 },
  { name: 'Royal Caterers', rateMarkup: 0.08, area: 'Edappally', behaviour: 'late', creditLimit: 50_000 * RUPEE },
  { name: 'முருகன் மீன் கடை', area: 'Kaloor' },
  { name: 'Blue Wave Cold Store', area: 'Aroor', behaviour: 'prepaid' },
  { name: 'Anchor Restaurant', rateMarkup: 0.15, area: 'Marine Drive', creditDays: 30, creditLimit: 200_000 * RUPEE },
  { name: 'Shaji Fish Cart', area: 'Palluruthy', creditDays: 0, phone: null },
  { name: 'Lakshmi Mess', area: 'Kaloor', creditDays: 10 },
  { name: 'Tara Sea Foods', area: 'Aroor', behaviour: 'late', creditDays: 15, openingBalance: 21_000 * RUPEE },
  { name: "St. Antony's Fish Stall", area: 'Thoppumpady' },
  { name: 'Malabar Kitchen', area: 'Edappally', creditDays: 15, notes: 'Leave the bill with the manager.' },
  { name: 'Daily Catch', area: 'Vyttila', creditLimit: 40_000 * RUPEE },
  { name: 'Usha Fish Stall', area: 'Palluruthy', creditDays: 3 },
  {
    name: 'Golden Net Traders',
    area: 'Mattancherry',
    behaviour: 'defaulted',
    openingBalance: 34_500 * RUPEE,
    paymentDelayDays: 30,
  },
  { name: 'Backwater Homestay', area: 'Fort Kochi', creditDays: 10 },
  { name: 'Rahim Fish Mart', area: 'Mattancherry', openingBalance: 5200 * RUPEE },
  { name: 'Chandra Hotel', rateMarkup: 0.1, area: 'Vyttila', behaviour: 'late' },
  { name: 'Port Canteen', area: 'Thoppumpady', creditDays: 30 },
  { name: 'Sunrise Snack Bar', area: 'Aroor', behaviour: 'defaulted', paymentDelayDays: 30 },
  { name: 'Meenakshi Fish Stall', area: 'Kaloor' },
  {
    name: 'Coconut Grove Restaurant',
    rateMarkup: 0.12,
    area: 'Marine Drive',
    creditDays: 15,
    creditLimit: 100_000 * RUPEE,
  },
  { name: 'Joseph Fresh Fish', area: 'Palluruthy' },
  { name: 'Varsha Supermarket', area: 'Edappally', creditDays: 10, creditLimit: 100_000 * RUPEE },
  { name: 'Amma Pickles', area: 'Aroor' },
  { name: 'Babu Fish Van', creditDays: 3, phone: null },
];

export const SAMPLE_CUSTOMERS: readonly CustomerProfile[] = CUSTOMERS.map((customer, index) => ({
  phone: createPhoneNumber(index),
  creditDays: 7,
  behaviour: 'punctual',
  ...customer,
}));
