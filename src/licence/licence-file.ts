import * as v from 'valibot';
import { base64urlnopad, hex } from '@scure/base';
import { DATE_SCHEMA } from '../domain/date-schema';
import type { WebCrypto } from '../ports/device';

export const LICENCE_FORMAT = 'fish-ledger-licence-v1';
export const LICENCE_ALGORITHM = { name: 'Ed25519' } as const;
export const LICENCE_FILE_NAME = 'fish-ledger.licence';
export const MAX_LICENCE_BYTES = 4096;

/** `<format>.<payload>.<signature>`. The signature covers everything before the last dot. */
const FILE_PATTERN = new RegExp(`^${LICENCE_FORMAT}\\.([\\w-]+)\\.([\\w-]{86})$`);

export const LICENCE_SCHEMA = v.object({
  licensee: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(200)),
  issuedOn: DATE_SCHEMA,
  purchaseToken: v.pipe(v.string(), v.nonEmpty(), v.maxLength(500)),
});

export type Licence = v.InferOutput<typeof LICENCE_SCHEMA>;

/** Returns null unless `file` is an unchanged licence signed for `publicKey` (hex). Throws on a malformed key. */
export async function verifyLicenceFile(
  { subtle }: WebCrypto,
  publicKey: string,
  file: Uint8Array,
): Promise<Licence | null> {
  const key = await subtle.importKey('raw', new Uint8Array(hex.decode(publicKey)), LICENCE_ALGORITHM, true, ['verify']);
  // Editors and mail programs add and wrap lines. The format itself has no white space.
  const [, payload, signature] = FILE_PATTERN.exec(new TextDecoder().decode(file).replace(/\s/g, '')) ?? [];
  if (payload === undefined || signature === undefined) return null;

  try {
    const signatureBytes = new Uint8Array(base64urlnopad.decode(signature));
    const signedBytes = new TextEncoder().encode(`${LICENCE_FORMAT}.${payload}`);
    if (!(await subtle.verify(LICENCE_ALGORITHM, key, signatureBytes, signedBytes))) return null;
    return v.parse(LICENCE_SCHEMA, JSON.parse(new TextDecoder().decode(base64urlnopad.decode(payload))));
  } catch {
    // Non-canonical base64url, invalid JSON or a missing field.
    return null;
  }
}
