import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DateRange, IsoDate } from '../domain/date';
import type { QueueKind } from '../domain/messages';
import type { LineItem } from '../domain/sale-total';
import type { ReportGroupName } from '../reports/catalog';

export type TabRoutes = Record<'Home' | 'Collect' | 'Customers' | 'Reports' | 'More', undefined>;

/** Every route with its parameters. `src/shell/screen-table.ts` gives each its component. */
export type Routes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  CustomerPicker: { target: 'NewSale' | 'NewPayment'; date?: IsoDate };
  NewSale: { customerId: number; date?: IsoDate; keptItem?: LineItem };
  EditSale: { entryId: number };
  EditWaitingBill: { billId: number };
  SetRates: undefined;
  NewPayment: { customerId: number };
  EditPayment: { entryId: number };
  Entry: { entryId: number };
  DayBook: { date: IsoDate; filter: 'all' | 'sale' | 'payment' };

  /** `openingId` chooses among the opening balances of a merged account. */
  CustomerForm: { customerId: number; openingId?: number } | undefined;
  Notebook: undefined;
  MergeCustomers: { customerId: number; otherId?: number };
  Fish: undefined;
  Ledger: { customerId: number };
  Adjustment: { customerId: number };
  Statement: { customerId: number };

  Crates: undefined;
  CustomerCrates: { customerId: number };
  Rounds: undefined;
  NewRound: undefined;
  Round: { roundId: number };
  /** `date` is that of the slips, and defaults to today. */
  Sending: { kind: QueueKind; date?: IsoDate };

  Cheques: undefined;
  Transfers: undefined;
  Disputes: undefined;
  Expenses: undefined;
  ExpenseForm: { expenseId: number } | { date: IsoDate } | undefined;
  EndOfDay: { date: IsoDate };
  PastCloses: undefined;
  Report: { groupName: ReportGroupName; range: DateRange };
  AuditLog: undefined;
  CheckBooks: undefined;

  Import: undefined;
  BankMatching: undefined;

  Backup: undefined;
  Restore: { source: 'drive' | 'file' };

  Settings: undefined;
  BusinessDetails: undefined;
  LockSettings: undefined;
  Licence: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}
