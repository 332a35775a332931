import type { IsoDate } from '../../domain/date';
import { EntryScreen } from '../entry/entry-screen';
import type { ScreenMap } from '../navigation';

export type OfficeRoutes = {
  Cheques: undefined;
  Transfers: undefined;
  Disputes: undefined;
  Adjustment: { customerId: number };
  Expenses: undefined;
  ExpenseForm: { expenseId: number } | undefined;
  EndOfDay: { date: IsoDate };
  PastCloses: undefined;
  AuditLog: undefined;
  CheckBooks: undefined;
  Entry: { entryId: number };
};

export const OFFICE_SCREENS: Partial<ScreenMap<keyof OfficeRoutes>> = { Entry: EntryScreen };
