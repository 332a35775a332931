import type { ReactNode } from 'react';
import type { BackupPorts } from '../../src/ports/backup';
import { sleep, startTimer } from '../../src/phone/backup/timers';
import { createFakeGoogleAuth } from '../../test/fakes/backup-ports';
import type { DriveFault, FakeDrive } from '../../test/fakes/drive/fake-drive';
import type { DevDevice } from '../dev-device';
import { applyRequestedDamage, devQuarantine, requestDatabaseDamage } from './dev-damage';
import { clearDevDrive, loadDevDrive, loadDevPrivateFiles } from './dev-storage';

const LATENCY_MS = 120;
const SLOW_BITS_PER_SECOND = 128_000;

const FAULTS: Record<string, DriveFault | undefined> = {
  Works: undefined,
  'Drive is full': { status: 403, reason: 'storageQuotaExceeded' },
  'Rate limit': { status: 403, reason: 'userRateLimitExceeded' },
  'Server error': { status: 503, reason: 'backendError' },
  'Sign-in is revoked': { status: 401, reason: 'authError' },
  'Scope is not granted': { status: 403, reason: 'insufficientPermissions' },
  'Responses are lost': 'responseLost',
  'Responses are cut short': 'bodyCut',
  'No response': 'hang',
};

async function damageNewestFile(drive: FakeDrive): Promise<void> {
  const [file] = [...drive.files.values()].sort((first, second) =>
    second.modifiedTime.localeCompare(first.modifiedTime),
  );
  if (!file) return;
  file.content.fill(0, -8);
  await drive.onFileSaved?.(file);
}

export async function createDevBackup(device: DevDevice): Promise<{ ports: BackupPorts; controls: ReactNode }> {
  await applyRequestedDamage();
  const drive = await loadDevDrive();
  const googleAuth = createFakeGoogleAuth(drive);
  // A session outlives a reload. The app's own state decides whether it has signed in.
  googleAuth.session = drive;

  const ports: BackupPorts = {
    googleAuth,
    async fetch(url, init) {
      await sleep(LATENCY_MS);
      if (!(await device.network.isOnline())) throw new TypeError('fetch failed');
      return drive.fetch(url, init);
    },
    sleep,
    startTimer,
    getDeviceId: async () => 'browser',
    files: await loadDevPrivateFiles(),
    quarantine: devQuarantine,
  };

  function selectFault(label: string): void {
    drive.getFault = () => FAULTS[label];
  }

  function setSlow(isSlow: boolean): void {
    drive.connection = isSlow ? { bitsPerSecond: SLOW_BITS_PER_SECOND, wait: sleep } : null;
  }

  const controls = (
    <fieldset>
      <legend>Google Drive (stand-in)</legend>
      <select aria-label="Drive behaviour" onChange={(event) => selectFault(event.target.value)}>
        {Object.keys(FAULTS).map((label) => (
          <option key={label}>{label}</option>
        ))}
      </select>
      <label>
        <input type="checkbox" onChange={(event) => setSlow(event.target.checked)} /> Slow data
      </label>
      <button onClick={() => void clearDevDrive(drive)}>Empty the Drive</button>
      <button onClick={() => void damageNewestFile(drive)}>Damage the newest backup</button>
      <button onClick={() => requestDatabaseDamage('schema')}>Damage the database</button>
      <button onClick={() => requestDatabaseDamage('page')}>Damage one table</button>
    </fieldset>
  );
  return { ports, controls };
}
