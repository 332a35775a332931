import type * as ExpoScreenCapture from 'expo-screen-capture';
import type { AppSwitcher } from '../../ports/security';

const MAX_BLUR_INTENSITY = 1;

type ScreenCaptureLibrary = Pick<
  typeof ExpoScreenCapture,
  | 'allowScreenCaptureAsync'
  | 'disableAppSwitcherProtectionAsync'
  | 'enableAppSwitcherProtectionAsync'
  | 'preventScreenCaptureAsync'
>;

export function createAppSwitcher(library: ScreenCaptureLibrary, isIos: boolean): AppSwitcher {
  function setPreviewHidden(isHidden: boolean): Promise<void> {
    if (isIos) {
      return isHidden
        ? library.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : library.disableAppSwitcherProtectionAsync();
    }
    // FLAG_SECURE, which blocks screenshots too.
    return isHidden ? library.preventScreenCaptureAsync() : library.allowScreenCaptureAsync();
  }
  return { setPreviewHidden: (isHidden) => void setPreviewHidden(isHidden).catch(console.error) };
}
