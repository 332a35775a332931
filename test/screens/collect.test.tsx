import { screen } from '@testing-library/react-native';
import { createOfficeApp } from '../office/office-app';
import { fillField, pressControl } from '../support/render-app';
import { TODAY } from '../support/test-books';

let app: Awaited<ReturnType<typeof createOfficeApp>>;

beforeEach(async () => {
  app = await createOfficeApp();
  await app.addSale(app.customerId, '2026-03-01', 650);
  await app.addSale(app.customerId, '2026-04-03', 300);
  await app.addPayment(app.customerId, TODAY, 250);
  await app.addSale(await app.addCustomer('Tara Hotel'), TODAY, 900);
  await app.openRoute('Tabs', { screen: 'Collect' });
});

test('a row shows what is overdue and what is due today', async () => {
  expect(await screen.findByRole('button', { name: /^Neela Fish Stall/ })).toHaveTextContent(/₹400.*\+ ₹300 due today/);
});

test('the day so far is above the list', async () => {
  expect(await screen.findByRole('status', { name: /Collected today/ })).toHaveTextContent(/₹250$/);
});

describe('a search', () => {
  beforeEach(() => fillField('Who is paying?', 'tara'));

  test('hides the others', async () => {
    await screen.findByText('Tara Hotel');
    expect(screen.queryByText('Neela Fish Stall')).toBeNull();
  });

  test('opens Quick pay for someone who is not due', async () => {
    await pressControl(/Tara Hotel/);
    expect(await screen.findByText('Owes ₹900')).toBeOnTheScreen();
  });
});
