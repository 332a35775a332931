import type { Books } from '../books/books';
import type { ReadContext } from '../books/context';
import { findLicenceFile, saveLicenceFile } from '../books/licence/licence-store';
import type { Ports } from '../ports/ports';
import type { LicenceProvider, PurchaseResult } from '../ports/security';
import { type Licence, MAX_LICENCE_BYTES, verifyLicenceFile } from './licence-file';

type LicencePorts = Pick<Ports, 'crypto' | 'pickers' | 'security'>;

export interface InstalledLicence extends Licence {
  file: Uint8Array;
}

/** Every result except `installed` leaves the stored licence unchanged. */
export type InstallResult = 'installed' | 'cancelled' | 'invalidFile' | 'unreadableFile' | 'notFound' | 'storeFailed';

async function verifyFile({ crypto, security }: LicencePorts, file: Uint8Array): Promise<Licence | null> {
  return security.licencePublicKey === null ? null : verifyLicenceFile(crypto, security.licencePublicKey, file);
}

/** Verifies the stored file again, since a restored backup writes it without going through `installFile`. */
export async function findInstalledLicence(
  context: ReadContext,
  ports: LicencePorts,
): Promise<InstalledLicence | null> {
  const file = await findLicenceFile(context);
  if (!file) return null;
  const licence = await verifyFile(ports, file);
  return licence && { ...licence, file };
}

async function installFile(books: Books, ports: LicencePorts, file: Uint8Array): Promise<InstallResult> {
  if (!(await verifyFile(ports, file))) return 'invalidFile';
  await books.write(saveLicenceFile, file);
  return 'installed';
}

export async function importLicence(books: Books, ports: LicencePorts): Promise<InstallResult> {
  const result = await ports.pickers.pickFile({ maxBytes: MAX_LICENCE_BYTES });
  switch (result.status) {
    case 'picked':
      return installFile(books, ports, result.value.bytes);
    case 'tooLarge':
      return 'invalidFile';
    case 'failed':
      return 'unreadableFile';
    case 'cancelled':
      return 'cancelled';
  }
}

async function installPurchase(
  books: Books,
  ports: LicencePorts,
  purchase: Promise<PurchaseResult>,
): Promise<InstallResult> {
  const result = await purchase.catch(() => null);
  if (!result) return 'storeFailed';
  return result.status === 'licensed' ? installFile(books, ports, result.file) : result.status;
}

/** Restores instead if the store account already has a licence, so that nobody pays twice. */
export function buyLicence(books: Books, ports: LicencePorts, provider: LicenceProvider): Promise<InstallResult> {
  const purchase = provider
    .getStatus()
    .then((status) => (status === 'free' ? provider.purchase() : provider.restore()));
  return installPurchase(books, ports, purchase);
}

export function restorePurchase(books: Books, ports: LicencePorts, provider: LicenceProvider): Promise<InstallResult> {
  return installPurchase(books, ports, provider.restore());
}
