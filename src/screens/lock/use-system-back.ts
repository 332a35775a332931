import { useEffect, useEffectEvent } from 'react';
import { usePorts } from '../common/services';

/** Consumes system back while mounted. It subscribes only once, so the component mounted last has priority. */
export function useSystemBack(onBack: (() => void) | undefined): void {
  const { backButton } = usePorts();
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  useEffect(() => backButton.subscribe(() => handleBack()), [backButton]);
}
