import { screen } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { BOOKS_FILE_NAME } from '../../src/books/books';
import { SCHEMA_VERSION } from '../../src/books/migrations/migrate';
import { pressControl, renderApp } from '../support/render-app';
import { launchChangedPhone, launchTradingPhone } from './backup-phone';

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
