import { act, screen } from '@testing-library/react-native';
import { listDraftScreens } from '../../src/books/drafts';
import { getExpense } from '../../src/books/expenses/expense-commands';
import { enterPin } from '../lock/lock-actions';
import { createLockedPhone, PIN } from '../lock/locked-phone';
import { createOfficeApp } from '../office/office-app';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { restartApp } from '../support/restart-app';
import type { TestPhone } from '../support/test-phone';

async function typeExpense(phone: TestPhone) {
  await renderApp(phone).navigateTo('Expenses');
  await pressControl('New expense');
  await fillField('Amount', '200');
  await fillField('Category', 'Salt');
}

async function createAppWithDraft() {
  const app = await createOfficeApp();
  await typeExpense(app.phone);
  return app;
}

test('a form comes back with its input after a restart and the lock', async () => {
  const { phone } = await createLockedPhone();
  const { navigateTo } = renderApp(phone);
  await enterPin(PIN);
  await navigateTo('ExpenseForm');
  await fillField('Amount', '200');

  await restartApp(phone);
  await enterPin(PIN);
  expect(await screen.findByDisplayValue('200')).toBeOnTheScreen();
});

test('saving a restored form returns to the screen that opened it', async () => {
  const { phone } = await createAppWithDraft();
  await restartApp(phone);
  await pressControl('Save expense');
  expect(await screen.findByText('₹200 this month')).toBeOnTheScreen();
});

test('a restored form survives a second restart', async () => {
  const { phone } = await createAppWithDraft();
  await restartApp(phone);
  await fillField('Note', 'Two sacks');
  await restartApp(phone);
  await screen.findByDisplayValue('Two sacks');
  expect(screen.getByDisplayValue('200')).toBeOnTheScreen();
});

test('a restored form asks before it is left', async () => {
  const { phone } = await createAppWithDraft();
  await restartApp(phone);
  await screen.findByDisplayValue('200');
  await pressControl('Back');
  expect(await screen.findByText('Keep editing')).toBeOnTheScreen();
});

test('a form that comes back on the next day takes that date', async () => {
  const { phone, books } = await createAppWithDraft();
  phone.clock.setTime('2026-04-11T04:00:00');
  await restartApp(phone);
  await pressControl('Save expense');
  expect(await books.read(getExpense, 1)).toMatchObject({ date: '2026-04-11', amount: 200_00 });
});

test('a saved form leaves no draft', async () => {
  const { phone, books } = await createAppWithDraft();
  await act(async () => phone.lifecycle.emitState('background'));
  await pressControl('Save expense');
  expect(await books.read(listDraftScreens)).toEqual([]);
});

test('a discarded form leaves no draft', async () => {
  const { phone, books } = await createAppWithDraft();
  await act(async () => phone.lifecycle.emitState('background'));
  await pressControl('Back');
  await pressControl('Leave');
  expect(await books.read(listDraftScreens)).toEqual([]);
});

test('an untouched form is not reopened', async () => {
  const { phone, openRoute } = await createOfficeApp();
  await openRoute('ExpenseForm');
  await restartApp(phone);
  expect(await screen.findByText('Total outstanding')).toBeOnTheScreen();
});
