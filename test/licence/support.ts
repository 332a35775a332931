import { webcrypto } from 'node:crypto';
import { generateKeyPair, signLicence } from '../../scripts/licence-signing';
import { findInstalledLicence, importLicence } from '../../src/licence/licensing';
import { createTestPhone, openPhoneBooks } from '../support/test-phone';

export const LICENCE = { licensee: 'Harbour Fresh Fish Co', issuedOn: '2026-04-01', purchaseToken: 'order-17' };

/** Returns a new public key, and a licence file that is signed for it. */
export async function createSignedLicence() {
  const { privateKey, publicKey } = await generateKeyPair(webcrypto.subtle);
  return { publicKey, file: await signLicence(webcrypto.subtle, privateKey, LICENCE) };
}

export async function createPhoneWithKey(publicKey: string | null) {
  const phone = createTestPhone();
  phone.security.licencePublicKey = publicKey;
  const { books, driver } = await openPhoneBooks(phone);
  return {
    phone,
    books,
    driver,
    findLicence: () => books.read(findInstalledLicence, phone),
    importFile(bytes: Uint8Array) {
      phone.pickers.nextFile = { fileName: 'fish-ledger.licence', bytes };
      return importLicence(books, phone);
    },
  };
}
