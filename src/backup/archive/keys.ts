import { concatBytes, encodeText } from '../../lib/bytes';
import type { Bytes } from '../../ports/backup';
import type { WebCrypto } from '../../ports/device';
import { BackupError } from '../backup-error';
import { calculateChecksum } from '../bytes';

export const KEY_BYTES = 32;
const KEY_ID_LENGTH = 32;
const NONCE_BYTES = 12;
/** Part of format version 1: changing it makes existing backup files unreadable. */
const PBKDF2_ITERATIONS = 600_000;

/** An AES-256-GCM key. */
export interface ArchiveKey {
  /** Identifies the key without revealing it. */
  keyId: string;
  /** Set if the key is derived from a password. */
  passwordSalt?: string;
  /** Returns a fresh nonce, followed by the ciphertext and the tag. */
  encrypt(plaintext: Bytes, additionalData: Bytes): Promise<Bytes>;
  decrypt(encrypted: Bytes, additionalData: Bytes): Promise<Bytes>;
}

export function generateKeyBytes(crypto: WebCrypto): Bytes {
  return crypto.getRandomValues(new Uint8Array(KEY_BYTES));
}

export async function importArchiveKey(crypto: WebCrypto, keyBytes: Bytes): Promise<ArchiveKey> {
  const key = await crypto.subtle.importKey('raw', keyBytes, { name: 'AES-GCM' }, false, ['encrypt', 'decrypt']);
  return {
    keyId: (await calculateChecksum(crypto, keyBytes)).slice(0, KEY_ID_LENGTH),
    async encrypt(plaintext, additionalData) {
      const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
      const ciphertext = await crypto.subtle.encrypt({ name: 'AES-GCM', iv, additionalData }, key, plaintext);
      return concatBytes([iv, new Uint8Array(ciphertext)]);
    },
    async decrypt(encrypted, additionalData) {
      const algorithm = { name: 'AES-GCM', iv: encrypted.subarray(0, NONCE_BYTES), additionalData };
      try {
        return new Uint8Array(await crypto.subtle.decrypt(algorithm, key, encrypted.subarray(NONCE_BYTES)));
      } catch (error) {
        throw new BackupError('damaged', error);
      }
    },
  };
}

export async function derivePasswordKey(
  crypto: WebCrypto,
  password: string,
  passwordSalt: string,
): Promise<ArchiveKey> {
  // Keyboards differ in whether they produce composed or decomposed characters.
  const passwordBytes = encodeText(password.normalize('NFKC'));
  const material = await crypto.subtle.importKey('raw', passwordBytes, { name: 'PBKDF2' }, false, ['deriveBits']);
  const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt: encodeText(passwordSalt), iterations: PBKDF2_ITERATIONS };
  const keyBytes = new Uint8Array(await crypto.subtle.deriveBits(algorithm, material, KEY_BYTES * 8));
  return { ...(await importArchiveKey(crypto, keyBytes)), passwordSalt };
}
