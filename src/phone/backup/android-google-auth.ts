import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import type { GoogleAuth } from '../../ports/backup';
import { DRIVE_APPDATA_SCOPE } from './google-scope';

/** Signs in through Play services, which holds the grant and issues access tokens. The app stores no Drive token. */
export function createAndroidGoogleAuth(webClientId: string): GoogleAuth {
  const configureSignIn = (): void => GoogleOneTapSignIn.configure({ webClientId });
  return {
    async signIn() {
      configureSignIn();
      await GoogleOneTapSignIn.checkPlayServices();
      const { type } = await GoogleOneTapSignIn.presentExplicitSignIn();
      if (type === 'cancelled') return 'cancelled';
      if (type !== 'success') throw new Error(`presentExplicitSignIn returned type "${type}"`);
      await GoogleOneTapSignIn.requestScopes([DRIVE_APPDATA_SCOPE]);
      return 'signedIn';
    },
    signOut: () => GoogleOneTapSignIn.signOut(),
    async getAccessToken(rejectedToken) {
      configureSignIn();
      if (!GoogleOneTapSignIn.getCurrentUser()) return null;
      if (rejectedToken !== undefined) await GoogleOneTapSignIn.clearCachedAccessToken(rejectedToken);
      // getTokens() would add the openid, email and profile scopes. This shows no prompt while the grant stands.
      return (await GoogleOneTapSignIn.requestScopes([DRIVE_APPDATA_SCOPE])).accessToken;
    },
  };
}
