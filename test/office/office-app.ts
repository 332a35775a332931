import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import type { Business } from '../../src/domain/business';
import type { Routes } from '../../src/screens/navigation';
import { renderApp } from '../support/render-app';
import { createTestPhone, openPhoneBooks } from '../support/test-phone';

/** Books with one customer. Seed them first: `openRoute` then starts the app on its own connection. */
export async function createOfficeApp(business?: Partial<Business>) {
  const phone = createTestPhone();
  const testBooks = await openPhoneBooks(phone, business);
  const customerId = await testBooks.addCustomer();
  const openRoute = <Name extends keyof Routes>(name: Name, params?: Routes[Name]) =>
    renderApp(phone).navigateTo(name, params);
  return { ...testBooks, phone, customerId, openRoute };
}

/** For a button in the open sheet that has the same name as one on the screen behind it. */
export async function pressSheetButton(name: string) {
  const button = within(screen.UNSAFE_getByType(Modal)).getByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
