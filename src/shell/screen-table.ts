import type { ComponentType } from 'react';
import { AdjustmentScreen } from '../screens/adjustments/adjustment-screen';
import { AuditLogScreen } from '../screens/audit/audit-log-screen';
import { BackupScreen } from '../screens/backup/backup-screen';
import { RestoreScreen } from '../screens/backup/restore/restore-screen';
import { BankMatchingScreen } from '../screens/bank-matching/bank-matching-screen';
import { CheckBooksScreen } from '../screens/check/check-books-screen';
import { ChequesScreen } from '../screens/cheques/cheques-screen';
import { EndOfDayScreen } from '../screens/closing/end-of-day-screen';
import { PastClosesScreen } from '../screens/closing/past-closes-screen';
import { CratesScreen } from '../screens/crates/crates-screen';
import { CustomerCratesScreen } from '../screens/crates/customer-crates-screen';
import { CustomerFormScreen } from '../screens/customers/customer-form';
import { CustomerPickerScreen } from '../screens/customers/customer-picker-screen';
import { MergeCustomersScreen } from '../screens/customers/merge-customers-screen';
import { NotebookScreen } from '../screens/customers/notebook-screen';
import { DisputesScreen } from '../screens/disputes/disputes-screen';
import { EntryScreen } from '../screens/entry/entry-screen';
import { ExpenseFormScreen } from '../screens/expenses/expense-form-screen';
import { ExpensesScreen } from '../screens/expenses/expenses-screen';
import { FishScreen } from '../screens/fish/fish-screen';
import { DayBookScreen } from '../screens/home/day-book-screen';
import { ImportScreen } from '../screens/importing/import-screen';
import { LedgerScreen } from '../screens/ledger/ledger-screen';
import { LicenceScreen } from '../screens/licence/licence-screen';
import { LockSettingsScreen } from '../screens/lock/lock-settings-screen';
import { OnboardingScreen } from '../screens/onboarding/onboarding-screen';
import { EditPaymentScreen, NewPaymentScreen } from '../screens/payment/payment-screens';
import { ReportScreen } from '../screens/reports/report-screen';
import { StatementScreen } from '../screens/reports/statement-screen';
import { NewRoundScreen } from '../screens/rounds/new-round-screen';
import { RoundScreen } from '../screens/rounds/round-screen';
import { RoundsScreen } from '../screens/rounds/rounds-screen';
import type { RouteProps, Routes } from '../screens/routes';
import { EditSaleScreen, EditWaitingBillScreen, NewSaleScreen } from '../screens/sale/sale-screens';
import { SendingScreen } from '../screens/sending/sending-screen';
import { BusinessDetailsScreen } from '../screens/settings/business-details-screen';
import { SettingsScreen } from '../screens/settings/settings-screen';
import { TransfersScreen } from '../screens/transfers/transfers-screen';
import { SetRatesScreen } from '../screens/waiting/set-rates-screen';
import { TabNavigator } from './tab-navigator';

export const SCREENS: { [Name in keyof Routes]: ComponentType<RouteProps<Name>> } = {
  Onboarding: OnboardingScreen,
  Tabs: TabNavigator,

  CustomerPicker: CustomerPickerScreen,
  NewSale: NewSaleScreen,
  EditSale: EditSaleScreen,
  EditWaitingBill: EditWaitingBillScreen,
  SetRates: SetRatesScreen,
  NewPayment: NewPaymentScreen,
  EditPayment: EditPaymentScreen,
  Entry: EntryScreen,
  DayBook: DayBookScreen,

  CustomerForm: CustomerFormScreen,
  Notebook: NotebookScreen,
  MergeCustomers: MergeCustomersScreen,
  Fish: FishScreen,
  Ledger: LedgerScreen,
  Adjustment: AdjustmentScreen,
  Statement: StatementScreen,

  Crates: CratesScreen,
  CustomerCrates: CustomerCratesScreen,
  Rounds: RoundsScreen,
  NewRound: NewRoundScreen,
  Round: RoundScreen,
  Sending: SendingScreen,

  Cheques: ChequesScreen,
  Transfers: TransfersScreen,
  Disputes: DisputesScreen,
  Expenses: ExpensesScreen,
  ExpenseForm: ExpenseFormScreen,
  EndOfDay: EndOfDayScreen,
  PastCloses: PastClosesScreen,
  Report: ReportScreen,
  AuditLog: AuditLogScreen,
  CheckBooks: CheckBooksScreen,

  Import: ImportScreen,
  BankMatching: BankMatchingScreen,

  Backup: BackupScreen,
  Restore: RestoreScreen,

  Settings: SettingsScreen,
  BusinessDetails: BusinessDetailsScreen,
  LockSettings: LockSettingsScreen,
  Licence: LicenceScreen,
};

const ONBOARDING_ROUTES: (keyof Routes)[] = ['Onboarding', 'Restore'];
const OWNER_ROUTES = (Object.keys(SCREENS) as (keyof Routes)[]).filter((name) => name !== 'Onboarding');

/** The first is the initial route. */
export function listRouteNames(isOnboarded: boolean): (keyof Routes)[] {
  return isOnboarded ? OWNER_ROUTES : ONBOARDING_ROUTES;
}
