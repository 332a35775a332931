import type { ScreenMap } from '../navigation';

export type ReportRoutes = {
  Statement: { customerId: number };
};

export const REPORT_SCREENS: Partial<ScreenMap<keyof ReportRoutes>> = {};
