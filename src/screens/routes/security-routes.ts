import type { ScreenMap } from '../navigation';

export type SecurityRoutes = {
  LockSettings: undefined;
  Licence: undefined;
};

export const SECURITY_SCREENS: Partial<ScreenMap<keyof SecurityRoutes>> = {};
