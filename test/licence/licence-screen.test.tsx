import { screen, waitFor } from '@testing-library/react-native';
import { pressControl, renderApp } from '../support/render-app';
import { createPhoneWithKey, createSignedLicence, LICENCE } from './support';

async function openLicenceScreen(publicKey: string, provider = null) {
  const { phone } = await createPhoneWithKey(publicKey);
  phone.security.licenceProvider = provider;
  const app = renderApp(phone);
  await app.navigateTo('Licence');
  await screen.findByText('Free');
  return { phone, app };
}

test('a licence moves to a new phone offline', async () => {
  const { publicKey, file } = await createSignedLicence();
  const provider = { getStatus: async () => 'free', purchase: async () => ({ status: 'licensed', file }) };
  const { phone: oldPhone, app } = await openLicenceScreen(publicKey, provider);
  await pressControl('Buy');
  await pressControl(/Export licence file/);
  app.unmount();

  const { phone: newPhone } = await createPhoneWithKey(publicKey);
  newPhone.network.setOnline(false);
  newPhone.pickers.nextFile = oldPhone.sharing.files[0];
  await renderApp(newPhone).navigateTo('Licence');
  await pressControl(/Import licence file/);

  expect(await screen.findByText('Licensed')).toBeVisible();
  expect(screen.getByText(LICENCE.licensee)).toBeVisible();
});

test('an invalid file shows an error', async () => {
  const { phone } = await openLicenceScreen((await createSignedLicence()).publicKey);
  phone.pickers.nextFile = { fileName: 'other.licence', bytes: (await createSignedLicence()).file };
  await pressControl(/Import licence file/);

  expect(await screen.findByText(/not a valid licence/)).toBeVisible();
});

test.each([
  ['a valid file', (file) => ({ fileName: 'a.licence', bytes: file }), [['success']]],
  ['an invalid file', (file) => ({ fileName: 'a.licence', bytes: file.slice(1) }), [['error']]],
  ['a cancelled picker', () => null, []],
])('the haptic feedback for %s matches the result', async (_, buildPickedFile, expectedCalls) => {
  const { publicKey, file } = await createSignedLicence();
  const { phone } = await openLicenceScreen(publicKey);
  const feedbackSpy = jest.spyOn(phone.haptics, 'playFeedback');
  phone.pickers.nextFile = buildPickedFile(file);
  await pressControl(/Import licence file/);

  await waitFor(() => expect(feedbackSpy.mock.calls).toEqual(expectedCalls));
});

test('there is no Buy button without a provider', async () => {
  await openLicenceScreen((await createSignedLicence()).publicKey);

  expect(screen.queryByRole('button', { name: /Buy|Restore purchase/ })).toBeNull();
});

test.each([
  ['no purchase', async () => ({ status: 'notFound' }), /No purchase was found/],
  ['an unreachable store', () => Promise.reject(new Error('offline')), /store could not be reached/],
])('Restore purchase reports %s', async (_, restore, expectedMessage) => {
  await openLicenceScreen((await createSignedLicence()).publicKey, { restore });
  await pressControl('Restore purchase');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});
