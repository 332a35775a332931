import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressControl } from '../support/render-app';
import { TODAY } from '../support/test-books';
import { createOfficeApp } from './office-app';

async function createAppWithSale() {
  const app = await createOfficeApp();
  await app.addSale(app.customerId, TODAY, 500);
  return app;
}

/** Logs the app's statements, and blocks the one that matches `pattern` until `releaseStatement` is called. */
function blockStatement(phone, pattern: RegExp) {
  const { openDatabase } = phone;
  const statements: string[] = [];
  let releaseStatement;
  const released = new Promise((resolve) => (releaseStatement = resolve));
  phone.openDatabase = async (fileName) => {
    const driver = await openDatabase(fileName);
    return {
      ...driver,
      async query(statement, parameters) {
        statements.push(statement);
        if (pattern.test(statement)) await released;
        return driver.query(statement, parameters);
      },
    };
  };
  return { statements, releaseStatement };
}

describe('audit log', () => {
  test('filters by entity', async () => {
    await (await createAppWithSale()).openRoute('AuditLog');
    await screen.findByText('Bill 1');
    await pressControl('Customers', 'radio');

    await waitFor(() => expect(screen.queryAllByText('Bill 1').length).toBe(0));
    expect(screen.getByText('Customer: Neela Fish Stall')).toBeOnTheScreen();
  });

  test('filters out additions', async () => {
    await (await createAppWithSale()).openRoute('AuditLog');
    await screen.findByText('Bill 1');
    await pressControl('Changes only', 'checkbox');

    await waitFor(() => expect(screen.queryAllByText('Bill 1').length).toBe(0));
  });

  test('filters by customer', async () => {
    const { addCustomer, openRoute } = await createAppWithSale();
    await addCustomer('Tara Hotel');
    await openRoute('AuditLog');
    await pressControl('One customer', 'checkbox');
    await pressControl(/Tara Hotel/);

    await waitFor(() => expect(screen.queryAllByText('Bill 1').length).toBe(0));
    expect(screen.getByText('Customer: Tara Hotel')).toBeOnTheScreen();
  });

  test('filters by number', async () => {
    await (await createAppWithSale()).openRoute('AuditLog');
    await fillField('Bill or receipt number', '1');

    await waitFor(() => expect(screen.queryAllByText('Customer: Neela Fish Stall').length).toBe(0));
    expect(screen.getByText('Bill 1')).toBeOnTheScreen();
  });

  test('filters by date', async () => {
    await (await createAppWithSale()).openRoute('AuditLog');
    await pressControl('To: Any date');
    await pressControl('Yesterday', 'radio');

    expect(await screen.findByText('No changes match.')).toBeOnTheScreen();
  });
});

describe('check the books', () => {
  test('reports consistent books', async () => {
    await (await createAppWithSale()).openRoute('CheckBooks');

    expect(await screen.findByText('The books add up')).toBeOnTheScreen();
  });

  test('reports a corrupted balance', async () => {
    const { driver, openRoute } = await createAppWithSale();
    await driver.query('UPDATE customer SET balance = balance + 1');
    await openRoute('CheckBooks');

    expect(await screen.findByText('1 check failed')).toBeOnTheScreen();
  });

  test('runs no further check after the screen is left', async () => {
    const { phone, openRoute } = await createAppWithSale();
    const { statements, releaseStatement } = blockStatement(phone, /pragma_quick_check/);
    await openRoute('CheckBooks');
    await screen.findByText('Recounting every entry…');
    await pressControl('Back');
    releaseStatement();
    await pressControl('End of day');
    await screen.findByText('Expected cash');

    expect(statements.filter((statement) => /pragma_\w+_check/.test(statement))).toHaveLength(1);
  });

  test('reports a recount that cannot finish', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const { driver, openRoute } = await createAppWithSale();
    await driver.query('DROP TABLE allocation');
    await openRoute('CheckBooks');

    expect(await screen.findByText('The books could not be read to the end')).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
