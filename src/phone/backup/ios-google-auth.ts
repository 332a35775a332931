import { AuthRequest, exchangeCodeAsync, Prompt, refreshAsync, TokenError } from 'expo-auth-session';
import * as SecureStore from 'expo-secure-store';
import type { GoogleAuth } from '../../ports/backup';
import { DRIVE_APPDATA_SCOPE } from './google-scope';
import { THIS_DEVICE_ONLY } from './secure-store';

const DISCOVERY = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
const REFRESH_TOKEN_KEY = 'google.refreshToken';

async function signIn(clientId: string): ReturnType<GoogleAuth['signIn']> {
  const redirectUri = `${clientId.split('.').reverse().join('.')}:/oauthredirect`;
  // The library's Google provider is not used because it adds the openid, profile and email scopes.
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: [DRIVE_APPDATA_SCOPE],
    prompt: Prompt.SelectAccount,
  });
  // An ephemeral session shares no cookies with Safari, so Google asks for the account's password.
  const result = await request.promptAsync(DISCOVERY, { preferEphemeralSession: true });
  if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
  if (result.type !== 'success') return 'cancelled';

  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const code = result.params.code ?? '';
  const { refreshToken } = await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, DISCOVERY);
  if (refreshToken === undefined) throw new Error('The token response has no refresh_token');
  await SecureStore.setItemAsync(REFRESH_TOKEN_KEY, refreshToken, THIS_DEVICE_ONLY);
  return 'signedIn';
}

async function getAccessToken(clientId: string): Promise<string | null> {
  const refreshToken = await SecureStore.getItemAsync(REFRESH_TOKEN_KEY);
  if (refreshToken === null) return null;
  try {
    return (await refreshAsync({ clientId, refreshToken }, DISCOVERY)).accessToken;
  } catch (error) {
    if (error instanceof TokenError && error.code === 'invalid_grant') return null;
    throw error;
  }
}

/** Signs in through the system browser with PKCE, and keeps the refresh token in the keychain. */
export function createIosGoogleAuth(clientId: string): GoogleAuth {
  return {
    signIn: () => signIn(clientId),
    signOut: () => SecureStore.deleteItemAsync(REFRESH_TOKEN_KEY),
    getAccessToken: () => getAccessToken(clientId),
  };
}
