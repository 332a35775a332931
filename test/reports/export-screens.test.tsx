import { act, screen, waitFor } from '@testing-library/react-native';
import { enterPin, simulateBackground } from '../lock/lock-actions';
import { createLockedPhone, PIN } from '../lock/locked-phone';
import { pressControl, renderApp } from '../support/render-app';
import { TODAY, toPaise } from '../support/test-books';
import { createTestPhone, openPhoneBooks } from '../support/test-phone';
import { readHtmlRows } from './read-report';
import { insertExpenses, MIXED_LINES } from './report-books';

const LONG_EXPORT_ROW_COUNT = 2000;

async function createPhone() {
  const phone = createTestPhone();
  return { phone, ...(await openPhoneBooks(phone)) };
}

test('the entry screen exports its bill', async () => {
  const { phone, addCustomer, addSale } = await createPhone();
  const entryId = await addSale(await addCustomer('Sea View Hotel'), TODAY, 0, { lines: MIXED_LINES });
  await renderApp(phone).navigateTo('Entry', { entryId });
  await pressControl('Export PDF');
  await waitFor(() =>
    expect(phone.sharing.pdfs).toMatchObject([{ fileName: 'Bill 1 Sea View Hotel 10 Apr 2026.pdf' }]),
  );
  expect(readHtmlRows(phone.sharing.pdfs[0].html)).toContainEqual(['Total', '', '', '6,415.00']);
});

test('a closed day exports its closing sheet', async () => {
  const { phone, addCustomer, addPayment, closeDate } = await createPhone();
  await addPayment(await addCustomer(), TODAY, 4950);
  await closeDate(TODAY, { countedCash: toPaise(4900) });
  await renderApp(phone).navigateTo('EndOfDay', { date: TODAY });
  await pressControl('Export PDF');
  await waitFor(() => expect(phone.sharing.pdfs).toMatchObject([{ fileName: 'Closing sheet 10 Apr 2026.pdf' }]));
  expect(readHtmlRows(phone.sharing.pdfs[0].html)).toContainEqual(['Expected cash', '4,950.00']);
});

describe('a long export', () => {
  const advanceTimers = () => act(() => jest.advanceTimersByTimeAsync(1000));

  /** Returns with the export held after its first chunk, until `advanceTimers` is called. */
  async function startLongExport() {
    const testPhone = await createLockedPhone();
    await insertExpenses(testPhone, LONG_EXPORT_ROW_COUNT);
    const app = renderApp(testPhone.phone);
    await enterPin(PIN);
    await app.navigateTo('Tabs', { screen: 'Reports' });
    await screen.findByText('Workbook for your accountant');
    jest.useFakeTimers();
    await pressControl(/^Workbook for your accountant/);
    return { phone: testPhone.phone, ...app };
  }

  afterEach(() => jest.useRealTimers());

  test('shows its progress', async () => {
    await startLongExport();
    expect(screen.getByRole('progressbar').props['aria-valuenow']).toBeGreaterThan(0);
  });

  test('ends in the share sheet', async () => {
    const { phone } = await startLongExport();
    await advanceTimers();
    expect(phone.sharing.files).toHaveLength(1);
  });

  test('waits for the unlock before it shares', async () => {
    const { phone } = await startLongExport();
    await simulateBackground(phone, 60);
    await advanceTimers();
    expect(phone.sharing.files).toHaveLength(0);

    jest.useRealTimers();
    await enterPin(PIN);
    await waitFor(() => expect(phone.sharing.files).toHaveLength(1));
  });

  test('shares nothing after its screen has unmounted', async () => {
    const { phone, unmount } = await startLongExport();
    unmount();
    await advanceTimers();
    expect(phone.sharing.files).toHaveLength(0);
  });
});
