import { useEffect, useState } from 'react';
import { usePorts } from '../common/services';

/** Undefined until known. It is checked again on resume, since the user enrols a finger in the phone's settings. */
export function useBiometricsAvailable(): boolean | undefined {
  const { security, lifecycle } = usePorts();
  const [isAvailable, setIsAvailable] = useState<boolean>();

  useEffect(() => {
    function refreshAvailability(): void {
      void security.biometrics.isAvailable().then(setIsAvailable);
    }
    refreshAvailability();
    return lifecycle.subscribe(refreshAvailability);
  }, [security, lifecycle]);

  return isAvailable;
}
