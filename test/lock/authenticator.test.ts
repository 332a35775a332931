import { createAuthenticator } from '../../src/lock/authenticator';
import { getLock, removeLock, setPin, setUsesBiometrics } from '../../src/lock/lock-settings';
import { t } from '../support/translator';
import { createLockedPhone, PIN, RECOVERY_CODE, WRONG_PIN } from './locked-phone';

async function createWithFailedAttempts(attemptCount: number, options = {}) {
  const lockedPhone = await createLockedPhone(options);
  const authenticator = createAuthenticator(lockedPhone.books, lockedPhone.phone);
  for (let index = 0; index < attemptCount; index++) await authenticator.verifySecret('pin', WRONG_PIN);
  return { ...lockedPhone, authenticator };
}

afterEach(() => jest.restoreAllMocks());

describe('secrets', () => {
  test.each([
    ['pin', '0123', 'accepted'],
    ['pin', '123', 'rejected'],
    ['pin', RECOVERY_CODE, 'rejected'],
    ['recoveryCode', RECOVERY_CODE, 'accepted'],
    ['recoveryCode', PIN, 'rejected'],
  ])('%s %s is %s', async (kind, secret, expected) => {
    const { authenticator } = await createWithFailedAttempts(0);

    expect(await authenticator.verifySecret(kind, secret)).toBe(expected);
  });

  test.each(['123', '1234567', '12a4'])('%s cannot be set as a PIN', async (pin) => {
    const { books, phone } = await createLockedPhone();

    await expect(books.write(setPin, phone.crypto, { pin, recoveryCode: RECOVERY_CODE })).rejects.toThrow('4 to 6');
  });

  test('neither secret is stored as text', async () => {
    const { books } = await createLockedPhone();

    expect(JSON.stringify(await books.read(getLock))).not.toMatch(new RegExp(`\\b(${PIN}|${RECOVERY_CODE})\\b`));
  });

  test('the same PIN has a different digest on each phone', async () => {
    const first = await (await createLockedPhone()).books.read(getLock);
    const second = await (await createLockedPhone()).books.read(getLock);

    expect(first.hashes.pin.digest).not.toBe(second.hashes.pin.digest);
  });
});

describe('lockout', () => {
  test('the fifth attempt can still be accepted', async () => {
    const { authenticator } = await createWithFailedAttempts(4);

    expect(await authenticator.verifySecret('pin', PIN)).toBe('accepted');
  });

  test.each([
    [29_999, 'lockedOut'],
    [30_000, 'accepted'],
  ])('%i ms after the fifth failure, the right PIN is %s', async (elapsedMs, expected) => {
    const { authenticator, clock } = await createWithFailedAttempts(5);
    clock.advanceTime(elapsedMs);

    expect(await authenticator.verifySecret('pin', PIN)).toBe(expected);
  });

  test('the sixth failure starts another lockout', async () => {
    const { authenticator, clock } = await createWithFailedAttempts(5);
    clock.advanceTime(30_000);
    await authenticator.verifySecret('pin', WRONG_PIN);

    expect(await authenticator.getRemainingLockoutMs()).toBe(30_000);
  });

  test('a later wall clock does not shorten it', async () => {
    const { authenticator, clock } = await createWithFailedAttempts(5);
    clock.setTime('2030-01-01T00:00:00');

    expect(await authenticator.getRemainingLockoutMs()).toBe(30_000);
  });

  test('a restart does not shorten it', async () => {
    const { books, phone, clock } = await createWithFailedAttempts(5);
    clock.advanceTime(10_000);

    expect(await createAuthenticator(books, phone).getRemainingLockoutMs()).toBe(30_000);
  });

  test('an accepted PIN resets the count', async () => {
    const { authenticator } = await createWithFailedAttempts(4);
    await authenticator.verifySecret('pin', PIN);
    await authenticator.verifySecret('pin', WRONG_PIN);

    expect(await authenticator.getRemainingLockoutMs()).toBe(0);
  });

  test('PINs and recovery codes share one count', async () => {
    const { authenticator } = await createWithFailedAttempts(4);
    await authenticator.verifySecret('recoveryCode', '000000000000');

    expect(await authenticator.verifySecret('pin', PIN)).toBe('lockedOut');
  });

  test('concurrent attempts do not exceed the limit', async () => {
    const { authenticator } = await createWithFailedAttempts(4);
    const attempts = [WRONG_PIN, PIN].map((pin) => authenticator.verifySecret('pin', pin));

    expect(await Promise.all(attempts)).toEqual(['rejected', 'lockedOut']);
  });

  test('an attempt that is interrupted before its result still counts', async () => {
    const { authenticator, books, phone } = await createWithFailedAttempts(4);
    jest.spyOn(phone.crypto.subtle, 'deriveBits').mockRejectedValue(new Error('interrupted'));
    await expect(authenticator.verifySecret('pin', WRONG_PIN)).rejects.toThrow('interrupted');

    expect(await createAuthenticator(books, phone).getRemainingLockoutMs()).toBe(30_000);
  });

  test('an attempt that cannot be stored is not checked', async () => {
    const { authenticator, driver } = await createWithFailedAttempts(0);
    await driver.query('PRAGMA query_only = ON');

    await expect(authenticator.verifySecret('pin', PIN)).rejects.toHaveProperty(
      'message',
      expect.stringContaining('readonly'),
    );
  });
});

describe('biometrics', () => {
  test('an accepted fingerprint ends a lockout', async () => {
    const { authenticator, phone } = await createWithFailedAttempts(5, { usesBiometrics: true });
    phone.security.biometrics.response = 'accept';

    expect(await authenticator.verifyBiometrics(t)).toBe(true);
    expect(await authenticator.getRemainingLockoutMs()).toBe(0);
  });

  test('they are not accepted until the owner enables them', async () => {
    const { authenticator, phone } = await createWithFailedAttempts(0);
    phone.security.biometrics.response = 'accept';

    expect(await authenticator.verifyBiometrics(t)).toBe(false);
  });

  test('they cannot be enabled without a PIN', async () => {
    const { books } = await createLockedPhone();
    await books.write(removeLock);

    await expect(books.write(setUsesBiometrics, true)).rejects.toThrow('no PIN is set');
  });
});
