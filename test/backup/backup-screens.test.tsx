import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { recordBackupFile, updateBackupState } from '../../src/backup/backup-state';
import { RESTORE_REVIEW } from '../../src/backup/restore/restore-review';
import { getNextNumber } from '../../src/books/business/sequences';
import { MS_PER_DAY } from '../../src/domain/date';
import { setPin } from '../../src/lock/lock-settings';
import { enterPin } from '../lock/lock-actions';
import { PIN, RECOVERY_CODE } from '../lock/locked-phone';
import { fillField, pressControl, pressHardwareBack, renderApp } from '../support/render-app';
import { openPhoneBooks } from '../support/test-phone';
import {
  createBackupPhone,
  launchApp,
  launchChangedPhone,
  launchNewPhone,
  launchTradingPhone,
  listDriveFiles,
  readRecordTables,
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
    expect(await readRecordTables(app.books)).toEqual(app.backedUpTables);
    await waitFor(async () => expect(await app.getStatus()).toMatchObject({ isPending: false }));
  });

  test('offers the replaced books while offline', async () => {
    const app = await launchChangedPhone();
    await app.restoreBackup();
    await app.books.write(RESTORE_REVIEW.setValue, null);
    app.phone.network.setOnline(false);
    await renderApp(app.phone).navigateTo('Restore', { source: 'drive' });
    await pressControl(/2 bills/);
    await pressControl('Replace and restore');

    await expectVisibleText('Your books are restored');
    expect(await readRecordTables(app.books)).toEqual(app.changedTables);
  });

  test('uploads nothing after a sign-in until it is left', async () => {
    const { phone, drive } = await createOnboardedPhone();
    await renderApp(phone).navigateTo('Restore', { source: 'drive' });
    await pressControl('Sign in to Google');
    await expectVisibleText('No backups in this Google account');
    expect(drive.requestLog.filter((requestLine) => !/about|spaces=/.test(requestLine))).toEqual([]);

    await pressHardwareBack();
    await waitFor(() => expect(listDriveFiles(drive)).toHaveLength(1));
    await waitFor(() => expect(screen.queryAllByText(/^Back(up|ing)/).length).toBe(0));
  });

  test("deletes an earlier install's backups", async () => {
    const app = await launchNewPhone((await launchChangedPhone()).drive);
    await app.restoreBackup();
    await app.books.write(RESTORE_REVIEW.setValue, null);
    await app.service.backUpNow();
    await renderApp(app.phone).navigateTo('Restore', { source: 'drive' });
    await expectVisibleText('1 backup · 0.1 MB');
    await pressControl('Delete 1 backup');
    await pressControl('Delete for good');

    await waitFor(() => expect(screen.queryAllByText('1 backup · 0.1 MB').length).toBe(0));
    expect(listDriveFiles(app.drive)).toHaveLength(1);
  });

  describe('while a download hangs', () => {
    let app;
    beforeEach(async () => {
      app = await launchChangedPhone();
      await renderApp(app.phone).navigateTo('Restore', { source: 'drive' });
      await pressControl(/Newest/);
      app.drive.getFault = () => 'hang';
      await pressControl('Replace and restore');
    });

    test('cannot be left', async () => {
      await pressHardwareBack();
      await expectVisibleText('Restoring…');
    });

    test('can cancel the restore', async () => {
      await pressControl('Cancel');
      await expectVisibleText('Nothing on this phone was changed');
      expect(await readRecordTables(app.books)).toEqual(app.changedTables);
    });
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

describe('a restore from onboarding', () => {
  async function restoreFromOnboarding() {
    const phone = createBackupPhone((await launchChangedPhone()).drive);
    const { unmount } = renderApp(phone);
    for (const name of ['Restore from Drive', 'Sign in to Google', /Newest/, 'Restore']) await pressControl(name);
    await expectVisibleText('The last bill was 1');
    return { phone, unmount };
  }

  test('ends with the last numbers, which can be raised there', async () => {
    const { phone } = await restoreFromOnboarding();
    await fillField('Next bill number', '41');
    await pressControl('Done');

    await expectVisibleText('Total outstanding');
    expect(await (await launchApp(phone)).books.read(getNextNumber, 'bill')).toBe(41);
  });

  test('shows the last numbers again after a restart', async () => {
    const { phone, unmount } = await restoreFromOnboarding();
    unmount();
    renderApp(phone);
    await expectVisibleText('The last bill was 1');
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
