import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';

export const BRAND_COLOR = '#0A5866';

/** The stores and the Google clients identify the app by this. It cannot change after the first release. */
const APPLICATION_ID = 'com.example.fishledger';
const FOREGROUND_IMAGE = './assets/adaptive-icon.png';
/** The app asks whether this scheme has a handler, which each platform answers only if it is declared. */
const WHATSAPP_SCHEME = 'whatsapp';
const GOOGLE_CLIENT_ID_PATTERN = /^[\w-]+\.apps\.googleusercontent\.com$/;

/** A malformed value fails the build, instead of failing on a user's phone. */
const VARIABLE_PATTERNS = {
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: GOOGLE_CLIENT_ID_PATTERN,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: GOOGLE_CLIENT_ID_PATTERN,
  EXPO_PUBLIC_LICENCE_PUBLIC_KEY: /^[\da-f]{64}$/,
  EXPO_PUBLIC_PRIVACY_POLICY_URL: /^https:\/\/\S+$/,
};

/**
 * Expo's template and modules request these, and the app uses none of them. DETECT_SCREEN_CAPTURE must stay:
 * on Android 14 and later, expo-screen-capture registers a callback that requires it as soon as the module loads.
 */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_CONTACTS',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

function validateVariables(variables: NodeJS.ProcessEnv): void {
  for (const [name, pattern] of Object.entries(VARIABLE_PATTERNS)) {
    const value = variables[name] ?? '';
    if (value !== '' && !pattern.test(value)) throw new Error(`${name} must be empty or match ${pattern}`);
  }
  if (variables.EAS_BUILD_PROFILE === 'production' && (variables.EXPO_PUBLIC_PRIVACY_POLICY_URL ?? '') === '') {
    throw new Error('EXPO_PUBLIC_PRIVACY_POLICY_URL must be set for a store build');
  }
}

/** Google's sign-in page returns to the iOS app through the reversed client id. */
function getGoogleUrlScheme(iosClientId = ''): string | undefined {
  return iosClientId === '' ? undefined : iosClientId.split('.').reverse().join('.');
}

function withWhatsAppQuery(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const intent = {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': WHATSAPP_SCHEME, 'android:host': 'send' } }],
    };
    // A repeated prebuild starts from the manifest of the previous one.
    if (!JSON.stringify(manifest.queries).includes(WHATSAPP_SCHEME)) manifest.queries.push({ intent: [intent] });
    return modConfig;
  });
}

export default function createConfig(): ExpoConfig {
  validateVariables(process.env);
  return withWhatsAppQuery({
    name: 'Fish Ledger',
    slug: 'fish-ledger',
    version: '2.0.0',
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    experiments: { reactCompiler: true },
    primaryColor: BRAND_COLOR,
    icon: './assets/icon.png',
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      blockedPermissions: UNUSED_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: FOREGROUND_IMAGE,
        monochromeImage: FOREGROUND_IMAGE,
        backgroundColor: BRAND_COLOR,
      },
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      scheme: getGoogleUrlScheme(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
      // docs/publishing.md says when a publisher has to change this.
      config: { usesNonExemptEncryption: false },
      infoPlist: { LSApplicationQueriesSchemes: [WHATSAPP_SCHEME] },
    },
    plugins: [
      'expo-dev-client',
      ['expo-localization', { supportedLocales: ['en', 'hi', 'bn', 'ta', 'te', 'ml'] }],
      ['expo-splash-screen', { image: FOREGROUND_IMAGE, imageWidth: 280, backgroundColor: BRAND_COLOR }],
      [
        'expo-image-picker',
        {
          photosPermission: 'Choose a picture as your business logo.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      ['expo-contacts', { contactsPermission: "Choose a contact to fill in a customer's name and number." }],
      ['expo-local-authentication', { faceIDPermission: 'Unlock your books with Face ID.' }],
      // Its extraction rules also keep the database out of phone-to-phone transfer, which allowBackup does not.
      'expo-secure-store',
      'react-native-quick-crypto',
    ],
  });
}
