import type { ReactNode } from 'react';
import type { SecurityPorts } from '../../src/ports/security';
import { type BiometricsResponse, createFakeSecurityPorts } from '../../test/fakes/security-ports';
import type { DevDevice } from '../dev-device';
import { createStoredValue } from '../phone-storage';
import { createLocalLicenceProvider, loadKeyPair, storedPurchase } from './local-licence-provider';

const BACKGROUND_DURATIONS_SECONDS = [59, 60];
const RESPONSE_LABELS: Record<BiometricsResponse, string> = {
  accept: 'Fingerprint matches',
  reject: 'Fingerprint is refused',
  unavailable: 'No fingerprint sensor',
};

const storedResponse = createStoredValue<BiometricsResponse>('phone', 'biometricsResponse', 'accept');

interface SecurityControlsProps {
  device: DevDevice;
  onResponseChange: (response: BiometricsResponse) => void;
}

function SecurityControls({ device: { clock, lifecycle }, onResponseChange }: SecurityControlsProps): ReactNode {
  function simulateBackground(seconds: number): void {
    lifecycle.emitState('background');
    clock.advanceTime(seconds * 1000);
    lifecycle.emitState('active');
  }

  return (
    <fieldset>
      <legend>Lock and licence</legend>
      {(Object.keys(RESPONSE_LABELS) as BiometricsResponse[]).map((response) => (
        <label key={response}>
          <input
            type="radio"
            name="biometricsResponse"
            defaultChecked={response === storedResponse.getValue()}
            onChange={() => onResponseChange(response)}
          />
          {RESPONSE_LABELS[response]}
        </label>
      ))}
      {BACKGROUND_DURATIONS_SECONDS.map((seconds) => (
        <button key={seconds} onClick={() => simulateBackground(seconds)}>
          Background for {seconds} s
        </button>
      ))}
      <button onClick={() => storedPurchase.setValue(null)}>Erase the store’s purchase</button>
    </fieldset>
  );
}

export async function createDevSecurity(device: DevDevice): Promise<{ ports: SecurityPorts; controls: ReactNode }> {
  const { privateKey, publicKey } = await loadKeyPair();
  const licenceProvider = createLocalLicenceProvider(device, privateKey);
  const ports = { ...createFakeSecurityPorts(), licencePublicKey: publicKey, licenceProvider };
  ports.biometrics.response = storedResponse.getValue();

  function setResponse(response: BiometricsResponse): void {
    ports.biometrics.response = response;
    storedResponse.setValue(response);
  }

  return { ports, controls: <SecurityControls device={device} onResponseChange={setResponse} /> };
}
