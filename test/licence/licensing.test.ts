import { saveLicenceFile } from '../../src/books/licence/licence-store';
import { MAX_LICENCE_BYTES } from '../../src/licence/licence-file';
import { buyLicence } from '../../src/licence/licensing';
import { createPhoneWithKey, createSignedLicence, LICENCE } from './support';

test.each([
  ['a changed byte', async (file) => file.with(40, file[40] ^ 1)],
  ['the signature of another key', async () => (await createSignedLicence()).file],
  ['too many bytes', async () => new Uint8Array(MAX_LICENCE_BYTES + 1)],
])('a file with %s is rejected and the installed licence is kept', async (_, createInvalidFile) => {
  const { publicKey, file } = await createSignedLicence();
  const { importFile, findLicence } = await createPhoneWithKey(publicKey);
  await importFile(file);

  expect(await importFile(await createInvalidFile(file))).toBe('invalidFile');
  expect(await findLicence()).toMatchObject(LICENCE);
});

test('the audit entry holds only the status', async () => {
  const { publicKey, file } = await createSignedLicence();
  const { importFile, driver } = await createPhoneWithKey(publicKey);
  await importFile(file);

  expect(await driver.query(`SELECT action, before, after FROM audit WHERE entity = 'licence'`)).toEqual([
    { action: 'create', before: null, after: '{"status":"licensed"}' },
  ]);
});

test('a stored file with the signature of another key does not count as a licence', async () => {
  const { books, findLicence } = await createPhoneWithKey((await createSignedLicence()).publicKey);
  await books.write(saveLicenceFile, (await createSignedLicence()).file);

  expect(await findLicence()).toBeNull();
});

test('a file from the store is verified too', async () => {
  const { books, phone } = await createPhoneWithKey((await createSignedLicence()).publicKey);
  const { file } = await createSignedLicence();
  const provider = { getStatus: async () => 'free', purchase: async () => ({ status: 'licensed', file }) };

  expect(await buyLicence(books, phone, provider)).toBe('invalidFile');
});

test('an account that already has a licence is not charged again', async () => {
  const { publicKey, file } = await createSignedLicence();
  const { books, phone } = await createPhoneWithKey(publicKey);
  const provider = {
    getStatus: async () => 'licensed',
    purchase: jest.fn(),
    restore: async () => ({ status: 'licensed', file }),
  };

  expect(await buyLicence(books, phone, provider)).toBe('installed');
  expect(provider.purchase).not.toHaveBeenCalled();
});
