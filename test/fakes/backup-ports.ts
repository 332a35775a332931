import type { BackupPorts, Bytes, GoogleAuth, PrivateFiles } from '../../src/ports/backup';
import { createFakeDrive, type FakeDrive } from './drive/fake-drive';

export interface FakeGoogleAuth extends GoogleAuth {
  isSignedIn: boolean;
  signInResult: 'signedIn' | 'cancelled' | 'failed';
}

export function createFakeGoogleAuth(drive: FakeDrive): FakeGoogleAuth {
  let cachedToken: string | undefined;
  const auth: FakeGoogleAuth = {
    isSignedIn: false,
    signInResult: 'signedIn',
    async signIn() {
      if (auth.signInResult === 'failed') throw new Error('Sign-in failed');
      if (auth.signInResult === 'signedIn') auth.isSignedIn = true;
      return auth.signInResult;
    },
    async signOut() {
      auth.isSignedIn = false;
    },
    async getAccessToken(rejectedToken) {
      if (!auth.isSignedIn) return null;
      if (cachedToken === undefined || cachedToken === rejectedToken) {
        cachedToken = crypto.randomUUID();
        drive.validTokens.add(cachedToken);
      }
      return cachedToken;
    },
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

/** Phones that are given the same `drive` sign in to the same Google account. */
export function createFakeBackupPorts(drive = createFakeDrive()): FakeBackupPorts {
  const deviceId = crypto.randomUUID();
  return {
    drive,
    googleAuth: createFakeGoogleAuth(drive),
    fetch: drive.fetch,
    sleep: async () => {},
    getDeviceId: async () => deviceId,
    files: createFakePrivateFiles(),
    quarantine: {
      addDatabase: () => Promise.reject(new Error('These ports have no database directory: use createBackupPhone')),
      hasDatabase: () => false,
    },
  };
}
