import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../support/render-app';
import { restartApp } from '../support/restart-app';
import { TODAY } from '../support/test-books';
import { createOfficeApp } from './office-app';

describe('Home', () => {
  async function openHomeWithSale(date: string) {
    const { phone, customerId, addSale } = await createOfficeApp();
    await addSale(customerId, date, 4700);
    renderApp(phone);
    await screen.findByText('Total outstanding');
    return phone;
  }

  test('names the colours that the aging bar has', async () => {
    await openHomeWithSale('2026-03-20');
    expect(screen.getByText('8–30 days', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.queryByText('Not yet due', { includeHiddenElements: true })).toBeNull();
  });

  test('keeps its totals hidden after a restart', async () => {
    const phone = await openHomeWithSale(TODAY);
    await pressControl('Hide the totals');
    await restartApp(phone);

    await screen.findByRole('button', { name: 'Show the totals' });
    expect(screen.queryAllByText(/4,700/)).toHaveLength(0);
  });

  test('opens a new expense at one tap', async () => {
    await openHomeWithSale(TODAY);
    await pressControl('Expense');
    expect(await screen.findByText('New expense')).toBeOnTheScreen();
  });
});

describe('the day book', () => {
  test('shows money received without a minus sign', async () => {
    const { customerId, addPayment, openRoute } = await createOfficeApp();
    await addPayment(customerId, TODAY, 1500);
    await openRoute('DayBook', { date: TODAY, filter: 'all' });

    expect(await screen.findByRole('button', { name: /Neela Fish Stall/ })).toHaveTextContent(/Field₹1,500received$/);
  });
});
