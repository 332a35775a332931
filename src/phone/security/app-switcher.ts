import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { AppSwitcher } from '../../ports/security';

const MAX_BLUR_INTENSITY = 1;

function setPreviewHidden(isHidden: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isHidden ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : disableAppSwitcherProtectionAsync();
  }
  // FLAG_SECURE, which blocks screenshots too.
  return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}

export const appSwitcher: AppSwitcher = {
  setPreviewHidden: (isHidden) => void setPreviewHidden(isHidden).catch(console.error),
};
