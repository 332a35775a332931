import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { createTestPhone } from '../support/test-phone';

test('a business name is enough to reach Home', async () => {
  renderApp(createTestPhone());
  await fillField('Business name', 'Harbour Fresh Fish');
  await pressControl('Start');

  expect(await screen.findByText('Total outstanding')).toBeOnTheScreen();
  expect(screen.getByText('Harbour Fresh Fish')).toBeOnTheScreen();
});

test('an impossible phone number shows an error and keeps the input', async () => {
  renderApp(createTestPhone());
  await fillField('Business name', 'Harbour Fresh Fish');
  await fillField('Phone', '123');
  await pressControl('Start');

  expect(await screen.findByText('Check the number and its country code.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Harbour Fresh Fish');
});

test('the country code is searchable', async () => {
  renderApp(createTestPhone());
  await pressControl('Country code: IN +91');
  await fillField('Search', 'sri l');
  await pressControl(/Sri Lanka/);

  expect(await screen.findByText('LK +94')).toBeOnTheScreen();
});

async function chooseOption(fieldName: RegExp, optionName: string) {
  await pressControl(fieldName);
  await fillField('Search', optionName);
  await pressControl(new RegExp(`^${optionName}`));
}

test('the currency follows the country', async () => {
  renderApp(createTestPhone());
  await chooseOption(/^Country code/, 'Sri Lanka');

  expect(await screen.findByText(/^Sri Lankan Rupee .* · kg · Wholesale$/)).toBeOnTheScreen();
});

test('a chosen currency stays when the country changes', async () => {
  renderApp(createTestPhone());
  await pressControl(/^Currency, units and logo/);
  await chooseOption(/^Currency: /, 'Euro');
  await chooseOption(/^Country code/, 'Sri Lanka');

  expect(await screen.findByText('Euro (€)')).toBeOnTheScreen();
});
