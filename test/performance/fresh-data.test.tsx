import { notifyManager, QueryClient, QueryObserver } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createQueryCoordinator } from '../../src/screens/common/query-coordinator';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { type TestBooks, TODAY } from '../support/test-books';
import { createTestPhone, openPhoneBooks } from '../support/test-phone';

describe('a write for the previous route', () => {
  function createScreens() {
    const queryClient = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity, gcTime: Infinity } } });
    const coordinator = createQueryCoordinator(queryClient);

    function observeQuery(routeKey: string, isFocused: boolean) {
      const observer = new QueryObserver(queryClient, {
        queryKey: [routeKey],
        queryFn: async () => 'new',
        initialData: 'old',
        enabled: () => coordinator.isQueryEnabled(routeKey, isFocused),
      });
      observer.subscribe(() => {});
      return observer;
    }
    return { coordinator, picker: observeQuery('picker', false), form: observeQuery('form', true) };
  }

  test("resolves only once that route's query has its new result", async () => {
    const { coordinator, picker } = createScreens();
    await coordinator.runForRoute('picker', async () => coordinator.handleCommit());
    expect(picker.getCurrentResult().data).toBe('new');
  });

  test('notifies no component before releaseResults', async () => {
    const { coordinator, picker } = createScreens();
    const listener = jest.fn();
    picker.subscribe(notifyManager.batchCalls(listener));
    await coordinator.runForRoute('picker', async () => coordinator.handleCommit());
    expect(listener).not.toHaveBeenCalled();
    coordinator.releaseResults();
    expect(listener).toHaveBeenCalled();
  });

  test("does not run the focused route's query", async () => {
    const { coordinator, form } = createScreens();
    await coordinator.runForRoute('picker', async () => coordinator.handleCommit());
    expect(form.getCurrentResult()).toMatchObject({ data: 'old', isFetching: false });
  });

  test("enables the focused route's query again after a failure", async () => {
    const { coordinator } = createScreens();
    await coordinator.runForRoute('picker', () => Promise.reject(new Error('disk full'))).catch(() => {});
    expect(coordinator.isQueryEnabled('form', true)).toBe(true);
  });
});

test('of two customers tapped before the form opens, it opens for the first', async () => {
  const phone = createTestPhone();
  const fixture = await openPhoneBooks(phone);
  await fixture.addCustomer('Neela');
  await fixture.addCustomer('Rupa');
  await renderApp(phone).navigateTo('CustomerPicker', { target: 'NewSale' });

  fireEvent.press(await screen.findByText('Neela'));
  fireEvent.press(screen.getByText('Rupa'));
  await screen.findByText('Save sale');
  expect(screen.getByText('Neela')).toBeOnTheScreen();
});

async function touchRow(name: RegExp) {
  const row = await screen.findByRole('button', { name });
  await act(async () => row.props.onStartShouldSetResponderCapture());
}

describe("a touch on a customer's row", () => {
  let fixture: TestBooks, neelaId: number;

  beforeEach(async () => {
    const phone = createTestPhone();
    fixture = await openPhoneBooks(phone);
    neelaId = await fixture.addCustomer('Neela');
    await fixture.addCustomer('Rupa');
    await renderApp(phone).navigateTo('CustomerPicker', { target: 'NewSale' });
  });

  test('reads the form before the press', async () => {
    await touchRow(/Neela/);
    // The app is not notified of a write through the fixture's connection.
    await fixture.addSale(neelaId, TODAY, 700);
    await pressControl(/Neela/);
    await screen.findByText('Save sale');
    expect(screen.queryByText(/700/)).toBeNull();
  });

  test('that becomes a scroll does not affect the press of another row', async () => {
    await touchRow(/Neela/);
    await pressControl(/Rupa/);
    expect(await screen.findByRole('heading', { name: 'Rupa' })).toBeOnTheScreen();
  });
});

describe('a screen that opens a second time', () => {
  async function openPickerWithCustomer() {
    const phone = createTestPhone();
    const fixture = await openPhoneBooks(phone);
    const customerId = await fixture.addCustomer('Neela');
    await fixture.addSale(customerId, TODAY, 700);
    const app = renderApp(phone);
    await pressControl('New sale');
    return { ...app, customerId };
  }

  test('shows a commit that happened since its first opening', async () => {
    const { navigateTo, customerId } = await openPickerWithCustomer();
    await pressControl('Back');
    await navigateTo('NewPayment', { customerId });
    await fillField('Amount received', '200');
    await pressControl('Save payment');
    await pressControl('New sale');
    expect(await screen.findByRole('button', { name: /Neela/ })).toHaveTextContent(/₹500/);
  });

  test('keeps the input of a sale form that is still in the stack', async () => {
    const { navigateTo } = await openPickerWithCustomer();
    await pressControl(/Neela/);
    await fillField('Quantity', '12');
    await navigateTo('CustomerPicker', { target: 'NewPayment' });
    await touchRow(/Neela/);
    await pressControl('Back');
    expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('12');
  });
});
