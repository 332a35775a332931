import { hex } from '@scure/base';
import type { Bytes } from '../ports/backup';
import type { WebCrypto } from '../ports/device';

const RANDOM_ID_BYTES = 16;

/** Returns the SHA-256 digest in lower-case hex, as Drive reports it. */
export async function calculateChecksum(crypto: WebCrypto, bytes: Bytes): Promise<string> {
  return hex.encode(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)));
}

export function createRandomId(crypto: WebCrypto): string {
  return hex.encode(crypto.getRandomValues(new Uint8Array(RANDOM_ID_BYTES)));
}
