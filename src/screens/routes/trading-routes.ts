import type { IsoDate } from '../../domain/date';
import { CustomerFormScreen } from '../customers/customer-form';
import { CustomerPickerScreen } from '../customers/customer-picker-screen';
import { DayBookScreen } from '../home/day-book-screen';
import { LedgerScreen } from '../ledger/ledger-screen';
import type { ScreenMap } from '../navigation';
import { EditPaymentScreen, NewPaymentScreen } from '../payment/payment-screens';
import { EditSaleScreen, NewSaleScreen } from '../sale/sale-screens';
import { BusinessDetailsScreen } from '../settings/business-details-screen';
import { SettingsScreen } from '../settings/settings-screen';

export type TradingRoutes = {
  DayBook: { date: IsoDate; filter: 'all' | 'sale' | 'payment' };
  CustomerForm: { customerId: number } | undefined;
  Ledger: { customerId: number };
  CustomerPicker: { target: 'NewSale' | 'NewPayment' };
  NewSale: { customerId: number };
  EditSale: { entryId: number };
  NewPayment: { customerId: number };
  EditPayment: { entryId: number };
  Settings: undefined;
  BusinessDetails: undefined;
};

export const TRADING_SCREENS: ScreenMap<keyof TradingRoutes> = {
  DayBook: DayBookScreen,
  CustomerForm: CustomerFormScreen,
  Ledger: LedgerScreen,
  CustomerPicker: CustomerPickerScreen,
  NewSale: NewSaleScreen,
  EditSale: EditSaleScreen,
  NewPayment: NewPaymentScreen,
  EditPayment: EditPaymentScreen,
  Settings: SettingsScreen,
  BusinessDetails: BusinessDetailsScreen,
};
