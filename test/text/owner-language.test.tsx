import { screen, waitFor } from '@testing-library/react-native';
import { LANGUAGE_SETTING } from '../../src/books/business/language';
import { createTranslatorSource } from '../../src/text/languages';
import { createVersion1Phone } from '../formats/fixtures';
import { createOfficeApp } from '../office/office-app';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { createTestPhone, openPhoneBooks } from '../support/test-phone';

const tamil = createTranslatorSource()('ta');

test('choosing a language in onboarding keeps what was typed', async () => {
  renderApp(createTestPhone());
  await fillField('Business name', 'Harbour');
  await pressControl('தமிழ்', 'radio');
  expect(await screen.findByLabelText(tamil('business.name'))).toHaveDisplayValue('Harbour');
});

test('English is offered by its own name in another language', async () => {
  const { openRoute } = await createOfficeApp();
  await openRoute('Settings');
  await pressControl('தமிழ்', 'radio');
  await screen.findByText(tamil('settings.title'));
  await pressControl('English', 'radio');
  expect(await screen.findByText('Settings')).toBeOnTheScreen();
});

test("an owner in Tamil can export the accountant's workbook in English", async () => {
  const { openRoute, books, phone } = await createOfficeApp();
  await books.write(LANGUAGE_SETTING.setValue, 'ta');
  await openRoute('Tabs', { screen: 'Reports' });
  await pressControl(/English$/);
  await waitFor(() => expect(phone.sharing.files).toMatchObject([{ fileName: expect.stringMatching(/^Accounts/) }]));
});

test('books from version 1 stay in English, whatever the language of the phone', async () => {
  const { books } = await openPhoneBooks(await createVersion1Phone());
  expect(await books.read(LANGUAGE_SETTING.getValue)).toBe('en');
});
