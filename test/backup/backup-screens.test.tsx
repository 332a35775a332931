import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { recordBackupFile, updateBackupState } from '../../src/backup/backup-state';
import { MS_PER_DAY } from '../../src/domain/date';
import { setPin } from '../../src/lock/lock-settings';
import { enterPin } from '../lock/lock-actions';
import { PIN, RECOVERY_CODE } from '../lock/locked-phone';
import { fillField, pressControl, pressHardwareBack, renderApp } from '../support/render-app';
import { launchChangedPhone, launchTradingPhone, listDriveFiles } from './backup-phone';
import { createOnboardedPhone, expectVisibleText } from './screen-support';

async function openBackupScreen(ports) {
  await renderApp(ports).navigateTo('Backup');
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

    await act(async () => phone.clock.advanceTime(MS_PER_DAY));
    await waitFor(() => expect(screen.queryAllByText(/^Back(up|ing|ed)/).length).toBe(0));
  });

  test('says how many entries are only on this phone', async () => {
    renderApp((await launchChangedPhone()).phone);
    await expectVisibleText(/1 entry is only on this phone/);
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

  test('a cancelled sign-in gets a message', async () => {
    const { phone } = await createOnboardedPhone();
    phone.backup.googleAuth.pickedAccount = null;
    await openBackupScreen(phone);
    await pressControl('Sign in to Google');
    await expectVisibleText(/^Signing in was not finished/);
  });

  test('no longer calls the books safe once Restore has found the Drive empty', async () => {
    const { phone, drive, books, service } = await launchTradingPhone();
    await service.backUpNow();
    await books.write(updateBackupState, { isAutomatic: false });
    drive.files.clear();
    await openBackupScreen(phone);
    await pressControl(/Choose from your backups/);
    await expectVisibleText('No backups in this Google account');
    await pressHardwareBack();
    await expectVisibleText('Backup pending');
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

  test('a backup that waits for Drive does not claim to be checking figures', async () => {
    const { phone, drive } = await launchChangedPhone();
    await openBackupScreen(phone);
    const getFault = jest.fn(() => 'hang' as const);
    drive.getFault = getFault;
    await pressControl('Back up now');
    await waitFor(() => expect(getFault).toHaveBeenCalled());
    await expectVisibleText('Getting ready');
  });

  test('a revoked sign-in is repaired by signing in again', async () => {
    const { phone } = await launchTradingPhone();
    phone.backup.googleAuth.session = null;
    await openBackupScreen(phone);
    await pressControl('Sign in again');
    await expectVisibleText('Backed up');
  });

  test("another phone's backup is shown beside this phone's books before anything is uploaded", async () => {
    const { phone, drive } = await createOnboardedPhone((await launchChangedPhone()).drive);
    await openBackupScreen(phone);
    await pressControl('Sign in to Google');

    await expectVisibleText(/^Harbour Fresh Fish 1 bill · 0 payments · 1 customer/);
    await expectVisibleText(/^Harbour Fresh Fish 0 bills · 0 payments · 0 customers/);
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
    expect(app.phone.backup.googleAuth.session).toBeNull();

    await enterPin(PIN);
    await expectVisibleText('Backed up');
  });

  test('signing out', async () => {
    const app = await launchChangedPhone();
    await openLockedBackupScreen(app);
    await pressControl('Sign out');
    await pressControl('Sign out');
    expect(await app.getStatus()).toMatchObject({ isSignedIn: true });

    await enterPin(PIN);
    await expectVisibleText('Backup is off');
  });

  test('turning automatic backup off', async () => {
    const app = await launchChangedPhone();
    await openLockedBackupScreen(app);
    const toggle = await screen.findByLabelText('Back up automatically');
    await act(async () => fireEvent(toggle, 'valueChange', false));
    expect(await app.getStatus()).toMatchObject({ isAutomatic: true });

    await enterPin(PIN);
    await expectVisibleText('Automatic backup is off');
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

describe('a backup file', () => {
  async function saveBackupFile(shareResult) {
    const { phone } = await createOnboardedPhone();
    phone.sharing.result = shareResult;
    await openBackupScreen(phone);
    await pressControl(/^Save a backup file/);
    await fillField('Password', 'sardine 2026');
    await fillField('Password again', 'sardine 2026');
    await pressControl('Save the file');
    return phone;
  }

  test('counts once the owner says that it was sent', async () => {
    await saveBackupFile('offered');
    await pressControl('Yes, I sent it');
    await expectVisibleText('Last backup file made today, 10:00 am');
  });

  test.each([
    ['offered', 'Did the file leave this phone?'],
    ['storageFailed', /^The file could not be saved/],
  ])('does not count after sharing merely ends as %s', async (shareResult, expectedText) => {
    await saveBackupFile(shareResult);
    await expectVisibleText(expectedText);
    await pressControl('Close');
    await expectVisibleText('The books are only on this phone');
  });

  test('is not shared after its sheet was closed', async () => {
    const phone = await saveBackupFile('offered');
    await pressHardwareBack();
    await waitFor(() => expect(phone.keepAwake.isScreenKeptOn()).toBe(false));
    expect(phone.sharing.files).toEqual([]);
  });
});
