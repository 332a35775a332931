import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import { BOOKS_FILE_NAME } from '../../src/books/books';
import { SCHEMA_VERSION } from '../../src/books/migrations/migrate';
import { findLock } from '../../src/lock/lock-settings';
import { completePinSetup } from '../lock/lock-actions';
import { PIN } from '../lock/locked-phone';
import { pressControl, renderApp } from '../support/render-app';
import { corruptRootPage, createBackupPhone, launchApp, launchChangedPhone, launchTradingPhone } from './backup-phone';

const DAMAGED_CONTENT = 'not a database '.repeat(100);

/** A phone that has a backup on Drive and a database that SQLite rejects. */
async function createDamagedPhone() {
  const { phone, books, driver } = await launchChangedPhone();
  await driver.query('PRAGMA journal_mode = DELETE');
  await books.close();
  writeFileSync(join(phone.directory, BOOKS_FILE_NAME), DAMAGED_CONTENT);
  return phone;
}

async function quarantineBooks() {
  await pressControl('Set aside and restore');
  await pressControl('Set aside');
  await screen.findByText('The damaged books are set aside');
}

test('a database that does not open is reported and left unchanged', async () => {
  const phone = await createDamagedPhone();
  renderApp(phone);

  expect(await screen.findByText('The books could not be opened')).toBeOnTheScreen();
  expect(readFileSync(join(phone.directory, BOOKS_FILE_NAME), 'utf8')).toBe(DAMAGED_CONTENT);
});

test('after quarantine, a restart offers Restore instead of onboarding', async () => {
  const phone = await createDamagedPhone();
  const { unmount } = renderApp(phone);
  await quarantineBooks();
  unmount();

  renderApp(phone);
  expect(await screen.findByText('The damaged books are set aside')).toBeOnTheScreen();
});

test('a restore after quarantine requires a fresh sign-in', async () => {
  const phone = await createDamagedPhone();
  phone.backup.drive.requestLog.length = 0;
  renderApp(phone);
  await quarantineBooks();
  await pressControl('Restore from Drive');

  expect(await screen.findByText('Sign in to Google')).toBeOnTheScreen();
  expect(phone.backup.drive.requestLog).toEqual([]);
});

test('a restore after quarantine asks for a new PIN', async () => {
  const phone = await createDamagedPhone();
  renderApp(phone);
  await quarantineBooks();
  for (const name of ['Restore from Drive', 'Sign in to Google', /Newest/, 'Restore', 'Set a new PIN']) {
    await pressControl(name);
  }
  await completePinSetup(PIN);

  expect(await screen.findByText('The last bill was 1')).toBeOnTheScreen();
  expect(await (await launchApp(phone)).books.read(findLock)).not.toBeNull();
});

test('Try again opens the books after a temporary failure', async () => {
  const { phone, service } = await launchTradingPhone();
  await service.disconnectDrive();
  renderApp({ ...phone, openDatabase: jest.fn(phone.openDatabase).mockRejectedValueOnce(new Error('disk I/O error')) });
  await pressControl('Try again');
  expect(await screen.findByText('Harbour Fresh Fish')).toBeOnTheScreen();
});

test('books from a newer version ask for an update and cannot be quarantined', async () => {
  const { phone, driver } = await launchTradingPhone();
  await driver.query(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  renderApp(phone);

  expect(await screen.findByText('Update Fish Ledger')).toBeOnTheScreen();
  expect(screen.queryByText('Set aside and restore')).toBeNull();
});

test('books that do not open on a full phone cannot be quarantined', async () => {
  renderApp({ ...createBackupPhone(), openDatabase: () => Promise.reject(new Error('database or disk is full')) });

  expect(await screen.findByText('The phone may be out of space')).toBeOnTheScreen();
  expect(screen.queryByText('Set aside and restore')).toBeNull();
});

test('a backup that fails the recount restores after a warning, and Home reports it', async () => {
  const { driver, service, drive } = await launchTradingPhone();
  await driver.query('UPDATE customer SET balance = balance + 1');
  await service.backUpNow();
  renderApp(createBackupPhone(drive));
  for (const name of ['Restore from Drive', 'Sign in to Google', /Newest/, 'Restore', 'Restore anyway', 'Done']) {
    await pressControl(name);
  }
  expect(await screen.findByText('Backed up, but some figures do not add up')).toBeOnTheScreen();
});

describe('a corrupt page', () => {
  // React logs the error that a screen's boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  async function renderCorruptApp(objectName) {
    const app = await launchChangedPhone();
    await corruptRootPage(app, objectName);
    return renderApp(app.phone);
  }

  test.each(['customer', 'audit'])('in %s leads from launch to a successful restore', async (objectName) => {
    await renderCorruptApp(objectName);
    for (const name of ['Restore from Drive', /Newest/, 'Replace and restore', 'Restore anyway', 'Done']) {
      await pressControl(name);
    }
    expect(await screen.findByText('Total outstanding')).toBeOnTheScreen();
  });

  test('whose restore fails after the quarantine leads to Restore again', async () => {
    const app = await launchChangedPhone();
    await corruptRootPage(app, 'customer');
    async function openDatabase(fileName) {
      const driver = await app.phone.openDatabase(fileName);
      const query = (statement, parameters) =>
        statement.includes('FROM staging.')
          ? Promise.reject(new Error('database or disk is full'))
          : driver.query(statement, parameters);
      return { ...driver, query };
    }
    renderApp({ ...app.phone, openDatabase });
    for (const name of ['Restore from Drive', /Newest/, 'Replace and restore', 'Restore anyway']) {
      await pressControl(name);
    }
    expect(await screen.findByText('The damaged books are set aside')).toBeOnTheScreen();
  });

  test('that Home does not read lets the owner postpone the restore', async () => {
    const { navigateTo } = await renderCorruptApp('licence');
    await navigateTo('Licence');
    await pressControl('Not now');
    expect(await screen.findByText('Total outstanding')).toBeOnTheScreen();
  });

  describe('that Home reads, after Not now,', () => {
    beforeEach(async () => {
      await renderCorruptApp('customer');
      await pressControl('Not now');
      await screen.findByText('This screen needs the damaged part');
    });

    test('leaves the other tabs in use', async () => {
      await pressControl(/^More/, 'tab');
      expect(await screen.findByText('Expenses')).toBeOnTheScreen();
    });

    test('still leads to Restore', async () => {
      await pressControl('Restore your books');
      expect(await screen.findByText('Restore from Drive')).toBeOnTheScreen();
    });
  });

  test('in the device settings counts as a failure to open', async () => {
    await renderCorruptApp('deviceSetting');
    expect(await screen.findByText('Set aside and restore')).toBeOnTheScreen();
  });
});
