import * as ExpoKeepAwake from 'expo-keep-awake';
import QuickCrypto from 'react-native-quick-crypto';
import type { WebCrypto } from '../ports/device';
import type { Ports } from '../ports/ports';
import { createBackupPorts } from './backup/backup-ports';
import { backButton, clock, haptics, lifecycle, network } from './device';
import { createKeepAwake } from './keep-awake';
import { openOpSqlite } from './op-sqlite';
import { pickers } from './pickers';
import { createSecurityPorts } from './security/security-ports';
import { createSharing } from './sharing';

export function createPhonePorts(): Ports {
  return {
    openDatabase: openOpSqlite,
    clock,
    lifecycle,
    network,
    backButton,
    haptics,
    keepAwake: createKeepAwake(ExpoKeepAwake),
    // The library implements WebCrypto but declares its own key and algorithm types.
    crypto: QuickCrypto as unknown as WebCrypto,
    sharing: createSharing(),
    pickers,
    backup: createBackupPorts(),
    security: createSecurityPorts(),
  };
}
