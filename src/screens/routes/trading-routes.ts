import type { IsoDate } from '../../domain/date';
import type { ScreenMap } from '../navigation';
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

export const TRADING_SCREENS: Partial<ScreenMap<keyof TradingRoutes>> = {
  Settings: SettingsScreen,
  BusinessDetails: BusinessDetailsScreen,
};
