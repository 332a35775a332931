import { createAndroidGoogleAuth } from '../../src/phone/backup/android-google-auth';
import { createFakeDrive } from '../fakes/drive/fake-drive';
import { createFakeGoogleSignIn } from '../fakes/google-sign-in';
import {
  expectFailure,
  getStatusText,
  launchApp,
  launchChangedPhone,
  launchTradingPhone,
  listDriveFiles,
} from './backup-phone';

/** A phone with one backup that signs in through the Android adapter, and the Drive of a second account. */
async function launchAndroidPhone() {
  const app = await launchTradingPhone();
  const library = createFakeGoogleSignIn(app.drive);
  app.phone.backup.googleAuth = createAndroidGoogleAuth(library, 'web-client');
  app.phone.backup.fetch = (url, init) => library.storedAccount.fetch(url, init);
  await app.service.connectDrive();
  await app.service.backUpNow();

  const otherDrive = createFakeDrive();
  otherDrive.user = { permissionId: '2002', emailAddress: 'other@example.com' };
  library.pickedAccount = otherDrive;
  return { ...app, library, otherDrive, initialStatus: await app.getStatus() };
}

describe('switching to another account', () => {
  test('makes a backup due', async () => {
    const app = await launchAndroidPhone();
    await app.service.connectDrive();
    expect(await app.getStatus()).toMatchObject({ account: app.otherDrive.user, lastBackup: null, isDue: true });
  });

  test('changes nothing when it is cancelled', async () => {
    const app = await launchAndroidPhone();
    app.library.pickedAccount = null;

    expect(await app.service.connectDrive()).toBe('cancelled');
    expect(await app.getStatus()).toEqual(app.initialStatus);
  });

  test('changes nothing while offline', async () => {
    const app = await launchAndroidPhone();
    app.phone.network.setOnline(false);

    await expectFailure(app.service.connectDrive(), 'offline');
    expect(await app.getStatus()).toEqual(app.initialStatus);
    expect(app.library.storedAccount).toBe(app.drive);
  });

  test('changes nothing when its Drive is out of reach, on a phone that can keep its session', async () => {
    const app = await launchChangedPhone();
    const expectedStatus = await app.getStatus();
    app.phone.backup.googleAuth.pickedAccount = Object.assign(createFakeDrive(), { getFault: () => 'requestLost' });

    await expectFailure(app.service.connectDrive(), 'unreachable');
    expect(await app.getStatus()).toEqual(expectedStatus);
  });
});

describe('picking another account on Android and refusing its consent', () => {
  async function refuseConsent() {
    const app = await launchAndroidPhone();
    app.library.givesConsent = false;
    await expectFailure(app.service.connectDrive(), 'signInFailed');
    app.library.givesConsent = true;
    return app;
  }

  test('keeps the account and its backup, and asks at once for a sign-in', async () => {
    const app = await refuseConsent();
    expect(await app.getStatus()).toEqual({ ...app.initialStatus, failure: 'signInRequired' });
  });

  test('sends nothing to that account', async () => {
    const app = await refuseConsent();
    await app.service.backUpNow();
    expect(app.otherDrive.requestLog).toEqual([]);
  });
});

describe('a session of another account than the one on record', () => {
  test('uploads neither backup nor key', async () => {
    const app = await launchAndroidPhone();
    app.library.storedAccount = app.otherDrive;
    await app.service.backUpNow();

    expect(await app.getStatus()).toMatchObject({ failure: 'wrongAccount' });
    expect(app.otherDrive.files.size).toBe(0);
  });

  test('lists no backups', async () => {
    const app = await launchAndroidPhone();
    app.library.storedAccount = app.otherDrive;
    await expectFailure(app.listBackups(), 'wrongAccount');
  });
});

test('a first sign-in without Drive access leaves the phone signed out', async () => {
  const app = await launchApp();
  app.drive.getFault = () => ({ status: 403, reason: 'insufficientPermissions' });

  await expectFailure(app.service.connectDrive(), 'scopeNotGranted');
  expect(await app.getStatus()).toMatchObject({ isSignedIn: false });
  expect(app.phone.backup.googleAuth.session).toBeNull();
});

test('signing in again backs up to a Drive that was emptied meanwhile', async () => {
  const app = await launchTradingPhone();
  await app.service.backUpNow();
  app.service.startSchedule();
  app.drive.files.clear();
  await app.service.connectDrive();
  await app.service.waitUntilIdle();
  expect(listDriveFiles(app.drive)).toHaveLength(1);
});

test('after signing out, the status does not say that backup was never set up', async () => {
  const app = await launchChangedPhone();
  await app.service.disconnectDrive();
  expect(await getStatusText(app)).toMatch(/^Backup is off: /);
});
