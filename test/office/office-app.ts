import type { Business } from '../../src/domain/business';
import type { Routes } from '../../src/screens/routes';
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
