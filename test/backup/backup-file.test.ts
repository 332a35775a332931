import { pickBackupFile, readBackupFile } from '../../src/backup/backup-file';
import { expectFailure, launchApp, launchTradingPhone, readRecordTables } from './backup-phone';

describe('a backup file', () => {
  let oldPhone;
  let file;
  beforeAll(async () => {
    oldPhone = await launchTradingPhone();
    file = await oldPhone.service.createBackupFile('sardine 2026');
  });

  test('restores with its password on a phone that never signed in', async () => {
    const newPhone = await launchApp();
    await newPhone.service.restoreBooks(await readBackupFile(crypto, file).unlock('sardine 2026'));
    expect(await readRecordTables(newPhone.books)).toEqual(await readRecordTables(oldPhone.books));
  });

  test('does not open with another password', async () => {
    expect(await readBackupFile(crypto, file).unlock('Sardine 2026')).toBeNull();
  });

  test('is not returned after a cancellation that follows its last step', async () => {
    const { service } = await launchTradingPhone();
    const controller = new AbortController();
    service.subscribeToProgress(() => {
      const progress = service.getProgress('fileBackup');
      if (progress?.step === 'encrypting' && progress.fraction === 1) controller.abort();
    });
    await expectFailure(service.createBackupFile('sardine 2026', controller.signal), 'cancelled');
  });

  test.each([
    ['tooLarge', 'fileTooLarge'],
    ['failed', 'fileUnreadable'],
  ])('that the picker reports as %s fails with %s', async (status, failure) => {
    await expectFailure(pickBackupFile({ crypto, pickers: { pickFile: async () => ({ status }) } }), failure);
  });
});
