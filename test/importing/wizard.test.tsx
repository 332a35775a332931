import { screen } from '@testing-library/react-native';
import { pressControl, pressHardwareBack, renderApp } from '../support/render-app';
import { createTestPhone, openPhoneBooks } from '../support/test-phone';
import { buildFile, buildWorkbook, type Content } from './files';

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

test('the screen says that a workbook is being read before it is parsed', async () => {
  const phone = createTestPhone();
  await openPhoneBooks(phone);
  const bytes = buildWorkbook({ Parties: [['Name'], ['Ravi']] });
  const progressLabels: unknown[] = [];
  const file = {
    fileName: 'parties.xlsx',
    get bytes() {
      progressLabels.push(screen.queryByText('Reading the file'));
      return bytes;
    },
  };
  phone.pickers.nextFile = file;
  await renderApp(phone).navigateTo('Import');
  await pressControl('Choose a file');
  await screen.findByText('Continue');
  expect(progressLabels.at(-1)).toBeTruthy();
});

test('a file above the limit is refused with the limit', async () => {
  await chooseFile(new Uint8Array(16 * 1024 * 1024));
  expect(await screen.findByText(/larger than 15 MB/)).toBeOnTheScreen();
});

test('a column of figures that nothing explains holds the import until the owner names it', async () => {
  await chooseFile(['Date,Party,Amount,Zorvu', '14/03/2026,Ravi,6000,2500']);
  await pressControl('Continue');
  expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
  await pressControl(/^Zorvu/);
  await pressControl('Not used');
  await pressControl('Continue');
  expect(await screen.findByText('Import 1 bill')).toBeOnTheScreen();
});

test.each([
  ['1 question for you', '15/03/2026,Tara,300,paid'],
  ['1 row will be skipped', '31/02/2026,Tara,300,'],
])('"%s" is said in the list and beside the button', async (message, line) => {
  await chooseFile(['Date,Party,Bill amount,Remarks', '14/03/2026,Ravi,6000,', line]);
  await pressControl('Continue');
  await pressControl('Continue');
  expect(await screen.findAllByText(message)).toHaveLength(2);
});

test('Continue asks about a sheet that can hold bills or payments', async () => {
  const rows = [
    ['Date', 'Party', 'Amount'],
    ['14/03/2026', 'Ravi', 600],
  ];
  await chooseFile(buildWorkbook({ Sales: rows, Payments: rows, Zorvu: rows }));
  await pressControl('Continue');
  expect(await screen.findByText('Leave out')).toBeOnTheScreen();
});
