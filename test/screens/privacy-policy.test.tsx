import { pressControl, renderApp } from '../support/render-app';
import { createTestPhone, openPhoneBooks } from '../support/test-phone';

test("More opens the publisher's privacy policy", async () => {
  const phone = createTestPhone();
  await openPhoneBooks(phone);
  renderApp({ ...phone, privacyPolicyUrl: 'https://example.com/privacy' });
  await pressControl(/^More/, 'tab');
  await pressControl(/^Privacy policy/);
  expect(phone.sharing.urls).toEqual(['https://example.com/privacy']);
});
