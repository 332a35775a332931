import { BankMatchingScreen } from '../importing/bank-matching-screen';
import { ImportScreen } from '../importing/import-screen';
import type { ScreenMap } from '../navigation';

export type ImportRoutes = {
  Import: undefined;
  BankMatching: undefined;
};

export const IMPORT_SCREENS: ScreenMap<keyof ImportRoutes> = {
  Import: ImportScreen,
  BankMatching: BankMatchingScreen,
};
