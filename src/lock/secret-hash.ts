import { hex } from '@scure/base';
import type { WebCrypto } from '../ports/device';

/** Every unlock pays for these iterations on a cheap phone. A hash records its own count, so this can be raised. */
const PBKDF2_ITERATIONS = 100_000;
const SALT_BYTES = 16;
const DIGEST_BITS = 256;

/** PBKDF2-HMAC-SHA-256, with `salt` and `digest` in hex. */
export interface SecretHash {
  salt: string;
  iterations: number;
  digest: string;
}

async function deriveDigest({ subtle }: WebCrypto, secret: string, salt: string, iterations: number): Promise<string> {
  const key = await subtle.importKey('raw', new TextEncoder().encode(secret), 'PBKDF2', false, ['deriveBits']);
  const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt: new Uint8Array(hex.decode(salt)), iterations };
  return hex.encode(new Uint8Array(await subtle.deriveBits(algorithm, key, DIGEST_BITS)));
}

export async function hashSecret(crypto: WebCrypto, secret: string): Promise<SecretHash> {
  const salt = hex.encode(crypto.getRandomValues(new Uint8Array(SALT_BYTES)));
  return { salt, iterations: PBKDF2_ITERATIONS, digest: await deriveDigest(crypto, secret, salt, PBKDF2_ITERATIONS) };
}

export async function matchesHash(crypto: WebCrypto, secret: string, hash: SecretHash): Promise<boolean> {
  return (await deriveDigest(crypto, secret, hash.salt, hash.iterations)) === hash.digest;
}
