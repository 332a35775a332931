import type { BackupPorts } from './backup';
import type { Contacts } from './contacts';
import type { BackButton, Clock, Haptics, KeepAwake, Lifecycle, Network, WebCrypto } from './device';
import type { Pickers, Sharing } from './files';
import type { SecurityPorts } from './security';
import type { OpenDatabase } from './sql';

/** Everything that the app needs from its platform. Each entry point builds its own and passes them to `App`. */
export interface Ports {
  openDatabase: OpenDatabase;
  clock: Clock;
  lifecycle: Lifecycle;
  network: Network;
  backButton: BackButton;
  haptics: Haptics;
  keepAwake: KeepAwake;
  crypto: WebCrypto;
  sharing: Sharing;
  pickers: Pickers;
  contacts: Contacts;
  backup: BackupPorts;
  security: SecurityPorts;
  /** Null in a build without one. */
  privacyPolicyUrl: string | null;
}
