import type { WebCrypto } from '../ports/device';

export const RECOVERY_CODE_LENGTH = 12;

/** The largest multiple of 10 below 256. Bytes from here up would favour the digits 0 to 5. */
const UNBIASED_BYTE_LIMIT = 250;

export function generateRecoveryCode(crypto: WebCrypto): string {
  let code = '';
  while (code.length < RECOVERY_CODE_LENGTH) {
    for (const byte of crypto.getRandomValues(new Uint8Array(RECOVERY_CODE_LENGTH - code.length))) {
      if (byte < UNBIASED_BYTE_LIMIT) code += String(byte % 10);
    }
  }
  return code;
}

/** "1234 5678 9012" */
export function formatRecoveryCode(code: string): string {
  return code.replace(/\d{4}(?=\d)/g, '$& ');
}

/** Ignores separators. Returns null unless `text` has exactly `RECOVERY_CODE_LENGTH` digits. */
export function parseRecoveryCode(text: string): string | null {
  const digits = text.replace(/\D/g, '');
  return digits.length === RECOVERY_CODE_LENGTH ? digits : null;
}
