import { screen, waitFor } from '@testing-library/react-native';
import { RESTORE_REVIEW } from '../../src/backup/restore/restore-review';
import { getNextNumber } from '../../src/books/business/sequences';
import { fillField, pressControl, pressHardwareBack, renderApp } from '../support/render-app';
import {
  createBackupPhone,
  launchApp,
  launchChangedPhone,
  launchNewPhone,
  launchTradingPhone,
  listDriveFiles,
  readRecordTables,
} from './backup-phone';
import { createOnboardedPhone, expectVisibleText } from './screen-support';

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
