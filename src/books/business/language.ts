import type { AppLanguage } from '../../domain/languages';
import { defineDeviceSetting } from '../device-settings';

/** The owner's language on this phone. Null follows the phone's own. */
export const LANGUAGE_SETTING = defineDeviceSetting<AppLanguage | null>('language', null);
