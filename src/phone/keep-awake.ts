import type * as ExpoKeepAwake from 'expo-keep-awake';
import type { KeepAwake } from '../ports/device';

type KeepAwakeLibrary = Pick<typeof ExpoKeepAwake, 'activateKeepAwakeAsync' | 'deactivateKeepAwake'>;

/** All locks share one tag. A tag of its own that failed to release would keep the screen on for good. */
const TAG = 'long-job';

/** On Android both calls reject while the app has no activity, and so no screen to keep on. */
export function createKeepAwake(library: KeepAwakeLibrary): KeepAwake {
  let lockCount = 0;
  return {
    acquireLock() {
      if (lockCount++ === 0) library.activateKeepAwakeAsync(TAG).catch(console.warn);
      return () => {
        if (--lockCount === 0) library.deactivateKeepAwake(TAG).catch(console.warn);
      };
    },
  };
}
