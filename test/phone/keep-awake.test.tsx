import { screen, waitFor } from '@testing-library/react-native';
import { Mutex } from 'async-mutex';
import { buildFile } from '../importing/files';
import { pressControl, renderApp } from '../support/render-app';
import { createTestPhone, openPhoneBooks } from '../support/test-phone';

/** Renders the app. `pauseDatabase` blocks every statement until the function that it returns is called. */
async function renderPausableApp() {
  const phone = createTestPhone();
  await openPhoneBooks(phone);
  phone.pickers.nextFile = buildFile(['Name', 'Ravi']);
  const mutex = new Mutex();
  async function openDatabase(fileName) {
    const driver = await phone.openDatabase(fileName);
    const query = (statement, parameters) => mutex.runExclusive(() => driver.query(statement, parameters));
    return { ...driver, query };
  }
  return { phone, pauseDatabase: () => mutex.acquire(), ...renderApp({ ...phone, openDatabase }) };
}

test.each([
  ['an import', ['Import'], ['Choose a file', 'Continue', 'Continue'], 'Import 1 customer'],
  ['an export', ['Tabs', { screen: 'Reports' }], [], /^Workbook for your accountant/],
])('the screen stays on for as long as %s runs', async (_, route, setupButtons, startButton) => {
  const { phone, navigateTo, pauseDatabase } = await renderPausableApp();
  await navigateTo(...route);
  for (const name of setupButtons) await pressControl(name);
  await screen.findByRole('button', { name: startButton });
  await waitFor(() => expect(phone.keepAwake.isScreenKeptOn()).toBe(false));

  const resumeDatabase = await pauseDatabase();
  await pressControl(startButton);
  expect(phone.keepAwake.isScreenKeptOn()).toBe(true);

  resumeDatabase();
  await waitFor(() => expect(phone.keepAwake.isScreenKeptOn()).toBe(false));
});
