import { screen } from '@testing-library/react-native';
import { pressControl, pressHardwareBack, renderApp } from '../support/render-app';
import { createTestPhone, openPhoneBooks } from '../support/test-phone';
import { buildFile, type Content } from './files';

async function chooseFile(content: Content) {
  const phone = createTestPhone();
  await openPhoneBooks(phone);
  phone.pickers.nextFile = buildFile(content);
  await renderApp(phone).navigateTo('Import');
  await pressControl('Choose a file');
}

test('the system back button returns to the previous step', async () => {
  await chooseFile(['Name', 'Ravi']);
  await pressControl('Continue');
  await pressControl('Continue');
  await screen.findByText('Import 1 customer');
  await pressHardwareBack();
  expect(await screen.findByText('Match the columns')).toBeOnTheScreen();
});

test('a file above the limit is refused with the limit', async () => {
  await chooseFile(new Uint8Array(16 * 1024 * 1024));
  expect(await screen.findByText(/larger than 15 MB/)).toBeOnTheScreen();
});
