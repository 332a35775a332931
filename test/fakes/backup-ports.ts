import type { BackupPorts, Bytes, GoogleAuth, PrivateFiles } from '../../src/ports/backup';
import { createFakeClock } from './device';
import { createFakeDrive, type FakeDrive } from './drive/fake-drive';

export interface FakeGoogleAuth extends GoogleAuth {
  /** The Drive of the account that is signed in. */
  session: FakeDrive | null;
  /** The Drive of the account that the owner picks at the next sign-in, or null to cancel. */
  pickedAccount: FakeDrive | null;
}

export function createFakeGoogleAuth(drive: FakeDrive): FakeGoogleAuth {
  const auth: FakeGoogleAuth = {
    session: null,
    pickedAccount: drive,
    async signIn(verifySession) {
      if (!auth.pickedAccount) return 'cancelled';
      const previousSession = auth.session;
      auth.session = auth.pickedAccount;
      await verifySession().catch((error: unknown) => {
        auth.session = previousSession;
        throw error;
      });
      return 'signedIn';
    },
    hasSession: async () => auth.session !== null,
    async signOut() {
      auth.session = null;
    },
    getAccessToken: async () => auth.session?.issueToken() ?? null,
  };
  return auth;
}

interface FakePrivateFiles extends PrivateFiles {
  contents: Map<string, Bytes>;
}

function createFakePrivateFiles(): FakePrivateFiles {
  const contents = new Map<string, Bytes>();
  return {
    contents,
    writeFile: async (fileName, bytes) => void contents.set(fileName, bytes),
    deleteFile: async (fileName) => void contents.delete(fileName),
    readFile: async (fileName) => contents.get(fileName) ?? Promise.reject(new Error(`No file named ${fileName}`)),
  };
}

interface FakeBackupPorts extends BackupPorts {
  drive: FakeDrive;
  googleAuth: FakeGoogleAuth;
  files: FakePrivateFiles;
}

/** Phones that are given the same `drive` sign in to the same Google account. Time passes only on `clock`. */
export function createFakeBackupPorts(drive = createFakeDrive(), clock = createFakeClock(0)): FakeBackupPorts {
  const deviceId = crypto.randomUUID();
  const googleAuth = createFakeGoogleAuth(drive);
  return {
    drive,
    googleAuth,
    fetch: (url, init) => (googleAuth.session ?? drive).fetch(url, init),
    sleep: async (durationMs) => clock.advanceTime(Math.round(durationMs)),
    startTimer: clock.startTimer,
    getDeviceId: async () => deviceId,
    files: createFakePrivateFiles(),
    quarantine: {
      addDatabase: () => Promise.reject(new Error('These ports have no database directory: use createBackupPhone')),
      hasDatabase: () => false,
    },
  };
}
