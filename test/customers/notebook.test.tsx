import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { restartApp } from '../support/restart-app';
import { type TestBooks, TODAY } from '../support/test-books';
import { createTestPhone, openPhoneBooks, type TestPhone } from '../support/test-phone';

let phone: TestPhone, fixture: TestBooks;

beforeEach(async () => {
  phone = createTestPhone();
  fixture = await openPhoneBooks(phone);
});

const listStored = () => fixture.driver.query('SELECT * FROM customer');

async function copyCustomer(name: string, amount: string) {
  await fillField('Name', name);
  await fillField('Old balance', amount);
  await pressControl('Next');
}

describe('copying from the notebook', () => {
  beforeEach(() => renderApp(phone).navigateTo('Notebook'));

  test('saves each customer at once, and keeps a running total', async () => {
    await copyCustomer('Neela Fish Stall', '31070');
    await copyCustomer('Hotel Sea Queen', '48,200');
    expect(await screen.findByText('₹79,270')).toBeOnTheScreen();
    expect(await listStored()).toMatchObject([
      { customerNumber: 1, balance: 31_070_00 },
      { customerNumber: 2, balance: 48_200_00 },
    ]);
  });

  test('gives every next customer the area and credit days that were set once', async () => {
    await pressControl('Change');
    await fillField('Area', 'Fort Kochi');
    await fillField('Credit days', '15');
    await pressControl('Done');
    await copyCustomer('Neela', '100');
    await copyCustomer('Tara', '200');
    const expected = { area: 'Fort Kochi', creditDays: 15, oldestDueDate: '2026-04-25' };
    expect(await listStored()).toMatchObject([expected, expected]);
  });

  test('shows a bad amount beside its field, and keeps the name', async () => {
    await copyCustomer('Neela', '12..5');
    expect(await screen.findByText('Type a number, such as 12.5.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Neela');
    expect(await listStored()).toEqual([]);
  });

  test('saves nothing on a second tap of Next', async () => {
    await copyCustomer('Neela', '100');
    await pressControl('Next');
    expect(await listStored()).toHaveLength(1);
  });

  test('takes the second half of a double tap on Next, which would save the name without its balance', async () => {
    const nativeEvent = { pageX: 260, pageY: 600, timestamp: 5000 };
    const startTouch = () => screen.getByTestId('tap-guard').props.onStartShouldSetResponderCapture({ nativeEvent });
    await fillField('Name', 'Neela');
    startTouch();
    await pressControl('Next');
    expect(startTouch()).toBe(true);
  });

  test('asks for the balance again after the owner goes back to correct the name', async () => {
    await fillField('Name', 'Nela');
    fireEvent(screen.getByLabelText('Old balance'), 'focus');
    fireEvent(screen.getByLabelText('Name'), 'focus');
    await fillField('Name', 'Neela');
    await pressControl('Next');
    expect(await listStored()).toEqual([]);
  });

  test('saves a customer who owes nothing on Next from a blank balance', async () => {
    await fillField('Name', 'Neela');
    await pressControl('Next');
    await pressControl('Next');
    expect(await listStored()).toMatchObject([{ name: 'Neela', balance: 0 }]);
  });

  test('points out a name that was already copied', async () => {
    await copyCustomer('Neela', '100');
    await fillField('Name', 'neela');
    expect(await screen.findByText('No. 1, Neela, already has this name.')).toBeOnTheScreen();
  });

  test('brings a half-typed customer and the area back after a restart', async () => {
    await pressControl('Change');
    await fillField('Area', 'Fort Kochi');
    await pressControl('Done');
    await copyCustomer('Neela', '100');
    await fillField('Name', 'Shaji');
    await restartApp(phone);
    await fillField('Old balance', '200');
    await pressControl('Next');
    expect((await listStored())[1]).toMatchObject({ name: 'Shaji', area: 'Fort Kochi' });
  });

  test('takes the name and the first usable number of a contact', async () => {
    phone.contacts.nextResult = { status: 'picked', value: { name: 'Ravi', phoneNumbers: ['121', '090000-12345'] } };
    await pressControl('From contacts');
    await fillField('Old balance', '100');
    await pressControl('Next');
    expect(await listStored()).toMatchObject([{ name: 'Ravi', phone: '+919000012345' }]);
  });

  test('still takes a typed name after the permission is refused', async () => {
    phone.contacts.nextResult = { status: 'denied' };
    await pressControl('From contacts');
    await screen.findByText('The app may not read your contacts. Type the name instead.');
    await copyCustomer('Neela', '100');
    expect(await listStored()).toHaveLength(1);
  });
});

test("a contact fills in the customer form's phone, and leaves a typed name", async () => {
  phone.contacts.nextResult = { status: 'picked', value: { name: 'Ravi Jio', phoneNumbers: ['+91 90000 12345'] } };
  await renderApp(phone).navigateTo('CustomerForm');
  await fillField('Name', 'Ravi Fish Stall');
  await pressControl('From contacts');
  await pressControl('Save customer');
  expect(await listStored()).toMatchObject([{ name: 'Ravi Fish Stall', phone: '+919000012345' }]);
});

test.each([
  [['9000054321'], '+919000054321'],
  [[], null],
])('a second contact with numbers %j replaces all of the first', async (phoneNumbers, expectedPhone) => {
  await renderApp(phone).navigateTo('CustomerForm');
  for (const value of [
    { name: 'Ravi', phoneNumbers: ['9000012345'] },
    { name: 'Rani', phoneNumbers },
  ]) {
    phone.contacts.nextResult = { status: 'picked', value };
    await pressControl('From contacts');
  }
  await pressControl('Save customer');
  expect(await listStored()).toMatchObject([{ name: 'Rani', phone: expectedPhone }]);
});

test('the customer form shows a typed opening balance after a restart', async () => {
  await renderApp(phone).navigateTo('CustomerForm');
  await pressControl('Opening balance');
  await fillField('Opening balance', '6400');
  await restartApp(phone);
  expect(await screen.findByDisplayValue('6400')).toBeOnTheScreen();
});

describe("Home's first steps", () => {
  test('lead from empty books to the notebook', async () => {
    renderApp(phone);
    await pressControl(/Add your customers/);
    expect(await screen.findByLabelText('Old balance')).toBeOnTheScreen();
  });

  test('are ticked as they are done', async () => {
    await fixture.addSale(await fixture.addCustomer(), TODAY, 100);
    renderApp(phone);
    expect(await screen.findAllByLabelText('Done')).toHaveLength(2);
  });

  test('are gone on the day after the first bill', async () => {
    await fixture.addSale(await fixture.addCustomer(), '2026-04-09', 100);
    renderApp(phone);
    await screen.findByText('Needs you');
    expect(screen.queryByText('First steps')).toBeNull();
  });
});
