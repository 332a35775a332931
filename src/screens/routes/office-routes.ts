import type { IsoDate } from '../../domain/date';
import { AdjustmentScreen } from '../adjustments/adjustment-screen';
import { AuditLogScreen } from '../audit/audit-log-screen';
import { CheckBooksScreen } from '../check/check-books-screen';
import { ChequesScreen } from '../cheques/cheques-screen';
import { EndOfDayScreen } from '../closing/end-of-day-screen';
import { PastClosesScreen } from '../closing/past-closes-screen';
import { DisputesScreen } from '../disputes/disputes-screen';
import { EntryScreen } from '../entry/entry-screen';
import { ExpenseFormScreen } from '../expenses/expense-form-screen';
import { ExpensesScreen } from '../expenses/expenses-screen';
import type { ScreenMap } from '../navigation';
import { TransfersScreen } from '../transfers/transfers-screen';

export type OfficeRoutes = {
  Cheques: undefined;
  Transfers: undefined;
  Disputes: undefined;
  Adjustment: { customerId: number };
  Expenses: undefined;
  ExpenseForm: { expenseId: number } | { date: IsoDate } | undefined;
  EndOfDay: { date: IsoDate };
  PastCloses: undefined;
  AuditLog: undefined;
  CheckBooks: undefined;
  Entry: { entryId: number };
};

export const OFFICE_SCREENS: ScreenMap<keyof OfficeRoutes> = {
  Cheques: ChequesScreen,
  Transfers: TransfersScreen,
  Disputes: DisputesScreen,
  Adjustment: AdjustmentScreen,
  Expenses: ExpensesScreen,
  ExpenseForm: ExpenseFormScreen,
  EndOfDay: EndOfDayScreen,
  PastCloses: PastClosesScreen,
  AuditLog: AuditLogScreen,
  CheckBooks: CheckBooksScreen,
  Entry: EntryScreen,
};
