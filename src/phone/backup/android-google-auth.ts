import type { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import type { GoogleAuth } from '../../ports/backup';
import { DRIVE_APPDATA_SCOPE } from './google-scope';

export type GoogleSignInLibrary = Pick<
  typeof GoogleOneTapSignIn,
  | 'configure'
  | 'checkPlayServices'
  | 'presentExplicitSignIn'
  | 'requestScopes'
  | 'getCurrentUser'
  | 'clearCachedAccessToken'
  | 'signOut'
>;

/** Signs in through Play services, which holds the grant and issues access tokens. The app stores no Drive token. */
export function createAndroidGoogleAuth(library: GoogleSignInLibrary, webClientId: string): GoogleAuth {
  const configureSignIn = (): void => library.configure({ webClientId });
  const findUserId = (): string | undefined => library.getCurrentUser()?.user.id;
  return {
    async signIn(verifySession) {
      configureSignIn();
      await library.checkPlayServices();
      const previousUserId = findUserId();
      const { type } = await library.presentExplicitSignIn();
      if (type === 'cancelled') return 'cancelled';
      if (type !== 'success') throw new Error(`presentExplicitSignIn returned type "${type}"`);
      try {
        await library.requestScopes([DRIVE_APPDATA_SCOPE]);
        await verifySession();
        return 'signedIn';
      } catch (error) {
        // The library stores an account as soon as it is picked, and has no call that returns to the previous one.
        if (findUserId() !== previousUserId) await library.signOut();
        throw error;
      }
    },
    hasSession: async () => findUserId() !== undefined,
    signOut: () => library.signOut(),
    async getAccessToken(rejectedToken) {
      configureSignIn();
      if (findUserId() === undefined) return null;
      if (rejectedToken !== undefined) await library.clearCachedAccessToken(rejectedToken);
      // getTokens() would add the openid, email and profile scopes. This shows no prompt while the grant stands.
      return (await library.requestScopes([DRIVE_APPDATA_SCOPE])).accessToken;
    },
  };
}
