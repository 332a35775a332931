// The publisher's side of the licence format. The dev page and the tests use it too; the app never does.
import { base64urlnopad, hex } from '@scure/base';
import * as v from 'valibot';
import { type Licence, LICENCE_ALGORITHM, LICENCE_FORMAT, LICENCE_SCHEMA } from '../src/licence/licence-file';

/** Both keys are in hex: `privateKey` as PKCS #8 and `publicKey` raw. */
export interface LicenceKeyPair {
  privateKey: string;
  publicKey: string;
}

export async function generateKeyPair(subtle: SubtleCrypto): Promise<LicenceKeyPair> {
  const { privateKey, publicKey } = await subtle.generateKey(LICENCE_ALGORITHM, true, ['sign', 'verify']);
  return {
    privateKey: hex.encode(new Uint8Array(await subtle.exportKey('pkcs8', privateKey))),
    publicKey: hex.encode(new Uint8Array(await subtle.exportKey('raw', publicKey))),
  };
}

export async function signLicence(subtle: SubtleCrypto, privateKey: string, licence: Licence): Promise<Uint8Array> {
  const encoder = new TextEncoder();
  const keyBytes = new Uint8Array(hex.decode(privateKey));
  const key = await subtle.importKey('pkcs8', keyBytes, LICENCE_ALGORITHM, false, ['sign']);
  const payload = base64urlnopad.encode(encoder.encode(JSON.stringify(v.parse(LICENCE_SCHEMA, licence))));
  const signedText = `${LICENCE_FORMAT}.${payload}`;
  const signature = await subtle.sign(LICENCE_ALGORITHM, key, encoder.encode(signedText));
  return encoder.encode(`${signedText}.${base64urlnopad.encode(new Uint8Array(signature))}`);
}
