import type { ScreenMap } from '../navigation';

export type ImportRoutes = {
  Import: undefined;
  BankMatching: undefined;
};

export const IMPORT_SCREENS: Partial<ScreenMap<keyof ImportRoutes>> = {};
