import { act, screen, waitFor } from '@testing-library/react-native';
import { recordBackupFile } from '../../src/backup/backup-state';
import { MS_PER_DAY } from '../../src/domain/date';
import { setPin } from '../../src/lock/lock-settings';
import { enterPin } from '../lock/lock-actions';
import { PIN, RECOVERY_CODE } from '../lock/locked-phone';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { openPhoneBooks } from '../support/test-phone';
import {
  createBackupPhone,
  launchChangedPhone,
  launchTradingPhone,
  listDriveFiles,
  readBusinessTables,
} from './backup-phone';

async function createOnboardedPhone(drive?) {
  const phone = createBackupPhone(drive);
  return { phone, drive: phone.backup.drive, ...(await openPhoneBooks(phone)) };
}

async function openBackupScreen(ports) {
  await renderApp(ports).navigateTo('Backup');
}

async function expectVisibleText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

describe('Home', () => {
  test('says that backup was never set up', async () => {
    renderApp((await createOnboardedPhone()).phone);
    await expectVisibleText('Backup is not set up');
  });

  test('says why a backup failed', async () => {
    const { phone, drive } = await launchTradingPhone();
    drive.quotaBytes = 0;
    renderApp(phone);
    await expectVisibleText(/Your Google Drive is full/);
  });

  test('shows a pending backup until it has run', async () => {
    const { phone } = await launchChangedPhone();
    renderApp(phone);
    await expectVisibleText('Backup pending');

    phone.clock.advanceTime(MS_PER_DAY);
    await act(async () => phone.lifecycle.emitState('active'));
    await waitFor(() => expect(screen.queryAllByText(/^Back(up|ing|ed)/).length).toBe(0));
  });

  test('gives the time of the last backup file to an owner without Drive', async () => {
    const { phone, books } = await createOnboardedPhone();
    await books.write(recordBackupFile);
    renderApp(phone);
    await expectVisibleText('Last backup file made today, 10:00 am');
  });
});

describe('the Backup screen', () => {
  test('signing in makes the first backup', async () => {
    await openBackupScreen((await createOnboardedPhone()).phone);
    await pressControl('Sign in to Google');

    await expectVisibleText('Last backup today, 10:00 am');
    await expectVisibleText('owner@example.com');
  });

  test('a build without client ids says that Drive is not set up', async () => {
    const { phone } = await createOnboardedPhone();
    await openBackupScreen({ ...phone, backup: { ...phone.backup, googleAuth: null } });

    await expectVisibleText(/Google Drive is not set up in this copy/);
    expect(screen.queryByText('Sign in to Google')).toBeNull();
  });

  test('Back up now while offline is deferred', async () => {
    const { phone } = await launchChangedPhone();
    phone.network.setOnline(false);
    await openBackupScreen(phone);
    await pressControl('Back up now');
    await expectVisibleText('Will back up when online');
  });

  test('a revoked sign-in is repaired by signing in again', async () => {
    const { phone } = await launchTradingPhone();
    phone.backup.googleAuth.isSignedIn = false;
    await openBackupScreen(phone);
    await pressControl('Sign in again');
    await expectVisibleText('Backed up');
  });

  test("another phone's backup is shown beside this phone's books before anything is uploaded", async () => {
    const { phone, drive } = await createOnboardedPhone((await launchChangedPhone()).drive);
    await openBackupScreen(phone);
    await pressControl('Sign in to Google');

    await expectVisibleText(/^1 bill · 0 payments · 1 customer/);
    await expectVisibleText(/^0 bills · 0 payments · 0 customers/);
    expect(listDriveFiles(drive)).toHaveLength(1);

    await pressControl("Keep this phone's books");
    await pressControl('Keep and back up');
    await expectVisibleText('Backed up');
  });

  test.each([
    ['short', 'short', 'This is too short. Use at least 8 characters.'],
    ['sardine 2026', 'sardine 2062', 'The two passwords differ. Type the same one in both.'],
  ])('a backup file is refused for passwords "%s" and "%s"', async (password, repeatedPassword, message) => {
    await openBackupScreen((await createOnboardedPhone()).phone);
    await pressControl(/^Save a backup file/);
    await fillField('Password', password);
    await fillField('Password again', repeatedPassword);
    await pressControl('Save the file');
    await expectVisibleText(message);
  });
});

describe('the Restore screen', () => {
  test('offers the backup before a damaged one', async () => {
    const app = await launchChangedPhone();
    await app.service.backUpNow();
    listDriveFiles(app.drive)[0].content.fill(0, -8);
    await renderApp(app.phone).navigateTo('Restore', { source: 'drive' });
    await pressControl(/Newest/);
    await pressControl('Replace and restore');
    await pressControl('Try the backup before it');
    await pressControl('Replace and restore');

    await expectVisibleText('Your books are restored');
    expect(await readBusinessTables(app.books)).toEqual(app.backedUpTables);
    await waitFor(async () => expect(await app.getStatus()).toMatchObject({ isPending: false }));
  });

  test('offers the replaced books while offline', async () => {
    const app = await launchChangedPhone();
    await app.restoreBackup();
    app.phone.network.setOnline(false);
    await renderApp(app.phone).navigateTo('Restore', { source: 'drive' });
    await pressControl(/2 bills/);
    await pressControl('Replace and restore');

    await expectVisibleText('Your books are restored');
    expect(await readBusinessTables(app.books)).toEqual(app.changedTables);
  });

  test("shows a wrong password's error beside the field", async () => {
    const phone = createBackupPhone();
    phone.pickers.nextFile = await (await launchTradingPhone()).service.createBackupFile('sardine 2026');
    renderApp(phone);
    await pressControl('Restore from a file');
    await pressControl('Choose the file');
    await fillField('Password', 'mackerel 2026');
    await pressControl('Open the file');
    await expectVisibleText(/not the password of this file/);
  });
});

describe('with a lock set, the PIN is required before', () => {
  async function openLockedBackupScreen({ phone, books }) {
    await books.write(setPin, phone.crypto, { pin: PIN, recoveryCode: RECOVERY_CODE });
    const { navigateTo } = renderApp(phone);
    await enterPin(PIN);
    await navigateTo('Backup');
  }

  test('connecting Drive', async () => {
    const app = await createOnboardedPhone();
    await openLockedBackupScreen(app);
    await pressControl('Sign in to Google');
    expect(app.phone.backup.googleAuth.isSignedIn).toBe(false);

    await enterPin(PIN);
    await expectVisibleText('Backed up');
  });

  test('saving a backup file', async () => {
    await openLockedBackupScreen(await createOnboardedPhone());
    await pressControl(/^Save a backup file/);
    expect(screen.queryByText('Save the file')).toBeNull();

    await enterPin(PIN);
    await expectVisibleText('Save the file');
  });

  test('restoring', async () => {
    const app = await launchChangedPhone();
    await openLockedBackupScreen(app);
    await pressControl(/Choose from your backups/);
    await pressControl(/Newest/);
    await pressControl('Replace and restore');
    expect(screen.queryByText('Restoring…', { includeHiddenElements: true })).toBeNull();

    await enterPin(PIN);
    await expectVisibleText('Your books are restored');
  });
});

test.each([
  ['offered', 'Last backup file made today, 10:00 am'],
  ['storageFailed', 'The books are only on this phone'],
])('after sharing a backup file ends as %s, the status is "%s"', async (result, expectedStatus) => {
  const { phone } = await createOnboardedPhone();
  phone.sharing.shareFile = jest.fn(async () => result);
  await openBackupScreen(phone);
  await pressControl(/^Save a backup file/);
  await fillField('Password', 'sardine 2026');
  await fillField('Password again', 'sardine 2026');
  await pressControl('Save the file');

  await waitFor(() => expect(phone.sharing.shareFile).toHaveBeenCalled());
  await waitFor(() => expect(screen.queryAllByText('Making the file…').length).toBe(0));
  if (result !== 'offered') await pressControl('Close');
  await expectVisibleText(expectedStatus);
});
