import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import packageJson from '../../package.json';

const EMPTY_VARIABLES = {
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: '',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '',
  EXPO_PUBLIC_LICENCE_PUBLIC_KEY: '',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: '',
};

/** Runs every config plugin in memory, which needs no native SDK. */
function introspectConfig(variables = {}) {
  const output = execFileSync(process.execPath, ['scripts/expo.mjs', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_NO_DOTENV: '1', ...EMPTY_VARIABLES, ...variables },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  return { config, manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

/** Gradle merges these into the app's manifest, so introspection does not list them. */
function listLibraryPermissions() {
  return Object.keys(packageJson.dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map((match) => match[1]);
}

function listMergedPermissions(manifest) {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].sort();
}

describe('a build without any variable', () => {
  const { config, manifest, infoPlist } = introspectConfig();

  test('requests only the Android permissions that the app uses', () => {
    expect(listMergedPermissions(manifest)).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.INTERNET',
      'android.permission.READ_CONTACTS',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });

  test('keeps the database out of Android backup and device transfer', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('declares no camera or microphone use on iOS', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSContactsUsageDescription',
      'NSFaceIDUsageDescription',
      // expo-dev-client removes this one from release builds.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('has its own Face ID description, which two plugins write', () => {
    expect(infoPlist.NSFaceIDUsageDescription).toBe('Unlock your books with Face ID.');
  });

  test('answers the encryption export question', () => {
    expect(infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
  });

  test('may ask iOS whether WhatsApp is installed', () => {
    expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['whatsapp']);
  });

  test('may ask Android whether WhatsApp is installed', () => {
    const schemes = manifest.queries.flatMap(({ intent }) => intent.map(({ data }) => data[0].$['android:scheme']));
    expect(schemes).toContain('whatsapp');
  });

  test('has the version of package.json', () => {
    expect(config.version).toBe(packageJson.version);
  });

  test('has an opaque icon of 1024 pixels', () => {
    const { width, height, alpha } = PNG.sync.read(readFileSync(config.icon));

    expect({ width, height, alpha }).toEqual({ width: 1024, height: 1024, alpha: false });
  });

  test('has an adaptive icon with transparency', () => {
    expect(PNG.sync.read(readFileSync(config.android.adaptiveIcon.foregroundImage)).alpha).toBe(true);
  });
});

test('the reversed iOS client id is a URL scheme', () => {
  const { infoPlist } = introspectConfig({ EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '12-ab.apps.googleusercontent.com' });

  expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
    'com.googleusercontent.apps.12-ab',
  );
});

test('a malformed licence key fails the build', () => {
  expect(() => introspectConfig({ EXPO_PUBLIC_LICENCE_PUBLIC_KEY: 'abc' })).toThrow(
    'EXPO_PUBLIC_LICENCE_PUBLIC_KEY must be empty or match',
  );
});

test('a store build without a privacy policy fails', () => {
  expect(() => introspectConfig({ EAS_BUILD_PROFILE: 'production' })).toThrow(
    'EXPO_PUBLIC_PRIVACY_POLICY_URL must be set',
  );
});

test.each([
  ['android', true],
  ['ios', false],
])("on %s, linking of Google's sign-in library is %s", (platform, isLinked) => {
  const command = ['node_modules/expo/bin/autolinking', 'react-native-config', '--platform', platform, '--json'];
  const { dependencies } = JSON.parse(execFileSync(process.execPath, command, { encoding: 'utf8' }));

  expect('react-native-nitro-google-signin' in dependencies).toBe(isLinked);
});
