import { generateKeyPair, type LicenceKeyPair, signLicence } from '../../scripts/licence-signing';
import { getLocalDate } from '../../src/domain/date';
import type { Licence } from '../../src/licence/licence-file';
import type { LicenceProvider, PurchaseResult } from '../../src/ports/security';
import type { DevDevice } from '../dev-device';
import { createStoredValue } from '../phone-storage';

const storedKeyPair = createStoredValue<LicenceKeyPair | null>('world', 'licenceKeyPair', null);

/** The store account's purchase, which survives "Start as a new phone". */
export const storedPurchase = createStoredValue<Licence | null>('world', 'licencePurchase', null);

/** Each browser profile generates its own key pair, so the repository holds no private key. */
export async function loadKeyPair(): Promise<LicenceKeyPair> {
  const keyPair = storedKeyPair.getValue() ?? (await generateKeyPair(crypto.subtle));
  storedKeyPair.setValue(keyPair);
  return keyPair;
}

export function createLocalLicenceProvider({ clock, network }: DevDevice, privateKey: string): LicenceProvider {
  async function requireNetwork(): Promise<void> {
    if (!(await network.isOnline())) throw new Error('The licence store is unreachable: the device is offline');
  }

  async function restorePurchase(): Promise<PurchaseResult> {
    await requireNetwork();
    const licence = storedPurchase.getValue();
    if (!licence) return { status: 'notFound' };
    return { status: 'licensed', file: await signLicence(crypto.subtle, privateKey, licence) };
  }

  return {
    async getStatus() {
      await requireNetwork();
      return storedPurchase.getValue() ? 'licensed' : 'free';
    },
    async purchase() {
      await requireNetwork();
      const issuedOn = getLocalDate(clock.getTime());
      storedPurchase.setValue({ licensee: 'owner@example.com', issuedOn, purchaseToken: crypto.randomUUID() });
      return restorePurchase();
    },
    restore: restorePurchase,
  };
}
