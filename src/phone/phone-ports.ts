import * as ExpoContacts from 'expo-contacts/legacy';
import { getDocumentAsync } from 'expo-document-picker';
import * as ExpoFileSystem from 'expo-file-system';
import * as ExpoHaptics from 'expo-haptics';
import * as ExpoImageManipulator from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import * as ExpoKeepAwake from 'expo-keep-awake';
import * as ExpoNetwork from 'expo-network';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { sendSMSAsync } from 'expo-sms';
import { AppState, BackHandler, Linking, Platform, Share } from 'react-native';
import QuickCrypto from 'react-native-quick-crypto';
import type { WebCrypto } from '../ports/device';
import type { Ports } from '../ports/ports';
import { createBackupPorts } from './backup/backup-ports';
import { createContacts } from './contacts';
import { clock, createBackButton, createHaptics, createLifecycle, createNetwork } from './device';
import { createKeepAwake } from './keep-awake';
import { openOpSqlite } from './op-sqlite';
import { createPickers } from './pickers';
import { createSecurityPorts } from './security/security-ports';
import { createSharing } from './sharing';

/** Hands each adapter its library. Tests hand in their own. */
export function createPhonePorts(): Ports {
  const isIos = Platform.OS === 'ios';
  const fileSystem = ExpoFileSystem;
  const privacyPolicyUrl = process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL ?? '';
  return {
    openDatabase: openOpSqlite,
    clock,
    lifecycle: createLifecycle(AppState),
    network: createNetwork(ExpoNetwork),
    backButton: createBackButton(BackHandler),
    haptics: createHaptics(ExpoHaptics),
    keepAwake: createKeepAwake(ExpoKeepAwake),
    // The library implements WebCrypto but declares its own key and algorithm types.
    crypto: QuickCrypto as unknown as WebCrypto,
    sharing: createSharing({
      isIos,
      fileSystem,
      printToFileAsync,
      shareAsync,
      sendSMSAsync,
      linking: Linking,
      share: Share,
    }),
    pickers: createPickers({
      isIos,
      fileSystem,
      getDocumentAsync,
      launchImageLibraryAsync,
      imageManipulator: ExpoImageManipulator,
    }),
    contacts: createContacts(ExpoContacts, Platform.OS),
    backup: createBackupPorts(isIos),
    security: createSecurityPorts(isIos),
    privacyPolicyUrl: privacyPolicyUrl === '' ? null : privacyPolicyUrl,
  };
}
