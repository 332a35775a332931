import type { Books } from '../books/books';
import type { ReadContext, Transaction } from '../books/context';
import { defineDeviceSetting } from '../books/device-settings';
import type { Ports } from '../ports/ports';
import type { Translator } from '../text/translator';
import { getLock, type SecretKind } from './lock-settings';
import { matchesHash } from './secret-hash';

const LOCKOUT_ATTEMPT_COUNT = 5;
const LOCKOUT_MS = 30_000;

const FAILED_ATTEMPTS_SETTING = defineDeviceSetting('failedAttemptCount', 0);

type AttemptResult = 'accepted' | 'rejected' | 'lockedOut';

export interface Authenticator {
  /** Rejects without checking `secret` if the attempt cannot be stored. */
  verifySecret(kind: SecretKind, secret: string): Promise<AttemptResult>;
  /** Works during a lockout, since the system limits these attempts itself. */
  verifyBiometrics(t: Translator): Promise<boolean>;
  getRemainingLockoutMs(): Promise<number>;
}

/** Create one for each run of the app, and share it between all prompts. */
export function createAuthenticator(books: Books, ports: Pick<Ports, 'clock' | 'crypto' | 'security'>): Authenticator {
  const { clock, crypto, security } = ports;
  // The user cannot change the monotonic clock, but it does not span runs, so a restart begins the lockout again.
  let lockoutStartTime = clock.getMonotonicTime();

  async function getRemainingLockoutMs(context: ReadContext): Promise<number> {
    if ((await FAILED_ATTEMPTS_SETTING.getValue(context)) < LOCKOUT_ATTEMPT_COUNT) return 0;
    return Math.max(0, lockoutStartTime + LOCKOUT_MS - clock.getMonotonicTime());
  }

  /** Counts the attempt as failed in advance, so that killing the app cannot undo it. False during a lockout. */
  async function beginAttempt(tx: Transaction): Promise<boolean> {
    if ((await getRemainingLockoutMs(tx)) > 0) return false;
    await FAILED_ATTEMPTS_SETTING.setValue(tx, (await FAILED_ATTEMPTS_SETTING.getValue(tx)) + 1);
    lockoutStartTime = clock.getMonotonicTime();
    return true;
  }

  /** A failed write, as on a full disk, must not shut out an owner who is already verified. */
  function resetFailedAttempts(): Promise<void> {
    return books.write(FAILED_ATTEMPTS_SETTING.setValue, 0).catch(console.error);
  }

  return {
    getRemainingLockoutMs: () => books.read(getRemainingLockoutMs),
    async verifySecret(kind, secret) {
      const { hashes } = await books.read(getLock);
      if (!(await books.write(beginAttempt))) return 'lockedOut';
      if (!(await matchesHash(crypto, secret, hashes[kind]))) return 'rejected';
      await resetFailedAttempts();
      return 'accepted';
    },
    async verifyBiometrics(t) {
      const { usesBiometrics } = await books.read(getLock);
      const prompt = { message: t('pinPrompt.fingerprintPrompt'), cancelLabel: t('pinPrompt.usePin') };
      const isAccepted = usesBiometrics && (await security.biometrics.authenticate(prompt));
      if (isAccepted) await resetFailedAttempts();
      return isAccepted;
    },
  };
}
