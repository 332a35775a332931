import type { Business, Logo } from '../../domain/business';
import type { ReadContext, Transaction } from '../context';
import { recordAudit } from '../record-audit';
import { saveBusiness } from './business';

export async function findLogo({ driver }: ReadContext): Promise<Logo | null> {
  const [logo] = await driver.query<Logo>('SELECT pngBase64, width, height FROM logo');
  return logo ?? null;
}

/** Null removes the logo. The audit entry records the kind of change, not the image. */
export async function saveLogo(tx: Transaction, logo: Logo | null): Promise<void> {
  const previous = await findLogo(tx);
  if (previous?.pngBase64 === logo?.pngBase64) return;

  await tx.db.deleteFrom('logo').execute();
  if (logo) {
    await tx.db
      .insertInto('logo')
      .values({ id: 1, ...logo })
      .execute();
  }
  const after = { logo: logo ? 'changed' : 'removed' };
  await recordAudit(tx, { entity: 'business', entityId: null, action: 'edit', after });
}

export async function saveBusinessWithLogo(
  tx: Transaction,
  changes: Partial<Business>,
  logo: Logo | null,
): Promise<void> {
  await saveBusiness(tx, changes);
  await saveLogo(tx, logo);
}
