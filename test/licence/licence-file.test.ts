import { webcrypto } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { verifyLicenceFile } from '../../src/licence/licence-file';

// The private key of this sample was discarded. Every later version must open it as it is.
const SAMPLE_FILE = readFileSync('test/fixtures/formats/v1/sample.licence');
const SAMPLE_KEY = readFileSync('test/fixtures/formats/v1/licence-public-key.txt', 'utf8').trim();

function verifyWithByte(index: number, byte: number) {
  return verifyLicenceFile(webcrypto, SAMPLE_KEY, SAMPLE_FILE.with(index, byte));
}

test('the version 1 sample opens', async () => {
  expect(await verifyLicenceFile(webcrypto, SAMPLE_KEY, SAMPLE_FILE)).toEqual({
    licensee: 'ഹാർബർ Fresh Fish',
    issuedOn: '2027-01-08',
    purchaseToken: 'order-0001',
  });
});

test.each([
  ['a final newline', (text) => `${text}\n`],
  ['a byte order mark and a Windows line ending', (text) => `\ufeff${text}\r\n`],
  ['wrapped lines', (text) => text.replace(/.{72}/g, '$&\r\n')],
])('a licence saved with %s opens', async (_, changeText) => {
  const file = Buffer.from(changeText(SAMPLE_FILE.toString()));
  expect(await verifyLicenceFile(webcrypto, SAMPLE_KEY, file)).toMatchObject({ purchaseToken: 'order-0001' });
});

test('a changed byte at any index is rejected', async () => {
  for (const [index, byte] of SAMPLE_FILE.entries()) {
    expect(await verifyWithByte(index, byte ^ 1)).toBeNull();
  }
});

test('no other last byte is accepted, although base64url leaves four of its bits unused', async () => {
  const acceptedBytes = [];
  for (let byte = 0; byte < 256; byte++) {
    if (await verifyWithByte(-1, byte)) acceptedBytes.push(byte);
  }

  expect(acceptedBytes).toEqual([SAMPLE_FILE.at(-1)]);
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['a truncated file', SAMPLE_FILE.subarray(0, -1)],
  ['an appended byte', Buffer.concat([SAMPLE_FILE, Buffer.from('A')])],
  ['bytes that are not UTF-8', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
])('%s is rejected', async (_, file) => {
  expect(await verifyLicenceFile(webcrypto, SAMPLE_KEY, file)).toBeNull();
});
