import { Semaphore } from 'async-mutex';
import { useContext, useLayoutEffect, useState } from 'react';
import { CoveredContext } from '../../ui/sheet';

/** Returns a function that resolves once the lock does not cover the screens. After an unmount it never resolves. */
export function useWaitUntilUncovered(): () => Promise<void> {
  const isCovered = useContext(CoveredContext);
  const [semaphore] = useState(() => new Semaphore(0));
  useLayoutEffect(() => {
    semaphore.setValue(isCovered ? 0 : 1);
    return () => semaphore.setValue(0);
  }, [semaphore, isCovered]);
  return () => semaphore.waitForUnlock();
}
