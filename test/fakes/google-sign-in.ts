import type { GoogleSignInLibrary } from '../../src/phone/backup/android-google-auth';
import type { FakeDrive } from './drive/fake-drive';

type CurrentUser = ReturnType<GoogleSignInLibrary['getCurrentUser']>;

export interface FakeGoogleSignIn extends GoogleSignInLibrary {
  /** The Drive of the account that the library has stored. */
  storedAccount: FakeDrive | null;
  /** The Drive of the account that the owner picks next. Null cancels, as an unregistered signing key also does. */
  pickedAccount: FakeDrive | null;
  /** The owner's answer to the consent screen, which opens for an account without a grant. */
  givesConsent: boolean;
}

function describeUser({ user }: FakeDrive): CurrentUser {
  const profile = {
    id: `sub-${user.permissionId}`,
    email: user.emailAddress ?? null,
    name: null,
    givenName: null,
    familyName: null,
    photo: null,
  };
  return { user: profile, scopes: ['openid', 'email', 'profile'], idToken: 'id-token', serverAuthCode: null };
}

/** react-native-nitro-google-signin as its Android source behaves. Its errors reach JavaScript without their codes. */
export function createFakeGoogleSignIn(drive: FakeDrive): FakeGoogleSignIn {
  const grants = new Set<FakeDrive>();
  const cachedTokens = new Map<FakeDrive, string>();
  let isConfigured = false;

  function requireConfigured(): void {
    if (!isConfigured) throw new Error('GoogleOneTapSignIn.configure() must be called before any sign-in method.');
  }

  const library: FakeGoogleSignIn = {
    storedAccount: null,
    pickedAccount: drive,
    givesConsent: true,
    configure() {
      isConfigured = true;
    },
    async checkPlayServices() {},
    async presentExplicitSignIn() {
      requireConfigured();
      if (!library.pickedAccount) return { type: 'cancelled', data: null };
      library.storedAccount = library.pickedAccount;
      return { type: 'success', data: describeUser(library.pickedAccount) };
    },
    async requestScopes() {
      requireConfigured();
      const account = library.storedAccount;
      if (!account) throw new Error('No signed-in Google user.');
      if (!grants.has(account) && !library.givesConsent) throw new Error('Authorization UI cancelled.');
      grants.add(account);
      const accessToken = cachedTokens.get(account) ?? account.issueToken();
      cachedTokens.set(account, accessToken);
      return { accessToken, serverAuthCode: null };
    },
    getCurrentUser: () => library.storedAccount && describeUser(library.storedAccount),
    async clearCachedAccessToken(rejectedToken) {
      for (const [account, token] of cachedTokens) {
        if (token === rejectedToken) cachedTokens.delete(account);
      }
    },
    async signOut() {
      library.storedAccount = null;
    },
  };
  return library;
}
