// These tests run expo-auth-session's own code, with the browser and Google's token endpoint replaced.
import * as ExpoAuthSession from 'expo-auth-session';
import { createIosGoogleAuth } from '../../src/phone/backup/ios-google-auth';
import { createKeychain, getDeviceId } from '../../src/phone/backup/keychain';

const CLIENT_ID = '12-ab.apps.googleusercontent.com';
const acceptSession = async () => {};

function createSecureStore() {
  const values = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void values.set(key, value)),
    deleteItemAsync: async (key) => void values.delete(key),
  };
}

function createAuth() {
  /** `query` is what Google redirects back with. Null closes the browser. */
  const browser = { query: 'code=first', request: null };
  class AuthRequest extends ExpoAuthSession.AuthRequest {
    override async promptAsync() {
      browser.request = this;
      this.codeVerifier = 'verifier';
      if (browser.query === null) return { type: 'cancel' };
      return this.parseReturnUrl(`${this.redirectUri}?state=${this.state}&${browser.query}`);
    }
  }
  const tokenEndpoint = jest.spyOn(globalThis, 'fetch').mockImplementation(async (_, { body }) => {
    const { code, refresh_token } = Object.fromEntries(new URLSearchParams(body));
    const tokens = code ? { access_token: 'access', refresh_token: code } : { access_token: `access-${refresh_token}` };
    return Response.json({ ...tokens, token_type: 'Bearer', expires_in: 3599 });
  });
  const auth = createIosGoogleAuth({ ...ExpoAuthSession, AuthRequest }, createKeychain(createSecureStore()), CLIENT_ID);
  return { auth, browser, tokenEndpoint };
}

async function createSignedInAuth() {
  const context = createAuth();
  await context.auth.signIn(acceptSession);
  return context;
}

afterEach(() => jest.restoreAllMocks());

describe('a sign-in', () => {
  test('asks for the app folder, and returns through the reversed client id', async () => {
    expect((await createSignedInAuth()).browser.request).toMatchObject({
      scopes: ['https://www.googleapis.com/auth/drive.appdata'],
      redirectUri: 'com.googleusercontent.apps.12-ab:/oauthredirect',
      usePKCE: true,
    });
  });

  test('exchanges its code together with the PKCE verifier', async () => {
    const [url, { body }] = (await createSignedInAuth()).tokenEndpoint.mock.lastCall;
    expect(url).toBe('https://oauth2.googleapis.com/token');
    expect(Object.fromEntries(new URLSearchParams(body))).toMatchObject({ code: 'first', code_verifier: 'verifier' });
  });

  test.each([null, 'error=access_denied'])('that ends with %j is cancelled and keeps the session', async (query) => {
    const { auth, browser } = await createSignedInAuth();
    browser.query = query;

    expect(await auth.signIn(acceptSession)).toBe('cancelled');
    expect(await auth.getAccessToken()).toBe('access-first');
  });

  test('that Google refuses fails', async () => {
    const { auth, browser } = createAuth();
    browser.query = 'error=admin_policy_enforced';
    await expect(auth.signIn(acceptSession)).rejects.toMatchObject({ code: 'admin_policy_enforced' });
  });

  test('that fails its verification returns to the previous session', async () => {
    const { auth, browser } = await createSignedInAuth();
    browser.query = 'code=second';
    const rejectSession = async () => Promise.reject(new Error(`Drive refused ${await auth.getAccessToken()}`));

    await expect(auth.signIn(rejectSession)).rejects.toThrow('Drive refused access-second');
    expect(await auth.getAccessToken()).toBe('access-first');
  });
});

describe('an access token', () => {
  test('is null once the grant is revoked', async () => {
    const { auth, tokenEndpoint } = await createSignedInAuth();
    tokenEndpoint.mockResolvedValue(Response.json({ error: 'invalid_grant' }, { status: 400 }));
    expect(await auth.getAccessToken()).toBeNull();
  });

  test('is null after signing out', async () => {
    const { auth } = await createSignedInAuth();
    await auth.signOut();
    expect(await auth.getAccessToken()).toBeNull();
  });

  test('is an error, not the end of the session, without a network', async () => {
    const { auth, tokenEndpoint } = await createSignedInAuth();
    tokenEndpoint.mockRejectedValue(new TypeError('fetch failed'));

    await expect(auth.getAccessToken()).rejects.toThrow('fetch failed');
    expect(await auth.hasSession()).toBe(true);
  });
});

test('the device id is stored once, where no other phone receives it', async () => {
  const secureStore = createSecureStore();
  await getDeviceId(createKeychain(secureStore), () => 'first');

  expect(await getDeviceId(createKeychain(secureStore), () => 'second')).toBe('first');
  expect(secureStore.setItemAsync.mock.calls).toEqual([['backup.deviceId', 'first', { keychainAccessible: 1 }]]);
});
