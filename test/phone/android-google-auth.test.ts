import { createAndroidGoogleAuth } from '../../src/phone/backup/android-google-auth';
import { createFakeDrive } from '../fakes/drive/fake-drive';
import { createFakeGoogleSignIn } from '../fakes/google-sign-in';

const acceptSession = async () => {};
const rejectSession = () => Promise.reject(new Error('Drive is unreachable'));

function createAuth() {
  const drive = createFakeDrive();
  const library = createFakeGoogleSignIn(drive);
  return { drive, library, auth: createAndroidGoogleAuth(library, 'web-client') };
}

test('a sign-in asks for the app folder and nothing else', async () => {
  const { auth, library } = createAuth();
  const requestScopes = jest.spyOn(library, 'requestScopes');

  expect(await auth.signIn(acceptSession)).toBe('signedIn');
  expect(requestScopes.mock.calls).toEqual([[['https://www.googleapis.com/auth/drive.appdata']]]);
});

test('a cancelled sign-in keeps the session', async () => {
  const { auth, library } = createAuth();
  await auth.signIn(acceptSession);
  library.pickedAccount = null;

  expect(await auth.signIn(rejectSession)).toBe('cancelled');
  expect(await auth.hasSession()).toBe(true);
});

test.each([
  [
    'without Play services',
    { checkPlayServices: () => Promise.reject(new Error('Google Play Services are not available')) },
  ],
  ['without a Google account', { presentExplicitSignIn: async () => ({ type: 'noSavedCredentialFound', data: null }) }],
])('a sign-in on a phone %s fails', async (_, overrides) => {
  const { auth, library } = createAuth();
  Object.assign(library, overrides);
  await expect(auth.signIn(acceptSession)).rejects.toThrow();
});

test('a failed sign-in to the same account keeps the session', async () => {
  const { auth } = createAuth();
  await auth.signIn(acceptSession);

  await expect(auth.signIn(rejectSession)).rejects.toThrow('unreachable');
  expect(await auth.hasSession()).toBe(true);
});

test("a failed sign-in to another account gives none of that account's tokens", async () => {
  const { auth, library } = createAuth();
  await auth.signIn(acceptSession);
  library.pickedAccount = Object.assign(createFakeDrive(), { user: { permissionId: '2002' } });

  await expect(auth.signIn(rejectSession)).rejects.toThrow('unreachable');
  expect(await auth.getAccessToken()).toBeNull();
});

test('a stored session gives a token after a restart', async () => {
  const { auth, library, drive } = createAuth();
  library.storedAccount = drive;
  expect(drive.validTokens).toContain(await auth.getAccessToken());
});

test('a rejected token is not served from the cache again', async () => {
  const { auth } = createAuth();
  await auth.signIn(acceptSession);
  const rejectedToken = await auth.getAccessToken();
  expect(await auth.getAccessToken(rejectedToken)).not.toBe(rejectedToken);
});

test('there is no token after signing out', async () => {
  const { auth } = createAuth();
  await auth.signIn(acceptSession);
  await auth.signOut();
  expect(await auth.getAccessToken()).toBeNull();
});
