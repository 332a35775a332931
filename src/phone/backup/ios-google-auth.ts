import type * as ExpoAuthSession from 'expo-auth-session';
import type { GoogleAuth } from '../../ports/backup';
import { DRIVE_APPDATA_SCOPE } from './google-scope';
import type { Keychain } from './keychain';

const DISCOVERY = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
const REFRESH_TOKEN_KEY = 'google.refreshToken';

type AuthSessionLibrary = Pick<
  typeof ExpoAuthSession,
  'AuthRequest' | 'exchangeCodeAsync' | 'Prompt' | 'refreshAsync' | 'TokenError'
>;

/** Returns null if the owner cancels or denies access. */
async function requestRefreshToken(library: AuthSessionLibrary, clientId: string): Promise<string | null> {
  const redirectUri = `${clientId.split('.').reverse().join('.')}:/oauthredirect`;
  // The library's Google provider is not used because it adds the openid, profile and email scopes.
  const request = new library.AuthRequest({
    clientId,
    redirectUri,
    scopes: [DRIVE_APPDATA_SCOPE],
    prompt: library.Prompt.SelectAccount,
  });
  // An ephemeral session shares no cookies with Safari, so Google asks for the account's password.
  const result = await request.promptAsync(DISCOVERY, { preferEphemeralSession: true });
  if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
  if (result.type !== 'success') return null;

  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const code = result.params.code ?? '';
  const { refreshToken } = await library.exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, DISCOVERY);
  if (refreshToken === undefined) throw new Error('The token response has no refresh_token');
  return refreshToken;
}

/** Signs in through the system browser with PKCE, and keeps the refresh token in the keychain. */
export function createIosGoogleAuth(library: AuthSessionLibrary, keychain: Keychain, clientId: string): GoogleAuth {
  return {
    async signIn(verifySession) {
      const previousToken = await keychain.getValue(REFRESH_TOKEN_KEY);
      const refreshToken = await requestRefreshToken(library, clientId);
      if (refreshToken === null) return 'cancelled';
      await keychain.setValue(REFRESH_TOKEN_KEY, refreshToken);
      try {
        await verifySession();
        return 'signedIn';
      } catch (error) {
        await keychain.setValue(REFRESH_TOKEN_KEY, previousToken);
        throw error;
      }
    },
    hasSession: async () => (await keychain.getValue(REFRESH_TOKEN_KEY)) !== null,
    signOut: () => keychain.setValue(REFRESH_TOKEN_KEY, null),
    async getAccessToken() {
      const refreshToken = await keychain.getValue(REFRESH_TOKEN_KEY);
      if (refreshToken === null) return null;
      try {
        return (await library.refreshAsync({ clientId, refreshToken }, DISCOVERY)).accessToken;
      } catch (error) {
        if (error instanceof library.TokenError && error.code === 'invalid_grant') return null;
        throw error;
      }
    },
  };
}
