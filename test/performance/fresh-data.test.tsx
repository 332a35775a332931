import { notifyManager, QueryClient, QueryObserver } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createQueryCoordinator } from '../../src/screens/common/query-coordinator';
import { pressControl, renderApp } from '../support/render-app';
import { type TestBooks, TODAY } from '../support/test-books';
import { createTestPhone, openPhoneBooks } from '../support/test-phone';

describe('a prefetched result', () => {
  const query = jest.fn();

  function createCoordinator() {
    const coordinator = createQueryCoordinator(new QueryClient());
    coordinator.setPrefetched({ queryFunction: query, args: [7], result: 'account 7' });
    return coordinator;
  }

  test('is found for the same query and arguments', () => {
    expect(createCoordinator().findPrefetchedResult(query, [7])).toBe('account 7');
  });

  test('is not found for other arguments', () => {
    expect(createCoordinator().findPrefetchedResult(query, [8])).toBeUndefined();
  });

  test.each(['handleCommit', 'handleNavigation'] as const)('is discarded by %s', (methodName) => {
    const coordinator = createCoordinator();
    coordinator[methodName]();
    expect(coordinator.findPrefetchedResult(query, [7])).toBeUndefined();
  });
});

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

describe("a touch on a customer's row", () => {
  let fixture: TestBooks, neelaId: number;

  beforeEach(async () => {
    const phone = createTestPhone();
    fixture = await openPhoneBooks(phone);
    neelaId = await fixture.addCustomer('Neela');
    await fixture.addCustomer('Rupa');
    await renderApp(phone).navigateTo('CustomerPicker', { target: 'NewSale' });
  });

  async function touchRow(name: RegExp) {
    const row = await screen.findByRole('button', { name });
    await act(async () => row.props.onStartShouldSetResponderCapture());
  }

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

describe('a shared read', () => {
  test.each(['handleCommit', 'handleNavigation'] as const)('runs again after %s', async (methodName) => {
    const coordinator = createQueryCoordinator(new QueryClient());
    const read = jest.fn();
    await coordinator.shareRead('form', read);
    coordinator[methodName]();
    await coordinator.shareRead('form', read);
    expect(read).toHaveBeenCalledTimes(2);
  });
});
