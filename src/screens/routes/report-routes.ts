import type { DateRange } from '../../domain/date';
import type { ReportGroupName } from '../../reports/catalog';
import type { ScreenMap } from '../navigation';
import { ReportScreen } from '../reports/report-screen';
import { StatementScreen } from '../reports/statement-screen';

export type ReportRoutes = {
  Report: { groupName: ReportGroupName; range: DateRange };
  Statement: { customerId: number };
};

export const REPORT_SCREENS: ScreenMap<keyof ReportRoutes> = { Report: ReportScreen, Statement: StatementScreen };
