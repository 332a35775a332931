import { base64 } from '@scure/base';
import type { ReadContext, Transaction } from '../context';
import { recordAudit } from '../record-audit';

export async function findLicenceFile({ driver }: ReadContext): Promise<Uint8Array | null> {
  const [row] = await driver.query<{ fileBase64: string }>('SELECT fileBase64 FROM licence');
  return row ? base64.decode(row.fileBase64) : null;
}

/** Stores `file` byte for byte. The caller verifies it first. */
export async function saveLicenceFile(tx: Transaction, file: Uint8Array): Promise<void> {
  await tx.db
    .replaceInto('licence')
    .values({ id: 1, fileBase64: base64.encode(file) })
    .execute();
  await recordAudit(tx, { entity: 'licence', entityId: null, action: 'create', after: { status: 'licensed' } });
}
