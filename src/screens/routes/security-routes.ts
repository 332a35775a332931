import { LicenceScreen } from '../licence/licence-screen';
import { LockSettingsScreen } from '../lock/lock-settings-screen';
import type { ScreenMap } from '../navigation';

export type SecurityRoutes = {
  LockSettings: undefined;
  Licence: undefined;
};

export const SECURITY_SCREENS: ScreenMap<keyof SecurityRoutes> = {
  LockSettings: LockSettingsScreen,
  Licence: LicenceScreen,
};
